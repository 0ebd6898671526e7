import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import pages from '../fixtures/pages-v1.json';
import { mutateBackup, readBackup } from '../support/backups';
import { reopenLedger } from '../support/stores';

// The fixture is frozen: it is what phones hold. It has every kind of change.
test('the version 1 pages open as the version 1 backup with two later edits', async () => {
  const expected = readBackup(
    mutateBackup((file) => {
      Object.assign(file.debtEntries[1], {
        isWriteOff: true,
        createdAt: '2027-01-04T00:00:00.000Z',
      });
      file.orders[0].trackingNumber = 'GHN123';
    }),
  );

  expect(
    await reopenLedger(new MemoryKeyValueStorage(new Map(Object.entries(pages)))),
  ).toStrictEqual(expected);
});
