import { object, type AnyObjectSchema } from 'yup';

import { isValidDay } from '../calendar';
import { ACCOUNT_NUMBER_PATTERN, BANK_BIN_PATTERN } from '../debts/bank/bankAccount';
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
import {
  allowAbsent,
  allowNull,
  findInvalidField,
  isBoolean,
  isInstant,
  requireInteger,
  requireList,
  requireNonBlank,
  requireOneOf,
  requirePattern,
  requireRecord,
  requireText,
  type FieldRules,
} from './fieldRules';
import type { BackupRecords, CollectionName } from './format';

export interface RecordSchema {
  readonly fieldNames: readonly string[];
  /** Its error has the invalid field as its path. */
  readonly schema: AnyObjectSchema;
}

/** One yup test covers the whole record: a yup schema per field is ten times slower on Hermes. */
function createRecordSchema<Item>(rules: FieldRules<Item>): RecordSchema {
  const schema = object()
    .required()
    .test('fields', (record, context) => {
      const path = findInvalidField(rules, record);
      return path === undefined || context.createError({ path });
    });
  return { fieldNames: Object.keys(rules), schema };
}

const MAX_TAX_STEP_COUNT = 50;

const reference = requireNonBlank(MAX_REFERENCE_LENGTH);
const name = requireNonBlank(MAX_NAME_LENGTH);
const phone = allowNull(requireText(MAX_REFERENCE_LENGTH));
const text = requireText(MAX_TEXT_LENGTH);
const amount = requireInteger(0, MAX_AMOUNT);
const figure = requireInteger(0, Number.MAX_SAFE_INTEGER);
const orderStatus = requireOneOf(ORDER_STATUSES);
const sector = requireOneOf(SECTOR_KEYS);
const taxMethod = requireOneOf(TAX_METHODS);

export const RECORD_SCHEMAS: Record<CollectionName, RecordSchema> = {
  customers: createRecordSchema<BackupRecords['customers']>({
    id: reference,
    name,
    phone,
    note: text,
    createdAt: isInstant,
    updatedAt: isInstant,
    dueDay: allowAbsent((value) => typeof value === 'string' && isValidDay(value)),
  }),
  debtEntries: createRecordSchema<BackupRecords['debtEntries']>({
    id: reference,
    customerId: reference,
    type: requireOneOf(ENTRY_TYPES),
    amount: requireInteger(1, MAX_AMOUNT),
    note: text,
    occurredAt: isInstant,
    createdAt: isInstant,
    isWriteOff: allowAbsent(isBoolean),
    orderId: allowAbsent(reference),
  }),
  orders: createRecordSchema<BackupRecords['orders']>({
    id: reference,
    code: requirePattern(ORDER_CODE_PATTERN),
    channel: requireOneOf(CHANNELS),
    customerName: name,
    phone,
    address: text,
    discount: amount,
    shippingFee: amount,
    shippingPaidBy: requireOneOf(SHIPPING_PAYERS),
    prepaid: amount,
    note: text,
    status: orderStatus,
    completedAt: allowNull(isInstant),
    createdAt: isInstant,
    updatedAt: isInstant,
    externalId: allowAbsent(reference),
    trackingNumber: allowAbsent(reference),
    isCompletedAtCorrected: allowAbsent(isBoolean),
  }),
  orderItems: createRecordSchema<BackupRecords['orderItems']>({
    id: reference,
    orderId: reference,
    productName: requireNonBlank(MAX_PRODUCT_NAME_LENGTH),
    quantity: requireInteger(1, MAX_QUANTITY),
    unitPrice: amount,
  }),
  statusChanges: createRecordSchema<BackupRecords['statusChanges']>({
    id: reference,
    orderId: reference,
    from: allowNull(orderStatus),
    to: orderStatus,
    at: isInstant,
  }),
  taxEstimates: createRecordSchema<BackupRecords['taxEstimates']>({
    id: reference,
    year: requireInteger(FIRST_TAX_YEAR, 2999),
    period: requireOneOf(TAX_PERIODS),
    sector,
    method: taxMethod,
    revenueSource: requireOneOf(REVENUE_SOURCES),
    revenue: figure,
    costs: figure,
    annualRevenue: allowAbsent(figure),
    vat: figure,
    pit: figure,
    pitReduction: allowAbsent(figure),
    withheldTax: allowAbsent(figure),
    ruleVersion: reference,
    steps: requireList(
      MAX_TAX_STEP_COUNT,
      requireRecord<TaxStep>({ label: text, formula: text, value: Number.isSafeInteger }),
    ),
    createdAt: isInstant,
  }),
};

export const SETTINGS_SCHEMA = createRecordSchema<Settings>({
  shopName: requireText(MAX_NAME_LENGTH),
  theme: requireOneOf(THEME_PREFERENCES),
  nextOrderNumber: requireInteger(1, 1e12),
  bankAccount: allowAbsent(
    requireRecord<BankAccount>({
      bankBin: requirePattern(BANK_BIN_PATTERN),
      accountNumber: requirePattern(ACCOUNT_NUMBER_PATTERN),
      holderName: name,
    }),
  ),
  taxSector: allowAbsent(sector),
  taxMethod: allowAbsent(taxMethod),
  revenueBookHeader: allowAbsent(
    requireRecord<RevenueBookHeader>({
      householdName: text,
      address: text,
      taxCode: text,
      businessLocation: text,
    }),
  ),
  lastBackupAt: allowAbsent(isInstant),
  backupReminderDismissedAt: allowAbsent(isInstant),
});
