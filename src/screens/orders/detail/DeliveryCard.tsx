import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { formatMoney } from '../../../domain/money';
import type { Order } from '../../../domain/orders/types';
import { CancellationSheet } from '../status/CancellationSheet';
import { CourierSheet, TrackingNumberSheet } from './deliverySheets';

/** The parcel's cancellation, courier and tracking number. Each row opens its editor. */
export function DeliveryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { status, courier, trackingNumber, cancelReason, returnFee } = order;
  const isCancelled = status === 'cancelled';
  // A pending order takes its courier beside the button that ships it.
  const hasCourierRow =
    courier !== undefined ||
    (!isCancelled && status !== 'pending' && order.externalId === undefined);
  const cancellationText = [
    cancelReason && t(`orders.cancelReasons.${cancelReason}`),
    returnFee && t('orders.detail.returnFee', { amount: formatMoney(returnFee) }),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Card gap={4}>
      {isCancelled ? (
        <MenuRow
          icon="package-variant-remove"
          title={t('orders.cancel.editTitle')}
          subtitle={cancellationText || t('orders.detail.noCancellation')}
          onPress={() => openSheet(<CancellationSheet orders={[order]} />)}
        />
      ) : null}
      {hasCourierRow ? (
        <MenuRow
          icon="truck-outline"
          title={t('couriers.label')}
          subtitle={courier ?? t('orders.detail.noCourier')}
          onPress={
            order.codReceiptId === undefined
              ? () => openSheet(<CourierSheet order={order} />)
              : undefined
          }
        />
      ) : null}
      {isCancelled && trackingNumber === undefined ? null : (
        <MenuRow
          icon="barcode"
          title={t('orders.courier.trackingNumber')}
          subtitle={trackingNumber ?? t('orders.detail.noTrackingNumber')}
          onPress={() => openSheet(<TrackingNumberSheet order={order} />)}
        />
      )}
    </Card>
  );
}
