import { useTranslation } from 'react-i18next';

import { addEntry, updateEntry, type EntryInput } from '../../../domain/debts/entryCommands';
import type { EntryFields } from '../../../domain/debts/entryFields';
import type { DebtEntry, EntryKind } from '../../../domain/debts/types';
import type { Command } from '../../../domain/ledger/types';
import { formatMoney } from '../../../domain/money';
import { CUSTOMER_WORDING } from '../accountWording';
import { findSaveQuestion } from './entryQuestions';
import { useAskToMoveOpening } from './useAskToMoveOpening';
import { useCloseAfterSave } from './useCloseAfterSave';
import { useCorrection } from './useCorrection';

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

  function saveEntry(fields: EntryFields, balanceAfter: number): void {
    const options = {
      customerIds: [customerId],
      isWriteOff: kind === 'writeOff',
      question: findSaveQuestion(CUSTOMER_WORDING, {
        kind,
        entry,
        amount: fields.amount,
        balanceAfter,
      }),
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
