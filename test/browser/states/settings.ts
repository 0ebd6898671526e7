import { press, waitForText } from '../steps';

export const STATES = {
  settings: ['sample', press('Cài đặt')],
  'settings-extreme': ['extreme', press('Cài đặt')],
  'shop-name': ['sample', press('Cài đặt', /^Tên cửa hàng/)],
  'bank-account-invalid': [
    'empty',
    press('Cài đặt', /^Tài khoản nhận tiền/, 'Lưu tài khoản'),
    waitForText('Chưa chọn ngân hàng'),
  ],
  'bank-picker': ['empty', press('Cài đặt', /^Tài khoản nhận tiền/, /^Ngân hàng/)],
  'bank-test': [
    'sample',
    press('Cài đặt', /^Tài khoản nhận tiền/, 'Lưu tài khoản'),
    waitForText('Quét thử trước'),
  ],
};
