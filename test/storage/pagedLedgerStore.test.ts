import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { deleteRecord, putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { countRecords } from '../../src/domain/ledger/records';
import { PagedLedgerStore } from '../../src/storage/PagedLedgerStore';
import { AndroidBackend } from '../support/backends';
import { createCustomer, createDebt, createLedger } from '../support/records';
import {
  commitChanges,
  createLedgerOfPages,
  createStore,
  putCustomer,
  reopenLedger,
} from '../support/stores';

test('20,000 entries reopen whole on storage that refuses to read a value above 2 MB', async () => {
  const backend = new AndroidBackend();
  let ledger = createLedger({ customers: [createCustomer()] });
  const store = await createStore(backend, ledger);

  for (let batch = 0; batch < 200; batch++) {
    const changes = Array.from({ length: 100 }, () =>
      putRecord('debtEntries', createDebt({ note: 'Gạo, dầu ăn, nước mắm, đường' })),
    );
    ledger = await commitChanges(store, ledger, changes);
  }

  expect((await reopenLedger(backend)).debtEntries.get('customer1').size).toBe(20_000);
});

test('one commit of more than 2 MB reopens on Android', async () => {
  const backend = new AndroidBackend();
  const changes = Array.from({ length: 2_000 }, (_, index) =>
    putRecord('customers', createCustomer({ id: `c${index}`, note: 'ệ'.repeat(300) })),
  );

  await commitChanges(await createStore(backend), EMPTY_LEDGER, changes);

  expect(countRecords((await reopenLedger(backend)).customers)).toBe(2_000);
});

test('a commit on a large ledger writes one page', async () => {
  const storage = new MemoryKeyValueStorage();
  const ledger = createLedgerOfPages(10);
  const store = await createStore(storage, ledger);
  const setItem = jest.spyOn(storage, 'setItem');

  await commitChanges(store, ledger, [putCustomer('new')]);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['page/2/10']);
});

test('compaction removes a deleted customer from the disk', async () => {
  const storage = new MemoryKeyValueStorage();
  const ledger = createLedger({ customers: [createCustomer({ name: 'Đỗ Lan' })] });
  const store = await createStore(storage, ledger);

  await store.compact(
    await commitChanges(store, ledger, [deleteRecord('customers', { id: 'customer1' })]),
  );

  expect([...storage.values.values()].join()).not.toContain('Đỗ Lan');
});

test.each([
  [3, 0],
  [4, 2],
])(
  'with 3 live and %i obsolete changes, compaction makes %i writes',
  async (obsoleteCount, writeCount) => {
    const storage = new MemoryKeyValueStorage();
    const ledger = createLedger({
      customers: [createCustomer({ id: 'a' }), createCustomer({ id: 'b' })],
    });
    const store = await createStore(storage, ledger);
    const nextLedger = await commitChanges(
      store,
      ledger,
      Array(obsoleteCount).fill(putCustomer('a')),
    );
    const setItem = jest.spyOn(storage, 'setItem');

    await store.compact(nextLedger);

    expect(setItem).toHaveBeenCalledTimes(writeCount);
  },
);

test('a replace-all that fills the disk frees its pages, so that a commit still fits', async () => {
  const backend = new AndroidBackend();
  const ledger = createLedgerOfPages(2);
  const store = await createStore(backend, ledger);
  backend.capacity = backend.getUsedLength() + 34_000;
  await expect(store.replaceAll(createLedgerOfPages(3))).rejects.toThrow('SQLITE_FULL');

  const nextLedger = await commitChanges(store, ledger, [putCustomer('new')]);

  expect(await reopenLedger(backend)).toEqual(nextLedger);
});

describe.each([
  ['a gap in the pages', 'unreadable', (values) => values.delete('page/2/1')],
  ['an unparsable page', 'unreadable', (values) => values.set('page/2/1', '[{"type"')],
  ['a change without a tag', 'unreadable', (values) => values.set('page/2/1', '[{}]')],
  ['pages without a head', 'unreadable', (values) => values.delete('head')],
  ['an unparsable head', 'unreadable', (values) => values.set('head', 'null')],
  [
    'a head without its pages',
    'unreadable',
    (values) => values.set('head', '{"formatVersion":1,"generation":7}'),
  ],
  ['a newer format version', 'newerFormat', (values) => values.set('head', '{"formatVersion":3}')],
  [
    'an unknown collection',
    'newerFormat',
    (values) => values.set('page/2/1', '[["pets",{"id":"p"}]]'),
  ],
  ['an unknown tuple tag', 'newerFormat', (values) => values.set('page/2/1', '[["x","id"]]')],
  [
    'an unknown change type',
    'newerFormat',
    (values) => values.set('page/2/1', '[{"type":"putPet"}]'),
  ],
])('a store with %s', (_name, status, damage) => {
  async function createDamagedStorage() {
    const storage = new MemoryKeyValueStorage();
    await createStore(storage, createLedgerOfPages(3));
    damage(storage.values);
    return storage;
  }

  test(`opens as ${status}`, async () => {
    expect(await new PagedLedgerStore(await createDamagedStorage()).open()).toEqual({ status });
  });

  test('is not written to by an open, a commit or a compaction', async () => {
    const storage = await createDamagedStorage();
    const valuesBefore = new Map(storage.values);
    const store = await createStore(storage);

    await expect(commitChanges(store, EMPTY_LEDGER, [putCustomer('a')])).rejects.toThrow();
    await store.compact(EMPTY_LEDGER);

    expect(storage.values).toEqual(valuesBefore);
  });

  test('recovers through replaceAll', async () => {
    const storage = await createDamagedStorage();

    await createStore(storage, createLedgerOfPages(1, 'recovered'));

    expect(await reopenLedger(storage)).toEqual(createLedgerOfPages(1, 'recovered'));
  });
});

test('an interrupted recovery removes none of the damaged pages', async () => {
  const backend = new AndroidBackend();
  await createStore(backend, createLedgerOfPages(2));
  backend.rows.delete('head');
  const store = await createStore(backend);
  backend.faults.schedule(3, 'error');

  await expect(store.replaceAll(createLedgerOfPages(2, 'recovered'))).rejects.toThrow();

  expect([...backend.rows.keys()]).toEqual(['page/2/0', 'page/2/1', 'page/3/0']);
});
