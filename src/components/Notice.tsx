import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTextFit } from '../theme/TextFit';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Fill, Row, SplitRow } from './layout';
import { Touchable } from './Touchable';

export interface LabelledAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface NoticeProps {
  readonly message: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly actions?: readonly LabelledAction[];
}

/** At this scale the largest amount still fits on one line inside a card at 320 dp. */
const MAX_MESSAGE_FONT_SCALE = 1.8;

export function Notice({
  message,
  tone = 'info',
  icon = 'information-outline',
  actions = [],
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const { isLargeText } = useTextFit();
  const actionButtons = actions.map(({ label, onPress }) => (
    <Touchable key={label} onPress={onPress} hitSlop={12} style={styles.action}>
      <AppText isCompact variant="label" weight="bold" color={foreground} align="right">
        {label}
      </AppText>
    </Touchable>
  ));
  const text = (
    <AppText
      variant="caption"
      color={foreground}
      maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
      style={styles.message}
    >
      {message}
    </AppText>
  );
  const isInline = actions.length === 1 && message.length < 40 && !isLargeText;
  return (
    <Column
      gap={8}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Row gap={10} style={styles.content}>
        {isLargeText ? null : <Icon name={icon} color={foreground} size={20} />}
        <Fill>{isInline ? <SplitRow trailing={actionButtons}>{text}</SplitRow> : text}</Fill>
      </Row>
      {!isInline && actions.length > 0 ? (
        <Row gap={20} style={styles.actions}>
          {actionButtons}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: RADII.card },
  content: { alignItems: 'flex-start' },
  message: { top: 1 },
  actions: { justifyContent: 'flex-end', flexWrap: 'wrap' },
  action: { minWidth: TOUCH_TARGET_SIZE - 24, flexShrink: 1 },
});
