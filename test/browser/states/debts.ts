import {
  fillFields,
  LONG_NAME,
  openCompletedOrder,
  openMai,
  pressControls,
  shortenViewport,
  waitForText,
} from '../steps';

const SEARCH = 'Tìm tên hoặc số điện thoại';
const TRANSFER = /^Thu tiền .*Chuyển khoản/;
const pickBinh = pressControls(/^Trần Văn Bình/);

/** The overview moves its actions to a menu in a window this short. */
function setShortViewport({ page }) {
  return page.setViewportSize({ width: page.viewportSize().width, height: 480 });
}

export const STATES = {
  'debts-empty': ['empty', waitForText('Chưa có khách nợ')],
  debts: ['sample', waitForText('Sổ nợ')],
  'debts-sort': ['sample', pressControls(/^Sắp xếp/)],
  'debts-search': ['sample', fillFields({ [SEARCH]: 'an' }), waitForText('Thu tiền')],
  'debts-first-debt': [
    'sample',
    fillFields({ [SEARCH]: 'chị hoa' }),
    pressControls(/^Thêm khách “/, '3', '5', '000', 'Nhân', '2'),
  ],
  'debts-day': ['sample', pressControls(/^Đã thu hôm nay/)],
  'debts-day-empty': ['extreme', pressControls(/^Ghi nợ hôm nay/, 'Kỳ trước')],
  'debts-no-result': ['sample', fillFields({ [SEARCH]: 'xyz' }), waitForText('Không tìm thấy')],
  'debts-extreme': ['extreme', pressControls(/^Tất cả/), waitForText('Khách trả dư')],
  'customer-form': [
    'empty',
    pressControls('Thêm khách', 'Chọn từ danh bạ'),
    waitForText('0900 000 012'),
  ],
  'customer-form-invalid': [
    'empty',
    pressControls('Thêm khách', 'Lưu khách'),
    waitForText('Chưa có tên khách'),
  ],
  'customer-form-keyboard': [
    'empty',
    pressControls('Thêm khách'),
    shortenViewport,
    fillFields({ 'Nợ cũ': '250000' }),
  ],
  'customer-form-contacts-denied': [
    'contacts-denied',
    pressControls('Thêm khách', 'Chọn từ danh bạ'),
    waitForText('chưa được phép'),
  ],
  'customer-form-similar': [
    'sample',
    pressControls('Thêm khách'),
    fillFields({ 'Tên khách': 'chu tu xe om' }),
    pressControls('Lưu khách'),
    waitForText('đã có trong sổ'),
  ],
  'customer-form-typed-details': [
    'sample',
    pressControls('Thêm khách'),
    fillFields({ 'Tên khách': 'chu tu xe om', 'Nợ cũ': '120k' }),
    pressControls('Lưu khách', /^Chú Tư/),
  ],
  'customer-form-small-amount': [
    'empty',
    pressControls('Thêm khách'),
    fillFields({ 'Tên khách': 'Đỗ Lan', 'Nợ cũ': '350' }),
    pressControls('Lưu khách'),
  ],
  'customer-form-unsaved': [
    'empty',
    pressControls('Thêm khách'),
    fillFields({ 'Tên khách': 'Mai' }),
    pressControls('Quay lại'),
    waitForText('Bỏ phần đang nhập'),
  ],
  customer: ['sample', ...openMai],
  'customer-empty': [
    'empty',
    pressControls('Thêm khách'),
    fillFields({ 'Tên khách': 'Đỗ Lan' }),
    pressControls('Lưu khách'),
    waitForText('Chưa có khoản nào'),
  ],
  'customer-extreme': ['extreme', pressControls(LONG_NAME)],
  'customer-overpaid': ['extreme', pressControls(/^Tất cả/, /^Đỗ Lan/)],
  'customer-menu': ['sample', ...openMai, pressControls('Tuỳ chọn khác')],
  'customer-delete': ['sample', ...openMai, pressControls('Tuỳ chọn khác', 'Xoá khách')],
  'customer-picker': ['sample', ...openMai, pressControls('Tuỳ chọn khác', 'Gộp với khách khác')],
  'customer-merge': [
    'sample',
    ...openMai,
    pressControls('Tuỳ chọn khác', 'Gộp với khách khác'),
    pickBinh,
  ],
  'customer-missing': [
    'sample',
    ...openCompletedOrder,
    pressControls('Ghi vào sổ nợ', /^Thêm khách mới/, /^Ghi nợ \d/, 'Xem sổ nợ', 'Hoàn tác'),
    waitForText('không còn trong sổ'),
  ],
  'entry-payment': ['sample', ...openMai, pressControls('Thu tiền', '2', '5', '0', '000')],
  'entry-extreme': ['extreme', pressControls(LONG_NAME, 'Thu tiền', /^Trả hết/, 'Nhân', '2')],
  'entry-overpayment': [
    'sample',
    ...openMai,
    pressControls('Thu tiền', '2', '000', '000', /^Thu 2/),
  ],
  'entry-small-amount': ['sample', ...openMai, pressControls('Ghi nợ', '3', '5', /^Ghi nợ 35/)],
  'entry-saving': ['write-pending', ...openMai, pressControls('Ghi nợ', '285.000', /^Ghi nợ 285/)],
  'entry-write-failed': [
    'write-failure',
    ...openMai,
    pressControls('Ghi nợ', '285.000', /^Ghi nợ 285/),
    waitForText('Chưa lưu được'),
  ],
  'entry-saved': [
    'sample',
    ...openMai,
    pressControls('Thu tiền', '200.000', /^Thu 200/),
    waitForText('Hoàn tác'),
  ],
  'entry-swiped': ['sample', ...openMai, (app) => app.swipeRow(TRANSFER, -130), waitForText('Xoá')],
  'entry-menu': ['sample', ...openMai, pressControls(TRANSFER)],
  'entry-switch': ['sample', ...openMai, pressControls(TRANSFER, 'Đổi thành Ghi nợ')],
  'entry-move': ['sample', ...openMai, pressControls(TRANSFER, 'Chuyển sang khách khác'), pickBinh],
  'entry-before-opening': [
    'empty',
    pressControls('Thêm khách'),
    fillFields({ 'Tên khách': 'Đỗ Lan', 'Nợ cũ': '350k' }),
    pressControls('Lưu khách', 'Thu tiền', '5', '000', /^Ngày:/),
    fillFields({ 'Ngày/tháng/năm': '01/12/2026' }),
    pressControls('Xong', /^Thu 5/),
  ],
  'entry-linked': [
    'sample',
    ...openCompletedOrder,
    pressControls(
      'Ghi vào sổ nợ',
      /^Thêm khách mới/,
      /^Ghi nợ \d/,
      'Xem sổ nợ',
      /^Ghi nợ .*DH/,
      'Sửa',
    ),
  ],
  'entry-write-off': ['sample', ...openMai, pressControls('Tuỳ chọn khác', 'Bớt nợ', '3', '000')],
  'entry-write-off-cut': [
    'empty',
    pressControls('Thêm khách'),
    fillFields({ 'Tên khách': 'Đỗ Lan', 'Nợ cũ': '350k' }),
    pressControls('Lưu khách', 'Tuỳ chọn khác', 'Bớt nợ', '5', '0', '000', /^Bớt 50/),
    pressControls(/^Nợ cũ/, 'Sửa', '2', '0', '000', /^Lưu 20/),
    waitForText('đã bớt nợ'),
  ],
  'entry-edit': ['sample', ...openMai, pressControls(TRANSFER, 'Sửa', '5', '000', /^Lưu 5/)],
  'entry-delete': ['sample', ...openMai, pressControls(TRANSFER, 'Xoá')],
  'customer-edit': ['sample', ...openMai, pressControls('Tuỳ chọn khác', 'Sửa thông tin khách')],
  'customer-due-day': ['sample', ...openMai, pressControls('Tuỳ chọn khác', 'Hẹn trả')],
  'customer-overdue': ['sample', pressControls(/^Chú Tư/)],
  'debts-menu': ['sample', setShortViewport, pressControls('Tuỳ chọn khác')],
};
