import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { clipboard } from '../src/adapters/clipboard';
import { clock, ids } from '../src/adapters/runtime';
import { App } from '../src/App';
import type { Services } from '../src/services/Services';
import { PagedLedgerStore } from '../src/storage/PagedLedgerStore';
import { PhoneFrame } from './PhoneFrame';
import { SCENARIOS } from './scenarios';
import { createBrowserFileServices } from './standIns/browserFiles';
import { createContactStandIn, SAMPLE_CONTACT } from './standIns/contacts';
import { LocalStorageMap } from './standIns/LocalStorageMap';
import { MemoryBackupDirectory } from './standIns/MemoryBackupDirectory';
import { MemoryKeyValueStorage } from './standIns/MemoryKeyValueStorage';
import { MemorySnapshotDirectory } from './standIns/MemorySnapshotDirectory';
import { TypedDatePicker } from './standIns/TypedDatePicker';

function createScenarioServices(): Partial<Services> {
  const name = new URLSearchParams(window.location.search).get('scenario');
  if (name === null) return {};
  const scenario = SCENARIOS[name];
  if (scenario === undefined) {
    throw new RangeError(`scenario ${name} is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  // A scenario neither reads nor changes what the plain preview has stored.
  return {
    snapshotDirectory: new MemorySnapshotDirectory(),
    deviceStorage: new MemoryKeyValueStorage(),
    ...scenario(clock.getNow()),
  };
}

const services: Services = {
  // In a browser AsyncStorage is localStorage, so this is the phone's store on another backend.
  ledgerStore: new PagedLedgerStore(AsyncStorage),
  snapshotDirectory: new MemorySnapshotDirectory(new LocalStorageMap('snapshots/')),
  backupDirectory: new MemoryBackupDirectory(),
  deviceStorage: AsyncStorage,
  ...createBrowserFileServices(),
  contacts: createContactStandIn(SAMPLE_CONTACT),
  DatePicker: TypedDatePicker,
  clipboard,
  systemUi: {
    applyTheme: (_preference, backgroundColor) =>
      Object.assign(document.body.style, { backgroundColor }),
    hideSplashScreen: () => undefined,
  },
  haptics: { playTick: () => undefined },
  // In the same tab, a Zalo link would replace the preview.
  links: {
    openUrl: async (url) =>
      void window.open(url, url.startsWith('https:') ? '_blank' : '_self', 'noopener'),
  },
  clock,
  ids,
  ...createScenarioServices(),
};

registerRootComponent(() => (
  <PhoneFrame>
    <App services={services} />
  </PhoneFrame>
));
