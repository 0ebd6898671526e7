import { ACCOUNT_NUMBER_PATTERN, BANK_BIN_PATTERN } from '../debts/bank/bankAccount';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import { SECTOR_KEYS, TAX_METHODS, type RevenueBookHeader } from '../tax/types';
import {
  allowAbsent,
  isBoolean,
  isInstant,
  isName,
  isText,
  requireInteger,
  requireOneOf,
  requirePattern,
  requireRecord,
  requireText,
  type FieldRules,
} from './fieldRules';
import { THEME_PREFERENCES, type BankAccount, type Settings } from './settings';

export const SETTINGS_FIELDS: FieldRules<Settings> = {
  shopName: requireText(MAX_NAME_LENGTH),
  theme: requireOneOf(THEME_PREFERENCES),
  nextOrderNumber: requireInteger(1, 1e12),
  bankAccount: allowAbsent(
    requireRecord<BankAccount>({
      bankBin: requirePattern(BANK_BIN_PATTERN),
      accountNumber: requirePattern(ACCOUNT_NUMBER_PATTERN),
      holderName: isName,
    }),
  ),
  taxSector: allowAbsent(requireOneOf(SECTOR_KEYS)),
  taxMethod: allowAbsent(requireOneOf(TAX_METHODS)),
  revenueBookHeader: allowAbsent(
    requireRecord<RevenueBookHeader>({
      householdName: isText,
      address: isText,
      taxCode: isText,
      businessLocation: isText,
    }),
  ),
  areCreditSalesInCounterTotals: allowAbsent(isBoolean),
  lastCourier: allowAbsent(isName),
  reminderTemplate: allowAbsent(requireText(2 * MAX_TEXT_LENGTH)),
  lastBackupAt: allowAbsent(isInstant),
  lastBackupRevision: allowAbsent(requireInteger(0, Number.MAX_SAFE_INTEGER)),
  backupReminderDismissedAt: allowAbsent(isInstant),
};
