import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { AmountKeypad } from '../../../components/keypad/AmountKeypad';
import { KeypadDisplay } from '../../../components/keypad/KeypadDisplay';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { getDay } from '../../../domain/calendar';
import { getSignedAmount } from '../../../domain/debts/balance';
import type { EntryFields } from '../../../domain/debts/entryFields';
import type { AccountEntry, EntryKind } from '../../../domain/debts/types';
import type { Message } from '../../../domain/Message';
import { formatMoney } from '../../../domain/money';
import { listDoubtfulAmounts } from '../../../domain/smallAmounts';
import { useKeypadAmount } from '../../../hooks/useKeypadAmount';
import { useAskAboutThousands } from '../../shared/useAskAboutThousands';
import type { AccountWording } from '../accountWording';
import { ENTRY_APPEARANCES } from '../entryAppearance';
import { AmountChips } from './AmountChips';
import { EntryDetailsRow } from './EntryDetailsRow';

export interface EntryPreview {
  /** The account's balance once the entry is saved. */
  readonly balance: number;
  /** Why the entry cannot be saved. */
  readonly error?: Message;
}

interface EntrySheetProps {
  readonly wording: AccountWording;
  readonly accountName: string;
  /** The account as it is stored, with `entries` oldest first. */
  readonly balance: number;
  readonly entries: readonly AccountEntry[];
  readonly kind: EntryKind;
  /** The entry to edit. Without it, the sheet adds one. */
  readonly entry?: AccountEntry;
  readonly initialAmount?: number;
  /** Replaces the keypad when the amount cannot change. */
  readonly fixedAmountReason?: string;
  readonly noteHint?: string;
  /** Further fields, shown last. */
  readonly children?: ReactNode;
  /** Whether `children` holds unsaved input. */
  readonly hasOtherEdits?: boolean;
  readonly previewEntry: (fields: EntryFields) => EntryPreview;
  readonly isSaving: boolean;
  readonly onSubmit: (fields: EntryFields, balanceAfter: number) => void;
}

/** The keypad, note and date of one entry of any account. */
export function EntrySheet({
  wording,
  accountName,
  balance,
  entries,
  kind,
  entry,
  initialAmount = 0,
  fixedAmountReason,
  noteHint,
  children,
  hasOtherEdits = false,
  previewEntry,
  isSaving,
  onSubmit,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const askAboutThousands = useAskAboutThousands();
  const initialNote = entry?.note ?? '';
  const initialDay = entry ? getDay(entry.occurredAt) : null;
  const keypad = useKeypadAmount(entry?.amount ?? initialAmount);
  const [note, setNote] = useState(initialNote);
  const [day, setDay] = useState(initialDay);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { amount, amountError } = keypad;
  const fields = { amount, note, day };
  const preview = amountError ? { balance, error: amountError } : previewEntry(fields);

  function submitAmount(factor: number): void {
    const pickedFields = { ...fields, amount: amount * factor };
    onSubmit(pickedFields, factor === 1 ? preview.balance : previewEntry(pickedFields).balance);
  }

  function submitEntry(): void {
    setHasSubmitted(true);
    if (preview.error !== undefined) return;
    // A small amount is expected when it settles the account.
    const amounts = preview.balance === 0 ? [] : listDoubtfulAmounts([amount], [entry?.amount]);
    askAboutThousands(amounts, submitAmount);
  }

  const kindLabel = wording.getKindLabel(kind);
  const submitLabel = entry
    ? t('debts.entry.submitEdit', { amount: formatMoney(amount) })
    : wording.getSubmitLabel(kind, amount);
  const { color } = ENTRY_APPEARANCES[kind];
  return (
    <FormSheet
      title={entry ? t('debts.entry.editTitle', { kind: kindLabel.toLowerCase() }) : kindLabel}
      subtitle={accountName}
      isDirty={hasOtherEdits || keypad.isDirty || note !== initialNote || day !== initialDay}
      footer={
        <>
          {fixedAmountReason ? null : <AmountKeypad onPressKey={keypad.pressKey} />}
          <Button variant={color} label={submitLabel} isLoading={isSaving} onPress={submitEntry} />
        </>
      }
    >
      <Column gap={4}>
        <KeypadDisplay
          keypad={keypad}
          color={color}
          hint={t(amountError ? 'debts.entry.current' : 'debts.entry.preview', {
            balance: wording.formatBalance(preview.balance),
          })}
          error={amountError && !hasSubmitted ? undefined : preview.error}
        />
        {fixedAmountReason ? (
          <Notice icon="lock-outline" message={fixedAmountReason} />
        ) : (
          <AmountChips
            kind={kind}
            balance={balance - (entry ? getSignedAmount(entry) : 0)}
            entries={entries}
            amount={amount}
            onSelect={keypad.setAmount}
          />
        )}
        <EntryDetailsRow note={note} onChangeNote={setNote} day={day} onChangeDay={setDay} />
        {noteHint ? <Caption isCompact>{noteHint}</Caption> : null}
        {children}
      </Column>
    </FormSheet>
  );
}
