import { addDays, getDay, getStartOfDay, type Day } from '../../calendar';
import type { Ledger } from '../../ledger/types';
import { getDebtOverview } from '../overview';
import type { Customer, CustomerSummary } from '../types';

/** A debtor without a promised day is silent after this many days without an entry. */
export const SILENT_DAY_COUNT = 30;
/** After a reminder, the customer is left out of the count for this many days. */
const REMINDER_INTERVAL_DAY_COUNT = 7;

/**
 * Returns the debtors who are due or overdue, then the silent ones, each by balance. A reminder
 * does not change the order, so that no row moves while the owner goes down the list.
 */
export function listCustomersToRemind(ledger: Ledger, today: Day): CustomerSummary[] {
  const silenceEnd = getStartOfDay(addDays(today, 1 - SILENT_DAY_COUNT));
  const dueCustomers: CustomerSummary[] = [];
  const silentCustomers: CustomerSummary[] = [];
  for (const summary of getDebtOverview(ledger).debtorSummaries) {
    const { dueDay } = summary.customer;
    if (dueDay === undefined) {
      if ((summary.lastEntryAt ?? '') < silenceEnd) silentCustomers.push(summary);
    } else if (dueDay <= today) {
      dueCustomers.push(summary);
    }
  }
  return dueCustomers.concat(silentCustomers);
}

/** A reminder that was sent before a promised day does not count once that day has come. */
export function isRecentlyReminded({ lastRemindedAt, dueDay }: Customer, today: Day): boolean {
  if (lastRemindedAt === undefined) return false;
  const remindedDay = getDay(lastRemindedAt);
  const hasFallenDueSince = dueDay !== undefined && remindedDay < dueDay && dueDay <= today;
  return !hasFallenDueSince && remindedDay > addDays(today, -REMINDER_INTERVAL_DAY_COUNT);
}

export function countCustomersToRemind(ledger: Ledger, today: Day): number {
  return listCustomersToRemind(ledger, today).filter(
    ({ customer }) => !isRecentlyReminded(customer, today),
  ).length;
}
