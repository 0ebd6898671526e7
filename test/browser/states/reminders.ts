import { fillFields, LONG_NAME, openMai, pressControls, waitForText } from '../steps';

const REMINDERS = /^Nhắc nợ/;

export const STATES = {
  reminder: ['sample', ...openMai, pressControls('Nhắc nợ')],
  'payment-qr': ['sample', ...openMai, pressControls('Mã QR')],
  'payment-qr-extreme': ['extreme', pressControls(LONG_NAME, 'Mã QR')],
  statement: ['sample', ...openMai, pressControls('Sao kê')],
  'statement-image': ['sample', ...openMai, pressControls('Sao kê', 'Tạo ảnh')],
  'reminder-edited': [
    'sample',
    ...openMai,
    pressControls('Nhắc nợ'),
    fillFields({ 'Lời nhắc': 'Cuối tháng rồi, gửi giúp em nha.' }),
  ],
  reminders: ['sample', pressControls(REMINDERS, /^Chia sẻ cho/), waitForText('Đã nhắc hôm nay')],
  'reminders-all': ['sample', pressControls(REMINDERS, /^Tất cả/), waitForText('chỉ cần dán')],
  'reminders-empty': ['extreme', pressControls(REMINDERS)],
  'reminders-extreme': [
    'extreme',
    pressControls(REMINDERS, 'Xem mọi khách còn nợ'),
    waitForText('Chia sẻ'),
  ],
  'reminder-template': ['sample', pressControls(REMINDERS, /^Sửa mẫu lời nhắc/)],
};
