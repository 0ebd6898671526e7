import type { ButtonVariant } from '../../../components/Button';
import { getEntryKind, type AccountEntry, type EntryKind } from '../../../domain/debts/types';
import { formatMoney } from '../../../domain/money';
import { translate } from '../../../locales/i18n';
import type { AccountWording } from '../accountWording';

export interface Question {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly variant: ButtonVariant;
}

interface PendingEntry {
  readonly kind: EntryKind;
  /** The stored entry, when this is an edit. */
  readonly entry: AccountEntry | undefined;
  readonly amount: number;
  readonly balanceAfter: number;
}

/** An overpayment and an edit need a confirmation. Any other entry is saved at once. */
export function findSaveQuestion(
  { section }: AccountWording,
  { kind, entry, amount, balanceAfter }: PendingEntry,
): Question | undefined {
  if (kind === 'payment' && balanceAfter < 0 && amount > (entry?.amount ?? 0)) {
    return {
      title: translate(`${section}.entry.overpayTitle`),
      message: translate(`${section}.entry.overpayMessage`, { amount: formatMoney(-balanceAfter) }),
      confirmLabel: translate(`${section}.entry.overpayConfirm`),
      variant: 'success',
    };
  }
  if (entry === undefined) return undefined;
  const amounts = { previousAmount: formatMoney(entry.amount), amount: formatMoney(amount) };
  return {
    title: translate('debts.entry.editConfirmTitle'),
    message:
      entry.amount === amount
        ? translate(`${section}.entry.editConfirmSameAmount`)
        : translate('debts.entry.editConfirmMessage', amounts),
    confirmLabel: translate('debts.entry.editConfirm'),
    variant: 'primary',
  };
}

export function createDeleteQuestion(wording: AccountWording, entry: AccountEntry): Question {
  return {
    title: translate('debts.entry.deleteTitle'),
    message: translate('debts.entry.deleteMessage', {
      kind: wording.getKindLabel(getEntryKind(entry)),
      amount: formatMoney(entry.amount),
    }),
    confirmLabel: translate('debts.entry.deleteConfirm'),
    variant: 'danger',
  };
}
