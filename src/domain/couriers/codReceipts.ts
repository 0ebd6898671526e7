import { assertRecordDay } from '../assertions';
import { getDay, type Day } from '../calendar';
import { deleteRecord, putRecord } from '../ledger/changes';
import { findRecord, listRecords } from '../ledger/records';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { formatMoney, parseAmount } from '../money';
import { requireOrder, transitionOrder } from '../orders/orderCommands';
import { assertNotSettled } from '../orders/orderLocks';
import type { Order } from '../orders/types';
import { compareText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { calculateSettledTotals } from './codFees';
import { canSettleOrder } from './codOverview';
import { createOrderFilter } from './createOrderFilter';
import type { CodReceipt } from './types';

interface ReceiptInput {
  readonly courier: string;
  /** A cancelled or prepaid order stands for a fee that the courier deducted. */
  readonly orderIds: readonly string[];
  /** What arrived. */
  readonly amount: number;
}

const listSettledOrders = createOrderFilter(({ codReceiptId }) => codReceiptId !== undefined);

/** Newest first. */
export function listCodReceipts({ codReceipts }: Pick<Ledger, 'codReceipts'>): CodReceipt[] {
  return listRecords(codReceipts).sort(
    (left, right) =>
      compareText(right.day, left.day) || compareText(right.createdAt, left.createdAt),
  );
}

export function findCodReceipt(ledger: Ledger, receiptId: string): CodReceipt | undefined {
  return findRecord(ledger.codReceipts, receiptId);
}

export function listReceiptOrders(ledger: Ledger, receiptId: string): Order[] {
  return listSettledOrders(ledger.orders).filter(({ codReceiptId }) => codReceiptId === receiptId);
}

function requireCodReceipt(ledger: Ledger, receiptId: string): CodReceipt {
  const receipt = findCodReceipt(ledger, receiptId);
  if (receipt === undefined) throw new UserFacingError('cod.receipt.missing');
  return receipt;
}

function findAmountError(amount: number, codTotal: number): UserFacingError | null {
  if (amount <= codTotal) return null;
  return new UserFacingError('cod.errors.amountAboveCod', { total: formatMoney(codTotal) });
}

/** Returns the typed amount, or the reason why `codTotal` cannot have paid it. */
export function parseReceivedAmount(text: string, codTotal: number): number | UserFacingError {
  if (text.trim() === '') return new UserFacingError('cod.errors.amountRequired');
  const amount = parseAmount(text);
  if (amount === null) return new UserFacingError('common.validation.amountUnreadable');
  return findAmountError(amount, codTotal) ?? amount;
}

function assertReceivedAmount({ amount, codTotal }: CodReceipt): void {
  const error = findAmountError(amount, codTotal);
  if (error) throw error;
}

/** Settles all of the orders or none. The payment proves delivery, so a shipping order completes. */
export function receiveCod(
  ledger: Ledger,
  { courier, orderIds, amount }: ReceiptInput,
  context: CommandContext,
): LedgerChange[] {
  const { now, createId } = context;
  const orders = [...new Set(orderIds)].map((orderId) => {
    const order = requireOrder(ledger, orderId);
    assertNotSettled(order);
    if (order.courier !== courier || !canSettleOrder(ledger, order)) {
      throw new UserFacingError('cod.errors.notHeld', { code: order.code, courier });
    }
    return order.status === 'shipping'
      ? transitionOrder(ledger, orderId, 'completed', context)
      : order;
  });
  const totals = calculateSettledTotals(orders);
  if (totals.codTotal === 0) throw new UserFacingError('cod.errors.noOrder');
  const receipt = { id: createId(), courier, ...totals, amount, day: getDay(now), createdAt: now };
  assertReceivedAmount(receipt);
  return [
    putRecord('codReceipts', receipt),
    ...orders.map((order) =>
      putRecord('orders', { ...order, codReceiptId: receipt.id, updatedAt: now }),
    ),
  ];
}

export function correctCodReceipt(
  ledger: Ledger,
  {
    receiptId,
    ...fields
  }: { readonly receiptId: string; readonly amount?: number; readonly day?: Day },
  { now }: CommandContext,
): LedgerChange[] {
  const receipt = { ...requireCodReceipt(ledger, receiptId), ...fields };
  if (fields.day !== undefined) assertRecordDay(fields.day, now);
  assertReceivedAmount(receipt);
  return [putRecord('codReceipts', receipt)];
}

/** The courier holds the money of the receipt's orders again. */
export function deleteCodReceipt(
  ledger: Ledger,
  receiptId: string,
  { now }: CommandContext,
): LedgerChange[] {
  return [
    ...listReceiptOrders(ledger, receiptId).map(({ codReceiptId, ...order }) =>
      putRecord('orders', { ...order, updatedAt: now }),
    ),
    deleteRecord('codReceipts', requireCodReceipt(ledger, receiptId)),
  ];
}
