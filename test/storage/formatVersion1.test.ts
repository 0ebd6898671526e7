import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { getCustomerBalance } from '../../src/domain/debts/balance';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { INITIAL_VERSION } from '../../src/storage/LedgerVersion';
import pages from '../fixtures/pages-v1.json';
import { BACKENDS } from '../support/backends';
import { mutateBackup, readBackup, writeBackup } from '../support/backups';
import { commitChanges, createStore, putCustomer, reopenLedger } from '../support/stores';

/** Fills `storage` with the fixture, after which format 1 has committed `changes`. */
async function writeVersion1Log(storage, changes = []) {
  await storage.setItem('head', pages.head);
  const page = JSON.stringify([...JSON.parse(pages['page/2/0']), ...changes]);
  await storage.setItem('page/2/0', page.padEnd(1025));
  return storage;
}

async function openVersion1Log(changes) {
  return reopenLedger(await writeVersion1Log(new MemoryKeyValueStorage(), changes));
}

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

test('a version 1 log that deletes an order by its id opens without that order', async () => {
  const ledger = await openVersion1Log([{ type: 'deleteOrder', id: 'o1' }]);

  expect(ledger).toStrictEqual({ ...(await openVersion1Log()), orders: new Map() });
});

describe('a version 1 write-off of 900.000 on a balance of 300.000', () => {
  const at = '2027-01-05T00:00:00.000Z';
  const writeOff = ['e', 'e9', 'c1', 'payment', 900_000, '', at, null, { isWriteOff: true }];

  test('opens with its whole amount', async () => {
    expect(getCustomerBalance(await openVersion1Log([writeOff]), 'c1')).toBe(-600_000);
  });

  test('survives a backup and a restore', async () => {
    const ledger = await openVersion1Log([writeOff]);

    expect(readBackup(writeBackup(ledger))).toStrictEqual(ledger);
  });
});

test('opening a version 1 store changes nothing, so that the old app still reads it', async () => {
  const storage = new MemoryKeyValueStorage(new Map(Object.entries(pages)));

  await createStore(storage);

  expect(Object.fromEntries(storage.values)).toEqual(pages);
});

test('the head says version 2 before the first change is written', async () => {
  const storage = await writeVersion1Log(new MemoryKeyValueStorage());
  const store = await createStore(storage);
  const setItem = jest.spyOn(storage, 'setItem');

  await commitChanges(store, await openVersion1Log(), [putCustomer('new')]);

  expect(setItem.mock.calls).toEqual([
    ['head', expect.stringContaining('"formatVersion":2')],
    ['page/2/0', expect.stringContaining('"new"')],
  ]);
});

describe.each(BACKENDS)('the upgrade on %s', (_name, Backend) => {
  const changes = [putCustomer('new')];
  const WRITES = {
    commit: (store, nextLedger) => store.commit(changes, nextLedger, INITIAL_VERSION),
    replaceAll: (store, nextLedger) => store.replaceAll(nextLedger, INITIAL_VERSION),
  };

  /** Returns false once `stepOffset` is past the write's last step. */
  async function checkFaultAtStep(writeLedger, fault, stepOffset) {
    const backend = await writeVersion1Log(new Backend());
    const ledger = await reopenLedger(backend);
    const nextLedger = applyChanges(ledger, changes);
    const store = await createStore(backend);
    const faultStep = backend.faults.stepCount + stepOffset;
    backend.faults.scheduleFault(stepOffset, fault);

    const [{ status }] = await Promise.allSettled([writeLedger(store, nextLedger)]);
    const isFaultReached = backend.faults.stepCount > faultStep;

    const allowedLedgers = status === 'fulfilled' ? [nextLedger] : [ledger, nextLedger];
    expect(allowedLedgers).toContainEqual(await reopenLedger(backend));
    return isFaultReached;
  }

  test.each([
    ['commit', 'error'],
    ['commit', 'crash'],
    ['replaceAll', 'error'],
    ['replaceAll', 'crash'],
  ])(
    'through %s leaves the old or the new ledger with the fault "%s" at each step',
    async (name, fault) => {
      let stepOffset = 0;
      while (await checkFaultAtStep(WRITES[name], fault, stepOffset)) stepOffset++;

      expect(stepOffset).toBeGreaterThan(1);
    },
  );
});
