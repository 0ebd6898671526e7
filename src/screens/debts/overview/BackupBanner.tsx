import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { isBackupReminderDue } from '../../../domain/backup/backupReminder';
import type { Day } from '../../../domain/calendar';
import { updateSettings } from '../../../domain/ledger/settings';
import type { Ledger } from '../../../domain/ledger/types';
import { useBackup } from '../../../hooks/useBackup';
import { useCommand } from '../../../hooks/useCommand';
import { useAppData, useDeviceValue, useRevision } from '../../../hooks/useLedger';
import { useServices } from '../../../hooks/useServices';
import { BackupDirectorySheet } from '../../settings/backup/BackupDirectorySheet';
import { BackupQuestion } from '../../settings/backup/BackupQuestion';

function BackupReminder(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { directoryBackups } = useAppData();
  const directory = useDeviceValue('backupDirectory');
  const openSheet = useOpenSheet();
  const { executeCommand } = useCommand();
  const { createBackup, isBackingUp } = useBackup();

  const isDirectoryOffered = directoryBackups && (directory === undefined || directory.problem);
  const directoryAction = {
    label: t('settings.directory.offer'),
    onPress: () => openSheet(<BackupDirectorySheet />),
  };
  const actions = [
    {
      label: t('settings.backup.later'),
      onPress: () => executeCommand(updateSettings, { backupReminderDismissedAt: clock.getNow() }),
    },
    ...(isDirectoryOffered ? [directoryAction] : []),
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

export function BackupBanner({
  ledger,
  today,
}: {
  ledger: Ledger;
  today: Day;
}): ReactElement | null {
  const revision = useRevision();
  const firstUsedAt = useDeviceValue('firstUsedAt');
  const unconfirmedBackup = useDeviceValue('unconfirmedBackup');
  if (unconfirmedBackup !== undefined) return <BackupQuestion />;
  return isBackupReminderDue(ledger, { today, revision, firstUsedAt }) ? <BackupReminder /> : null;
}
