import { useState } from 'react';

import { applyKeypadKey, type KeypadKey } from '../../../components/AmountKeypad';
import { MAX_AMOUNT } from '../../../domain/limits';

interface KeypadAmount {
  readonly amount: number;
  /** True after a key that would have passed the limit, which left `amount` as it was. */
  readonly isKeyRefused: boolean;
}

interface KeypadControls {
  readonly setAmount: (amount: number) => void;
  readonly pressKey: (key: KeypadKey) => void;
  readonly clearAmount: () => void;
}

/** The callbacks are stable, so that a key press does not re-render the keypad. */
export function useKeypadAmount(initialAmount: number): KeypadAmount & KeypadControls {
  const [state, setState] = useState<KeypadAmount>({ amount: initialAmount, isKeyRefused: false });
  const setAmount = (amount: number): void => setState({ amount, isKeyRefused: false });
  const clearAmount = (): void => setAmount(0);
  const pressKey = (key: KeypadKey): void => {
    setState(({ amount }) => {
      const nextAmount = applyKeypadKey(amount, key);
      const isKeyRefused = nextAmount > MAX_AMOUNT;
      return { amount: isKeyRefused ? amount : nextAmount, isKeyRefused };
    });
  };
  return { ...state, setAmount, pressKey, clearAmount };
}
