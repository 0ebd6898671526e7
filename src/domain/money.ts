import BaseDecimal from 'decimal.js';

import { foldText } from './search';

/** 40 digits hold the product of two safe integers and a rate without rounding. */
export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });
export type DecimalValue = BaseDecimal;

export const CURRENCY_SYMBOL = '₫';

export function assertSafeInteger(amount: number): number {
  if (!Number.isSafeInteger(amount)) {
    throw new RangeError(`amount ${amount} is not a safe integer`);
  }
  return amount;
}

/** Rounds half-up to whole đồng. */
export function roundAmount(value: DecimalValue): number {
  return assertSafeInteger(value.toDecimalPlaces(0).toNumber());
}

/** Adds integers without decimal.js, which is exact while the result is a safe integer. */
export function addAmounts(left: number, right: number): number {
  return assertSafeInteger(left + right);
}

/** Multiplies integers without decimal.js, which is exact while the result is a safe integer. */
export function multiplyAmount(amount: number, factor: number): number {
  return assertSafeInteger(amount * factor);
}

export function sumAmounts<Item>(
  items: readonly Item[],
  getAmount: (item: Item) => number,
): number {
  let sum = 0;
  for (const item of items) sum = assertSafeInteger(sum + getAmount(item));
  return sum;
}

/** Formats an integer with dots between thousands: 1.250.000. */
export function formatInteger(value: number): string {
  const digits = String(Math.abs(value));
  let groupedDigits = digits.slice(-3);
  for (let end = digits.length - 3; end > 0; end -= 3) {
    groupedDigits = `${digits.slice(Math.max(end - 3, 0), end)}.${groupedDigits}`;
  }
  return value < 0 ? `−${groupedDigits}` : groupedDigits;
}

/** The no-break space keeps the symbol on the line of the number. */
export function formatMoney(amount: number): string {
  return `${formatInteger(amount)}\u00a0${CURRENCY_SYMBOL}`;
}

/** Formats a rate with a decimal comma: 0.005 is 0,5%. */
export function formatPercent(rate: number): string {
  return `${new Decimal(rate).times(100).toFixed().replace('.', ',')}%`;
}

const UNIT_MULTIPLIERS: Record<string, number> = {
  k: 1e3,
  n: 1e3,
  ng: 1e3,
  nghin: 1e3,
  ngan: 1e3,
  tr: 1e6,
  trieu: 1e6,
  ty: 1e9,
  ti: 1e9,
};
const UNIT = 'k|nghin|ngan|ng|n|trieu|tr|ty|ti';
const AMOUNT_WITH_UNIT = new RegExp(`^(\\d[\\d., ]*?) ?(${UNIT}) ?(.*)$`);
const ENDS_WITH_UNIT = new RegExp(`(?:${UNIT})$`);
const CURRENCY_AFFIX = /^(?:₫|vnd) ?| ?(?:₫|vnd|dong|d)$/g;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
// Spreadsheets append zero decimals. "250.00" is excluded: it can be 250.000 mistyped.
const ZERO_DECIMALS = /^(\d{4,}|[\d.]+\.\d{3}(?=,)|[\d,]+,\d{3}(?=\.)|[\d ]+ \d{3})[.,]00?$/;
const MAX_AMOUNT_TEXT_LENGTH = 40;

function parseInteger(text: string): DecimalValue | null {
  const isInteger = /^\d+$/.test(text) || GROUPED_INTEGER.test(text);
  return isInteger ? new Decimal(text.replace(/\D/g, '')) : null;
}

/** Parses the number before a unit. "1.200k" is 1.200.000, but "1.200tr" is ambiguous. */
function parseUnitCount(text: string, multiplier: number): DecimalValue | null {
  if (/^\d+[.,]\d{1,2}$/.test(text)) return new Decimal(text.replace(',', '.'));
  return multiplier === 1e3 || /^\d+$/.test(text) ? parseInteger(text) : null;
}

/** Parses what follows a unit: its decimals ("1tr25"), a half ("rưỡi") or a smaller unit ("1tr50k"). */
function parseRemainder(text: string, multiplier: number): DecimalValue | null {
  if (text === 'ruoi') return new Decimal(multiplier).dividedBy(2);
  // "1tr50" is written for 1.050.000 as well as for 1.500.000.
  if (/^[1-9]0$/.test(text)) return null;
  if (/^\d{1,6}$/.test(text)) return new Decimal(`0.${text}`).times(multiplier);
  const remainder = ENDS_WITH_UNIT.test(text) ? parseAmountWithUnit(text) : null;
  return remainder?.lessThan(multiplier) ? remainder : null;
}

function parseAmountWithUnit(text: string): DecimalValue | null {
  const [, countText = '', unit = '', remainderText = ''] = AMOUNT_WITH_UNIT.exec(text) ?? [];
  const multiplier = UNIT_MULTIPLIERS[unit];
  if (multiplier === undefined) return null;
  const count = parseUnitCount(countText, multiplier);
  if (count === null) return null;
  if (remainderText === '') return count.times(multiplier);
  const remainder = count.isInteger() ? parseRemainder(remainderText, multiplier) : null;
  return remainder && count.times(multiplier).plus(remainder);
}

/** Parses an amount as owners write it (1.250.000, 50k, 1tr2). Returns null when it is ambiguous. */
export function parseAmount(text: string): number | null {
  const amountText = foldText(text).replace(CURRENCY_AFFIX, '');
  if (amountText.length > MAX_AMOUNT_TEXT_LENGTH) return null;
  const amount =
    parseInteger(amountText.replace(ZERO_DECIMALS, '$1')) ?? parseAmountWithUnit(amountText);
  if (amount === null || !amount.isInteger()) return null;
  return amount.lessThanOrEqualTo(Number.MAX_SAFE_INTEGER) ? amount.toNumber() : null;
}
