import { calculateCashTotals, isExpense, listCashRecords } from '../domain/cash/cashBook';
import type { MonthSpan } from '../domain/cash/months';
import type { Ledger } from '../domain/ledger/types';
import type { Worksheet } from '../domain/Worksheet';
import { translate } from '../locales/i18n';
import { createBookRows } from './bookRows';

export function createCashBookSheet(ledger: Ledger, span: MonthSpan): Worksheet {
  const labels = translate('cash.export', { returnObjects: true });
  const records = listCashRecords(ledger, span);
  const { revenue, spending } = calculateCashTotals(records);
  return {
    name: translate('cash.title'),
    columnWidths: [14, 60, 18, 18],
    rows: [
      labels.columns,
      ...createBookRows(records).map(({ record, day, description, amount }) =>
        isExpense(record) ? [{ day }, description, '', amount] : [{ day }, description, amount],
      ),
      ['', labels.total, revenue, spending],
      ['', translate('cash.difference'), revenue - spending],
    ],
  };
}
