import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { useServices } from '../../../hooks/useServices';

/** Returns what an entry sheet does once its entry is stored. */
export function useCloseAfterSave(onSaved?: () => void): () => void {
  const { haptics } = useServices();
  const closeSheet = useCloseSheet();
  return () => {
    haptics.playTick();
    closeSheet();
    onSaved?.();
  };
}
