import { serializeBackup } from '../src/domain/backup/serializeBackup';
import type { Instant } from '../src/domain/calendar';
import { iterateRecordsAsChanges } from '../src/domain/ledger/ledger';
import type { Ledger } from '../src/domain/ledger/types';
import type { Services } from '../src/services/Services';
import { createSnapshot } from '../src/state/snapshots/Snapshot';
import { FIRST_HEAD, serializeHead } from '../src/storage/head';
import { INITIAL_VERSION } from '../src/storage/LedgerVersion';
import { PagedLedgerStore } from '../src/storage/PagedLedgerStore';
import { getPageKey, serializePage, splitIntoPages } from '../src/storage/pageFormat';
import { createPreviewScenario } from './createPreviewScenario';
import { LARGE_SIZE } from './data/generateLedger';
import { generateShopLedger } from './data/generateShopLedger';
import { createExtremeLedger, createSampleLedger } from './data/sampleLedgers';
import { createContactStandIn } from './standIns/contacts';
import { MemoryBackupDirectory } from './standIns/MemoryBackupDirectory';
import { MemoryKeyValueStorage } from './standIns/MemoryKeyValueStorage';
import { MemoryLedgerStore } from './standIns/MemoryLedgerStore';
import { MemorySnapshotDirectory } from './standIns/MemorySnapshotDirectory';

/** Returns the services that differ from those of the plain preview. */
type Scenario = (now: Instant) => Partial<Services>;

const NEVER = new Promise<never>(() => undefined);

function createStore(
  ledger: Ledger | null,
  overrides: Partial<MemoryLedgerStore> = {},
): Pick<Services, 'ledgerStore'> {
  return { ledgerStore: Object.assign(new MemoryLedgerStore(ledger), overrides) };
}

/** One snapshot of the sample ledger. A store that was never written to is at revision 0. */
function createSnapshotDirectory(now: Instant, revision = 0): Pick<Services, 'snapshotDirectory'> {
  const version = { ...INITIAL_VERSION, revision };
  const { fileName } = createSnapshot({ kind: 'daily', version, createdAt: now }, undefined);
  const text = [...serializeBackup(createSampleLedger(now), now)].join('');
  return { snapshotDirectory: new MemorySnapshotDirectory(new Map([[fileName, text]])) };
}

function createPagedStore(values: Record<string, string>): Pick<Services, 'ledgerStore'> {
  const storage = new MemoryKeyValueStorage(new Map(Object.entries(values)));
  return { ledgerStore: new PagedLedgerStore(storage) };
}

/** Holds the sample ledger, with its last page damaged. */
function createDamagedStore(now: Instant): Pick<Services, 'ledgerStore'> {
  const changes = iterateRecordsAsChanges(createSampleLedger(now));
  const pages = [...splitIntoPages(changes, INITIAL_VERSION)];
  const entries = pages.map((page) => [
    getPageKey(FIRST_HEAD.generation, page.index),
    page === pages.at(-1) ? 'damaged' : serializePage(page),
  ]);
  return createPagedStore({ head: serializeHead(FIRST_HEAD), ...Object.fromEntries(entries) });
}

function createNeverBackedUpLedger(now: Instant): Ledger {
  const ledger = createSampleLedger(now);
  const { lastBackupAt, backupReminderDismissedAt, ...settings } = ledger.settings;
  return { ...ledger, settings };
}

/** Neither the snapshots nor the backups to a directory can be written. */
function createFailingCopies(): Partial<Services> {
  const directory = JSON.stringify({ uri: 'Documents', name: 'Documents', backups: [] });
  const rejectWrite = (): never => {
    throw new Error('The copies-failing scenario rejects every appendToFile');
  };
  return {
    snapshotDirectory: Object.assign(new MemorySnapshotDirectory(), { appendToFile: rejectWrite }),
    backupDirectory: Object.assign(new MemoryBackupDirectory(), { isRevoked: true }),
    deviceStorage: new MemoryKeyValueStorage(new Map([['device/backupDirectory', directory]])),
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  empty: () => createStore(null),
  sample: (now) => ({ ...createStore(createSampleLedger(now)), ...createSnapshotDirectory(now) }),
  extreme: (now) => createStore(createExtremeLedger(now)),
  large: (now) => createStore(generateShopLedger(LARGE_SIZE, 11, now)),
  loading: () => createStore(null, { openLog: () => NEVER }),
  preview: createPreviewScenario,
  'write-failure': (now) => createStore(createSampleLedger(now), { isWriteFailing: true }),
  'write-pending': (now) => createStore(createSampleLedger(now), { commit: () => NEVER }),
  'contacts-denied': () => ({
    ...createStore(null),
    contacts: createContactStandIn({ status: 'denied', canAskAgain: false }),
  }),
  unreadable: (now) => ({ ...createDamagedStore(now), ...createSnapshotDirectory(now) }),
  'newer-format': () => createPagedStore({ head: '{"formatVersion":3}' }),
  emptied: (now) => ({ ...createStore(null), ...createSnapshotDirectory(now) }),
  'unreadable-without-snapshot': createDamagedStore,
  behind: (now) => ({
    ...createStore(createSampleLedger(now)),
    ...createSnapshotDirectory(now, 1),
  }),
  'backup-due': (now) => createStore(createNeverBackedUpLedger(now)),
  'copies-failing': (now) => ({
    ...createStore(createSampleLedger(now)),
    ...createFailingCopies(),
  }),
  crash: (now) => ({
    ...createStore(createSampleLedger(now)),
    DatePicker: () => {
      throw new Error('The crash scenario throws when DatePicker renders');
    },
  }),
};
