import { press, waitForText } from '../steps';

export const STATES = {
  order: ['sample', ...openOrder],
  'order-completed': ['sample', ...openCompletedOrder, waitForText('Lịch sử')],
  'order-extreme': ['extreme', press('Đơn hàng', /^DH0001/)],
  'order-reopen': ['sample', ...openCompletedOrder, press('Về Đang giao')],
  'order-record-debt': ['sample', ...openCompletedOrder, press('Ghi vào sổ nợ')],
  'order-linked': [
    'sample',
    ...openCompletedOrder,
    press('Ghi vào sổ nợ', /^Thêm khách mới/, /^Ghi nợ \d/),
    waitForText('bị khoá'),
  ],
};
