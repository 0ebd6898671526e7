import { parseAmount } from '../../money';
import { findPhone } from '../../phone';
import { isNameUnderstood } from './isNameUnderstood';
import { tokenizeLine, type Token } from './tokenizeLine';
import { createUnreadDebt, type ListUnit, type PaperDebt, type PaperFault } from './types';
import {
  isAccentedGoodsWord,
  isDigitWord,
  isFillerStart,
  isFillerWord,
  isGoodsWord,
  isHonorific,
  isMagnitudeWord,
  isNumberLabel,
} from './vocabulary';
import { isAboutPayment, isNamePosition, isNumberWord } from './wordRules';

const BIRTH_RANK = /^(?:[2-9]|10)$/;
const HOUSE_NUMBER = /^[a-z]?\d{1,4}[a-c]?$/;
/** Before goods, as in "5 trứng", such a number counts them. */
const QUANTITY = /^\d\d?$/;
const YEAR = /^20[1-3]\d$/;
/** No name, phone and amount are longer together. */
const MAX_ROW_LENGTH = 160;
const MAX_UNIT_COUNT = 99_999;

/** Replaces the phone with a tab. A number that lacks a digit must not borrow one from the amount. */
function extractPhone(line: string): { phone: string | null; text: string } {
  const match = findPhone(line);
  if (match === null) return { phone: null, text: line };
  const { phone, textBefore, textAfter } = match;
  const phoneText = line.slice(textBefore.length, line.length - textAfter.length);
  if (/\d{7}\D\d/.test(phoneText) || /^\.\d/.test(textAfter)) return { phone: null, text: line };
  const textWithoutDash = `${textBefore.replace(/[-–]$/, '')}\t${textAfter.replace(/^(?: [-–] |[-–])/, '')}`;
  return { phone, text: textWithoutDash.trim() };
}

/** Tokenizes `text`, and turns the number of "Cô 7" or "phòng 12" into a word of the name. */
function tokenizeWithNameNumbers(text: string): Token[] {
  const tokens = tokenizeLine(text);
  for (let index = 1; index < tokens.length; index++) {
    const { text: previousWord, end: previousEnd } = tokens[index - 1] as Token;
    const { text: tokenText, start } = tokens[index] as Token;
    // "7 250 000" is one token, of which only the first group can belong to the name.
    const firstGroup = tokenText.replace(/(?: \d{3}){2,}\D*$/, '');
    const isRank = index === 1 && isHonorific(previousWord) && BIRTH_RANK.test(firstGroup);
    const isLabelled = isNumberLabel(previousWord) && HOUSE_NUMBER.test(firstGroup);
    if (text.slice(previousEnd, start) !== ' ' || !(isRank || isLabelled)) continue;
    const end = start + firstGroup.length;
    const word: Token = { kind: 'word', text: firstGroup, start, end };
    tokens.splice(index, 1, word, ...tokenizeLine(text.slice(0, start + tokenText.length), end));
  }
  return tokens;
}

function isKnownWord({ text }: Token): boolean {
  return isFillerWord(text) || isGoodsWord(text);
}

/** Where a name must stand, "Thieu" and "Tong" are names, and "Tổng" labels a total. */
function canStartFiller(words: readonly Token[], index: number): boolean {
  const { text } = words[index] as Token;
  if (isNamePosition(words, index)) return /^(?:n[ợo]|c[òo]n|thiếu|s[ốổ])$/.test(text);
  return isFillerStart(text) || /^tiền$/.test(text);
}

/** Returns the index of the filler that ends `words`, as in "Mai còn nợ tiền gạo", or their count. */
function findFillerIndex(words: readonly Token[]): number {
  const index = words.findIndex(
    (_, wordIndex) => canStartFiller(words, wordIndex) && words.slice(wordIndex).every(isKnownWord),
  );
  return index < 0 ? words.length : index;
}

function sliceTokens(text: string, tokens: readonly Token[]): string {
  const slice = text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0).replace(/\s+/g, ' ');
  return /\([^)]*$/.test(slice) ? `${slice})` : slice;
}

function readName(text: string, words: readonly Token[]): string {
  const nameWords = words.slice(0, findFillerIndex(words));
  const isGoods = nameWords.every(
    (word) => isAccentedGoodsWord(word.text) || /^tiền$/.test(word.text),
  );
  return isGoods ? '' : sliceTokens(text, nameWords);
}

/** The end of a cell, or the tab that replaces a phone, shows where a name ends. */
function isNameClear(text: string, nameWords: readonly Token[]): boolean {
  const isDelimited = /^[ ")]*[\t,;|]/.test(text.slice(nameWords.at(-1)?.end));
  return isDelimited || isNameUnderstood(text, nameWords);
}

export function hasOwnUnit(numberText: string): boolean {
  return /[^\d., ]/.test(numberText);
}

function readAmount(numberText: string, unit: ListUnit | null): number | null {
  const amount = parseAmount(numberText);
  if (hasOwnUnit(numberText)) return amount;
  // A leading zero, or a large number that is not round, is a broken phone or several amounts.
  const isUneven = amount !== null && amount >= 10_000_000 && amount % 500 !== 0;
  if (numberText.startsWith('0') || isUneven) return null;
  if (unit === null) return YEAR.test(numberText) ? null : amount;
  if (unit === 'other') return null;
  // "250.000" under a title that says thousands was probably written in full.
  const contradictsUnit = amount !== null && amount > MAX_UNIT_COUNT;
  return contradictsUnit ? null : parseAmount(`${numberText} ${unit}`);
}

function findTokenFault(text: string, tokens: readonly Token[], index: number): PaperFault | null {
  const { kind, text: tokenText } = tokens[index] as Token;
  if (kind === 'sign') return 'sign';
  if (kind === 'symbol') return /\d/.test(tokenText) ? 'extraNumber' : 'unknownText';
  if (isAboutPayment(text, tokens, index)) return 'payment';
  const previousToken = tokens[index - 1];
  const continuesNumber =
    previousToken?.kind === 'number' && (isDigitWord(tokenText) || isMagnitudeWord(tokenText));
  const followsQuantity =
    isGoodsWord(tokenText) && previousToken?.kind === 'number' && QUANTITY.test(previousToken.text);
  return continuesNumber || followsQuantity || isNumberWord(text, tokens, index)
    ? 'extraNumber'
    : null;
}

/**
 * Reads one NFC line. It is accepted only when each token is part of the name, the phone, the one
 * amount or known filler. `unit` applies to an amount that has none of its own.
 */
export function parsePaperLine(line: string, unit: ListUnit | null): PaperDebt {
  if (line.length > MAX_ROW_LENGTH) return createUnreadDebt(line, 'unknownText');
  const { phone, text } = extractPhone(line);
  const tokens = tokenizeWithNameNumbers(text);
  const faults = tokens.map((_, index) => findTokenFault(text, tokens, index));
  const leadingWordCount = tokens.findIndex(({ kind }, index) => kind !== 'word' || faults[index]);
  const leadingWords = leadingWordCount < 0 ? tokens : tokens.slice(0, leadingWordCount);
  const leadingName = readName(text, leadingWords);
  const flagLine = (fault: PaperFault): PaperDebt => ({
    ...createUnreadDebt(line, fault),
    name: leadingName,
    phone,
  });

  const tokenFault = faults.includes('payment') ? 'payment' : faults.find(Boolean);
  if (tokenFault) return flagLine(tokenFault);
  const [number, ...otherNumbers] = tokens.filter(({ kind }) => kind === 'number');
  if (number === undefined) return flagLine('noAmount');
  if (otherNumbers.length > 0) return flagLine('extraNumber');
  const amount = readAmount(number.text, unit);
  if (amount === null) return flagLine('unclearAmount');

  const trailingWords = tokens.slice(leadingWords.length + 1);
  const [nameWords, otherWords] =
    leadingName === '' ? [trailingWords, leadingWords] : [leadingWords, trailingWords];
  const name = readName(text, nameWords);
  if (name === '' && phone === null) return flagLine('noName');
  const fillerIndex = findFillerIndex(nameWords);
  const filler = [...nameWords.slice(fillerIndex), ...otherWords];
  if (!filler.every(isKnownWord) || !isNameClear(text, nameWords.slice(0, fillerIndex))) {
    return flagLine('unknownText');
  }

  const goods = filler.filter((word) => !isFillerWord(word.text));
  const note = goods.map((word) => word.text).join(' ');
  const hasUnit = unit !== null || hasOwnUnit(number.text);
  return { name, phone, amount, hasUnit, note, line, fault: null };
}
