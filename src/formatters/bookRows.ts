import type { Day } from '../domain/calendar';
import { mergeCashRecords, type CashRecord } from '../domain/cash/cashBook';
import { describeCashLine, describeCashRecord } from './cashFormat';

/** A row of an exported book. */
export interface BookRow {
  readonly day: Day;
  /** The voucher's number. Only an order has one. */
  readonly reference: string;
  readonly description: string;
  readonly amount: number;
}

function getRowKey({ source, day, id }: CashRecord): string {
  return `${source}/${source === 'credit' ? day : id}`;
}

/** Returns a row for each record, except that a day's credit sales share one. */
export function createBookRows(
  records: readonly CashRecord[],
): (BookRow & { record: CashRecord })[] {
  return mergeCashRecords(records, getRowKey).map((line) => {
    const [record] = line.records;
    const { title, detail } =
      record.source === 'credit' ? describeCashLine(line) : describeCashRecord(record);
    return {
      record,
      day: line.day,
      reference: record.source === 'orders' ? record.order.code : '',
      description: detail === '' ? title : `${title} - ${detail}`,
      amount: line.amount,
    };
  });
}
