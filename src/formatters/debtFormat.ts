import { countDaysBetween, formatDate, getTimeOfDay, type Day } from '../domain/calendar';
import { getSignedAmount } from '../domain/debts/balance';
import { isBackDated, type AccountEntry, type DebtEntry } from '../domain/debts/types';
import { formatInteger, formatMoney } from '../domain/money';
import { translate } from '../locales/i18n';

export function formatSignedAmount(entry: Pick<DebtEntry, 'type' | 'amount'>): string {
  const signedAmount = getSignedAmount(entry);
  return (signedAmount > 0 ? '+' : '') + formatMoney(signedAmount);
}

export function formatEntryTime(entry: AccountEntry): string {
  return isBackDated(entry) ? translate('debts.detail.backDated') : getTimeOfDay(entry.occurredAt);
}

export function formatBalance(balance: number): string {
  if (balance === 0) return translate('debts.balance.settled');
  const amount = formatMoney(Math.abs(balance));
  return translate(balance > 0 ? 'debts.balance.owed' : 'debts.balance.overpaid', { amount });
}

export function formatDueDay(dueDay: Day, today: Day): string {
  const overdueDayCount = countDaysBetween(dueDay, today);
  if (overdueDayCount < 0) return translate('debts.due.upcoming', { date: formatDate(dueDay) });
  if (overdueDayCount === 0) return translate('debts.due.today');
  return translate('debts.due.overdue', { dayCount: formatInteger(overdueDayCount) });
}
