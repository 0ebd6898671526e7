import { UserFacingError } from '../../UserFacingError';
import type { MarketplaceChannel } from '../types';
import type { ExportRow, TableFormat } from './TableFormat';

const LONG_NUMBER = /^\d{18,}$/;
/** A spreadsheet keeps 15 digits of a number, and writes zeros for the rest. */
const ROUNDED_ID = /^\d{15}0{3,}$/;
/** One real id in a thousand ends in 000. */
const MAX_NATURAL_SHARE = 0.1;

export function assertUnroundedIds(rows: readonly ExportRow[]): void {
  const ids = [...new Set(rows.map((row) => row.externalId))].filter((id) => LONG_NUMBER.test(id));
  const roundedIds = ids.filter((id) => ROUNDED_ID.test(id));
  const [value] = roundedIds;
  const isFrequent = roundedIds.length > 1 && roundedIds.length > ids.length * MAX_NATURAL_SHARE;
  if (value !== undefined && (isFrequent || roundedIds.length === ids.length)) {
    throw new UserFacingError('orderImport.skip.roundedId', { value });
  }
}

/** Throws `UserFacingError` unless `tables` are all of one platform. */
export function requireChannel(
  tables: readonly { readonly format: TableFormat }[],
): MarketplaceChannel {
  const [channel, otherChannel] = new Set(tables.map(({ format }) => format.channel));
  if (channel === undefined) throw new UserFacingError('orderImport.errors.unknownFormat');
  if (otherChannel !== undefined) throw new UserFacingError('orderImport.errors.mixedPlatforms');
  return channel;
}
