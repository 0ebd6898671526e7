export const BACKUP_APP_ID = 'so-tiem';
export const BACKUP_FORMAT_VERSION = 2;

/** What the file's `totals` state of one list. Restore compares them with the list. */
export interface ListTotals {
  count: number;
  amountSum: number;
}

const AMOUNT_SUM_MODULUS = 1e15;

export function addToTotals(totals: ListTotals, amount: number): void {
  totals.count++;
  // The remainder keeps the sum exact, and so independent of the order of the records.
  totals.amountSum =
    (totals.amountSum + (amount % AMOUNT_SUM_MODULUS) + AMOUNT_SUM_MODULUS) % AMOUNT_SUM_MODULUS;
}
