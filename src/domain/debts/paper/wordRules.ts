import { tokenizeLine, type Token } from './tokenizeLine';
import {
  isAccentedPaymentWord,
  isAmbiguousPaymentWord,
  isCertainMagnitudeWord,
  isCommonNameWord,
  isDigitWord,
  isHonorific,
  isMagnitudeWord,
  isMiddleName,
  isNamePrefix,
  isNumberModifier,
  isOwingVerb,
  isPaymentObject,
  isPaymentPhrase,
} from './vocabulary';

export function getWord(tokens: readonly Token[], index: number): string {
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

export function isCapitalized(line: string, token: Token | undefined): boolean {
  if (token?.kind !== 'word') return false;
  const word = line.slice(token.start, token.end);
  return word !== token.text && word.slice(1) === token.text.slice(1);
}

/** True of "Thu" in "Ngọc Thu Hà" and "Chị Kim Thu", but not in "Kim thu" or "Chị Mai Thu". */
function continuesName(line: string, tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  const previousWord = getWord(tokens, index - 1);
  const nextWord = getWord(tokens, index + 1);
  if (!isCommonNameWord(word) || previousWord === '') return false;
  if (nextWord !== '' && !isPaymentObject(nextWord)) return true;
  if (isCapitalized(line, tokens[index])) {
    return isMiddleName(previousWord) || !isHonorific(getWord(tokens, 0));
  }
  // In a line of one letter case, only the usual pairs of "Thu" are taken for a name.
  return word === 'thu' && isMiddleName(previousWord) && !isCapitalized(line, tokens[index - 1]);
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
  // "Nợ anh Tú" is what the shop owes him, and "Công nợ anh Tú" what he owes.
  if (isOwingVerb(word) && isHonorific(nextWord))
    return !/^c[ôo]ng$/.test(getWord(tokens, index - 1));
  // "Hoàn" is the one such word that is a name with the same accent, as in "Lê Xuân Hoàn".
  if (/^hoàn$/.test(word)) {
    const endsGivenName =
      isMiddleName(getWord(tokens, index - 1)) && isCapitalized(line, tokens[index]);
    return !endsGivenName && !isNamePosition(tokens, index);
  }
  if (isAccentedPaymentWord(word)) return true;
  if (!isAmbiguousPaymentWord(word)) return false;
  if (index === 0) return nextWord !== '' && !startsName(word, nextWord);
  return !isNamePosition(tokens, index) && !continuesName(line, tokens, index);
}

export function hasPaymentWord(line: string): boolean {
  const tokens = tokenizeLine(line);
  return tokens.some((_, index) => isAboutPayment(line, tokens, index));
}

/** Tells whether the word is part of a number. "Cô Ba" and "anh Triệu" are names. */
export function isNumberWord(line: string, tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  const nextToken = tokens[index + 1];
  if (isCertainMagnitudeWord(word)) return true;
  if (isDigitWord(word) && isMagnitudeWord(getWord(tokens, index + 1))) return true;
  if (isNumberModifier(`${word} ${nextToken?.text}`)) return true;
  if (nextToken?.kind !== 'number') return false;
  if (/^tri[ệe]u$/.test(word)) return !isNamePosition(tokens, index);
  if (isDigitWord(word) || isMagnitudeWord(word)) {
    // "Mai hai 50" may mean 250, whereas "Mai Hai" and "cô hai" are names.
    const breaksCapitalization =
      isCapitalized(line, tokens[index - 1]) && !isCapitalized(line, tokens[index]);
    return breaksCapitalization && !isNamePosition(tokens, index);
  }
  // "Thang" and "Trang" are names too, but a month or a page has a small number.
  const isMonthOrPage = /^t[hr]ang$/.test(word) && Number(nextToken.text) <= 12;
  return isMonthOrPage || isNumberModifier(word);
}
