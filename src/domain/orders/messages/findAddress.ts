import { isHouseNumber, type Clause } from './clauses';
import { canBeProduct, isFamilyName, isKind, isUnambiguousFamilyName, type Token } from './tokens';
import { isCapitalized, isNumeric, type Word } from './words';

type Run = readonly Clause[];

const TOKEN_SCORES: Partial<Record<Token['kind'], number>> = {
  division: 2,
  site: 2,
  province: 1,
  district: 1,
  street: 2,
};
const WORDS_PER_POINT = 4;
const MINIMUM_SCORE = 2;
/** Two unlabelled runs with this score are two addresses. */
const CERTAIN_SCORE = 4;
const VIETNAMESE_SYLLABLE = /^(?:[bcdghklmnpqrstvx]{0,3})[aeiouy]{1,3}(?:[cmnptk]|ch|ng|nh)?$/;

function isSyllable({ foldedText }: Word): boolean {
  return VIETNAMESE_SYLLABLE.test(foldedText);
}

function isProperName(words: readonly Word[]): boolean {
  return words.every((word) => isNumeric(word) || (isCapitalized(word) && isSyllable(word)));
}

/** Most streets are named after a person. */
function hasNumberedStreet(tokens: readonly Token[]): boolean {
  return tokens.some(
    (token, index) => token.kind === 'number' && isFamilyName(tokens[index + 1]?.words[0]),
  );
}

/** A number before unknown words could be a quantity: "10 móc khoá". */
function hasPlaceWords(clause: Clause): boolean {
  const { tokens } = clause;
  return (
    hasAddressWords(clause) &&
    (hasNumberedStreet(tokens) || tokens.some((token) => !isKind(token, 'number', 'word')))
  );
}

/** Returns 0 for a sentence in which an address word is only one among many. */
function scoreClause({ tokens, words }: Clause): number {
  const certainScore =
    tokens.reduce((sum, { kind }) => sum + (TOKEN_SCORES[kind] ?? 0), 0) +
    Number(isHouseNumber(tokens, 0) || hasNumberedStreet(tokens));
  const ambiguousScore =
    certainScore > 0 || isKind(tokens[0], 'ambiguous')
      ? tokens.filter(({ kind }) => kind === 'ambiguous').length
      : 0;
  const score = certainScore + ambiguousScore;
  return words.length <= 2 + score * WORDS_PER_POINT || isProperName(words) ? score : 0;
}

export function hasAddressWords(clause: Clause): boolean {
  return !clause.isChat && scoreClause(clause) > 0;
}

function isShortName({ words }: Clause): boolean {
  return words.length >= 2 && words.length <= 3 && words.every(isSyllable);
}

function scoreRun(run: Run): number {
  const words = run.flatMap((clause) => clause.words);
  const isPlaceList =
    run.length > 1 &&
    run.every((clause) => isShortName(clause) || hasNumberedStreet(clause.tokens));
  // A street without a house number, as in "lê trọng tấn".
  const isStreet = run.length === 1 && run.every(isShortName) && isUnambiguousFamilyName(words[0]);
  return (
    run.reduce((sum, clause) => sum + scoreClause(clause), 0) +
    Number(words.length > 1 && (isProperName(words) || isPlaceList || isStreet)) +
    (run[0]?.field === 'address' ? 1 : 0)
  );
}

function isProvinceOnly(run: Run): boolean {
  return run.every(({ tokens }) => tokens.every((token) => isKind(token, 'province')));
}

/** True when a part of the address was taken for chat: "3 Lê Lợi, quận 1 được không?". */
function isCutShort(run: Run, clauses: readonly Clause[]): boolean {
  const [first, last] = [run[0] as Clause, run.at(-1) as Clause];
  const previous = clauses[clauses.indexOf(first) - 1];
  const next = clauses[clauses.indexOf(last) + 1];
  const lacksStart =
    previous?.segment === first.segment &&
    previous.tokens.some((token) => isKind(token, 'site', 'division')) &&
    isRegionStart(first);
  const lacksEnd =
    next?.segment === last.segment && isKind(next.tokens[0], 'division', 'district', 'province');
  return (lacksStart && previous.isChat) || (lacksEnd && next.isChat);
}

function isRegionStart(clause: Clause | undefined): boolean {
  return (
    clause !== undefined &&
    hasAddressWords(clause) &&
    isKind(clause.tokens[0], 'division', 'district', 'province')
  );
}

/** True for "2 quan den", which could also be a house number and a street. */
function canBeOrderLine({ words: [quantity, product, ...rest] }: Clause): boolean {
  const isSmallNumber = /^\d$/.test(quantity?.text ?? '');
  return isSmallNumber && product !== undefined && canBeProduct(product) && rest.length <= 1;
}

function isStreetAddress(clause: Clause): boolean {
  const { tokens, words, isChat } = clause;
  const isNumbered = isNumeric(words[0]) && isHouseNumber(tokens, 0) && !isKind(tokens[1], 'site');
  return !isChat && isNumbered && !canBeOrderLine(clause);
}

/** Groups the clauses that no chat, name, label or phone number separates. */
function listRuns(clauses: readonly Clause[], name: Clause | undefined): Run[] {
  const runs: Clause[][] = [];
  const hasStreetAddress = clauses.some(isStreetAddress);
  clauses.forEach((clause, index) => {
    const run = runs.at(-1);
    // The "Cái" of "Cái Nước, Cà Mau" is no product.
    const isInnerPlace =
      run?.at(-1) === clauses[index - 1] &&
      isProperName(clause.words) &&
      !isNumeric(clause.words[0]) &&
      isRegionStart(clauses[index + 1]);
    if ((clause.isChat && !isInnerPlace) || clause === name || clause.field === 'name') return;
    // An address has one house number.
    if (hasStreetAddress && canBeOrderLine(clause)) return;
    const previous = run?.at(-1);
    const isAdjacent =
      previous === clauses[index - 1] &&
      (previous?.segment === clause.segment || previous?.segment.isBeforePhone === false);
    // A ward or a province continues an address, even after a phone number or a request.
    const isContinuation = isRegionStart(clause) && run?.some(hasAddressWords);
    if (run && clause.field !== 'address' && (isAdjacent || isContinuation)) run.push(clause);
    else runs.push([clause]);
  });
  return runs;
}

/** Decides on a clause that follows the last address word: a small place, or an unknown product. */
function isAddressEnd(clause: Clause, previous: Clause): boolean {
  const isClosed =
    isKind(previous.tokens.at(-1), 'province', 'district') ||
    previous.words.some(({ foldedText }) => /^(?:q\d*|quan)$/.test(foldedText));
  const isSameLine = clause.segment === previous.segment;
  if (isNumeric(clause.words[0])) return !isClosed && isHouseNumber(clause.tokens, 0);
  if (isSameLine) return !isClosed || clause.words.length <= 3;
  if (isKind(previous.tokens.at(-1), 'province')) return false;
  const isLowerCaseWriter = !previous.words.slice(1).some(isCapitalized);
  return isProperName(clause.words) || (!isClosed && isLowerCaseWriter && isShortName(clause));
}

/** Drops the lines before and after an address that show no sign of belonging to it. */
function trimRun(run: Run): Run {
  const firstIndex = run.findIndex(hasAddressWords);
  const first = run[firstIndex];
  if (first === undefined) return run;
  const startsAddress = isHouseNumber(first.tokens, 0) || isKind(first.tokens[0], 'site');
  const isStartKept = run[0]?.field === 'address' || !startsAddress;
  const start = isStartKept ? 0 : run.findIndex(({ segment }) => segment === first.segment);
  const lastIndex = Math.max(firstIndex, run.map(hasPlaceWords).lastIndexOf(true));
  const end = run.findIndex(
    (clause, index) => index > lastIndex && !isAddressEnd(clause, run[index - 1] as Clause),
  );
  return run.slice(start, end === -1 ? run.length : end);
}

/**
 * Returns the clauses of the delivery address, or undefined when it is absent or uncertain.
 * `hasRecipient` tells that the message has a phone number, which makes an address likely.
 */
export function findAddress(
  clauses: readonly Clause[],
  name: Clause | undefined,
  hasRecipient: boolean,
): Run | undefined {
  // Text that shares its line with a product or a request needs more evidence.
  const isBesideChat = ([first]: Run): boolean =>
    first?.field === null &&
    clauses.some(({ segment, isChat }) => isChat && segment === first.segment);
  const candidates = listRuns(clauses, name)
    .map(trimRun)
    .filter((run) => !isCutShort(run, clauses))
    .filter((run) => hasRecipient || !isProvinceOnly(run))
    .map((run) => ({ run, score: scoreRun(run) + (isBesideChat(run) ? -1 : Number(hasRecipient)) }))
    .filter(({ score }) => score >= MINIMUM_SCORE)
    .sort((left, right) => right.score - left.score);
  const labelled = candidates.find(
    ({ run }) => run[0]?.field === 'address' && run.some(hasAddressWords),
  );
  if (labelled !== undefined) return labelled.run;
  // What comes before "Người nhận" is the sender's address, when there are two.
  const nameIndex = name?.field === 'name' ? clauses.indexOf(name) : -1;
  const laterCandidates = candidates.filter(
    ({ run }) => clauses.indexOf(run[0] as Clause) > nameIndex,
  );
  const [best, second] = laterCandidates.length > 0 ? laterCandidates : candidates;
  return second !== undefined && second.score >= CERTAIN_SCORE ? undefined : best?.run;
}
