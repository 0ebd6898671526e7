import { estimateBackupBytes } from '../../backup/estimateBackupBytes';
import { formatDate, getDay, getDayRange, type Day, type Instant } from '../../calendar';
import { COLLECTION_NAMES } from '../../ledger/collections';
import { EMPTY_LEDGER } from '../../ledger/ledger';
import type { Ledger } from '../../ledger/types';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '../../limits';
import { formatInteger, sumAmounts } from '../../money';
import type { SlicedTask } from '../../SlicedTask';
import { UserFacingError } from '../../UserFacingError';
import type { PlatformExport } from '../types';
import { countExportRecords } from './importSummary';

/** A year of monthly order and income files from both platforms is 48. */
const MAX_FILE_COUNT = 50;
/** Orders and payouts of one import, which are all in memory until it is saved. */
const MAX_RECORD_COUNT = 50_000;

export function assertFileCount(fileCount: number): void {
  if (fileCount > MAX_FILE_COUNT)
    throw new UserFacingError('orderImport.errors.tooManyFiles', { limit: MAX_FILE_COUNT });
}

export function assertRecordCount(exports: readonly PlatformExport[]): void {
  if (sumAmounts(exports, countExportRecords) > MAX_RECORD_COUNT) {
    throw new UserFacingError('orderImport.errors.tooManyRecords', {
      limit: formatInteger(MAX_RECORD_COUNT),
    });
  }
}

function findFutureDay(content: PlatformExport, today: Day): Day | undefined {
  if ('payouts' in content) return content.payouts.find(({ day }) => day > today)?.day;
  const { end } = getDayRange(today);
  const order = content.orders.find(
    ({ createdAt, completedAt }) => createdAt >= end || (completedAt ?? '') >= end,
  );
  return order && getDay(order.completedAt ?? order.createdAt);
}

/** A future date means a swapped day and month, or a wrong clock. Either would misplace revenue. */
export function assertNoFutureDay(content: PlatformExport, now: Instant): void {
  const day = findFutureDay(content, getDay(now));
  if (day !== undefined)
    throw new UserFacingError('orderImport.errors.futureDate', { date: formatDate(day) });
}

export function* assertBackupFits(ledger: Ledger): SlicedTask<void> {
  // The estimate caches each group's size, so measuring them one by one spreads its work.
  for (const name of COLLECTION_NAMES) {
    for (const [groupKey, group] of ledger[name]) {
      estimateBackupBytes({ ...EMPTY_LEDGER, [name]: new Map([[groupKey, group]]) });
      yield 1;
    }
  }
  if (estimateBackupBytes(ledger) > MAX_BACKUP_BYTES) {
    const limit = MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE;
    throw new UserFacingError('orderImport.errors.ledgerTooLarge', { limit });
  }
}
