import { screen } from '@testing-library/react-native';

import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { writeBackup } from '../support/backups';
import { createDebtorLedger, deleteAllData, openSettings } from '../support/flows';
import { expectText, fillFields, pressControls } from '../support/interactions';
import { failMethod } from '../support/Phone';
import { NOW } from '../support/records';
import { renderApp } from '../support/renderApp';

const LEDGER = createDebtorLedger();

function createSnapshotDirectory() {
  return new MemorySnapshotDirectory(
    new Map([[`daily-${Date.parse(NOW)}.json`, writeBackup(LEDGER)]]),
  );
}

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
  const { readStoredLedger } = await openSettings({ ledger: LEDGER });

  await deleteAllData('XO');

  expect(await readStoredLedger()).toEqual(LEDGER);
});
