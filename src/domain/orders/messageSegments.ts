import { findPhone } from '../phone';
import { foldCharacters } from '../search';

export type MessageField = 'name' | 'phone' | 'address' | 'other';

export interface Segment {
  /** Null for text without a label. */
  readonly field: MessageField | null;
  readonly text: string;
  /** The phone number that ends the segment. */
  readonly phone: string | null;
}

// These patterns run on folded text. A label that is also an everyday word needs its colon.
const LABELS: Record<MessageField, RegExp> = {
  other:
    /nguoi gui|stk|so tai khoan|(?:ghi chu|note|ten (?:hang|san pham|sp)|san pham|sp|so luong|sl|size|mau|cod|tong)(?= ?:)/,
  name: /(?:ten (?:nguoi nhan|khach(?: hang)?|kh)|ho (?:va )?ten|nguoi nhan|(?:minh|em|toi|e) ten)(?: la)?|ten(?: (?:minh|em|toi))? la|(?:ten|khach(?: hang)?|name)(?= ?[:-])|^ten(?= )/,
  phone:
    /(?:so dien thoai|so dt|sdt)(?: nguoi nhan)?|(?:dien thoai|dt|phone|tel|lien he|so)(?= ?:? ?[(+]?(?:0|84)\d)/,
  address:
    /dia chi(?: (?:nguoi nhan|nhan|giao)(?: hang)?)?(?: la)?|d\/chi|d\/c|dchi|dc(?= ?[:\d]| \d)|address|(?:giao|ship|gui)(?: hang)? (?:den|toi|ve|qua)/,
};
const FIELDS = Object.keys(LABELS) as MessageField[];
const ANY_LABEL = new RegExp(
  `(?<![a-z0-9])(?:${FIELDS.map((field) => `(${LABELS[field].source})`).join('|')})(?![a-z])`,
  'g',
);
const EDGE_PUNCTUATION = /^[\s,.;:|/–-]+|[\s,.;:|/–-]+$/g;
const TRAILING_PARTICLES = /(?:[ ,]+(?:nhé|nha|nhen|ạ|shop|ơi))+[.!]*$/;

function cleanText(text: string): string {
  return text.replace(EDGE_PUNCTUATION, '').replace(TRAILING_PARTICLES, '').replace(/\s+/g, ' ');
}

/** Text after a phone number no longer belongs to the label before it. */
function splitAtPhones(field: MessageField | null, text: string): Segment[] {
  const match = findPhone(text);
  if (match === null) return [{ field, text: cleanText(text), phone: null }];
  return [
    { field, text: cleanText(match.textBefore), phone: match.phone },
    ...splitAtPhones(null, match.textAfter),
  ];
}

function splitLine(line: string): Segment[] {
  const segments: Segment[] = [];
  let field: MessageField | null = null;
  let start = 0;
  for (const match of foldCharacters(line).matchAll(ANY_LABEL)) {
    segments.push(...splitAtPhones(field, line.slice(start, match.index)));
    field = FIELDS[match.slice(1).findIndex((group) => group !== undefined)] ?? null;
    start = match.index + match[0].length;
  }
  return [...segments, ...splitAtPhones(field, line.slice(start))];
}

/** Cuts an NFC message at line ends, labels and phone numbers. */
export function splitMessage(message: string): Segment[] {
  return message
    .replace(/:[ \t]*\r?\n/g, ': ')
    .split(/[\r\n]+/)
    .flatMap((line) => splitLine(line.trim()))
    .filter(({ text, phone }) => text !== '' || phone !== null);
}
