import { useTranslation } from 'react-i18next';

import { addEntry, updateEntry, type EntryInput } from '../../../domain/debts/entryCommands';
import type { EntryFields } from '../../../domain/debts/entryFields';
import type { DebtEntry, EntryKind } from '../../../domain/debts/types';
import type { Command } from '../../../domain/ledger/types';
import { formatMoney } from '../../../domain/money';
import { useAskToMoveOpening } from './useAskToMoveOpening';
import { useCloseAfterSave } from './useCloseAfterSave';
import { useCorrection, type Question } from './useCorrection';

export interface EntryTarget {
  readonly customerId: string;
  readonly kind: EntryKind;
  /** The entry to edit. Without it, saving adds one. */
  readonly entry?: DebtEntry;
}

interface EntrySaver {
  readonly isSaving: boolean;
  readonly saveEntry: (fields: EntryFields, balanceAfter: number) => void;
}

export function createEntryCommand({ customerId, kind, entry }: EntryTarget): Command<EntryInput> {
  return (ledger, input, context) =>
    entry
      ? updateEntry(ledger, { ...input, customerId, entryId: entry.id }, context)
      : addEntry(ledger, { ...input, customerId, kind }, context);
}

/** Confirms an overpayment or an edit, saves, and closes the sheet. */
export function useSaveEntry(
  target: EntryTarget,
  entries: readonly DebtEntry[],
  onSaved?: () => void,
): EntrySaver {
  const { customerId, kind, entry } = target;
  const { t } = useTranslation();
  const { runCorrection, isSaving } = useCorrection();
  const askToMoveOpening = useAskToMoveOpening(entries, kind, entry);
  const onSuccess = useCloseAfterSave(onSaved);

  function findQuestion(amount: number, balanceAfter: number): Question | undefined {
    if (kind === 'payment' && balanceAfter < 0 && amount > (entry?.amount ?? 0)) {
      return {
        title: t('debts.entry.overpayTitle'),
        message: t('debts.entry.overpayMessage', { amount: formatMoney(-balanceAfter) }),
        confirmLabel: t('debts.entry.overpayConfirm'),
        variant: 'success',
      };
    }
    if (entry === undefined) return undefined;
    const amounts = { previousAmount: formatMoney(entry.amount), amount: formatMoney(amount) };
    return {
      title: t('debts.entry.editConfirmTitle'),
      message:
        entry.amount === amount
          ? t('debts.entry.editConfirmSameAmount')
          : t('debts.entry.editConfirmMessage', amounts),
      confirmLabel: t('debts.entry.editConfirm'),
      variant: 'primary',
    };
  }

  function saveEntry(fields: EntryFields, balanceAfter: number): void {
    const options = {
      customerIds: [customerId],
      isWriteOff: kind === 'writeOff',
      question: findQuestion(fields.amount, balanceAfter),
      undoMessage: t(entry ? 'debts.entry.updated' : `debts.entry.saved.${kind}`, {
        amount: formatMoney(fields.amount),
      }),
      onSuccess,
    };
    askToMoveOpening(fields.day, (shouldMoveOpening) =>
      runCorrection(createEntryCommand(target), { ...fields, shouldMoveOpening }, options),
    );
  }

  return { isSaving, saveEntry };
}
