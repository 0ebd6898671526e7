import { sumAmounts } from '../../money';
import type { Order } from '../../orders/types';
import { compareItems, compareStatuses, ignoreReturns, subtractReturns } from '../platformVersion';
import type { PlatformLine, PlatformVersion } from '../types';
import { hasSameItems, toPlatformLines } from './orderAmounts';

// Format 1 stored no platform version, so the order itself is the only trace of earlier files.

export function isFormat1Import(order: Order): boolean {
  return order.externalId !== undefined && order.platformVersion === undefined;
}

/** True when neither the owner nor a second import has changed the order. */
function isAsImported({ statusChanges, updatedAt }: Order): boolean {
  return statusChanges.length === 1 && statusChanges[0]?.at === updatedAt;
}

/** A file that has the order still open is older than the one that completed or cancelled it. */
export function isOlderThanOrder(version: PlatformVersion, order: Order): boolean {
  return version.status !== 'completed' && compareStatuses(version.status, order.status) < 0;
}

function findLine(lines: readonly PlatformLine[], line: PlatformLine): PlatformLine | undefined {
  return lines.find((candidate) => compareItems(candidate, line) === 0);
}

/** Adds the order's lines that a filtered file lacks. Returns `version` itself when it lacks none. */
export function addMissingLines(version: PlatformVersion, order: Order): PlatformVersion {
  const orderLines = toPlatformLines(order.items);
  const [firstMissing, ...otherMissing] = orderLines.filter(
    (line) => !findLine(version.lines, line),
  );
  const hasNewLine = version.lines.some(
    (line) => line.returnedQuantity < line.quantity && !findLine(orderLines, line),
  );
  // A missing line beside a new one can be one line that the owner edited.
  if (firstMissing === undefined || (hasNewLine && !isAsImported(order))) return version;
  const addLines = (discount: number): PlatformVersion => ({
    ...version,
    lines: [...version.lines, { ...firstMissing, discount }, ...otherMissing].sort(compareItems),
  });

  // The missing lines have whatever discount the file does not explain.
  const net = subtractReturns(addLines(0));
  const sharedLines = version.lines.filter((line) => findLine(orderLines, line));
  const explainedDiscount = hasSameItems(order, net)
    ? net.discount
    : version.orderDiscount + sumAmounts(sharedLines, (line) => line.discount);
  return addLines(Math.max(order.discount - explainedDiscount, 0));
}

/** True when `version` can replace the order's amounts and undo neither an edit nor a return. */
export function canReplaceAmounts(version: PlatformVersion, order: Order): boolean {
  if (!isAsImported(order)) return false;
  const net = subtractReturns(version);
  if (hasSameItems(order, net) && net.discount > 0) return true;
  const isOpen = order.status === 'pending' || order.status === 'shipping';
  const coversOrder = toPlatformLines(order.items).every(
    (line) => (findLine(version.lines, line)?.quantity ?? 0) >= line.quantity,
  );
  return isOpen && coversOrder && ignoreReturns(version).discount >= order.discount;
}
