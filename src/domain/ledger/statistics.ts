import { sumAmounts } from '../money';
import { COLLECTION_NAMES } from './collections';
import { countRecords } from './records';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import type { Ledger } from './types';

/** Settings are not counted. */
export function countAllRecords(ledger: Ledger): number {
  return sumAmounts(COLLECTION_NAMES, (name) => countRecords(ledger[name]));
}

export function hasRecords(ledger: Ledger): boolean {
  return COLLECTION_NAMES.some((name) => ledger[name].size > 0);
}

/** Tells whether the ledger holds nothing that the owner entered, not even a setting. */
export function isBlankLedger(ledger: Ledger): boolean {
  const { nextOrderNumber, ...settings } = ledger.settings;
  return (
    !hasRecords(ledger) &&
    Object.entries(settings).every(
      ([name, value]) => value === DEFAULT_SETTINGS[name as keyof Settings],
    )
  );
}
