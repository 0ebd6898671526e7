import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import type { Day } from '../../../domain/calendar';
import type { CashEntryInput } from '../../../domain/cash/cashCommands';
import type { CashEntry, SaleSpan } from '../../../domain/cash/types';
import type { Command } from '../../../domain/ledger/types';
import { formatMoney } from '../../../domain/money';
import { listDoubtfulAmounts } from '../../../domain/smallAmounts';
import { formatEntryPeriod } from '../../../formatters/cashFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useKeypadAmount, type KeypadAmount } from '../../../hooks/useKeypadAmount';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { useAskAboutThousands } from '../../shared/useAskAboutThousands';

export interface CashEntrySheetProps {
  /** The entry to edit. Without it, saving adds one. */
  readonly entry?: CashEntry;
  readonly onSaved?: (day: Day) => void;
}

export interface CashEntryForm {
  readonly keypad: KeypadAmount;
  readonly input: CashEntryInput;
  readonly isDirty: boolean;
  readonly isSaving: boolean;
  readonly setNote: (note: string) => void;
  readonly setDay: (day: Day | null) => void;
  /** Passes on the keypad's amount, after asking whether a small one is in thousands. */
  readonly confirmAmount: (onConfirm: (amount: number) => void) => void;
  /** Confirms an edit, saves, and closes the sheet. */
  readonly saveEntry: <Input extends CashEntryInput & { readonly span?: SaleSpan }>(
    command: Command<Input>,
    input: Input,
  ) => void;
}

/** The fields that a sale and an expense share. */
export function useCashEntryForm(
  type: CashEntry['type'],
  { entry, onSaved }: CashEntrySheetProps,
): CashEntryForm {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const closeSheet = useCloseSheet();
  const confirmAction = useConfirm();
  const askAboutThousands = useAskAboutThousands();
  const today = useToday();
  const { executeCommand, isSaving } = useCommand();
  const initial = { note: entry?.note ?? '', day: entry?.day ?? null };
  const keypad = useKeypadAmount(entry?.amount ?? 0);
  const [note, setNote] = useState(initial.note);
  const [day, setDay] = useState(initial.day);

  function confirmAmount(onConfirm: (amount: number) => void): void {
    const amounts = listDoubtfulAmounts([keypad.amount], [entry?.amount]);
    askAboutThousands(amounts, (factor) => onConfirm(keypad.amount * factor));
  }

  const saveEntry: CashEntryForm['saveEntry'] = (command, input) => {
    const amount = formatMoney(input.amount);
    const savedDay = input.day ?? today;
    const commitEntry = (): Promise<void> =>
      executeCommand(command, input, {
        undoMessage: entry ? t('debts.entry.updated') : t(`cash.${type}.saved`, { amount }),
        undoDetail: t('cash.savedFor', {
          period: formatEntryPeriod({ span: input.span, day: savedDay }),
        }),
        onSuccess: () => {
          haptics.playTick();
          closeSheet();
          onSaved?.(savedDay);
        },
      });
    if (entry === undefined) return void commitEntry();
    confirmAction({
      title: t('debts.entry.editConfirmTitle'),
      message:
        entry.amount === input.amount
          ? t('cash.editSameAmountMessage')
          : t('cash.editMessage', { previousAmount: formatMoney(entry.amount), amount }),
      confirmLabel: t('debts.entry.editConfirm'),
      variant: 'primary',
      onConfirm: commitEntry,
    });
  };

  return {
    keypad,
    input: { entryId: entry?.id, amount: keypad.amount, note, day },
    isDirty: keypad.isDirty || note !== initial.note || day !== initial.day,
    isSaving,
    setNote,
    setDay,
    confirmAmount,
    saveEntry,
  };
}
