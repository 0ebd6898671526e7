import type { Token } from './tokenizeLine';
import {
  isAccentedPaymentWord,
  isAmbiguousPaymentWord,
  isCertainMagnitudeWord,
  isCommonNameWord,
  isDigitWord,
  isHonorific,
  isMagnitudeWord,
  isNamePrefix,
  isNumberModifier,
  isPaymentObject,
  isPaymentPhrase,
} from './vocabulary';

function getWord(tokens: readonly Token[], index: number): string {
  const token = tokens[index];
  return token?.kind === 'word' ? token.text : '';
}

/** Tells whether a name must stand at `index`: first, or after "chị" or "Thị". */
export function isNamePosition(tokens: readonly Token[], index: number): boolean {
  const previousWord = getWord(tokens, index - 1);
  // Later in a line, "Anh" and "Chi" are given names: "Lan Anh tra 50k".
  const followsHonorific = index === 1 && isHonorific(previousWord);
  // After an honorific, "Văn" and "Lê" are given names too: "anh Van tra 50k".
  const followsPrefix = isNamePrefix(previousWord) && !isHonorific(getWord(tokens, index - 2));
  return index === 0 || followsHonorific || followsPrefix;
}

function isCapitalized(line: string, token: Token | undefined): boolean {
  if (token?.kind !== 'word') return false;
  const word = line.slice(token.start, token.end);
  return word !== token.text && word.slice(1) === token.text.slice(1);
}

/** True of "Thu" in "Ngọc Thu Hà" and "Hoài Thu", but not in "Hoài thu" or "Chị Mai Thu". */
function continuesName(line: string, tokens: readonly Token[], index: number): boolean {
  if (!isCommonNameWord(getWord(tokens, index)) || getWord(tokens, index - 1) === '') return false;
  const nextWord = getWord(tokens, index + 1);
  const isInCapitalizedName =
    isCapitalized(line, tokens[index]) && !isHonorific(getWord(tokens, 0));
  return isInCapitalizedName || (nextWord !== '' && !isPaymentObject(nextWord));
}

/** "Thu Hà" and "Tra My" are names, but "thu chị Mai" and "tra Mai" are payments. */
function startsName(word: string, nextWord: string): boolean {
  if (word === 'tra') return /^(?:my|mi|giang)$/.test(nextWord);
  const canBeName = isCommonNameWord(word) || /^d[ưu]$/.test(word);
  return canBeName && !isHonorific(nextWord) && !isPaymentObject(nextWord);
}

export function isAboutPayment(line: string, tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  const nextWord = getWord(tokens, index + 1);
  if (isPaymentPhrase(word) || isPaymentPhrase(`${word} ${nextWord}`)) return true;
  // "Hoàn" is the one such word that is a name with the same accent.
  if (isAccentedPaymentWord(word)) return !/^hoàn$/.test(word) || !isNamePosition(tokens, index);
  if (!isAmbiguousPaymentWord(word)) return false;
  if (index === 0) return nextWord !== '' && !startsName(word, nextWord);
  return !isNamePosition(tokens, index) && !continuesName(line, tokens, index);
}

/** Tells whether the word is part of a number. "Cô Ba" and "anh Triệu" are names. */
export function isNumberWord(line: string, tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  const nextToken = tokens[index + 1];
  if (isCertainMagnitudeWord(word)) return true;
  if (isDigitWord(word) && isMagnitudeWord(getWord(tokens, index + 1))) return true;
  if (nextToken?.kind !== 'number') return false;
  if (/^tri[ệe]u$/.test(word)) return !isNamePosition(tokens, index);
  if (isDigitWord(word) || isMagnitudeWord(word)) {
    // "Mai hai 50" may mean 250, whereas "Mai Hai" and "cô hai" are names.
    const breaksCapitalization =
      isCapitalized(line, tokens[index - 1]) && !isCapitalized(line, tokens[index]);
    return breaksCapitalization && !isNamePosition(tokens, index);
  }
  // Without its accent, "tháng" is also the name "Thắng".
  const isMonth = word === 'thang' && Number(nextToken.text) <= 12;
  return isMonth || isNumberModifier(word);
}
