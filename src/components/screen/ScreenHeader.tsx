import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTextFit } from '../../theme/TextFit';
import { AppText, Caption } from '../AppText';
import { IconButton } from '../IconButton';
import { Fill, Row } from '../layout';

interface HeaderProps {
  readonly title: string;
  /** Round buttons at the right edge. */
  readonly actions?: ReactNode;
}

/** The header of a tab: a small line above a bold title. */
export function ScreenHeader({
  overline,
  title,
  actions,
}: HeaderProps & { overline: string }): ReactElement {
  return (
    <Row gap={8} style={styles.header}>
      <Fill>
        <Caption numberOfLines={1} isCompact>
          {overline}
        </Caption>
        {/* It is already the size that the title of a pushed screen scales up to. */}
        <AppText role="heading" variant="title" allowFontScaling={false}>
          {title}
        </AppText>
      </Fill>
      {actions}
    </Row>
  );
}

/** The header of a pushed screen: a back button and a title, centred unless the text is large. */
export function BackHeader({ title, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCentered = !useTextFit().isLargeText;
  return (
    <Row gap={isCentered ? 4 : 8} style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Fill>
        <AppText
          role="heading"
          variant="heading"
          align={isCentered ? 'center' : undefined}
          numberOfLines={2}
          isCompact
        >
          {title}
        </AppText>
      </Fill>
      {isCentered ? <View style={styles.actions}>{actions}</View> : actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 12 },
  actions: { minWidth: TOUCH_TARGET_SIZE },
});
