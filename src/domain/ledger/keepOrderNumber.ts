import type { Ledger } from './types';

/** Returns `replacement` with an order counter that cannot reissue a code of `currentLedger`. */
export function keepOrderNumber(replacement: Ledger, currentLedger: Ledger): Ledger {
  const nextOrderNumber = Math.max(
    replacement.settings.nextOrderNumber,
    currentLedger.settings.nextOrderNumber,
  );
  return { ...replacement, settings: { ...replacement.settings, nextOrderNumber } };
}
