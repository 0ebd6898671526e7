import type { Instant } from '../calendar';
import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import { COLLECTION_NAMES } from './collections';
import { countRecords } from './records';
import type { Collection, Ledger, RecordGroup } from './types';

interface Dated {
  readonly createdAt: Instant;
  readonly updatedAt?: Instant;
}

/** Settings are not counted. */
export function countAllRecords(ledger: Ledger): number {
  return sumAmounts(COLLECTION_NAMES, (name) => countRecords(ledger[name]));
}

const getLatestChange = memoizeByReference((group: RecordGroup<Dated>): Instant => {
  let latest = '';
  group.forEach(({ createdAt, updatedAt = createdAt }) => {
    if (updatedAt > latest) latest = updatedAt;
  });
  return latest;
});

/** Tells whether a record that still exists was created or edited after `instant`. */
export function hasChangedSince(ledger: Ledger, instant: Instant): boolean {
  return COLLECTION_NAMES.some((name) => {
    const groups: Collection<Dated> = ledger[name];
    return [...groups.values()].some((group) => getLatestChange(group) > instant);
  });
}
