import { fill, openCompletedOrder, openOrder, press, waitForText } from '../steps';

function openSampleOrder(code) {
  return [
    press('Đơn hàng'),
    fill({ 'Tìm khách, số điện thoại, sản phẩm': code }),
    press(new RegExp(`^${code}`)),
  ];
}

const openHeldOrder = openSampleOrder('DH0114');

export const STATES = {
  order: ['sample', ...openOrder],
  'order-completed': ['sample', ...openCompletedOrder, waitForText('Lịch sử')],
  'order-extreme': ['extreme', press('Đơn hàng', /^DH0001/)],
  'order-held': ['sample', ...openHeldOrder],
  'order-received': ['sample', ...openSampleOrder('DH0106')],
  'order-refused': ['sample', ...openSampleOrder('DH0110')],
  'order-cancel': ['sample', ...openSampleOrder('DH0126'), press('Huỷ đơn')],
  'order-tracking-number': ['sample', ...openOrder, press(/^Mã vận đơn/)],
  'order-courier': ['sample', ...openHeldOrder, press(/^Đơn vị giao hàng/)],
  'order-other-courier': ['sample', ...openOrder, press('Khác…', 'Lưu')],
  'order-reopen': ['sample', ...openCompletedOrder, press('Về Đang giao')],
  'order-completion-day': [
    'sample',
    ...openCompletedOrder,
    press('Về Đang giao', 'Chuyển về Đang giao', 'Hoàn thành'),
  ],
  'order-record-debt': ['sample', ...openCompletedOrder, press('Ghi vào sổ nợ')],
  'order-confirm-debt': [
    'sample',
    ...openCompletedOrder,
    press('Ghi vào sổ nợ', /^Thêm khách mới/),
  ],
  'order-linked': [
    'sample',
    ...openCompletedOrder,
    press('Ghi vào sổ nợ', /^Thêm khách mới/, /^Ghi nợ \d/),
    waitForText('bị khoá'),
  ],
};
