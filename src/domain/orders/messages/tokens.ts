import messageWords from '../../../../assets/message-words.json';
import placeNames from '../../../../assets/place-names.json';
import { groupBy } from '../../lists';
import { isNumeric, isSpellingOf, splitWords, type Word } from './words';

/**
 * A `division` is a word such as "phường", and a `site` one such as "đường" or "chung cư".
 * Without accents some of them are also names ("Phuong", "Duong"), and are then `ambiguous`.
 */
type TokenKind =
  | 'province'
  | 'district'
  | 'street'
  | 'division'
  | 'site'
  | 'ambiguous'
  | 'chat'
  | 'product'
  | 'number'
  | 'word';

export interface Token {
  readonly kind: TokenKind;
  readonly words: readonly [Word, ...Word[]];
}

interface Phrase {
  readonly kind: TokenKind;
  readonly words: readonly Word[];
  /** A phrase that ends with # in the word list counts only before a number. */
  readonly needsNumber: boolean;
}

const PHRASES_BY_KIND: readonly [TokenKind, readonly string[]][] = [
  ['province', placeNames.provinces],
  ['province', placeNames.mergedProvinces],
  ['province', placeNames.provinceAliases],
  ['district', Object.values(placeNames.districts).flat()],
  ['district', placeNames.towns],
  ['district', placeNames.namesWithProductWords],
  ['chat', messageWords.chat],
  ['division', messageWords.divisions],
  ['site', messageWords.sites],
  ['street', placeNames.streets],
  ['product', messageWords.products],
];
const AMBIGUOUS_WORDS = new Set(messageWords.ambiguousWithoutAccents);
const NUMBERED_DIVISION = /^[pqf]\d{1,2}$/;
const PATTERNS_BY_KIND: readonly [TokenKind, RegExp][] = [
  ['division', NUMBERED_DIVISION],
  ['site', /^(?:kp|kv|ql|tl|km|sn|tdp)\d/],
  ['product', /^(?:\d+(?:kg|ml|gr|[05]0g|0k|\dkd)|\d{3,}k|x\d+|\d+(?:\.\d{3})+d?)$/],
  // Too long for a house number: a mistyped phone number or an account number.
  ['chat', /^\d{8,}$/],
  ['number', /^[a-z]{0,2}\d{1,4}(?:[a-z]\d{0,2}|bis|ter)?(?:\/|$)/],
];

let phrasesByFirstWord: Map<string | undefined, Phrase[]> | undefined;

/** Longest first. The index is built at the first paste, to keep it out of the app's start. */
function listPhrases(firstWord: Word): readonly Phrase[] {
  phrasesByFirstWord ??= groupBy(
    PHRASES_BY_KIND.flatMap(([kind, texts]) =>
      texts.map((text) => ({ kind, words: splitWords(text), needsNumber: text.endsWith('#') })),
    ).sort(
      (left, right) =>
        right.words.length - left.words.length ||
        Number(right.needsNumber) - Number(left.needsNumber),
    ),
    (phrase) => phrase.words[0]?.foldedText,
  );
  return phrasesByFirstWord.get(firstWord.foldedText) ?? [];
}

function isPhraseAt(words: readonly Word[], index: number, phrase: Phrase): boolean {
  const isSpelled = phrase.words.every((expectedWord, offset) => {
    const word = words[index + offset];
    return word !== undefined && isSpellingOf(word, expectedWord);
  });
  return isSpelled && (!phrase.needsNumber || isNumeric(words[index + phrase.words.length]));
}

function getPhraseKind({ kind, words, needsNumber }: Phrase, word: Word, next?: Word): TokenKind {
  const isAmbiguous =
    words.length === 1 &&
    !needsNumber &&
    word.accents === '' &&
    AMBIGUOUS_WORDS.has(word.foldedText);
  if (kind !== 'division' && kind !== 'site') return isAmbiguous ? 'word' : kind;
  // "Đường" with nothing after it is sugar, and "Trường" is a name.
  if (next === undefined && words.length === 1 && word.accents !== '') return 'word';
  if (!isAmbiguous || isNumeric(next)) return kind;
  return next === undefined ? 'word' : 'ambiguous';
}

/** True after "ha noi 2", where "hop" is a box. Elsewhere it can start a name: "12 hop thanh". */
function endsWithQuantity(tokens: readonly Token[]): boolean {
  const [division, place, quantity] = [tokens.at(-3), tokens.at(-2), tokens.at(-1)];
  const isNumberedDivision =
    (isKind(place, 'number') && isKind(division, 'division')) ||
    NUMBERED_DIVISION.test(place?.words[0].foldedText ?? '');
  return (
    isKind(quantity, 'number') && (isKind(place, 'district', 'province') || isNumberedDivision)
  );
}

function readToken(words: readonly Word[], index: number, earlierTokens: readonly Token[]): Token {
  const word = words[index] as Word;
  const phrase = listPhrases(word).find((candidate) => isPhraseAt(words, index, candidate));
  if (phrase === undefined) {
    const [kind = 'word'] =
      PATTERNS_BY_KIND.find(([, pattern]) => pattern.test(word.foldedText)) ?? [];
    // "50K" before a street is no price.
    const isHouseNumber = index === 0 && isNumeric(word) && isFamilyName(words[1]);
    return { kind: kind === 'product' && isHouseNumber ? 'number' : kind, words: [word] };
  }
  const end = index + phrase.words.length;
  const isCounted =
    phrase.kind === 'product' && endsWithQuantity(earlierTokens) && !isUnambiguousFamilyName(word);
  return {
    kind: isCounted ? 'product' : getPhraseKind(phrase, word, words[end]),
    words: [word, ...words.slice(index + 1, end)],
  };
}

/** Groups `words` into the longest known phrases, from left to right. */
export function tokenizeWords(words: readonly Word[]): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const token = readToken(words, index, tokens);
    tokens.push(token);
    index += token.words.length;
  }
  return tokens;
}

/** Also true for a word that is ambiguous without its accents: "quan" can be "quần". */
export function canBeProduct(word: Word): boolean {
  return listPhrases(word).some(
    (phrase) => phrase.kind === 'product' && isPhraseAt([word], 0, phrase),
  );
}

export function isKind(token: Token | undefined, ...kinds: TokenKind[]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

const FAMILY_NAMES = splitWords(messageWords.familyNames.join(' '));
const AMBIGUOUS_FAMILY_NAMES = splitWords(messageWords.titlesAndAmbiguousFamilyNames.join(' '));

function isListed(word: Word | undefined, names: readonly Word[]): boolean {
  return word !== undefined && names.some((name) => isSpellingOf(word, name));
}

/** False for a family name that is also an everyday word, such as "Đào". */
export function isUnambiguousFamilyName(word: Word | undefined): boolean {
  return isListed(word, FAMILY_NAMES);
}

/** Also true for a title such as "Chị". */
export function isFamilyName(word: Word | undefined): boolean {
  return isListed(word, FAMILY_NAMES) || isListed(word, AMBIGUOUS_FAMILY_NAMES);
}
