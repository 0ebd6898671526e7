import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { formatDate } from '../../../domain/calendar';
import { findCodReceipt } from '../../../domain/couriers/codReceipts';
import { countRefusedParcels } from '../../../domain/couriers/returns';
import { findCustomer, findLinkedEntry } from '../../../domain/debts/lookup';
import { useLedger } from '../../../hooks/useLedger';
import { CancellationSheet } from '../status/CancellationSheet';
import type { OrderPartProps } from './OrderSummary';

/** Says who has the order's money, or warns before a parcel goes to a phone that refused one. */
export function OrderNotice({ order, codState }: OrderPartProps): ReactElement | null {
  const { t } = useTranslation();
  const ledger = useLedger();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { courier, codReceiptId } = order;

  const linkedEntry = codState === 'debt' ? findLinkedEntry(ledger, order.id) : undefined;
  const debtor = linkedEntry && findCustomer(ledger, linkedEntry.customerId);
  if (debtor) {
    const onPress = (): void =>
      navigation.navigate('CustomerDetail', { customerId: debtor.id }, { pop: true });
    return (
      <Notice
        tone="warning"
        icon="lock-outline"
        message={t('orders.debt.locked', { name: debtor.name })}
        actions={[{ label: t('orders.debt.openCustomer'), onPress }]}
      />
    );
  }

  const receipt = codReceiptId === undefined ? undefined : findCodReceipt(ledger, codReceiptId);
  if (receipt) {
    const onPress = (): void =>
      navigation.navigate('CodReceipt', { receiptId: receipt.id }, { pop: true });
    const returnAction = {
      label: t('orders.detail.returnAfterReceipt'),
      onPress: () => openSheet(<CancellationSheet orders={[order]} />),
    };
    const receiptAction = { label: t('orders.detail.openReceipt'), onPress };
    return (
      <Notice
        tone="success"
        icon="lock-outline"
        message={t('orders.detail.received', { date: formatDate(receipt.day) })}
        actions={order.status === 'completed' ? [returnAction, receiptAction] : [receiptAction]}
      />
    );
  }

  if (codState === 'held' && courier !== undefined) {
    const onPress = (): void => navigation.navigate('Cod', { courier }, { pop: true });
    return (
      <Notice
        icon="cash-clock"
        message={t('orders.detail.held', { courier })}
        actions={[{ label: t('orders.detail.openCod'), onPress }]}
      />
    );
  }

  const parcelCount =
    order.status === 'pending' ? countRefusedParcels(ledger, order.phone ?? '') : 0;
  if (parcelCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      message={t('orders.detail.refusedBefore', { parcelCount })}
    />
  );
}
