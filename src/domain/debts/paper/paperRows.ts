import type { StringSchema } from 'yup';

import {
  createRequiredAmountSchema,
  customerNameSchema,
  findFieldError,
  optionalPhoneSchema,
  readAmountField,
} from '../../fieldSchemas';
import { MAX_AMOUNT } from '../../limits';
import { memoizeByReference } from '../../memoizeByReference';
import type { Message } from '../../Message';
import { formatInteger } from '../../money';
import { formatPhone } from '../../phone';
import type { CustomerInput } from '../customerCommands';
import type { PaperDebt } from './parsePaperLine';

export const PAPER_FIELDS = ['name', 'phone', 'amount'] as const;
export type PaperField = (typeof PAPER_FIELDS)[number];
export type PaperRow = Readonly<Record<PaperField, string>>;
export type PaperRowErrors = Partial<Record<PaperField, Message>>;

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

/** Returns 0 for an amount that is unreadable or past the limit. */
export const getPaperAmount = memoizeByReference((row: PaperRow): number => {
  const amount = readAmountField(row.amount);
  return amount <= MAX_AMOUNT ? amount : 0;
});

/** A paper notebook often writes 250 for 250.000. */
export function hasSmallAmount(row: PaperRow): boolean {
  return getPaperAmount(row) > 0 && getPaperAmount(row) < THOUSAND;
}

export function readAsThousands<Row extends PaperRow>(row: Row): Row {
  if (!hasSmallAmount(row)) return row;
  return { ...row, amount: formatInteger(getPaperAmount(row) * THOUSAND) };
}

export function toCustomerInput(row: PaperRow): CustomerInput {
  const { name, phone } = row;
  return { name, phone, note: '', openingAmount: getPaperAmount(row), openingDay: null };
}
