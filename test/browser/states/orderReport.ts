import { pressControls, waitForText } from '../steps';

const openLastYear = pressControls('Đơn hàng', 'Báo cáo đơn hàng', 'Năm', 'Kỳ trước');
const openLastMonth = pressControls('Đơn hàng', 'Báo cáo đơn hàng', 'Kỳ trước');

export const STATES = {
  'order-report': ['sample', openLastYear],
  'order-report-products': ['sample', openLastYear, waitForText('Bán chạy nhất')],
  'order-report-month': ['sample', openLastMonth],
  'order-report-days': ['sample', openLastMonth, pressControls(/^Xem cả \d+ ngày/)],
  'order-report-fees': ['sample', openLastMonth, waitForText('Khách không nhận hàng')],
  'order-report-empty': ['extreme', pressControls('Đơn hàng', 'Báo cáo đơn hàng')],
};
