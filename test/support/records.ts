import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { putSettings } from '../../src/domain/ledger/settings';

/** 10:00 on Sunday 10 January 2027 in Vietnam. */
export const NOW = '2027-01-10T03:00:00.000Z';
const EARLIER = '2027-01-05T03:00:00.000Z';

let idCount = 0;

/** Ids sort in creation order. */
export function createId() {
  idCount += 1;
  return `id${String(idCount).padStart(6, '0')}`;
}

export function createContext(now = NOW) {
  return { now, createId };
}

export function createCustomer(overrides = {}) {
  return {
    id: 'customer1',
    name: 'Nguyễn Thị Mai',
    phone: '0900000001',
    note: '',
    createdAt: EARLIER,
    updatedAt: EARLIER,
    ...overrides,
  };
}

export function createDebt(overrides = {}) {
  return {
    id: createId(),
    customerId: 'customer1',
    type: 'debt',
    amount: 500_000,
    note: '',
    occurredAt: EARLIER,
    createdAt: EARLIER,
    ...overrides,
  };
}

export function createPayment(overrides = {}) {
  return createDebt({ type: 'payment', ...overrides });
}

export function createOrderItem(overrides = {}) {
  return {
    id: createId(),
    productName: 'Cà phê rang xay',
    quantity: 1,
    unitPrice: 150_000,
    ...overrides,
  };
}

export function createOrder({ status = 'pending', ...overrides } = {}) {
  return {
    id: createId(),
    code: 'DH0001',
    channel: 'facebook',
    customerName: 'Nguyễn Thị Mai',
    phone: '0900000001',
    address: '12 Lê Lợi',
    discount: 0,
    shippingFee: 0,
    shippingPaidBy: 'customer',
    prepaid: 0,
    note: '',
    status,
    completedAt: status === 'completed' ? EARLIER : null,
    createdAt: EARLIER,
    updatedAt: EARLIER,
    items: [createOrderItem()],
    statusChanges: [{ id: createId(), from: null, to: status, at: EARLIER }],
    ...overrides,
  };
}

export function createLedger({
  customers = [],
  entries = [],
  orders = [],
  taxEstimates = [],
  settings = {},
} = {}) {
  return applyChanges(EMPTY_LEDGER, [
    ...customers.map((customer) => putRecord('customers', customer)),
    ...entries.map((entry) => putRecord('debtEntries', entry)),
    ...orders.map((order) => putRecord('orders', order)),
    ...taxEstimates.map((taxEstimate) => putRecord('taxEstimates', taxEstimate)),
    putSettings({ ...EMPTY_LEDGER.settings, nextOrderNumber: orders.length + 1, ...settings }),
  ]);
}

/** Returns the ledger after `command`. */
export function runCommand(ledger, command, input, now = NOW) {
  return applyChanges(ledger, command(ledger, input, createContext(now)));
}

/** The order of acceptance check 5: goods 350.000, total 380.000, COD 280.000. */
export function createOrderInput(overrides = {}) {
  return {
    channel: 'facebook',
    customerName: 'Nguyễn Thị Mai',
    phone: '0900 000 001',
    address: '12 Lê Lợi',
    items: [
      { productName: 'Cà phê rang xay', quantity: 2, unitPrice: 150_000 },
      { productName: 'Phin nhôm', quantity: 1, unitPrice: 50_000 },
    ],
    discount: 0,
    shippingFee: 30_000,
    shippingPaidBy: 'customer',
    prepaid: 100_000,
    note: '',
    trackingNumber: '',
    ...overrides,
  };
}

/** Returns a completed order whose goods value is `unitPrice`. */
export function createSale(unitPrice, completedAt, overrides = {}) {
  return createOrder({
    status: 'completed',
    completedAt,
    items: [createOrderItem({ unitPrice })],
    ...overrides,
  });
}

/** Returns 12:00 in Vietnam on `day`. */
export function getNoon(day) {
  return `${day}T05:00:00.000Z`;
}
