import messageWords from '../../../../assets/message-words.json';
import { MAX_QUANTITY } from '../../limits';
import { groupBy } from '../../lists';
import { memoizeByReference } from '../../memoizeByReference';
import type { CatalogEntry } from '../suggestions';
import type { OrderItem } from '../types';
import { joinClauses, type Clause } from './clauses';
import { isSpellingOf, splitWords, type Word } from './words';

export interface ProposedItem extends Omit<OrderItem, 'id'> {
  /** False when the words fit several products, or say more than the product's name. */
  readonly isCertain: boolean;
}

interface Mention {
  readonly item: OrderItem;
  readonly start: number;
  /** The index after the last word that belongs to the product's name. */
  readonly end: number;
  readonly matchedCount: number;
  readonly isWholeName: boolean;
}

const MAX_OPTION_COUNT = 3;
const NUMBER_WORDS = splitWords(messageWords.numbers.join(' '));
const COUNTER =
  /^(?:x|cai|chiec|bo|doi|hop|hu|lo|chai|lon|goi|bich|tui|thung|ly|phan|cuon|cay|thoi|set)$/;
const WEIGHT = /^(?:kg|ky|ki|can|lang|g|gr|ml|lit)$/;
/** Words that may stand between the words of a product's name: "áo thun màu đen size L". */
const ATTRIBUTE = /^(?:mau|size|sz|loai|vi|co)$/;
/** These also end a question: "còn cà phê không". */
const NEGATION = /^(?:khong|ko|huy)$/;
const FILLER = /^(?:va|voi|them|nua|nha|nhe|a|di|shop|sl|\d+)$/;

/** "400g" and "400 g" give the same words, and so do "x2" and "x 2". */
function splitProductWords(text: string): Word[] {
  return splitWords(
    text.replace(/(\d)([a-z])/gi, '$1 $2').replace(/(?:×|\*|\bx)(?= ?\d)/gi, ' x '),
  );
}

const listNameWords = memoizeByReference((item: OrderItem): Word[] =>
  splitProductWords(item.productName),
);

const indexByFirstWord = memoizeByReference((catalog: readonly CatalogEntry[]) =>
  groupBy(catalog, ({ searchKey }) => /[a-z]+|\d+/.exec(searchKey)?.[0]),
);

function isSameWord(left: Word | undefined, right: Word | undefined): boolean {
  return !!left && !!right && (isSpellingOf(left, right) || isSpellingOf(right, left));
}

/** A mention starts with the name's first two words, and may skip or reorder the others. */
function readMention(words: readonly Word[], start: number, item: OrderItem): Mention | null {
  const [first, second, ...remainingWords] = listNameWords(item);
  if (!isSameWord(words[start], first) || (second && !isSameWord(words[start + 1], second)))
    return null;
  let matchedCount = second ? 2 : 1;
  let end = start + matchedCount;
  for (let index = end; index < words.length; index++) {
    const nameIndex = remainingWords.findIndex((nameWord) => isSameWord(words[index], nameWord));
    if (nameIndex === -1 && !ATTRIBUTE.test(words[index]?.foldedText ?? '')) break;
    if (nameIndex === -1) continue;
    remainingWords.splice(nameIndex, 1);
    matchedCount++;
    end = index + 1;
  }
  const isWholeName = remainingWords.every(({ foldedText }) => ATTRIBUTE.test(foldedText));
  return { item, start, end, matchedCount, isWholeName };
}

/** Returns the products that the words at `start` fit best, most recently sold first. */
function listBestMentions(
  words: readonly Word[],
  start: number,
  catalog: readonly CatalogEntry[],
): Mention[] {
  const mentions = (indexByFirstWord(catalog).get(words[start]?.foldedText) ?? []).flatMap(
    ({ item }) => readMention(words, start, item) ?? [],
  );
  const bestCount = mentions.reduce((count, mention) => Math.max(count, mention.matchedCount), 0);
  const bestMentions = mentions.filter(({ matchedCount }) => matchedCount === bestCount);
  const wholeMention = bestMentions.find(({ isWholeName }) => isWholeName);
  return wholeMention ? [wholeMention] : bestMentions.slice(0, MAX_OPTION_COUNT);
}

function readNumber(word: Word | undefined): number | null {
  if (word === undefined) return null;
  const number = /^\d+$/.test(word.text)
    ? Number(word.text)
    : NUMBER_WORDS.findIndex((numberWord) => isSpellingOf(word, numberWord)) + 1;
  return number >= 1 && number <= MAX_QUANTITY ? number : null;
}

/** Returns the index of the quantity in "2 hộp trà", "trà 2 hộp" or "trà đen x2", or -1. */
function findQuantityIndex(
  words: readonly Word[],
  { start, end }: Mention,
  firstFreeIndex: number,
): number {
  const getText = (index: number): string => words[index]?.foldedText ?? '';
  const isUnit = (index: number): boolean =>
    COUNTER.test(getText(index)) || WEIGHT.test(getText(index));
  const isCount = (index: number): boolean =>
    readNumber(words[index]) !== null && !ATTRIBUTE.test(getText(index - 1));
  const leadingIndex = isUnit(start - 1) ? start - 2 : start - 1;
  if (leadingIndex >= firstFreeIndex && isCount(leadingIndex)) return leadingIndex;
  const boundary = words.findIndex(
    (word, index) => index >= end && /^(?:va|voi|them)$/.test(word.foldedText),
  );
  return words.findIndex(
    (word, index) =>
      index >= end &&
      (boundary === -1 || index < boundary) &&
      /^\d{1,3}$/.test(word.text) &&
      isCount(index) &&
      getText(index + 1) !== 'k' &&
      !WEIGHT.test(getText(index + 1)) &&
      (index === end || /^(?:x|sl|luong)$/.test(getText(index - 1)) || isUnit(index + 1)),
  );
}

function readItems(words: readonly Word[], catalog: readonly CatalogEntry[]): ProposedItem[] {
  const items: ProposedItem[] = [];
  const isNegated = words.some(({ foldedText }) => NEGATION.test(foldedText));
  let firstFreeIndex = 0;
  for (let index = 0; index < words.length; index++) {
    const mentions = listBestMentions(words, index, catalog);
    const [mention] = mentions;
    if (mention === undefined) continue;
    const quantityIndex = findQuantityIndex(words, mention, firstFreeIndex);
    const nextWord = words[mention.end]?.foldedText;
    const isNameEnd = nextWord === undefined || FILLER.test(nextWord) || COUNTER.test(nextWord);
    const isWeighed =
      quantityIndex !== -1 && WEIGHT.test(words[quantityIndex + 1]?.foldedText ?? '');
    const isCertain =
      mentions.length === 1 && (mention.isWholeName || isNameEnd) && !isWeighed && !isNegated;
    const quantity = readNumber(words[quantityIndex]) ?? 1;
    for (const { item } of mentions) {
      items.push({ productName: item.productName, unitPrice: item.unitPrice, quantity, isCertain });
    }
    firstFreeIndex = Math.max(mention.end, quantityIndex + 1);
    index = mention.end - 1;
  }
  return items;
}

/** Puts a clause that is only a quantity ("Số lượng: 2", "2 hộp") with the product before it. */
function listProductTexts(clauses: readonly Clause[]): string[] {
  const texts: string[] = [];
  for (const clause of clauses) {
    const text = joinClauses([clause]);
    const isQuantity =
      /^(?:x ?|sl )?\d{1,3}(?: [^\s\d]+)?$/i.test(text) &&
      clause.words
        .slice(1)
        .every(({ foldedText }) => COUNTER.test(foldedText) || FILLER.test(foldedText));
    texts.push(isQuantity ? `${texts.pop() ?? ''} sl ${text}` : text);
  }
  return texts;
}

/** Finds the products of `catalog` that `clauses` name, each once and with its latest price. */
export function proposeItems(
  clauses: readonly Clause[],
  catalog: readonly CatalogEntry[],
): ProposedItem[] {
  const items = listProductTexts(clauses).flatMap((text) =>
    readItems(splitProductWords(text), catalog),
  );
  // A second mention can be a correction or an addition, so the owner decides.
  return [...groupBy(items, (item) => item.productName).values()].map((mentions) => {
    const item = mentions.at(-1) as ProposedItem;
    return mentions.length === 1 ? item : { ...item, isCertain: false };
  });
}
