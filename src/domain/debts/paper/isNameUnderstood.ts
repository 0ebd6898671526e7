import { isDescriptionStart, isNameSyllable } from './nameVocabulary';
import type { Token } from './tokenizeLine';
import { isGoodsWord, isHonorific, isNamePrefix, isNumberLabel, isTotalWord } from './vocabulary';
import { getWord, isCapitalized, isNamePosition } from './wordRules';

function isListedName(word: string): boolean {
  return isNameSyllable(word) || isNamePrefix(word) || isHonorific(word);
}

function isNameWord(line: string, words: readonly Token[], index: number): boolean {
  const isListed = isListedName(getWord(words, index));
  if (index === 0) {
    // A line's first capital says nothing, and in "Xì chị Mai" the name starts at "chị".
    const precedesName = isHonorific(getWord(words, 1)) && !isCapitalized(line, words[1]);
    return isListed || !precedesName;
  }
  if (isNamePosition(words, index) || isCapitalized(line, words[index])) return true;
  // Whoever capitalizes "Mai" in "Chị Mai thanh" would also capitalize the name "Thanh".
  const breaksCapitalization = index > 1 && isCapitalized(line, words[index - 1]);
  return isListed && !breaksCapitalization;
}

/** `isName` tells that the word was read as a name. Then "hoa" is no longer the "hoá" of goods. */
function startsDescription(words: readonly Token[], index: number, isName: boolean): boolean {
  const word = getWord(words, index);
  const nextWord = getWord(words, index + 1);
  const phrase = `${word} ${nextWord}`;
  if (isDescriptionStart(phrase)) return true;
  if (isName && isListedName(word)) return false;
  // "Tuấn em chị Mai" is her brother.
  if (isHonorific(word)) return nextWord !== '';
  return isDescriptionStart(word) || isGoodsWord(word) || isNumberLabel(word);
}

/**
 * Tells whether `words` are a name, which a description such as "bán rau" may follow. No list holds
 * all slang for paying, so the unknown word of "Chị Mai xì" must not pass as part of the name.
 */
export function isNameUnderstood(line: string, words: readonly Token[]): boolean {
  // A total's label stays readable, so that the total can be checked against the rows.
  if (words.every(({ text }) => isTotalWord(text))) return true;
  for (const index of words.keys()) {
    const isName = isNameWord(line, words, index);
    if (startsDescription(words, index, isName)) return true;
    if (!isName) return false;
  }
  return true;
}
