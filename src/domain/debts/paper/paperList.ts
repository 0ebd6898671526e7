import type { Day } from '../../calendar';
import { createBlankRow, createPastedRow, isBlankRow, type PaperRow } from './paperRows';
import type { PaperDebt } from './types';

/** The paper debts in progress. Plain data, so that it can be stored as a draft. */
export interface PaperList {
  readonly rows: readonly PaperRow[];
  readonly nextKey: number;
  /** The day of every opening balance. Null means today. */
  readonly day: Day | null;
}

export const BLANK_PAPER_LIST: PaperList = {
  rows: [1, 2, 3].map(createBlankRow),
  nextKey: 4,
  day: null,
};

export function appendBlankRow(list: PaperList): PaperList {
  return { ...list, rows: [...list.rows, createBlankRow(list.nextKey)], nextKey: list.nextKey + 1 };
}

export function appendPastedRows(list: PaperList, debts: readonly PaperDebt[]): PaperList {
  const pastedRows = debts.map((debt, index) => createPastedRow(list.nextKey + index, debt));
  return {
    ...list,
    rows: [...list.rows.filter((row) => !isBlankRow(row)), ...pastedRows],
    nextKey: list.nextKey + debts.length,
  };
}

export function mapRows(list: PaperList, updateRow: (row: PaperRow) => PaperRow): PaperList {
  return { ...list, rows: list.rows.map(updateRow) };
}

export function removeRow(list: PaperList, key: number): PaperList {
  return { ...list, rows: list.rows.filter((row) => row.key !== key) };
}

/** Puts a removed row back. Keys rise along the list, so its key gives its position. */
export function restoreRow(list: PaperList, row: PaperRow): PaperList {
  const rows = [...removeRow(list, row.key).rows, row].sort((left, right) => left.key - right.key);
  return { ...list, rows };
}
