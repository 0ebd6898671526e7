import type { StringSchema } from 'yup';

import {
  createRequiredAmountSchema,
  customerNameSchema,
  findFieldError,
  optionalPhoneSchema,
  readAmountField,
} from '../fieldSchemas';
import { formatInteger, parseAmount } from '../money';
import { formatPhone } from '../phone';
import type { CustomerInput } from './customerCommands';
import type { PaperDebt } from './parsePaperLine';

export const PAPER_FIELDS = ['name', 'phone', 'amount'] as const;
export type PaperField = (typeof PAPER_FIELDS)[number];
export type PaperRow = Readonly<Record<PaperField, string>>;
export type PaperRowErrors = Partial<Record<PaperField, string>>;

const THOUSAND = 1_000;

const FIELD_SCHEMAS: Record<PaperField, StringSchema<string>> = {
  name: customerNameSchema,
  phone: optionalPhoneSchema,
  amount: createRequiredAmountSchema(1),
};

export function toPaperRow({ name, phone, amount }: PaperDebt): PaperRow {
  return {
    name,
    phone: formatPhone(phone ?? ''),
    amount: amount === null ? '' : formatInteger(amount),
  };
}

export function isBlankRow(row: PaperRow): boolean {
  return PAPER_FIELDS.every((field) => row[field].trim() === '');
}

/** A blank row has no errors, because saving ignores it. */
export function findPaperRowErrors(row: PaperRow): PaperRowErrors {
  const errors: PaperRowErrors = {};
  if (isBlankRow(row)) return errors;
  for (const field of PAPER_FIELDS) {
    const message = findFieldError(FIELD_SCHEMAS[field], row[field]);
    if (message !== undefined) errors[field] = message;
  }
  return errors;
}

/** A paper notebook often writes 250 for 250.000. */
export function hasSmallAmount(row: PaperRow): boolean {
  const amount = parseAmount(row.amount) ?? 0;
  return amount > 0 && amount < THOUSAND;
}

export function readAsThousands<Row extends PaperRow>(row: Row): Row {
  if (!hasSmallAmount(row)) return row;
  return { ...row, amount: formatInteger(readAmountField(row.amount) * THOUSAND) };
}

export function toCustomerInput({ name, phone, amount }: PaperRow): CustomerInput {
  return { name, phone, note: '', openingAmount: readAmountField(amount), openingDay: null };
}
