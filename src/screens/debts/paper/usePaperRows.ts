import { useState } from 'react';

import {
  isBlankRow,
  readAsThousands,
  type PaperField,
  type PaperRow,
} from '../../../domain/debts/paper/paperRows';

export interface KeyedPaperRow extends PaperRow {
  readonly key: number;
  /** A pasted row shows its errors at once; a typed row waits for the first save. */
  readonly isPasted?: boolean;
}

interface PaperRows {
  readonly rows: readonly KeyedPaperRow[];
  readonly changeField: (key: number, field: PaperField, text: string) => void;
  readonly removeRow: (key: number) => void;
  /** Returns the key of the new row. */
  readonly addBlankRow: () => number;
  readonly addPastedRows: (pastedRows: readonly PaperRow[]) => void;
  readonly convertSmallAmounts: () => void;
}

const INITIAL_ROW_COUNT = 3;

let lastKey = 0;

function createBlankRow(): KeyedPaperRow {
  return { key: ++lastKey, name: '', phone: '', amount: '' };
}

/** Plain state and not react-hook-form: most of up to 1,000 rows are never mounted. */
export function usePaperRows(): PaperRows {
  const [rows, setRows] = useState(() => Array.from({ length: INITIAL_ROW_COUNT }, createBlankRow));

  const changeField: PaperRows['changeField'] = (key, field, text) => {
    setRows((current) => current.map((row) => (row.key === key ? { ...row, [field]: text } : row)));
  };

  const removeRow = (key: number): void => {
    setRows((current) => current.filter((row) => row.key !== key));
  };

  const addBlankRow = (): number => {
    const row = createBlankRow();
    setRows((current) => [...current, row]);
    return row.key;
  };

  function addPastedRows(pastedRows: readonly PaperRow[]): void {
    const keyedRows = pastedRows.map((row) => ({ ...createBlankRow(), ...row, isPasted: true }));
    setRows((current) => [...current.filter((row) => !isBlankRow(row)), ...keyedRows]);
  }

  const convertSmallAmounts = (): void => setRows((current) => current.map(readAsThousands));
  return { rows, changeField, removeRow, addBlankRow, addPastedRows, convertSmallAmounts };
}
