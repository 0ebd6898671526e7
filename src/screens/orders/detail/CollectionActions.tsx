import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { WrapRow } from '../../../components/layout';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { markOrderPaid } from '../../../domain/orders/orderCommands';
import { calculateOrderTotals } from '../../../domain/orders/totals';
import type { Order } from '../../../domain/orders/types';
import { useCommand } from '../../../hooks/useCommand';
import { useOpenPaymentQr } from '../../payments/PaymentQrSheet';
import { formatOrderName } from '../status/formatStatusChange';
import { RecordDebtSheet } from './RecordDebtSheet';

/** The ways to collect an order's COD amount. */
export function CollectionActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openPaymentQr = useOpenPaymentQr();
  const { executeCommand } = useCommand();
  const { cod } = calculateOrderTotals(order);

  function openQr(): void {
    openPaymentQr({
      amount: cod,
      caption: t('orders.detail.qrCaption', { name: order.customerName, code: order.code }),
      purpose: order.code,
      onReceived: () =>
        executeCommand(markOrderPaid, order.id, {
          undoMessage: t('orders.detail.paid'),
          undoDetail: formatOrderName(order),
        }),
    });
  }

  return (
    <WrapRow>
      <Button
        isExpanded
        variant="tinted"
        icon="qrcode"
        label={t('collection.qr.title')}
        onPress={openQr}
      />
      {order.status === 'completed' ? (
        <Button
          isExpanded
          variant="tinted"
          icon="notebook-plus-outline"
          label={t('orders.debt.title')}
          onPress={() => openSheet(<RecordDebtSheet order={order} />)}
        />
      ) : null}
    </WrapRow>
  );
}
