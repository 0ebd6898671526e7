import { estimateBackupBytes } from '../backup/estimateBackupBytes';
import { formatDate, getDay, getDayRange, type Day, type Instant } from '../calendar';
import { findLinkedEntry } from '../debts/lookup';
import { applyChanges } from '../ledger/applyChanges';
import { putRecord } from '../ledger/changes';
import { listRecords } from '../ledger/records';
import { updateSettings } from '../ledger/settings';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '../limits';
import { sumAmounts } from '../money';
import { formatOrderCode } from '../orders/orderCode';
import { calculateGoodsValue } from '../orders/totals';
import type { Order } from '../orders/types';
import { compareText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { createImportedAmounts, mergeOrder } from './mergeOrder';
import type { ExportedOrder, MarketplaceChannel, OrderExport } from './types';

interface ImportPlan {
  readonly newOrders: Order[];
  readonly updatedOrders: Order[];
  readonly unchangedOrders: Order[];
}

export interface ImportSummary {
  readonly newCount: number;
  readonly updatedCount: number;
  readonly unchangedCount: number;
  /** Of the file's orders, as they will stand after the import. */
  readonly completedRevenue: number;
  readonly dayRange: { readonly first: Day; readonly last: Day } | null;
}

function buildOrder(
  { trackingNumber, ...exported }: ExportedOrder,
  channel: MarketplaceChannel,
  orderNumber: number,
  context: CommandContext,
): Order {
  const { now, createId } = context;
  return {
    id: createId(),
    code: formatOrderCode(orderNumber),
    channel,
    ...exported,
    ...createImportedAmounts(exported, context),
    note: '',
    updatedAt: now,
    statusChanges: [{ id: createId(), from: null, to: exported.status, at: now }],
    ...(trackingNumber !== '' && { trackingNumber }),
  };
}

function sortOldestFirst(orders: readonly ExportedOrder[]): ExportedOrder[] {
  return [...orders].sort(
    (left, right) =>
      compareText(left.createdAt, right.createdAt) ||
      compareText(left.externalId, right.externalId),
  );
}

/** A future date means a swapped day and month, or a wrong clock. Either would misplace revenue. */
function assertNoFutureOrder(orders: readonly ExportedOrder[], now: Instant): void {
  const { end } = getDayRange(getDay(now));
  const futureInstant = orders
    .flatMap(({ createdAt, completedAt }) => [createdAt, completedAt ?? ''])
    .find((instant) => instant >= end);
  if (futureInstant !== undefined) {
    throw new UserFacingError('orderImport.errors.futureDate', {
      date: formatDate(getDay(futureInstant)),
    });
  }
}

function planImport(ledger: Ledger, orderExport: OrderExport, context: CommandContext): ImportPlan {
  const { channel } = orderExport;
  assertNoFutureOrder(orderExport.orders, context.now);
  const ordersByExternalId = new Map<string | undefined, Order>();
  listRecords(ledger.orders).forEach((order) => {
    if (order.channel === channel) ordersByExternalId.set(order.externalId, order);
  });
  const plan: ImportPlan = { newOrders: [], updatedOrders: [], unchangedOrders: [] };
  for (const exported of sortOldestFirst(orderExport.orders)) {
    const order = ordersByExternalId.get(exported.externalId);
    if (order === undefined) {
      const orderNumber = ledger.settings.nextOrderNumber + plan.newOrders.length;
      plan.newOrders.push(buildOrder(exported, channel, orderNumber, context));
    } else {
      const isLocked = findLinkedEntry(ledger, order.id) !== undefined;
      const merged = mergeOrder(order, exported, isLocked, context);
      (merged === order ? plan.unchangedOrders : plan.updatedOrders).push(merged);
    }
  }
  return plan;
}

export function summarizeImport(
  ledger: Ledger,
  orderExport: OrderExport,
  context: CommandContext,
): ImportSummary {
  const { newOrders, updatedOrders, unchangedOrders } = planImport(ledger, orderExport, context);
  const orders = [...newOrders, ...updatedOrders, ...unchangedOrders];
  const instants = orderExport.orders.map((order) => order.createdAt).sort(compareText);
  const [first, last] = [instants[0], instants.at(-1)];
  return {
    newCount: newOrders.length,
    updatedCount: updatedOrders.length,
    unchangedCount: unchangedOrders.length,
    completedRevenue: sumAmounts(
      orders.filter((order) => order.status === 'completed'),
      calculateGoodsValue,
    ),
    dayRange: first && last ? { first: getDay(first), last: getDay(last) } : null,
  };
}

export function importOrders(
  ledger: Ledger,
  orderExport: OrderExport,
  context: CommandContext,
): LedgerChange[] {
  const { newOrders, updatedOrders } = planImport(ledger, orderExport, context);
  if (newOrders.length + updatedOrders.length === 0) return [];
  const nextOrderNumber = ledger.settings.nextOrderNumber + newOrders.length;
  const changes = [
    ...[...newOrders, ...updatedOrders].map((order) => putRecord('orders', order)),
    ...updateSettings(ledger, { nextOrderNumber }),
  ];
  if (estimateBackupBytes(applyChanges(ledger, changes)) > MAX_BACKUP_BYTES) {
    const limit = MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE;
    throw new UserFacingError('orderImport.errors.ledgerTooLarge', { limit });
  }
  return changes;
}
