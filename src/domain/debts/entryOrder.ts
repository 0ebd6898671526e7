import {
  addMilliseconds,
  getDay,
  getDayRange,
  getLastInstantOfDay,
  isInRange,
  type Instant,
} from '../calendar';
import { compareText } from '../text';
import { calculateHistory, type HistoryLine } from './history';
import type { AccountEntry } from './types';

/** The order of a history: oldest first. */
export function compareEntries(left: AccountEntry, right: AccountEntry): number {
  return (
    compareText(left.occurredAt, right.occurredAt) ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

/** Returns the first of a day's entries that `entry` must precede. */
function findSuccessor(
  entry: AccountEntry,
  dayLines: readonly HistoryLine<AccountEntry>[],
): AccountEntry | undefined {
  if (entry.type === 'payment') return undefined;
  if (entry.type === 'opening') return dayLines[0]?.entry;
  return dayLines.find((line) => line.entry.type === 'payment' && line.balanceAfter < 0)?.entry;
}

/**
 * The owner picks a day but no time, so this sets the time of a back-dated entry. It follows the
 * entries already on its day, except that an opening balance leads them, and a debt precedes a
 * payment that would otherwise show as an overpayment. `otherEntries` is oldest first.
 */
export function setTimeWithinDay<Entry extends AccountEntry>(
  entry: Entry,
  otherEntries: readonly AccountEntry[],
  now: Instant,
): Entry {
  const day = getDay(entry.occurredAt);
  const range = getDayRange(day);
  const dayLines = calculateHistory(otherEntries).filter((line) =>
    isInRange(line.entry.occurredAt, range),
  );
  const successor = findSuccessor(entry, dayLines);
  if (successor) {
    const justBefore = addMilliseconds(successor.occurredAt, -1);
    return { ...entry, occurredAt: justBefore < range.start ? range.start : justBefore };
  }
  const lastEntry = dayLines.at(-1)?.entry;
  if (lastEntry === undefined || lastEntry.occurredAt < entry.occurredAt) return entry;
  const justAfter = addMilliseconds(lastEntry.occurredAt, 1);
  const latestAllowed = day === getDay(now) ? now : getLastInstantOfDay(day);
  return { ...entry, occurredAt: justAfter > latestAllowed ? latestAllowed : justAfter };
}
