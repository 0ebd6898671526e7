import { fillFields, NEWEST_ORDER, pressControls, waitForText } from '../steps';

const selectPending = pressControls('Đơn hàng', /^Chờ xử lý \(/, 'Chọn đơn', 'Chọn tất cả');
const openBatch = [selectPending, pressControls(/^Xử lý/)];
const openExtremeBatch = pressControls('Đơn hàng', 'Chọn đơn', 'Chọn tất cả', /^Xử lý/);

export const STATES = {
  'orders-empty': ['empty', pressControls('Đơn hàng')],
  orders: ['sample', pressControls('Đơn hàng')],
  'orders-shipping': ['sample', pressControls('Đơn hàng', /^Đang giao \(/)],
  'orders-no-result': [
    'sample',
    pressControls('Đơn hàng'),
    fillFields({ 'Tìm khách, số điện thoại, sản phẩm': 'xyz' }),
    waitForText('Không tìm thấy'),
  ],
  'orders-selection': [
    'sample',
    pressControls('Đơn hàng', /^Chờ xử lý \(/),
    (app) => app.getControl(NEWEST_ORDER).click({ delay: 700 }),
  ],
  'orders-completed': ['sample', pressControls('Đơn hàng', /^Hoàn thành \(/)],
  'orders-cancelled': ['sample', pressControls('Đơn hàng', /^Đã huỷ \(/)],
  'orders-dates': ['sample', pressControls('Đơn hàng', /^Lọc theo ngày/)],
  'orders-day-span': ['sample', pressControls('Đơn hàng', /^Lọc theo ngày/, 'Chọn khoảng ngày')],
  'orders-filtered': ['sample', pressControls('Đơn hàng', /^Lọc theo ngày/, 'Tháng trước')],
  'orders-batch': ['sample', ...openBatch],
  'orders-batch-extreme': ['extreme', openExtremeBatch],
  'orders-tracking': [
    'sample',
    ...openBatch,
    pressControls(/^Nhập mã vận đơn/, 'Dán danh sách mã'),
    fillFields({ 'Danh sách mã vận đơn': 'DH0128 S100200301\nDH0999 S100200302' }),
    pressControls('Điền mã'),
    waitForText('chưa ghép được'),
  ],
  'orders-tracking-extreme': ['extreme', openExtremeBatch, pressControls(/^Nhập mã vận đơn/)],
  'orders-extreme': ['extreme', pressControls('Đơn hàng')],
  'orders-tracking-paste': [
    'sample',
    ...openBatch,
    pressControls(/^Nhập mã vận đơn/, 'Dán danh sách mã'),
  ],
};
