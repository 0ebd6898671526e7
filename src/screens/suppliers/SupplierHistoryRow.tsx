import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import type { HistoryLine } from '../../domain/debts/history';
import { formatMoney } from '../../domain/money';
import { deleteSupplierEntry } from '../../domain/suppliers/supplierCommands';
import type { Supplier, SupplierEntry } from '../../domain/suppliers/types';
import { useCommand } from '../../hooks/useCommand';
import { SUPPLIER_WORDING } from '../debts/accountWording';
import { HistoryRow } from '../debts/detail/HistoryRow';
import { createDeleteQuestion } from '../debts/entry/entryQuestions';
import { SupplierEntrySheet } from './SupplierEntrySheet';

export function SupplierHistoryRow({
  supplier,
  entry,
  balanceAfter,
}: HistoryLine<SupplierEntry> & { supplier: Supplier }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const askConfirmation = useConfirm();
  const { executeCommand } = useCommand();

  function confirmDeletion(): void {
    const question = createDeleteQuestion(SUPPLIER_WORDING, entry);
    const notices = entry.type === 'debt' ? [t('suppliers.entry.deletePurchase')] : [];
    askConfirmation({
      ...question,
      message: [question.message, ...notices].join(' '),
      onConfirm: () =>
        executeCommand(deleteSupplierEntry, entry.id, {
          undoMessage: t('debts.entry.deleted', { amount: formatMoney(entry.amount) }),
          undoDetail: supplier.name,
        }),
    });
  }

  return (
    <HistoryRow
      entry={entry}
      balanceAfter={balanceAfter}
      wording={SUPPLIER_WORDING}
      tag={entry.hasVoucher ? t('cash.hasVoucher') : undefined}
      onEdit={() =>
        openSheet(<SupplierEntrySheet supplier={supplier} kind={entry.type} entry={entry} />)
      }
      onDelete={confirmDeletion}
    />
  );
}
