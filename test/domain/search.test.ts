import { createSearchKey, createSearchMatcher, foldText } from '../../src/domain/search';
import cases from '../fixtures/text-input.json';

test.each(cases.foldText)('foldText($input) returns $expected', ({ input, expected }) => {
  expect(foldText(input)).toBe(expected);
});

test.each([
  ['dang', 'Đặng'],
  ['thuy', 'Thuỷ'],
  ['thuy', 'Thủy'],
  ['ca phe', 'Cà phê'],
  ['MAI nguyễn', 'Nguyễn Thị Mai'],
  ['1.5', 'Nước suối 1.5 lít'],
  ['', 'Đặng'],
])('the query "%s" matches the text %s', (query, text) => {
  expect(createSearchMatcher(query)(createSearchKey([text]))).toBe(true);
});

test.each([
  ['0900000001', '+84 900 000 001'],
  ['+84 900', '0900000001'],
  ['0900 000', '0900000001'],
])('the query "%s" matches the phone %s', (query, phone) => {
  expect(createSearchMatcher(query)(createSearchKey(['Mai'], phone))).toBe(true);
});

test('a query does not match a key that lacks one of its words', () => {
  expect(createSearchMatcher('mai tran')(createSearchKey(['Nguyễn Thị Mai']))).toBe(false);
});
