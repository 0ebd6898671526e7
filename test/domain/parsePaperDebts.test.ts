import * as fc from 'fast-check';

import { parsePaperDebts } from '../../src/domain/debts/parsePaperDebts';
import cases from '../fixtures/text-input.json';

const MAI = { name: 'Chị Mai', phone: '0900000001', amount: 250_000 };

test.each(cases.parsePaperDebts)('parsePaperDebts reads the case $input', ({ input, expected }) => {
  expect(parsePaperDebts(input)).toEqual(expected);
});

test.each([
  'Chị Mai, 0900000001, 250.000',
  'Chị Mai,0900000001,250000',
  'Chị Mai;0900.000.001;250.000 ₫',
  'Chị Mai | +84 900 000 001 | 250 nghìn',
  '- Chị Mai (0900000001) nợ 250K',
  '12) Chị Mai - 0900 000 001 - 250 000đ',
  '1\tChị Mai\t0900000001\t250,000',
  'Chị Mai 250k sđt 0900000001',
  'Chị Mai 250k 0900000001',
  '0900000001 Chị Mai 250k',
  '250k Chị Mai 0900000001',
  '"Chị Mai","0900000001","250,000"',
  'Chị Mai 0900000001 250k'.normalize('NFD'),
  'SỔ NỢ THÁNG 12\n\nChị Mai 0900000001 250k\nTổng cộng: 250k',
  'Tạp hoá Cô Ba 2026\nSTT\tSố tiền\tHọ và tên\tĐiện thoại\tGhi chú\n1\t250000\tChị Mai\t900000001\tgạo',
  'TÊN,SĐT,SỐ TIỀN\nChị Mai,0900000001,"250,000"\n,,',
  'Tên SĐT Số tiền\nChị Mai 0900000001 250k',
])('parsePaperDebts reads the spelling %j', (text) => {
  expect(parsePaperDebts(text)).toEqual([MAI]);
});

test.each([
  ['Chị Mai 250', 'Chị Mai', 250],
  ['Cô 7 250k', 'Cô 7', 250_000],
  ['Cô 7 250 000', 'Cô 7', 250_000],
  ['Cô 7', 'Cô 7', null],
  ['Phòng 12 250k', 'Phòng 12', 250_000],
  ['Anh Tống 1 triệu 2', 'Anh Tống', 1_200_000],
  ['Mai 50k Kim', 'Mai Kim', 50_000],
  ['Mai 12/10 50k', 'Mai 12/10', 50_000],
  ['Mai 250k + 100k', 'Mai 250k + 100k', null],
  ['Mai 250k 100k', 'Mai 250k 100k', null],
  ['Mai 12,5', 'Mai 12,5', null],
  ['Mai 1.25.000', 'Mai 1.25.000', null],
  ['Mai -50k', 'Mai -50k', null],
  ['Mai 090000001', 'Mai 090000001', null],
  ['Mai 900000001', 'Mai 900000001', null],
  ['Mai 900000001 250k', 'Mai 900000001 250k', null],
  ['Tên\tSố tiền\nMai\thai trăm', 'Mai hai trăm', null],
])('parsePaperDebts reads %j as the name %s and the amount %s', (text, name, amount) => {
  expect(parsePaperDebts(text)).toEqual([{ name, phone: null, amount }]);
});

test('parsePaperDebts never throws', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'019.,k tr\t\n-Tên') }),
  );
  fc.assert(
    fc.property(text, (input) => {
      expect(parsePaperDebts(input)).toBeInstanceOf(Array);
    }),
    { numRuns: 1_000 },
  );
});
