import { mergeRecipient } from '../../src/domain/orders/recipient';

const MAI = { customerName: 'Mai', phone: '0900 000 001', address: '12 Lê Lợi' };
const NOTHING = { customerName: null, phone: null, address: null };
const REPEATED = { ...MAI, isFromMessage: false };

test.each([
  [{ customerName: 'Lan' }, { customerName: 'Lan', phone: '', address: '' }],
  [{ phone: '0900000002' }, { customerName: '', phone: '0900 000 002', address: '' }],
  [
    { customerName: 'Mai', phone: '0900000002' },
    { customerName: 'Mai', phone: '0900 000 002', address: '' },
  ],
])("mergeRecipient drops the previous recipient's fields for %j", (next, expected) => {
  expect(mergeRecipient(MAI, REPEATED, { ...NOTHING, ...next })).toEqual(expected);
});

test('mergeRecipient keeps the address of the same phone', () => {
  const next = { ...NOTHING, customerName: 'Chị Mai', phone: '0900000001' };

  expect(mergeRecipient(MAI, REPEATED, next).address).toBe('12 Lê Lợi');
});

test('mergeRecipient keeps the person when only an address arrives', () => {
  expect(mergeRecipient(MAI, REPEATED, { ...NOTHING, address: '5 Trần Phú' })).toEqual({
    ...MAI,
    address: '5 Trần Phú',
  });
});

test('mergeRecipient keeps an address that the owner typed', () => {
  const values = { ...MAI, address: '5 Trần Phú' };

  expect(mergeRecipient(values, REPEATED, { ...NOTHING, customerName: 'Lan' }).address).toBe(
    '5 Trần Phú',
  );
});

test('mergeRecipient joins details that arrive in two messages', () => {
  const values = { ...MAI, phone: '' };
  const next = { ...NOTHING, phone: '0900000001' };

  expect(mergeRecipient(values, { ...values, isFromMessage: true }, next)).toEqual(MAI);
});
