import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { addEntry, updateEntry, type EntryFields } from '../../../domain/debts/entryCommands';
import type { DebtEntry, EntryKind } from '../../../domain/debts/types';
import { formatMoney } from '../../../domain/money';
import { useCommand } from '../../../hooks/useCommand';
import { useServices } from '../../../hooks/useServices';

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

/** Confirms an overpayment or an edit, saves, and closes the sheet. */
export function useSaveEntry({ customerId, kind, entry }: EntryTarget): EntrySaver {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const close = useCloseSheet();
  const confirm = useConfirm();
  const { execute, isSaving } = useCommand();

  function onSuccess(): void {
    haptics.playTick();
    close();
  }

  function commitEntry(fields: EntryFields): Promise<void> {
    if (entry) {
      const undoMessage = t('debts.entry.updated');
      return execute(
        updateEntry,
        { customerId, entryId: entry.id, ...fields },
        { undoMessage, onSuccess },
      );
    }
    const undoMessage = t(`debts.entry.saved.${kind}`, { amount: formatMoney(fields.amount) });
    return execute(addEntry, { customerId, kind, ...fields }, { undoMessage, onSuccess });
  }

  function saveEntry(fields: EntryFields, balanceAfter: number): void {
    const onConfirm = (): Promise<void> => commitEntry(fields);
    const isOverpayment =
      kind === 'payment' && balanceAfter < 0 && fields.amount > (entry?.amount ?? 0);
    if (isOverpayment) {
      confirm({
        title: t('debts.entry.overpayTitle'),
        message: t('debts.entry.overpayMessage', { amount: formatMoney(-balanceAfter) }),
        confirmLabel: t('debts.entry.overpayConfirm'),
        variant: 'success',
        onConfirm,
      });
    } else if (entry) {
      const amounts = {
        previousAmount: formatMoney(entry.amount),
        amount: formatMoney(fields.amount),
      };
      confirm({
        title: t('debts.entry.editConfirmTitle'),
        message:
          entry.amount === fields.amount
            ? t('debts.entry.editConfirmSameAmount')
            : t('debts.entry.editConfirmMessage', amounts),
        confirmLabel: t('debts.entry.editConfirm'),
        variant: 'primary',
        onConfirm,
      });
    } else {
      void onConfirm();
    }
  }

  return { isSaving, saveEntry };
}
