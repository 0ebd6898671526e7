import type { Ledger } from '../ledger/types';
import { groupBy } from '../lists';
import { memoizeByReferences } from '../memoizeByReference';
import { parseAmount } from '../money';
import { listOrders } from '../orders/lookup';
import type { Order } from '../orders/types';
import { foldText } from '../search';
import { UserFacingError } from '../UserFacingError';
import { getSettlementAmount, isDeduction } from './codFees';
import { canSettleOrder } from './codOverview';
import type { Statement, StatementRow } from './statementRows';

export type ParcelOutcome = 'matched' | 'otherAmount' | 'noAmount';

interface ParcelMatch {
  readonly order: Order;
  readonly outcome: ParcelOutcome;
  readonly row: StatementRow;
}

export interface UnmatchedRow {
  readonly row: StatementRow;
  /** The order that the row names, when the courier holds no money for it. */
  readonly order: Order | null;
}

export interface StatementMatch {
  /** By order id. */
  readonly parcels: ReadonlyMap<string, ParcelMatch>;
  readonly unmatchedRows: readonly UnmatchedRow[];
}

const TOTAL_LABEL = /^(?:tong|cong|total|grand total)\b/;
const REFERENCE_OR_AMOUNT = /^(?!\d{1,4}[/-]\d\d?[/-])(?=.*\d)[^\s:]{6,}$/;

/** Spreadsheets mark a number as text with a leading apostrophe or a formula. */
function normalizeReference(text: string): string {
  return text.replace(/[\s'"=#]/g, '').toUpperCase();
}

/** Returns a lookup of the orders that a row names, those named by tracking number first. */
function createOrderLookup(ledger: Ledger): (row: StatementRow) => Order[] {
  const orders = listOrders(ledger.orders);
  const byCode = groupBy(orders, ({ code }) => code);
  const byTrackingNumber = groupBy(orders, ({ trackingNumber }) =>
    trackingNumber === undefined ? null : normalizeReference(trackingNumber),
  );
  return ({ cells }) => {
    const references = cells.map(normalizeReference);
    const trackedOrders = references.flatMap((reference) => byTrackingNumber.get(reference) ?? []);
    if (trackedOrders.length > 0) return trackedOrders;
    return references.flatMap((reference) => byCode.get(reference) ?? []);
  };
}

function compareAmounts(order: Order, { cells, codCells }: StatementRow): ParcelOutcome {
  const trackingNumber = normalizeReference(order.trackingNumber ?? '');
  const listAmounts = (texts: readonly string[]): number[] =>
    texts
      .filter((text) => normalizeReference(text) !== trackingNumber)
      // A deducted fee can have a sign. A negative COD amount is no payment.
      .map((text) => (isDeduction(order) ? text.replace(/^[-−]/, '') : text))
      .flatMap((text) => parseAmount(text) ?? []);
  const amounts = listAmounts(codCells.length > 0 ? codCells : cells);
  // Beside an amount in a COD column, any other amount is a fee or the value of the goods.
  const candidates = isDeduction(order) || amounts.length === 0 ? listAmounts(cells) : amounts;
  if (candidates.includes(getSettlementAmount(order))) return 'matched';
  const hasNoAmount = amounts.length === 0 || amounts.includes(0);
  // A prepaid parcel is listed for the courier's own fee, which need not equal the customer's.
  if (hasNoAmount && order.status === 'completed' && isDeduction(order)) return 'matched';
  return hasNoAmount ? 'noAmount' : 'otherAmount';
}

/** Tells a parcel's row from a title or a total. */
function isParcelRow({ cells }: StatementRow): boolean {
  return (
    cells.some((cell) => REFERENCE_OR_AMOUNT.test(cell)) &&
    !cells.slice(0, 1).some((cell) => TOTAL_LABEL.test(foldText(cell)))
  );
}

/**
 * No courier publishes a layout. A row settles one order, when a cell is its tracking number or
 * code and another is its amount: a parcel can be listed with only its fee before it is paid.
 */
function matchStatement({ courier, rows }: Statement, ledger: Ledger): StatementMatch {
  const listNamedOrders = createOrderLookup(ledger);
  const parcels = new Map<string, ParcelMatch>();
  const unmatchedRows: UnmatchedRow[] = [];
  for (const row of rows) {
    const namedOrders = listNamedOrders(row);
    const openOrders = namedOrders.filter(
      (order) => order.courier === courier && canSettleOrder(ledger, order),
    );
    if (openOrders.length === 0 && (namedOrders.length > 0 || isParcelRow(row))) {
      unmatchedRows.push({ row, order: namedOrders[0] ?? null });
    }
    const candidates = openOrders
      .filter(({ id }) => parcels.get(id)?.outcome !== 'matched')
      .map((order) => ({ order, row, outcome: compareAmounts(order, row) }));
    const parcel = candidates.find(({ outcome }) => outcome === 'matched') ?? candidates[0];
    // A later row with only a fee must not hide an earlier one with another amount.
    if (parcel && (parcel.outcome !== 'noAmount' || !parcels.has(parcel.order.id))) {
      parcels.set(parcel.order.id, parcel);
    }
  }
  return { parcels, unmatchedRows };
}

export const getStatementMatch = memoizeByReferences(matchStatement);

export function assertListsParcels({ parcels, unmatchedRows }: StatementMatch): void {
  if (parcels.size + unmatchedRows.length === 0)
    throw new UserFacingError('cod.statement.noParcel');
}
