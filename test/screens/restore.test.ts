import { act, screen, waitFor } from '@testing-library/react-native';

import { BACKUP_V1_TEXT, mutateBackup } from '../support/backups';
import { createDebtorLedger, openSettings } from '../support/flows';
import {
  createDeferred,
  expectLabelledAmount,
  expectText,
  pressControls,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const LEDGER = createDebtorLedger();

async function pickBackup(text) {
  const app = await openSettings({ ledger: LEDGER });
  app.setPickedFile(text);
  await pressControls('Khôi phục từ tệp');
  return app;
}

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
