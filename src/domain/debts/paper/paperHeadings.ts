import { foldText } from '../../search';
import type { ListUnit } from './types';
import { hasPaymentWord } from './wordRules';

// This pattern needs the accents, because "Thắng 10" is a debt.
const PERIOD =
  /(?:th[áa]ng ?(?:1[0-2]|0?\d)|ngày ?\d\d?|qu[ýíy] ?[1-4]|\bt(?:1[0-2]|\d))(?:\/\d+)*(?![.,]?\w)/gi;
// These patterns run on folded text.
const UNIT = String.raw`(?:(nghin|ngan|k|x? ?1[., ]?000|000)|(trieu|tr))? ?(dong|vnd|d|₫)?`;
const UNIT_LABEL = String.raw`(?:don vi(?: tinh| tien)?|dvt|dv|(?:tinh|ghi) (?:bang|theo))\W*`;
const UNIT_STATEMENTS = [
  new RegExp(`\\b${UNIT_LABEL}(?:la )?${UNIT}(?!\\w)`),
  new RegExp(`\\( ?${UNIT} ?\\)`),
  /(?:^|\b(?:tien|no)\W+)(?:(nghin|ngan)|(trieu)) (?:dong|vnd|d)\b/,
];
const OTHER_UNIT = /\b(?:(?:tram|chuc) (?:nghin|ngan)|usd|do la)\b|\$/;
const DATE = /\b\d\d?(?:\/|[/.-]\d\d?[/.-])(?:20)?\d\d?\b|\b20[1-3]\d\b/g;
const TITLE_START =
  /^(?:so (?:ghi )?no|danh sach|ds|cong no|khach (?:hang )?(?:con )?(?:no|thieu)|bang (?:ke|theo doi|cong no))\b/;
const HEADING_WORD =
  /^(?:stt|ho|va|ten|khach|hang|sdt|so|dien|thoai|tien|no|cu|con|thieu|chua|da|tra|thu|thanh|toan|xong|het|roi|ghi|chu|nam|tinh|den|nhung|nguoi|cac|chuyen|khoan|minh|moi)$/;
/** Heading words that start otherwise can be a name, such as "Thu Hằng". */
const HEADING_START =
  /^(?:stt|ho (?:va )?ten|ten|khach|no|so tien|con no|chua|da|xong|het|tra roi|thanh toan$|nhung nguoi|minh no)\b/;
const PAID =
  /\b(?:(?:da|no|tien|khach) (?:tra|thu|thanh toan|chuyen)|(?<!chua )(?:tra|thu) (?:no|tien|roi)|^thanh toan$|xong|het no|^minh no|no moi hang)\b/;
const UNPAID = /\b(?:no|thieu|chua)\b/;

/** What a heading says about the amounts below it. A date or a unit says nothing. */
export type PaperHeading = 'debts' | 'payments' | 'neutral';

function findUnitStatement(text: string): RegExpExecArray | undefined {
  return UNIT_STATEMENTS.map((pattern) => pattern.exec(text)).find((match) => match !== null);
}

/** Returns the unit that a heading states, null for đồng, and undefined when it states none. */
export function readStatedUnit(line: string): ListUnit | null | undefined {
  const text = foldText(line);
  if (OTHER_UNIT.test(text)) return 'other';
  const [, thousand, million, currency] = findUnitStatement(text) ?? [];
  if (thousand !== undefined || /\bnghin\b/.test(text)) return 'k';
  if (million !== undefined) return 'tr';
  return currency === undefined ? undefined : null;
}

/** Returns null unless `line` is a title, a unit statement or a header separated by spaces. */
export function readHeading(line: string, isAboveTable: boolean): PaperHeading | null {
  const foldedLine = foldText(line.replace(PERIOD, ' '));
  const unitText = findUnitStatement(foldedLine)?.[0];
  const text = foldedLine.replace(unitText ?? '', ' ').replace(DATE, ' ');
  // A date or a unit is part of a heading, but any other number is somebody's debt.
  if (/\d/.test(text)) return null;
  const words = text.split(/[^a-z]+/).filter((word) => word !== '');
  const phrase = words.join(' ');
  const hasOnlyHeadingWords = words.every((word) => HEADING_WORD.test(word));
  // Before a colon, "Thu" is no name.
  const labelsPayments = line.endsWith(':') && (phrase === 'thu' || hasPaymentWord(line));
  const isHeading =
    labelsPayments ||
    isAboveTable ||
    (unitText !== undefined && !/^\([\d., ]*\)$/.test(unitText)) ||
    TITLE_START.test(phrase) ||
    (words.length === 0 && /^(?:tháng|ngày)|\//i.test(line)) ||
    (hasOnlyHeadingWords && HEADING_START.test(phrase));
  if (!isHeading) return null;
  if (PAID.test(phrase) || (labelsPayments && !UNPAID.test(phrase))) return 'payments';
  return UNPAID.test(phrase) ? 'debts' : 'neutral';
}
