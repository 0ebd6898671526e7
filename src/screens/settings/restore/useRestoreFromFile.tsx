import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { createFileLoader } from '../../../state/restoreSources';
import { RestoreSheet } from './RestoreSheet';

export function useRestoreFromFile(onRestored?: () => void): () => void {
  const { files } = useServices();
  const openSheet = useOpenSheet();
  const { runAction } = useAction('backup.faults.unreadable');
  return () =>
    runAction(async () => {
      const file = await files.pickFile();
      if (file)
        openSheet(
          <RestoreSheet loadCandidate={createFileLoader(file.openBytes)} onRestored={onRestored} />,
        );
    });
}
