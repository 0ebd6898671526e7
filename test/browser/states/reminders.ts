import { LONG_NAME, press } from '../steps';

export const STATES = {
  reminder: ['sample', ...openMai, press('Nhắc nợ')],
  'payment-qr': ['sample', ...openMai, press('Mã QR')],
  'payment-qr-extreme': ['extreme', press(LONG_NAME, 'Mã QR')],
  statement: ['sample', ...openMai, press('Sao kê')],
};
