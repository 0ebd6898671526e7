import type { Order, OrderStatus } from '../../../domain/orders/types';
import { translate } from '../../../locales/i18n';

export function formatOrderName({ code, customerName }: Order): string {
  return `${code} · ${customerName}`;
}

/** Returns the two lines of the toast that follows a status change. */
export function formatStatusChange(
  orders: readonly Order[],
  nextStatus: OrderStatus,
): { undoMessage: string; undoDetail?: string } {
  const status = translate(`orders.statuses.${nextStatus}`);
  // The general wording would repeat the first word of the cancelled status's name.
  const key = nextStatus === 'cancelled' ? 'cancelled' : 'changed';
  const [order] = orders;
  return order !== undefined && orders.length === 1
    ? {
        undoMessage: translate(`orders.status.${key}`, { status }),
        undoDetail: formatOrderName(order),
      }
    : {
        undoMessage: translate(`orders.status.${key}Many`, { status, orderCount: orders.length }),
      };
}
