import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AmountKeypad } from '../../../components/AmountKeypad';
import { DisplayAmount } from '../../../components/AmountText';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { AMOUNT_LIMIT_MESSAGE } from '../../../domain/assertions';
import { getDay } from '../../../domain/calendar';
import { getCustomerBalance, getSignedAmount } from '../../../domain/debts/balance';
import { findCustomer, getEntries } from '../../../domain/debts/lookup';
import { getEntryType } from '../../../domain/debts/types';
import { findFieldError, noteSchema } from '../../../domain/fieldSchemas';
import type { Localizable } from '../../../domain/Message';
import { formatMoney } from '../../../domain/money';
import { formatBalance } from '../../../formatters/debtFormat';
import { formatMessage } from '../../../formatters/formatMessage';
import { useAppData } from '../../../hooks/useLedger';
import { ENTRY_APPEARANCES } from '../entryAppearance';
import { AmountChips } from './AmountChips';
import { EntryDetailsRow } from './EntryDetailsRow';
import { useKeypadAmount } from './useKeypadAmount';
import { useSaveEntry, type EntryTarget } from './useSaveEntry';

interface AmountSheetProps extends EntryTarget {
  readonly initialAmount?: number;
}

export function AmountSheet({ initialAmount = 0, ...target }: AmountSheetProps): ReactElement {
  const { customerId, kind, entry } = target;
  const { t } = useTranslation();
  const { session } = useAppData();
  // Read once: the preview must not count the new entry twice while the sheet slides away.
  const [ledger] = useState(session.getLedger);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { saveEntry, isSaving } = useSaveEntry(target);

  const initial = {
    amount: entry?.amount ?? initialAmount,
    note: entry?.note ?? '',
    day: entry ? getDay(entry.occurredAt) : null,
  };
  const { amount, isKeyRefused, setAmount, pressKey, clearAmount } = useKeypadAmount(
    initial.amount,
  );
  const [note, setNote] = useState(initial.note);
  const [day, setDay] = useState(initial.day);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const entries = getEntries(ledger, customerId);
  const balanceBefore =
    getCustomerBalance(ledger, customerId) - (entry ? getSignedAmount(entry) : 0);
  const balanceAfter = balanceBefore + getSignedAmount({ type: getEntryType(kind), amount });

  function findError(): Localizable | undefined {
    const isWriteOffRaised = kind === 'writeOff' && amount > (entry?.amount ?? 0);
    if (isWriteOffRaised && balanceAfter < 0) return t('debts.errors.writeOffAboveBalance');
    if (amount === 0) return t('common.validation.amountRequired');
    return findFieldError(noteSchema, note);
  }

  function submit(): void {
    setHasSubmitted(true);
    if (findError() === undefined) saveEntry({ amount, note, day }, balanceAfter);
  }

  const fieldError = amount > 0 || hasSubmitted ? findError() : undefined;
  const error = isKeyRefused ? AMOUNT_LIMIT_MESSAGE : fieldError;
  const preview = t(amount === 0 ? 'debts.entry.current' : 'debts.entry.preview', {
    balance: formatBalance(balanceAfter),
  });
  const kindLabel = t(`debts.kinds.${kind}`);
  const submitLabel = t(entry ? 'debts.entry.submitEdit' : `debts.entry.submit.${kind}`, {
    amount: formatMoney(amount),
  });
  const { color } = ENTRY_APPEARANCES[kind];

  return (
    <FormSheet
      title={entry ? t('debts.entry.editTitle', { kind: kindLabel.toLowerCase() }) : kindLabel}
      subtitle={findCustomer(ledger, customerId)?.name}
      isDirty={amount !== initial.amount || note !== initial.note || day !== initial.day}
      footer={
        <>
          {isKeyboardVisible ? null : <AmountKeypad onPressKey={pressKey} onClear={clearAmount} />}
          <Button variant={color} label={submitLabel} isLoading={isSaving} onPress={submit} />
        </>
      }
    >
      <Column gap={6}>
        <Column gap={0} aria-live="polite">
          <DisplayAmount amount={amount} color={color} />
          <Caption
            isCompact
            align="center"
            color={error ? 'danger' : 'textSecondary'}
            role={error ? 'alert' : undefined}
          >
            {formatMessage(error ?? preview)}
          </Caption>
        </Column>
        <AmountChips
          kind={kind}
          balance={balanceBefore}
          entries={entries}
          amount={amount}
          onSelect={setAmount}
        />
        <EntryDetailsRow note={note} onChangeNote={setNote} day={day} onChangeDay={setDay} />
      </Column>
    </FormSheet>
  );
}
