import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { WrapRow } from '../../components/layout';
import type { CourierChoice } from '../../domain/couriers/shippingCommands';
import { listAllowedStatuses } from '../../domain/orders/statusTransitions';
import type { Order, OrderStatus } from '../../domain/orders/types';
import { useSetting } from '../../hooks/useLedger';
import { CourierChips } from '../couriers/CourierChips';
import { useStatusActions } from './status/useStatusActions';

interface StatusButtonsProps {
  readonly orders: readonly Order[];
  readonly onChanged?: () => void;
}

/** The last allowed one is the main action, and is the rightmost button. */
const BUTTON_ORDER: readonly OrderStatus[] = ['cancelled', 'completed', 'shipping', 'pending'];
const STATUS_ICONS: Record<OrderStatus, IconName | undefined> = {
  pending: 'restore',
  shipping: 'truck-outline',
  completed: 'check',
  cancelled: undefined,
};

/** Offers each status that all of `orders` may move to, and the courier when they can be shipped. */
export function StatusButtons({ orders, onChanged }: StatusButtonsProps): ReactElement {
  const { t } = useTranslation();
  const actions = useStatusActions(orders, onChanged);
  const lastCourier = useSetting('lastCourier') ?? null;
  const [pickedCourier, setPickedCourier] = useState<CourierChoice>();
  const courier = pickedCourier === undefined ? lastCourier : pickedCourier;
  const allowedStatuses = listAllowedStatuses(orders.map((order) => order.status));
  const statuses = BUTTON_ORDER.filter((status) => allowedStatuses.includes(status));

  if (statuses.length === 0)
    return <Caption align="center">{t('orders.list.noCommonStatus')}</Caption>;
  // A completed order can only go back to shipping.
  if (orders.some((order) => order.status === 'completed')) {
    return (
      <Button
        variant="secondary"
        icon="undo"
        label={t('orders.actions.backToShipping')}
        isLoading={actions.savingStatus !== null}
        onPress={actions.confirmReopening}
      />
    );
  }

  const hasCourierChoice =
    statuses.includes('shipping') && orders.some(({ externalId }) => externalId === undefined);
  // An order that skips shipping was handed over, unless it has a tracking number or a picked courier.
  const isSent =
    pickedCourier !== undefined || orders.every((order) => order.trackingNumber !== undefined);
  const pressHandlers: Record<OrderStatus, () => void> = {
    pending: actions.markPending,
    shipping: () => actions.markShipping(courier),
    completed: () => actions.markCompleted(hasCourierChoice && isSent ? courier : undefined),
    cancelled: actions.openCancellation,
  };
  const getLabel = (status: OrderStatus): string =>
    status === 'shipping' && orders.length > 1
      ? t('orders.actions.shipMany', { orderCount: orders.length })
      : t(`orders.actions.${status}`);

  return (
    <>
      {hasCourierChoice ? <CourierChips courier={courier} onSelect={setPickedCourier} /> : null}
      <WrapRow>
        {statuses.map((status) => (
          <Button
            key={status}
            isExpanded
            variant={status === statuses.at(-1) ? 'primary' : 'secondary'}
            icon={statuses.length < 3 ? STATUS_ICONS[status] : undefined}
            label={getLabel(status)}
            isLoading={status === actions.savingStatus}
            onPress={pressHandlers[status]}
          />
        ))}
      </WrapRow>
    </>
  );
}
