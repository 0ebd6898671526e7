import { screen } from '@testing-library/react-native';

import { MemorySnapshotDirectory } from '../../dev/standIns/MemorySnapshotDirectory';
import { createDebtorLedger, openSettings } from '../support/flows';
import { expectText, findControl, pressControls, queryControl } from '../support/interactions';
import { failMethod } from '../support/Phone';
import { renderApp } from '../support/renderApp';

const LEDGER = createDebtorLedger();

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
