import { assertRecordDay, assertPositiveAmount } from '../assertions';
import { getDay, getMonth, type Day } from '../calendar';
import { applyChanges } from '../ledger/applyChanges';
import { deleteRecord, putRecord } from '../ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { formatMoney } from '../money';
import { normalizeText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { countCounterSales } from './counterSales';
import { getCashEntries, requireCashEntry } from './lookup';
import { getClosingDay } from './months';
import { findSaleOverlap, isSaleMoved } from './saleOverlap';
import type { CashEntry, ExpenseCategory, SaleSpan } from './types';

export interface CashEntryInput {
  /** The entry to edit. Without it, the command adds one. */
  readonly entryId?: string;
  readonly amount: number;
  readonly note: string;
  /** Null is today. */
  readonly day: Day | null;
}

export interface ExpenseInput extends CashEntryInput {
  readonly category: ExpenseCategory;
  readonly hasVoucher: boolean;
}

export interface SaleInput extends CashEntryInput {
  readonly span: SaleSpan;
  /** Whether the sale contains the `parts` of its `SaleOverlap`. */
  readonly includesParts?: boolean;
  /** The one of the `totals` of its `SaleOverlap` that contains the sale. */
  readonly totalId?: string;
}

function buildCashEntry(
  type: CashEntry['type'],
  input: CashEntryInput,
  previousEntry: CashEntry | undefined,
  { now, createId }: CommandContext,
): CashEntry {
  const day = input.day ?? getDay(now);
  assertPositiveAmount(input.amount);
  if (day !== previousEntry?.day) assertRecordDay(day, now);
  return {
    id: previousEntry?.id ?? createId(),
    type,
    amount: input.amount,
    note: normalizeText(input.note),
    day,
    createdAt: previousEntry?.createdAt ?? now,
  };
}

function findEditedEntry(ledger: Ledger, { entryId }: CashEntryInput): CashEntry | undefined {
  return entryId === undefined ? undefined : requireCashEntry(ledger, entryId);
}

function listIncludingTotals(ledger: Ledger, { id, day }: CashEntry): CashEntry[] {
  return getCashEntries(ledger, getMonth(day)).filter((total) => total.includedIds?.includes(id));
}

export function deleteCashEntry(ledger: Ledger, entryId: string): LedgerChange[] {
  const entry = requireCashEntry(ledger, entryId);
  const totals = listIncludingTotals(ledger, entry).map((total) => ({
    ...total,
    includedIds: total.includedIds?.filter((id) => id !== entryId),
  }));
  return [
    deleteRecord('cashEntries', entry),
    ...totals.map((total) => putRecord('cashEntries', total)),
  ];
}

export function saveExpense(
  ledger: Ledger,
  input: ExpenseInput,
  context: CommandContext,
): LedgerChange[] {
  const previousEntry = findEditedEntry(ledger, input);
  const { category, hasVoucher } = input;
  const entry = buildCashEntry('expense', input, previousEntry, context);
  return [
    // The month is the group key, and an edit can change it.
    ...(previousEntry ? [deleteRecord('cashEntries', previousEntry)] : []),
    putRecord('cashEntries', { ...entry, category, hasVoucher }),
  ];
}

function assertTotalsCoverParts(ledger: Ledger, { id, day }: CashEntry): void {
  const excessiveTotal = countCounterSales(getCashEntries(ledger, getMonth(day))).find(
    ({ entry, includedAmount }) =>
      includedAmount > entry.amount && (entry.id === id || entry.includedIds?.includes(id)),
  );
  if (excessiveTotal === undefined) return;
  throw new UserFacingError('cash.errors.totalBelowParts', {
    total: formatMoney(excessiveTotal.entry.amount),
    parts: formatMoney(excessiveTotal.includedAmount),
  });
}

function includeSales(total: CashEntry, saleIds: readonly string[]): CashEntry {
  const includedIds = [...new Set([...(total.includedIds ?? []), ...saleIds])];
  return includedIds.length > 0 ? { ...total, includedIds } : total;
}

/** Stores `sale` with the owner's answers. A total that contains it also contains its parts. */
function linkSale(
  ledger: Ledger,
  sale: CashEntry,
  parts: readonly CashEntry[],
  totalId: string | undefined,
): LedgerChange[] {
  const replacedTotals = parts.filter(({ span }) => span === sale.span);
  const partIds = parts.filter(({ span }) => span !== sale.span).map(({ id }) => id);
  const chosenTotals = totalId === undefined ? [] : [requireCashEntry(ledger, totalId)];
  const widerTotals = [
    ...chosenTotals,
    ...[sale, ...chosenTotals].flatMap((entry) => listIncludingTotals(ledger, entry)),
  ];
  return [
    putRecord('cashEntries', includeSales(sale, partIds)),
    ...replacedTotals.map((total) => deleteRecord('cashEntries', total)),
    ...widerTotals.map((total) =>
      putRecord('cashEntries', includeSales(total, [sale.id, ...partIds])),
    ),
  ];
}

function buildSale(entry: CashEntry, span: SaleSpan, today: Day): CashEntry {
  if (span === 'single') return entry;
  if (span === 'day') return { ...entry, span };
  const month = { firstMonth: getMonth(entry.day), monthCount: 1 };
  return { ...entry, span, day: getClosingDay(month, today) };
}

export function saveSale(
  ledger: Ledger,
  input: SaleInput,
  context: CommandContext,
): LedgerChange[] {
  const previousEntry = findEditedEntry(ledger, input);
  const entry = buildCashEntry('sale', input, previousEntry, context);
  const draft = { ...input, day: entry.day };
  const parts = input.includesParts ? findSaleOverlap(ledger, draft).parts : [];
  const isInPlace = previousEntry !== undefined && !isSaleMoved(previousEntry, draft);
  // A new amount for a running month covers the days up to now.
  const isSameAmount = isInPlace && entry.amount === previousEntry.amount;
  const fields = isSameAmount ? entry : buildSale(entry, input.span, getDay(context.now));
  const sale = isInPlace ? { ...previousEntry, ...fields } : fields;
  const removal = previousEntry && !isInPlace ? deleteCashEntry(ledger, previousEntry.id) : [];
  const changes = [
    ...removal,
    ...linkSale(applyChanges(ledger, removal), sale, parts, input.totalId),
  ];
  assertTotalsCoverParts(applyChanges(ledger, changes), sale);
  return changes;
}
