import { getStartOfDay, isValidDay, type Day, type Instant } from '../../calendar';
import { UserFacingError } from '../../UserFacingError';
import { getCell, type ExportRow, type TableFormat } from './TableFormat';

export type DateOrder = 'dayFirst' | 'monthFirst';

const TIME = /(?:[ T,]+(\d{1,2})[:h](\d\d)(?::(\d\d)(?:\.\d+)?)? ?(am|pm|sa|ch)?)?/;
const YEAR_FIRST = new RegExp(`^(\\d{4})[-/.](\\d\\d?)[-/.](\\d\\d?)${TIME.source}$`, 'i');
const YEAR_LAST = new RegExp(`^(\\d\\d?)[-/.](\\d\\d?)[-/.](\\d{4}|\\d\\d)${TIME.source}$`, 'i');
const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const NAMED_MONTH = new RegExp(
  `^(\\d\\d?)[ -]([a-z]{3})[a-z]*[ -](\\d{4}|\\d\\d)${TIME.source}$`,
  'i',
);
/** A date cell that lost its format shows the days since `SERIAL_EPOCH`, here for 2009 to 2064. */
const SERIAL_NUMBER = /^[45]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const SECONDS_PER_DAY = 24 * 60 * 60;
const DATE_COLUMNS = ['createdAt', 'completedAt', 'deliveredAt', 'day'];

/** The Vietnamese locale writes "09:15 03/12/2026". */
function moveTimeLast(text: string): string {
  return text.replace(/^(\d\d?:[\d:]+),? (\S+)$/, '$2 $1');
}

function readDayAndMonth(text: string): [first: number, second: number] | null {
  const match = YEAR_LAST.exec(moveTimeLast(text));
  return match && [Number(match[1]), Number(match[2])];
}

/** A Shopee order id starts with the order's date as yyMMdd. */
function inferFromOrderId(row: ExportRow): DateOrder | undefined {
  const [first, second] = readDayAndMonth(getCell(row, 'createdAt')) ?? [];
  const month = Number(row.externalId.slice(2, 4));
  if (first === second) return undefined;
  if (month === second) return 'dayFirst';
  return month === first ? 'monthFirst' : undefined;
}

/** Decides once for a whole table whether 03/12/2026 is in December or in March. */
export function detectDateOrder(rows: readonly ExportRow[], format: TableFormat): DateOrder {
  const pairs = rows
    .flatMap((row) => DATE_COLUMNS.map((column) => readDayAndMonth(getCell(row, column))))
    .filter((pair) => pair !== null);
  // Excel set to month first turns days up to 12 into swapped date cells, and leaves the rest as text.
  const hasDateCells = rows.some((row) => YEAR_FIRST.test(getCell(row, 'createdAt')));
  if (
    format.isDayFirst &&
    hasDateCells &&
    pairs.length > 0 &&
    pairs.every(([first]) => first > 12)
  ) {
    throw new UserFacingError('orderImport.errors.ambiguousDates');
  }
  if (pairs.some(([first]) => first > 12)) return 'dayFirst';
  if (pairs.some(([, second]) => second > 12)) return 'monthFirst';
  if (format.isDayFirst || pairs.every(([first, second]) => first === second)) return 'dayFirst';
  // The platform wrote the year first, so the file was saved again in an unknown locale.
  const dateOrder =
    format.channel === 'shopee' ? rows.map(inferFromOrderId).find(Boolean) : undefined;
  if (dateOrder === undefined) throw new UserFacingError('orderImport.errors.ambiguousDates');
  return dateOrder;
}

/** Returns the year, month and day, followed by the parts of the time. */
function matchDateTime(text: string, dateOrder: DateOrder): (string | undefined)[] | undefined {
  const namedMonthMatch = NAMED_MONTH.exec(text);
  if (namedMonthMatch) {
    const [, dayOfMonth, monthName = '', year = '', ...time] = namedMonthMatch;
    return [
      year.padStart(4, '20'),
      String(MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1),
      dayOfMonth,
      ...time,
    ];
  }
  const yearLastMatch = YEAR_LAST.exec(text);
  if (yearLastMatch === null) return YEAR_FIRST.exec(text)?.slice(1);
  const [, first, second, year = '', ...time] = yearLastMatch;
  const monthAndDay = dateOrder === 'dayFirst' ? [second, first] : [first, second];
  return [year.padStart(4, '20'), ...monthAndDay, ...time];
}

function addSeconds(day: Day, secondCount: number): Instant {
  return new Date(Date.parse(getStartOfDay(day)) + secondCount * 1000).toISOString();
}

export function isCellDate(text: string): boolean {
  return SERIAL_NUMBER.test(text) || matchDateTime(moveTimeLast(text), 'dayFirst') !== undefined;
}

/** Reads a Vietnam date with an optional time. Returns null unless `text` is one from 2000 on. */
export function parseCellInstant(text: string, dateOrder: DateOrder): Instant | null {
  if (SERIAL_NUMBER.test(text))
    return addSeconds(SERIAL_EPOCH, Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY));
  const [year, month = '', dayOfMonth = '', hourText = '0', minute = '0', second = '0', meridiem] =
    matchDateTime(moveTimeLast(text), dateOrder) ?? [];
  const day = `${year}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  if (
    !day.startsWith('20') ||
    !isValidDay(day) ||
    Number(hourText) > 23 ||
    Number(minute) > 59 ||
    Number(second) > 59
  ) {
    return null;
  }
  const afternoonHours = /pm|ch/i.test(meridiem ?? '') ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  return addSeconds(day, (hour * 60 + Number(minute)) * 60 + Number(second));
}
