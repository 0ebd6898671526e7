import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QuickAction } from '../../../components/QuickActions';
import type { Day } from '../../../domain/calendar';
import { countCustomersToRemind } from '../../../domain/debts/reminders/reminderList';
import type { Ledger } from '../../../domain/ledger/types';
import { formatInteger } from '../../../domain/money';

export function useOverviewActions(ledger: Ledger, today: Day): QuickAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customerCount = countCustomersToRemind(ledger, today);
  return [
    {
      icon: 'message-text-outline',
      label: t(customerCount === 0 ? 'debts.overview.remind' : 'debts.overview.remindCount', {
        customerCount: formatInteger(customerCount),
      }),
      onPress: () => navigation.navigate('Reminders'),
    },
    {
      icon: 'truck-outline',
      label: t('suppliers.title'),
      onPress: () => navigation.navigate('Suppliers'),
    },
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
