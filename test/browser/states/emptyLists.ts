import { fillFields, pressControls, waitForText } from '../steps';

const addCustomer = [
  pressControls('Thêm khách'),
  fillFields({ 'Tên khách': 'Đỗ Lan' }),
  pressControls('Lưu khách'),
];

export const STATES = {
  'debts-settled': ['empty', ...addCustomer, pressControls('Quay lại'), waitForText('đã trả đủ')],
  'debt-report-empty': ['empty', ...addCustomer, pressControls('Quay lại', 'Báo cáo nợ')],
  'customer-picker-empty': [
    'empty',
    ...addCustomer,
    pressControls('Tuỳ chọn khác', 'Gộp với khách khác'),
  ],
  'orders-filter-empty': ['extreme', pressControls('Đơn hàng', /^Đang giao \(/)],
  'cod-courier-empty': [
    'extreme',
    pressControls('Đơn hàng', /^DH0001/, 'GHN', 'Giao hàng', 'Quay lại', /^Tiền COD/),
  ],
  'cash-year-empty': ['empty', pressControls('Thuế', 'Sổ thu chi', 'Tuỳ chọn khác', 'Xem cả năm')],
  'cash-filter-empty': ['extreme', pressControls('Thuế', 'Sổ thu chi', 'Thu')],
  'cash-records-empty': ['empty', pressControls('Thuế', /đơn hoàn thành/)],
  'tax-filing-empty': ['empty', pressControls('Thuế', 'Kê khai')],
};
