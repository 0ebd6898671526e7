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
  'Tên\tSĐT khách\tNợ\tĐã trả\tCòn nợ\nChị Mai\t0900000001\t450.000\t200.000\t250.000',
  'Tên\tLiên lạc\tSố tiền\nChị Mai\t0900000001\t250.000',
  'Khách nợ 2026\nChị Mai 0900000001 250k\nTỔNG SỐ TIỀN: 250.000',
])('parsePaperDebts reads the spelling %j', (text) => {
  expect(parsePaperDebts(text)).toEqual([MAI]);
});

test.each([
  ['Chị Mai 250', 'Chị Mai', 250],
  ['Cô 7 250k', 'Cô 7', 250_000],
  ['Cô 7 250 000', 'Cô 7', 250_000],
  ['Cô 7', 'Cô 7', null],
  ['Công nợ chị Mai 30', 'Công nợ chị Mai', 30],
  ['Mai 1 234 567', 'Mai', 1_234_567],
  ['Phòng 12 250k', 'Phòng 12', 250_000],
  ['Anh Tống 1 triệu 2', 'Anh Tống', 1_200_000],
  ['Mai 50k Kim', 'Mai Kim', 50_000],
  ['Mai 12/10 50k', 'Mai 12/10', 50_000],
  ['Mai 250k + 100k', 'Mai 250k + 100k', null],
  ['Mai 250k 100k', 'Mai 250k 100k', null],
  ['Mai 1tr 2 bao gạo', 'Mai 2 bao gạo', 1_000_000],
  ['Mai 250k 2 thùng bia', 'Mai 2 thùng bia', 250_000],
  ['Mai phòng 12 250', 'Mai phòng 12', 250],
  ['Út 5 Tý 200k', 'Út 5 Tý', 200_000],
  ['Công nợ chị Mai 250k', 'Công nợ chị Mai', 250_000],
  ['Tổng kho Minh 250k', 'Tổng kho Minh 250000', null],
  ['Tên\tSố tiền\tĐã trả\nMai\t500k\t200k', 'Mai 500k 200k', null],
  ...[
    'Mai 2 trăm 50 nghìn',
    'Mai 250 + 100k',
    'Huy sn 1990 250',
    'Mai 912.345.678',
    'Mai dư 50k',
    'Mai 250k đã trả',
  ].map((text) => [text, text, null]),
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

test('parsePaperDebts keeps a customer named like a total whose debt equals the other rows', () => {
  expect(parsePaperDebts('Mai 250k\nTổng kho Minh 250k')[1]).toEqual({
    name: 'Tổng kho Minh 250000',
    phone: null,
    amount: null,
  });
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
