import { listRecords } from '../../ledger/records';
import type { Ledger } from '../../ledger/types';
import { memoizeByReference } from '../../memoizeByReference';
import { normalizePhone } from '../../phone';
import { foldText } from '../../search';
import { isBlankRow, type PaperRow } from './paperRows';

/** Whom a row's amount can go to: a customer of the ledger, or the one that a row will create. */
export interface Debtor {
  /** A customer id, or the result of `getRowDebtorId`. */
  readonly id: string;
  readonly name: string;
  readonly phone: string | null;
  /** Null for a customer of the ledger. */
  readonly rowNumber: number | null;
}

export interface MatchedRow {
  readonly row: PaperRow;
  readonly rowNumber: number;
  /** Those with the row's phone, then those with its name. */
  readonly candidates: readonly Debtor[];
  /** Null until the owner says which of `candidates`, if any, the row means. */
  readonly debtorId: string | null;
}

type DebtorIndex = Map<string, Debtor[]>;

const MAX_CANDIDATE_COUNT = 5;

export function getRowDebtorId(row: PaperRow): string {
  return `row:${row.key}`;
}

const listMatchKeys = memoizeByReference(
  ({ name, phone }: { name: string; phone: string | null }): string[] =>
    [normalizePhone(phone ?? ''), foldText(name)].filter((key) => key !== ''),
);

function addToIndex(index: DebtorIndex, keys: readonly string[], debtor: Debtor): void {
  for (const key of keys) {
    const debtors = index.get(key) ?? [];
    if (debtors.length < MAX_CANDIDATE_COUNT) index.set(key, [...debtors, debtor]);
  }
}

const indexCustomers = memoizeByReference((customers: Ledger['customers']): DebtorIndex => {
  const index: DebtorIndex = new Map();
  for (const customer of listRecords(customers)) {
    const { id, name, phone } = customer;
    addToIndex(index, listMatchKeys(customer), { id, name, phone, rowNumber: null });
  }
  return index;
});

/** Compares each row with the ledger and with the new customers above it, ignoring accents and case. */
export function matchDebtors(ledger: Ledger, rows: readonly PaperRow[]): MatchedRow[] {
  const rowIndex: DebtorIndex = new Map();
  const indexes = [indexCustomers(ledger.customers), rowIndex];
  return rows.map((row, index) => {
    const rowNumber = index + 1;
    const ownId = getRowDebtorId(row);
    const keys = listMatchKeys(row);
    const matches = keys.flatMap((key) => indexes.flatMap((debtors) => debtors.get(key) ?? []));
    const candidates = [...new Set(matches)];
    const isAnswered = row.debtorId === ownId || candidates.some(({ id }) => id === row.debtorId);
    const answer = isAnswered ? (row.debtorId as string) : null;
    const debtorId = candidates.length === 0 ? ownId : answer;
    if (debtorId === ownId && !isBlankRow(row)) {
      addToIndex(rowIndex, keys, {
        id: ownId,
        name: row.name,
        phone: row.phone || null,
        rowNumber,
      });
    }
    return { row, rowNumber, candidates, debtorId };
  });
}

/** A row that is not answered yet counts as a debtor of its own. */
export function countDebtors(matches: readonly MatchedRow[]): number {
  return new Set(matches.map(({ row, debtorId }) => debtorId ?? getRowDebtorId(row))).size;
}
