import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { getCustomerBalance } from '../../src/domain/debts/balance';
import { listRecords } from '../../src/domain/ledger/records';
import { PagedLedgerStore } from '../../src/storage/PagedLedgerStore';
import backup from '../fixtures/backup-v2.json';
import pages from '../fixtures/pages-v2.json';
import { readBackup, writeBackup } from '../support/backups';

// The fixtures are frozen. They have every collection, optional field and kind of stored item.

function openPages() {
  return new PagedLedgerStore(new MemoryKeyValueStorage(new Map(Object.entries(pages)))).openLog();
}

test('the version 2 pages open at their last commit, as the version 2 backup', async () => {
  expect(await openPages()).toStrictEqual({
    status: 'opened',
    version: { lineageId: 'lineage1', revision: 7 },
    ledger: readBackup(JSON.stringify(backup)),
  });
});

test('a backup of the version 2 pages has every field of the version 2 backup', async () => {
  const { exportedAt, formatVersion, ...content } = backup;

  expect(JSON.parse(writeBackup((await openPages()).ledger))).toMatchObject(content);
});

test('the version 2 pages give the balance after an edited entry', async () => {
  expect(getCustomerBalance((await openPages()).ledger, 'c1')).toBe(830_000);
});

test.each([
  ['debtEntries', [500_000, 330_000, 45_000, 45_000]],
  ['supplierEntries', [2_000_000, 500_000]],
  ['codReceipts', [270_000]],
  ['payouts', [255_000, -20_000]],
  ['cashEntries', [120_000, 1_500_000, 700_000]],
])('the version 2 backup restores the amounts of %s', (name, expectedAmounts) => {
  const records = listRecords(readBackup(JSON.stringify(backup))[name]);

  expect(records.map(({ amount }) => amount)).toEqual(expectedAmounts);
});
