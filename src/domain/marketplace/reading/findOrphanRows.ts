import { groupBy } from '../../lists';
import { isCellDate } from './cellDates';
import type { OrderRow } from './orderFormats';
import { hasId } from './rowErrors';
import { getCell } from './TableFormat';

/** An unlabelled total has amounts and no product, and is the last row. */
function isProductRow(row: OrderRow, isLastRow: boolean): boolean {
  const hasName = getCell(row, 'productName') !== '' || getCell(row, 'variation') !== '';
  const hasQuantityOrPrice = getCell(row, 'quantity') !== '' || getCell(row, 'unitPrice') !== '';
  return hasQuantityOrPrice && (hasName || !isLastRow);
}

/**
 * Maps an order's id to a product row that has no id and may be a part of that order: the order
 * that was created at the row's time or, when the row has no time, the order above it.
 */
export function findOrphanRows(rows: readonly OrderRow[]): Map<string, OrderRow> {
  const orphansById = new Map<string, OrderRow>();
  const datedOrphans: OrderRow[] = [];
  let previousId = '';
  rows.forEach((row, index) => {
    if (hasId(row)) previousId = row.externalId;
    if (hasId(row) || !isProductRow(row, index === rows.length - 1)) return;
    if (isCellDate(getCell(row, 'createdAt'))) datedOrphans.push(row);
    else orphansById.set(previousId, row);
  });

  const orphansByTime = groupBy(datedOrphans, (row) => getCell(row, 'createdAt'));
  for (const row of rows) {
    const orphan = orphansByTime.get(getCell(row, 'createdAt'))?.[0];
    if (orphan) orphansById.set(row.externalId, orphan);
  }
  return orphansById;
}
