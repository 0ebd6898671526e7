import * as fc from 'fast-check';

import { MemoryLedgerStore } from '../../dev/standIns/MemoryLedgerStore';
import { deleteRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { INITIAL_VERSION } from '../../src/storage/LedgerVersion';
import { PagedLedgerStore } from '../../src/storage/PagedLedgerStore';
import { BACKENDS } from '../support/backends';
import { ledgerArbitrary } from '../support/ledgerArbitrary';
import { createCustomer, createLedger } from '../support/records';
import { commitChanges, putCustomer } from '../support/stores';

function createMemorySubject() {
  const store = new MemoryLedgerStore();
  return {
    store,
    reopenLedger: () => store.openLog(),
    failNextWrite: () => (store.isWriteFailing = true),
  };
}

function createPagedSubject(backend) {
  return {
    store: new PagedLedgerStore(backend),
    reopenLedger: () => {
      backend.restartProcess();
      return new PagedLedgerStore(backend).openLog();
    },
    failNextWrite: () => backend.faults.scheduleFault(0, 'error'),
  };
}

describe.each([
  ['MemoryLedgerStore', createMemorySubject],
  ...BACKENDS.map(([name, Backend]) => [
    `PagedLedgerStore on ${name}`,
    () => createPagedSubject(new Backend()),
  ]),
])('%s', (_name, createSubject) => {
  async function openSubject() {
    const subject = createSubject();
    await subject.store.openLog();
    return subject;
  }

  test('opens as empty before the first write', async () => {
    expect(await createSubject().store.openLog()).toEqual({ status: 'empty' });
  });

  test('reopens with a committed change', async () => {
    const { store, reopenLedger } = await openSubject();

    await commitChanges(store, EMPTY_LEDGER, [putCustomer('a')]);

    expect((await reopenLedger()).ledger).toEqual(
      createLedger({ customers: [createCustomer({ id: 'a' })] }),
    );
  });

  test('reopens without a deleted record', async () => {
    const { store, reopenLedger } = await openSubject();
    const ledger = await commitChanges(store, EMPTY_LEDGER, [putCustomer('a')]);

    await commitChanges(store, ledger, [deleteRecord('customers', { id: 'a' })]);

    expect((await reopenLedger()).ledger).toEqual(EMPTY_LEDGER);
  });

  test('keeps the old ledger after a rejected commit', async () => {
    const { store, reopenLedger, failNextWrite } = await openSubject();
    const ledger = await commitChanges(store, EMPTY_LEDGER, [putCustomer('a')]);
    failNextWrite();

    await expect(commitChanges(store, ledger, [putCustomer('b')])).rejects.toThrow();

    expect((await reopenLedger()).ledger).toEqual(ledger);
  });

  test('reopens with exactly the ledger of the last replaceAll', async () => {
    await fc.assert(
      fc.asyncProperty(ledgerArbitrary, ledgerArbitrary, async (first, second) => {
        const { store, reopenLedger } = await openSubject();
        await store.replaceAll(first, INITIAL_VERSION);
        await store.replaceAll(second, INITIAL_VERSION);
        await store.compactLog(second);

        expect((await reopenLedger()).ledger).toStrictEqual(second);
      }),
    );
  });
});
