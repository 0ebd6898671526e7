import { isHouseNumber, listWords, type Clause } from './clauses';
import { hasAddressWords } from './findAddress';
import { isFamilyName, isKind } from './tokens';
import { isCapitalized } from './words';

const MAX_NAME_WORD_COUNT = 5;
const MAX_ADDRESS_CLAUSE_COUNT = 6;

function isPersonLike({ words }: Pick<Clause, 'words'>): boolean {
  const hasMiddleName = words.length > 2 && words[1]?.foldedText === 'thi';
  return words.length === 1 || isFamilyName(words[0]) || hasMiddleName;
}

function isNameShaped(clause: Clause): boolean {
  const { tokens, words, isChat } = clause;
  // "Cô 7" is a name. "Trường" and "Tỉnh" are also given names, which a family name comes before.
  const hasSite = tokens.some((token) => isKind(token, 'division', 'site'));
  const isNumberedName =
    isFamilyName(words[0]) && words.length === 2 && words[1]?.text.length === 1;
  return (
    !isChat &&
    words.length <= MAX_NAME_WORD_COUNT &&
    (tokens.every((token) => token.kind !== 'number') || isNumberedName) &&
    (!hasSite || (isFamilyName(words[0]) && words.every(isCapitalized)))
  );
}

/** Returns 0 or less for a clause that is more likely part of the address beside it. */
function scoreName(clauses: readonly Clause[], index: number): number {
  const [previous, clause, next] = [
    clauses[index - 1],
    clauses[index] as Clause,
    clauses[index + 1],
  ];
  const isLastInSegment = next?.segment !== clause.segment;
  const isBeforePhone = isLastInSegment && clause.segment.isBeforePhone;
  const isPlace = clause.tokens.some((token) => isKind(token, 'district', 'province'));
  const isAfterAddress = clauses
    .slice(Math.max(index - MAX_ADDRESS_CLAUSE_COUNT, 0), index)
    .filter((earlier) => earlier === previous || earlier.segment === clause.segment)
    .some((earlier) => hasAddressWords(earlier) && !isNameShaped(earlier));
  if (previous !== undefined && isAfterAddress) {
    const isAddressClosed = isKind(previous.tokens.at(-1), 'district', 'province');
    const isInsideAddress =
      !isBeforePhone && isKind(next?.tokens[0], 'division', 'district', 'province');
    const isOwnLine = previous.segment !== clause.segment && isBeforePhone;
    const isName = (isFamilyName(clause.words[0]) && clause.words.length > 2) || !isPlace;
    return Number(
      isName && !isInsideAddress && (isPersonLike(clause) || isAddressClosed || isOwnLine),
    );
  }
  if (!isLastInSegment && next !== undefined && !next.isChat) {
    const startsAddress = isHouseNumber(next.tokens, 0) || isKind(next.tokens[0], 'site');
    return Number(startsAddress || isPersonLike(clause)) * 2;
  }
  const isPlaceNameOnly = isPlace && !isFamilyName(clause.words[0]);
  return (
    (isPlaceNameOnly ? 0 : 2) +
    (isBeforePhone ? 5 : 0) +
    Number(isPersonLike(clause)) +
    Number(clause.words.every(isCapitalized))
  );
}

/** Separates the name in "Đỗ Lan 12 Lê Lợi" from the address that follows it. */
export function splitLeadingName(clause: Clause): Clause[] {
  const { tokens } = clause;
  const end = tokens.findIndex((token) => isKind(token, 'number', 'site'));
  const head = { ...clause, tokens: tokens.slice(0, end), words: listWords(tokens.slice(0, end)) };
  const tail = {
    ...clause,
    field: null,
    tokens: tokens.slice(end),
    words: listWords(tokens.slice(end)),
  };
  const isName = clause.field === 'name' || (clause.field === null && isPersonLike(head));
  const isSplittable =
    end > 0 && tail.words.length > 2 && isName && isNameShaped(head) && !hasAddressWords(head);
  return isSplittable ? [head, tail] : [clause];
}

/** Returns undefined when no clause is a name, or when two are equally likely. */
export function findName(clauses: readonly Clause[]): Clause | undefined {
  const labelledName = clauses.find(
    ({ field, segment }) => field === 'name' && !/[:?]/.test(segment.text),
  );
  if (labelledName !== undefined) return labelledName;
  const [best, second] = clauses
    .map((clause, index) => ({
      clause,
      score: isNameShaped(clause) && clause.field === null ? scoreName(clauses, index) : 0,
    }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score);
  return best?.score === second?.score ? undefined : best?.clause;
}
