import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { isBackupReminderDue } from '../../../domain/backup/backupReminder';
import type { Day } from '../../../domain/calendar';
import { updateSettings } from '../../../domain/ledger/settings';
import type { Ledger } from '../../../domain/ledger/types';
import { useBackup } from '../../../hooks/useBackup';
import { useCommand } from '../../../hooks/useCommand';
import { useServices } from '../../../hooks/useServices';

export function BackupBanner({
  ledger,
  today,
}: {
  ledger: Ledger;
  today: Day;
}): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { execute } = useCommand();
  const { createBackup, isBackingUp } = useBackup();
  if (!isBackupReminderDue(ledger, today)) return null;
  const actions = [
    {
      label: t('settings.backup.later'),
      onPress: () => execute(updateSettings, { backupReminderDismissedAt: clock.getNow() }),
    },
    { label: t('settings.backup.now'), onPress: createBackup },
  ];
  return (
    <Notice
      icon="shield-alert-outline"
      message={t(isBackingUp ? 'settings.backup.creating' : 'settings.backup.reminder')}
      actions={isBackingUp ? [] : actions}
    />
  );
}
