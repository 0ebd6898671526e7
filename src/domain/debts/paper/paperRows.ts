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
import { formatInteger, parseAmount } from '../../money';
import { formatPhone } from '../../phone';
import { hasOwnUnit } from './parsePaperLine';
import type { PaperDebt, PaperFault } from './types';

export const PAPER_FIELDS = ['name', 'phone', 'amount'] as const;
export type PaperField = (typeof PAPER_FIELDS)[number];
export type PaperRowErrors = Partial<Record<PaperField, Message>>;

export interface PaperRow extends Readonly<Record<PaperField, string>> {
  /** Unique in its list, and never reused. */
  readonly key: number;
  readonly note: string;
  /** False while the amount is a bare number, which may be in thousands. */
  readonly hasUnit: boolean;
  /** Set while the amount is the result of reading the list in thousands. */
  readonly amountAsWritten?: string;
  /** Set on a pasted row. */
  readonly source?: { readonly line: string; readonly fault: PaperFault | null };
  /** The owner's answer for a repeated name: a `Debtor` id, which is the row's own for a new one. */
  readonly debtorId?: string;
}

const FIELD_SCHEMAS: Record<PaperField, StringSchema<string>> = {
  name: customerNameSchema,
  phone: optionalPhoneSchema,
  amount: createRequiredAmountSchema(1),
};

export function createBlankRow(key: number): PaperRow {
  return { key, name: '', phone: '', amount: '', note: '', hasUnit: false };
}

export function createPastedRow(key: number, debt: PaperDebt): PaperRow {
  const { name, phone, amount, note, hasUnit, line, fault } = debt;
  return {
    key,
    name,
    phone: formatPhone(phone ?? ''),
    amount: amount === null ? '' : formatInteger(amount),
    note: fault === null ? note : '',
    hasUnit,
    source: { line, fault },
  };
}

/** Drops what was decided about the field's previous text. */
export function editRow(row: PaperRow, field: PaperField, text: string): PaperRow {
  if (field !== 'amount') return { ...row, [field]: text, debtorId: undefined };
  // The field regroups "5k" as "5.000" on blur, which is no new amount.
  const isSameAmount = parseAmount(text) === parseAmount(row.amount) && !hasOwnUnit(text);
  if (isSameAmount && row.amount !== '') return { ...row, amount: text };
  return { ...row, amount: text, hasUnit: hasOwnUnit(text), amountAsWritten: undefined };
}

/** A pasted line is never blank, so that only the owner can discard it. */
export function isBlankRow(row: PaperRow): boolean {
  return row.source === undefined && PAPER_FIELDS.every((field) => row[field].trim() === '');
}

/** A blank row has no errors, because saving ignores it. */
export const findPaperRowErrors = memoizeByReference((row: PaperRow): PaperRowErrors => {
  const errors: PaperRowErrors = {};
  if (isBlankRow(row)) return errors;
  for (const field of PAPER_FIELDS) {
    const message = findFieldError(FIELD_SCHEMAS[field], row[field]);
    if (message !== undefined) errors[field] = message;
  }
  return errors;
});

/** Returns 0 for an amount that is unreadable or past the limit. */
export const getPaperAmount = memoizeByReference((row: PaperRow): number => {
  const amount = readAmountField(row.amount);
  return amount <= MAX_AMOUNT ? amount : 0;
});
