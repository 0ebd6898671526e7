import type { Instant } from '../../calendar';
import type { CommandContext } from '../../ledger/types';
import { moveOrderToStatus } from '../../orders/statusTransitions';
import type { Order } from '../../orders/types';
import { fillCustomer } from '../customer';
import {
  assertWithinLimits,
  hasReturns,
  ignoreReturns,
  mergeVersions,
  subtractReturns,
} from '../platformVersion';
import type { ExportedOrder, PlatformVersion } from '../types';
import { findConflict, type OrderConflict } from './findConflict';
import {
  addMissingLines,
  canReplaceAmounts,
  isFormat1Import,
  isOlderThanOrder,
} from './format1Orders';
import { hasSameAmounts, replaceGoods } from './orderAmounts';
import { decideStatus, isCompletedByOwner } from './statusRules';

export interface MergeResult {
  /** The given order itself when there is nothing to store. */
  readonly order: Order;
  /** False when nothing that the owner can see has changed. */
  readonly isUpdated: boolean;
  readonly conflict?: OrderConflict;
}

function canFollowAmounts(order: Order, version: PlatformVersion): boolean {
  const previous = order.platformVersion;
  if (previous && hasSameAmounts(order, subtractReturns(previous))) return true;
  // After a known return, the amounts as placed mean that the owner has put it back.
  if (!(previous && hasReturns(previous)) && hasSameAmounts(order, ignoreReturns(version)))
    return true;
  return isFormat1Import(order) && canReplaceAmounts(version, order);
}

function mergeCompletedAt(order: Order, { completedAt }: PlatformVersion): Order {
  if (order.completedAt === null || completedAt === null || order.isCompletedAtCorrected)
    return order;
  // The moment at which the owner tapped "completed" only approximates the platform's time.
  const isMoreAccurate = completedAt > order.completedAt || isCompletedByOwner(order);
  return isMoreAccurate && completedAt !== order.completedAt ? { ...order, completedAt } : order;
}

/** Applies the platform's amounts and status wherever the owner has not changed them. */
function mergeProgress(
  order: Order,
  version: PlatformVersion,
  createdAt: Instant,
  context: CommandContext,
): Order {
  const net = subtractReturns(version);
  const followsAmounts = !hasSameAmounts(order, net) && canFollowAmounts(order, version);
  const merged = followsAmounts ? replaceGoods(order, net, context) : order;
  const previousStatus = order.platformVersion && subtractReturns(order.platformVersion).status;
  return decideStatus(order, previousStatus, net.status) === 'follow'
    ? moveOrderToStatus(merged, net.status, context, version.completedAt ?? createdAt)
    : mergeCompletedAt(merged, version);
}

function mergeTrackingNumber(order: Order, { trackingNumber }: PlatformVersion): Order {
  const isEdited = (order.trackingNumber ?? '') !== (order.platformVersion?.trackingNumber ?? '');
  if (isEdited || trackingNumber === '' || trackingNumber === order.trackingNumber) return order;
  return { ...order, trackingNumber };
}

function mergeIdentity(order: Order, exported: ExportedOrder): Order {
  const fields = { externalId: exported.externalId, ...fillCustomer(order, exported) };
  const isSame = Object.entries(fields).every(
    ([name, value]) => order[name as keyof Order] === value,
  );
  return isSame ? order : { ...order, ...fields };
}

/** Applies a file's version of an order. docs/order-import.md gives the rules. */
export function mergeOrder(
  order: Order,
  exported: ExportedOrder,
  isLocked: boolean,
  context: CommandContext,
): MergeResult {
  const previous = order.platformVersion;
  const known = previous
    ? mergeVersions(previous, exported.platformVersion)
    : exported.platformVersion;
  const version = isFormat1Import(order) ? addMissingLines(known, order) : known;
  assertWithinLimits(version);
  const isNewVersion = JSON.stringify(known) !== JSON.stringify(previous);
  const isOutdated = isFormat1Import(order) && isOlderThanOrder(version, order);
  const isFiltered = version !== known;

  let merged =
    isLocked || isOutdated ? order : mergeProgress(order, version, exported.createdAt, context);
  merged = mergeTrackingNumber(merged, version);
  if (isNewVersion) merged = mergeIdentity(merged, exported);
  const isUpdated = merged !== order;
  if (isUpdated) merged = { ...merged, updatedAt: context.now };
  // Later imports would mistake what such a file lacks for the owner's edits.
  if (isNewVersion && !isOutdated && !isFiltered) merged = { ...merged, platformVersion: known };

  const conflict = isOutdated
    ? undefined
    : findConflict(merged, version, exported.createdAt, isLocked, context);
  return { order: merged, isUpdated, conflict };
}
