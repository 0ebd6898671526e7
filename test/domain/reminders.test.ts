import {
  canReceiveMessages,
  createSmsUrl,
  createZaloUrl,
} from '../../src/domain/debts/reminders/messageLinks';
import {
  countCustomersToRemind,
  listCustomersToRemind,
} from '../../src/domain/debts/reminders/reminderList';
import {
  deriveTemplate,
  fillTemplate,
  findTemplateError,
} from '../../src/domain/debts/reminders/template';
import { createCustomer, createDebt, createLedger, createPayment } from '../support/records';

const TODAY = '2027-01-10';

function getNoon(day) {
  return `${day}T05:00:00.000Z`;
}

function createLedgerWithDebtor(debtDay, customerFields = {}, otherEntries = []) {
  return createLedger({
    customers: [createCustomer(customerFields)],
    entries: [createDebt({ occurredAt: getNoon(debtDay) }), ...otherEntries],
  });
}

describe('listCustomersToRemind', () => {
  test.each([
    ['due today', '2027-01-09', { dueDay: TODAY }, 1],
    ['overdue', '2027-01-01', { dueDay: '2027-01-05' }, 1],
    ['silent for 30 days', '2026-12-11', {}, 1],
    ['silent for 29 days', '2026-12-12', {}, 0],
    ['silent, with a promise for tomorrow', '2026-01-01', { dueDay: '2027-01-11' }, 0],
  ])('of a debtor who is %s', (_description, debtDay, customerFields, length) => {
    const ledger = createLedgerWithDebtor(debtDay, customerFields);

    expect(listCustomersToRemind(ledger, TODAY)).toHaveLength(length);
  });

  test('leaves out a customer who has paid', () => {
    const payment = createPayment({ amount: 500_000, occurredAt: getNoon('2026-02-01') });
    const ledger = createLedgerWithDebtor('2026-01-01', { dueDay: '2026-03-01' }, [payment]);

    expect(listCustomersToRemind(ledger, TODAY)).toEqual([]);
  });
});

test.each([
  ['6 days ago', { lastRemindedAt: getNoon('2027-01-04') }, 0],
  ['7 days ago', { lastRemindedAt: getNoon('2027-01-03') }, 1],
  ['before the promised day', { lastRemindedAt: getNoon('2027-01-09'), dueDay: TODAY }, 1],
  ['on the promised day', { lastRemindedAt: getNoon(TODAY), dueDay: TODAY }, 0],
])('countCustomersToRemind of a debtor reminded %s', (_description, customerFields, expected) => {
  const ledger = createLedgerWithDebtor('2026-01-01', customerFields);

  expect(countCustomersToRemind(ledger, TODAY)).toBe(expected);
});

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

describe('a template', () => {
  const values = { 'tên khách': 'Chị Ba (bún)', 'số tiền': '500.000 ₫', 'tên tiệm': 'Tiệm Út' };
  const source = { template: '{tên khách} thiếu {số tiền}', values, customerName: 'Chị Ba (bún)' };

  test('is filled whatever the accents and the case of a placeholder', () => {
    expect(fillTemplate('{So Tien}', values)).toBe('500.000 ₫');
  });

  test('does not fill a placeholder inside a value', () => {
    expect(fillTemplate('{a}', { a: '{b} $&', b: 'x' })).toBe('{b} $&');
  });

  test.each([
    ['that is blank', ' ', 'collection.reminder.errors.blank'],
    ['with an unknown placeholder', 'Chào {ai}', 'collection.reminder.errors.placeholder'],
    ['of 1,001 characters', 'a'.repeat(1_001), 'common.validation.tooLong'],
  ])('%s is refused', (_name, template, key) => {
    expect(findTemplateError(template, values)).toMatchObject({ key });
  });

  test('is derived from an edited message', () => {
    expect(deriveTemplate('Chị Ba (bún) ơi, gửi Tiệm Út 500.000 ₫ trước 15/1 nha', source)).toBe(
      '{tên khách} ơi, gửi {tên tiệm} {số tiền} trước 15/1 nha',
    );
  });

  test.each([
    'Ba ơi, còn 500.000 ₫ nha',
    'Còn 500k nha',
    'Còn 1.500.000 ₫',
    'Còn 500000',
    'Còn 500 nha',
  ])('is not derived from %j, which is about one customer', (message) => {
    expect(deriveTemplate(message, source)).toBeNull();
  });
});
