import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import {
  setCourier,
  setTrackingNumbers,
  type CourierChoice,
} from '../../../domain/couriers/shippingCommands';
import { normalizeTrackingNumber } from '../../../domain/orders/orderRules';
import type { Order } from '../../../domain/orders/types';
import { useCommand } from '../../../hooks/useCommand';
import { CourierChips } from '../../couriers/CourierChips';
import { SingleFieldSheet } from '../../shared/SingleFieldSheet';
import { formatOrderName } from '../status/formatStatusChange';

export function TrackingNumberSheet({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { executeCommand, isSaving } = useCommand();

  function saveTrackingNumber(text: string): void {
    void executeCommand(
      setTrackingNumbers,
      [{ orderId: order.id, trackingNumber: normalizeTrackingNumber(text) }],
      {
        undoMessage: t('orders.detail.trackingNumberSaved'),
        undoDetail: formatOrderName(order),
        onSuccess: closeSheet,
      },
    );
  }

  return (
    <SingleFieldSheet
      title={order.code}
      subtitle={order.customerName}
      field={{ label: t('orders.courier.trackingNumber'), autoCapitalize: 'characters' }}
      initialText={order.trackingNumber}
      isSaving={isSaving}
      onSubmit={saveTrackingNumber}
    />
  );
}

export function CourierSheet({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { executeCommand } = useCommand();

  function saveCourier(courier: CourierChoice): void {
    const values = { courier: courier ?? t('couriers.none') };
    void executeCommand(
      setCourier,
      { orderId: order.id, courier },
      {
        undoMessage: t('orders.detail.courierSaved', values),
        undoDetail: formatOrderName(order),
        onSuccess: closeSheet,
      },
    );
  }

  return (
    <Sheet title={order.code} subtitle={order.customerName}>
      <CourierChips isWrapped courier={order.courier ?? null} onSelect={saveCourier} />
    </Sheet>
  );
}
