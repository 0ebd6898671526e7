import * as fc from 'fast-check';

import { MAX_AMOUNT, MAX_QUANTITY } from '../../src/domain/limits';
import { Decimal, multiplyAmount } from '../../src/domain/money';

test('multiplyAmount equals decimal.js for any price and quantity', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), fc.nat(MAX_QUANTITY), (amount, factor) => {
      expect(String(multiplyAmount(amount, factor))).toBe(
        new Decimal(amount).times(factor).toFixed(),
      );
    }),
  );
});

test('multiplyAmount throws past the safe integers', () => {
  expect(() => multiplyAmount(Number.MAX_SAFE_INTEGER, 2)).toThrow(RangeError);
});
