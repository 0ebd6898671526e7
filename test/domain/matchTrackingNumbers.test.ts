import { matchTrackingNumbers } from '../../src/domain/orders/matchTrackingNumbers';
import { getErrorMessage } from '../support/errors';
import { createOrder } from '../support/records';

const ORDERS = [
  createOrder({ id: 'mai' }),
  createOrder({ id: 'binh', code: 'DH0002', customerName: 'Trần Bình', phone: '0900000002' }),
];

function matchNumbers(text, typedNumbers = {}) {
  return Object.fromEntries(matchTrackingNumbers(text, ORDERS, typedNumbers).trackingNumbers);
}

test.each([
  'S100200301\nS100200302',
  'Mã vận đơn\r\n\r\n1. S100200301\r\n2. S100200302\r\n',
  'S100200301, S100200302',
  'DH0002 S100200302\ndh0001: S100200301',
  'S100200302\t0900 000 002\t150.000\nS100200301\t+84900000001\t150000',
  'Tran Binh - S100200302\nNguyễn Thị Mai S100200301',
  'Mã đơn;Ngày;Mã vận đơn\n"DH0002";2027-01-10;S100200302\n"DH0001";10/01/2027;S100200301',
])('matchTrackingNumbers reads %j', (text) => {
  expect(matchNumbers(text)).toEqual({ mai: 'S100200301', binh: 'S100200302' });
});

test.each(['GYKPTBVN', '841234567890', 'S1.MB2.A3.1234567'])(
  'matchTrackingNumbers reads the number %s beside a phone and a COD',
  (number) => {
    expect(matchNumbers(`DH0001\tNGUYEN THI MAI\t0900000001\t150000\t${number}`)).toEqual({
      mai: number,
    });
  },
);

test('matchTrackingNumbers gives a short list to the orders that have no number', () => {
  expect(matchNumbers('S100200302', { mai: 'S100200301' })).toEqual({ binh: 'S100200302' });
});

test('matchTrackingNumbers refuses a bare list of another length', () => {
  expect(getErrorMessage(() => matchNumbers('S100200301'))).toMatch(/^Có 1 mã cho 2 đơn/);
});

test('matchTrackingNumbers does not choose between two numbers for one order', () => {
  const text = 'DH0001 S100200301\nDH0001 S100200303\nDH0002 S100200302';

  expect(matchTrackingNumbers(text, ORDERS, {}).unmatchedLines).toEqual([
    'DH0001 S100200301',
    'DH0001 S100200303',
  ]);
});

test.each(['', 'chưa có mã', 'DH0001 8.41235E+11'])(
  'matchTrackingNumbers finds no number in %j',
  (text) => {
    expect(getErrorMessage(() => matchNumbers(text))).toMatch(/^Không thấy mã vận đơn/);
  },
);
