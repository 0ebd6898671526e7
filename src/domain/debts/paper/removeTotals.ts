import { tokenizeLine } from './tokenizeLine';
import { flagDebt, type PaperDebt } from './types';
import { isTotalStart, isTotalWord } from './vocabulary';

const MAX_LABEL_LENGTH = 60;

/** A "certain" label is no name. A "possible" one may be a customer, such as "Tổng kho Minh". */
function classifyLabel(line: string): 'certain' | 'possible' | null {
  const tokens = tokenizeLine(line.slice(0, MAX_LABEL_LENGTH));
  const words = tokens.flatMap(({ kind, text }) => (kind === 'word' ? [text] : []));
  const [firstWord = ''] = words;
  const startsLikeTotal =
    /^(?:tổng|cộng)$/.test(firstWord) ||
    isTotalStart(firstWord) ||
    isTotalStart(words.slice(0, 2).join(' ')) ||
    words.join(' ') === 'tong';
  if (startsLikeTotal) return words.every(isTotalWord) ? 'certain' : 'possible';
  // Without accents, "cộng" is also the name "Công".
  return words.join(' ') === 'cong' ? 'possible' : null;
}

/** Drops a total or a subtotal that adds up, and flags any other line that may be one. */
export function removeTotals(debts: readonly PaperDebt[]): PaperDebt[] {
  const labels = debts.map(({ line }) => classifyLabel(line));
  const total = debts.reduce(
    (sum, { amount }, index) => sum + (labels[index] ? 0 : (amount ?? 0)),
    0,
  );
  let subtotal = 0;
  return debts.flatMap((debt, index) => {
    if (labels[index] === null) {
      subtotal += debt.amount ?? 0;
      return [debt];
    }
    const addsUp = debt.amount === total || debt.amount === subtotal;
    subtotal = 0;
    return labels[index] === 'certain' && addsUp ? [] : [flagDebt(debt, 'total')];
  });
}
