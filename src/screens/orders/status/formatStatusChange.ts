import type { Order, OrderStatus } from '../../../domain/orders/types';
import { translate } from '../../../locales/i18n';

/** Returns the toast that follows a status change. */
export function formatStatusChange(orders: readonly Order[], nextStatus: OrderStatus): string {
  const status = translate(`orders.statuses.${nextStatus}`);
  return orders.length === 1
    ? translate('orders.status.changedOne', { status, code: orders[0]?.code })
    : translate('orders.status.changedMany', { status, orderCount: orders.length });
}
