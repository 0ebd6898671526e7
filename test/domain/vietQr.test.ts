import { QRPay } from 'vietnam-qr-pay';

import { createVietQrPayload } from '../../src/domain/debts/createVietQrPayload';
import cases from '../fixtures/text-input.json';

const [{ input: INPUT, expected: PAYLOAD }] = cases.createVietQrPayload;

test.each(cases.createVietQrPayload)(
  'createVietQrPayload encodes $input.amount',
  ({ input, expected }) => {
    expect(createVietQrPayload(input)).toBe(expected);
  },
);

test('createVietQrPayload drops only the separators from the account number', () => {
  expect(createVietQrPayload({ ...INPUT, accountNumber: '0011 0123-45.678' })).toBe(PAYLOAD);
});

test('createVietQrPayload folds the purpose to at most 25 ASCII characters', () => {
  const payload = createVietQrPayload({
    ...INPUT,
    purpose: 'Đặng Thị Mai 🌸 trả nợ tháng mười hai',
  });

  expect(new QRPay(payload).additionalData.purpose).toBe('Dang Thi Mai tra no thang');
});

test.each([{ amount: 0 }, { amount: 1.5 }, { bankBin: '9704' }, { accountNumber: '12#B34' }])(
  'createVietQrPayload throws for %j',
  (overrides) => {
    expect(() => createVietQrPayload({ ...INPUT, ...overrides })).toThrow(RangeError);
  },
);

test.each([
  ['Nguyễn Thị Phương Thảo trả nợ', 'Nguyen Thi Phuong Thao'],
  ['a'.repeat(30), 'aaaaaaaaaaaaaaaaaaaaaaaaa'],
])('createVietQrPayload cuts the purpose %s between words where it can', (purpose, expected) => {
  const payload = createVietQrPayload({ ...INPUT, purpose });

  expect(new QRPay(payload).additionalData.purpose).toBe(expected);
});

test('createVietQrPayload accepts letters in the account number', () => {
  const payload = createVietQrPayload({ ...INPUT, accountNumber: 'COBA 0042' });

  expect(new QRPay(payload).consumer.bankNumber).toBe('COBA0042');
});
