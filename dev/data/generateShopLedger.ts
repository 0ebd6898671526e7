import { addDays, getDay, getStartOfDay, type Day, type Instant } from '../../src/domain/calendar';
import type { CashEntry } from '../../src/domain/cash/types';
import { calculateSettledTotals } from '../../src/domain/couriers/codFees';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { updateSettings } from '../../src/domain/ledger/settings';
import type { Ledger, LedgerChange } from '../../src/domain/ledger/types';
import { groupBy } from '../../src/domain/lists';
import type { MarketplaceChannel } from '../../src/domain/marketplace/types';
import { getOrderNumber } from '../../src/domain/orders/orderCode';
import {
  getOrderRevenue,
  isPlatformOrder,
  listCompletedOrders,
  type CompletedOrder,
} from '../../src/domain/orders/revenue';
import type { Order } from '../../src/domain/orders/types';
import { generateLedger, type LedgerSize } from './generateLedger';
import { Random } from './random';

const COURIER = 'GHN';
/** The courier still holds the COD amounts of this many last days. */
const HELD_DAY_COUNT = 14;
const SUPPLIER_COUNT = 12;

function generateCashEntries(random: Random, day: Day): LedgerChange[] {
  const createFields = (): Pick<CashEntry, 'id' | 'amount' | 'note' | 'day' | 'createdAt'> => ({
    id: random.createId(),
    amount: (random.nextInteger(400) + 100) * 10_000,
    note: '',
    day,
    createdAt: getStartOfDay(day),
  });
  return [
    putRecord('cashEntries', { ...createFields(), type: 'sale', span: 'day' }),
    putRecord('cashEntries', {
      ...createFields(),
      type: 'expense',
      category: 'goods',
      hasVoucher: true,
    }),
  ];
}

/** One purchase on credit and one payment each day. */
function generateSuppliers(random: Random, days: readonly Day[], now: Instant): LedgerChange[] {
  const suppliers = Array.from({ length: SUPPLIER_COUNT }, (_, index) => ({
    id: random.createId(),
    name: `Đại lý số ${index + 1}`,
    phone: null,
    note: '',
    createdAt: now,
    updatedAt: now,
  }));
  const generateEntry = (day: Day, type: 'debt' | 'payment'): LedgerChange =>
    putRecord('supplierEntries', {
      id: random.createId(),
      supplierId: random.pickItem(suppliers).id,
      type,
      amount: (random.nextInteger(100) + (type === 'debt' ? 22 : 20)) * 10_000,
      note: '',
      occurredAt: getStartOfDay(day),
      createdAt: getStartOfDay(day),
      ...(type === 'debt' && { hasVoucher: true }),
    });
  return [
    ...suppliers.map((supplier) => putRecord('suppliers', supplier)),
    ...days.flatMap((day) => [generateEntry(day, 'debt'), generateEntry(day, 'payment')]),
  ];
}

function generatePayout(
  random: Random,
  order: CompletedOrder,
  channel: MarketplaceChannel,
): LedgerChange[] {
  const externalId = random.createId();
  const revenue = getOrderRevenue(order);
  const amounts = {
    amount: (revenue / 100) * 85,
    withheldVat: revenue / 100,
    withheldPit: revenue / 200,
  };
  const { completedAt: createdAt } = order;
  return [
    putRecord('orders', { ...order, externalId, shippingFee: 0, prepaid: revenue }),
    putRecord('payouts', {
      id: random.createId(),
      channel,
      externalId,
      day: getDay(createdAt),
      ...amounts,
      createdAt,
    }),
  ];
}

function generateReceipt(random: Random, orders: readonly Order[], day: Day): LedgerChange[] {
  const id = random.createId();
  const totals = calculateSettledTotals(orders);
  const amount = totals.codTotal - totals.customerShippingTotal - 5_000;
  return [
    putRecord('codReceipts', {
      id,
      courier: COURIER,
      ...totals,
      amount,
      day,
      createdAt: getStartOfDay(day),
    }),
    ...orders.map((order) => putRecord('orders', { ...order, codReceiptId: id })),
  ];
}

/** Returns `generateLedger`'s records with a cash book, suppliers, payouts and COD receipts. */
export function generateShopLedger(size: LedgerSize, seed: number, now: Instant): Ledger {
  const ledger = generateLedger(size, seed, now);
  const random = new Random(seed + 1);
  const today = getDay(now);
  const days = Array.from({ length: size.dayCount }, (_, index) =>
    addDays(today, index - size.dayCount),
  );
  const orders = listCompletedOrders(ledger.orders, { start: '', end: now });
  const parcels = orders
    .filter((order) => !isPlatformOrder(order))
    .map((order) => ({
      ...order,
      courier: COURIER,
      trackingNumber: `GHN${getOrderNumber(order.code) + 1e8}`,
    }));
  const heldSince = getStartOfDay(addDays(today, -HELD_DAY_COUNT));
  const settledByDay = groupBy(
    parcels.filter(({ completedAt }) => completedAt < heldSince),
    ({ completedAt }) => getDay(completedAt),
  );
  return applyChanges(ledger, [
    ...updateSettings(ledger, { areCreditSalesInCounterTotals: false, lastCourier: COURIER }),
    ...days.flatMap((day) => generateCashEntries(random, day)),
    ...generateSuppliers(random, days, now),
    ...orders
      .filter(isPlatformOrder)
      .flatMap((order) => generatePayout(random, order, order.channel as MarketplaceChannel)),
    ...parcels.map((order) => putRecord('orders', order)),
    ...[...settledByDay].flatMap(([day, dayOrders]) => generateReceipt(random, dayOrders, day)),
  ]);
}
