import {
  canReceiveMessages,
  createSmsUrl,
  createZaloUrl,
} from '../../src/domain/debts/reminders/messageLinks';

test.each([
  [false, 'sms:0900000001?body=A%26B%3F%0A%23'],
  [true, 'sms:0900000001&body=A%26B%3F%0A%23'],
])('createSmsUrl with isIos %s keeps the body as text', (isIos, expected) => {
  expect(createSmsUrl('0900000001', 'A&B?\n#', isIos)).toBe(expected);
});

test('createZaloUrl holds only digits after the host', () => {
  expect(createZaloUrl('+1 202/../555 0100')).toBe('https://zalo.me/12025550100');
});

test('canReceiveMessages is false for a landline', () => {
  expect(canReceiveMessages('02830000001')).toBe(false);
});
