import { getMonth, type Day } from '../calendar';
import type { Ledger } from '../ledger/types';
import { sumAmounts } from '../money';
import { countCounterSales, getSaleSpan } from './counterSales';
import { getCashEntries } from './lookup';
import type { CashEntry, SaleSpan } from './types';

export interface SaleDraft {
  /** The sale being edited. */
  readonly entryId?: string;
  readonly amount: number;
  readonly day: Day;
  readonly span: SaleSpan;
}

/** The recorded sales that could make a sale count twice. The owner says whether they do. */
export interface SaleOverlap {
  /** What a total may contain. It replaces a part that has its own span. */
  readonly parts: readonly CashEntry[];
  /** What `parts` add to the revenue. */
  readonly partsAmount: number;
  /** The totals that may contain the sale, narrowest first. */
  readonly totals: readonly CashEntry[];
}

/** A sale that keeps its day and span also keeps the owner's earlier answers. */
export function isSaleMoved(entry: CashEntry, { day, span }: SaleDraft): boolean {
  return day !== entry.day || span !== getSaleSpan(entry);
}

function canContain(total: Pick<SaleDraft, 'day' | 'span'>, sale: CashEntry): boolean {
  if (total.span === 'day') return sale.day === total.day && sale.span !== 'month';
  return total.span === 'month';
}

function listWiderTotals(sales: readonly CashEntry[], { span, day }: SaleDraft): CashEntry[] {
  const dayTotals = sales.filter((sale) => sale.span === 'day' && sale.day === day);
  const monthTotals = sales.filter((sale) => sale.span === 'month' && sale.day >= day);
  return { single: [...dayTotals, ...monthTotals], day: monthTotals, month: [] }[span];
}

export function findSaleOverlap(ledger: Ledger, draft: SaleDraft): SaleOverlap {
  const monthSales = countCounterSales(getCashEntries(ledger, getMonth(draft.day)));
  const editedSale = monthSales.find(({ id }) => id === draft.entryId)?.entry;
  const keptSale = editedSale && !isSaleMoved(editedSale, draft) ? editedSale : undefined;
  if (keptSale?.amount === draft.amount) return { parts: [], partsAmount: 0, totals: [] };

  const keptIds = new Set(keptSale?.includedIds);
  const sales = monthSales.filter(({ id }) => id !== draft.entryId && !keptIds.has(id));
  const parts = sales.filter(({ entry }) => canContain(draft, entry));
  return {
    parts: parts.map(({ entry }) => entry),
    partsAmount: sumAmounts(parts, ({ amount }) => amount),
    totals: keptSale
      ? []
      : listWiderTotals(
          sales.map(({ entry }) => entry),
          draft,
        ),
  };
}
