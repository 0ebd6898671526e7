import { fillFields, openCompletedOrder, openOrder, pressControls, waitForText } from '../steps';

function openSampleOrder(code) {
  return [
    pressControls('Đơn hàng'),
    fillFields({ 'Tìm khách, số điện thoại, sản phẩm': code }),
    pressControls(new RegExp(`^${code}`)),
  ];
}

const openHeldOrder = openSampleOrder('DH0114');

export const STATES = {
  order: ['sample', ...openOrder],
  'order-completed': ['sample', ...openCompletedOrder, waitForText('Lịch sử')],
  'order-extreme': ['extreme', pressControls('Đơn hàng', /^DH0001/)],
  'order-held': ['sample', ...openHeldOrder],
  'order-received': ['sample', ...openSampleOrder('DH0106')],
  'order-refused': ['sample', ...openSampleOrder('DH0110')],
  'order-cancel': ['sample', ...openSampleOrder('DH0126'), pressControls('Huỷ đơn')],
  'order-tracking-number': ['sample', ...openOrder, pressControls(/^Mã vận đơn/)],
  'order-courier': ['sample', ...openHeldOrder, pressControls(/^Đơn vị giao hàng/)],
  'order-other-courier': ['sample', ...openOrder, pressControls('Khác…', 'Lưu')],
  'order-reopen': ['sample', ...openCompletedOrder, pressControls('Về Đang giao')],
  'order-completion-day': [
    'sample',
    ...openCompletedOrder,
    pressControls('Về Đang giao', 'Chuyển về Đang giao', 'Hoàn thành'),
  ],
  'order-record-debt': ['sample', ...openCompletedOrder, pressControls('Ghi vào sổ nợ')],
  'order-confirm-debt': [
    'sample',
    ...openCompletedOrder,
    pressControls('Ghi vào sổ nợ', /^Thêm khách mới/),
  ],
  'order-linked': [
    'sample',
    ...openCompletedOrder,
    pressControls('Ghi vào sổ nợ', /^Thêm khách mới/, /^Ghi nợ \d/),
    waitForText('bị khoá'),
  ],
  'order-menu': ['sample', ...openOrder, pressControls('Tuỳ chọn khác')],
  'order-qr': ['sample', ...openOrder, pressControls('Mã QR')],
  'order-restore': ['sample', ...openSampleOrder('DH0110'), pressControls('Khôi phục đơn')],
  'order-delete': [
    'sample',
    ...openSampleOrder('DH0110'),
    pressControls('Tuỳ chọn khác', 'Xoá đơn'),
  ],
};
