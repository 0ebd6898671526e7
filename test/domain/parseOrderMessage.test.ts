import * as fc from 'fast-check';

import { parseOrderMessage } from '../../src/domain/orders/parseOrderMessage';
import chatMessages from '../fixtures/chat-messages.json';
import pastedMessages from '../fixtures/pasted-messages.json';
import cases from '../fixtures/text-input.json';

const LAN = { customerName: 'Đỗ Lan', phone: '0900000002', address: '5/12 Trần Phú, Đà Nẵng' };

test.each([...cases.parseOrderMessage, ...pastedMessages])(
  'parseOrderMessage reads the case $input',
  ({ input, expected }) => {
    expect(parseOrderMessage(input)).toEqual(expected);
  },
);

test.each(chatMessages)('parseOrderMessage reads the address of $input', ({ input, address }) => {
  expect(parseOrderMessage(input).address).toBe(address);
});

test.each([
  'Đỗ Lan - 0900.000.002 - 5/12 Trần Phú, Đà Nẵng',
  'Đỗ Lan, 0900000002, 5/12 Trần Phú, Đà Nẵng',
  'Đỗ Lan 0900000002 5/12 Trần Phú, Đà Nẵng',
  'Đỗ Lan, 5/12 Trần Phú, Đà Nẵng, 0900000002',
  '0900000002\r\n5/12 Trần Phú, Đà Nẵng\r\nĐỗ Lan',
  'HỌ TÊN: Đỗ Lan\nSỐ ĐIỆN THOẠI: (+84) 900 000 002\nĐỊA CHỈ: 5/12 Trần Phú, Đà Nẵng',
  'Người nhận:\nĐỗ Lan\nĐT:\n0900000002\nĐịa chỉ nhận hàng:\n5/12 Trần Phú, Đà Nẵng\nGhi chú: giao sáng',
  'ten Đỗ Lan sdt 0900000002 dc 5/12 Trần Phú, Đà Nẵng',
  'Shop ơi\nlấy 2 áo thun size M\nĐỗ Lan\n0900000002\n5/12 Trần Phú, Đà Nẵng\ncảm ơn',
  'Mình tên Đỗ Lan, số 0900000002, ship về 5/12 Trần Phú, Đà Nẵng nhé shop',
  'Tên: Đỗ Lan, sđt: 0900000002, đ/c: 5/12 Trần Phú, Đà Nẵng'.normalize('NFD'),
  'STK 0331234567 MB\nTên KH: Đỗ Lan\nSĐT: 0900000002\nĐịa chỉ người nhận: 5/12 Trần Phú, Đà Nẵng',
  'Người gửi: Shop A 0911111111\nNgười nhận: Đỗ Lan 0900000002\n5/12 Trần Phú, Đà Nẵng',
  '1 trà sữa ít đường\nĐỗ Lan\n0900000002\n5/12 Trần Phú, Đà Nẵng',
  '2 Trà Sữa\nĐỗ Lan\n0900000002\n5/12 Trần Phú, Đà Nẵng',
  'Đỗ Lan 5/12 Trần Phú, Đà Nẵng 0900000002',
  '0900000002 Đỗ Lan 5/12 Trần Phú, Đà Nẵng',
  '5/12 Trần Phú, Đà Nẵng, Đỗ Lan, 0900000002',
  '👤 Đỗ Lan\n📞 0900000002\n📍 5/12 Trần Phú, Đà Nẵng ❤️',
  '1. Đỗ Lan\n2. 0900000002\n3. 5/12 Trần Phú, Đà Nẵng',
  'Áo Thun Đen\nĐỗ Lan\n0900000002\n5/12 Trần Phú\nĐà Nẵng',
  'Đỗ Lan\n5/12 Trần Phú\n0900000002\nĐà Nẵng',
  'Đỗ Lan 0900000002 lấy 2 áo thun 5/12 Trần Phú, Đà Nẵng',
  'Đỗ Lan 0900000002 mình ở 5/12 Trần Phú, Đà Nẵng ạ',
  'Đỗ Lan 0900000002 đc 5/12 Trần Phú, Đà Nẵng',
  'Người gửi: Shop A 0911111111\n9 Lê Duẩn, quận 1, Hồ Chí Minh\nNgười nhận: Đỗ Lan 0900000002\n5/12 Trần Phú, Đà Nẵng',
  'Tên hàng: Áo thun\nNgười nhận: Đỗ Lan\nĐịa chỉ: 5/12 Trần Phú\nĐà Nẵng\n0900000002',
])('parseOrderMessage reads the spelling %j', (text) => {
  expect(parseOrderMessage(text)).toEqual(LAN);
});

test.each(['ship về Đà Nẵng bao nhiêu?', '2 áo thun 250.000', 'Hàng đẹp quá'])(
  'parseOrderMessage finds nothing in %j',
  (text) => {
    expect(parseOrderMessage(text)).toEqual({ customerName: null, phone: null, address: null });
  },
);

test('parseOrderMessage does not take the name Phương Quân for an address', () => {
  expect(parseOrderMessage('Phương Quân\n0900000002')).toEqual({
    customerName: 'Phương Quân',
    phone: '0900000002',
    address: null,
  });
});

test.each([
  ['Địa chỉ: Nguyễn Mai, 0900000001, 12 Lê Lợi, Q1', '12 Lê Lợi, Q1'],
  ['Đ/c: Cửa hàng điện thoại Minh Anh, 12 Lê Lợi', 'Cửa hàng điện thoại Minh Anh, 12 Lê Lợi'],
  ['Mai\n0900000001\nthôn Đông xã An Bình huyện Nam Sách', 'thôn Đông xã An Bình huyện Nam Sách'],
])('parseOrderMessage finds the address in %j', (text, expected) => {
  expect(parseOrderMessage(text).address).toBe(expected);
});

describe('under a name and a phone, parseOrderMessage', () => {
  const findAddress = (text) => parseOrderMessage(`Mai\n0900000001\n${text}`).address;

  test.each([
    '25 le loi go vap',
    '227 kim nguu',
    '50K Trần Phú, quận 5',
    '12, Lê Lợi, Bến Nghé',
    '12 Trần Quý Cáp Phường Vạn Thạnh',
    '5 Hàng Bún, Ba Đình',
    'Hợp Châu Tam Đảo',
    'thon dong xa an binh huyen nam sach',
    'ấp 3, thị trấn Chợ Gạo, Tiền Giang',
    'khóm 3, Cái Nước, Cà Mau',
    'xã Mường Toong, huyện Mường Nhé',
    'Tiệm bánh Hoa, 12 Lê Lợi, Q.1',
    'A12.05 chung cư Sunrise, p.Tân Hưng, q7',
    'số 05 ngõ 84 Kim Mã (cạnh trường mầm non)',
  ])('keeps all of %j', (address) => {
    expect(findAddress(address)).toBe(address);
  });

  test.each([
    ['12 le loi\nben nghe\nq1', '12 le loi, ben nghe, q1'],
    ['12 Lê Lợi\nBến Nghé', '12 Lê Lợi, Bến Nghé'],
    ['Vinhomes Central Park\n208 Nguyễn Hữu Cảnh', 'Vinhomes Central Park, 208 Nguyễn Hữu Cảnh'],
    ['25\nLê Lợi\nquận 5', '25, Lê Lợi, quận 5'],
    ['5\nLê Lợi\nquận 5', '5, Lê Lợi, quận 5'],
    ['Phòng 5\n12 Lê Lợi\nquận 5', 'Phòng 5, 12 Lê Lợi, quận 5'],
  ])('joins the lines of %j', (text, expected) => {
    expect(findAddress(text)).toBe(expected);
  });

  test.each([
    '12 Lê Lợi quận 1 2 áo thun',
    '12 Lê Lợi quận 1 áo thun trắng',
    '12 Lê Lợi quận 1 lấy cho mình mẫu này',
    '12 Lê Lợi quận 1. Giao giờ hành chính',
    '12 Lê Lợi quận 1 (gọi trước khi giao)',
    '12 Lê Lợi quận 1, 250k',
    '12 Lê Lợi quận 1\n2 hộp bánh pía Sóc Trăng',
    '12 Lê Lợi quận 1\nretinol obagi',
    '12 Lê Lợi quận 1\n2 Bông Tẩy Trang',
    '12 Lê Lợi quận 1\n10 móc khoá',
    '12 Lê Lợi quận 1 2 hop',
    '12 Lê Lợi quận 1\n1 quan den',
    '12 Lê Lợi quận 1\n1kg đường phèn',
    '2 retinol obagi\n12 Lê Lợi quận 1',
    'cho mình 1 cà phê Đắk Lắk, 12 Lê Lợi quận 1',
  ])('leaves the products and requests out of %j', (text) => {
    expect(findAddress(text)).toBe('12 Lê Lợi quận 1');
  });

  test.each([
    'Nem chua Thanh Hoá',
    '2 ao thun den',
    '2 quan jean',
    '3 Lê Lợi, Hải Châu được không shop?',
    'ca phe buon ma thuot 2 goi',
    '2 retinol obagi',
    'địa chỉ như cũ',
    'ship về Hà Nội mất mấy ngày?',
    '12 Lê Lợi, quận 1, Hồ Chí Minh\nhoặc\n5 Trần Phú, Hải Châu, Đà Nẵng',
  ])('finds no address in %j', (text) => {
    expect(findAddress(text)).toBeNull();
  });
});

test.each([
  ['Mai 090000001 5 Lê Lợi, quận 1', { phone: null, address: '5 Lê Lợi, quận 1' }],
  ['Mai, Kim Mã ngõ 84 0900000001', { phone: '0900000001', address: 'Kim Mã ngõ 84' }],
])(
  'parseOrderMessage does not take the house number in %j for part of a phone',
  (text, expected) => {
    expect(parseOrderMessage(text)).toMatchObject(expected);
  },
);

test.each([
  'nguyen thi phuong thao',
  'huyen trang',
  'Hoàng Mai',
  'Lê Trường Giang',
  'Trà My',
  'Cô 7',
  'Chị Mận',
  'Bảo Yến',
])('parseOrderMessage reads %j before a phone as a name', (customerName) => {
  expect(parseOrderMessage(`${customerName}\n0900000001`)).toEqual({
    customerName,
    phone: '0900000001',
    address: null,
  });
});

test('parseOrderMessage leaves the name empty when two lines could be it', () => {
  expect(parseOrderMessage('0900000001\nĐỗ Lan\nNguyễn Mai').customerName).toBeNull();
});

test('parseOrderMessage never throws', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({
      unit: fc.constantFrom('tên', 'đc', ':', ',', ' ', '\n', '0900000001', '12', 'Lê'),
    }),
  );
  fc.assert(
    fc.property(text, (input) => {
      expect(parseOrderMessage(input)).toHaveProperty('phone');
    }),
    { numRuns: 1_000 },
  );
});
