import { createFile, pickFile, press, waitForText } from '../steps';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';
/** Keeps the picked file loading, so that the progress sheet stays on screen. */
function stallFileReads({ page }) {
  return page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
}

export const STATES = {
  'start-loading': ['loading', ({ page }) => page.getByRole('progressbar').waitFor()],
  'start-unreadable': ['unreadable', waitForText('Không mở được sổ')],
  'start-newer-format': ['newer-format', waitForText('Cần cập nhật')],
  'start-emptied': ['emptied', waitForText('Sổ trên máy bị trống')],
  'start-crash': ['crash', press('Thêm khách', /^Ngày ghi nợ cũ/), waitForText('trục trặc')],
  'restore-checking': [
    'sample',
    press('Cài đặt'),
    stallFileReads,
    pickFile('Khôi phục từ tệp', BACKUP_PATH),
    waitForText('Dừng lại'),
  ],
  'restore-confirm': [
    'sample',
    press('Cài đặt'),
    pickFile('Khôi phục từ tệp', BACKUP_PATH),
    waitForText('Khôi phục bản này'),
  ],
  'restore-invalid': [
    'sample',
    press('Cài đặt'),
    pickFile('Khôi phục từ tệp', createFile('{')),
    waitForText('không hợp lệ'),
  ],
  snapshots: ['sample', press('Cài đặt', /^Bản lưu tự động/), waitForText('Bản lưu trong ngày')],
  'snapshots-empty': [
    'empty',
    press('Cài đặt', /^Bản lưu tự động/),
    waitForText('Chưa có bản lưu nào'),
  ],
  'delete-all': ['sample', press('Cài đặt', 'Xoá toàn bộ dữ liệu')],
};
