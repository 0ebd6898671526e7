import * as fc from 'fast-check';

import {
  addAmounts,
  Decimal,
  formatMoney,
  parseAmount,
  roundAmount,
  sumAmounts,
} from '../../src/domain/money';
import cases from '../fixtures/text-input.json';

test.each(cases.formatMoney)('formatMoney($input) returns $expected', ({ input, expected }) => {
  expect(formatMoney(input)).toBe(expected);
});

test('formatMoney puts a minus sign before a negative amount', () => {
  expect(formatMoney(-5_000)).toBe('−5.000\u00a0₫');
});

test.each(cases.parseAmount)('parseAmount($input) returns $expected', ({ input, expected }) => {
  expect(parseAmount(input)).toBe(expected);
});

test.each([
  ['250.000đ', 250_000],
  ['250000 VNĐ', 250_000],
  ['250.000 đồng', 250_000],
  ['1\u00a0250\u00a0000', 1_250_000],
  ['150000.00', 150_000],
  ['1.250.000,00', 1_250_000],
  ['50 K', 50_000],
  ['1.200k', 1_200_000],
  ['2k5', 2_500],
  ['30 ngàn', 30_000],
  ['1.5tr', 1_500_000],
  ['1 triệu 2', 1_200_000],
  ['1tr50k', 1_050_000],
  ['2 triệu rưỡi', 2_500_000],
  ['1,2 tỷ', 1_200_000_000],
])('parseAmount reads the spelling %s as %d', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['250.00', '1.25.000', '1.250,000', '1.200tr', '1,5tr2', '1k2tr', '1e6', '0.500', 'k'])(
  'parseAmount returns null for the ambiguous text %s',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test('parseAmount reads back any formatted amount', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (amount) => {
      expect(parseAmount(formatMoney(amount))).toBe(amount);
    }),
  );
});

test('sumAmounts equals the decimal.js sum', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1e10, max: 1e10 })), (amounts) => {
      expect(sumAmounts(amounts, (amount) => amount)).toBe(Decimal.sum(0, ...amounts).toNumber());
    }),
  );
});

test('addAmounts throws when the sum is not a safe integer', () => {
  expect(() => addAmounts(Number.MAX_SAFE_INTEGER, 1)).toThrow(RangeError);
});

test.each([
  ['0.5', 1],
  ['2.5', 3],
  ['2.49', 2],
])('roundAmount rounds %s half-up to %d', (value, expected) => {
  expect(roundAmount(new Decimal(value))).toBe(expected);
});
