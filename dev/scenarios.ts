import { serializeBackup } from '../src/domain/backup/serializeBackup';
import type { Instant } from '../src/domain/calendar';
import type { Ledger } from '../src/domain/ledger/types';
import type { Services } from '../src/services/Services';
import type { OpenResult } from '../src/storage/LedgerStore';
import { generateLedger, LARGE_SIZE } from './data/generateLedger';
import { createExtremeLedger, createSampleLedger } from './data/sampleLedgers';
import { createContactStandIn } from './standIns/contacts';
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

function createSnapshot(now: Instant): Pick<Services, 'snapshotDirectory'> {
  const text = [...serializeBackup(createSampleLedger(now), now)].join('');
  return {
    snapshotDirectory: new MemorySnapshotDirectory(
      new Map([[`daily-${Date.parse(now)}.json`, text]]),
    ),
  };
}

/** Opens with `status` until its data is replaced. */
function createFailedStore(status: 'unreadable' | 'newerFormat'): Pick<Services, 'ledgerStore'> {
  const store = new MemoryLedgerStore();
  const openStore = store.open.bind(store);
  store.open = async (): Promise<OpenResult> => {
    const result = await openStore();
    return result.status === 'empty' ? { status } : result;
  };
  return { ledgerStore: store };
}

export const SCENARIOS: Record<string, Scenario> = {
  empty: () => createStore(null),
  sample: (now) => ({ ...createStore(createSampleLedger(now)), ...createSnapshot(now) }),
  extreme: (now) => createStore(createExtremeLedger(now)),
  large: (now) => createStore(generateLedger(LARGE_SIZE, 11, now)),
  loading: () => createStore(null, { open: () => NEVER }),
  'write-failure': (now) => createStore(createSampleLedger(now), { isWriteFailing: true }),
  'write-pending': (now) => createStore(createSampleLedger(now), { commit: () => NEVER }),
  'contacts-denied': () => ({
    ...createStore(null),
    contacts: createContactStandIn({ status: 'denied', canAskAgain: false }),
  }),
  unreadable: (now) => ({ ...createFailedStore('unreadable'), ...createSnapshot(now) }),
  'newer-format': () => createFailedStore('newerFormat'),
  emptied: (now) => ({ ...createStore(null), ...createSnapshot(now) }),
  crash: (now) => ({
    ...createStore(createSampleLedger(now)),
    DatePicker: () => {
      throw new Error('The crash scenario throws when DatePicker renders');
    },
  }),
};
