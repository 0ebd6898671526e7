import { formatInteger, formatMoney } from '../domain/money';
import { calculateOrderTotals } from '../domain/orders/totals';
import type { Order, OrderItem } from '../domain/orders/types';
import { translate } from '../locales/i18n';

export function formatItem({ quantity, productName }: OrderItem): string {
  return `${formatInteger(quantity)} × ${productName}`;
}

export function formatCourierSummary(order: Order, shopName: string): string {
  const labels = translate('orders.courier', { returnObjects: true });
  const fields: [label: string, value: string | null | undefined][] = [
    [labels.sender, shopName],
    [labels.code, order.code],
    [labels.trackingNumber, order.trackingNumber],
    [labels.recipient, order.customerName],
    [labels.phone, order.phone],
    [labels.address, order.address],
    [labels.items, order.items.map(formatItem).join('; ')],
    [labels.note, order.note],
    [labels.cod, formatMoney(calculateOrderTotals(order).cod)],
  ];
  return fields
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}
