import type { ReactElement } from 'react';

import { useConfirmDiscard } from './ConfirmSheet';
import { Sheet, type SheetProps } from './Sheet';
import { useCloseSheet } from './SheetProvider';

/** A sheet that asks before it is dismissed with unsaved input. */
export function FormSheet({
  isDirty,
  ...sheetProps
}: SheetProps & { isDirty: boolean }): ReactElement {
  const closeSheet = useCloseSheet();
  const confirmDiscard = useConfirmDiscard();
  return (
    <Sheet {...sheetProps} onDismiss={isDirty ? () => confirmDiscard(closeSheet) : closeSheet} />
  );
}
