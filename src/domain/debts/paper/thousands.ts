import { formatInteger } from '../../money';
import { isSmallAmount, THOUSAND } from '../../smallAmounts';
import { getPaperAmount, type PaperRow } from './paperRows';

/** A debt is seldom smaller, so a bare number below this suggests a list written in thousands. */
const MIN_EXPECTED_AMOUNT = 10_000;
const MAX_COUNT_OF_THOUSANDS = 99_999;

export function isBareAmount(row: PaperRow): boolean {
  return !row.hasUnit && row.amountAsWritten === undefined && getPaperAmount(row) > 0;
}

export function isBelowThousand(row: PaperRow): boolean {
  return isSmallAmount(getPaperAmount(row));
}

/** Such an amount is saved only after a question. */
export function hasAmbiguousAmount(row: PaperRow): boolean {
  return isBelowThousand(row) || (isBareAmount(row) && getPaperAmount(row) < MIN_EXPECTED_AMOUNT);
}

/** True of 350, 1.200 and 12.500. False of 250k, and of 50.000, which is written in full. */
export function couldBeInThousands(row: PaperRow): boolean {
  const amount = getPaperAmount(row);
  const isWrittenInFull = amount >= MIN_EXPECTED_AMOUNT && amount % THOUSAND === 0;
  return isBareAmount(row) && amount <= MAX_COUNT_OF_THOUSANDS && !isWrittenInFull;
}

export function isReadAsThousands(row: PaperRow): boolean {
  return row.amountAsWritten !== undefined;
}

export function readAsThousands(row: PaperRow): PaperRow {
  if (!couldBeInThousands(row)) return row;
  const amount = formatInteger(getPaperAmount(row) * THOUSAND);
  return { ...row, amount, amountAsWritten: row.amount };
}

export function restoreWrittenAmount(row: PaperRow): PaperRow {
  const { amountAsWritten, ...otherFields } = row;
  return amountAsWritten === undefined ? row : { ...otherFields, amount: amountAsWritten };
}
