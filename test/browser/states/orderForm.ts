import { fill, openOrder, press, waitForText } from '../steps';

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
  'order-form-pasted': [
    'sample',
    press('Đơn hàng', 'Thêm đơn hàng', 'Dán tin nhắn'),
    fill({
      'Tin nhắn của khách':
        'Lấy 2 cà phê và 1 mật ong nhé\nĐỗ Lan\nCông ty ABC, tầng 5\n12 Lê Lợi\nphường Bến Nghé, quận 1, Hồ Chí Minh',
    }),
    press('Điền vào đơn'),
    waitForText('Món trong tin nhắn'),
  ],
  'order-form-discount': [
    'sample',
    ...openOrder,
    press('Tuỳ chọn khác', 'Sửa đơn'),
    fill({ 'Khách trả trước': '', 'Giảm giá': '5000000' }),
    press('Lưu đơn'),
    waitForText('Giảm giá lớn hơn tiền hàng?'),
  ],
  'order-paste': ['empty', press('Đơn hàng', 'Thêm đơn hàng', 'Dán tin nhắn')],
};
