import { useTranslation } from 'react-i18next';

import { useShowToast } from '../components/Toast';
import { getBackupFileName, serializeBackup } from '../domain/backup/serializeBackup';
import { updateSettings } from '../domain/ledger/settings';
import { forEachInSlices } from '../state/runInSlices';
import { useAppData } from './useLedger';
import { useServices } from './useServices';
import { useSharing } from './useSharing';

export function useBackup(): { isBackingUp: boolean; createBackup: () => void } {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { session } = useAppData();
  const showToast = useShowToast();
  const { isSharing, shareFile } = useSharing();

  function createBackup(): void {
    const lastBackupAt = clock.getNow();
    const ledger = session.getLedger();
    const exportedLedger = { ...ledger, settings: { ...ledger.settings, lastBackupAt } };
    shareFile({
      fileName: getBackupFileName(lastBackupAt),
      mimeType: 'application/json',
      write: (file) => forEachInSlices(serializeBackup(exportedLedger, lastBackupAt), file.append),
      onPresented: () => {
        showToast({ message: t('settings.backup.created') });
        // The file exists either way. If this write fails, the reminder only comes back early.
        session.execute(updateSettings, { lastBackupAt }).catch(() => undefined);
      },
    });
  }

  return { isBackingUp: isSharing, createBackup };
}
