import * as fc from 'fast-check';

import { parseOrderMessage } from '../../src/domain/orders/parseOrderMessage';
import cases from '../fixtures/text-input.json';

const LAN = { customerName: 'Đỗ Lan', phone: '0900000002', address: '5/12 Trần Phú, Đà Nẵng' };

test.each(cases.parseOrderMessage)(
  'parseOrderMessage reads the case $input',
  ({ input, expected }) => {
    expect(parseOrderMessage(input)).toEqual(expected);
  },
);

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

test('parseOrderMessage leaves the name empty when two lines could be it', () => {
  expect(parseOrderMessage('Áo Thun Đen\nNguyễn Mai\n0900000001').customerName).toBeNull();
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
