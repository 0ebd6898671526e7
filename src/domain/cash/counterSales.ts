import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import { SALE_SPANS, type CashEntry, type CashItem, type SaleSpan } from './types';

export interface CounterSale extends CashItem<'counter'> {
  readonly entry: CashEntry;
  /** The part of the entry's amount that narrower sales already count. `amount` is the rest. */
  readonly includedAmount: number;
}

export function getSaleSpan(entry: CashEntry): SaleSpan {
  return entry.span ?? 'single';
}

/** Counts each sale of one month once: a total adds only what its included sales do not. */
export const countCounterSales = memoizeByReference(
  (entries: readonly CashEntry[]): readonly CounterSale[] => {
    const sales = entries.filter(({ type }) => type === 'sale');
    const countedSales = new Map<string, CounterSale>();
    for (const span of SALE_SPANS) {
      for (const entry of sales.filter((sale) => getSaleSpan(sale) === span)) {
        const { id, day, includedIds = [] } = entry;
        const includedAmount = sumAmounts(
          includedIds,
          (includedId) => countedSales.get(includedId)?.amount ?? 0,
        );
        const amount = Math.max(entry.amount - includedAmount, 0);
        countedSales.set(id, { source: 'counter', id, day, amount, entry, includedAmount });
      }
    }
    return sales.map(({ id }) => countedSales.get(id) as CounterSale);
  },
);
