import { fill, press, waitForText } from '../steps';

export const STATES = {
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
};
