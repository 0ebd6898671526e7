import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import {
  deleteEntry,
  findOppositeType,
  moveEntry,
  switchEntryType,
} from '../../../domain/debts/entryCommands';
import type { HistoryLine } from '../../../domain/debts/history';
import { getEntryKind, type Customer, type EntryKind } from '../../../domain/debts/types';
import { formatMoney } from '../../../domain/money';
import { CUSTOMER_WORDING } from '../accountWording';
import { AmountSheet } from '../entry/AmountSheet';
import { createDeleteQuestion } from '../entry/entryQuestions';
import { useCorrection } from '../entry/useCorrection';
import { CustomerPickerSheet } from './CustomerPickerSheet';
import { HistoryRow } from './HistoryRow';

export function CustomerHistoryRow({
  customer,
  entry,
  balanceAfter,
}: HistoryLine & { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { runCorrection } = useCorrection();
  const { customerId, orderId, isWriteOff } = entry;
  const reference = { customerId, entryId: entry.id };
  const kind = getEntryKind(entry);
  const oppositeType = findOppositeType(entry);
  const values = { kind: t(`debts.kinds.${kind}`), amount: formatMoney(entry.amount) };

  function confirmDeletion(): void {
    runCorrection(deleteEntry, reference, {
      customerIds: [customerId],
      isWriteOff,
      question: createDeleteQuestion(CUSTOMER_WORDING, entry),
      undoMessage: t('debts.entry.deleted', values),
    });
  }

  function confirmSwitch(nextKind: EntryKind): void {
    const switchValues = { ...values, nextKind: t(`debts.kinds.${nextKind}`) };
    runCorrection(switchEntryType, reference, {
      customerIds: [customerId],
      question: {
        title: t('debts.entry.switchTitle', switchValues),
        message: t('debts.entry.switchMessage', switchValues),
        confirmLabel: t('debts.entry.switch', switchValues),
        variant: 'primary',
      },
      undoMessage: t('debts.entry.switched', switchValues),
    });
  }

  function confirmMove({ id: targetCustomerId, name }: Customer): void {
    runCorrection(
      moveEntry,
      { ...reference, targetCustomerId },
      {
        customerIds: [customerId, targetCustomerId],
        question: {
          title: t('debts.entry.moveTitle'),
          message: t('debts.entry.moveMessage', { ...values, name }),
          confirmLabel: t('debts.entry.moveConfirm'),
          variant: 'primary',
        },
        undoMessage: t('debts.entry.moved', values),
      },
    );
  }

  function pickMoveTarget(): void {
    const title = t('debts.entry.movePickTitle');
    openSheet(<CustomerPickerSheet title={title} customer={customer} onPick={confirmMove} />);
  }

  return (
    <HistoryRow
      entry={entry}
      balanceAfter={balanceAfter}
      wording={CUSTOMER_WORDING}
      onEdit={() => openSheet(<AmountSheet customerId={customerId} kind={kind} entry={entry} />)}
      onDelete={confirmDeletion}
      menuOptions={[
        oppositeType !== undefined && {
          icon: 'swap-vertical',
          title: t('debts.entry.switch', { nextKind: t(`debts.kinds.${oppositeType}`) }),
          onPress: () => confirmSwitch(oppositeType),
        },
        {
          icon: 'account-arrow-right-outline',
          title: t('debts.entry.move'),
          onPress: pickMoveTarget,
        },
        orderId !== undefined && {
          icon: 'package-variant-closed',
          title: t('debts.entry.openOrder'),
          onPress: () => navigation.navigate('OrderDetail', { orderId }, { pop: true }),
        },
      ]}
    />
  );
}
