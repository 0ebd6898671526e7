import * as fc from 'fast-check';

import { parsePaperDebts } from '../../src/domain/debts/parsePaperDebts';
import misreads from '../fixtures/pasted-debts.json';
import cases from '../fixtures/text-input.json';

function listAcceptedAmounts(text) {
  return parsePaperDebts(text).flatMap(({ amount }) => amount ?? []);
}

const MAI = { name: 'Chị Mai', phone: '0900000001', amount: 250_000 };

test.each(cases.parsePaperDebts)('parsePaperDebts reads the case $input', ({ input, expected }) => {
  expect(parsePaperDebts(input)).toMatchObject(expected);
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
  'Chị Mai-0900000001-250k',
  'Chị Mai: 0900000001 - còn nợ: 250.000 đồng.',
  '\ufeff☐ Chị Mai\u00a00900000001 => 250k',
  '| Tên | SĐT | Số tiền |\n|---|---|---|\n| Chị Mai | 0900000001 | 250.000 |',
  'Tên\tSĐT\tNợ\tTrả\nChị Mai\t0900000001\t250.000',
  'STT;Ngày;Khách hàng;Địa chỉ;SĐT;Tiền nợ\n1;05/10/2026;Chị Mai;12 Lê Lợi;0900000001;250.000',
  'Tên SĐT Số tiền\nChị Mai 0900000001 250k',
  'Tên\tSĐT khách\tNợ\tĐã trả\tCòn nợ\nChị Mai\t0900000001\t450.000\t200.000\t250.000',
  'Tên\tLiên lạc\tSố tiền\nChị Mai\t0900000001\t250.000',
  'Tên\tSĐT\tSố tiền\tTrạng thái\nChị Mai\t0900000001\t250k\tChưa trả',
  'Tên\tSĐT\tPhòng\tNợ\tĐã trả\nChị Mai\t0900000001\t204\t250k\tFALSE',
  'Tên\tSĐT\tNợ cũ\tMua thêm\tCòn lại\nChị Mai\t0900000001\t200k\t50k\t250k',
  'Khách nợ 2026\nChị Mai 0900000001 250k\nTỔNG SỐ TIỀN: 250.000',
])('parsePaperDebts reads the spelling %j', (text) => {
  expect(parsePaperDebts(text)).toMatchObject([MAI]);
});

test.each(misreads)('parsePaperDebts reads or flags $input', ({ input, allowedAmounts }) => {
  expect(allowedAmounts).toContainEqual(listAcceptedAmounts(input));
});

test.each(
  `Cô 7, Cô Ba, Chú Tư, Bà Năm, Anh Hai Lúa, Chị Trà, chi tra, Trà My, Chị Thu, chi thu, CHỊ THU,
  Thu, Thu Hà, Hoài Thu, Nguyễn Thị Thu, nguyen ngoc thu ha, Lê Thu Trang, Nguyen Thi Tra, Anh Dư,
  Dư Văn Nam, Anh Tống, Tong Van Nam, Anh Công, Anh Triệu, Triệu Vy, Kim Ngân, kim ngan, Cô 3 Ngân,
  Chị Trâm, bich tram, Út 5 Tý, anh thang, anh tien, minh tien, anh thieu, Thanh Toàn, Anh Hoàn,
  Lê Văn Hoàn, Anh Huy, Chị Nhàn, chi nhan, Anh Đông, Chị Xoan, Phòng 12, Chị Mai căn 1204,
  Anh Tú phòng A12, Chị Mai (bún bò), Mai con bà Tư, H'Hen Niê, Vợ anh Sáu, Chị Lan gần chợ,
  Chú Bảy xe ôm, Cô Tám bán cá, A. Tuấn, Công nợ chị Mai, Chị Hằng, Thu Hằng, Anh Nam, Tiến, Chị Thuỷ,
  Minh Nhan, Dong Van Nam, Cô ba, Lê Văn Hai, Chị Kim Thu, chi kim thu, NGUYEN KIM THU, Anh Minh Nhan,
  Chị Xuân Thu bán rau, Trần Thu Trà, Chị Loan thu ngân, Chị Hà trà sữa, Chị Hoa trọ 12, Cô Nở, Trang, Hoa`.split(
    /,\s*/,
  ),
)('parsePaperDebts accepts the name %s', (name) => {
  expect(parsePaperDebts(`${name} 250k`)).toMatchObject([{ name, amount: 250_000 }]);
});

test.each([
  ['Chị Mai 250', 'Chị Mai', 250],
  ['Cô 7 250 000', 'Cô 7', 250_000],
  ['Phòng 101 200 000', 'Phòng 101', 200_000],
  ['Lan Anh 2 500 000', 'Lan Anh', 2_500_000],
  ['Mai 250n', 'Mai', 250_000],
  ['Chị Mai mượn 500k', 'Chị Mai', 500_000],
  ['Cô Ba 350 gạo', 'Cô Ba', 350],
  ['Trang 50', 'Trang', 50],
  ['Thắng 50', 'Thắng', 50],
  ['Thắng 10', 'Thắng', 10],
  ['Quý 40', 'Quý', 40],
  ['Mai 1 234 567', 'Mai', 1_234_567],
  ['Anh Tống 1 triệu 2', 'Anh Tống', 1_200_000],
  ['MAI 1 TRIỆU RƯỠI', 'MAI', 1_500_000],
  ['Mai 1 triệu 200 ngàn', 'Mai', 1_200_000],
  ['chi mai con no 250k', 'chi mai', 250_000],
  ['Chị Thu nợ 250k', 'Chị Thu', 250_000],
  ['Hoài Thu nợ 250k', 'Hoài Thu', 250_000],
  ['Chị Mai mua thiếu 250k', 'Chị Mai', 250_000],
  ['Nợ 250k chị Thu', 'chị Thu', 250_000],
])('parsePaperDebts reads %j as the name %s and the amount %s', (text, name, amount) => {
  expect(parsePaperDebts(text)).toMatchObject([{ name, amount }]);
});

test.each(['Chị Mai 250k tiền gạo', 'Chị Mai nợ tiền gạo 250k', 'Chị Mai 250k (gạo)'])(
  'parsePaperDebts keeps the goods of %j as a note',
  (text) => {
    expect(parsePaperDebts(text)).toMatchObject([{ name: 'Chị Mai', note: 'gạo' }]);
  },
);

const FLAGGED_LINES = {
  payment: `CHỊ MAI TRẢ 250K; Chi Mai Tra 250k; lan anh tra 250k; anh van tra 250k; Chị Mai thu 250k;
    Chị Mai Thu 250k; Thu chị Mai 250k; thu tien Mai 250k; Đã thu Mai 250k; Mai thu thêm 50k;
    Mai ck 250k; mai chuyen khoan 250k; Mai cọc 100k; mai dua 200k; Mai dư 50k; Mai Dư 50k;
    Mai thừa 20k; Mai 250k xong; Mai 250k hết nợ; Mai 250k x; mai gui 200k; Mai ứng 200k;
    mai thanh toan 250k; Mai đã TT 250k; Mình nợ chị Mai 250k; Mai hoàn 50k; Mai bớt 50k;
    250k chị Mai trả; mai da nhan 50k; Mai âm 50k; Trả Mai 250k; tra mai 250k; mai nhan 50k roi;
    Mai góp 100k; chi mai dong 200k; Mai nhan 200k; Mai ko còn nợ 250k; Mai T.toán 250k; Mai lãi 20k;
    Chị Kim thu 250k; Chị Mai giả 100k; Chị Mai bắn 100k; Mai tm 100k; mai thu lai 50k; Nợ anh Tú 100k;
    Thiếu lại anh Tú 20k; Vay anh Tú 5tr; Tui nợ cô Ba 20k; Còn thiếu cô Ba 20k; Cô Ba cho mượn 500k;
    Mua của cô Ba 200k; Cô Ba c/k 50k; Cô Ba gữi 50k; Cô Ba tính tiền 50k`,
  extraNumber: `Mai 250k 100k; Mai 12/10 50k; Mai 1tr 2 bao gạo; Mai 2 thùng bia 250k; Mai 2x350k;
    Mai 2 trăm 50 nghìn; Mai hai trăm 50; Mai triệu 2; Mai 2 trăm; Mai 3 củ; Mai 250 rưỡi;
    mai 1 trieu hai; Mai 1 triệu 50; Huy sn 1990; Mai 900000001 250k; Sen 120 150 200; Sen 120 500;
    Phong 120 50; Mai khoảng 250k; Mai tháng 10; mai thang 10; Mai 0900000001 0900000002 250k;
    Lan 09000001 12,500; Lan 090000001 1 triệu 2; Mai 5kg; Mai 200-300k; Chị Mai hai 50k;
    Chi Mai tram 50; Thứ 2; Thang 10; Trang 2; Mùng 5; Anh Tú bia 333; Mai 250k mỗi người;
    Lan và Hoa mỗi người 50k; Cô Ba 10 trứng; Cô Ba nợ 2 phở`,
  sign: 'Mai -50k; Mai: - 50k; Mai −50k; Mai +50k; -250k Mai; Mai 250-; Mai (250.000); Mai 0900000001 -50k',
  unclearAmount:
    'Mai 12,5; Mai 1.25.000; Mai 090000001; Mai 912.345.678; Sen 120,150,200; Mai 2026; Mai 1tr50',
  unknownText: 'Mai 250k ✓; ✅ Mai 250k; Mai 250k?; Mai 50k Kim; Mai 20 đô; Mai 10%',
  noAmount: 'Cô 7; Anh Huy; Phòng 250; Thu Hằng; Chị Hoa trọ 12; Chị Hoa chung cư 1204',
  noName: '300k; Nợ cũ 300k; Còn lại 300k; gạo 200k; Tiền dầu ăn 50k',
  total: 'Tổng kho Minh 250k; Tổng cộng 2 người 300k; Cong 300k; TẤT CẢ: 999k',
};

test.each(
  Object.entries(FLAGGED_LINES).flatMap(([fault, lines]) =>
    lines.split(/;\s+/).map((line) => [line, fault]),
  ),
)('parsePaperDebts flags %j as %s and returns the line', (line, fault) => {
  expect(parsePaperDebts(line)).toMatchObject([{ amount: null, fault, line }]);
});

test.each([
  'Tên\tĐã trả\nMai\t200k',
  'Tên\tSố tiền đã trả\nMai\t200k',
  'ten,no,tra\nMai,500,200',
  'Tên\tSố tiền\tĐã thu\nMai\t500k\tx',
  'Tên\tSố tiền\tTình trạng\nMai\t500k\tTra roi',
  'Tên\tSố tiền\tGhi chú\nMai\t500k\tthu',
  'Tên\tSố tiền\tGhi chú\nMai\t500k\tcòn 200',
  'Tên\tNợ cũ\tNợ mới\nMai\t500k\t200k',
  'Tên\tNợ\tTrả\tCòn nợ\nMai\t500k\t500k\t0',
  'Tên\tSố tiền\nMai\t-500.000',
  'Tên\tSố tiền\nMai\thai trăm',
  'Tên\tSố tiền\nMai (đã trả)\t500k',
  'Tên\tSố tiền\nMai\tchắc 250k',
  'Hằng nợ 2020',
  'Tên Nợ Trả\nMai 200',
  'Đã trả:\nMai 200k',
  'Danh sách khách đã trả\nTên\tSố tiền\nMai\t200k',
  'Mai 200k\nđã trả',
  'ĐÃ TRẢ\nNgày 12/3\nMai 200k',
  'Thu:\nMai 200k',
  'Khách đã chuyển khoản:\nMai 200k',
  'Những người trả rồi\nMai 200k',
  'Nợ mối hàng\nMai 200k',
  'Đơn vị: trăm nghìn\nMai 2',
  'Tên\tSố tiền (USD)\nMai\t200',
  'Tên\tTiền thừa\nMai\t200k',
  'Tên\tTiền đã đóng\nMai\t200k',
  'Tên\tSố tiền\tXong\nMai\t200k\tcó',
  'Đơn vị: nghìn đồng\nMai 250.000',
  `Mai ${'a'.repeat(600)} 250k`,
])('parsePaperDebts flags the one row of %j', (text) => {
  expect(parsePaperDebts(text)).toMatchObject([{ amount: null }]);
});

test.each([
  ['ĐVT: 1.000đ\nMai 250\nTư 1tr2\nLan 12,5', [250_000, 1_200_000, 12_500]],
  ['SO NO THANG 10 (nghin dong)\nMai 250\nTư 15.000', [250_000, 15_000_000]],
  ['Sổ nợ, tính bằng ngàn\nMai 2020', [2_020_000]],
  ['Tên\tSố tiền (k)\nMai\t250', [250_000]],
  ['Tên;Nợ (x1000)\nMai;1250', [1_250_000]],
  ['Đơn vị tính: triệu đồng\nMai 1,5', [1_500_000]],
  ['Mai 250\n(đơn vị: nghìn)', [250_000]],
  ['Sổ nợ ghi tắt nghìn\nMai 250', [250_000]],
  ['ĐVT: nghìn\nĐơn vị: Tạp hoá Cô Ba\nMai 250', [250_000]],
  ['Tên\tĐơn giá (k)\tThành tiền\nMai\t25\t50.000', [50_000]],
  ['Đơn vị: đồng\nMai 250.000', [250_000]],
])('parsePaperDebts applies the unit that %j states', (text, amounts) => {
  expect(parsePaperDebts(text).map(({ amount }) => amount)).toEqual(amounts);
});

test.each([
  'An 100k\nBình 200k\nTỔNG NỢ: 300k',
  'An 100k\nBình 200k\ntat ca 300k',
  'An 100k\nCộng 100k\nBình 200k\nCộng 200k\nTổng cộng 300k',
  'Tổng 300k\nAn 100k\nBình 200k',
  'STT\tTên\tSố tiền\n1\tAn\t100k\n2\tBình\t200k\nTổng\t\t300k',
  'Nợ tháng 10\nAn 100k\nTháng 11/2026\nBình 200k',
  'Chưa trả:\nAn 100k\n-----\nBình 200k',
  '1 An 100k\n2 Bình 200k',
  'Tên\tSố tiền\nAn\t100k\nSố tiền\tTên\n200k\tBình',
])('parsePaperDebts finds only the two customers of %j', (text) => {
  expect(parsePaperDebts(text)).toMatchObject([
    { name: 'An', amount: 100_000 },
    { name: 'Bình', amount: 200_000 },
  ]);
});

test.each([
  ['Chị Mai 250k\ntrả 100k', 'payment'],
  ['Chị Mai 250k\n12/3 đã chuyển khoản 100k', 'payment'],
  ['Chị Mai\n- gạo 200k\n- dầu ăn 50k', 'severalLines'],
])('parsePaperDebts joins the lines of %j into one flagged row', (line, fault) => {
  expect(parsePaperDebts(line)).toMatchObject([{ name: 'Chị Mai', amount: null, fault, line }]);
});

test.each(['Trả Tú 100k', '✅ tú 100k', '12/3 Tú 100k', '300k'])(
  'parsePaperDebts keeps the row above the flagged line %j',
  (line) => {
    expect(listAcceptedAmounts(`Chị Mai 250k\n${line}`)).toEqual([250_000]);
  },
);

test('a heading about debts ends the section of payments', () => {
  expect(listAcceptedAmounts('Đã trả:\nAn 100k\nCòn nợ:\nBình 200k')).toEqual([200_000]);
});

test('an accepted row has no number besides its amount and its phone', () => {
  const AMOUNTS = { '250k': 250_000, '1tr2': 1_200_000, '1.200': 1_200, 35: 35, '80.000đ': 80_000 };
  const nonAmounts = ['12/10', '2x', '090000001', '3 trăm', 'hai triệu', 'rưỡi', '-40', '5kg'];
  const otherParts = ['nợ', 'tiền gạo', 'Lan', '0900000001', ':', '-'];
  const parts = fc.array(fc.constantFrom(...Object.keys(AMOUNTS), ...nonAmounts, ...otherParts), {
    maxLength: 4,
  });
  let acceptedCount = 0;

  fc.assert(
    fc.property(parts, fc.constantFrom(' ', ', ', '\t'), (lineParts, separator) => {
      const [{ amount }] = parsePaperDebts(['Chị Mai', ...lineParts].join(separator));
      if (amount === null) return;
      acceptedCount++;
      const numbers = lineParts.filter((part) => !otherParts.includes(part));
      expect(numbers.map((part) => AMOUNTS[part])).toEqual([amount]);
    }),
    { numRuns: 3_000 },
  );

  expect(acceptedCount).toBeGreaterThan(100);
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
