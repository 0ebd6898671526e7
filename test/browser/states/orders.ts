import { fill, NEWEST_ORDER, press, waitForText } from '../steps';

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
  'orders-extreme': ['extreme', press('Đơn hàng')],
};
