import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QuickAction } from '../../../components/QuickActions';

export function useOverviewActions(): QuickAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      icon: 'notebook-plus-outline',
      label: t('debts.overview.paper'),
      accessibleName: t('debts.paper.title'),
      onPress: () => navigation.navigate('PaperImport'),
    },
    {
      icon: 'chart-bar',
      label: t('debts.overview.report'),
      accessibleName: t('collection.report.title'),
      onPress: () => navigation.navigate('DebtReport'),
    },
  ];
}
