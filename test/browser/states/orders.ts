import { fill, NEWEST_ORDER, press, waitForText } from '../steps';

const selectPending = press('Đơn hàng', /^Chờ xử lý \(/, 'Chọn đơn', 'Chọn tất cả');
const openBatch = [selectPending, press(/^Xử lý/)];
const openExtremeBatch = press('Đơn hàng', 'Chọn đơn', 'Chọn tất cả', /^Xử lý/);

export const STATES = {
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
  'orders-completed': ['sample', press('Đơn hàng', /^Hoàn thành \(/)],
  'orders-cancelled': ['sample', press('Đơn hàng', /^Đã huỷ \(/)],
  'orders-dates': ['sample', press('Đơn hàng', /^Lọc theo ngày/)],
  'orders-day-span': ['sample', press('Đơn hàng', /^Lọc theo ngày/, 'Chọn khoảng ngày')],
  'orders-filtered': ['sample', press('Đơn hàng', /^Lọc theo ngày/, 'Tháng trước')],
  'orders-batch': ['sample', ...openBatch],
  'orders-batch-extreme': ['extreme', openExtremeBatch],
  'orders-tracking': [
    'sample',
    ...openBatch,
    press(/^Nhập mã vận đơn/, 'Dán danh sách mã'),
    fill({ 'Danh sách mã vận đơn': 'DH0128 S100200301\nDH0999 S100200302' }),
    press('Điền mã'),
    waitForText('chưa ghép được'),
  ],
  'orders-tracking-extreme': ['extreme', openExtremeBatch, press(/^Nhập mã vận đơn/)],
  'orders-extreme': ['extreme', press('Đơn hàng')],
};
