import { fill, LONG_NAME, press, waitForText } from '../steps';

/** A small screen keeps the overview's actions in a menu. */
async function openSuppliers(app) {
  const action = app.page.getByRole('button', { name: 'Nợ mối hàng' });
  const menu = app.page.getByRole('button', { name: 'Tuỳ chọn khác' });
  await action.or(menu).first().waitFor();
  if (await menu.isVisible()) await app.press('Tuỳ chọn khác');
  await app.press('Nợ mối hàng');
}

const SEARCH = 'Tìm mối hàng';
const openBeerAgent = [openSuppliers, fill({ [SEARCH]: 'bia' }), press(/^Đại lý bia/)];

export const STATES = {
  suppliers: ['sample', openSuppliers, waitForText('Tổng tiền tiệm nợ')],
  'suppliers-empty': ['empty', openSuppliers, waitForText('Chưa có mối hàng')],
  'suppliers-no-result': [
    'sample',
    openSuppliers,
    fill({ [SEARCH]: 'xyz' }),
    waitForText('Không tìm thấy'),
  ],
  'suppliers-extreme': ['extreme', openSuppliers, waitForText('Tổng tiền tiệm nợ')],
  'supplier-form': [
    'empty',
    openSuppliers,
    press('Thêm mối hàng', 'Lưu mối hàng'),
    waitForText('Chưa có tên mối hàng'),
  ],
  'supplier-new': [
    'empty',
    openSuppliers,
    press('Thêm mối hàng'),
    fill({ 'Tên mối hàng': 'Cô Sáu' }),
    press('Lưu mối hàng'),
    waitForText('Chưa có khoản nào'),
  ],
  supplier: ['sample', ...openBeerAgent, waitForText('Tiệm còn nợ')],
  'supplier-extreme': [
    'extreme',
    openSuppliers,
    fill({ [SEARCH]: 'cong' }),
    press(LONG_NAME),
    waitForText('Tiệm còn nợ'),
  ],
  'supplier-purchase': ['sample', ...openBeerAgent, press('Nhập thiếu', '8', '5', '0', '000')],
  'supplier-payment': ['sample', ...openBeerAgent, press('Trả tiền', /^Trả hết/)],
  'supplier-menu': ['sample', ...openBeerAgent, press('Tuỳ chọn khác')],
  'supplier-delete': [
    'sample',
    ...openBeerAgent,
    press('Tuỳ chọn khác', 'Xoá mối hàng'),
    waitForText('Xoá mối hàng này?'),
  ],
};
