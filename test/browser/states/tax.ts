import { fill, press, waitForText } from '../steps';

function typeRevenue(text) {
  return [press('Thuế', 'Tự nhập'), fill({ 'Doanh thu': text })];
}

const openCashBook = press('Thuế', 'Sổ thu chi');

export const STATES = {
  tax: ['sample', press('Thuế')],
  'tax-empty': ['empty', press('Thuế'), waitForText('Chưa ghi doanh thu nào')],
  'tax-exempt': ['empty', ...typeRevenue('820.000.000'), waitForText('không phải nộp')],
  'tax-below-records': ['sample', ...typeRevenue('820.000.000'), waitForText('Hãy xem lại')],
  'tax-no-costs': [
    'empty',
    ...typeRevenue('1.300.000.000'),
    press('Theo thu nhập'),
    waitForText('Chưa có chi phí'),
  ],
  'tax-running': ['sample', press('Thuế', /^Năm:/, 'Năm 2027'), waitForText('chưa vượt ngưỡng')],
  'tax-steps': ['sample', press('Thuế', 'Quý 4', 'Cách tính'), waitForText('Mỗi bước')],
  'tax-sector': ['sample', press('Thuế', /^Ngành nghề/)],
  'tax-income': ['sample', press('Thuế', 'Theo thu nhập'), waitForText('hai năm')],
  'tax-adjustments': [
    'sample',
    press('Thuế', 'Thuế sàn và giảm thuế'),
    fill({ 'Thuế TNCN sàn đã khấu trừ': '15.000.000' }),
    waitForText('Có thể được hoàn'),
  ],
  'tax-invalid': ['sample', ...typeRevenue('12,5'), waitForText('Không đọc được số tiền')],
  'tax-credit-question': [
    'extreme',
    press('Thuế', /^Năm:/, 'Năm 2027'),
    waitForText('đã gồm bán thiếu chưa'),
  ],
  'tax-extreme': [
    'extreme',
    ...typeRevenue('10.000.000.000'),
    press('Theo thu nhập', 'Cách tính'),
    waitForText('Mỗi bước'),
  ],
  'tax-saved-list': ['sample', press('Thuế'), waitForText('Theo doanh thu ·')],
  'tax-saved': ['sample', press('Thuế', 'Lưu ước tính', /^Cả năm 2026/)],
  'tax-revenue-book': ['sample', press('Thuế', 'Xuất sổ doanh thu')],
  'tax-filing': ['sample', press('Thuế', 'Kê khai')],
  'tax-filing-withheld': [
    'sample',
    press('Thuế', 'Kê khai'),
    waitForText('Hộ nộp thuế theo doanh thu'),
  ],
  'tax-filing-extreme': ['extreme', ...typeRevenue('10.000.000.000'), press('Kê khai')],
  'cash-book': ['sample', openCashBook],
  'cash-book-empty': ['empty', openCashBook],
  'cash-book-extreme': ['extreme', openCashBook, press('Chưa gồm')],
  'cash-menu': ['sample', openCashBook, press('Tuỳ chọn khác')],
  'cash-year': ['sample', openCashBook, press('Kỳ trước', 'Tuỳ chọn khác', 'Xem cả năm')],
  'cash-records': ['sample', press('Thuế', /đơn hoàn thành/)],
  'cash-entry-menu': ['sample', openCashBook, press(/^Bán tại quầy/)],
  'cash-sale': [
    'sample',
    openCashBook,
    press('Ghi doanh thu', '2', '6', '000', 'Cộng', '9', '000'),
  ],
  'cash-sale-month': ['sample', openCashBook, press('Ghi doanh thu', 'Cả tháng', /^Tháng:/)],
  'cash-sale-overlap': [
    'sample',
    openCashBook,
    press('Ghi doanh thu', '4', '0', '000', '000', 'Cả tháng', /^Lưu 40/),
  ],
  'cash-expense': ['sample', openCashBook, press('Ghi chi', '8', '6', '0', '000')],
};
