import { countDaysBetween, getDay, type Day, type Instant } from '../calendar';
import { listRecords } from '../ledger/records';
import { hasChangedSince } from '../ledger/statistics';
import type { Ledger } from '../ledger/types';
import { listOrders } from '../orders/lookup';

const REMINDER_INTERVAL_DAYS = 7;

function findFirstUse(ledger: Ledger): Instant | undefined {
  const oldestOrder = listOrders(ledger.orders).at(-1);
  const records = [...listRecords(ledger.customers), ...(oldestOrder ? [oldestOrder] : [])];
  return records.reduce<Instant | undefined>(
    (first, { createdAt }) => (first === undefined || createdAt < first ? createdAt : first),
    undefined,
  );
}

function isRecent(instant: Instant | undefined, today: Day): boolean {
  if (instant === undefined) return false;
  // The absolute value keeps an instant from a clock that was ahead from muting the reminder.
  return Math.abs(countDaysBetween(getDay(instant), today)) < REMINDER_INTERVAL_DAYS;
}

/** Due when records have changed and no backup or dismissal falls within the last seven days. */
export function isBackupReminderDue(ledger: Ledger, today: Day): boolean {
  const { lastBackupAt, backupReminderDismissedAt } = ledger.settings;
  if (isRecent(backupReminderDismissedAt, today) || isRecent(lastBackupAt, today)) return false;
  if (lastBackupAt !== undefined) {
    return getDay(lastBackupAt) > today || hasChangedSince(ledger, lastBackupAt);
  }
  const firstUse = findFirstUse(ledger);
  return firstUse !== undefined && !isRecent(firstUse, today);
}
