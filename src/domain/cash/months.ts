import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  getYear,
  type Day,
  type InstantRange,
  type Month,
} from '../calendar';

/** Consecutive months. The cash book, the Tax tab and the exports read whole months. */
export interface MonthSpan {
  readonly firstMonth: Month;
  readonly monthCount: number;
}

export function getYearSpan(year: number): MonthSpan {
  return { firstMonth: `${year}-01`, monthCount: 12 };
}

export function getSpanRange({ firstMonth, monthCount }: MonthSpan): InstantRange {
  return getMonthRange(firstMonth, monthCount);
}

export function listMonths({ firstMonth, monthCount }: MonthSpan): Month[] {
  return Array.from({ length: monthCount }, (_, index) => addMonths(firstMonth, index));
}

export function getLastDay({ firstMonth, monthCount }: MonthSpan): Day {
  return addDays(`${addMonths(firstMonth, monthCount)}-01`, -1);
}

/** Returns the day on which a total for `span` is dated: the day of `span` nearest to `today`. */
export function getClosingDay(span: MonthSpan, today: Day): Day {
  const firstDay = `${span.firstMonth}-01`;
  const lastDay = getLastDay(span);
  if (today < firstDay) return firstDay;
  return today < lastDay ? today : lastDay;
}

/** Newest first: the months up to `today`, back to January of the year before `selectedMonth`. */
export function listRecentMonths(selectedMonth: Month, today: Day): Month[] {
  const firstYear = getYear(selectedMonth) - 1;
  const monthCount = (getYear(today) - firstYear + 1) * 12;
  return listMonths({ firstMonth: `${firstYear}-01`, monthCount })
    .filter((month) => month <= getMonth(today))
    .reverse();
}
