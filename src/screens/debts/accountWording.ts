import type { EntryKind } from '../../domain/debts/types';
import { formatMoney } from '../../domain/money';
import { formatBalance } from '../../formatters/debtFormat';
import { translate } from '../../locales/i18n';

/** The words that tell whose account the shared history and entry sheet show. */
export interface AccountWording {
  readonly getKindLabel: (kind: EntryKind) => string;
  readonly getSubmitLabel: (kind: EntryKind, amount: number) => string;
  readonly formatBalance: (balance: number) => string;
}

export const CUSTOMER_WORDING: AccountWording = {
  getKindLabel: (kind) => translate(`debts.kinds.${kind}`),
  getSubmitLabel: (kind, amount) =>
    translate(`debts.entry.submit.${kind}`, { amount: formatMoney(amount) }),
  formatBalance,
};
