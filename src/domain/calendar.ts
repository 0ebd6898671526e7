/** A UTC instant in the form of `Date.toISOString`, so text order is chronological order. */
export type Instant = string;
/** A day in Vietnam as YYYY-MM-DD, whatever the device's time zone. */
export type Day = string;
/** A month in Vietnam as YYYY-MM. */
export type Month = string;

/** `start` is inclusive and `end` is exclusive. */
export interface InstantRange {
  readonly start: Instant;
  readonly end: Instant;
}

/** The earliest day that the owner can give a record. An earlier one is a mistyped year. */
export const MIN_DAY: Day = '2000-01-01';

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
// Vietnam is UTC+7 with no daylight saving.
const VIETNAM_OFFSET_MILLISECONDS = 7 * 60 * 60 * 1000;
const MIDNIGHT_UTC_HOUR = '17';

function toInstant(milliseconds: number): Instant {
  return new Date(milliseconds).toISOString();
}

export function addMilliseconds(instant: Instant, milliseconds: number): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

/** The day after each day that was asked for. `toISOString` is slow on Hermes. */
const nextDays = new Map<Day, Day>();

function getNextDay(day: Day): Day {
  const nextDay = nextDays.get(day) ?? addDays(day, 1);
  nextDays.set(day, nextDay);
  return nextDay;
}

export function getDay(instant: Instant): Day {
  const utcDay = instant.slice(0, 10);
  return instant.slice(11, 13) < MIDNIGHT_UTC_HOUR ? utcDay : getNextDay(utcDay);
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function getYear(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(0, 4));
}

/** Returns the time of day in Vietnam as HH:mm. */
export function getTimeOfDay(instant: Instant): string {
  return addMilliseconds(instant, VIETNAM_OFFSET_MILLISECONDS).slice(11, 16);
}

/** Returns 05/01/2027 for a day and 01/2027 for a month. `Intl` differs between phones. */
export function formatDate(dayOrMonth: Day | Month): string {
  const monthText = `${dayOrMonth.slice(5, 7)}/${dayOrMonth.slice(0, 4)}`;
  return dayOrMonth.length > 7 ? `${dayOrMonth.slice(8)}/${monthText}` : monthText;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(day: Day): number {
  return new Date(day).getUTCDay();
}

/** `month` starts at 1. Values past the end of a month or year roll over. */
export function createDay(year: number, month: number, dayOfMonth: number): Day {
  return toInstant(Date.UTC(year, month - 1, dayOfMonth)).slice(0, 10);
}

/** Rejects days that the calendar lacks, such as 2027-02-30, which `Date.parse` rolls over. */
export function isValidDay(text: string): boolean {
  const match = /^([12]\d{3})-(\d\d)-(\d\d)$/.exec(text);
  return match !== null && createDay(Number(match[1]), Number(match[2]), Number(match[3])) === text;
}

export function addDays(day: Day, dayCount: number): Day {
  return toInstant(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY).slice(0, 10);
}

export function addMonths(month: Month, monthCount: number): Month {
  return getMonth(createDay(getYear(month), Number(month.slice(5)) + monthCount, 1));
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: Day, endDay: Day): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / MILLISECONDS_PER_DAY;
}

export function getStartOfDay(day: Day): Instant {
  return toInstant(Date.parse(day) - VIETNAM_OFFSET_MILLISECONDS);
}

export function getLastInstantOfDay(day: Day): Instant {
  return addMilliseconds(getStartOfDay(day), MILLISECONDS_PER_DAY - 1);
}

export function getDayRange(day: Day): InstantRange {
  return { start: getStartOfDay(day), end: getStartOfDay(addDays(day, 1)) };
}

export function getMonthRange(firstMonth: Month, monthCount = 1): InstantRange {
  return {
    start: getStartOfDay(`${firstMonth}-01`),
    end: getStartOfDay(`${addMonths(firstMonth, monthCount)}-01`),
  };
}

export function getYearRange(year: number): InstantRange {
  return getMonthRange(`${year}-01`, 12);
}

export function isInRange(instant: Instant, range: InstantRange): boolean {
  return instant >= range.start && instant < range.end;
}

/** Returns a test for the days of `range`, which starts and ends at midnight. */
export function createDayFilter(range: InstantRange): (record: { readonly day: Day }) => boolean {
  const startDay = getDay(range.start);
  const endDay = getDay(range.end);
  return ({ day }) => day >= startDay && day < endDay;
}

/** Moves `instant` to `day`, keeping its time of day. The result is never after `now`. */
export function moveToDay(instant: Instant, day: Day, now: Instant): Instant {
  const dayCount = countDaysBetween(getDay(instant), day);
  const movedInstant = addMilliseconds(instant, dayCount * MILLISECONDS_PER_DAY);
  return movedInstant > now ? now : movedInstant;
}
