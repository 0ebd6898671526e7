import * as fc from 'fast-check';

import { getDay } from '../../src/domain/calendar';
import { ENTRY_TYPES, type Customer, type DebtEntry } from '../../src/domain/debts/types';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import {
  putSettings,
  THEME_PREFERENCES,
  type BankAccount,
  type Settings,
} from '../../src/domain/ledger/settings';
import type { Ledger, LedgerChange } from '../../src/domain/ledger/types';
import { MAX_AMOUNT } from '../../src/domain/limits';
import { formatOrderCode } from '../../src/domain/orders/orderCode';
import { calculateOrderTotals } from '../../src/domain/orders/totals';
import {
  CHANNELS,
  ORDER_STATUSES,
  SHIPPING_PAYERS,
  type Order,
  type OrderItem,
  type StatusChange,
} from '../../src/domain/orders/types';
import {
  REVENUE_SOURCES,
  SECTOR_KEYS,
  TAX_METHODS,
  TAX_PERIODS,
  type RevenueBookHeader,
  type TaxEstimate,
  type TaxStep,
} from '../../src/domain/tax/types';

// The generator for property tests lives here because dev/ is type-checked and test/ is not.

/** Needs a generator for every field, optional ones too, so a new field cannot be left out. */
function generateRecord<Item>(fields: {
  [Field in keyof Item]-?: fc.Arbitrary<Item[Field]>;
}): fc.Arbitrary<Item> {
  // JSON drops the fields that came out undefined, as storage does.
  return fc
    .record(fields as Record<string, fc.Arbitrary<unknown>>)
    .map((item) => JSON.parse(JSON.stringify(item)) as Item);
}

function generateOptional<Value>(arbitrary: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const MAX_RECORD_COUNT = 4;
const listSize = { maxLength: MAX_RECORD_COUNT };
/** Replaced in `assembleLedger`, which makes ids unique and references valid. */
const placeholder = fc.constant('');
const text = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 8 }),
  fc.constant('=1+1 "mì" {{name}} \\ \n'),
);
const name = text.map((suffix) => `Đặng ${suffix}`);
const phone = fc.constantFrom(null, '0900000001', '+12025550100');
const amount = fc.nat(1_000_000);
const instant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const status = fc.constantFrom(...ORDER_STATUSES);

const customer = generateRecord<Customer>({
  id: placeholder,
  name,
  phone,
  note: text,
  createdAt: instant,
  updatedAt: instant,
  dueDay: generateOptional(instant.map(getDay)),
});

const entry = generateRecord<DebtEntry>({
  id: placeholder,
  customerId: placeholder,
  type: fc.constantFrom(...ENTRY_TYPES),
  amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
  note: text,
  occurredAt: instant,
  createdAt: instant,
  isWriteOff: generateOptional(fc.constant(true)),
  orderId: generateOptional(placeholder),
});

const order = generateRecord<Order>({
  id: placeholder,
  code: placeholder,
  channel: fc.constantFrom(...CHANNELS),
  customerName: name,
  phone,
  address: text,
  discount: amount,
  shippingFee: amount,
  shippingPaidBy: fc.constantFrom(...SHIPPING_PAYERS),
  prepaid: amount,
  note: text,
  status,
  completedAt: instant,
  createdAt: instant,
  updatedAt: instant,
  items: fc.array(
    generateRecord<OrderItem>({
      id: placeholder,
      productName: name,
      quantity: fc.integer({ min: 1, max: 99 }),
      unitPrice: amount,
    }),
    {
      minLength: 1,
      ...listSize,
    },
  ),
  statusChanges: fc.array(
    generateRecord<StatusChange>({
      id: placeholder,
      from: fc.option(status),
      to: status,
      at: instant,
    }),
    listSize,
  ),
  externalId: generateOptional(placeholder),
  trackingNumber: generateOptional(name),
  isCompletedAtCorrected: generateOptional(fc.constant(true)),
});

const taxEstimate = generateRecord<TaxEstimate>({
  id: placeholder,
  year: fc.integer({ min: 2026, max: 2040 }),
  period: fc.constantFrom(...TAX_PERIODS),
  sector: fc.constantFrom(...SECTOR_KEYS),
  method: fc.constantFrom(...TAX_METHODS),
  revenueSource: fc.constantFrom(...REVENUE_SOURCES),
  revenue: fc.maxSafeNat(),
  costs: amount,
  annualRevenue: fc.maxSafeNat(),
  vat: amount,
  pit: amount,
  pitReduction: amount,
  withheldTax: amount,
  ruleVersion: fc.constant('2026.1'),
  steps: fc.array(generateRecord<TaxStep>({ label: text, formula: text, value: amount }), listSize),
  createdAt: instant,
});

const settings = generateRecord<Settings>({
  shopName: text,
  theme: fc.constantFrom(...THEME_PREFERENCES),
  nextOrderNumber: fc.integer({ min: MAX_RECORD_COUNT + 1, max: 100_000 }),
  bankAccount: generateOptional(
    generateRecord<BankAccount>({
      bankBin: fc.constant('970403'),
      accountNumber: fc.stringMatching(/^\d{4,19}$/),
      holderName: name,
    }),
  ),
  taxSector: generateOptional(fc.constantFrom(...SECTOR_KEYS)),
  taxMethod: generateOptional(fc.constantFrom(...TAX_METHODS)),
  revenueBookHeader: generateOptional(
    generateRecord<RevenueBookHeader>({
      householdName: text,
      address: text,
      taxCode: text,
      businessLocation: text,
    }),
  ),
  lastBackupAt: generateOptional(instant),
  backupReminderDismissedAt: generateOptional(instant),
});

function assembleOrder(draft: Order, index: number): Order {
  const id = `o${index}`;
  return {
    ...draft,
    id,
    code: formatOrderCode(index + 1),
    prepaid: Math.min(draft.prepaid, calculateOrderTotals(draft).total),
    completedAt: draft.status === 'completed' ? draft.completedAt : null,
    items: draft.items.map((item, itemIndex) => ({ ...item, id: `${id}i${itemIndex}` })),
    statusChanges: draft.statusChanges.map((change, changeIndex) => ({
      ...change,
      id: `${id}s${changeIndex}`,
    })),
    ...(draft.externalId !== undefined && { externalId: `X${index}` }),
  };
}

function assembleLedger(
  accounts: [Customer, DebtEntry[]][],
  orderDrafts: Order[],
  taxEstimates: TaxEstimate[],
  ledgerSettings: Settings,
): Ledger {
  const orders = orderDrafts.map(assembleOrder);
  const linkableIds = orders.filter(({ completedAt }) => completedAt !== null).map(({ id }) => id);
  const changes: LedgerChange[] = [putSettings(ledgerSettings)];
  orders.forEach((item) => changes.push(putRecord('orders', item)));
  taxEstimates.forEach((item, index) =>
    changes.push(putRecord('taxEstimates', { ...item, id: `t${index}` })),
  );
  accounts.forEach(([account, entries], index) => {
    const customerId = `c${index}`;
    changes.push(putRecord('customers', { ...account, id: customerId }));
    entries.forEach(({ isWriteOff, orderId, ...fields }, entryIndex) => {
      const linkedId = fields.type === 'debt' && orderId !== undefined && linkableIds.pop();
      const optionalFields = {
        ...(isWriteOff && fields.type === 'payment' && { isWriteOff }),
        ...(linkedId && { orderId: linkedId }),
      };
      changes.push(
        putRecord('debtEntries', {
          ...fields,
          ...optionalFields,
          id: `${customerId}e${entryIndex}`,
          customerId,
        }),
      );
    });
  });
  return applyChanges(EMPTY_LEDGER, changes);
}

export const ledgerArbitrary: fc.Arbitrary<Ledger> = fc
  .tuple(
    fc.array(fc.tuple(customer, fc.array(entry, { maxLength: 8 })), listSize),
    fc.array(order, listSize),
    fc.array(taxEstimate, listSize),
    settings,
  )
  .map((parts) => assembleLedger(...parts));
