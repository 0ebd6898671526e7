import {
  addDays,
  addMonths,
  getDayRange,
  getMonth,
  getMonthRange,
  type Day,
  type InstantRange,
} from '../calendar';

export const DATE_PRESETS = [
  'all',
  'today',
  'yesterday',
  'week',
  'month',
  'previousMonth',
] as const;
type DatePreset = (typeof DATE_PRESETS)[number];

/** Both days are included. */
export interface DaySpan {
  readonly firstDay: Day;
  readonly lastDay: Day;
}

/** A preset is kept by name, so that it follows midnight. */
export type DateFilter = DatePreset | DaySpan;

function getSpanRange({ firstDay, lastDay }: DaySpan): InstantRange {
  return { start: getDayRange(firstDay).start, end: getDayRange(lastDay).end };
}

/** Returns null for every day. */
export function getDateFilterRange(filter: DateFilter, today: Day): InstantRange | null {
  switch (filter) {
    case 'all':
      return null;
    case 'today':
      return getDayRange(today);
    case 'yesterday':
      return getDayRange(addDays(today, -1));
    case 'week':
      return getSpanRange({ firstDay: addDays(today, -6), lastDay: today });
    case 'month':
      return getMonthRange(getMonth(today));
    case 'previousMonth':
      return getMonthRange(addMonths(getMonth(today), -1));
    default:
      return getSpanRange(filter);
  }
}
