import { findPhone } from '../../phone';
import { foldCharacters } from '../../search';

export type MessageField = 'name' | 'phone' | 'address' | 'other';

export interface Segment {
  /** Null for text without a label. */
  readonly field: MessageField | null;
  readonly text: string;
  /** The phone number that ends the segment. */
  readonly phone: string | null;
  /** True when a phone number ends the segment, or is all of the next one. */
  readonly isBeforePhone: boolean;
}

type Part = Omit<Segment, 'isBeforePhone'>;

// These patterns run on folded text. A label that is also an everyday word needs its colon.
const LABELS: Record<MessageField, RegExp> = {
  other:
    /nguoi gui|dia chi cu(?! chi)|stk|so tai khoan|(?:ghi chu|note|ten (?:hang|san pham|sp)|san pham|sp|so luong|sl|size|mau|cod|tong)(?= ?:)/,
  name: /(?:ten (?:nguoi nhan|khach(?: hang)?|kh)|ho (?:va )?ten|nguoi nhan|(?:minh|em|toi|e|chi|c|anh|me|bo) ten)(?: la)?|ten(?: (?:minh|em|toi))? la|(?:ten|khach(?: hang)?|name)(?= ?[:-])|(?<=^|[\d,.-] )ten(?= (?!lua))/,
  phone:
    /(?:so dien thoai|so dt|sdt)(?: nguoi nhan)?|(?:dien thoai|dt|phone|tel|lien he|lh|zalo|so(?: (?:cua )?(?:minh|em|e|chi|c|anh|toi))?(?: la)?)(?= ?:? ?[(+]{0,2}(?:0|84)(?:[ .)-]{0,2}\d){9})/,
  address:
    /(?:dia chi|d\/chi|d\/c|dchi)(?: (?:nguoi nhan|nhan|giao)(?: hang)?)?(?: la)?|(?:noi|dc) (?:nhan|giao|o)(?: hang)?(?= ?:)|dc(?= ?:| \d+(?!\d| (?:ngay|tuan|thang)\b))|^dc(?= )|address|(?:giao|ship|gui)(?: hang)?(?: (?:cho|giup) (?:minh|em|e|chi|c|anh|toi))? (?:den|toi|ve|qua|tai)|(?:minh|em|e|chi|c|toi|nha) o(?= )/,
};
const FIELDS = Object.keys(LABELS) as MessageField[];
const ANY_LABEL = new RegExp(
  `(?<![a-z0-9])(?:${FIELDS.map((field) => `(${LABELS[field].source})`).join('|')})(?![a-z])`,
  'g',
);
const EDGE_PUNCTUATION = /^[\s,.;:|/–-]+|[\s,.;:|/–-]+$/g;
// A list number, or the time and the sender that a chat app puts before a copied message.
const LINE_PREFIX = /^(?:\d[.)] |\[[\d/:., -]+\] ?(?:[^:\d]{1,40}: )?)/;
// Mường Nhé is a district, and "toa nha" is a building.
const TRAILING_PARTICLES =
  /(?<![Mm][uư][oờ]ng|[Tt]oa)(?:[ ,]+(?:nhé|nhe|nha|nhá|nhen|ạ|shop|ơi))+[.!]*$/;

function cleanText(text: string): string {
  return text.replace(EDGE_PUNCTUATION, '').replace(TRAILING_PARTICLES, '').replace(/\s+/g, ' ');
}

/** Text after a phone number no longer belongs to the label before it. */
function splitAtPhones(field: MessageField | null, text: string): Part[] {
  const match = findPhone(text);
  if (match === null) return [{ field, text: cleanText(text), phone: null }];
  return [
    { field, text: cleanText(match.textBefore), phone: match.phone },
    ...splitAtPhones(null, match.textAfter),
  ];
}

function splitLine(line: string): Part[] {
  const segments: Part[] = [];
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
    .replace(/\u00a0/g, ' ')
    .replace(/:[ \t]*\r?\n/g, ': ')
    .split(/[\r\n]+/)
    .flatMap((line) => splitLine(line.trim().replace(LINE_PREFIX, '')))
    .filter(({ text, phone }) => text !== '' || phone !== null)
    .map((part, index, parts) => ({
      ...part,
      isBeforePhone: part.phone !== null || parts[index + 1]?.text === '',
    }));
}
