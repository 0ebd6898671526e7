import { render, screen } from '@testing-library/react-native';

import { createContactStandIn, SAMPLE_CONTACT } from '../../dev/standIns/contacts';
import { MemoryBackupDirectory } from '../../dev/standIns/MemoryBackupDirectory';
import { MemoryCache } from '../../dev/standIns/MemoryCache';
import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { TypedDatePicker } from '../../dev/standIns/TypedDatePicker';
import { App } from '../../src/App';
import { createByteSource } from '../../src/domain/ByteSource';
import { PagedLedgerStore } from '../../src/storage/PagedLedgerStore';
import { AndroidBackend } from './backends';
import { createId, NOW } from './records';
import { createStore, reopenLedger } from './stores';

function createPickedFile(content, index = 0) {
  const bytes = Buffer.from(content);
  return {
    name: `file${index + 1}`,
    byteCount: bytes.length,
    readBytes: async () => new Uint8Array(bytes),
    openBytes: async () => createByteSource(bytes),
  };
}

/** Renders the whole app on the real store, with stand-ins for the other device services. */
export async function renderApp({
  ledger,
  backend = new AndroidBackend(),
  now = NOW,
  ...overrides
} = {}) {
  if (ledger) await createStore(backend, ledger);
  const cache = new MemoryCache();
  let time = Date.parse(now);
  const services = {
    ledgerStore: new PagedLedgerStore(backend),
    snapshotDirectory: new MemorySnapshotDirectory(),
    deviceStorage: new MemoryKeyValueStorage(),
    backupDirectory: new MemoryBackupDirectory(),
    files: {
      createCacheFile: cache.createCacheFile,
      clearCache: cache.clearCache,
      pickFile: jest.fn(async () => null),
      pickFiles: jest.fn(async () => []),
    },
    contacts: createContactStandIn(SAMPLE_CONTACT),
    DatePicker: TypedDatePicker,
    sharing: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => 'presented'),
      captureImage: jest.fn(async () => Buffer.from('image')),
    },
    clipboard: { copyText: jest.fn(async () => undefined), readText: jest.fn(async () => '') },
    systemUi: { applyTheme: jest.fn(), hideSplashScreen: jest.fn() },
    haptics: { playTick: jest.fn() },
    links: { openUrl: jest.fn(async () => undefined) },
    // Each reading is a millisecond later, as no two events on a phone share an instant.
    clock: { getNow: () => new Date(time++).toISOString() },
    ids: { createId },
    ...overrides,
  };
  render(<App services={services} />);
  await screen.findAllByRole('heading');

  return {
    ...services,
    backend,
    cache,
    readStoredLedger: () => reopenLedger(backend),
    setPickedFile: (content) =>
      services.files.pickFile.mockResolvedValue(createPickedFile(content)),
    setPickedFiles: (...contents) =>
      services.files.pickFiles.mockResolvedValue(contents.map(createPickedFile)),
    /** Returns the name and the bytes of the file that the share sheet received last. */
    getSharedFile() {
      const [{ name }] = services.sharing.shareFile.mock.lastCall;
      return {
        name,
        bytes: Buffer.concat(cache.partsByName.get(name).map((part) => Buffer.from(part))),
      };
    },
  };
}
