import { createFile, pickFile, pressControls, waitForText } from '../steps';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';
/** Keeps the picked file loading, so that the progress sheet stays on screen. */
function stallFileReads({ page }) {
  return page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
}

async function advancePastTimeout({ page }) {
  await page.getByRole('progressbar').waitFor();
  await page.clock.fastForward(16_000);
}

export const STATES = {
  'start-timeout': ['loading', advancePastTimeout, waitForText('lâu hơn mọi khi')],
  'start-behind': ['behind', waitForText('Lấy lại bản')],
  'start-keep-stored': [
    'behind',
    pressControls('Dùng tiếp sổ trên máy'),
    waitForText('Dùng sổ đang thiếu?'),
  ],
  'start-remains': ['unreadable-without-snapshot', waitForText('Lấy lại phần đọc được')],
  'start-restore': ['emptied', pressControls(/^Lấy lại bản/), waitForText('Khôi phục bản này')],
  'backup-reminder': ['backup-due', waitForText('Sao lưu ngay')],
  'backup-question': [
    'sample',
    pressControls('Cài đặt', /^Sao lưu ra tệp/),
    waitForText('Chưa gửi'),
  ],
  'backup-directory': ['sample', pressControls('Cài đặt', /^Tự sao lưu vào thư mục/)],
  'copies-failing': [
    'copies-failing',
    pressControls('Cài đặt'),
    waitForText('Đang không lưu được'),
  ],
  'backup-directory-revoked': [
    'copies-failing',
    pressControls('Cài đặt', /Không còn mở được thư mục/),
  ],
  'start-loading': ['loading', ({ page }) => page.getByRole('progressbar').waitFor()],
  'start-unreadable': ['unreadable', waitForText('Lấy lại bản')],
  'start-newer-format': ['newer-format', waitForText('Cần cập nhật')],
  'start-emptied': ['emptied', waitForText('Lấy lại bản')],
  'start-crash': [
    'crash',
    pressControls('Thêm khách', /^Ngày ghi nợ cũ/),
    waitForText('trục trặc'),
  ],
  'restore-checking': [
    'sample',
    pressControls('Cài đặt'),
    stallFileReads,
    pickFile('Khôi phục từ tệp', BACKUP_PATH),
    waitForText('Dừng lại'),
  ],
  'restore-confirm': [
    'sample',
    pressControls('Cài đặt'),
    pickFile('Khôi phục từ tệp', BACKUP_PATH),
    waitForText('Khôi phục bản này'),
  ],
  'restore-invalid': [
    'sample',
    pressControls('Cài đặt'),
    pickFile('Khôi phục từ tệp', createFile('{')),
    waitForText('không hợp lệ'),
  ],
  snapshots: [
    'sample',
    pressControls('Cài đặt', /^Bản lưu tự động/),
    waitForText('Bản lưu trong ngày'),
  ],
  'snapshots-empty': [
    'empty',
    pressControls('Cài đặt', /^Bản lưu tự động/),
    waitForText('Chưa có bản lưu nào'),
  ],
  'delete-all': ['sample', pressControls('Cài đặt', 'Xoá toàn bộ dữ liệu')],
  'start-new-ledger': [
    'emptied',
    waitForText('Lấy lại bản'),
    pressControls('Bắt đầu sổ mới'),
    waitForText('Dùng sổ trống'),
  ],
};
