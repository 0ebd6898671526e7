import { act, screen, waitFor } from '@testing-library/react-native';

import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { BACKUP_V1_TEXT, mutateBackup, writeBackup } from '../support/backups';
import { createDebtorLedger, deleteAllData } from '../support/flows';
import {
  createDeferred,
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  pressControls,
  queryControl,
} from '../support/interactions';
import { failMethod } from '../support/Phone';
import { NOW } from '../support/records';
import { renderApp } from '../support/renderApp';

const LEDGER = createDebtorLedger();

function createSnapshotDirectory() {
  return new MemorySnapshotDirectory(
    new Map([[`daily-${Date.parse(NOW)}.json`, writeBackup(LEDGER)]]),
  );
}

async function openSettings(options) {
  const app = await renderApp({ ledger: LEDGER, ...options });
  await pressControls('Cài đặt');
  return app;
}

async function pickBackup(text) {
  const app = await openSettings();
  app.setPickedFile(text);
  await pressControls('Khôi phục từ tệp');
  return app;
}

test('the shop name appears above each tab', async () => {
  await openSettings();
  await pressControls(/^Tên cửa hàng/);

  await fillFields({ 'Tên tiệm của bạn': 'Tạp hoá Cô Ba' });
  await pressControls('Lưu', 'Sổ nợ');

  await expectText('Tạp hoá Cô Ba');
});

test('a chosen theme applies at once', async () => {
  await openSettings();

  await pressControls('Tối');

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

describe('after the share sheet of a backup closes', () => {
  test('Settings claims no backup before the owner answers', async () => {
    await openSettings();

    await pressControls(/^Sao lưu ra tệp/);

    await findControl('Đã gửi');
    await expectText('Chưa sao lưu lần nào');
  });

  test('the answer that the file was sent records the backup', async () => {
    await openSettings();

    await pressControls(/^Sao lưu ra tệp/, 'Đã gửi');

    await expectText('Lần gần nhất: hôm nay');
  });

  test('the answer that it was not sent leaves the reminder on', async () => {
    await renderApp({ ledger: LEDGER, now: '2027-01-12T03:00:00.000Z' });

    await pressControls('Sao lưu ngay', 'Chưa gửi');

    expect(await findControl('Sao lưu ngay')).toBeOnTheScreen();
  });
});

test('Settings says when the automatic copies are failing', async () => {
  const snapshotDirectory = new MemorySnapshotDirectory();
  failMethod(snapshotDirectory, 'appendToFile');

  await openSettings({ snapshotDirectory });

  await expectText(/^Đang không lưu được/);
});

test('Settings says when the backup directory was revoked', async () => {
  const { backupDirectory, backend, deviceStorage } = await openSettings();
  await pressControls(/^Tự sao lưu vào thư mục/, 'Chọn thư mục');
  await expectText('Documents · Hôm nay, 10:00');
  screen.unmount();

  backupDirectory.isRevoked = true;
  await openSettings({ ledger: undefined, backupDirectory, backend, deviceStorage });

  await expectText('Không còn mở được thư mục Documents');
});

test('Settings offers no directory where the platform keeps no grant', async () => {
  await openSettings({ backupDirectory: null });

  expect(queryControl(/^Tự sao lưu vào thư mục/)).toBeNull();
});

test('when sharing is unavailable, a message says that the file stays in the cache', async () => {
  const { sharing, cache } = await openSettings();
  sharing.shareFile.mockResolvedValue('unavailable');

  await pressControls(/^Sao lưu ra tệp/);

  await expectText(/vẫn nằm trong bộ nhớ tạm/);
  expect([...cache.partsByName.keys()]).toEqual(['so-tiem-sao-luu-2027-01-10-10h00.json']);
});

test("the restore confirmation shows the file's date and counts beside the current ones", async () => {
  await pickBackup(BACKUP_V1_TEXT);

  await expectText('Sao lưu lúc 17:00 ngày 05/01/2027');
  await expectLabelledAmount('Khách: hiện tại 1, bản sao lưu 2');
});

test('the restore confirmation shows a bank account that would change', async () => {
  const bankAccount = {
    bankBin: '970403',
    accountNumber: '0011012345678',
    holderName: 'LE THI BA',
  };

  await pickBackup(mutateBackup((file) => (file.settings.bankAccount = bankAccount)));

  await expectText('Tài khoản nhận tiền sẽ đổi');
  await expectText(/0011012345678 · LE THI BA/);
});

test('the restore confirmation on an empty phone announces no change', async () => {
  const { setPickedFile } = await renderApp();
  setPickedFile(BACKUP_V1_TEXT);

  await pressControls('Đã có bản sao lưu?');

  await expectText('Tạp hoá Cô Ba');
  expect(screen.queryByText(/sẽ đổi/)).toBeNull();
});

test('the restore confirmation shows a shop name that would change', async () => {
  await pickBackup(BACKUP_V1_TEXT);

  await expectText('Tạp hoá Cô Ba');
});

test('an invalid backup names its cause', async () => {
  await pickBackup(mutateBackup((file) => (file.orderItems = [])));

  await expectText('Tệp sao lưu không hợp lệ');
  await expectText('Đơn thứ 1 không hợp lệ. Đơn cần có ít nhất một món.');
});

test('an invalid backup changes nothing', async () => {
  const { readStoredLedger } = await pickBackup(mutateBackup((file) => (file.orderItems = [])));

  await expectText('Tệp sao lưu không hợp lệ');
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
  files.pickFile.mockResolvedValue({ openBytes: async () => source });

  await pressControls('Khôi phục từ tệp');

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
  files.pickFile.mockResolvedValue({ openBytes: () => promise });

  await pressControls('Khôi phục từ tệp', 'Dừng lại');
  await act(async () => {
    resolve({ byteCount: BACKUP_V1_TEXT.length, chunks: readChunks() });
    await new Promise((resolveTimeout) => setTimeout(resolveTimeout, 50));
  });

  expect(readChunk).toHaveBeenCalledTimes(1);
});

test('a mistaken restore is undone from the snapshot list', async () => {
  await pickBackup(BACKUP_V1_TEXT);
  await pressControls('Khôi phục');

  await pressControls(/^Bản lưu tự động/, /Trước lần khôi phục/, 'Khôi phục', 'Sổ nợ');

  await expectLabelledAmount('Tổng tiền khách nợ: 500.000 ₫');
});

test('undoing a restore does not lower the next order number', async () => {
  const { readStoredLedger } = await pickBackup(BACKUP_V1_TEXT);
  await pressControls('Khôi phục');

  await pressControls(/^Bản lưu tự động/, /Trước lần khôi phục/, 'Khôi phục', 'Sổ nợ');

  await waitFor(async () => expect((await readStoredLedger()).customers).toEqual(LEDGER.customers));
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

test('delete-all leaves no typed search text on screen', async () => {
  await renderApp({ ledger: LEDGER });
  await fillFields({ 'Tìm tên hoặc số điện thoại': 'Mai' });
  await pressControls('Cài đặt');

  await deleteAllData();
  await expectText('Đã xoá toàn bộ dữ liệu');
  await pressControls('Sổ nợ');

  await expectText('Chưa có khách nợ');
  expect(screen.queryByDisplayValue('Mai')).toBeNull();
});

test('delete-all says so when a copy remains', async () => {
  const snapshotDirectory = createSnapshotDirectory();
  await openSettings({ snapshotDirectory });
  failMethod(snapshotDirectory, 'removeFile');

  await deleteAllData();

  await expectText(/^Đã xoá sổ nhưng còn bản lưu/);
});

test('typing another word deletes nothing', async () => {
  const { readStoredLedger } = await openSettings();

  await deleteAllData('XO');

  expect(await readStoredLedger()).toEqual(LEDGER);
});

describe('after 7 days with changes and no backup', () => {
  test('a banner makes a backup', async () => {
    await renderApp({ ledger: LEDGER, now: '2027-01-12T03:00:00.000Z' });

    await pressControls('Sao lưu ngay');

    await expectText(/Đã tạo tệp sao lưu/);
  });

  test('the banner sets up backups to a directory', async () => {
    const { backupDirectory } = await renderApp({
      ledger: LEDGER,
      now: '2027-01-12T03:00:00.000Z',
    });

    await pressControls('Tự sao lưu', 'Chọn thư mục');

    await expectText('Sẽ tự sao lưu vào Documents');
    expect([...backupDirectory.texts.keys()]).toEqual(['so-tiem-sao-luu-2027-01-12-10h00.json']);
  });

  test('the banner can be dismissed', async () => {
    await renderApp({ ledger: LEDGER, now: '2027-01-12T03:00:00.000Z' });

    await pressControls('Để sau');

    expect(queryControl('Sao lưu ngay')).toBeNull();
  });
});
