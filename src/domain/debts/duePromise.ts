import { assertValidDay } from '../assertions';
import { getDay, type Day, type Instant } from '../calendar';
import { UserFacingError } from '../UserFacingError';
import { calculateHistory } from './history';
import type { AccountEntry, DuePromise } from './types';

// Every list of entries here is oldest first.

type Entries = readonly AccountEntry[];

/** Tells whether the balance reached 0 after the last debt that the promise covers. */
function isPromiseKept(entries: Entries, promisedAt: Instant): boolean {
  const debts = entries.filter(({ type }) => type !== 'payment');
  const lastCoveredDebt =
    debts.filter(({ occurredAt }) => occurredAt <= promisedAt).at(-1) ?? debts[0];
  if (lastCoveredDebt === undefined) return true;
  return calculateHistory(entries)
    .slice(entries.indexOf(lastCoveredDebt))
    .some(({ balanceAfter }) => balanceAfter <= 0);
}

/** Returns when the balance last rose above 0, the earliest that an open promise can be from. */
function findOwingSince(entries: Entries): Instant | undefined {
  const settledIndex = calculateHistory(entries)
    .map(({ balanceAfter }) => balanceAfter <= 0)
    .lastIndexOf(true);
  return (entries[settledIndex + 1] ?? entries.at(-1))?.occurredAt;
}

export function removePromise<Account extends DuePromise>(account: Account): Account {
  const { dueDay, promisedAt, settledDueDay, ...fields } = account;
  return fields as Account;
}

/** A null `dueDay` clears the promise. */
export function setPromise<Account extends DuePromise>(
  account: Account,
  dueDay: Day | null,
  now: Instant,
): Account {
  if (dueDay === null) return removePromise(account);
  assertValidDay(dueDay);
  if (dueDay < getDay(now)) throw new UserFacingError('debts.errors.dueDayPast');
  return { ...removePromise(account), dueDay, promisedAt: now };
}

/** Sets the due day aside once its debts are paid. Returns `account` itself otherwise. */
export function settlePromise<Account extends DuePromise>(
  account: Account,
  previousEntries: Entries,
  entries: Entries,
): Account {
  if (account.dueDay === undefined) return account;
  const promisedAt = account.promisedAt ?? findOwingSince(previousEntries);
  if (promisedAt === undefined) return removePromise(account);
  if (!isPromiseKept(entries, promisedAt)) return account;
  return { ...removePromise(account), promisedAt, settledDueDay: account.dueDay };
}

/** Brings the due day back when a correction shows that its debts were not paid. */
function reopenPromise<Account extends DuePromise>(
  account: Account,
  previousEntries: Entries,
  entries: Entries,
): Account {
  const { promisedAt, settledDueDay } = account;
  if (promisedAt === undefined || settledDueDay === undefined) return account;
  const isReopened =
    isPromiseKept(previousEntries, promisedAt) && !isPromiseKept(entries, promisedAt);
  return isReopened ? { ...removePromise(account), promisedAt, dueDay: settledDueDay } : account;
}

/** Settles or reopens the promise after the history changed from `previousEntries` to `entries`. */
export function updatePromise<Account extends DuePromise>(
  account: Account,
  previousEntries: Entries,
  entries: Entries,
): Account {
  return account.dueDay === undefined
    ? reopenPromise(account, previousEntries, entries)
    : settlePromise(account, previousEntries, entries);
}
