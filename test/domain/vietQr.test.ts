import { QRPay } from 'vietnam-qr-pay';

import { searchBanks } from '../../src/domain/debts/bank/banks';
import { createVietQrPayload } from '../../src/domain/debts/createVietQrPayload';
import cases from '../fixtures/text-input.json';

const [{ input: INPUT, expected: PAYLOAD }] = cases.createVietQrPayload;

test.each(cases.createVietQrPayload)(
  'createVietQrPayload encodes $input.amount',
  ({ input, expected }) => {
    expect(createVietQrPayload(input)).toBe(expected);
  },
);

test('createVietQrPayload drops separators from the account number and keeps leading zeros', () => {
  expect(createVietQrPayload({ ...INPUT, accountNumber: '0011 0123-45.678' })).toBe(PAYLOAD);
});

test('createVietQrPayload folds the purpose to at most 25 ASCII characters', () => {
  const payload = createVietQrPayload({
    ...INPUT,
    purpose: 'Đặng Thị Mai 🌸 trả nợ tháng mười hai',
  });

  expect(new QRPay(payload).additionalData.purpose).toBe('Dang Thi Mai tra no thang');
});

test.each([{ amount: 0 }, { amount: 1.5 }, { bankBin: '9704' }, { accountNumber: '12AB34' }])(
  'createVietQrPayload throws for %j',
  (overrides) => {
    expect(() => createVietQrPayload({ ...INPUT, ...overrides })).toThrow(RangeError);
  },
);

test.each(['vietcombank', 'VCB', 'ngoai thuong'])('searchBanks(%s) finds Vietcombank', (query) => {
  expect(searchBanks(query).map(({ bin }) => bin)).toContain('970436');
});
