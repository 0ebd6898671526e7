import { fillFields, openOrder, pressControls, waitForText } from '../steps';

/** Only the plain preview keeps a draft across a reload. */
async function reloadWithDraft({ page }) {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('orderDraft')),
  );
  await page.reload();
}

export const STATES = {
  'order-form-draft': [
    undefined,
    pressControls('Đơn hàng', 'Thêm đơn hàng'),
    fillFields({ 'Tên khách': 'Đỗ Lan' }),
    reloadWithDraft,
    waitForText('đang nhập dở'),
  ],
  'order-form': ['sample', ...openOrder, pressControls('Tuỳ chọn khác', 'Sửa đơn')],
  'order-form-items': [
    'sample',
    ...openOrder,
    pressControls('Tuỳ chọn khác', 'Sửa đơn'),
    waitForText('Thêm món'),
  ],
  'order-form-extreme': [
    'extreme',
    pressControls('Đơn hàng', /^DH0001/, 'Tuỳ chọn khác', 'Sửa đơn'),
    waitForText('Thêm món'),
  ],
  'order-form-suggestions': [
    'sample',
    pressControls('Đơn hàng', 'Thêm đơn hàng'),
    fillFields({ 'Tên khách': 'mai' }),
    waitForText('12 Lê Lợi'),
  ],
  'order-form-invalid': [
    'empty',
    pressControls('Đơn hàng', 'Thêm đơn hàng', 'Lưu đơn'),
    waitForText('Chưa có tên khách'),
  ],
  'order-form-pasted': [
    'sample',
    pressControls('Đơn hàng', 'Thêm đơn hàng', 'Dán tin nhắn'),
    fillFields({
      'Tin nhắn của khách':
        'Lấy 2 cà phê và 1 mật ong nhé\nĐỗ Lan\nCông ty ABC, tầng 5\n12 Lê Lợi\nphường Bến Nghé, quận 1, Hồ Chí Minh',
    }),
    pressControls('Điền vào đơn'),
    waitForText('Món trong tin nhắn'),
  ],
  'order-form-discount': [
    'sample',
    ...openOrder,
    pressControls('Tuỳ chọn khác', 'Sửa đơn'),
    fillFields({ 'Khách trả trước': '', 'Giảm giá': '5000000' }),
    pressControls('Lưu đơn'),
    waitForText('Giảm giá lớn hơn tiền hàng?'),
  ],
  'order-form-thousands': [
    'empty',
    pressControls('Đơn hàng', 'Thêm đơn hàng'),
    fillFields({
      'Tên khách': 'Đỗ Lan',
      'Tên sản phẩm, món 1': 'Cà phê',
      'Đơn giá, món 1': '150',
      'Phí ship': '30',
    }),
    pressControls('Lưu đơn'),
    waitForText('Lưu số tiền dưới 1.000'),
  ],
  'order-paste': ['empty', pressControls('Đơn hàng', 'Thêm đơn hàng', 'Dán tin nhắn')],
};
