/** Why a pasted line was not accepted. */
export type PaperFault =
  | 'noAmount'
  | 'noName'
  | 'unclearAmount'
  | 'extraNumber'
  | 'sign'
  | 'payment'
  | 'total'
  | 'severalLines'
  | 'unknownText';

/** The unit that a title or a column header states, as `parseAmount` spells it, or one it lacks. */
export type ListUnit = 'k' | 'tr' | 'other';

export interface PaperDebt {
  /** Of a flagged line, the words before the first doubt. */
  readonly name: string;
  readonly phone: string | null;
  /** Null exactly when `fault` is set. */
  readonly amount: number | null;
  /** False for a bare number, which may be in thousands. */
  readonly hasUnit: boolean;
  /** What the debt is for. */
  readonly note: string;
  /** The text that was pasted. */
  readonly line: string;
  readonly fault: PaperFault | null;
}

export function createUnreadDebt(line: string, fault: PaperFault): PaperDebt {
  return { name: '', phone: null, amount: null, hasUnit: false, note: '', line, fault };
}

export function flagDebt(debt: PaperDebt, fault: PaperFault): PaperDebt {
  return { ...debt, amount: null, fault };
}
