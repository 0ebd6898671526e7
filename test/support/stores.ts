import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { INITIAL_VERSION } from '../../src/storage/LedgerVersion';
import { PagedLedgerStore } from '../../src/storage/PagedLedgerStore';
import { createCustomer, createLedger } from './records';

/** Returns an opened store that holds `ledger`. */
export async function createStore(backend, ledger) {
  const store = new PagedLedgerStore(backend);
  await store.openLog();
  if (ledger) await store.replaceAll(ledger, INITIAL_VERSION);
  return store;
}

/** Returns the ledger that the next start of the app would see. */
export async function reopenLedger(backend) {
  backend.restartProcess?.();
  const result = await new PagedLedgerStore(backend).openLog();
  if (result.status === 'empty') return EMPTY_LEDGER;
  if (result.status !== 'opened') throw new Error(`openLog returned status ${result.status}`);
  return result.ledger;
}

/** Returns the ledger after the commit. */
export async function commitChanges(store, ledger, changes, version = INITIAL_VERSION) {
  const nextLedger = applyChanges(ledger, changes);
  await store.commit(changes, nextLedger, version);
  return nextLedger;
}

/** The length of `note` sets how much of a page the change takes. */
export function putCustomer(id, noteLength = 0) {
  return putRecord('customers', createCustomer({ id, note: 'x'.repeat(noteLength) }));
}

export const FULL_PAGE_LENGTH = 33_000;

export function createLedgerOfPages(pageCount, idPrefix = 'customer') {
  const changes = Array.from({ length: pageCount }, (_, index) =>
    putCustomer(`${idPrefix}${index}`, FULL_PAGE_LENGTH),
  );
  return applyChanges(createLedger(), changes);
}
