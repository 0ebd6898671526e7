import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import type { QuickAction } from '../../../components/QuickActions';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';

/** Holds the quick actions and today's totals where they would push the list off the screen. */
export function ActionMenuButton({ actions }: { actions: readonly QuickAction[] }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const navigation = useNavigation();
  const dayAction: QuickAction = {
    icon: 'calendar-today',
    label: t('debts.day.title'),
    onPress: () => navigation.navigate('DayEntries', { filter: 'payment' }),
  };
  const options = [dayAction, ...actions].map(({ icon, label, accessibleName, onPress }) => ({
    icon,
    tone: 'info' as const,
    title: accessibleName ?? label,
    onPress,
  }));
  return (
    <IconButton
      icon="dots-horizontal"
      label={t('common.more')}
      onPress={() => openSheet(<OptionSheet title={t('common.tabs.debts')} options={options} />)}
    />
  );
}
