import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createContactStandIn, SAMPLE_CONTACT } from '../../dev/standIns/contacts';
import { MemoryCache } from '../../dev/standIns/MemoryCache';
import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { TypedDatePicker } from '../../dev/standIns/TypedDatePicker';
import { App } from '../../src/App';
import { createByteSource } from '../../src/domain/ByteSource';
import { PagedLedgerStore } from '../../src/storage/PagedLedgerStore';
import { AndroidBackend } from './backends';
import { createId, NOW } from './records';
import { createStore, reopenLedger } from './stores';

function createPickedFile(content) {
  const bytes = Buffer.from(content);
  return {
    byteCount: bytes.length,
    readBytes: async () => new Uint8Array(bytes),
    open: async () => createByteSource(bytes),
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
    files: {
      createCacheFile: cache.createCacheFile,
      clearCache: cache.clearCache,
      pickFile: jest.fn(async () => null),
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
    dialer: { dialPhone: jest.fn(async () => undefined) },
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

const CONTROL_ROLE = /^(button|radio|checkbox|tab)$/;

export function findControl(name) {
  return screen.findAllByRole(CONTROL_ROLE, { name }).then((controls) => controls[0]);
}

export function queryControl(name) {
  return screen.queryByRole(CONTROL_ROLE, { name });
}

/** Fires an event, and lets the commit and the renders that it starts finish. */
export function fireAndSettle(element, eventName, ...eventArguments) {
  return act(async () => {
    fireEvent(element, eventName, ...eventArguments);
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

export async function press(...names) {
  for (const name of names) await fireAndSettle(await findControl(name), 'press');
}

export async function fill(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireAndSettle(await screen.findByLabelText(label), 'changeText', text);
  }
}

/** Completes the date picker's stand-in. */
export async function pickDate(date) {
  await fill({ 'Ngày/tháng/năm': date });
  await press('Xong');
}

export async function expectText(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

/** Asserts on a figure that has its label in its accessible name, such as a total. */
export async function expectLabelledAmount(name) {
  expect(await screen.findAllByLabelText(name)).not.toHaveLength(0);
}

/** Holds the next storage write until the returned function is called. */
export function holdNextWrite(backend) {
  const { promise, resolve } = createDeferred();
  const setItem = backend.setItem.bind(backend);
  jest
    .spyOn(backend, 'setItem')
    .mockImplementationOnce((key, value) => promise.then(() => setItem(key, value)));
  return () => act(async () => resolve());
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

/** Delivers both presses before React can render a disabled button. */
export async function pressTwice(name) {
  const control = await findControl(name);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}
