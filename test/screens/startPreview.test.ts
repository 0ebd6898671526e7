import { act, screen } from '@testing-library/react-native';

import { MemoryKeyValueStorage } from '../../dev/standIns/MemoryKeyValueStorage';
import { PagedLedgerStore } from '../../src/storage/PagedLedgerStore';
import {
  createDeferred,
  expectLabelledAmount,
  expectText,
  findControl,
  pressControls,
} from '../support/interactions';
import { createLargeLedger } from '../support/largeLedger';
import { renderApp } from '../support/renderApp';

/** Starts the app a second time, and holds the opening of its ledger. */
async function restartWithPendingOpen() {
  const deviceStorage = new MemoryKeyValueStorage();
  const { backend } = await renderApp({ ledger: createLargeLedger(), deviceStorage });
  screen.unmount();
  const ledgerStore = new PagedLedgerStore(backend);
  const openStore = ledgerStore.openLog.bind(ledgerStore);
  const { promise, resolve } = createDeferred();
  ledgerStore.openLog = async () => (await promise) ?? openStore();
  await renderApp({ backend, deviceStorage, ledgerStore });
  return { finishOpen: (result) => act(async () => resolve(result)) };
}

test('the total shows before a large ledger is open', async () => {
  await restartWithPendingOpen();
  await expectLabelledAmount('Tổng tiền khách nợ: 5.000.000 ₫');
});

test('a customer tapped in the preview opens once the ledger is open', async () => {
  const { finishOpen } = await restartWithPendingOpen();
  await pressControls(/Chị Mai/);
  await finishOpen();
  expect(await findControl('Sao kê')).toBeOnTheScreen();
});

test('recovery replaces the preview when the ledger is unreadable', async () => {
  const { finishOpen } = await restartWithPendingOpen();
  await pressControls(/Chị Mai/);
  await finishOpen({ status: 'unreadable' });
  await expectText('Không mở được sổ');
});
