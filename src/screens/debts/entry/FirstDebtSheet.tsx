import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addCustomerWithDebt } from '../../../domain/debts/customerCommands';
import type { EntryFields } from '../../../domain/debts/entryFields';
import { EMPTY_LEDGER } from '../../../domain/ledger/ledger';
import { previewCommand } from '../../../domain/ledger/previewCommand';
import { formatMoney } from '../../../domain/money';
import { useCommand } from '../../../hooks/useCommand';
import { useToday } from '../../../hooks/useToday';
import { CUSTOMER_WORDING } from '../accountWording';
import { EntrySheet, type EntryPreview } from './EntrySheet';
import { useCloseAfterSave } from './useCloseAfterSave';

interface FirstDebtSheetProps {
  readonly name: string;
  readonly phone: string;
  readonly onSaved: () => void;
}

/** Adds a customer and a first purchase in one commit, so closing the sheet adds neither. */
export function FirstDebtSheet({ name, phone, onSaved }: FirstDebtSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { executeCommand, isSaving } = useCommand();
  const onSuccess = useCloseAfterSave(onSaved);

  function previewEntry(fields: EntryFields): EntryPreview {
    const input = { name, phone, ...fields };
    const { error } = previewCommand(EMPTY_LEDGER, addCustomerWithDebt, input, today);
    return { balance: fields.amount, error };
  }

  function saveEntry(fields: EntryFields): void {
    const undoMessage = t('debts.entry.saved.debt', { amount: formatMoney(fields.amount) });
    void executeCommand(
      addCustomerWithDebt,
      { name, phone, ...fields },
      { undoMessage, undoDetail: name, onSuccess },
    );
  }

  return (
    <EntrySheet
      wording={CUSTOMER_WORDING}
      accountName={t('debts.overview.newCustomer', { name })}
      balance={0}
      entries={[]}
      kind="debt"
      noteHint={t('debts.entry.noteHint')}
      previewEntry={previewEntry}
      isSaving={isSaving}
      onSubmit={saveEntry}
    />
  );
}
