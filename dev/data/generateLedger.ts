import type { Instant } from '../../src/domain/calendar';
import type { Customer, DebtEntry } from '../../src/domain/debts/types';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { putSettings } from '../../src/domain/ledger/settings';
import type { Ledger } from '../../src/domain/ledger/types';
import { formatOrderCode } from '../../src/domain/orders/orderCode';
import { CHANNELS, type Order, type OrderStatus } from '../../src/domain/orders/types';
import { Random } from './random';

export interface LedgerSize {
  readonly customerCount: number;
  readonly entryCount: number;
  readonly orderCount: number;
  readonly dayCount: number;
}

export const TYPICAL_SIZE: LedgerSize = {
  customerCount: 300,
  entryCount: 10_000,
  orderCount: 2_000,
  dayCount: 365,
};
export const LARGE_SIZE: LedgerSize = {
  customerCount: 3_000,
  entryCount: 100_000,
  orderCount: 20_000,
  dayCount: 3_650,
};

const FAMILY_NAMES = ['Nguyễn', 'Trần', 'Lê', 'Phạm', 'Huỳnh', 'Võ', 'Đặng', 'Bùi', 'Đỗ', 'Ngô'];
const MIDDLE_NAMES = ['Thị', 'Văn', 'Quốc', 'Minh', 'Ngọc', 'Thanh', 'Hữu', 'Kim'];
const GIVEN_NAMES = [
  'Mai',
  'Bình',
  'Lan',
  'Huy',
  'Thuỷ',
  'Dũng',
  'Hạnh',
  'Phúc',
  'Trang',
  'Sơn',
  'Yến',
  'Đức',
];
const STREETS = [
  'Lê Lợi, phường Bến Thành',
  'Trần Phú, Đà Nẵng',
  'Nguyễn Trãi, Hà Nội',
  'Hùng Vương, Cần Thơ',
];
const NOTES = ['', '', '', 'Gạo, dầu ăn', 'Thùng sữa', 'Bia, nước ngọt'];
const PRODUCTS = [
  'Cà phê rang xay',
  'Phin nhôm',
  'Hạt điều rang muối',
  'Mứt gừng',
  'Trà sen',
  'Giỏ quà Tết',
  'Bánh tráng',
  'Mật ong',
];
/** The busiest customer, who comes first, has this share of all entries. */
const BUSIEST_CUSTOMER_SHARE = 20;
const OPEN_ORDER_COUNT = 12;
const STATUS_PATHS: Record<OrderStatus, OrderStatus[]> = {
  pending: ['pending'],
  shipping: ['pending', 'shipping'],
  completed: ['pending', 'shipping', 'completed'],
  cancelled: ['pending', 'cancelled'],
};

function generateName(random: Random): string {
  return [FAMILY_NAMES, MIDDLE_NAMES, GIVEN_NAMES].map((names) => random.pickItem(names)).join(' ');
}

function generatePhone(random: Random): string {
  return `0900${String(random.nextInteger(1_000_000)).padStart(6, '0')}`;
}

function generateCustomer(random: Random, createdAt: Instant): Customer {
  const phone = random.nextInteger(5) === 0 ? null : generatePhone(random);
  return {
    id: random.createId(),
    name: generateName(random),
    phone,
    note: '',
    createdAt,
    updatedAt: createdAt,
  };
}

function generateEntry(random: Random, customerId: string, createdAt: Instant): DebtEntry {
  const type = random.nextInteger(5) < 3 ? 'debt' : 'payment';
  const amount = (random.nextInteger(80) + 1) * 5_000;
  const note = type === 'debt' ? random.pickItem(NOTES) : '';
  return {
    id: random.createId(),
    customerId,
    type,
    amount,
    note,
    occurredAt: createdAt,
    createdAt,
  };
}

function generateOrder(random: Random, orderNumber: number, isOpen: boolean, at: Instant): Order {
  const closedStatus = random.nextInteger(12) === 0 ? 'cancelled' : 'completed';
  const status = isOpen ? random.pickItem(['pending', 'shipping'] as const) : closedStatus;
  const items = Array.from({ length: random.nextInteger(3) + 1 }, () => ({
    id: random.createId(),
    productName: `${random.pickItem(PRODUCTS)} ${(random.nextInteger(20) + 1) * 50} g`,
    quantity: random.nextInteger(3) + 1,
    unitPrice: (random.nextInteger(40) + 4) * 5_000,
  }));
  const path = STATUS_PATHS[status];
  return {
    id: random.createId(),
    code: formatOrderCode(orderNumber),
    channel: random.pickItem(CHANNELS),
    customerName: generateName(random),
    phone: generatePhone(random),
    address: `${random.nextInteger(200) + 1} ${random.pickItem(STREETS)}`,
    discount: 0,
    shippingFee: 30_000,
    shippingPaidBy: 'customer',
    prepaid: 0,
    note: '',
    status,
    completedAt: status === 'completed' ? at : null,
    createdAt: at,
    updatedAt: at,
    items,
    statusChanges: path.map((to, index) => ({
      id: random.createId(),
      from: path[index - 1] ?? null,
      to,
      at,
    })),
  };
}

/** Returns invented records, spread evenly over the days that end at `now`. */
export function generateLedger(size: LedgerSize, seed: number, now: Instant): Ledger {
  const random = new Random(seed);
  const spanMilliseconds = size.dayCount * 24 * 60 * 60 * 1000;

  function generateRecords<Item>(
    count: number,
    createRecord: (at: Instant, index: number) => Item,
  ): Item[] {
    return Array.from({ length: count }, (_, index) => {
      const age = Math.round((spanMilliseconds * (count - index)) / count);
      return createRecord(new Date(Date.parse(now) - age).toISOString(), index);
    });
  }

  const customers = generateRecords(size.customerCount, (at) => generateCustomer(random, at));
  const entries = generateRecords(size.entryCount, (at, index) => {
    const customer =
      index % BUSIEST_CUSTOMER_SHARE === 0 ? customers[0] : random.pickItem(customers);
    return generateEntry(random, (customer as Customer).id, at);
  });
  const orders = generateRecords(size.orderCount, (at, index) =>
    generateOrder(random, index + 1, index >= size.orderCount - OPEN_ORDER_COUNT, at),
  );
  return applyChanges(EMPTY_LEDGER, [
    putSettings({
      shopName: 'Tạp hoá Cô Ba',
      theme: 'system',
      nextOrderNumber: orders.length + 1,
      lastBackupAt: now,
    }),
    ...customers.map((customer) => putRecord('customers', customer)),
    ...entries.map((entry) => putRecord('debtEntries', entry)),
    ...orders.map((order) => putRecord('orders', order)),
  ]);
}
