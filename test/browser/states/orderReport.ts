import { press, waitForText } from '../steps';

const openLastYear = press('Đơn hàng', 'Báo cáo đơn hàng', 'Năm', 'Kỳ trước');
const openLastMonth = press('Đơn hàng', 'Báo cáo đơn hàng', 'Kỳ trước');

export const STATES = {
  'order-report': ['sample', openLastYear],
  'order-report-products': ['sample', openLastYear, waitForText('Bán chạy nhất')],
  'order-report-month': ['sample', openLastMonth],
  'order-report-days': ['sample', openLastMonth, press(/^Xem cả \d+ ngày/)],
  'order-report-fees': ['sample', openLastMonth, waitForText('Khách không nhận hàng')],
  'order-report-empty': ['extreme', press('Đơn hàng', 'Báo cáo đơn hàng')],
};
