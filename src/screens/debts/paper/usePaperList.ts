import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';

import { BLANK_PAPER_LIST, type PaperList } from '../../../domain/debts/paper/paperList';
import { isBlankRow } from '../../../domain/debts/paper/paperRows';
import { useDraft } from '../../../hooks/useDraft';

interface PaperListState {
  readonly list: PaperList;
  readonly setList: Dispatch<SetStateAction<PaperList>>;
  readonly discardDraft: () => void;
}

/** Plain state and not react-hook-form: most of up to 1,000 rows are never mounted. */
export function usePaperList(): PaperListState {
  const { initialValue, saveDraft } = useDraft<PaperList>('paperDraft');
  const [list, setList] = useState(initialValue ?? BLANK_PAPER_LIST);
  const saveList = useEffectEvent(() => saveDraft(list.rows.every(isBlankRow) ? undefined : list));
  useEffect(() => saveList(), [list]);
  return { list, setList, discardDraft: () => saveDraft(undefined) };
}
