import { fill, press, shortenViewport } from '../steps';

const STATEMENT = [
  'S100200126 1.000.000 32.000',
  'S100200114 470.000 32.000',
  'S100200113 300.000 32.000',
  'S100200112 0 32.000',
  'S100200106 570.000 33.000',
  'S100200999 215.000 22.000',
].join('\n');

const openCod = async (app) => {
  await app.press('Đơn hàng');
  await app.fill({ 'Tìm khách, số điện thoại, sản phẩm': 'DH0114' });
  await app.press(/^DH0114/, 'Mở Tiền COD');
};
const openSources = press('Dò theo bảng kê của GHTK');
const pasteStatement = [
  openCod,
  openSources,
  press(/^Dán bảng kê/),
  fill({ 'Nội dung bảng kê': STATEMENT }),
  press('Dò các đơn'),
];
const openReceipts = [openCod, press('Các lần nhận tiền')];

export const STATES = {
  cod: ['sample', openCod],
  'cod-sources': ['sample', openCod, openSources],
  'cod-statement': ['sample', ...pasteStatement, fill({ 'Thực nhận': '1.674.000' })],
  'cod-statement-rows': ['sample', ...pasteStatement, press('Xem')],
  'cod-keyboard': ['sample', ...pasteStatement, fill({ 'Thực nhận': '1674000' }), shortenViewport],
  'cod-invalid': ['sample', openCod, press('Chọn tất cả', 'Đã nhận tiền COD')],
  'cod-receipts': ['sample', ...openReceipts],
  'cod-receipt': ['sample', ...openReceipts, press(/^GHTK/)],
};
