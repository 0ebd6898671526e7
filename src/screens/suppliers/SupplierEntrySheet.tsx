import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/MenuRow';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { Toggle } from '../../components/Toggle';
import type { EntryFields } from '../../domain/debts/entryFields';
import type { EntryType } from '../../domain/debts/types';
import { previewCommand } from '../../domain/ledger/previewCommand';
import { formatMoney } from '../../domain/money';
import { getSupplierBalance, getSupplierEntries } from '../../domain/suppliers/lookup';
import { saveSupplierEntry } from '../../domain/suppliers/supplierCommands';
import type { Supplier, SupplierEntry } from '../../domain/suppliers/types';
import { useCommand } from '../../hooks/useCommand';
import { useAppData } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { SUPPLIER_WORDING } from '../debts/accountWording';
import { findSaveQuestion } from '../debts/entry/entryQuestions';
import { EntrySheet, type EntryPreview } from '../debts/entry/EntrySheet';
import { useAskToMoveOpening } from '../debts/entry/useAskToMoveOpening';
import { useCloseAfterSave } from '../debts/entry/useCloseAfterSave';

interface SupplierEntrySheetProps {
  readonly supplier: Supplier;
  readonly kind: EntryType;
  /** The entry to edit. Without it, the sheet adds one. */
  readonly entry?: SupplierEntry;
}

export function SupplierEntrySheet({
  supplier,
  kind,
  entry,
}: SupplierEntrySheetProps): ReactElement {
  const { id: supplierId, name } = supplier;
  const { t } = useTranslation();
  const today = useToday();
  const askConfirmation = useConfirm();
  const { executeCommand, isSaving } = useCommand();
  const onSuccess = useCloseAfterSave();
  // Read once: the preview must not count the new entry twice while the sheet slides away.
  const [ledger] = useState(useAppData().session.getLedger);
  const entries = getSupplierEntries(ledger, supplierId);
  const askToMoveOpening = useAskToMoveOpening(entries, kind, entry);
  const hadVoucher = entry?.hasVoucher ?? false;
  const [hasVoucher, setHasVoucher] = useState(hadVoucher);
  const target = { supplierId, entryId: entry?.id, kind, hasVoucher };

  function previewEntry(fields: EntryFields): EntryPreview {
    const preview = previewCommand(ledger, saveSupplierEntry, { ...target, ...fields }, today);
    return { balance: getSupplierBalance(preview.ledger, supplierId), error: preview.error };
  }

  function saveEntry(fields: EntryFields, balanceAfter: number): void {
    const { amount, day } = fields;
    const question = findSaveQuestion(SUPPLIER_WORDING, { kind, entry, amount, balanceAfter });
    const undoMessage = t(entry ? 'debts.entry.updated' : `suppliers.entry.saved.${kind}`, {
      amount: formatMoney(amount),
    });
    askToMoveOpening(day, (shouldMoveOpening) => {
      const input = { ...target, ...fields, shouldMoveOpening };
      const onConfirm = (): void =>
        void executeCommand(saveSupplierEntry, input, { undoMessage, undoDetail: name, onSuccess });
      return question ? askConfirmation({ ...question, onConfirm }) : onConfirm();
    });
  }

  return (
    <EntrySheet
      wording={SUPPLIER_WORDING}
      accountName={name}
      balance={getSupplierBalance(ledger, supplierId)}
      entries={entries}
      kind={kind}
      entry={entry}
      noteHint={t(`suppliers.entry.hints.${kind}`)}
      hasOtherEdits={hasVoucher !== hadVoucher}
      previewEntry={previewEntry}
      isSaving={isSaving}
      onSubmit={saveEntry}
    >
      {kind === 'debt' ? (
        <MenuRow
          title={t('cash.hasVoucher')}
          subtitle={t('cash.voucherHint')}
          trailing={
            <Toggle label={t('cash.hasVoucher')} isOn={hasVoucher} onChange={setHasVoucher} />
          }
        />
      ) : null}
    </EntrySheet>
  );
}
