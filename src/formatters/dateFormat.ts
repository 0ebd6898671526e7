import {
  countDaysBetween,
  formatDate,
  getDay,
  getTimeOfDay,
  getWeekdayIndex,
  type Day,
  type Instant,
} from '../domain/calendar';
import { translate } from '../locales/i18n';

function findRelativeName(day: Day, today: Day): string | null {
  const elapsedDayCount = countDaysBetween(day, today);
  if (elapsedDayCount === 0) return translate('common.today');
  return elapsedDayCount === 1 ? translate('common.yesterday') : null;
}

/** Returns the word for today or yesterday, else the date. */
export function formatRelativeDay(day: Day, today: Day): string {
  return findRelativeName(day, today) ?? formatDate(day);
}

/** Returns the word for today or yesterday, else the weekday and the date. */
export function formatDayHeading(day: Day, today: Day): string {
  const weekdays = translate('common.weekdays', { returnObjects: true });
  return findRelativeName(day, today) ?? `${weekdays[getWeekdayIndex(day)]}, ${formatDate(day)}`;
}

/** Returns the word for today or yesterday, else the number of days since `day`. */
export function formatElapsedDays(day: Day, today: Day): string {
  if (day > today) return formatDate(day);
  return (
    findRelativeName(day, today) ??
    translate('common.daysAgo', { dayCount: countDaysBetween(day, today) })
  );
}

export function formatRelativeInstant(instant: Instant, today: Day): string {
  return `${formatRelativeDay(getDay(instant), today)}, ${getTimeOfDay(instant)}`;
}
