import { MAX_REFERENCE_LENGTH } from '../limits';
import { groupBy } from '../lists';
import type { Message } from '../Message';
import { formatInteger } from '../money';
import { findPhone } from '../phone';
import { foldText } from '../search';
import { UserFacingError } from '../UserFacingError';
import { calculateOrderTotals } from './totals';
import type { Order } from './types';

export interface TrackingMatch {
  /** By order id. */
  readonly trackingNumbers: ReadonlyMap<string, string>;
  /** The lines that hold a tracking number but fit no order, or fit one twice. */
  readonly unmatchedLines: readonly string[];
}

/** By order id, as they are on screen. */
export type TrackingNumbers = Readonly<Record<string, string>>;

const MAX_LINE_COUNT = 1_000;
const SEPARATOR = /[\s,;:|"()]+/;
const CODE = /^[A-Za-z\d][\w.-]{4,}[A-Za-z\d]$/;
const NOT_TRACKING_NUMBER =
  /^(?:DH\d+|\d{1,3}(?:\.\d{3})+d?|\d{1,4}-\d\d?-\d{1,4}|0[35789]\d{8})$/i;

/** Some couriers' numbers are all capitals, which a word of a name can also be. */
function listCandidates(line: string, order?: Order): string[] {
  const { cod, total } = order ? calculateOrderTotals(order) : { cod: 0, total: 0 };
  const knownTexts = [
    order?.externalId,
    order?.phone,
    order?.phone?.slice(1),
    String(cod),
    String(total),
  ];
  const nameWords = foldText(order?.customerName ?? '').split(' ');
  const codes = line
    .split(SEPARATOR)
    .filter((word) => CODE.test(word) && word.length <= MAX_REFERENCE_LENGTH)
    .filter((word) => !NOT_TRACKING_NUMBER.test(word) && !knownTexts.includes(word));
  const mixedCodes = codes.filter((code) => /\d/.test(code) && /[a-z]/i.test(code));
  if (mixedCodes.length > 0) return mixedCodes;
  return codes.filter(
    (code) => /^[A-Z\d.-]+$/.test(code) && !nameWords.includes(code.toLowerCase()),
  );
}

/** Returns a function that finds the one order that a line names, by code, phone or name. */
function createOrderFinder(orders: readonly Order[]): (line: string) => Order | undefined {
  const ordersByCode = new Map(orders.map((order) => [order.code, order]));
  const ordersByPhone = groupBy(orders, (order) => order.phone);
  const ordersByName = groupBy(orders, (order) => foldText(order.customerName));
  return (line) => {
    const code = /\bDH\d+\b/i.exec(line)?.[0];
    if (code !== undefined) return ordersByCode.get(code.toUpperCase());
    const phone = findPhone(line)?.phone;
    const cells = line.split(/[\t,;:|]| - |\S*\d\S*/).map(foldText);
    const matches = phone
      ? ordersByPhone.get(phone)
      : cells.flatMap((cell) => ordersByName.get(cell) ?? []);
    return matches?.length === 1 ? matches[0] : undefined;
  };
}

/** A bare list belongs to all of the orders, or to those that have no number yet. */
function matchByIndex(
  numbers: readonly string[],
  orders: readonly Order[],
  typedNumbers: TrackingNumbers,
): TrackingMatch {
  const blankOrders = orders.filter(({ id }) => !typedNumbers[id]?.trim());
  const targetOrders = [orders, blankOrders].find(({ length }) => length === numbers.length);
  if (targetOrders === undefined) {
    throw new UserFacingError('orders.trackingList.errors.count', {
      numberCount: numbers.length,
      orderCount: orders.length,
    });
  }
  const trackingNumbers = new Map(
    targetOrders.map(({ id }, index) => [id, numbers[index] as string]),
  );
  return { trackingNumbers, unmatchedLines: [] };
}

function matchByOrder(lines: readonly string[], orders: readonly Order[]): TrackingMatch {
  const findOrder = createOrderFinder(orders);
  const trackingNumbers = new Map<string, string>();
  const unmatchedLines: string[] = [];
  for (const [order, orderLines] of groupBy([...new Set(lines)], findOrder)) {
    const [number, ...otherNumbers] = new Set(
      orderLines.flatMap((line) => listCandidates(line, order)),
    );
    if (order && number && otherNumbers.length === 0) trackingNumbers.set(order.id, number);
    else unmatchedLines.push(...orderLines);
  }
  return { trackingNumbers, unmatchedLines };
}

/** True for a line that holds tracking numbers and at most a list number before them. */
function isBareLine(line: string): boolean {
  const words = line
    .replace(/^\d{1,3}[.)/]?\s/, '')
    .split(SEPARATOR)
    .filter((word) => /\w/.test(word));
  return words.every((word) => listCandidates(word).length === 1);
}

/** Reads a pasted list or table. Throws `UserFacingError` when it fits no order. */
export function matchTrackingNumbers(
  text: string,
  orders: readonly Order[],
  typedNumbers: TrackingNumbers,
): TrackingMatch {
  const allLines = text.trim().split(/\s*[\r\n]\s*/);
  if (allLines.length > MAX_LINE_COUNT) {
    throw new UserFacingError('orders.trackingList.errors.tooLong', {
      limit: formatInteger(MAX_LINE_COUNT),
    });
  }
  // A title or a header row holds no tracking number.
  const lines = allLines.filter((line) => listCandidates(line).length > 0);
  const numbers = lines.flatMap((line) =>
    line.split(SEPARATOR).flatMap((word) => listCandidates(word)),
  );
  const match =
    lines.length > 0 && lines.every(isBareLine)
      ? matchByIndex(numbers, orders, typedNumbers)
      : matchByOrder(lines, orders);
  if (match.trackingNumbers.size === 0)
    throw new UserFacingError('orders.trackingList.errors.nothing');
  return match;
}

/** Returns the message for each order whose number is too long or repeats an earlier order's. */
export function findTrackingErrors(
  orders: readonly Order[],
  typedNumbers: TrackingNumbers,
): Map<string, Message> {
  const errors = new Map<string, Message>();
  const codesByNumber = new Map<string, string>();
  for (const { id, code } of orders) {
    const number = (typedNumbers[id] ?? '').trim().toUpperCase();
    const earlierCode = codesByNumber.get(number);
    if (number.length > MAX_REFERENCE_LENGTH) {
      errors.set(id, {
        key: 'common.validation.tooLong',
        values: { maxLength: MAX_REFERENCE_LENGTH },
      });
    } else if (earlierCode !== undefined) {
      errors.set(id, { key: 'orders.trackingList.duplicate', values: { code: earlierCode } });
    } else if (number !== '') codesByNumber.set(number, code);
  }
  return errors;
}
