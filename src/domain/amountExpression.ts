import { MAX_AMOUNT } from './limits';
import { formatInteger, sumAmounts } from './money';

type Operator = '+' | '×';
type Digits = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '000';
export type KeypadKey = Digits | Operator | 'backspace' | 'clear';

/** What was typed on the keypad: a sum of products of positive integers. */
export interface AmountExpression {
  /** Operands without leading zeros, separated by operators, such as "3×12000+5000". */
  readonly text: string;
  /** True for an amount that the app filled in. The first digit replaces it. */
  readonly isPrefilled: boolean;
  /** True after a key that would have passed `MAX_AMOUNT`, which left `text` as it was. */
  readonly isKeyRefused: boolean;
}

const OPERATOR = /[+×]/;
const TRAILING_OPERATOR = /[+×]$/;

export function createExpression(amount: number): AmountExpression {
  return { text: amount === 0 ? '' : String(amount), isPrefilled: true, isKeyRefused: false };
}

function evaluateText(text: string): number {
  const terms = text.replace(TRAILING_OPERATOR, '').split('+');
  return sumAmounts(terms, (term) =>
    term.split('×').reduce((product, factor) => product * Number(factor), 1),
  );
}

function appendDigits(text: string, digits: Digits): string {
  const isLeadingZero = Number(digits) === 0 && !/\d$/.test(text);
  return isLeadingZero ? text : text + digits;
}

function editText({ text, isPrefilled }: AmountExpression, key: KeypadKey): string {
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return text.slice(0, -1);
    case '+':
    case '×':
      return text === '' ? '' : text.replace(TRAILING_OPERATOR, '') + key;
    default:
      return appendDigits(isPrefilled ? '' : text, key);
  }
}

export function applyKeypadKey(expression: AmountExpression, key: KeypadKey): AmountExpression {
  const text = editText(expression, key);
  const isKeyRefused = evaluateText(text) > MAX_AMOUNT;
  return { text: isKeyRefused ? expression.text : text, isPrefilled: false, isKeyRefused };
}

/** Returns the result so far: × binds before +, and a trailing operator is ignored. */
export function evaluateExpression({ text }: AmountExpression): number {
  return evaluateText(text);
}

/**
 * After a trailing ×, the last operand may be a quantity, so the result so far is not an amount.
 * After a trailing +, every term is complete.
 */
export function isFactorMissing({ text }: AmountExpression): boolean {
  return text.endsWith('×');
}

/** Returns "3 × 12.000 + 5.000", or null when `text` has no operator. */
export function formatExpression({ text }: AmountExpression): string | null {
  if (!OPERATOR.test(text)) return null;
  const tokens = text.match(/\d+|[+×]/g) ?? [];
  return tokens
    .map((token) => (OPERATOR.test(token) ? token : formatInteger(Number(token))))
    .join(' ');
}
