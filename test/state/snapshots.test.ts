import { MemoryLedgerStore } from '../../dev/standIns/MemoryLedgerStore';
import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listRecords } from '../../src/domain/ledger/records';
import { updateSettings } from '../../src/domain/ledger/settings';
import { openLedger } from '../../src/state/openLedger';
import { deleteAllData, restoreLedger } from '../../src/state/replaceData';
import { scheduleSnapshots } from '../../src/state/scheduleSnapshots';
import { readBackup } from '../support/backups';
import { createCustomer, createId, createLedger } from '../support/records';

const LEDGER = createLedger({ customers: [createCustomer()], settings: { nextOrderNumber: 50 } });
const OTHER_LEDGER = createLedger({ customers: [createCustomer({ id: 'other' })] });

async function openData(ledger = LEDGER, directory = new MemorySnapshotDirectory()) {
  const store = new MemoryLedgerStore(ledger);
  let now = '2027-01-10T03:00:00.000Z';
  const { data, problem } = await openLedger({
    ledgerStore: store,
    snapshotDirectory: directory,
    clock: { getNow: () => now },
    ids: { createId },
  });
  const setDay = (day) => (now = `${day}T03:00:00.000Z`);
  return {
    ...data,
    data,
    problem,
    store,
    directory,
    setDay,
    async saveOnDays(...days) {
      for (const day of days) {
        setDay(day);
        await data.snapshots.saveDailySnapshot(data.session.getLedger);
      }
    },
    listSnapshots: async () =>
      (await data.snapshots.listSnapshots()).map(
        ({ kind, createdAt }) => `${kind} ${createdAt.slice(0, 10)}`,
      ),
  };
}

test('a snapshot is a backup of the ledger', async () => {
  const { saveOnDays, directory } = await openData();

  await saveOnDays('2027-01-10');

  expect([...directory.texts.values()].map(readBackup)).toEqual([LEDGER]);
});

test('at most one snapshot is saved a day', async () => {
  const { saveOnDays, listSnapshots } = await openData();

  await saveOnDays('2027-01-10', '2027-01-10');

  expect(await listSnapshots()).toEqual(['daily 2027-01-10']);
});

test('the latest three daily snapshots are kept', async () => {
  const { saveOnDays, listSnapshots } = await openData();

  await saveOnDays('2027-01-10', '2027-01-11', '2027-01-12', '2027-01-13');

  expect(await listSnapshots()).toEqual([
    'daily 2027-01-13',
    'daily 2027-01-12',
    'daily 2027-01-11',
  ]);
});

test('a new snapshot is listed before three that a wrong clock dated later', async () => {
  const { saveOnDays, listSnapshots } = await openData();

  await saveOnDays('2099-01-01', '2099-01-02', '2099-01-03', '2027-01-10');

  expect((await listSnapshots())[0]).toBe('daily 2027-01-10');
});

test('an empty ledger is never saved', async () => {
  const { saveOnDays, listSnapshots } = await openData(EMPTY_LEDGER);

  await saveOnDays('2027-01-10');

  expect(await listSnapshots()).toEqual([]);
});

test('a write that fails halfway leaves only the earlier snapshots', async () => {
  const { saveOnDays, directory } = await openData();
  await saveOnDays('2027-01-10');
  const textsBefore = new Map(directory.texts);
  const appendToFile = directory.appendToFile.bind(directory);
  jest.spyOn(directory, 'appendToFile').mockImplementation((fileName, text) => {
    if (text.includes('debtEntries')) throw new Error('ENOSPC');
    appendToFile(fileName, text);
  });

  await expect(saveOnDays('2027-01-11')).rejects.toThrow('ENOSPC');

  expect(directory.texts).toEqual(textsBefore);
});

test('the partial file of a crashed write does not corrupt the next snapshot', async () => {
  const { saveOnDays, directory } = await openData(
    LEDGER,
    new MemorySnapshotDirectory(new Map([['partial.tmp', '{"app":']])),
  );

  await saveOnDays('2027-01-10');

  expect([...directory.texts.values()].map(readBackup)).toEqual([LEDGER]);
});

test('a snapshot excluded from the rotation outlives three newer ones', async () => {
  const { saveOnDays, snapshots, listSnapshots } = await openData();
  await saveOnDays('2027-01-10');
  snapshots.excludeFromRotation((await snapshots.listSnapshots())[0]);

  await saveOnDays('2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14');

  expect(await listSnapshots()).toContain('kept 2027-01-10');
});

test('a restore keeps one snapshot, of the data before the latest restore', async () => {
  const { data, setDay, directory } = await openData();
  await restoreLedger(data, OTHER_LEDGER);
  setDay('2027-01-11');

  await restoreLedger(data, LEDGER);

  expect(
    [...directory.texts.values()].map((text) =>
      listRecords(readBackup(text).customers).map(({ id }) => id),
    ),
  ).toEqual([['other']]);
});

test('a failed restore keeps the snapshot from before the previous restore', async () => {
  const { data, store, setDay, listSnapshots } = await openData();
  await restoreLedger(data, OTHER_LEDGER);
  setDay('2027-01-11');
  store.isWriteFailing = true;

  await expect(restoreLedger(data, LEDGER)).rejects.toThrow();

  expect(await listSnapshots()).toContain('beforeRestore 2027-01-10');
});

test('restoring an older backup does not lower nextOrderNumber', async () => {
  const { data, session } = await openData();

  await restoreLedger(data, OTHER_LEDGER);

  expect(session.getLedger().settings.nextOrderNumber).toBe(50);
});

test('deleteAllData removes the snapshots and the cache before the ledger', async () => {
  const { data, store, saveOnDays, directory } = await openData();
  await saveOnDays('2027-01-10');
  const files = { clearCache: jest.fn() };
  store.isWriteFailing = true;

  await expect(deleteAllData(data, files)).rejects.toThrow();

  expect([directory.texts.size, files.clearCache.mock.calls.length]).toEqual([0, 1]);
});

test('a snapshot requested during deleteAllData does not bring the data back', async () => {
  const { data, saveOnDays, listSnapshots } = await openData();

  await Promise.all([deleteAllData(data, { clearCache: jest.fn() }), saveOnDays('2027-01-10')]);

  expect(await listSnapshots()).toEqual([]);
});

test('an empty store beside a snapshot opens with the problem "emptied"', async () => {
  const { saveOnDays, directory } = await openData();
  await saveOnDays('2027-01-10');

  expect((await openData(null, directory)).problem).toBe('emptied');
});

describe('scheduleSnapshots', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function scheduleOnNextDay() {
    const opened = await openData();
    await opened.saveOnDays('2027-01-10');
    opened.setDay('2027-01-11');
    scheduleSnapshots(opened.session, opened.snapshots);
    return opened;
  }

  test('saves nothing when the data has not changed since the last snapshot', async () => {
    const { listSnapshots } = await scheduleOnNextDay();

    await jest.runAllTimersAsync();

    expect(await listSnapshots()).toEqual(['daily 2027-01-10']);
  });

  test('saves after a change', async () => {
    const { session, listSnapshots } = await scheduleOnNextDay();

    await session.execute(updateSettings, { shopName: 'Cô Ba' });
    await jest.runAllTimersAsync();

    expect(await listSnapshots()).toEqual(['daily 2027-01-11', 'daily 2027-01-10']);
  });

  test('waits until the owner has stopped making changes', async () => {
    const { session, listSnapshots } = await scheduleOnNextDay();

    await jest.advanceTimersByTimeAsync(2_000);
    await session.execute(updateSettings, { shopName: 'Cô Ba' });
    await jest.advanceTimersByTimeAsync(2_000);

    expect(await listSnapshots()).toEqual(['daily 2027-01-10']);
  });

  test('saves at a start after a restore, although the restored records are old', async () => {
    const { data, session, snapshots, saveOnDays, setDay, listSnapshots } = await openData();
    await saveOnDays('2027-01-10');
    setDay('2027-01-11');
    await restoreLedger(data, OTHER_LEDGER);

    scheduleSnapshots(session, snapshots);
    await jest.runAllTimersAsync();

    expect(await listSnapshots()).toContain('daily 2027-01-11');
  });

  test('saves at start when records are newer than the last snapshot', async () => {
    const { session, snapshots, listSnapshots } = await openData();

    scheduleSnapshots(session, snapshots);
    await jest.runAllTimersAsync();

    expect(await listSnapshots()).toEqual(['daily 2027-01-10']);
  });
});
