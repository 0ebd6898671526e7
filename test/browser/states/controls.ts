import {
  fillFields,
  openMai,
  openOrder,
  pressControls,
  shortenViewport,
  waitForText,
} from '../steps';

const typeSum = pressControls('2', '6', '0', '0', '000', 'Cộng', '1', '2', '5', '0', '000');
const addCrates = pressControls('Cộng', '1', '2', 'Nhân', '2', '8', '5', '000');

export const STATES = {
  'keypad-sum': ['sample', ...openMai, pressControls('Ghi nợ'), typeSum],
  'keypad-long-expression': [
    'sample',
    ...openMai,
    pressControls('Ghi nợ'),
    typeSum,
    addCrates,
    addCrates,
  ],
  'keypad-unfinished': [
    'sample',
    ...openMai,
    pressControls('Ghi nợ', '3', 'Nhân', /^Ghi nợ 0/),
    waitForText('Phép tính chưa xong'),
  ],
  'toast-floating-button': [
    'sample',
    ...openOrder,
    pressControls('Giao hàng', 'Quay lại'),
    waitForText('Hoàn tác'),
  ],
  'toast-footer': ['sample', ...openOrder, pressControls('Giao hàng'), waitForText('Hoàn tác')],
  'sheet-keyboard': [
    'empty',
    pressControls('Cài đặt', /^Tài khoản nhận tiền/),
    fillFields({ 'Tên chủ tài khoản': 'LE THI BA' }),
    shortenViewport,
  ],
};
