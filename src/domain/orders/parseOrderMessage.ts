import { MAX_NAME_LENGTH } from '../limits';
import { findPhone } from '../phone';
import { foldCharacters, foldText } from '../search';

export interface OrderMessage {
  readonly customerName: string | null;
  readonly phone: string | null;
  readonly address: string | null;
}

type Field = 'name' | 'phone' | 'address' | 'other';

interface Segment {
  /** Null for text without a label. */
  readonly field: Field | null;
  readonly text: string;
}

export const MAX_MESSAGE_LENGTH = 5_000;

// These patterns run on folded text. A label that is also an everyday word needs its colon.
const LABELS: Record<Field, RegExp> = {
  name: /(?:ten (?:nguoi nhan|khach(?: hang)?)|ho (?:va )?ten|nguoi nhan|(?:minh|em|toi|e) ten)(?: la)?|ten(?: (?:minh|em|toi))? la|(?:ten|khach(?: hang)?|name)(?= ?[:-])|^ten(?= )/,
  phone: /so dien thoai|dien thoai|so dt|sdt|(?:dt|phone|tel|lien he|so)(?= ?:? ?[(+]?(?:0|84)\d)/,
  address:
    /dia chi(?: (?:nhan|giao)(?: hang)?)?(?: la)?|d\/chi|d\/c|dchi|dc(?= ?[:\d])|address|(?:giao|ship|gui)(?: hang)? (?:den|toi|ve|qua)/,
  other: /(?:ghi chu|note|san pham|sp|so luong|sl|size|mau|cod|tong)(?= ?:)/,
};
const FIELDS = Object.keys(LABELS) as Field[];
const ANY_LABEL = new RegExp(
  `(?<![a-z0-9])(?:${FIELDS.map((field) => `(${LABELS[field].source})`).join('|')})(?![a-z])`,
  'g',
);
// These patterns need their accents: "Phương", "Quân" and "Dương" are names.
const PLACE_WORD =
  /(?:^|[\s,])(?:(?:phường|quận|huyện|xã|thôn|ấp|xóm|tỉnh|đường|phố|ngõ|ngách|hẻm|kiệt|chung cư|thị trấn|tp|tphcm|hcm|hà nội|đà nẵng)(?=$|[\s,.])|[pq]\.? ?\d)/;
const HOUSE_NUMBER = /^(?:[Ss]ố )?\d+[A-Za-z]?(?:\/\d+[A-Za-z]?)*,? (\S+) (\S+)/;
const CHAT_WORD =
  /(?:^| )(?:shop|ơi|ạ|nhé|nha|nhen|không|ko|cho|lấy|mua|đặt|ship|giao|gửi|chốt|ok|oke|dạ|cảm ơn|cám ơn|chào|alo|còn|size|màu|gọi|giúp|mình)(?= |$)/;
const EDGE_PUNCTUATION = /^[\s,.;:|/–-]+|[\s,.;:|/–-]+$/g;
const TRAILING_PARTICLES = /(?:[ ,]+(?:nhé|nha|nhen|ạ|shop|ơi))+[.!]*$/;

function cleanText(text: string): string {
  return text.replace(EDGE_PUNCTUATION, '').replace(TRAILING_PARTICLES, '').replace(/\s+/g, ' ');
}

function splitAtLabels(line: string): Segment[] {
  const segments: Segment[] = [];
  let field: Field | null = null;
  let start = 0;
  for (const match of foldCharacters(line).matchAll(ANY_LABEL)) {
    segments.push({ field, text: line.slice(start, match.index) });
    field = FIELDS[match.slice(1).findIndex((group) => group !== undefined)] ?? null;
    start = match.index + match[0].length;
  }
  return [...segments, { field, text: line.slice(start) }];
}

/** Removes phone numbers. Text after one no longer belongs to the label before it. */
function splitAtPhones({ field, text }: Segment): Segment[] {
  const match = findPhone(text);
  if (match === null) return [{ field, text }];
  return [
    { field, text: match.textBefore },
    ...splitAtPhones({ field: null, text: match.textAfter }),
  ];
}

function isCapitalized(word: string): boolean {
  return word.charAt(0) !== word.charAt(0).toLowerCase();
}

function isAddress(text: string): boolean {
  if (PLACE_WORD.test(text.toLowerCase())) return /[\d,]/.test(text);
  // "12 Lê Lợi" is an address, and "2 áo thun" is not.
  const streetWords = HOUSE_NUMBER.exec(text)?.slice(1);
  return streetWords?.every(isCapitalized) ?? false;
}

function isName(text: string): boolean {
  const isPlainWords = /^[a-z]+(?: [a-z]+){0,4}$/.test(foldText(text));
  return isPlainWords && text.length <= MAX_NAME_LENGTH && !CHAT_WORD.test(text.toLowerCase());
}

/** Separates "Đỗ Lan, 5/12 Trần Phú" into a name and an address. */
function splitLeadingName(segment: Segment): Segment[] {
  const [, head = '', tail = ''] = /^([^,;|\d]+?) ?(?:[,;|]| - ) ?(.+)$/.exec(segment.text) ?? [];
  const isSplittable =
    segment.field === 'name' || (segment.field === null && /^(?:[Ss]ố )?\d/.test(tail));
  if (!isSplittable || !isName(head) || PLACE_WORD.test(head.toLowerCase())) return [segment];
  return [
    { field: segment.field, text: head },
    { field: null, text: tail },
  ];
}

function splitSegments(message: string): Segment[] {
  return message
    .replace(/:[ \t]*\r?\n/g, ': ')
    .split(/[\r\n]+/)
    .flatMap((line) => splitAtLabels(line.trim()))
    .flatMap(splitAtPhones)
    .map(({ field, text }) => ({ field, text: cleanText(text) }))
    .filter(({ text }) => text !== '')
    .flatMap(splitLeadingName);
}

/** Finds the recipient in a chat message. A field that is absent or uncertain is null. */
export function parseOrderMessage(text: string): OrderMessage {
  const message = text
    .slice(0, MAX_MESSAGE_LENGTH)
    .normalize('NFC')
    .replace(/\u00a0/g, ' ');
  const segments = splitSegments(message);
  const listTexts = (field: Field | null): string[] =>
    segments.filter((segment) => segment.field === field).map((segment) => segment.text);

  const phone = findPhone(message)?.phone ?? null;
  const labelledAddress = listTexts('address').find(
    (candidate) =>
      !candidate.endsWith('?') &&
      /\S \S/.test(candidate) &&
      (isAddress(candidate) || !CHAT_WORD.test(candidate)),
  );
  const address = labelledAddress ?? listTexts(null).find(isAddress) ?? null;

  // Without a phone or an address, a few plain words are more likely chat than a name.
  const nameCandidates = phone === null && address === null ? [] : listTexts(null).filter(isName);
  const capitalizedNames = nameCandidates.filter((name) => name.split(' ').every(isCapitalized));
  const soleName = nameCandidates.length === 1 ? nameCandidates[0] : undefined;
  const labelledName = listTexts('name').find((name) => !name.endsWith('?'));
  const customerName = labelledName ?? capitalizedNames[0] ?? soleName ?? null;
  return { customerName, phone, address };
}
