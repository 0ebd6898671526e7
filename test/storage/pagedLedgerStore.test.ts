import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { deleteRecord, putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { countRecords } from '../../src/domain/ledger/records';
import { INITIAL_VERSION } from '../../src/storage/LedgerVersion';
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

  await store.compactLog(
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

    await store.compactLog(nextLedger);

    expect(setItem).toHaveBeenCalledTimes(writeCount);
  },
);

test('a replace-all that fills the disk frees its pages, so that a commit still fits', async () => {
  const backend = new AndroidBackend();
  const ledger = createLedgerOfPages(2);
  const store = await createStore(backend, ledger);
  backend.capacity = backend.getUsedLength() + 34_000;
  await expect(store.replaceAll(createLedgerOfPages(3), INITIAL_VERSION)).rejects.toThrow(
    'SQLITE_FULL',
  );

  const nextLedger = await commitChanges(store, ledger, [putCustomer('new')]);

  expect(await reopenLedger(backend)).toEqual(nextLedger);
});

describe.each([
  ['a gap in the pages', 'unreadable', (values) => values.delete('page/2/1')],
  ['a lost last page of its base', 'unreadable', (values) => values.delete('page/2/2')],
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
])('a store with %s', (_name, status, damageValues) => {
  async function createDamagedStorage() {
    const storage = new MemoryKeyValueStorage();
    await createStore(storage, createLedgerOfPages(3));
    damageValues(storage.values);
    return storage;
  }

  test(`opens as ${status}`, async () => {
    expect(await new PagedLedgerStore(await createDamagedStorage()).openLog()).toEqual({ status });
  });

  test('is not written to by an open, a commit or a compaction', async () => {
    const storage = await createDamagedStorage();
    const valuesBefore = new Map(storage.values);
    const store = await createStore(storage);

    await expect(commitChanges(store, EMPTY_LEDGER, [putCustomer('a')])).rejects.toThrow(
      'requires a successful open',
    );
    await store.compactLog(EMPTY_LEDGER);

    expect(storage.values).toEqual(valuesBefore);
  });

  if (status === 'newerFormat') {
    test('is not overwritten by replaceAll', async () => {
      const storage = await createDamagedStorage();
      const valuesBefore = new Map(storage.values);

      await expect(createStore(storage, createLedgerOfPages(1))).rejects.toThrow('newer format');

      expect(storage.values).toEqual(valuesBefore);
    });
    return;
  }

  test('recovers through replaceAll', async () => {
    const storage = await createDamagedStorage();

    await createStore(storage, createLedgerOfPages(1, 'recovered'));

    expect(await reopenLedger(storage)).toEqual(createLedgerOfPages(1, 'recovered'));
  });

  test('keeps its pages through the recovery and a later replaceAll', async () => {
    const storage = await createDamagedStorage();
    await createStore(storage, createLedgerOfPages(1, 'recovered'));

    await createStore(storage, EMPTY_LEDGER);

    expect(storage.values.get('page/2/0')).toContain('customer0');
  });
});

test('an interrupted recovery leaves exactly the damaged pages', async () => {
  const backend = new AndroidBackend();
  await createStore(backend, createLedgerOfPages(2));
  backend.rows.delete('head');
  const store = await createStore(backend);
  // Steps 0 and 1 survey the store, and step 2 writes the first page.
  backend.faults.scheduleFault(3, 'error');

  await expect(
    store.replaceAll(createLedgerOfPages(2, 'recovered'), INITIAL_VERSION),
  ).rejects.toThrow('Injected error');

  expect([...backend.rows.keys()]).toEqual(['page/2/0', 'page/2/1']);
});

test('a newer store that failed to be read is not overwritten by a recovery', async () => {
  const backend = new AndroidBackend();
  backend.rows.set('head', '{"formatVersion":3}');
  [0, 1, 2].forEach((stepOffset) => backend.faults.scheduleFault(stepOffset, 'error'));

  await expect(createStore(backend, EMPTY_LEDGER)).rejects.toThrow('formatVersion 3');

  expect([...backend.rows]).toEqual([['head', '{"formatVersion":3}']]);
});

test('openLog retries a read that failed', async () => {
  const backend = new AndroidBackend();
  await createStore(backend, createLedgerOfPages(1));
  backend.faults.scheduleFault(2, 'error');

  expect((await new PagedLedgerStore(backend).openLog()).status).toBe('opened');
});

test('an open that ends after its retry does not make a commit overwrite another', async () => {
  const storage = new MemoryKeyValueStorage();
  let ledger = createLedger({ customers: [createCustomer()] });
  await createStore(storage, ledger);
  const firstPages = await storage.multiGet(['page/2/0']);
  let resolveRead;
  const readStarted = new Promise((resolveStart) =>
    jest.spyOn(storage, 'multiGet').mockImplementationOnce(() => {
      resolveStart();
      return new Promise((resolve) => (resolveRead = resolve));
    }),
  );
  const store = new PagedLedgerStore(storage);
  const pendingOpen = store.openLog();
  await readStarted;
  await store.openLog();
  ledger = await commitChanges(store, ledger, [putCustomer('a')]);

  resolveRead(firstPages);
  await pendingOpen;
  ledger = await commitChanges(store, ledger, [putCustomer('b')]);

  expect(await reopenLedger(storage)).toEqual(ledger);
});

test('compaction keeps the version', async () => {
  const storage = new MemoryKeyValueStorage();
  const store = await createStore(storage);
  const version = { lineageId: 'a', revision: 7 };
  const changes = Array(9).fill(putCustomer('a'));

  await store.compactLog(await commitChanges(store, EMPTY_LEDGER, changes, version));

  expect(storage.values.has('page/2/0')).toBe(true);
  expect((await store.openLog()).version).toEqual(version);
});

test('compaction removes the pages that an interrupted replace-all left', async () => {
  const storage = new MemoryKeyValueStorage();
  const ledger = createLedgerOfPages(1);
  await createStore(storage, ledger);
  storage.values.set('page/3/0', '[]');

  await (await createStore(storage)).compactLog(ledger);

  expect([...storage.values.keys()]).toEqual(['head', 'page/2/0']);
});

describe('when each page takes 30 ms', () => {
  /** Returns the highest number of pages that `run` handles without a pause. */
  async function countPagesPerSlice(target, methodName, runOperation) {
    const pageCounts = [0];
    let time = 0;
    const callOriginal = target[methodName].bind(target);
    const realSetTimeout = setTimeout;
    jest.spyOn(Date, 'now').mockImplementation(() => time);
    jest.spyOn(target, methodName).mockImplementation((...parameters) => {
      if (parameters.some((text) => text.includes('customers'))) {
        time += 30;
        pageCounts[pageCounts.length - 1]++;
      }
      return callOriginal(...parameters);
    });
    jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback) => {
      pageCounts.push(0);
      return realSetTimeout(callback);
    });
    await runOperation();
    return Math.max(...pageCounts);
  }

  afterEach(() => jest.restoreAllMocks());

  test('openLog pauses after each page', async () => {
    const storage = new MemoryKeyValueStorage();
    await createStore(storage, createLedgerOfPages(4));

    expect(await countPagesPerSlice(JSON, 'parse', () => createStore(storage))).toBe(1);
  });

  test('replaceAll pauses after each page', async () => {
    const storage = new MemoryKeyValueStorage();
    const writeLedger = () => createStore(storage, createLedgerOfPages(4));

    expect(await countPagesPerSlice(storage, 'setItem', writeLedger)).toBe(1);
  });
});
