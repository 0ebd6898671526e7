import { pressControls, waitForText } from '../steps';

export const STATES = {
  settings: ['sample', pressControls('Cài đặt')],
  'settings-extreme': ['extreme', pressControls('Cài đặt')],
  'shop-name': ['sample', pressControls('Cài đặt', /^Tên cửa hàng/)],
  'bank-account-invalid': [
    'empty',
    pressControls('Cài đặt', /^Tài khoản nhận tiền/, 'Lưu tài khoản'),
    waitForText('Chưa chọn ngân hàng'),
  ],
  'bank-picker': ['empty', pressControls('Cài đặt', /^Tài khoản nhận tiền/, /^Ngân hàng/)],
  'bank-test': [
    'sample',
    pressControls('Cài đặt', /^Tài khoản nhận tiền/, 'Lưu tài khoản'),
    waitForText('Quét thử trước'),
  ],
};
