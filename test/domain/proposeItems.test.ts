import { proposeItems } from '../../src/domain/orders/messages/proposeItems';
import { splitOrderMessage } from '../../src/domain/orders/parseOrderMessage';
import { getProductCatalog } from '../../src/domain/orders/suggestions';
import { createOrder, createOrderItem } from '../support/records';

const PRODUCT_NAMES = [
  'Cà phê rang xay',
  'Mật ong 400 g',
  'Mật ong 1 kg',
  'Áo thun đen size L',
  'Áo thun trắng size L',
  'Phin nhôm',
  'Bún',
  'Móc khoá',
];
const CATALOG = getProductCatalog([
  createOrder({ items: PRODUCT_NAMES.map((productName) => createOrderItem({ productName })) }),
]);

/** An uncertain line ends with a question mark. */
function listProposals(text) {
  return proposeItems(splitOrderMessage(text).otherClauses, CATALOG).map(
    ({ quantity, productName, isCertain }) => `${quantity} ${productName}${isCertain ? '' : '?'}`,
  );
}

test.each([
  ['lấy 2 cà phê rang xay', ['2 Cà phê rang xay']],
  ['cho minh 3 goi ca phe nhe', ['3 Cà phê rang xay']],
  ['hai gói cà phê và phin nhôm', ['2 Cà phê rang xay', '1 Phin nhôm']],
  ['cà phê và 2 phin nhôm', ['1 Cà phê rang xay', '2 Phin nhôm']],
  ['cà phê 2 phin nhôm 3', ['2 Cà phê rang xay', '3 Phin nhôm']],
  ['Phin nhôm x2\nMật ong 400g × 3', ['2 Phin nhôm', '3 Mật ong 400 g']],
  ['mật ong 1kg 2 hũ', ['2 Mật ong 1 kg']],
  ['2 áo thun màu trắng size L', ['2 Áo thun trắng size L']],
  ['Sản phẩm: phin nhôm\nSố lượng: 4', ['4 Phin nhôm']],
  ['phin nhôm 45k', ['1 Phin nhôm']],
  ['phin nhôm 45.000', ['1 Phin nhôm']],
  ['Lan 0900000002 12 Lê Lợi quận 1 phin nhôm', ['1 Phin nhôm']],
  ['Lan 0900000002 12 Lê Lợi quận 1 lấy 2 móc khoá', ['2 Móc khoá']],
])('proposeItems reads %j', (text, expected) => {
  expect(listProposals(text)).toEqual(expected);
});

test.each([
  ['2 hũ mật ong', ['2 Mật ong 400 g?', '2 Mật ong 1 kg?']],
  ['1 cà phê hoà tan', ['1 Cà phê rang xay?']],
  ['2kg cà phê', ['2 Cà phê rang xay?']],
  ['2 phin nhôm\nà thôi 3 phin nhôm', ['3 Phin nhôm?']],
  ['không lấy phin nhôm nữa', ['1 Phin nhôm?']],
])('proposeItems is not certain of %j', (text, expected) => {
  expect(listProposals(text)).toEqual(expected);
});

test('proposeItems ignores a product name inside the address', () => {
  expect(listProposals('Lan\n0900000002\n5 Hàng Bún, Ba Đình')).toEqual([]);
});
