import type { LedgerRecord } from '../ledger/CollectionDefinition';
import { listGroupRecords } from '../ledger/records';
import type { Collection, Ledger, RecordGroup } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { sumAmounts } from '../money';
import { BACKUP_LISTS } from './backupLists';

/** The header, the settings and the totals. */
const FIXED_BYTES = 20_000;

const MEASURED_LISTS = BACKUP_LISTS.map((list) => ({
  collection: list.collection,
  measureGroup: memoizeByReference((group: RecordGroup<LedgerRecord>): number => {
    const text = JSON.stringify(list.selectRecords(listGroupRecords(group)));
    return new TextEncoder().encode(text).length;
  }),
}));

/** Returns a size that the ledger's backup does not exceed. Each group is measured once. */
export function estimateBackupBytes(ledger: Ledger): number {
  return (
    FIXED_BYTES +
    sumAmounts(MEASURED_LISTS, ({ collection, measureGroup }) => {
      const groups: Collection<LedgerRecord> = ledger[collection];
      return sumAmounts([...groups.values()], measureGroup);
    })
  );
}
