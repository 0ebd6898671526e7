import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { WrapRow } from '../../components/layout';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { changeOrderStatuses } from '../../domain/orders/orderCommands';
import { listAllowedStatuses } from '../../domain/orders/statusTransitions';
import type { Order, OrderStatus } from '../../domain/orders/types';
import { useCommand } from '../../hooks/useCommand';

interface StatusButtonsProps {
  readonly orders: readonly Order[];
  readonly onChanged?: () => void;
}

/** The last allowed one is the main action, and sits under the right thumb. */
const BUTTON_ORDER: readonly OrderStatus[] = ['cancelled', 'completed', 'shipping', 'pending'];
const STATUS_ICONS: Record<OrderStatus, IconName | undefined> = {
  pending: 'restore',
  shipping: 'truck-outline',
  completed: 'check',
  cancelled: undefined,
};

/** Offers each status that all of `orders` may move to, and moves them in one commit. */
export function StatusButtons({ orders, onChanged }: StatusButtonsProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { execute, isSaving } = useCommand();
  const [pressedStatus, setPressedStatus] = useState<OrderStatus | null>(null);
  const allowedStatuses = listAllowedStatuses(orders.map((order) => order.status));
  const statuses = BUTTON_ORDER.filter((status) => allowedStatuses.includes(status));
  // A completed order can only go back to shipping.
  const isReopening = orders.some((order) => order.status === 'completed');

  function changeStatus(status: OrderStatus): void {
    const parameters = { status: t(`orders.statuses.${status}`), orderCount: orders.length };
    const undoMessage = t(
      orders.length === 1 ? 'orders.status.changed' : 'orders.status.changedMany',
      parameters,
    );
    setPressedStatus(status);
    void execute(
      changeOrderStatuses,
      { orderIds: orders.map((order) => order.id), status },
      { undoMessage, onSuccess: onChanged },
    );
  }

  function confirmReopening(): void {
    confirm({
      title: t('orders.status.reopenTitle'),
      message: t('orders.status.reopenMessage'),
      confirmLabel: t('orders.status.reopenConfirm'),
      variant: 'primary',
      onConfirm: () => changeStatus('shipping'),
    });
  }

  if (statuses.length === 0)
    return <Caption align="center">{t('orders.list.noCommonStatus')}</Caption>;
  if (isReopening) {
    return (
      <Button
        variant="secondary"
        icon="undo"
        label={t('orders.actions.backToShipping')}
        isLoading={isSaving}
        onPress={confirmReopening}
      />
    );
  }
  return (
    <WrapRow>
      {statuses.map((status) => {
        const isMain = status === statuses.at(-1);
        return (
          <Button
            key={status}
            isExpanded
            variant={isMain ? 'primary' : 'secondary'}
            icon={statuses.length < 3 ? STATUS_ICONS[status] : undefined}
            label={t(`orders.actions.${status}`)}
            isLoading={isSaving && status === pressedStatus}
            onPress={() => changeStatus(status)}
          />
        );
      })}
    </WrapRow>
  );
}
