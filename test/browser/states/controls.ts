import { fill, openMai, openOrder, press, shortenViewport, waitForText } from '../steps';

const typeSum = press('2', '6', '0', '0', '000', 'Cộng', '1', '2', '5', '0', '000');
const addCrates = press('Cộng', '1', '2', 'Nhân', '2', '8', '5', '000');

export const STATES = {
  'keypad-sum': ['sample', ...openMai, press('Ghi nợ'), typeSum],
  'keypad-long-expression': ['sample', ...openMai, press('Ghi nợ'), typeSum, addCrates, addCrates],
  'keypad-unfinished': [
    'sample',
    ...openMai,
    press('Ghi nợ', '3', 'Nhân', /^Ghi nợ 0/),
    waitForText('Phép tính chưa xong'),
  ],
  'toast-floating-button': [
    'sample',
    ...openOrder,
    press('Giao hàng', 'Quay lại'),
    waitForText('Hoàn tác'),
  ],
  'toast-footer': ['sample', ...openOrder, press('Giao hàng'), waitForText('Hoàn tác')],
  'sheet-keyboard': [
    'empty',
    press('Cài đặt', /^Tài khoản nhận tiền/),
    fill({ 'Tên chủ tài khoản': 'LE THI BA' }),
    shortenViewport,
  ],
};
