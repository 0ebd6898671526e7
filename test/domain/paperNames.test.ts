import { parsePaperDebts } from '../../src/domain/debts/parsePaperDebts';

test.each([
  'Chị Mai xì 200k',
  'Chị Mai chung 200k',
  'Chị Mai thanh 200k',
  'Chị Mai ting ting 200k',
  'Chị Mai (sòng) 200k',
  'Chị Mai gán nợ 200k',
  'Mai nạp: 200k',
  'chi hoa nap 200k',
  'CHỊ MAI XÌ 200K',
  'Chị Mai tiền xì 200k',
  'Xì chị Mai 200k',
  '200k chị Mai xì',
])('parsePaperDebts flags the unknown word of %j', (line) => {
  expect(parsePaperDebts(line)).toMatchObject([{ amount: null, fault: 'unknownText', line }]);
});

test.each([
  'Anh Tư Rô',
  'Hùng râu',
  'Chị Lan hàng xóm',
  'Cô Ba bán hột vịt lộn',
  'Anh Tèo thợ hồ',
  'Chú Năm bảo vệ',
  'chú năm bảo vệ',
  'Quán cô Sáu',
  'Tiệm uốn tóc',
  'Cô bán xôi',
  'Công ty ABC',
  'Tạ Anh Tuấn',
  'Lê Xuân Hoàn',
  'Anh Tuấn em chị Mai',
  'nguyễn thị thuỳ dương',
  'TRAN QUOC KHANH',
])('parsePaperDebts accepts the name %s', (name) => {
  expect(parsePaperDebts(`${name} 250k`)).toMatchObject([{ name, amount: 250_000 }]);
});

test.each(['Tư rô\t250k', 'Tư rô;250.000', 'Tư rô 0900000001 250k', 'Tên,Số tiền\nTư rô,250000'])(
  'parsePaperDebts accepts any name that a cell or a phone ends, as in %j',
  (text) => {
    expect(parsePaperDebts(text)).toMatchObject([{ name: 'Tư rô', amount: 250_000 }]);
  },
);

test('a row with an unknown word keeps its whole name, so only its amount is typed again', () => {
  expect(parsePaperDebts('Tư rô 250k')).toMatchObject([{ name: 'Tư rô', amount: null }]);
});
