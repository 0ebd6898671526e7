import * as fc from 'fast-check';

import {
  applyKeypadKey,
  createExpression,
  evaluateExpression,
  formatExpression,
  isFactorMissing,
} from '../../src/domain/amountExpression';

const typeKeys = (keys, initialAmount = 0) =>
  keys.split(' ').reduce(applyKeypadKey, createExpression(initialAmount));

test.each([
  ['digits form an amount', '4 5 000', 45_000],
  ['+ adds', '2 6 000 + 4 000', 30_000],
  ['× multiplies', '3 × 1 2 000', 36_000],
  ['× binds before +', '5 000 + 3 × 1 2 000 + 2 × 5 0 0', 42_000],
  ['a trailing + adds nothing', '5 000 +', 5_000],
  ['a second operator replaces the first', '5 000 + × 2', 10_000],
  ['an operator without an operand is ignored', '× + 7', 7],
  ['a leading zero is ignored', '5 × 000 2', 10],
  ['backspace removes one digit of 000', '5 000 backspace', 500],
  ['backspace removes an operator', '5 + backspace 2', 52],
  ['clear removes every term', '5 + 2 clear', 0],
])('%s', (_, keys, expected) => {
  expect(evaluateExpression(typeKeys(keys))).toBe(expected);
});

test.each([
  ['the first digit replaces it', '4', 4],
  ['the second digit appends', '4 000', 4_000],
  ['000 replaces it', '000', 0],
  ['an operator keeps it', '+ 4 000', 504_000],
  ['backspace edits it', 'backspace 4', 500_004],
])('with 500.000 prefilled, %s', (_, keys, expected) => {
  expect(evaluateExpression(typeKeys(keys, 500_000))).toBe(expected);
});

test.each([
  ['5 000 + 3 ×', true],
  ['5 000 + 3 × 0', true],
  ['5 000 + 3 × 2', false],
  ['5 000 +', false],
])('isFactorMissing after "%s" is %s', (keys, expected) => {
  expect(isFactorMissing(typeKeys(keys))).toBe(expected);
});

test.each([
  ['a digit', '1 0 000 000 000 0', '10000000000'],
  ['a sum', '1 0 000 000 000 + 1', '10000000000+'],
  ['a product', '9 000 000 000 × 1 000', '9000000000×1'],
])('%s above the amount limit is refused', (_, keys, text) => {
  expect(typeKeys(keys)).toMatchObject({ text, isKeyRefused: true });
});

test('formatExpression groups thousands', () => {
  expect(formatExpression(typeKeys('3 × 1 2 000'))).toBe('3 × 12.000');
});

test('formatExpression spaces a trailing operator', () => {
  expect(formatExpression(typeKeys('3 × 1 2 000 +'))).toBe('3 × 12.000 +');
});

test('formatExpression returns null for a single operand', () => {
  expect(formatExpression(typeKeys('1 2 000'))).toBeNull();
});

test('any keys give an integer between 0 and the amount limit', () => {
  const key = fc.constantFrom('0', '1', '9', '000', '+', '×', 'backspace');

  fc.assert(
    fc.property(fc.array(key, { minLength: 1, maxLength: 40, size: 'max' }), (keys) => {
      const amount = evaluateExpression(typeKeys(keys.join(' ')));
      return Number.isInteger(amount) && amount >= 0 && amount <= 10_000_000_000;
    }),
  );
});
