import type { Instant } from '../calendar';
import { fillCustomer } from './customer';
import { assertWithinLimits, mergeVersions, subtractReturns } from './platformVersion';
import type { ExportedCustomer, ExportedOrder, PlatformVersion } from './types';

/** Throws `UserFacingError` when the order is past a limit. */
export function createExportedOrder(
  externalId: string,
  createdAt: Instant,
  customer: ExportedCustomer,
  platformVersion: PlatformVersion,
): ExportedOrder {
  assertWithinLimits(platformVersion);
  const { status, items, discount } = subtractReturns(platformVersion);
  return {
    externalId,
    status,
    items,
    discount,
    createdAt,
    completedAt: status === 'completed' ? (platformVersion.completedAt ?? createdAt) : null,
    trackingNumber: platformVersion.trackingNumber,
    platformVersion,
    ...customer,
  };
}

/** Combines what two exports say about one order. */
export function mergeExportedOrders(left: ExportedOrder, right: ExportedOrder): ExportedOrder {
  // A date that lost its time is the earlier one.
  const createdAt = left.createdAt > right.createdAt ? left.createdAt : right.createdAt;
  const platformVersion = mergeVersions(left.platformVersion, right.platformVersion);
  return createExportedOrder(
    left.externalId,
    createdAt,
    fillCustomer(left, right),
    platformVersion,
  );
}
