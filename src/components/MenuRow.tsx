import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTextFit } from '../theme/TextFit';
import { AppText, Caption } from './AppText';
import { IconCircle } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Fill } from './layout';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Replaces the icon. */
  readonly leading?: ReactNode;
  /** Replaces the chevron. */
  readonly trailing?: ReactNode;
  /** Makes the row one of a set of radio buttons. */
  readonly isChecked?: boolean;
  /** A row without it is read-only. */
  readonly onPress?: () => void;
}

export function MenuRow({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  leading,
  onPress,
  trailing,
  isChecked,
}: MenuRowProps): ReactElement {
  // Without a chevron, the icon is what sets an option apart from the text above it.
  const showsIcon = !useTextFit().isLargeText || trailing !== undefined;
  const content = (
    <>
      {leading ?? (icon && showsIcon ? <IconCircle icon={icon} tone={tone} /> : null)}
      <Fill>
        <AppText weight="medium" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? <Caption isCompact>{subtitle}</Caption> : null}
      </Fill>
      {trailing === undefined && onPress ? <RowIndicator isChecked={isChecked} /> : trailing}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

function RowIndicator({ isChecked }: Pick<MenuRowProps, 'isChecked'>): ReactElement {
  if (isChecked) return <Icon name="radiobox-marked" color="primary" />;
  return (
    <Icon name={isChecked === false ? 'radiobox-blank' : 'chevron-right'} color="textSecondary" />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 3 },
});
