import { object, string } from 'yup';

import { createRequiredTextSchema } from '../../fieldSchemas';
import type { BankAccount } from '../../ledger/settings';
import { MAX_NAME_LENGTH } from '../../limits';
import { foldText } from '../../search';
import { truncateText } from '../../text';

export const BANK_BIN_PATTERN = /^\d{6}$/;
/** VietQR holds at most 19 characters. */
export const ACCOUNT_NUMBER_PATTERN = /^[A-Za-z0-9]{4,19}$/;

export function normalizeAccountNumber(text: string): string {
  return text.replace(/[\s.-]/g, '');
}

export const bankAccountSchema = object({
  bankBin: string()
    .defined()
    .matches(BANK_BIN_PATTERN, { message: { key: 'collection.bank.errors.bankRequired' } }),
  accountNumber: string()
    .defined()
    .test('characters', { key: 'collection.bank.errors.accountNumber' }, (text) =>
      ACCOUNT_NUMBER_PATTERN.test(normalizeAccountNumber(text)),
    ),
  holderName: createRequiredTextSchema(MAX_NAME_LENGTH, {
    key: 'collection.bank.errors.holderRequired',
  }),
});

/** Writes the holder as bank apps show it: upper case without diacritics. */
export function normalizeBankAccount(fields: BankAccount): BankAccount {
  return {
    bankBin: fields.bankBin,
    accountNumber: normalizeAccountNumber(fields.accountNumber),
    holderName: truncateText(foldText(fields.holderName).toUpperCase(), MAX_NAME_LENGTH),
  };
}
