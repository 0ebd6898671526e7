import { countDaysBetween, getDay, type Day, type Instant } from '../calendar';
import { listRecords } from '../ledger/records';
import { updateSettings } from '../ledger/settings';
import { hasRecords } from '../ledger/statistics';
import type { Ledger, LedgerChange } from '../ledger/types';

const REMINDER_INTERVAL_DAYS = 7;

/** A backup file that went to the share sheet, which does not report whether it was sent. */
export interface SharedBackup {
  readonly exportedAt: Instant;
  readonly revision: number;
}

interface Usage {
  readonly today: Day;
  readonly revision: number;
  /** When this installation first held a record. */
  readonly firstUsedAt: Instant | undefined;
}

function isRecent(instant: Instant | undefined, today: Day): boolean {
  if (instant === undefined) return false;
  // The absolute value keeps an instant from a clock that was ahead from muting the reminder.
  return Math.abs(countDaysBetween(getDay(instant), today)) < REMINDER_INTERVAL_DAYS;
}

/** A customer dates a ledger that is older than `firstUsedAt`. An imported order's date does not. */
function isPastFirstWeek(ledger: Ledger, { today, firstUsedAt }: Usage): boolean {
  if (firstUsedAt !== undefined && !isRecent(firstUsedAt, today)) return true;
  return listRecords(ledger.customers).some(({ createdAt }) => !isRecent(createdAt, today));
}

/** Due when the ledger has changed and no backup or dismissal falls within the last seven days. */
export function isBackupReminderDue(ledger: Ledger, usage: Usage): boolean {
  const { lastBackupAt, lastBackupRevision, backupReminderDismissedAt } = ledger.settings;
  const isMuted = [lastBackupAt, backupReminderDismissedAt].some((at) => isRecent(at, usage.today));
  if (isMuted || !hasRecords(ledger)) return false;
  if (lastBackupAt === undefined) return isPastFirstWeek(ledger, usage);
  return usage.revision !== lastBackupRevision;
}

/** Records the owner's confirmation that the file was sent. */
export function confirmBackup(ledger: Ledger, backup: SharedBackup): LedgerChange[] {
  // This commit takes the next revision itself, and is no change to back up.
  const lastBackupRevision = backup.revision + 1;
  return updateSettings(ledger, { lastBackupAt: backup.exportedAt, lastBackupRevision });
}
