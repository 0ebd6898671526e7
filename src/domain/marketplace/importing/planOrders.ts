import { listRecords } from '../../ledger/records';
import type { CommandContext, Ledger } from '../../ledger/types';
import { formatOrderCode } from '../../orders/orderCode';
import { isOrderLocked } from '../../orders/orderLocks';
import type { Order } from '../../orders/types';
import { forEachInSteps, type SlicedTask } from '../../SlicedTask';
import { compareText } from '../../text';
import { mergeExportedOrders } from '../createExportedOrder';
import { getOrderKey } from '../payouts/lookup';
import {
  isMarketplaceChannel,
  type ExportedOrder,
  type MarketplaceChannel,
  type OrderExport,
} from '../types';
import type { OrderConflict } from './findConflict';
import { mergeOrder } from './mergeOrder';
import { createPlatformAmounts } from './orderAmounts';
import { normalizeTrackingNumber } from './trackingNumber';

interface FileOrder {
  readonly channel: MarketplaceChannel;
  readonly exported: ExportedOrder;
}

export interface OrderPlan {
  /** Each order of the files once, as the files have it. */
  readonly fileOrders: readonly FileOrder[];
  /** The `getOrderKey` of every imported order, in the files or in the ledger. */
  readonly knownKeys: ReadonlySet<string>;
  readonly ordersToStore: readonly Order[];
  readonly conflicts: readonly OrderConflict[];
  readonly newCount: number;
  readonly updatedCount: number;
  /** The orders of the files that the ledger already shows as the import would leave them. */
  readonly unchangedIds: ReadonlySet<string>;
}

function* combineExports(exports: readonly OrderExport[]): SlicedTask<Map<string, FileOrder>> {
  const ordersByKey = new Map<string, FileOrder>();
  for (const { channel, orders } of exports) {
    yield* forEachInSteps(orders, (order) => {
      const key = getOrderKey({ channel, externalId: order.externalId });
      const known = ordersByKey.get(key)?.exported;
      ordersByKey.set(key, {
        channel,
        exported: known ? mergeExportedOrders(known, order) : order,
      });
    });
  }
  return ordersByKey;
}

function getTrackingKey(channel: Order['channel'], trackingNumber: string): string {
  return `${channel}/${normalizeTrackingNumber(trackingNumber)}`;
}

function* indexOrders(
  ledger: Ledger,
): SlicedTask<Record<'importedOrders' | 'typedOrders', Map<string, Order>>> {
  const importedOrders = new Map<string, Order>();
  const typedOrders = new Map<string, Order>();
  yield* forEachInSteps(listRecords(ledger.orders), (order) => {
    if (order.externalId !== undefined) {
      importedOrders.set(getOrderKey(order), order);
    } else if (order.trackingNumber !== undefined && isMarketplaceChannel(order.channel)) {
      const key = getTrackingKey(order.channel, order.trackingNumber);
      // An order that was typed wrongly is cancelled and typed again.
      if (!typedOrders.has(key) || order.status !== 'cancelled') typedOrders.set(key, order);
    }
  });
  return { importedOrders, typedOrders };
}

function buildOrder(
  { channel, exported }: FileOrder,
  orderNumber: number,
  context: CommandContext,
): Order {
  const { now, createId } = context;
  const { trackingNumber, ...fields } = exported;
  return {
    id: createId(),
    code: formatOrderCode(orderNumber),
    channel,
    ...fields,
    ...createPlatformAmounts(exported, context),
    note: '',
    updatedAt: now,
    statusChanges: [{ id: createId(), from: null, to: exported.status, at: now }],
    ...(trackingNumber !== '' && { trackingNumber }),
  };
}

export function* planOrders(
  ledger: Ledger,
  exports: readonly OrderExport[],
  context: CommandContext,
): SlicedTask<OrderPlan> {
  const fileOrdersByKey = yield* combineExports(exports);
  const { importedOrders, typedOrders } = yield* indexOrders(ledger);
  // Codes follow the order of creation.
  const fileOrders = [...fileOrdersByKey.values()].sort(
    ({ exported: left }, { exported: right }) =>
      compareText(left.createdAt, right.createdAt) ||
      compareText(left.externalId, right.externalId),
  );

  function takeTypedOrder({ channel, exported }: FileOrder): Order | undefined {
    if (exported.trackingNumber === '' || typedOrders.size === 0) return undefined;
    const key = getTrackingKey(channel, exported.trackingNumber);
    const order = typedOrders.get(key);
    typedOrders.delete(key);
    return order;
  }

  const ordersToStore: Order[] = [];
  const conflicts: OrderConflict[] = [];
  const counts = { newCount: 0, updatedCount: 0 };
  const unchangedIds = new Set<string>();
  yield* forEachInSteps(fileOrders, (fileOrder) => {
    const { channel, exported } = fileOrder;
    const key = getOrderKey({ channel, externalId: exported.externalId });
    const stored = importedOrders.get(key) ?? takeTypedOrder(fileOrder);
    if (stored === undefined) {
      ordersToStore.push(
        buildOrder(fileOrder, ledger.settings.nextOrderNumber + counts.newCount, context),
      );
      counts.newCount++;
      return;
    }
    const { order, isUpdated, conflict } = mergeOrder(
      stored,
      exported,
      isOrderLocked(ledger, stored),
      context,
    );
    if (order !== stored) ordersToStore.push(order);
    if (conflict) conflicts.push(conflict);
    if (isUpdated) counts.updatedCount++;
    else unchangedIds.add(order.id);
  });
  const knownKeys = new Set([...importedOrders.keys(), ...fileOrdersByKey.keys()]);
  return { fileOrders, knownKeys, ordersToStore, conflicts, unchangedIds, ...counts };
}
