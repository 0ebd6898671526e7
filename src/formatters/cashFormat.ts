import { formatDate, getMonth, getYear, type Day, type Month } from '../domain/calendar';
import type { CashLine, CashRecord } from '../domain/cash/cashBook';
import type { CounterSale } from '../domain/cash/counterSales';
import type { SaleSpan } from '../domain/cash/types';
import { formatInteger, formatMoney } from '../domain/money';
import { translate } from '../locales/i18n';
import { formatMessage } from './formatMessage';

export interface CashDescription {
  readonly title: string;
  /** May be empty. */
  readonly detail: string;
}

// A book has thousands of rows, so their labels are translated once.
const SOURCE_LABELS = translate('cash.sources', { returnObjects: true });
const SPAN_LABELS = translate('cash.spans', { returnObjects: true });
const CHANNEL_LABELS = translate('orders.channels', { returnObjects: true });

export function formatMonth(month: Month): string {
  return translate('cash.month', { month: Number(month.slice(5)), year: getYear(month) });
}

function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns the day or the month that an entry covers, for use inside a sentence. */
export function formatEntryPeriod({ span, day }: { span?: SaleSpan; day: Day }): string {
  return span === 'month'
    ? formatMonth(getMonth(day)).toLowerCase()
    : translate('cash.day', { date: formatDate(day) });
}

function describeCounterSale({ entry, includedAmount }: CounterSale): CashDescription {
  const amounts = { total: formatInteger(entry.amount), included: formatInteger(includedAmount) };
  return {
    title: SOURCE_LABELS.counter,
    detail: joinDetails(
      entry.span && SPAN_LABELS[entry.span],
      includedAmount > 0 && translate('cash.includedAmount', amounts),
      entry.note,
    ),
  };
}

export function describeCashRecord(record: CashRecord): CashDescription {
  switch (record.source) {
    case 'counter':
      return describeCounterSale(record);
    case 'expenses':
      return {
        title: translate(`cash.categories.${record.category}`),
        detail: joinDetails(record.entry.note, record.hasVoucher && translate('cash.hasVoucher')),
      };
    case 'orders': {
      const { customerName, code, channel } = record.order;
      return {
        title: customerName,
        detail: joinDetails(code, CHANNEL_LABELS[channel]),
      };
    }
    case 'credit':
      return { title: SOURCE_LABELS.credit, detail: record.debt.note };
    default:
      return {
        title: SOURCE_LABELS[record.source],
        detail: formatMessage(record.description),
      };
  }
}

/** Describes a typed entry by itself, and a day's other records by their source and number. */
export function describeCashLine({ records }: CashLine): CashDescription {
  const [record] = records;
  if ('entry' in record || ('description' in record && records.length === 1)) {
    return describeCashRecord(record);
  }
  const countKey = 'description' in record ? 'other' : record.source;
  return {
    title: SOURCE_LABELS[record.source],
    detail: translate(`cash.recordCounts.${countKey}`, {
      recordCount: formatInteger(records.length),
    }),
  };
}

export function formatSignedMoney(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatMoney(amount)}`;
}
