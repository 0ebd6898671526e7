import { press, waitForText } from '../steps';

export const STATES = {
  'order-report': ['sample', press('Đơn hàng', 'Báo cáo đơn hàng', 'Kỳ trước')],
  'order-report-products': [
    'sample',
    press('Đơn hàng', 'Báo cáo đơn hàng', 'Kỳ trước'),
    waitForText('Bán chạy nhất'),
  ],
  'order-report-empty': ['extreme', press('Đơn hàng', 'Báo cáo đơn hàng')],
};
