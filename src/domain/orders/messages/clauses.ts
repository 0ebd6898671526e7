import type { MessageField, Segment } from './segments';
import { isFamilyName, isKind, tokenizeWords, type Token } from './tokens';
import { isCapitalized, isNumeric, splitWords, type Word } from './words';

/** The text between two separators, which has one subject. */
export interface Clause {
  readonly segment: Segment;
  /** The segment's label, on its first clause only. */
  readonly field: MessageField | null;
  readonly tokens: readonly Token[];
  readonly words: readonly Word[];
  /** True for products, requests and questions, which are neither a name nor an address. */
  readonly isChat: boolean;
}

const SEPARATOR = /[,;|!?(]| [–-]|[–-] | \/ /;

const ABBREVIATION = /^(?:[dfhpqtx]|t[lptx]|k[pv]|cc|ql|sn|ng)$/;

export function listWords(tokens: readonly Token[]): Word[] {
  return tokens.flatMap((token) => token.words);
}

function splitAtSeparators(text: string): Word[][] {
  const groups: Word[][] = [];
  for (const word of splitWords(text)) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    const gap = text.slice(previous?.end, word.start);
    const isSentenceEnd = gap.includes('. ') && !ABBREVIATION.test(previous?.foldedText ?? '');
    // The comma in "12, Lê Lợi" does not part the house number from its street.
    const isSingleNumber = group.length === 1 && isNumeric(previous);
    if (previous && (isSingleNumber || !(SEPARATOR.test(gap) || isSentenceEnd))) group.push(word);
    else groups.push([word]);
  }
  return groups;
}

/** True for "12 Lê Lợi" and "5/12 hoa lan", and false for the quantity in "2 serum". */
export function isHouseNumber(tokens: readonly Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (token?.kind !== 'number' || isKind(next, 'product', 'chat')) return false;
  const isOneDigit = /^\d$/.test(token.words[0].text);
  if (next === undefined) return !isOneDigit && index === 0;
  const [street] = next.words;
  return !isOneDigit || next.kind !== 'word' || isFamilyName(street) || isCapitalized(street);
}

/** True for "quận", which a name or a number follows, and false for "Q5", which is complete. */
function isPlacePrefix(token: Token | undefined): boolean {
  return isKind(token, 'division', 'site') && !/\d/.test(token?.words[0].text ?? '');
}

function isQuantity(tokens: readonly Token[], index: number): boolean {
  return isKind(tokens[index], 'number') && !isPlacePrefix(tokens[index - 1]);
}

/** True once `tokens` show that they are the start of an address. */
function isAddressStart(tokens: readonly Token[]): boolean {
  return (
    (isHouseNumber(tokens, 0) && isFamilyName(tokens[1]?.words[0])) ||
    (isKind(tokens[0], 'ambiguous') && isFamilyName(tokens[1]?.words[0])) ||
    tokens.some((token) => isKind(token, 'division', 'site', 'street', 'district', 'province'))
  );
}

/** Places are named after everyday things ("Chợ Gạo"), so one such word does not end an address. */
function isChatInAddress(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index] as Token, tokens[index + 1]];
  if (isPlacePrefix(previous) || isKind(previous, 'ambiguous')) return false;
  if (token.kind === 'chat') return token.words.length > 1 || !isCapitalized(token.words[0]);
  const isAfterWard = isKind(previous, 'number') && isKind(tokens[index - 2], 'division');
  return (
    token.kind === 'product' &&
    (isAfterWard ||
      isQuantity(tokens, index - 1) ||
      isKind(previous, 'street', 'district', 'province') ||
      isKind(next, 'product'))
  );
}

/** Returns the index at which a request or a product starts, or -1. */
function findChatStart(tokens: readonly Token[], isAddressLabelled: boolean): number {
  const isInAddress = (index: number): boolean =>
    isAddressLabelled || isAddressStart(tokens.slice(0, index));
  const index = tokens.findIndex(
    (token, tokenIndex) =>
      isKind(token, 'chat', 'product') &&
      (!isInAddress(tokenIndex) || isChatInAddress(tokens, tokenIndex)),
  );
  if (index <= 0) return index;
  // Some given names are fruit: "Chị Mận".
  const isGivenName =
    index === tokens.length - 1 && index <= 2 && isFamilyName(tokens[0]?.words[0]);
  const isProduct = isKind(tokens[index], 'product');
  const start = isProduct && isQuantity(tokens, index - 1) ? index - 1 : index;
  if (isGivenName && isProduct && start === index) return -1;
  return isInAddress(start) || (isHouseNumber(tokens, 0) && start > 2) ? start : 0;
}

/** Finds an address after chat with no separator, as in "lấy 2 áo 12 Lê Lợi quận 1". */
function findAddressStart(tokens: readonly Token[]): number {
  const lastChatIndex = tokens.map((token) => isKind(token, 'chat', 'product')).lastIndexOf(true);
  return tokens.findIndex((token, index) => {
    if (index <= lastChatIndex) return false;
    const rest = tokens.slice(index + 1);
    const hasPlace = rest.some((later) => isKind(later, 'division', 'district', 'province'));
    if (token.kind === 'site') return hasPlace;
    const isStreet = isKind(rest[0], 'site', 'street') || isFamilyName(rest[0]?.words[0]);
    return (
      token.kind === 'number' &&
      rest.length > 1 &&
      !isKind(rest[0], 'number') &&
      (hasPlace || isStreet)
    );
  });
}

function splitAtChat(
  segment: Segment,
  tokens: readonly Token[],
  field: MessageField | null,
): Clause[] {
  const words = listWords(tokens);
  const isQuestion = /^ ?\?/.test(segment.text.slice(words.at(-1)?.end));
  const chatStart = isQuestion ? 0 : findChatStart(tokens, field === 'address');
  const end = chatStart === 0 ? findAddressStart(tokens) : chatStart;
  const isChat = chatStart === 0 || segment.field === 'other';
  if (end <= 0 || isQuestion) return [{ segment, field, tokens, words, isChat }];
  const head = tokens.slice(0, end);
  return [
    { segment, field, tokens: head, words: listWords(head), isChat },
    ...splitAtChat(segment, tokens.slice(end), null),
  ];
}

export function splitClauses(segment: Segment): Clause[] {
  return splitAtSeparators(segment.text).flatMap((words, index) =>
    splitAtChat(segment, tokenizeWords(words), index === 0 ? segment.field : null),
  );
}

/** Returns adjacent clauses as they were written, with a comma in place of each line break. */
export function joinClauses(clauses: readonly Clause[]): string {
  const segments = [...new Set(clauses.map((clause) => clause.segment))];
  const lines = segments.map((segment) => {
    const words = clauses.flatMap((clause) => (clause.segment === segment ? clause.words : []));
    const line = segment.text.slice(words[0]?.start, words.at(-1)?.end);
    return line.lastIndexOf('(') > line.lastIndexOf(')') ? `${line})` : line;
  });
  return lines.join(', ');
}
