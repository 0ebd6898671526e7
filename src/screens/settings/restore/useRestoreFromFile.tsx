import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '../../../domain/limits';
import { UserFacingError } from '../../../domain/UserFacingError';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import type { PickedFile } from '../../../services/FileService';
import { RestoreSheet } from './RestoreSheet';

async function readBackupText(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new UserFacingError('backup.faults.tooLarge', {
      limit: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE,
    });
  }
  return file.readText();
}

export function useRestoreFromFile(onRestored?: () => void): () => void {
  const { files } = useServices();
  const openSheet = useOpenSheet();
  const { run } = useAction('backup.faults.unreadable');
  return () =>
    run(async () => {
      const file = await files.pickFile();
      if (file)
        openSheet(<RestoreSheet readText={() => readBackupText(file)} onRestored={onRestored} />);
    });
}
