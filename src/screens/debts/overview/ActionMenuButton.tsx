import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import type { QuickAction } from '../../../components/QuickActions';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';

/** Holds the quick actions where their row would push the list off the screen. */
export function ActionMenuButton({ actions }: { actions: readonly QuickAction[] }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const options = actions.map(({ icon, label, accessibleName, onPress }) => ({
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
