import { parseAmount } from '../../money';
import { findPhone } from '../../phone';
import { foldCharacters, foldText } from '../../search';

export interface PaperDebt {
  readonly name: string;
  readonly phone: string | null;
  /** Null when the line has no amount or several. `name` then keeps the unread text. */
  readonly amount: number | null;
}

const LIST_MARKER =
  /^\s*(?:\d{1,4}(?:[.)/:]\s+|[.)](?=[^\d\s])|\s+-\s+(?=\D)|[\t;,|](?=\D))|[-–•*+]\s*)/;
// These patterns run on folded text.
const THOUSANDS = /\d+(?:[.,]\d+)* ?(?:k\d?|nghin|ngan)/;
// After a space, a bare number continues the amount only at the end: "1 triệu 2", not "1tr 2 bao".
const MILLIONS =
  /\d+(?:[.,]\d+)* ?(?:trieu|tr|ty)(?: ?\d{1,3} ?(?:k|nghin|ngan)|\d{1,3}| \d{1,3}(?= *(?:\t|$))| ruoi)?/;
// One group after a space must be round: "phòng 12 250" is a room and an amount.
const GROUPED_DIGITS = /\d{1,3}(?:(?:[.,]\d{3})+(?:[.,]00)?|(?: \d{3}){2,}| [05]00)/;
const BARE_DIGITS = /\d{4,}(?:[.,]00)?/;
const CURRENCY = /(?: ?(?:₫|vnd|dong|d))?/;
const AMOUNT = new RegExp(
  `(?<![\\w/]|\\d[.,])(?:${[THOUSANDS, MILLIONS, GROUPED_DIGITS, BARE_DIGITS].map(({ source }) => source).join('|')})${CURRENCY.source}(?![\\w/]|[.,]\\d)`,
  'g',
);
const TRAILING_SMALL_AMOUNT = /(?<![\w/]|\d[.,-])\d{1,3}(?: ?[₫d])?(?=[\s.;,|]*$)/g;
/** A phone number that lacks a digit or its leading zero, or a year. */
const NOT_AN_AMOUNT = /^0\d|^[35789]\d{5}(?!000)\d{3}$|^20[1-9]\d$/;
/** Beside an amount, these mean that it is not simply what is owed. They need their accents. */
const QUALIFIER = /\d ?(?:trăm|chục|củ|xị)|\+|(?:^|\s)(?:[x×*] ?\d|(?:trả|dư|thừa)(?=$|[\s:]))/;
/** A name, which folds to the same text as the unit "tỷ". */
const NAME_TY = /[Tt][ýí]/g;
/** In "Cô 7" the digit is the birth rank that serves as the name. */
const RANK_NAME = /^(?:anh|chi|co|chu|bac|ba|ong|di|cau|mo|thim|duong|em) (?:\d|10)(?= |$)/;
const SEPARATORS = /^[\s"'.,;:|=–-]+|[\s"'.,;:|=–-]+$/g;
const FILLER_WORDS = /(?:^|\s)(?:còn nợ|còn thiếu|nợ|thiếu|còn|sđt|sdt|đt)$/;

function cleanName(text: string): string {
  const name = text
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(SEPARATORS, '');
  const nameWithoutFiller = name.replace(FILLER_WORDS, '');
  return nameWithoutFiller === name || nameWithoutFiller === ''
    ? name
    : cleanName(nameWithoutFiller);
}

function maskText(text: string): string {
  return '_'.repeat(text.length);
}

function findSoleAmount(text: string): RegExpMatchArray | null {
  const foldedText = foldCharacters(text.replace(NAME_TY, maskText)).replace(RANK_NAME, maskText);
  const matches = [...foldedText.matchAll(AMOUNT)];
  const candidates = matches.length > 0 ? matches : [...foldedText.matchAll(TRAILING_SMALL_AMOUNT)];
  const [match] = candidates;
  if (match === undefined || candidates.length > 1 || QUALIFIER.test(text)) return null;
  const isNegative = /\s[-−]$/.test(text.slice(0, match.index));
  const isFollowedByNumber = /^\W*\d+\W*$/.test(foldedText.slice(match.index + match[0].length));
  const isOtherNumber = NOT_AN_AMOUNT.test(match[0].replace(/[. ](?=\d{3})/g, ''));
  return isNegative || isFollowedByNumber || isOtherNumber ? null : match;
}

export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER, '').trim();
}

/** Reads a name, a phone and an amount, in any order, from one NFC line of free text. */
export function parsePaperLine(line: string): PaperDebt {
  const content = removeListMarker(line.replace(/\u00a0/g, ' '));
  const phoneMatch = findPhone(content);
  const phone = phoneMatch?.phone ?? null;
  const text = phoneMatch
    ? `${cleanName(phoneMatch.textBefore)}\t${phoneMatch.textAfter.replace(/^[,;|)]/, '')}`.trim()
    : content;

  const match = findSoleAmount(text);
  const amount = match && parseAmount(foldText(match[0]));
  if (match === null || amount === null) return { name: cleanName(text), phone, amount: null };
  const start = match.index ?? 0;
  const nameParts = [text.slice(0, start), text.slice(start + match[0].length)].map(cleanName);
  return { name: nameParts.join(' ').trim(), phone, amount };
}
