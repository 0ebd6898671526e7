import { foldCharacters } from '../../search';

export interface Word {
  readonly text: string;
  readonly foldedText: string;
  /** The word's diacritics in code point order, so that "Hoà" and "Hòa" have the same value. */
  readonly accents: string;
  readonly start: number;
  readonly end: number;
}

// A price ("250.000") and a house number ("12/3A") are one word each.
const WORD = /\d{1,3}(?:\.\d{3})+d?(?![a-z\d])|[a-z\d]+(?:\/[a-z\d]+)*/g;
const ACCENT = /[\u0300-\u036fđ]/g;

/** `text` must be NFC. */
export function splitWords(text: string): Word[] {
  return [...foldCharacters(text).matchAll(WORD)].map(({ 0: foldedText, index: start }) => {
    const end = start + foldedText.length;
    const wordText = text.slice(start, end);
    const accents = (wordText.toLowerCase().normalize('NFD').match(ACCENT) ?? []).sort().join('');
    return { text: wordText, foldedText, accents, start, end };
  });
}

/** Accents may be left out, but other accents make another word: "Quân" is not "quận". */
export function isSpellingOf(word: Word, expectedWord: Word): boolean {
  return (
    word.foldedText === expectedWord.foldedText &&
    (word.accents === '' || word.accents === expectedWord.accents)
  );
}

export function isNumeric(word: Word | undefined): boolean {
  return word !== undefined && /^\d/.test(word.text);
}

export function isCapitalized({ text }: Word): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}
