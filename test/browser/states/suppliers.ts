import { fillFields, LONG_NAME, pressControls, waitForText } from '../steps';

/** A small screen keeps the overview's actions in a menu. */
async function openSuppliers(app) {
  const action = app.page.getByRole('button', { name: 'Nợ mối hàng' });
  const menu = app.page.getByRole('button', { name: 'Tuỳ chọn khác' });
  await action.or(menu).first().waitFor();
  if (await menu.isVisible()) await app.pressControls('Tuỳ chọn khác');
  await app.pressControls('Nợ mối hàng');
}

const SEARCH = 'Tìm mối hàng';
const openBeerAgent = [
  openSuppliers,
  fillFields({ [SEARCH]: 'bia' }),
  pressControls(/^Đại lý bia/),
];

export const STATES = {
  suppliers: ['sample', openSuppliers, waitForText('Tổng tiền tiệm nợ')],
  'suppliers-empty': ['empty', openSuppliers, waitForText('Chưa có mối hàng')],
  'suppliers-no-result': [
    'sample',
    openSuppliers,
    fillFields({ [SEARCH]: 'xyz' }),
    waitForText('Không tìm thấy'),
  ],
  'suppliers-extreme': ['extreme', openSuppliers, waitForText('Tổng tiền tiệm nợ')],
  'supplier-form': [
    'empty',
    openSuppliers,
    pressControls('Thêm mối hàng', 'Lưu mối hàng'),
    waitForText('Chưa có tên mối hàng'),
  ],
  'supplier-new': [
    'empty',
    openSuppliers,
    pressControls('Thêm mối hàng'),
    fillFields({ 'Tên mối hàng': 'Cô Sáu' }),
    pressControls('Lưu mối hàng'),
    waitForText('Chưa có khoản nào'),
  ],
  supplier: ['sample', ...openBeerAgent, waitForText('Tiệm còn nợ')],
  'supplier-extreme': [
    'extreme',
    openSuppliers,
    fillFields({ [SEARCH]: 'cong' }),
    pressControls(LONG_NAME),
    waitForText('Tiệm còn nợ'),
  ],
  'supplier-purchase': [
    'sample',
    ...openBeerAgent,
    pressControls('Nhập thiếu', '8', '5', '0', '000'),
  ],
  'supplier-payment': ['sample', ...openBeerAgent, pressControls('Trả tiền', /^Trả hết/)],
  'supplier-overpayment': [
    'sample',
    ...openBeerAgent,
    pressControls('Trả tiền', '9', '0', '000', '000', /^Trả 90/),
    waitForText('Trả quá số nợ'),
  ],
  'supplier-overpaid': [
    'sample',
    ...openBeerAgent,
    pressControls('Trả tiền', '9', '0', '000', '000', /^Trả 90/, 'Vẫn trả'),
    waitForText('Tiệm trả dư'),
  ],
  'supplier-menu': ['sample', ...openBeerAgent, pressControls('Tuỳ chọn khác')],
  'supplier-delete': [
    'sample',
    ...openBeerAgent,
    pressControls('Tuỳ chọn khác', 'Xoá mối hàng'),
    waitForText('Xoá mối hàng này?'),
  ],
  'supplier-form-similar': [
    'sample',
    openSuppliers,
    pressControls('Thêm mối hàng'),
    fillFields({ 'Tên mối hàng': 'Vựa gạo Cô Sáu' }),
    pressControls('Lưu mối hàng'),
  ],
};
