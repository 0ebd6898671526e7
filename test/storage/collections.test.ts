import { createSampleLedger } from '../../dev/data/sampleLedgers';
import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { deleteRecord, putRecord } from '../../src/domain/ledger/changes';
import { COLLECTION_NAMES } from '../../src/domain/ledger/collections';
import { invertChanges } from '../../src/domain/ledger/invertChanges';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listRecords } from '../../src/domain/ledger/records';
import { readBackup, writeBackup } from '../support/backups';
import { getErrorMessage } from '../support/errors';
import { NOW } from '../support/records';
import { commitChanges, createStore, reopenLedger } from '../support/stores';

const SAMPLE_LEDGER = createSampleLedger(NOW);

describe.each(COLLECTION_NAMES)('the collection %s', (name) => {
  const records = listRecords(SAMPLE_LEDGER[name]);
  const puts = records.map((record) => putRecord(name, record));
  const deletes = records.map((record) => deleteRecord(name, record));

  /** Returns a storage that has received each list of changes as one commit. */
  async function commitAll(...commits) {
    const storage = new MemoryKeyValueStorage();
    const store = await createStore(storage);
    let ledger = EMPTY_LEDGER;
    for (const changes of commits) ledger = await commitChanges(store, ledger, changes);
    return { storage, store, ledger };
  }

  test('has records in the sample ledger', () => {
    expect(records).not.toHaveLength(0);
  });

  test('reopens with the records that were put', async () => {
    const { storage } = await commitAll(puts);

    expect((await reopenLedger(storage))[name]).toEqual(SAMPLE_LEDGER[name]);
  });

  test('reopens without the records that were deleted', async () => {
    const { storage } = await commitAll(puts, deletes);

    expect((await reopenLedger(storage))[name].size).toBe(0);
  });

  test('survives a compaction', async () => {
    const { storage, store, ledger } = await commitAll(puts, deletes, puts, deletes, puts);

    await store.compactLog(ledger);

    expect(storage.values.has('page/1/0')).toBe(false);
    expect((await reopenLedger(storage))[name]).toEqual(SAMPLE_LEDGER[name]);
  });

  test('undoes a put', () => {
    const undoChanges = invertChanges(EMPTY_LEDGER, puts);

    expect(applyChanges(applyChanges(EMPTY_LEDGER, puts), undoChanges)).toEqual(EMPTY_LEDGER);
  });

  test('undoes a delete', () => {
    const undoChanges = invertChanges(SAMPLE_LEDGER, deletes);

    expect(applyChanges(applyChanges(SAMPLE_LEDGER, deletes), undoChanges)).toEqual(SAMPLE_LEDGER);
  });

  test('survives backup and restore', () => {
    expect(readBackup(writeBackup(SAMPLE_LEDGER))[name]).toEqual(SAMPLE_LEDGER[name]);
  });

  test('cannot lose a record in a backup unnoticed', () => {
    const file = JSON.parse(writeBackup(SAMPLE_LEDGER));
    file[name].pop();

    expect(getErrorMessage(() => readBackup(JSON.stringify(file)))).toContain(
      'không khớp với số lượng',
    );
  });
});
