import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { addEntry } from '../../src/domain/debts/entryCommands';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { openLedger } from '../../src/state/openLedger';
import { deleteAllData } from '../../src/state/replaceData';
import { readPreview, savePreview } from '../../src/state/storedPreview';
import { PagedLedgerStore } from '../../src/storage/PagedLedgerStore';
import { createLargeLedger } from '../support/largeLedger';
import { createDebt, createId, createLedger } from '../support/records';

const NOW = '2027-01-10T03:00:00.000Z';

function createServices(storage, overrides = {}) {
  return {
    ledgerStore: new PagedLedgerStore(storage),
    snapshotDirectory: new MemorySnapshotDirectory(),
    deviceStorage: storage,
    backupDirectory: null,
    clock: { getNow: () => NOW },
    ids: { createId },
    ...overrides,
  };
}

async function createStoredPreview(ledger = createLargeLedger()) {
  const values = new Map();
  const storage = new MemoryKeyValueStorage(values);
  const services = createServices(storage);
  const { data } = await openLedger(services);
  await data.session.replaceLedger(() => ledger);
  await savePreview(data);
  return {
    data,
    values,
    services,
    readAt: (now) => readPreview(createServices(storage, { clock: { getNow: () => now } })),
  };
}

function addDebt({ session }) {
  return session.executeCommand(addEntry, {
    customerId: 'mai',
    kind: 'debt',
    amount: 7_000,
    note: '',
    day: null,
  });
}

test('a stored preview holds the total of the stored ledger', async () => {
  const { readAt } = await createStoredPreview();
  expect((await readAt(NOW)).totals.totalOutstanding).toBe(5_000_000);
});

test('a commit invalidates the stored preview', async () => {
  const { data, readAt } = await createStoredPreview();
  await addDebt(data);
  expect(await readAt(NOW)).toBeNull();
});

test('replacing the ledger invalidates the stored preview', async () => {
  const { data, readAt } = await createStoredPreview();
  await data.session.replaceLedger((ledger) => ledger);
  expect(await readAt(NOW)).toBeNull();
});

test.each([
  ['the same day', NOW, 7_000],
  ['the next day', '2027-01-10T17:00:00.000Z', 0],
])("a preview read on %s has that day's new debt", async (_, now, expected) => {
  const { data, readAt } = await createStoredPreview();
  await addDebt(data);
  await savePreview(data);
  expect((await readAt(now)).totals.newDebt).toBe(expected);
});

test('a preview is not used after the clock is set back a day', async () => {
  const { readAt } = await createStoredPreview();
  expect(await readAt('2027-01-09T03:00:00.000Z')).toBeNull();
});

test('a preview is not used when the log has lost a page', async () => {
  const { values, readAt } = await createStoredPreview();
  values.delete([...values.keys()].findLast((key) => key.startsWith('page/')));
  expect(await readAt(NOW)).toBeNull();
});

test('a preview is not used when a snapshot is ahead of the log', async () => {
  const { data, values, services } = await createStoredPreview();
  const earlierStorage = new MemoryKeyValueStorage(new Map(values));
  await addDebt(data);
  await data.snapshots.saveDaily(data.session.getVersionedLedger);
  const { snapshotDirectory } = services;
  expect(await readPreview(createServices(earlierStorage, { snapshotDirectory }))).toBeNull();
});

test('a damaged preview is ignored', async () => {
  const { values, readAt } = await createStoredPreview();
  values.set('device/overviewPreview', '{"validityKey":');
  expect(await readAt(NOW)).toBeNull();
});

test('a small ledger stores no preview', async () => {
  const { values } = await createStoredPreview(createLedger());
  expect(values.has('device/overviewPreview')).toBe(false);
});

test('deleting all data removes the preview', async () => {
  const { data, values } = await createStoredPreview();
  await deleteAllData(data, { clearCache: () => undefined });
  expect(values.has('device/overviewPreview')).toBe(false);
});

test('a ledger whose balance cannot be summed stores no preview', async () => {
  const debts = [1, 2].map(() => createDebt({ customerId: 'mai', amount: 2 ** 52 }));
  const changes = debts.map((debt) => putRecord('debtEntries', debt));
  const { values } = await createStoredPreview(applyChanges(createLargeLedger(), changes));
  expect(values.has('device/overviewPreview')).toBe(false);
});
