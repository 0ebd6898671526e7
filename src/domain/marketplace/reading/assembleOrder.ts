import { MAX_NAME_LENGTH, MAX_REFERENCE_LENGTH, MAX_TEXT_LENGTH } from '../../limits';
import { groupBy } from '../../lists';
import { addAmounts } from '../../money';
import { isValidPhone, normalizePhone } from '../../phone';
import { normalizeText, truncateText } from '../../text';
import { UserFacingError } from '../../UserFacingError';
import { createExportedOrder, mergeExportedOrders } from '../createExportedOrder';
import { isMasked } from '../customer';
import { combineLines, compareStatuses } from '../platformVersion';
import type { ExportedCustomer, ExportedOrder, MarketplaceChannel, PlatformLine } from '../types';
import { SCIENTIFIC_NOTATION } from './cellNumbers';
import { DEFAULT_CUSTOMER_NAMES, type OrderColumn, type OrderRow } from './orderFormats';
import type { OrderLine } from './readOrderLine';
import { getCell } from './TableFormat';

function readName(row: OrderRow, column: OrderColumn): string {
  const text = getCell(row, column);
  return isMasked(text) ? '' : truncateText(normalizeText(text), MAX_NAME_LENGTH);
}

function readCustomer(row: OrderRow, channel: MarketplaceChannel): ExportedCustomer {
  const buyerUsername = readName(row, 'username');
  const phone = getCell(row, 'phone');
  const address = [getCell(row, 'address'), getCell(row, 'province')].filter(Boolean).join(', ');
  return {
    customerName: readName(row, 'recipient') || buyerUsername || DEFAULT_CUSTOMER_NAMES[channel],
    phone: !isMasked(phone) && isValidPhone(phone) ? normalizePhone(phone) : null,
    address: truncateText(normalizeText(address), MAX_TEXT_LENGTH),
    ...(buyerUsername !== '' && { buyerUsername }),
  };
}

/** A repeated row comes from overlapping exports, of which the later one can add a return. */
function listDistinctLines(orderLines: readonly OrderLine[]): PlatformLine[] {
  const repeats = groupBy(orderLines, ({ row, line }) =>
    [line.productName, getCell(row, 'sku'), line.quantity, line.unitPrice, line.discount].join(
      '\n',
    ),
  );
  return [...repeats.values()].flatMap((group) =>
    combineLines(
      group.map(({ line }) => line),
      Math.max,
    ),
  );
}

/** `orderLines` have one status and come from one table. */
function assembleVersion(
  orderLines: readonly OrderLine[],
  channel: MarketplaceChannel,
): ExportedOrder {
  const { row, line, status, createdAt } = orderLines[0] as OrderLine;
  // A spreadsheet can round a long tracking number, which is then of no use.
  const trackingNumber = getCell(row, 'trackingNumber').replace(SCIENTIFIC_NOTATION, '');
  const completionTimes = orderLines.map(({ completedAt }) => completedAt ?? '').sort();
  return createExportedOrder(row.externalId, createdAt, readCustomer(row, channel), {
    status,
    lines:
      orderLines.length === 1 ? [line] : combineLines(listDistinctLines(orderLines), addAmounts),
    orderDiscount: Math.max(...orderLines.map(({ orderDiscount }) => orderDiscount)),
    completedAt: completionTimes.at(-1) || null,
    trackingNumber: truncateText(trackingNumber, MAX_REFERENCE_LENGTH),
  });
}

/** Each table is an export of its own, whose other columns can spell a repeated row differently. */
function mergeTables(orderLines: readonly OrderLine[], channel: MarketplaceChannel): ExportedOrder {
  return [...groupBy(orderLines, ({ row }) => row.columnIndexes).values()]
    .map((tableLines) => assembleVersion(tableLines, channel))
    .reduce(mergeExportedOrders);
}

/** Combines the rows of one order. Throws `UserFacingError` with the reason to skip it. */
export function assembleOrder(
  orderLines: readonly OrderLine[],
  channel: MarketplaceChannel,
): ExportedOrder {
  const versions = [...groupBy(orderLines, ({ status }) => status).values()]
    .map((group) => mergeTables(group, channel))
    .sort((left, right) =>
      compareStatuses(right.platformVersion.status, left.platformVersion.status),
    );
  // Overlapping exports repeat each line. Otherwise the platform cancelled a part of the order.
  return versions.reduce((latest, earlier) => {
    const merged = mergeExportedOrders(latest, earlier);
    if (merged.platformVersion.lines.length > latest.platformVersion.lines.length) {
      throw new UserFacingError('orderImport.skip.mixedStatuses');
    }
    return merged;
  });
}
