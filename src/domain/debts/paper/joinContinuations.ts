import { tokenizeLine } from './tokenizeLine';
import { flagDebt, type PaperDebt } from './types';
import { isAccentedGoodsWord, isFillerWord, isPaymentPhrase } from './vocabulary';
import { isAboutPayment } from './wordRules';

/** True of "trả 100k" and "12/3 gạo 50k". False of "Trả Tú 100k", which has no leading name either. */
function lacksCustomer({ name, phone, line }: PaperDebt): boolean {
  if (name !== '' || phone !== null) return false;
  const tokens = tokenizeLine(line);
  return tokens.every(
    ({ kind, text }, index) =>
      kind !== 'word' ||
      isFillerWord(text) ||
      isAccentedGoodsWord(text) ||
      isAboutPayment(line, tokens, index) ||
      isPaymentPhrase(`${tokens[index - 1]?.text} ${text}`),
  );
}

function isContinuation(previous: PaperDebt, debt: PaperDebt): boolean {
  if (debt.fault === 'total' || previous.name === '' || !lacksCustomer(debt)) return false;
  // Under a complete row, a plain amount is more likely a total or a forgotten name.
  return debt.fault !== 'noName' || previous.fault !== null;
}

/**
 * A notebook often lists purchases and payments under a name. Such lines join the row of that name
 * and flag it, because "Mai 250k" above "trả 100k" is not what Mai owes.
 */
export function joinContinuations(debts: readonly PaperDebt[]): PaperDebt[] {
  const rows: PaperDebt[] = [];
  for (const debt of debts) {
    const previous = rows.at(-1);
    if (previous === undefined || !isContinuation(previous, debt)) {
      rows.push(debt);
      continue;
    }
    const hasPayment = previous.fault === 'payment' || debt.fault === 'payment';
    const flaggedRow = flagDebt(previous, hasPayment ? 'payment' : 'severalLines');
    rows[rows.length - 1] = { ...flaggedRow, line: `${previous.line}\n${debt.line}` };
  }
  return rows;
}
