import { fillFields, pressControls, shortenViewport } from '../steps';

const STATEMENT = [
  'S100200126 1.000.000 32.000',
  'S100200114 470.000 32.000',
  'S100200113 300.000 32.000',
  'S100200112 0 32.000',
  'S100200106 570.000 33.000',
  'S100200999 215.000 22.000',
].join('\n');

const openCod = pressControls('Đơn hàng', /^Tiền COD/);
const openSources = pressControls('Dò theo bảng kê của GHTK');
const pasteStatement = [
  openCod,
  openSources,
  pressControls(/^Dán bảng kê/),
  fillFields({ 'Nội dung bảng kê': STATEMENT }),
  pressControls('Dò các đơn'),
];
const openReceipts = [openCod, pressControls('Các lần nhận tiền')];
const openSettledOrder = [...openReceipts, pressControls(/^GHTK/, /DH\d+/)];

export const STATES = {
  'cod-empty': ['extreme', openCod],
  cod: ['sample', openCod],
  'cod-sources': ['sample', openCod, openSources],
  'cod-statement': ['sample', ...pasteStatement, fillFields({ 'Thực nhận': '1.674.000' })],
  'cod-statement-rows': ['sample', ...pasteStatement, pressControls('Xem')],
  'cod-keyboard': [
    'sample',
    ...pasteStatement,
    fillFields({ 'Thực nhận': '1674000' }),
    shortenViewport,
  ],
  'cod-invalid': ['sample', openCod, pressControls('Chọn tất cả', 'Đã nhận tiền COD')],
  'cod-extreme': [
    'extreme',
    pressControls('Đơn hàng', /^DH0001/, 'GHN', 'Hoàn thành', 'Mở Tiền COD', 'Chọn tất cả'),
    fillFields({ 'Thực nhận': '9.000.000.000' }),
  ],
  'cod-receipts': ['sample', ...openReceipts],
  'cod-receipt': ['sample', ...openReceipts, pressControls(/^GHTK/)],
  'cod-settled-order': ['sample', ...openSettledOrder],
  'cod-return': ['sample', ...openSettledOrder, pressControls('Khách trả hàng')],
  'cod-receipt-returned': [
    'sample',
    ...openSettledOrder,
    pressControls('Khách trả hàng', 'Xác nhận huỷ', 'Quay lại'),
  ],
};
