import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../../components/layout';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { useShowToast } from '../../../components/Toast';
import { formatInteger, formatMoney } from '../../../domain/money';
import { MAX_COURIER_TEXT_ORDER_COUNT, sumCourierCod } from '../../../domain/orders/batch';
import type { Order } from '../../../domain/orders/types';
import { createBatchWorkbook } from '../../../formatters/createBatchWorkbook';
import { formatCourierText } from '../../../formatters/orderText';
import { useCopyText } from '../../../hooks/useCopyText';
import { useLedger } from '../../../hooks/useLedger';
import { useSharing } from '../../../hooks/useSharing';
import { useToday } from '../../../hooks/useToday';
import { StatusButtons } from '../StatusButtons';
import { PackingList } from './PackingList';

interface BatchSheetProps {
  /** Oldest first. */
  readonly orders: readonly Order[];
  readonly onEnterTrackingNumbers: (orderIds: readonly string[]) => void;
  readonly onStatusChanged: () => void;
}

export function BatchSheet({
  orders,
  onEnterTrackingNumbers,
  onStatusChanged,
}: BatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const copyText = useCopyText();
  const { shareSpreadsheet, isSharing } = useSharing();
  const activeOrders = orders.filter(({ status }) => status !== 'cancelled');
  // A platform delivers its own orders, and masks their recipients.
  const courierOrders = activeOrders.filter(({ externalId }) => externalId === undefined);
  const cancelledCount = orders.length - activeOrders.length;

  function copyCourierText(): void {
    if (courierOrders.length > MAX_COURIER_TEXT_ORDER_COUNT) {
      const message = t('orders.batch.copyTooMany', { limit: MAX_COURIER_TEXT_ORDER_COUNT });
      showToast({ message, isError: true });
      return;
    }
    const message = t('orders.batch.copied', { orderCount: courierOrders.length });
    copyText(formatCourierText(ledger, courierOrders), message);
  }

  function enterTrackingNumbers(): void {
    closeSheet();
    onEnterTrackingNumbers(activeOrders.map(({ id }) => id));
  }

  function closeAfterStatusChange(): void {
    closeSheet();
    onStatusChanged();
  }

  return (
    <Sheet
      title={t('orders.batch.title', { orderCount: formatInteger(orders.length) })}
      subtitle={t('orders.batch.subtitle', { amount: formatMoney(sumCourierCod(ledger, orders)) })}
      footer={<StatusButtons orders={orders} onChanged={closeAfterStatusChange} />}
    >
      {cancelledCount > 0 ? (
        <Notice message={t('orders.batch.cancelledLeftOut', { orderCount: cancelledCount })} />
      ) : null}
      {activeOrders.length > 0 ? (
        <>
          <PackingList orders={activeOrders} />
          <Column gap={4}>
            {courierOrders.length > 0 ? (
              <MenuRow
                icon="content-copy"
                title={t('orders.detail.copy')}
                subtitle={t(
                  courierOrders.length === activeOrders.length
                    ? 'orders.batch.copyHint'
                    : 'orders.batch.copyOwnHint',
                  { orderCount: formatInteger(courierOrders.length) },
                )}
                trailing={null}
                onPress={copyCourierText}
              />
            ) : null}
            <MenuRow
              icon="file-excel-outline"
              title={t('orders.batch.export')}
              subtitle={t(isSharing ? 'orders.batch.exporting' : 'orders.batch.exportHint')}
              trailing={null}
              onPress={() =>
                shareSpreadsheet(`don-hang-${today}.xlsx`, () =>
                  createBatchWorkbook(ledger, activeOrders),
                )
              }
            />
            <MenuRow
              icon="barcode"
              title={t('orders.trackingList.title')}
              subtitle={t('orders.trackingList.actionHint')}
              onPress={enterTrackingNumbers}
            />
          </Column>
        </>
      ) : null}
    </Sheet>
  );
}
