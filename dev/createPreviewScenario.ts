import type { Instant } from '../src/domain/calendar';
import { createOverviewPreview } from '../src/domain/debts/overviewPreview';
import type { Services } from '../src/services/Services';
import { getValidityKey } from '../src/state/storedPreview';
import { INITIAL_VERSION } from '../src/storage/LedgerVersion';
import { createSampleLedger } from './data/sampleLedgers';
import { MemoryKeyValueStorage } from './standIns/MemoryKeyValueStorage';
import { MemoryLedgerStore } from './standIns/MemoryLedgerStore';

/** The sample ledger never opens, so its stored preview stays on screen. */
export function createPreviewScenario(now: Instant): Partial<Services> {
  const ledger = createSampleLedger(now);
  const stored = JSON.stringify({
    validityKey: getValidityKey(INITIAL_VERSION),
    preview: createOverviewPreview(ledger, now),
  });
  const openLog = (): Promise<never> => new Promise(() => undefined);
  return {
    ledgerStore: Object.assign(new MemoryLedgerStore(ledger), { openLog }),
    deviceStorage: new MemoryKeyValueStorage(new Map([['device/overviewPreview', stored]])),
  };
}
