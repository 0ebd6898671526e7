import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotebookDrawing } from '../../components/NotebookDrawing';
import { lightColors } from '../../theme/colors';

/** Has the colour of the splash screen in both themes, because the owner's theme is not known yet. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <NotebookDrawing hasBackdrop={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightColors.summaryEnd,
  },
});
