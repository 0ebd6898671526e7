import { getEntryType, type EntryKind } from '../../domain/debts/types';
import { formatMoney } from '../../domain/money';
import { formatBalance } from '../../formatters/debtFormat';
import { translate } from '../../locales/i18n';

/** The words that tell whose account a shared row, sheet or form shows. */
export interface AccountWording {
  /** The part of the locale file that holds the account's plain labels. */
  readonly section: 'debts' | 'suppliers';
  readonly getKindLabel: (kind: EntryKind) => string;
  readonly getSubmitLabel: (kind: EntryKind, amount: number) => string;
  readonly formatBalance: (balance: number) => string;
}

export const CUSTOMER_WORDING: AccountWording = {
  section: 'debts',
  getKindLabel: (kind) => translate(`debts.kinds.${kind}`),
  getSubmitLabel: (kind, amount) =>
    translate(`debts.entry.submit.${kind}`, { amount: formatMoney(amount) }),
  formatBalance,
};

export const SUPPLIER_WORDING: AccountWording = {
  section: 'suppliers',
  getKindLabel: (kind) => translate(`suppliers.kinds.${getEntryType(kind)}`),
  getSubmitLabel: (kind, amount) =>
    translate(`suppliers.entry.submit.${getEntryType(kind)}`, { amount: formatMoney(amount) }),
  formatBalance: (balance) =>
    balance === 0
      ? formatBalance(balance)
      : translate(balance > 0 ? 'suppliers.balance.owed' : 'suppliers.balance.overpaid', {
          amount: formatMoney(Math.abs(balance)),
        }),
};
