import { array, boolean, number, object, string, type AnyObjectSchema, type Schema } from 'yup';

import { isValidDay } from '../calendar';
import { ACCOUNT_NUMBER_PATTERN, BANK_BIN_PATTERN } from '../debts/bankAccount';
import { ENTRY_TYPES } from '../debts/types';
import { THEME_PREFERENCES, type BankAccount, type Settings } from '../ledger/settings';
import {
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_REFERENCE_LENGTH,
  MAX_TEXT_LENGTH,
} from '../limits';
import { ORDER_CODE_PATTERN } from '../orders/orderCode';
import { CHANNELS, ORDER_STATUSES, SHIPPING_PAYERS } from '../orders/types';
import {
  FIRST_TAX_YEAR,
  REVENUE_SOURCES,
  SECTOR_KEYS,
  TAX_METHODS,
  TAX_PERIODS,
  type RevenueBookHeader,
  type TaxStep,
} from '../tax/types';
import type { BackupRecords, CollectionName } from './format';

/** A schema for every field of `Record`, optional ones too, so a new field cannot be left out. */
type Shape<Record> = { [Field in keyof Record]-?: Schema };

function createRecordSchema<Record>(shape: Shape<Record>): AnyObjectSchema {
  return object(shape).required();
}

// Each yup test costs time on every record of a large file, so each field has a single one.

function createStringSchema(isValid: (text: string) => boolean): Schema {
  return string().defined().test({ name: 'text', skipAbsent: true, test: isValid });
}

function createTextSchema(maxLength: number): Schema {
  return createStringSchema((text) => text.length <= maxLength);
}

function createNonBlankSchema(maxLength: number): Schema {
  return createStringSchema((text) => text.length <= maxLength && text.trim() !== '');
}

function createIntegerSchema(minimum: number, maximum: number): Schema {
  return number()
    .defined()
    .test({
      name: 'integer',
      skipAbsent: true,
      test: (value) => Number.isInteger(value) && value >= minimum && value <= maximum,
    });
}

function createEnumSchema(values: readonly string[]): Schema {
  return createStringSchema((text) => values.includes(text));
}

const INSTANT_PATTERN = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const MAX_TAX_STEP_COUNT = 50;

// Instants are never compared with the clock: a phone's clock can have been ahead.
export const instantSchema = createStringSchema(
  (text) => INSTANT_PATTERN.test(text) && isValidDay(text.slice(0, 10)) && !isNaN(Date.parse(text)),
);
const reference = createNonBlankSchema(MAX_REFERENCE_LENGTH);
const name = createNonBlankSchema(MAX_NAME_LENGTH);
const phone = createTextSchema(MAX_REFERENCE_LENGTH).nullable();
const text = createTextSchema(MAX_TEXT_LENGTH);
const amount = createIntegerSchema(0, MAX_AMOUNT);
const figure = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const orderStatus = createEnumSchema(ORDER_STATUSES);
const sector = createEnumSchema(SECTOR_KEYS);
const taxMethod = createEnumSchema(TAX_METHODS);

export const RECORD_SCHEMAS: Record<CollectionName, AnyObjectSchema> = {
  customers: createRecordSchema<BackupRecords['customers']>({
    id: reference,
    name,
    phone,
    note: text,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    dueDay: createStringSchema(isValidDay).optional(),
  }),
  debtEntries: createRecordSchema<BackupRecords['debtEntries']>({
    id: reference,
    customerId: reference,
    type: createEnumSchema(ENTRY_TYPES),
    amount: createIntegerSchema(1, MAX_AMOUNT),
    note: text,
    occurredAt: instantSchema,
    createdAt: instantSchema,
    isWriteOff: boolean(),
    orderId: reference.optional(),
  }),
  orders: createRecordSchema<BackupRecords['orders']>({
    id: reference,
    code: createStringSchema((code) => ORDER_CODE_PATTERN.test(code)),
    channel: createEnumSchema(CHANNELS),
    customerName: name,
    phone,
    address: text,
    discount: amount,
    shippingFee: amount,
    shippingPaidBy: createEnumSchema(SHIPPING_PAYERS),
    prepaid: amount,
    note: text,
    status: orderStatus,
    completedAt: instantSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    externalId: reference.optional(),
    trackingNumber: reference.optional(),
    isCompletedAtCorrected: boolean(),
  }),
  orderItems: createRecordSchema<BackupRecords['orderItems']>({
    id: reference,
    orderId: reference,
    productName: createNonBlankSchema(MAX_PRODUCT_NAME_LENGTH),
    quantity: createIntegerSchema(1, MAX_QUANTITY),
    unitPrice: amount,
  }),
  statusChanges: createRecordSchema<BackupRecords['statusChanges']>({
    id: reference,
    orderId: reference,
    from: orderStatus.nullable(),
    to: orderStatus,
    at: instantSchema,
  }),
  taxEstimates: createRecordSchema<BackupRecords['taxEstimates']>({
    id: reference,
    year: createIntegerSchema(FIRST_TAX_YEAR, 2999),
    period: createEnumSchema(TAX_PERIODS),
    sector,
    method: taxMethod,
    revenueSource: createEnumSchema(REVENUE_SOURCES),
    revenue: figure,
    costs: figure,
    annualRevenue: figure.optional(),
    vat: figure,
    pit: figure,
    pitReduction: figure.optional(),
    withheldTax: figure.optional(),
    ruleVersion: reference,
    steps: array(
      createRecordSchema<TaxStep>({
        label: text,
        formula: text,
        value: createIntegerSchema(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
      }).noUnknown(),
    )
      .defined()
      .max(MAX_TAX_STEP_COUNT),
    createdAt: instantSchema,
  }),
};

export const settingsSchema = createRecordSchema<Settings>({
  shopName: createTextSchema(MAX_NAME_LENGTH),
  theme: createEnumSchema(THEME_PREFERENCES),
  nextOrderNumber: createIntegerSchema(1, 1e13),
  bankAccount: createRecordSchema<BankAccount>({
    bankBin: createStringSchema((bin) => BANK_BIN_PATTERN.test(bin)),
    accountNumber: createStringSchema((digits) => ACCOUNT_NUMBER_PATTERN.test(digits)),
    holderName: name,
  })
    .noUnknown()
    .optional(),
  taxSector: sector.optional(),
  taxMethod: taxMethod.optional(),
  revenueBookHeader: createRecordSchema<RevenueBookHeader>({
    householdName: text,
    address: text,
    taxCode: text,
    businessLocation: text,
  })
    .noUnknown()
    .optional(),
  lastBackupAt: instantSchema.optional(),
  backupReminderDismissedAt: instantSchema.optional(),
});
