import { fillFields, pressControls } from '../steps';

const openCod = pressControls('Đơn hàng', /^Tiền COD/);
const openMenu = [openCod, pressControls('Các lần nhận tiền', /^GHTK/, 'Tuỳ chọn khác')];

export const STATES = {
  'cod-paste': ['sample', openCod, pressControls('Dò theo bảng kê của GHTK', /^Dán bảng kê/)],
  'cod-large-fee': [
    'sample',
    openCod,
    pressControls('Chọn tất cả'),
    fillFields({ 'Thực nhận': '200.000' }),
    pressControls('Đã nhận tiền COD'),
  ],
  'cod-receipt-menu': ['sample', ...openMenu],
  'cod-receipt-amount': ['sample', ...openMenu, pressControls('Sửa số tiền thực nhận')],
  'cod-receipt-delete': ['sample', ...openMenu, pressControls('Xoá lần nhận này')],
  'cod-receipts-empty': ['sample', ...openMenu, pressControls('Xoá lần nhận này', 'Xoá lần nhận')],
};
