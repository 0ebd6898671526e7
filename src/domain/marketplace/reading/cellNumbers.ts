import { Decimal, parseAmount } from '../../money';

export const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+?\d{1,2}$/i;
/** Exactly three digits after the separator are thousands, so they are left to `parseAmount`. */
const DECIMAL_NUMBER = /^\d+(?:[.,](?:\d\d?|\d{4,}))?$/;
/** As in -22000, −22.000 ₫, ₫-22,000 and the accountant's (22,000) and 22,000-. */
const NEGATIVE_NUMBER = /^(?:(?:₫|VND)? ?[-−–] ?(.+)|\((.+)\)|(.+)-)$/;

/** Excel's accounting format writes 0 as a dash beside the currency. */
const ACCOUNTING_ZERO = /^(?:(?:₫|VND)\s*-|-\s*(?:₫|VND))$/;

/** Returns a non-negative number, which can have a fraction, or null when `text` is not one. */
export function parseCellNumber(text: string): number | null {
  if (/^\d+(?:\.00)?$/.test(text)) return Number(text);
  if (ACCOUNTING_ZERO.test(text)) return 0;
  if (!DECIMAL_NUMBER.test(text) && !SCIENTIFIC_NOTATION.test(text)) return parseAmount(text);
  return new Decimal(text.replace(',', '.')).toNumber();
}

/** Never returns −0, which JSON would store as 0. */
export function negateAmount(amount: number): number {
  return 0 - amount;
}

export function parseSignedCellNumber(text: string): number | null {
  const match = NEGATIVE_NUMBER.exec(text);
  if (match === null || ACCOUNTING_ZERO.test(text)) return parseCellNumber(text);
  const magnitude = parseCellNumber(match[1] ?? match[2] ?? match[3] ?? '');
  return magnitude === null ? null : negateAmount(magnitude);
}
