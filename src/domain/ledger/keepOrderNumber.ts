import { getOrderNumber } from '../orders/orderCode';
import { forEachInSteps, type SlicedTask } from '../SlicedTask';
import { listRecords } from './records';
import type { Ledger } from './types';

function ensureOrderNumber(ledger: Ledger, minimum: number): Ledger {
  const nextOrderNumber = Math.max(ledger.settings.nextOrderNumber, minimum);
  return { ...ledger, settings: { ...ledger.settings, nextOrderNumber } };
}

/** Returns `replacement` with an order counter that cannot reissue a code of `currentLedger`. */
export function keepOrderNumber(replacement: Ledger, currentLedger: Ledger): Ledger {
  return ensureOrderNumber(replacement, currentLedger.settings.nextOrderNumber);
}

/** Returns `ledger` with an order counter above the codes of all its orders. */
export function* raiseOrderNumber(ledger: Ledger): SlicedTask<Ledger> {
  let highestNumber = 0;
  yield* forEachInSteps(listRecords(ledger.orders), ({ code }) => {
    highestNumber = Math.max(highestNumber, getOrderNumber(code));
  });
  return ensureOrderNumber(ledger, highestNumber + 1);
}
