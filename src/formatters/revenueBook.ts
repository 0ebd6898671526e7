import { object, type ObjectSchema } from 'yup';

import { addDays, formatDate, getDay, type Day } from '../domain/calendar';
import { createTextSchema } from '../domain/fieldSchemas';
import { MAX_NAME_LENGTH, MAX_REFERENCE_LENGTH, MAX_TEXT_LENGTH } from '../domain/limits';
import { sumAmounts } from '../domain/money';
import { getOrderRevenue, type CompletedOrder } from '../domain/orders/revenue';
import { getPeriodRange, type YearPeriod } from '../domain/tax/period';
import type { PeriodOrders, TaxFigures, TaxForm } from '../domain/tax/taxForm';
import type { RevenueBookHeader } from '../domain/tax/types';
import { compareText, normalizeText } from '../domain/text';
import type { Worksheet } from '../domain/Worksheet';
import { translate } from '../locales/i18n';
import { formatPeriod } from './taxFormat';

export interface RevenueBookContent extends YearPeriod {
  readonly orders: readonly CompletedOrder[];
  /** Revenue without orders: what the owner added, or the whole of a manual figure. */
  readonly otherRevenue: number;
}

export const revenueBookHeaderSchema: ObjectSchema<RevenueBookHeader> = object({
  householdName: createTextSchema(MAX_NAME_LENGTH),
  address: createTextSchema(MAX_TEXT_LENGTH),
  taxCode: createTextSchema(MAX_REFERENCE_LENGTH),
  businessLocation: createTextSchema(MAX_TEXT_LENGTH),
});

export function normalizeRevenueBookHeader(header: RevenueBookHeader): RevenueBookHeader {
  return {
    householdName: normalizeText(header.householdName),
    address: normalizeText(header.address),
    taxCode: normalizeText(header.taxCode),
    businessLocation: normalizeText(header.businessLocation),
  };
}

/** The content adds up to the revenue on screen, so a manual figure has no order rows. */
export function selectRevenueBookContent(
  { year, period, revenueSource }: TaxForm,
  orders: PeriodOrders,
  figures: TaxFigures,
): RevenueBookContent {
  if (revenueSource === 'manual')
    return { year, period, orders: [], otherRevenue: figures.input.revenue };
  return { year, period, orders: orders.completedOrders, otherRevenue: figures.otherRevenue };
}

export function calculateRevenueBookTotal(content: RevenueBookContent): number {
  return sumAmounts(content.orders, getOrderRevenue) + content.otherRevenue;
}

/** Lays the period's revenue out as form S1a-HKD. */
export function createRevenueBook(
  content: RevenueBookContent,
  header: RevenueBookHeader,
  today: Day,
): Worksheet {
  const labels = translate('tax.revenueBook', { returnObjects: true });
  const channelLabels = translate('orders.channels', { returnObjects: true });
  const orderRows = [...content.orders]
    .sort((left, right) => compareText(left.completedAt, right.completedAt))
    .map((order) => [
      formatDate(getDay(order.completedAt)),
      `${order.customerName} - ${order.code} (${channelLabels[order.channel]})`,
      getOrderRevenue(order),
    ]);
  const lastDay = addDays(getDay(getPeriodRange(content).end), -1);
  const otherRow = [
    formatDate(lastDay < today ? lastDay : today),
    labels.otherRevenue,
    content.otherRevenue,
  ];
  const [year, month, day] = today.split('-');
  return {
    name: labels.formCode,
    columnWidths: [22, 56, 32],
    rows: [
      [`${labels.fields.householdName}:`, header.householdName, labels.formName],
      [`${labels.fields.address}:`, header.address, labels.formSource],
      [`${labels.fields.taxCode}:`, header.taxCode],
      [],
      ['', labels.title],
      [`${labels.fields.businessLocation}:`, header.businessLocation],
      [`${labels.period}:`, formatPeriod(content)],
      [`${labels.unit}:`, labels.unitName],
      [],
      labels.columns,
      ...orderRows,
      ...(content.otherRevenue > 0 ? [otherRow] : []),
      ['', labels.total, calculateRevenueBookTotal(content)],
      [],
      ['', '', translate('tax.revenueBook.signedOn', { day, month, year })],
      ['', '', labels.signer],
      ['', '', labels.signature],
    ],
  };
}
