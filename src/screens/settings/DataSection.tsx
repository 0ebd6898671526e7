import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { Column } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { getDay } from '../../domain/calendar';
import { formatElapsedDays } from '../../formatters/dateFormat';
import { useBackup } from '../../hooks/useBackup';
import { useAppData, useSetting } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { BackupDirectoryRow } from './backup/BackupDirectoryRow';
import { BackupQuestion } from './backup/BackupQuestion';
import { DeleteAllSheet } from './DeleteAllSheet';
import { useRestoreFromFile } from './restore/useRestoreFromFile';
import { useSnapshotList } from './restore/useSnapshotList';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snapshots, directoryBackups } = useAppData();
  const areSnapshotsFailing = useSyncExternalStore(snapshots.subscribe, snapshots.isFailing);
  const lastBackupAt = useSetting('lastBackupAt');
  const today = useToday();
  const openSheet = useOpenSheet();
  const { createBackup, isBackingUp } = useBackup();
  const restoreFromFile = useRestoreFromFile();
  const openSnapshotList = useSnapshotList();

  /** New routes mount new screens, so that nothing typed in any tab remains. */
  function resetScreens(): void {
    navigation.getParent()?.reset({ routes: [{ name: 'Tabs', params: { screen: 'Settings' } }] });
  }

  const lastBackup = lastBackupAt
    ? t('settings.backup.last', {
        time: formatElapsedDays(getDay(lastBackupAt), today).toLowerCase(),
      })
    : t('settings.backup.never');
  return (
    <Field label={t('settings.data')}>
      <Column gap={8}>
        <BackupQuestion />
        <Card>
          <MenuRow
            icon="tray-arrow-up"
            title={t('settings.backup.title')}
            subtitle={isBackingUp ? t('settings.backup.creating') : lastBackup}
            onPress={createBackup}
          />
          {directoryBackups ? <BackupDirectoryRow /> : null}
          <MenuRow
            icon="tray-arrow-down"
            title={t('settings.restore.title')}
            onPress={restoreFromFile}
          />
          <MenuRow
            icon={areSnapshotsFailing ? 'alert-outline' : 'history'}
            tone={areSnapshotsFailing ? 'danger' : 'neutral'}
            title={t('settings.snapshots.title')}
            subtitle={t(
              areSnapshotsFailing ? 'settings.snapshots.failing' : 'settings.snapshots.subtitle',
            )}
            onPress={openSnapshotList}
          />
          <MenuRow
            icon="trash-can-outline"
            tone="danger"
            title={t('settings.deleteAll.title')}
            onPress={() => openSheet(<DeleteAllSheet onDeleted={resetScreens} />)}
          />
        </Card>
      </Column>
    </Field>
  );
}
