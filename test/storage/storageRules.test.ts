import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listRecords } from '../../src/domain/ledger/records';
import { INITIAL_VERSION } from '../../src/storage/LedgerVersion';
import { IosBackend } from '../support/backends';
import {
  commitChanges,
  createLedgerOfPages,
  createStore,
  FULL_PAGE_LENGTH,
  putCustomer,
  reopenLedger,
} from '../support/stores';

// docs/storage.md states the four rules. Writing a new long value on iOS takes two steps:
// the file at offset 0 and the manifest at offset 1.

async function failCommit(backend, store, ledger, change, stepOffset) {
  backend.faults.scheduleFault(stepOffset, 'error');
  await commitChanges(store, ledger, [change]).catch(() => undefined);
  backend.faults.clearFaults();
}

test('rule 1: the next commit overwrites a large rejected change, leaving no orphan page', async () => {
  const backend = new IosBackend();
  const store = await createStore(backend);
  const ledger = await commitChanges(store, EMPTY_LEDGER, [putCustomer('a', 20_000)]);
  const setItem = backend.setItem.bind(backend);
  jest.spyOn(backend, 'setItem').mockImplementationOnce(async (key, value) => {
    await setItem(key, value);
    throw new Error(`Write of ${key} rejected after it reached the disk`);
  });
  await expect(commitChanges(store, ledger, [putCustomer('rejected', 20_000)])).rejects.toThrow(
    'after it reached the disk',
  );

  const nextLedger = await commitChanges(store, ledger, [putCustomer('b')]);

  expect(await reopenLedger(backend)).toEqual(nextLedger);
});

test('rule 2: a short page that replaces a long rejected one cannot lose its file', async () => {
  const backend = new IosBackend();
  const ledger = createLedgerOfPages(1);
  const store = await createStore(backend, ledger);
  await failCommit(backend, store, ledger, putCustomer('rejected', 2_000), 1);

  // Step 0 rewrites the head. Step 2 would follow the deletion of an unpadded page's file.
  backend.faults.scheduleFault(2, 'crash');
  await commitChanges(store, ledger, [putCustomer('short')]).catch(() => undefined);

  expect(listRecords((await reopenLedger(backend)).customers).map(({ id }) => id)).toEqual([
    'customer0',
    'short',
  ]);
});

test('rule 3: a commit after a failed manifest write survives a restart', async () => {
  const backend = new IosBackend();
  const ledger = createLedgerOfPages(1);
  const store = await createStore(backend, ledger);
  await failCommit(backend, store, ledger, putCustomer('rejected', FULL_PAGE_LENGTH), 1);

  const nextLedger = await commitChanges(store, ledger, [putCustomer('accepted')]);

  expect(await reopenLedger(backend)).toEqual(nextLedger);
});

test('rule 4: pages of a failed replace-all do not join the next one', async () => {
  const backend = new IosBackend();
  const store = await createStore(backend, createLedgerOfPages(1));
  // Step 0 lists the keys, and steps 1 to 6 write three pages. Step 7 writes the head.
  backend.faults.scheduleFault(7, 'error');
  await expect(
    store.replaceAll(createLedgerOfPages(3, 'rejected'), INITIAL_VERSION),
  ).rejects.toThrow('Injected error');

  await store.replaceAll(createLedgerOfPages(1, 'accepted'), INITIAL_VERSION);

  expect(await reopenLedger(backend)).toEqual(createLedgerOfPages(1, 'accepted'));
});
