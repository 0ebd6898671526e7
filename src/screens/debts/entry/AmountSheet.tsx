import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCustomerBalance } from '../../../domain/debts/balance';
import type { EntryFields } from '../../../domain/debts/entryFields';
import { findCustomer, getEntries } from '../../../domain/debts/lookup';
import { previewCommand } from '../../../domain/ledger/previewCommand';
import { useAppData } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { CUSTOMER_WORDING } from '../accountWording';
import { EntrySheet, type EntryPreview } from './EntrySheet';
import { createEntryCommand, useSaveEntry, type EntryTarget } from './useSaveEntry';

interface AmountSheetProps extends EntryTarget {
  readonly initialAmount?: number;
  readonly onSaved?: () => void;
}

/** Adds or edits an entry of a customer. */
export function AmountSheet({ initialAmount, onSaved, ...target }: AmountSheetProps): ReactElement {
  const { customerId, kind, entry } = target;
  const { t } = useTranslation();
  const today = useToday();
  // Read once: the preview must not count the new entry twice while the sheet slides away.
  const [ledger] = useState(useAppData().session.getLedger);
  const entries = getEntries(ledger, customerId);
  const { saveEntry, isSaving } = useSaveEntry(target, entries, onSaved);

  function previewEntry(fields: EntryFields): EntryPreview {
    // Saving offers to move a later opening balance, so its date is no error yet.
    const input = { ...fields, shouldMoveOpening: kind === 'writeOff' };
    const preview = previewCommand(ledger, createEntryCommand(target), input, today);
    return { balance: getCustomerBalance(preview.ledger, customerId), error: preview.error };
  }

  return (
    <EntrySheet
      wording={CUSTOMER_WORDING}
      accountName={findCustomer(ledger, customerId)?.name ?? ''}
      balance={getCustomerBalance(ledger, customerId)}
      entries={entries}
      kind={kind}
      entry={entry}
      initialAmount={initialAmount}
      fixedAmountReason={entry?.orderId === undefined ? undefined : t('debts.errors.linkedAmount')}
      noteHint={t('debts.entry.noteHint')}
      previewEntry={previewEntry}
      isSaving={isSaving}
      onSubmit={saveEntry}
    />
  );
}
