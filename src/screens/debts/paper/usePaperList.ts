import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../components/Toast';
import {
  BLANK_PAPER_LIST,
  mapRows,
  removeRow,
  restoreRow,
  type PaperList,
} from '../../../domain/debts/paper/paperList';
import { isBlankRow, type PaperRow } from '../../../domain/debts/paper/paperRows';
import { useDraft } from '../../../hooks/useDraft';

interface PaperListState {
  readonly list: PaperList;
  readonly setList: Dispatch<SetStateAction<PaperList>>;
  readonly changeRow: (key: number, updateRow: (row: PaperRow) => PaperRow) => void;
  readonly removeRowWithUndo: (row: PaperRow, rowNumber: number) => void;
  readonly discardDraft: () => void;
}

/** Plain state and not react-hook-form: most of up to 1,000 rows are never mounted. */
export function usePaperList(): PaperListState {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { initialValue, saveDraft } = useDraft<PaperList>('paperDraft');
  const [list, setList] = useState(initialValue ?? BLANK_PAPER_LIST);
  const saveList = useEffectEvent(() => saveDraft(list.rows.every(isBlankRow) ? undefined : list));
  useEffect(() => saveList(), [list]);

  function changeRow(key: number, updateRow: (row: PaperRow) => PaperRow): void {
    setList((current) => mapRows(current, (row) => (row.key === key ? updateRow(row) : row)));
  }

  function removeRowWithUndo(row: PaperRow, rowNumber: number): void {
    setList((current) => removeRow(current, row.key));
    if (isBlankRow(row)) return;
    showToast({
      message: t('debts.paper.rowRemoved', { rowNumber }),
      detail: row.name || row.source?.line,
      action: {
        label: t('common.undo'),
        onPress: () => setList((current) => restoreRow(current, row)),
      },
    });
  }

  return { list, setList, changeRow, removeRowWithUndo, discardDraft: () => saveDraft(undefined) };
}
