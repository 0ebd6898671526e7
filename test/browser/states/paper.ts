import { fillFields, pressControls, waitForText } from '../steps';

const pasteDebts = [
  pressControls('Nhập từ sổ giấy', 'Dán danh sách'),
  fillFields({
    'Danh sách khách nợ': 'Trần Văn Bình 0900000002 3tr2\n0900000004 645k\nChú Tư 860',
  }),
];

function pasteList(text) {
  return [
    pressControls('Nhập từ sổ giấy', 'Dán danh sách'),
    fillFields({ 'Danh sách khách nợ': text }),
    pressControls('Đưa vào bảng'),
  ];
}

export const STATES = {
  'paper-import': ['empty', pressControls('Nhập từ sổ giấy')],
  'paper-paste': ['empty', ...pasteDebts],
  'paper-import-invalid': [
    'empty',
    ...pasteDebts,
    pressControls('Đưa vào bảng'),
    waitForText('Dòng 2'),
  ],
  'paper-import-thousands': [
    'empty',
    ...pasteList('Cô Ba 350\nChú Tư 1.200 tiền gạo\nAnh Huy 50.000'),
    pressControls('Đọc là nghìn đồng'),
  ],
  'paper-import-flagged': ['empty', ...pasteList('Chị Mai 250k (đã trả)\nChú Tư 1tr2\ntrả 200k')],
  'paper-import-repeated': [
    'sample',
    ...pasteList('Nguyễn Thị Mai 250k\nCô Chín 100k\nco chin 50k'),
    waitForText('Khách khác'),
  ],
  'paper-import-small': ['empty', ...pasteList('Cô Ba 350'), pressControls('Lưu tất cả')],
};
