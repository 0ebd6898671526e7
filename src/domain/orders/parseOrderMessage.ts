import { MAX_NAME_LENGTH } from '../limits';
import { foldText } from '../search';
import { splitMessage, type MessageField, type Segment } from './messageSegments';

export interface OrderMessage {
  readonly customerName: string | null;
  readonly phone: string | null;
  readonly address: string | null;
}

export const MAX_MESSAGE_LENGTH = 5_000;

// These patterns need their accents: "Phương", "Quân" and "Dương" are names.
// "Đường" is also sugar, so it counts only with a word after it.
const PLACE_WORD =
  /(?:^|[\s,])(?:(?:phường|quận|huyện|xã|thôn|ấp|xóm|tỉnh|đường(?= \S)|phố|ngõ|ngách|hẻm|kiệt(?= \d)|chung cư|thị trấn|tp|tphcm|hcm|hà nội|đà nẵng)(?=$|[\s,.])|[pq]\.? ?\d)/g;
const HOUSE_NUMBER = /^(?:[Ss]ố )?\d+[A-Za-z]?(?:\/\d+[A-Za-z]?)*,? (\S+) (\S+)/;
const CHAT_WORD =
  /(?:^| )(?:shop|ơi|ạ|nhé|nha|nhen|không|ko|cho|lấy|mua|đặt|ship|giao|gửi|chốt|ok|oke|dạ|cảm ơn|cám ơn|chào|alo|còn|size|màu|gọi|giúp|mình|hoặc)(?= |$)/;

function isCapitalized(word: string): boolean {
  return word.charAt(0) !== word.charAt(0).toLowerCase();
}

function countPlaceWords(text: string): number {
  return text.toLowerCase().match(PLACE_WORD)?.length ?? 0;
}

/** Returns 0 for text that is not an address, and more for each sign that it is one. */
function scoreAddress(text: string): number {
  const placeWordCount = countPlaceWords(text);
  // "12 Lê Lợi" starts an address, and "2 áo thun" does not.
  const hasHouseNumber = HOUSE_NUMBER.exec(text)?.slice(1).every(isCapitalized) ?? false;
  const hasPlaces = placeWordCount >= (/[\d,]/.test(text) ? 1 : 2);
  if (!hasHouseNumber && !hasPlaces) return 0;
  return Number(hasHouseNumber) + Number(text.includes(',')) + 2 * placeWordCount;
}

function isName(text: string): boolean {
  const isPlainWords = /^[a-z]+(?: [a-z]+){0,4}$/.test(foldText(text));
  return (
    isPlainWords &&
    text.length <= MAX_NAME_LENGTH &&
    !CHAT_WORD.test(text.toLowerCase()) &&
    countPlaceWords(text) === 0
  );
}

/** Separates "Đỗ Lan, 5/12 Trần Phú" into a name and an address. */
function splitLeadingName(segment: Segment): Segment[] {
  const [, head = '', tail = ''] = /^([^,;|\d]+?) ?(?:[,;|]| - ) ?(.+)$/.exec(segment.text) ?? [];
  const isSplittable =
    segment.field === 'name' || (segment.field === null && /^(?:[Ss]ố )?\d/.test(tail));
  if (!isSplittable || !isName(head)) return [segment];
  return [
    { field: segment.field, text: head, phone: null },
    { field: null, text: tail, phone: segment.phone },
  ];
}

/** Joins an address that continues on the next line with its ward or district. */
function joinAddressLines(segments: readonly Segment[]): Segment[] {
  const joined: Segment[] = [];
  for (const segment of segments) {
    const previous = joined.at(-1);
    const isOpenAddress =
      previous?.phone === null && (previous.field === 'address' || scoreAddress(previous.text) > 0);
    const isContinuation =
      segment.field === null && /^\D/.test(segment.text) && countPlaceWords(segment.text) > 0;
    if (isOpenAddress && isContinuation)
      joined.splice(-1, 1, {
        ...segment,
        field: previous.field,
        text: `${previous.text}, ${segment.text}`,
      });
    else joined.push(segment);
  }
  return joined;
}

/** A question is never an answer to a label. */
function listTexts(segments: readonly Segment[], field: MessageField | null): string[] {
  return segments
    .filter(
      (segment) => segment.field === field && segment.text !== '' && !segment.text.endsWith('?'),
    )
    .map(({ text }) => text);
}

function choosePhone(segments: readonly Segment[]): string | null {
  const candidates = segments.filter(({ field, phone }) => phone !== null && field !== 'other');
  return (candidates.find(({ field }) => field !== null) ?? candidates[0])?.phone ?? null;
}

function chooseAddress(segments: readonly Segment[]): string | null {
  const labelledTexts = listTexts(segments, 'address');
  const [likeliestText] = listTexts(segments, null)
    .filter(scoreAddress)
    .sort((left, right) => scoreAddress(right) - scoreAddress(left));
  return (
    labelledTexts.find(scoreAddress) ??
    likeliestText ??
    labelledTexts.find((text) => text.includes(' ') && !CHAT_WORD.test(text)) ??
    null
  );
}

function chooseUnlabelledName(segments: readonly Segment[]): string | null {
  const candidates = listTexts(segments, null).filter(isName);
  const capitalizedNames = candidates.filter((name) => name.split(' ').every(isCapitalized));
  const likeliestNames = capitalizedNames.length > 0 ? capitalizedNames : candidates;
  return likeliestNames.length === 1 ? (likeliestNames[0] ?? null) : null;
}

/** Finds the recipient in a chat message. A field that is absent or uncertain is null. */
export function parseOrderMessage(text: string): OrderMessage {
  const message = text
    .slice(0, MAX_MESSAGE_LENGTH)
    .normalize('NFC')
    .replace(/\u00a0/g, ' ');
  const segments = joinAddressLines(splitMessage(message).flatMap(splitLeadingName));
  const phone = choosePhone(segments);
  const address = chooseAddress(segments);
  const labelledName = listTexts(segments, 'name').find((name) => !name.includes(':'));
  // Without a phone or an address, a few plain words are more likely chat than a name.
  const unlabelledName = phone === null && address === null ? null : chooseUnlabelledName(segments);
  return { customerName: labelledName ?? unlabelledName, phone, address };
}
