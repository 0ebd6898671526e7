import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../../components/MenuRow';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { formatRelativeInstant } from '../../../formatters/dateFormat';
import { useDeviceValue } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { BackupDirectorySheet } from './BackupDirectorySheet';

export function BackupDirectoryRow(): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const directory = useDeviceValue('backupDirectory');

  function formatStatus(): string {
    if (directory === undefined) return t('settings.directory.unset');
    const { name, problem, backups } = directory;
    if (problem) return t(`settings.directory.problems.${problem}`, { name });
    return backups[0] ? `${name} · ${formatRelativeInstant(backups[0].createdAt, today)}` : name;
  }

  return (
    <MenuRow
      icon={directory?.problem ? 'folder-alert-outline' : 'folder-sync-outline'}
      tone={directory?.problem ? 'danger' : 'neutral'}
      title={t('settings.directory.title')}
      subtitle={formatStatus()}
      onPress={() => openSheet(<BackupDirectorySheet />)}
    />
  );
}
