import { formatPhone, isValidPhone, normalizePhone } from '../../src/domain/phone';
import cases from '../fixtures/text-input.json';

test.each([
  ...cases.normalizePhone,
  { input: '84900000001', expected: '0900000001' },
  { input: '(+84) 0900-000-001', expected: '0900000001' },
  { input: '0084 900 000 001', expected: '0900000001' },
])('normalizePhone($input) returns $expected', ({ input, expected }) => {
  expect(normalizePhone(input)).toBe(expected);
});

test.each([
  ['0900 000 001', true],
  ['\u202a+84 90 000 00 01\u202c', true],
  ['0900', false],
  ['0900000001 nhà', false],
])('isValidPhone(%s) returns %s', (text, expected) => {
  expect(isValidPhone(text)).toBe(expected);
});

test.each([
  ['0900000001', '0900 000 001'],
  ['02830000001', '028 3000 0001'],
  ['+12025550100', '+12025550100'],
])('formatPhone(%s) returns %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
