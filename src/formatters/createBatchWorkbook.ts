import { getDay } from '../domain/calendar';
import type { Ledger } from '../domain/ledger/types';
import { getCourierCod, listPackingLines } from '../domain/orders/batch';
import { calculateGoodsValue } from '../domain/orders/totals';
import type { Order } from '../domain/orders/types';
import type { Worksheet } from '../domain/Worksheet';
import { translate } from '../locales/i18n';
import { formatItems } from './orderText';

/** The first worksheet has no title or total row, so that a courier's site can read it. */
export function createBatchWorkbook(ledger: Ledger, orders: readonly Order[]): Worksheet[] {
  const labels = translate('orders.batch.workbook', { returnObjects: true });
  const orderRows = orders.map((order) => [
    order.code,
    { day: getDay(order.createdAt) },
    order.customerName,
    order.phone ?? '',
    order.address,
    formatItems(order),
    calculateGoodsValue(order),
    getCourierCod(ledger, order),
    order.trackingNumber ?? '',
    order.note,
  ]);
  const packingRows = listPackingLines(orders).map((line) => [line.productName, line.quantity]);
  return [
    {
      name: labels.orderSheet,
      columnWidths: [10, 12, 24, 14, 48, 40, 14, 14, 20, 32],
      rows: [labels.orderColumns, ...orderRows],
    },
    {
      name: labels.packingSheet,
      columnWidths: [48, 10],
      rows: [labels.packingColumns, ...packingRows],
    },
  ];
}
