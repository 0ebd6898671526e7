import { fill, press, waitForText } from '../steps';

const enterTaxableRevenue = [
  press('Thuế', 'Xem năm 2026', 'Tự nhập'),
  fill({ 'Doanh thu': '1.200.000.000' }),
];

export const STATES = {
  tax: ['sample', press('Thuế', 'Xem năm 2026')],
  'tax-exempt': ['sample', press('Thuế'), waitForText('không phải nộp')],
  'tax-result': ['sample', ...enterTaxableRevenue, press('Cách tính'), waitForText('Mỗi bước')],
  'tax-sector': ['sample', press('Thuế', /^Ngành nghề/)],
  'tax-adjustments': [
    'sample',
    ...enterTaxableRevenue,
    press('Thuế sàn và giảm thuế'),
    fill({ 'Thuế sàn đã khấu trừ': '15.000.000' }),
    waitForText('Có thể được hoàn'),
  ],
  'tax-invalid': [
    'sample',
    press('Thuế', 'Xem năm 2026', /^Kỳ tính thuế/, 'Quý 4'),
    fill({ 'Doanh thu cả năm': '1' }),
    waitForText('Sửa ô đang báo lỗi'),
  ],
  'tax-extreme': [
    'extreme',
    press('Thuế', 'Theo thu nhập', 'Tự nhập'),
    fill({ 'Doanh thu': '10.000.000.000', 'Chi phí được trừ': '1' }),
    waitForText('Chỉ để tham khảo'),
  ],
  'tax-saved-list': [
    'sample',
    ...enterTaxableRevenue,
    press('Lưu ước tính'),
    waitForText('Theo doanh thu ·'),
  ],
  'tax-saved': ['sample', ...enterTaxableRevenue, press('Lưu ước tính', /^Cả năm 2026/)],
  'tax-revenue-book': ['sample', press('Thuế', 'Xuất sổ doanh thu')],
};
