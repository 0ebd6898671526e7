import type { Ledger } from '../domain/ledger/types';
import { formatInteger, formatMoney } from '../domain/money';
import { getCourierCod, sumCourierCod } from '../domain/orders/batch';
import { calculateLineTotal, calculateOrderTotals } from '../domain/orders/totals';
import type { Order, OrderItem } from '../domain/orders/types';
import { formatPhone } from '../domain/phone';
import { translate } from '../locales/i18n';

type TextField = readonly [label: string, value: string | null | undefined];

export function formatItem(item: Pick<OrderItem, 'quantity' | 'productName'>): string {
  return `${formatInteger(item.quantity)} × ${item.productName}`;
}

export function formatItems(order: Order): string {
  return order.items.map(formatItem).join('; ');
}

/** Marketplaces mask the recipient ("N*****A"), so the buyer's username says more. */
export function formatBuyerName({
  customerName,
  buyerUsername,
  externalId,
  channel,
}: Order): string {
  if (externalId === undefined || !customerName.includes('*')) return customerName;
  return (
    buyerUsername ??
    translate('orders.list.maskedBuyer', { channel: translate(`orders.channels.${channel}`) })
  );
}

/** Leaves out the fields that have no value. */
function formatFields(fields: readonly TextField[]): string {
  return fields
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

function formatOptionalMoney(amount: number): string | null {
  return amount === 0 ? null : formatMoney(amount);
}

function listParcelFields(ledger: Ledger, order: Order): TextField[] {
  const labels = translate('orders.courier', { returnObjects: true });
  return [
    [labels.code, order.code],
    [labels.trackingNumber, order.trackingNumber],
    [labels.recipient, order.customerName],
    [labels.phone, order.phone],
    [labels.address, order.address],
    [labels.items, formatItems(order)],
    [labels.note, order.note],
    [labels.cod, formatMoney(getCourierCod(ledger, order))],
  ];
}

/** Several orders share one sender line, and end with their COD total. */
export function formatCourierText(ledger: Ledger, orders: readonly Order[]): string {
  const sender: TextField = [translate('orders.courier.sender'), ledger.settings.shopName];
  const parcels = orders.map((order) => listParcelFields(ledger, order));
  if (parcels.length === 1) return formatFields([sender, ...parcels.flat()]);
  const total: TextField = [
    translate('orders.batch.codTotal', { orderCount: orders.length }),
    formatMoney(sumCourierCod(ledger, orders)),
  ];
  return [[sender], ...parcels, [total]].map(formatFields).filter(Boolean).join('\n\n');
}

/** Leaves out the note, which is written for the courier. */
export function formatBuyerConfirmation(ledger: Ledger, order: Order): string {
  const { shopName } = ledger.settings;
  const labels = translate('orders.courier', { returnObjects: true });
  const totalLabels = translate('orders.totals', { returnObjects: true });
  const { total } = calculateOrderTotals(order);
  const heading = translate(shopName ? 'orders.buyer.shopHeading' : 'orders.buyer.heading', {
    shopName,
    code: order.code,
  });
  const itemLines = order.items.map(
    (item) => `${formatItem(item)}: ${formatMoney(calculateLineTotal(item))}`,
  );
  const amounts = formatFields([
    [totalLabels.discount, formatOptionalMoney(order.discount)],
    [
      translate('orders.form.shippingFee'),
      order.shippingPaidBy === 'shop'
        ? translate('orders.buyer.freeShipping')
        : formatOptionalMoney(order.shippingFee),
    ],
    [totalLabels.total, formatMoney(total)],
    [totalLabels.prepaid, formatOptionalMoney(order.prepaid)],
    [translate('orders.buyer.dueOnDelivery'), formatMoney(getCourierCod(ledger, order))],
  ]);
  const delivery = formatFields([
    [labels.recipient, order.customerName],
    [labels.phone, formatPhone(order.phone ?? '')],
    [labels.address, order.address],
    [translate('couriers.label'), order.courier],
    [labels.trackingNumber, order.trackingNumber],
  ]);
  return [
    [heading, ...itemLines, amounts].join('\n'),
    delivery,
    translate('orders.buyer.closing'),
  ].join('\n\n');
}
