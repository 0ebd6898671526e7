import { useTranslation } from 'react-i18next';

import { useShowToast } from '../components/Toast';
import { getBackupFileName, serializeBackup } from '../domain/backup/serializeBackup';
import { forEachInSlices } from '../state/runInSlices';
import { useAppData } from './useLedger';
import { useServices } from './useServices';
import { useSharing } from './useSharing';

export function useBackup(): { isBackingUp: boolean; createBackup: () => void } {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { session, deviceState } = useAppData();
  const showToast = useShowToast();
  const { isSharing, shareFile } = useSharing();

  function createBackup(): void {
    const exportedAt = clock.getNow();
    const { ledger, version } = session.getVersionedLedger();
    // A ledger that is restored from this file has the file as its last backup.
    const exportedLedger = {
      ...ledger,
      settings: { ...ledger.settings, lastBackupAt: exportedAt },
    };
    shareFile({
      fileName: getBackupFileName(exportedAt),
      mimeType: 'application/json',
      writeContent: (file) =>
        forEachInSlices(serializeBackup(exportedLedger, exportedAt), file.appendContent),
      onPresented: () => {
        showToast({ message: t('settings.backup.created') });
        void deviceState.setValue('unconfirmedBackup', { exportedAt, revision: version.revision });
      },
    });
  }

  return { isBackingUp: isSharing, createBackup };
}
