import { createFile, pickFile, press, waitForText } from '../steps';

const SHOPEE_PATH = 'test/fixtures/marketplace/shopee.xlsx';

export const STATES = {
  'order-import': ['empty', press('Đơn hàng', 'Nhập đơn từ tệp')],
  'order-import-failed': [
    'empty',
    press('Đơn hàng', 'Nhập đơn từ tệp'),
    pickFile('Chọn tệp', createFile('a,b')),
    waitForText('Chưa nhập được'),
  ],
  'order-import-preview': [
    'empty',
    press('Đơn hàng', 'Nhập đơn từ tệp'),
    pickFile('Chọn tệp', SHOPEE_PATH),
    waitForText('Đơn mới'),
  ],
  'order-import-done': [
    'empty',
    press('Đơn hàng', 'Nhập đơn từ tệp'),
    pickFile('Chọn tệp', SHOPEE_PATH),
    press('Nhập 8 đơn'),
    waitForText('Đã nhập xong'),
  ],
};
