import { fillFields, pressControls, waitForText } from '../steps';

function typeRevenue(text) {
  return [pressControls('Thuế', 'Tự nhập'), fillFields({ 'Doanh thu': text })];
}

const openCashBook = pressControls('Thuế', 'Sổ thu chi');

export const STATES = {
  tax: ['sample', pressControls('Thuế')],
  'tax-empty': ['empty', pressControls('Thuế'), waitForText('Chưa ghi doanh thu nào')],
  'tax-exempt': ['empty', ...typeRevenue('820.000.000'), waitForText('không phải nộp')],
  'tax-below-records': ['sample', ...typeRevenue('820.000.000'), waitForText('Hãy xem lại')],
  'tax-no-costs': [
    'empty',
    ...typeRevenue('1.300.000.000'),
    pressControls('Theo thu nhập'),
    waitForText('Chưa có chi phí'),
  ],
  'tax-running': [
    'sample',
    pressControls('Thuế', /^Năm:/, 'Năm 2027'),
    waitForText('chưa vượt ngưỡng'),
  ],
  'tax-steps': ['sample', pressControls('Thuế', 'Quý 4', 'Cách tính'), waitForText('Mỗi bước')],
  'tax-sector': ['sample', pressControls('Thuế', /^Ngành nghề/)],
  'tax-income': ['sample', pressControls('Thuế', 'Theo thu nhập'), waitForText('hai năm')],
  'tax-adjustments': [
    'sample',
    pressControls('Thuế', 'Thuế sàn và giảm thuế'),
    fillFields({ 'Thuế TNCN sàn đã khấu trừ': '15.000.000' }),
    waitForText('Có thể được hoàn'),
  ],
  'tax-invalid': ['sample', ...typeRevenue('12,5'), waitForText('Không đọc được số tiền')],
  'tax-credit-question': [
    'extreme',
    pressControls('Thuế', /^Năm:/, 'Năm 2027'),
    waitForText('đã gồm bán thiếu chưa'),
  ],
  'tax-extreme': [
    'extreme',
    ...typeRevenue('10.000.000.000'),
    pressControls('Theo thu nhập', 'Cách tính'),
    waitForText('Mỗi bước'),
  ],
  'tax-saved-list': ['sample', pressControls('Thuế'), waitForText('Theo doanh thu ·')],
  'tax-saved': ['sample', pressControls('Thuế', 'Lưu ước tính', /^Cả năm 2026/)],
  'tax-revenue-book': ['sample', pressControls('Thuế', 'Xuất sổ doanh thu')],
  'tax-filing': ['sample', pressControls('Thuế', 'Kê khai')],
  'tax-filing-withheld': [
    'sample',
    pressControls('Thuế', 'Kê khai'),
    waitForText('Hộ nộp thuế theo doanh thu'),
  ],
  'tax-filing-extreme': ['extreme', ...typeRevenue('10.000.000.000'), pressControls('Kê khai')],
  'cash-book': ['sample', openCashBook],
  'cash-book-empty': ['empty', openCashBook],
  'cash-book-extreme': ['extreme', openCashBook, pressControls('Chưa gồm')],
  'cash-menu': ['sample', openCashBook, pressControls('Tuỳ chọn khác')],
  'cash-year': ['sample', openCashBook, pressControls('Kỳ trước', 'Tuỳ chọn khác', 'Xem cả năm')],
  'cash-records': ['sample', pressControls('Thuế', /đơn hoàn thành/)],
  'cash-entry-menu': ['sample', openCashBook, pressControls(/^Bán tại quầy/)],
  'cash-sale': [
    'sample',
    openCashBook,
    pressControls('Ghi doanh thu', '2', '6', '000', 'Cộng', '9', '000'),
  ],
  'cash-sale-month': [
    'sample',
    openCashBook,
    pressControls('Ghi doanh thu', 'Cả tháng', /^Tháng:/),
  ],
  'cash-sale-overlap': [
    'sample',
    openCashBook,
    pressControls('Ghi doanh thu', '4', '0', '000', '000', 'Cả tháng', /^Lưu 40/),
  ],
  'cash-expense': ['sample', openCashBook, pressControls('Ghi chi', '8', '6', '0', '000')],
  'cash-entry-delete': ['sample', openCashBook, pressControls(/^Bán tại quầy/, 'Xoá')],
  'cash-credit-answer': [
    'sample',
    openCashBook,
    pressControls('Tuỳ chọn khác', /^Cách tính bán thiếu/),
  ],
  'tax-year': ['sample', pressControls('Thuế', /^Năm:/)],
  'tax-saved-delete': [
    'sample',
    pressControls('Thuế', 'Lưu ước tính', /^Cả năm 2026/, 'Xoá ước tính'),
  ],
};
