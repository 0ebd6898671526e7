import { useState } from 'react';

import type { KeypadOutput } from '../components/keypad/KeypadDisplay';
import {
  applyKeypadKey,
  createExpression,
  evaluateExpression,
  formatExpression,
  isFactorMissing,
  type AmountExpression,
  type KeypadKey,
} from '../domain/amountExpression';
import { AMOUNT_LIMIT_MESSAGE } from '../domain/assertions';
import type { Message } from '../domain/Message';

export interface KeypadAmount extends KeypadOutput {
  /** The amount to save. It is 0 while `amountError` is set, so no partial result is saved. */
  readonly amount: number;
  readonly amountError: Message | undefined;
  /** True when closing would lose what was typed. */
  readonly isDirty: boolean;
  /** Prefills `amount`, which the next digit replaces. */
  readonly setAmount: (amount: number) => void;
  readonly pressKey: (key: KeypadKey) => void;
}

function findAmountError(expression: AmountExpression): Message | undefined {
  if (isFactorMissing(expression)) return { key: 'common.keypad.factorMissing' };
  if (evaluateExpression(expression) === 0) return { key: 'common.validation.amountRequired' };
  return undefined;
}

export function useKeypadAmount(initialAmount: number): KeypadAmount {
  const [expression, setExpression] = useState(createExpression(initialAmount));
  const result = evaluateExpression(expression);
  const amountError = findAmountError(expression);
  return {
    expressionText: formatExpression(expression),
    result,
    keyError: expression.isKeyRefused ? AMOUNT_LIMIT_MESSAGE : undefined,
    amount: amountError ? 0 : result,
    amountError,
    isDirty: expression.text !== createExpression(initialAmount).text,
    setAmount: (amount) => setExpression(createExpression(amount)),
    pressKey: (key) => setExpression((previous) => applyKeypadKey(previous, key)),
  };
}
