import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { formatDate, getDay } from '../../../domain/calendar';
import { calculateSettledTotals } from '../../../domain/couriers/codFees';
import {
  completeOrders,
  shipOrders,
  type CourierChoice,
} from '../../../domain/couriers/shippingCommands';
import type { Command } from '../../../domain/ledger/types';
import { formatMoney } from '../../../domain/money';
import { changeOrderStatuses } from '../../../domain/orders/orderCommands';
import type { Order, OrderStatus } from '../../../domain/orders/types';
import { useCommand } from '../../../hooks/useCommand';
import { useToday } from '../../../hooks/useToday';
import { CancellationSheet } from './CancellationSheet';
import { formatStatusChange } from './formatStatusChange';

interface StatusActions {
  /** The status that is being saved. */
  readonly savingStatus: OrderStatus | null;
  readonly markShipping: (courier: CourierChoice) => void;
  /** Without `courier`, each order keeps its own. */
  readonly markCompleted: (courier?: CourierChoice) => void;
  readonly openCancellation: () => void;
  readonly confirmReopening: () => void;
  readonly markPending: () => void;
}

/** Each action asks what it needs, and then moves all of `orders` in one commit. */
export function useStatusActions(orders: readonly Order[], onChanged?: () => void): StatusActions {
  const { t } = useTranslation();
  const today = useToday();
  const openConfirmation = useConfirm();
  const openSheet = useOpenSheet();
  const { executeCommand, isSaving } = useCommand();
  const [lastStatus, setLastStatus] = useState<OrderStatus | null>(null);
  const orderIds = orders.map(({ id }) => id);

  function saveStatus<Input>(status: OrderStatus, command: Command<Input>, input: Input): void {
    setLastStatus(status);
    void executeCommand(command, input, {
      ...formatStatusChange(orders, status),
      onSuccess: onChanged,
    });
  }

  function markCompleted(courier?: CourierChoice): void {
    const saveCompletion = (keepsEarlierDay: boolean): void =>
      saveStatus('completed', completeOrders, { orderIds, courier, keepsEarlierDay });
    const earlierDay = orders
      .map(({ previousCompletedAt }) => (previousCompletedAt ? getDay(previousCompletedAt) : today))
      .find((day) => day !== today);
    if (earlierDay === undefined) return saveCompletion(false);
    openSheet(
      <OptionSheet
        title={t('orders.status.completionTitle')}
        subtitle={t('orders.status.completionSubtitle')}
        options={[
          {
            icon: 'history',
            title:
              orders.length === 1
                ? t('orders.status.earlierDay', { date: formatDate(earlierDay) })
                : t('orders.status.earlierDays'),
            subtitle: t('orders.status.earlierDayHint'),
            onPress: () => saveCompletion(true),
          },
          {
            icon: 'calendar-today',
            title: t('common.today'),
            subtitle: formatDate(today),
            onPress: () => saveCompletion(false),
          },
        ]}
      />,
    );
  }

  function confirmReopening(): void {
    openConfirmation({
      title: t('orders.status.reopenTitle'),
      message: t('orders.status.reopenMessage'),
      confirmLabel: t('orders.status.reopenConfirm'),
      variant: 'primary',
      onConfirm: () =>
        saveStatus('shipping', changeOrderStatuses, { orderIds, status: 'shipping' }),
    });
  }

  function markPending(): void {
    const onConfirm = (): void =>
      saveStatus('pending', changeOrderStatuses, { orderIds, status: 'pending' });
    const { returnFeeTotal } = calculateSettledTotals(orders);
    if (returnFeeTotal === 0) return onConfirm();
    openConfirmation({
      title: t('orders.status.restoreTitle'),
      message: t('orders.status.restoreMessage', { amount: formatMoney(returnFeeTotal) }),
      confirmLabel: t('orders.status.restoreConfirm'),
      variant: 'primary',
      onConfirm,
    });
  }

  return {
    savingStatus: isSaving ? lastStatus : null,
    markShipping: (courier) => saveStatus('shipping', shipOrders, { orderIds, courier }),
    markCompleted,
    openCancellation: () => openSheet(<CancellationSheet orders={orders} onSaved={onChanged} />),
    confirmReopening,
    markPending,
  };
}
