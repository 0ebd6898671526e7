import { addDays, getDay, getStartOfDay, type Day } from '../../calendar';
import { createIncrementalFilter } from '../../incremental';
import type { Ledger } from '../../ledger/types';
import { getDebtOverview } from '../overview';
import type { Customer, CustomerSummary } from '../types';

/** A debtor without a promised day is inactive after this many days without an entry. */
export const INACTIVE_DAY_COUNT = 30;
/** After a reminder, the customer is left out of the count for this many days. */
const REMINDER_INTERVAL_DAY_COUNT = 7;

function createReminderMatcher(today: Day): (summary: CustomerSummary) => boolean {
  const inactivityCutoff = getStartOfDay(addDays(today, 1 - INACTIVE_DAY_COUNT));
  return ({ balance, lastEntryAt, customer: { dueDay } }) =>
    balance > 0 &&
    (dueDay === undefined ? (lastEntryAt ?? '') < inactivityCutoff : dueDay <= today);
}

/**
 * Returns the debtors who are due or overdue, then the inactive ones, each by balance. A reminder
 * does not change the order, so that no row moves while the owner goes down the list.
 */
export function listCustomersToRemind(ledger: Ledger, today: Day): CustomerSummary[] {
  const needsReminder = createReminderMatcher(today);
  const dueDebtors: CustomerSummary[] = [];
  const silentDebtors: CustomerSummary[] = [];
  for (const summary of getDebtOverview(ledger).debtorSummaries) {
    if (!needsReminder(summary)) continue;
    (summary.customer.dueDay === undefined ? silentDebtors : dueDebtors).push(summary);
  }
  return dueDebtors.concat(silentDebtors);
}

/** A reminder that was sent before a promised day does not count once that day has come. */
export function isRecentlyReminded({ lastRemindedAt, dueDay }: Customer, today: Day): boolean {
  if (lastRemindedAt === undefined) return false;
  const remindedDay = getDay(lastRemindedAt);
  const hasFallenDueSince = dueDay !== undefined && remindedDay < dueDay && dueDay <= today;
  return !hasFallenDueSince && remindedDay > addDays(today, -REMINDER_INTERVAL_DAY_COUNT);
}

const selectUnreminded = createIncrementalFilter<CustomerSummary>((today) => {
  const needsReminder = createReminderMatcher(today);
  return (summary) => needsReminder(summary) && !isRecentlyReminded(summary.customer, today);
});

export function countCustomersToRemind(ledger: Ledger, today: Day): number {
  return selectUnreminded(getDebtOverview(ledger).unsortedSummaries, today).size;
}
