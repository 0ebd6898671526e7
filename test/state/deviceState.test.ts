import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { DeviceState } from '../../src/state/DeviceState';

async function loadState(storage) {
  const state = new DeviceState(storage);
  await state.loadValues();
  return state;
}

test('a burst of changes is written once, with its last value', async () => {
  const storage = new MemoryKeyValueStorage();
  const state = await loadState(storage);
  const setItem = jest.spyOn(storage, 'setItem');

  await Promise.all(['M', 'Ma', 'Mai'].map((text) => state.setValue('orderDraft', text)));

  expect(setItem.mock.calls.map(([, json]) => JSON.parse(json))).toEqual(['Mai']);
});

test('a value that was set to undefined is absent after a restart', async () => {
  const storage = new MemoryKeyValueStorage();
  const state = await loadState(storage);
  await state.setValue('orderDraft', 'Mai');

  await state.setValue('orderDraft', undefined);

  expect((await loadState(storage)).getValue('orderDraft')).toBeUndefined();
});

test('a value whose write failed is written with the next change of any value', async () => {
  const storage = new MemoryKeyValueStorage();
  const state = await loadState(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await state.setValue('orderDraft', 'Mai');

  await state.setValue('paperDraft', 'Tư');

  expect((await loadState(storage)).getValue('orderDraft')).toBe('Mai');
});

test('a damaged value does not hide the others', async () => {
  const values = new Map([
    ['device/orderDraft', '{'],
    ['device/paperDraft', '"Tư"'],
  ]);

  const state = await loadState(new MemoryKeyValueStorage(values));

  expect(state.getValue('paperDraft')).toBe('Tư');
});

test("clearValues leaves the ledger's keys in the shared storage", async () => {
  const storage = new MemoryKeyValueStorage(new Map([['head', '{}']]));
  const state = await loadState(storage);
  await state.setValue('orderDraft', 'Mai');

  await state.clearValues();

  expect([...storage.values.keys()]).toEqual(['head']);
});
