import { act, screen } from '@testing-library/react-native';

import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { AndroidBackend } from '../support/backends';
import { BACKUP_V1_TEXT, mutateBackup, writeBackup } from '../support/backups';
import { createDebtorLedger, deleteAllData } from '../support/flows';
import {
  createDeferred,
  expectLabelledAmount,
  expectText,
  fill,
  findControl,
  press,
  queryControl,
} from '../support/interactions';
import { NOW } from '../support/records';
import { renderApp } from '../support/renderApp';
import { createStore } from '../support/stores';

const LEDGER = createDebtorLedger();

function createSnapshotDirectory() {
  return new MemorySnapshotDirectory(
    new Map([[`daily-${Date.parse(NOW)}.json`, writeBackup(LEDGER)]]),
  );
}

async function openSettings(options) {
  const app = await renderApp({ ledger: LEDGER, ...options });
  await press('Cài đặt');
  return app;
}

async function pickBackup(text) {
  const app = await openSettings();
  app.setPickedFile(text);
  await press('Khôi phục từ tệp');
  return app;
}

test('the shop name appears above each tab', async () => {
  await openSettings();
  await press(/^Tên cửa hàng/);

  await fill({ 'Tên tiệm của bạn': 'Tạp hoá Cô Ba' });
  await press('Lưu', 'Sổ nợ');

  await expectText('Tạp hoá Cô Ba');
});

test('a chosen theme applies at once', async () => {
  await openSettings();

  await press('Tối');

  expect(screen.getByRole('heading', { name: 'Cài đặt' })).toHaveStyle({ color: '#ECEDEE' });
});

test('a stored theme is the first and only one applied at start', async () => {
  const { systemUi } = await renderApp({
    ledger: createDebtorLedger({ settings: { theme: 'dark' } }),
  });

  expect(systemUi.applyTheme.mock.calls).toEqual([['dark', '#151718']]);
});

test('the tax rule version is shown with its effective date', async () => {
  await openSettings();

  await expectText(/^Bản 2027.1 · áp dụng từ 01\/01\/2027/);
});

test('Settings shows when the last backup was made', async () => {
  await openSettings();

  await press(/^Sao lưu ra tệp/);

  await expectText('Lần gần nhất: hôm nay');
});

test('when sharing is unavailable, a message says that the file stays in the cache', async () => {
  const { sharing, cache } = await openSettings();
  sharing.shareFile.mockResolvedValue('unavailable');

  await press(/^Sao lưu ra tệp/);

  await expectText(/vẫn nằm trong bộ nhớ tạm/);
  expect([...cache.partsByName.keys()]).toEqual(['so-tiem-sao-luu-2027-01-10-10h00.json']);
});

test("the restore confirmation shows the file's date and counts beside the current ones", async () => {
  await pickBackup(BACKUP_V1_TEXT);

  await expectText('Sao lưu lúc 17:00 ngày 05/01/2027');
  await expectLabelledAmount('Khách: hiện tại 1, bản sao lưu 2');
});

test('an invalid backup names its cause and changes nothing', async () => {
  const { readStoredLedger } = await pickBackup(mutateBackup((file) => (file.orderItems = [])));

  await expectText('Tệp sao lưu không hợp lệ');
  await expectText('Đơn thứ 1 không hợp lệ. Đơn cần có ít nhất một món.');
  expect(await readStoredLedger()).toEqual(LEDGER);
});

test('a backup in a newer format asks for an update', async () => {
  await pickBackup(mutateBackup((file) => (file.formatVersion = 3)));

  await expectText('Cần cập nhật Sổ Tiệm');
});

test('a backup above 200 MB is refused without being read', async () => {
  const { files } = await openSettings();
  const readChunks = jest.fn();
  const source = { byteCount: 201 * 1024 * 1024, chunks: { [Symbol.iterator]: readChunks } };
  files.pickFile.mockResolvedValue({ open: async () => source });

  await press('Khôi phục từ tệp');

  await expectText('Tệp lớn hơn giới hạn 200 MB.');
  expect(readChunks).not.toHaveBeenCalled();
});

test('cancelling the validation stops reading the file', async () => {
  const { files } = await openSettings();
  const { promise, resolve } = createDeferred();
  const readChunk = jest.fn((line) => Buffer.from(line));
  function* readChunks() {
    for (const line of BACKUP_V1_TEXT.split('\n')) yield readChunk(line);
  }
  files.pickFile.mockResolvedValue({ open: () => promise });

  await press('Khôi phục từ tệp', 'Dừng lại');
  await act(async () => {
    resolve({ byteCount: BACKUP_V1_TEXT.length, chunks: readChunks() });
    await new Promise((resolveTimeout) => setTimeout(resolveTimeout, 50));
  });

  expect(readChunk).toHaveBeenCalledTimes(1);
});

test('a mistaken restore is undone from the snapshot list', async () => {
  const { readStoredLedger } = await pickBackup(BACKUP_V1_TEXT);
  await press('Khôi phục');

  await press(/^Bản lưu tự động/, /Trước lần khôi phục/, 'Khôi phục', 'Sổ nợ');

  await expectLabelledAmount('Tổng tiền khách nợ: 500.000 ₫');
  expect((await readStoredLedger()).settings.nextOrderNumber).toBe(43);
});

test.each(['XOA', 'xoá', 'xóa'])('typing %s deletes all data', async (word) => {
  const { snapshotDirectory, backend } = await openSettings({
    snapshotDirectory: createSnapshotDirectory(),
  });

  await deleteAllData(word);

  expect([...backend.rows.values(), ...snapshotDirectory.texts.values()].join()).not.toContain(
    'Mai',
  );
});

test('typing another word deletes nothing', async () => {
  const { readStoredLedger } = await openSettings();

  await deleteAllData('XO');

  expect(await readStoredLedger()).toEqual(LEDGER);
});

describe('after 7 days with changes and no backup', () => {
  test('a banner makes a backup', async () => {
    await renderApp({ ledger: LEDGER, now: '2027-01-12T03:00:00.000Z' });

    await press('Sao lưu ngay');

    await expectText(/Đã tạo tệp sao lưu/);
  });

  test('the banner can be dismissed', async () => {
    await renderApp({ ledger: LEDGER, now: '2027-01-12T03:00:00.000Z' });

    await press('Để sau');

    expect(queryControl('Sao lưu ngay')).toBeNull();
  });
});

describe('at start', () => {
  async function createDamagedBackend(headText = 'damaged') {
    const backend = new AndroidBackend();
    await createStore(backend, LEDGER);
    backend.rows.set('head', headText);
    return backend;
  }

  test('an unreadable store shows an error screen and is not written to', async () => {
    const backend = await createDamagedBackend();
    const rowsBefore = new Map(backend.rows);

    await renderApp({ backend });
    await press('Thử lại');

    await expectText('Không mở được sổ');
    expect(backend.rows).toEqual(rowsBefore);
  });

  test('a read that failed once succeeds on a retry', async () => {
    const backend = new AndroidBackend();
    await createStore(backend, LEDGER);
    backend.faults.schedule(0, 'error');
    await renderApp({ backend });

    await press('Thử lại');

    await expectLabelledAmount('Tổng tiền khách nợ: 500.000 ₫');
  });

  test('an unreadable store is recovered from a backup file', async () => {
    const { setPickedFile } = await renderApp({ backend: await createDamagedBackend() });
    setPickedFile(BACKUP_V1_TEXT);

    await press('Khôi phục từ tệp', 'Khôi phục');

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

    await press('Lấy lại bản 10/01/2027', 'Khôi phục');

    await expectLabelledAmount('Tổng tiền khách nợ: 500.000 ₫');
  });

  test('a declined snapshot is kept out of the rotation', async () => {
    await renderApp({ snapshotDirectory: createSnapshotDirectory() });

    await press('Bắt đầu sổ mới', 'Dùng sổ trống', 'Cài đặt', /^Bản lưu tự động/);

    expect(await findControl(/Bản giữ lại sau sự cố/)).toBeOnTheScreen();
  });
});

test('after a rendering error, a Vietnamese screen can still make a backup', async () => {
  function DatePicker() {
    throw new Error('DatePicker throws in this test');
  }
  const { getSharedFile } = await renderApp({ ledger: LEDGER, DatePicker });
  await press('Thêm khách', /^Ngày ghi nợ cũ/);
  console.error.mockClear();

  await press('Sao lưu ra tệp');

  await expectText(/Đã tạo tệp sao lưu/);
  expect(getSharedFile().bytes.toString()).toContain('Nguyễn Thị Mai');
});
