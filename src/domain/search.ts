import { normalizePhone } from './phone';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PHONE_QUERY = /^[+(\d][\d\s().+-]*$/;

export function removeDiacritics(text: string): string {
  // NFD does not decompose đ. Some keyboards type the look-alike ð instead.
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[đð]/g, 'd')
    .replace(/[ĐÐ]/g, 'D');
}

/** Returns lower-case text without diacritics and with single spaces. */
export function foldText(text: string): string {
  return removeDiacritics(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Folds NFC text without changing its length, so a match index also applies to `text`. */
export function foldCharacters(text: string): string {
  return text.replace(/[A-Z\u00c0-\u1ef9]/g, (character) => foldText(character)[0] ?? ' ');
}

/** Returns the key that `createSearchMatcher` tests. Compute it once per record. */
export function createSearchKey(texts: readonly string[], phone: string | null = null): string {
  return foldText([...texts, phone === null ? '' : normalizePhone(phone)].join(' '));
}

/** Returns a predicate for keys that contain every word of `query`, or `query` as a phone number. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const foldedQuery = foldText(query);
  const phoneDigits = PHONE_QUERY.test(foldedQuery) ? normalizePhone(foldedQuery) : '';
  if (phoneDigits !== '' && phoneDigits !== foldedQuery) {
    return (searchKey) => searchKey.includes(phoneDigits) || searchKey.includes(foldedQuery);
  }
  const [firstWord = '', ...otherWords] = foldedQuery.split(' ');
  if (otherWords.length === 0) return (searchKey) => searchKey.includes(firstWord);
  return (searchKey) =>
    searchKey.includes(firstWord) && otherWords.every((word) => searchKey.includes(word));
}
