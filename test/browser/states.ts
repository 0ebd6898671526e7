import { emulateFontScale } from './displays';

const MAI = /^Nguyễn Thị Mai 0900 000 001/;
const LONG_NAME = /^Công Tằng/;
const NEWEST_ORDER = /^DH0128/;
const COMPLETED_ORDER = /^DH\d+.*Hoàn thành/;
const BACKUP_PATH = 'test/fixtures/backup-v1.json';
const SHOPEE_PATH = 'test/fixtures/marketplace/shopee.xlsx';

function createFile(text) {
  return { name: 'file.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
}

/** Keeps the picked file loading, so that the progress sheet stays on screen. */
function stallFileReads({ page }) {
  return page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => undefined);
  });
}

const press =
  (...names) =>
  (app) =>
    app.press(...names);
const fill = (textsByLabel) => (app) => app.fill(textsByLabel);
const waitForText = (text) => (app) => app.waitForText(text);
const pickFile = (buttonName, file) => (app) => app.pickFile(buttonName, file);

/** Searches first, because a small screen does not mount the rows further down. */
const openMai = [fill({ 'Tìm tên hoặc số điện thoại': '0900000001' }), press(MAI)];
const openOrder = [press('Đơn hàng', NEWEST_ORDER)];
const openCompletedOrder = [press('Đơn hàng', /^Hoàn thành \(/, COMPLETED_ORDER)];
const enterTaxableRevenue = [
  press('Thuế', 'Xem năm 2026', 'Tự nhập'),
  fill({ 'Doanh thu': '1.200.000.000' }),
];
const pasteDebts = [
  press('Nhập từ sổ giấy', 'Dán danh sách'),
  fill({ 'Danh sách khách nợ': 'Trần Văn Bình 0900000002 3tr2\n0900000004 645k\nChú Tư 860' }),
];

/** Browsers have no on-screen keyboard. A viewport shortened by its height stands in for it. */
async function shortenViewport({ page }) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - 290 });
}

/** Every screen, sheet and state: the dev scenario to open, then the steps that lead to it. */
export const STATES = {
  'start-loading': ['loading', ({ page }) => page.getByRole('progressbar').waitFor()],
  'start-unreadable': ['unreadable', waitForText('Không mở được sổ')],
  'start-newer-format': ['newer-format', waitForText('Cần cập nhật')],
  'start-emptied': ['emptied', waitForText('Sổ trên máy bị trống')],
  'start-crash': ['crash', press('Thêm khách', /^Ngày ghi nợ cũ/), waitForText('trục trặc')],

  'debts-empty': ['empty', waitForText('Chưa có khách nợ')],
  debts: ['sample', waitForText('Sổ nợ')],
  'debts-due': ['sample', press('Xem')],
  'debts-no-result': [
    'sample',
    fill({ 'Tìm tên hoặc số điện thoại': 'xyz' }),
    waitForText('Không tìm thấy'),
  ],
  'debts-extreme': ['extreme', press(/^Tất cả/), waitForText('Khách trả dư')],
  'customer-form': ['empty', press('Thêm khách', 'Chọn từ danh bạ'), waitForText('0900 000 012')],
  'customer-form-invalid': [
    'empty',
    press('Thêm khách', 'Lưu khách'),
    waitForText('Chưa có tên khách'),
  ],
  'customer-form-keyboard': [
    'empty',
    press('Thêm khách'),
    shortenViewport,
    fill({ 'Nợ cũ': '250000' }),
  ],
  'customer-form-contacts-denied': [
    'contacts-denied',
    press('Thêm khách', 'Chọn từ danh bạ'),
    waitForText('chưa được phép'),
  ],
  'customer-form-similar': [
    'sample',
    press('Thêm khách'),
    fill({ 'Tên khách': 'chu tu xe om' }),
    press('Lưu khách'),
    waitForText('đã có trong sổ'),
  ],
  'customer-form-unsaved': [
    'empty',
    press('Thêm khách'),
    fill({ 'Tên khách': 'Mai' }),
    press('Quay lại'),
    waitForText('Bỏ phần đang nhập'),
  ],
  customer: ['sample', ...openMai],
  'customer-empty': [
    'empty',
    press('Thêm khách'),
    fill({ 'Tên khách': 'Đỗ Lan' }),
    press('Lưu khách'),
    waitForText('Chưa có khoản nào'),
  ],
  'customer-extreme': ['extreme', press(LONG_NAME)],
  'customer-overpaid': ['extreme', press(/^Tất cả/, /^Đỗ Lan/)],
  'customer-menu': ['sample', ...openMai, press('Tuỳ chọn khác')],
  'customer-delete': ['sample', ...openMai, press('Tuỳ chọn khác', 'Xoá khách')],
  'customer-missing': [
    'sample',
    ...openCompletedOrder,
    press('Ghi vào sổ nợ', /^Thêm khách mới/, 'Xem sổ nợ', 'Hoàn tác'),
    waitForText('không còn trong sổ'),
  ],
  'entry-payment': ['sample', ...openMai, press('Thu tiền', '2', '5', '0', '000')],
  'entry-extreme': ['extreme', press(LONG_NAME, 'Thu tiền', /^Trả hết/, '0')],
  'entry-overpayment': ['sample', ...openMai, press('Thu tiền', '2', '000', '000', /^Thu 2/)],
  'entry-saving': ['write-pending', ...openMai, press('Ghi nợ', '285.000', /^Ghi nợ 285/)],
  'entry-write-failed': [
    'write-failure',
    ...openMai,
    press('Ghi nợ', '285.000', /^Ghi nợ 285/),
    waitForText('Chưa lưu được'),
  ],
  'entry-saved': [
    'sample',
    ...openMai,
    press('Thu tiền', '200.000', /^Thu 200/),
    waitForText('Hoàn tác'),
  ],
  'entry-swiped': [
    'sample',
    ...openMai,
    (app) => app.swipe(/^Thu tiền .*Chuyển khoản/, -130),
    waitForText('Xoá'),
  ],
  'entry-menu': ['sample', ...openMai, press(/^Thu tiền .*Chuyển khoản/)],
  'entry-write-off': ['sample', ...openMai, press('Tuỳ chọn khác', 'Bớt nợ', '3', '000')],
  reminder: ['sample', ...openMai, press('Nhắc nợ')],
  'payment-qr': ['sample', ...openMai, press('Mã QR')],
  'payment-qr-extreme': ['extreme', press(LONG_NAME, 'Mã QR')],
  statement: ['sample', ...openMai, press('Sao kê')],
  'paper-import': ['empty', press('Nhập từ sổ giấy')],
  'paper-paste': ['empty', ...pasteDebts],
  'paper-import-invalid': ['empty', ...pasteDebts, press('Đưa vào bảng'), waitForText('Dòng 2')],
  'debt-report': ['sample', press('Báo cáo nợ')],
  'debt-report-months': [
    'sample',
    press('Báo cáo nợ', 'Theo tháng'),
    waitForText('Không tính nợ cũ'),
  ],
  'debt-report-extreme': ['extreme', press('Báo cáo nợ'), waitForText('Không tính nợ cũ')],
  'debt-age': ['sample', press('Báo cáo nợ', /^Trên 90 ngày/)],
  'debt-age-empty': ['extreme', press('Báo cáo nợ', /^Trên 90 ngày/)],

  'orders-empty': ['empty', press('Đơn hàng')],
  orders: ['sample', press('Đơn hàng')],
  'orders-shipping': ['sample', press('Đơn hàng', /^Đang giao \(/)],
  'orders-no-result': [
    'sample',
    press('Đơn hàng'),
    fill({ 'Tìm khách, số điện thoại, sản phẩm': 'xyz' }),
    waitForText('Không tìm thấy'),
  ],
  'orders-selection': [
    'sample',
    press('Đơn hàng', /^Chờ xử lý \(/),
    (app) => app.getControl(NEWEST_ORDER).click({ delay: 700 }),
  ],
  'orders-extreme': ['extreme', press('Đơn hàng')],
  'order-form': ['sample', ...openOrder, press('Tuỳ chọn khác', 'Sửa đơn')],
  'order-form-items': [
    'sample',
    ...openOrder,
    press('Tuỳ chọn khác', 'Sửa đơn'),
    waitForText('Thêm món'),
  ],
  'order-form-extreme': [
    'extreme',
    press('Đơn hàng', /^DH0001/, 'Tuỳ chọn khác', 'Sửa đơn'),
    waitForText('Thêm món'),
  ],
  'order-form-suggestions': [
    'sample',
    press('Đơn hàng', 'Thêm đơn hàng'),
    fill({ 'Tên khách': 'mai' }),
    waitForText('12 Lê Lợi'),
  ],
  'order-form-invalid': [
    'empty',
    press('Đơn hàng', 'Thêm đơn hàng', 'Lưu đơn'),
    waitForText('Chưa có tên khách'),
  ],
  'order-paste': ['empty', press('Đơn hàng', 'Thêm đơn hàng', 'Dán tin nhắn')],
  order: ['sample', ...openOrder],
  'order-completed': ['sample', ...openCompletedOrder, waitForText('Lịch sử')],
  'order-extreme': ['extreme', press('Đơn hàng', /^DH0001/)],
  'order-reopen': ['sample', ...openCompletedOrder, press('Về Đang giao')],
  'order-record-debt': ['sample', ...openCompletedOrder, press('Ghi vào sổ nợ')],
  'order-linked': [
    'sample',
    ...openCompletedOrder,
    press('Ghi vào sổ nợ', /^Thêm khách mới/),
    waitForText('bị khoá'),
  ],
  'order-import': ['empty', press('Đơn hàng', 'Nhập đơn từ tệp')],
  'order-import-failed': [
    'empty',
    press('Đơn hàng', 'Nhập đơn từ tệp'),
    pickFile('Chọn tệp', createFile('a,b')),
    waitForText('Chưa nhập được'),
  ],
  'order-import-preview': [
    'empty',
    press('Đơn hàng', 'Nhập đơn từ tệp'),
    pickFile('Chọn tệp', SHOPEE_PATH),
    waitForText('Đơn mới'),
  ],
  'order-import-done': [
    'empty',
    press('Đơn hàng', 'Nhập đơn từ tệp'),
    pickFile('Chọn tệp', SHOPEE_PATH),
    press('Nhập 8 đơn'),
    waitForText('Đã nhập xong'),
  ],
  'order-report': ['sample', press('Đơn hàng', 'Báo cáo đơn hàng', 'Kỳ trước')],
  'order-report-products': [
    'sample',
    press('Đơn hàng', 'Báo cáo đơn hàng', 'Kỳ trước'),
    waitForText('Bán chạy nhất'),
  ],
  'order-report-empty': ['extreme', press('Đơn hàng', 'Báo cáo đơn hàng')],

  tax: ['sample', press('Thuế', 'Xem năm 2026')],
  'tax-exempt': ['sample', press('Thuế'), waitForText('không phải nộp')],
  'tax-result': ['sample', ...enterTaxableRevenue, press('Cách tính'), waitForText('Mỗi bước')],
  'tax-sector': ['sample', press('Thuế', /^Ngành nghề/)],
  'tax-adjustments': [
    'sample',
    ...enterTaxableRevenue,
    press('Thuế sàn và giảm thuế'),
    fill({ 'Thuế sàn đã khấu trừ': '15.000.000' }),
    waitForText('Có thể được hoàn'),
  ],
  'tax-invalid': [
    'sample',
    press('Thuế', 'Xem năm 2026', /^Kỳ tính thuế/, 'Quý 4'),
    fill({ 'Doanh thu cả năm': '1' }),
    waitForText('Sửa ô đang báo lỗi'),
  ],
  'tax-extreme': [
    'extreme',
    press('Thuế', 'Theo thu nhập', 'Tự nhập'),
    fill({ 'Doanh thu': '10.000.000.000', 'Chi phí được trừ': '1' }),
    waitForText('Chỉ để tham khảo'),
  ],
  'tax-saved-list': [
    'sample',
    ...enterTaxableRevenue,
    press('Lưu ước tính'),
    waitForText('Theo doanh thu ·'),
  ],
  'tax-saved': ['sample', ...enterTaxableRevenue, press('Lưu ước tính', /^Cả năm 2026/)],
  'tax-revenue-book': ['sample', press('Thuế', 'Xuất sổ doanh thu')],

  settings: ['sample', press('Cài đặt')],
  'settings-extreme': ['extreme', press('Cài đặt')],
  'shop-name': ['sample', press('Cài đặt', /^Tên cửa hàng/)],
  'bank-account-invalid': [
    'empty',
    press('Cài đặt', /^Tài khoản nhận tiền/, 'Lưu tài khoản'),
    waitForText('Chưa chọn ngân hàng'),
  ],
  'bank-picker': ['empty', press('Cài đặt', /^Tài khoản nhận tiền/, /^Ngân hàng/)],
  'bank-test': [
    'sample',
    press('Cài đặt', /^Tài khoản nhận tiền/, 'Lưu tài khoản'),
    waitForText('Quét thử trước'),
  ],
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

export const CRASH_STATE = 'start-crash';

export async function enterState(app, name) {
  const [scenario, ...steps] = STATES[name];
  await emulateFontScale(app.page);
  await app.open(scenario);
  for (const step of steps) await step(app);
  await waitForPaint(app.page);
}

/** Waits for a pressed control to lose its pressed look, and for deferred renders. */
export function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 150)),
  );
}
