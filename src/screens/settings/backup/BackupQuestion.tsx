import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { confirmBackup } from '../../../domain/backup/backupReminder';
import { formatRelativeInstant } from '../../../formatters/dateFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useAppData, useDeviceValue } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';

/** Asks whether the last backup file was sent, because the share sheet does not tell. */
export function BackupQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const { deviceState } = useAppData();
  const { executeCommand } = useCommand();
  const today = useToday();
  const backup = useDeviceValue('unconfirmedBackup');
  if (backup === undefined) return null;

  const dismissQuestion = (): void => void deviceState.setValue('unconfirmedBackup', undefined);
  const time = formatRelativeInstant(backup.exportedAt, today).toLowerCase();
  return (
    <Notice
      icon="help-circle-outline"
      message={t('settings.backup.question', { time })}
      actions={[
        { label: t('settings.backup.notSent'), onPress: dismissQuestion },
        {
          label: t('settings.backup.sent'),
          onPress: () => executeCommand(confirmBackup, backup, { onSuccess: dismissQuestion }),
        },
      ]}
    />
  );
}
