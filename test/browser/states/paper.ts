import { fill, press, waitForText } from '../steps';

const pasteDebts = [
  press('Nhập từ sổ giấy', 'Dán danh sách'),
  fill({ 'Danh sách khách nợ': 'Trần Văn Bình 0900000002 3tr2\n0900000004 645k\nChú Tư 860' }),
];

export const STATES = {
  'paper-import': ['empty', press('Nhập từ sổ giấy')],
  'paper-paste': ['empty', ...pasteDebts],
  'paper-import-invalid': ['empty', ...pasteDebts, press('Đưa vào bảng'), waitForText('Dòng 2')],
};
