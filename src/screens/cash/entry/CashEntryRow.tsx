import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { SwipeRow } from '../../../components/SwipeRow';
import { deleteCashEntry } from '../../../domain/cash/cashCommands';
import type { CashEntry } from '../../../domain/cash/types';
import { formatMoney } from '../../../domain/money';
import { formatEntryPeriod } from '../../../formatters/cashFormat';
import { useCommand } from '../../../hooks/useCommand';
import { ExpenseSheet } from './ExpenseSheet';
import { SaleSheet } from './SaleSheet';

interface CashEntryRowProps {
  readonly entry: CashEntry;
  readonly title: string;
  readonly leading: ReactNode;
  readonly children: ReactNode;
}

/** Offers to edit or delete `entry`, by a tap and by a swipe. */
export function CashEntryRow({ entry, title, ...rowProps }: CashEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const confirmAction = useConfirm();
  const { executeCommand } = useCommand();
  const amount = formatMoney(entry.amount);

  const editAction = {
    icon: 'pencil-outline',
    onPress: () =>
      openSheet(
        entry.type === 'sale' ? <SaleSheet entry={entry} /> : <ExpenseSheet entry={entry} />,
      ),
  } as const;
  const deleteAction = {
    icon: 'trash-can-outline',
    onPress: () =>
      confirmAction({
        title: t('debts.entry.deleteTitle'),
        message: t('cash.deleteMessage', { amount }),
        confirmLabel: t('debts.entry.deleteConfirm'),
        onConfirm: () =>
          executeCommand(deleteCashEntry, entry.id, {
            undoMessage: t('debts.entry.deleted', { amount }),
          }),
      }),
  } as const;

  function openMenu(): void {
    openSheet(
      <OptionSheet
        title={title}
        subtitle={`${amount} · ${formatEntryPeriod(entry)}`}
        options={[
          { ...editAction, title: t('common.edit') },
          { ...deleteAction, title: t('common.delete'), tone: 'danger' },
        ]}
      />,
    );
  }

  return (
    <SwipeRow
      recordId={entry.id}
      {...rowProps}
      onPress={openMenu}
      rightActions={[
        { ...editAction, label: t('common.edit'), color: 'primary' },
        { ...deleteAction, label: t('common.delete'), color: 'danger' },
      ]}
    />
  );
}
