import { screen } from '@testing-library/react-native';

import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { AndroidBackend } from '../support/backends';
import { BACKUP_V1_TEXT, writeBackup } from '../support/backups';
import { createDebtorLedger } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  pressControls,
  queryControl,
} from '../support/interactions';
import { createLedger, NOW } from '../support/records';
import { renderApp } from '../support/renderApp';
import { createStore } from '../support/stores';

const LEDGER = createDebtorLedger();

/** Holds LEDGER at revision 5. */
function createSnapshotDirectory() {
  const fileName = `daily.1.1.5.initial.${Date.parse(NOW)}.json`;
  return new MemorySnapshotDirectory(new Map([[fileName, writeBackup(LEDGER)]]));
}

describe('at start', () => {
  async function createDamagedBackend(headText = 'damaged') {
    const backend = new AndroidBackend();
    await createStore(backend, LEDGER);
    backend.rows.set('head', headText);
    return backend;
  }

  test('an unreadable store shows an error screen', async () => {
    await renderApp({ backend: await createDamagedBackend() });

    await expectText('Không mở được sổ');
  });

  test('an unreadable store is not written to by a retry', async () => {
    const backend = await createDamagedBackend();
    const rowsBefore = new Map(backend.rows);
    await renderApp({ backend });

    await pressControls('Thử lại');

    await expectText('Không mở được sổ');
    expect(backend.rows).toEqual(rowsBefore);
  });

  test("reads that keep failing succeed on the owner's retry", async () => {
    const backend = new AndroidBackend();
    await createStore(backend, LEDGER);
    [0, 1, 2].forEach((stepOffset) => backend.faults.scheduleFault(stepOffset, 'error'));
    await renderApp({ backend });

    await pressControls('Thử lại');

    await expectLabelledAmount('Tổng tiền khách nợ: 500.000 ₫');
  });

  test('an unreadable store is recovered from a backup file', async () => {
    const { setPickedFile } = await renderApp({ backend: await createDamagedBackend() });
    setPickedFile(BACKUP_V1_TEXT);

    await pressControls('Khôi phục từ tệp', 'Khôi phục');

    await expectLabelledAmount('Tổng tiền khách nợ: 300.000 ₫');
  });

  test('a store in a newer format offers no way to overwrite it', async () => {
    await renderApp({ backend: await createDamagedBackend('{"formatVersion":3}') });

    expect(['Thử lại', 'Khôi phục từ tệp', 'Bắt đầu sổ mới'].filter(queryControl)).toEqual([
      'Thử lại',
    ]);
  });

  test('an emptied store is recovered from its snapshot', async () => {
    await renderApp({ snapshotDirectory: createSnapshotDirectory() });

    await pressControls('Lấy lại bản 10/01/2027', 'Khôi phục');

    await expectLabelledAmount('Tổng tiền khách nợ: 500.000 ₫');
  });

  test("recovery shows the snapshot's kind, time and counts", async () => {
    await renderApp({ snapshotDirectory: createSnapshotDirectory() });

    await expectText('Bản lưu trong ngày');
    await expectText('Sao lưu lúc 10:00 ngày 10/01/2027');
    await expectLabelledAmount('Khách: 1');
  });

  test('an unreadable store without a snapshot is recovered from its pages', async () => {
    await renderApp({ backend: await createDamagedBackend() });

    await pressControls('Lấy lại phần đọc được', 'Khôi phục');

    await expectLabelledAmount('Tổng tiền khách nợ: 500.000 ₫');
  });

  test('a store that is behind its snapshot can be used as it is', async () => {
    await renderApp({ ledger: createLedger(), snapshotDirectory: createSnapshotDirectory() });

    await pressControls('Dùng tiếp sổ trên máy', 'Dùng sổ này');

    await expectText('Chưa có khách nợ');
  });

  describe('after a read has timed out', () => {
    async function renderAfterTimeout() {
      const backend = new AndroidBackend();
      await createStore(backend, LEDGER);
      jest.spyOn(backend, 'getItem').mockReturnValueOnce(new Promise(() => undefined));
      const realSetTimeout = setTimeout;
      // Testing Library takes a spy on setTimeout for fake timers, so this is a plain function.
      globalThis.setTimeout = (callback, delay) =>
        realSetTimeout(callback, delay === 15_000 ? 0 : delay);
      return renderApp({ backend }).finally(() => (globalThis.setTimeout = realSetTimeout));
    }

    test('a message replaces the splash screen', async () => {
      const { systemUi } = await renderAfterTimeout();

      await expectText('Mở sổ lâu hơn mọi khi');
      expect(systemUi.hideSplashScreen).toHaveBeenCalled();
    });

    test('a retry opens the ledger', async () => {
      await renderAfterTimeout();

      await pressControls('Thử lại');

      await expectLabelledAmount('Tổng tiền khách nợ: 500.000 ₫');
    });
  });

  test('a declined snapshot is kept out of the rotation', async () => {
    await renderApp({ snapshotDirectory: createSnapshotDirectory() });

    await pressControls('Bắt đầu sổ mới', 'Dùng sổ trống', 'Cài đặt', /^Bản lưu tự động/);

    expect(await findControl(/Bản giữ lại của sổ trước/)).toBeOnTheScreen();
  });
});

test('after a rendering error, a Vietnamese screen can still make a backup', async () => {
  function DatePicker() {
    throw new Error('DatePicker throws in this test');
  }
  const { getSharedFile } = await renderApp({ ledger: LEDGER, DatePicker });
  await pressControls('Thêm khách', /^Ngày ghi nợ cũ/);
  console.error.mockClear();

  await pressControls('Sao lưu ra tệp');

  await expectText(/Đã tạo tệp sao lưu/);
  expect(getSharedFile().bytes.toString()).toContain('Nguyễn Thị Mai');
});

describe('a paper list in progress', () => {
  async function typePaperRow() {
    const { backend, deviceStorage } = await renderApp();
    await pressControls('Nhập từ sổ giấy');
    await fillFields({ 'Tên khách, dòng 1': 'Chị Mai' });
    return function restartApp() {
      screen.unmount();
      return renderApp({ backend, deviceStorage });
    };
  }

  test('is on screen after the next start', async () => {
    const restartApp = await typePaperRow();

    await restartApp();

    expect(await screen.findByDisplayValue('Chị Mai')).toBeOnTheScreen();
  });

  test('is not restored once the owner has discarded it', async () => {
    const restartApp = await typePaperRow();
    await pressControls('Quay lại', 'Bỏ, không lưu');

    const { deviceStorage } = await restartApp();

    expect([...deviceStorage.values.keys()]).toEqual([]);
  });
});
