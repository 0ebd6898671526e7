import { fill, LONG_NAME, openMai, press, waitForText } from '../steps';

const REMINDERS = /^Nhắc nợ/;

export const STATES = {
  reminder: ['sample', ...openMai, press('Nhắc nợ')],
  'payment-qr': ['sample', ...openMai, press('Mã QR')],
  'payment-qr-extreme': ['extreme', press(LONG_NAME, 'Mã QR')],
  statement: ['sample', ...openMai, press('Sao kê')],
  'statement-image': ['sample', ...openMai, press('Sao kê', 'Tạo ảnh')],
  'reminder-edited': [
    'sample',
    ...openMai,
    press('Nhắc nợ'),
    fill({ 'Lời nhắc': 'Cuối tháng rồi, gửi giúp em nha.' }),
  ],
  reminders: ['sample', press(REMINDERS, /^Chia sẻ cho/), waitForText('Đã nhắc hôm nay')],
  'reminders-all': ['sample', press(REMINDERS, /^Tất cả/), waitForText('chỉ cần dán')],
  'reminders-empty': ['extreme', press(REMINDERS)],
  'reminders-extreme': [
    'extreme',
    press(REMINDERS, 'Xem mọi khách còn nợ'),
    waitForText('Chia sẻ'),
  ],
  'reminder-template': ['sample', press(REMINDERS, /^Sửa mẫu lời nhắc/)],
};
