import * as fc from 'fast-check';

import { ledgerArbitrary } from '../../dev/data/ledgerArbitrary';
import { isBackupReminderDue } from '../../src/domain/backup/backupReminder';
import { estimateBackupBytes } from '../../src/domain/backup/estimateBackupBytes';
import { getBackupFileName } from '../../src/domain/backup/serializeBackup';
import { getCustomerBalance } from '../../src/domain/debts/balance';
import { getDebtOverview } from '../../src/domain/debts/overview';
import { listAllEntries } from '../../src/domain/ledger/ledger';
import { calculateOrderTotals } from '../../src/domain/orders/totals';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { BACKUP_V1_TEXT, mutateBackup, readBackup, writeBackup } from '../support/backups';
import { getErrorMessage } from '../support/errors';
import { createCustomer, createDebt, createLedger, NOW } from '../support/records';

describe('the frozen version 1 backup', () => {
  const ledger = readBackup(BACKUP_V1_TEXT);

  test('has 300.000 ₫ owed in total', () => {
    expect(getDebtOverview(ledger).totalOutstanding).toBe(300_000);
  });

  test('has one customer who overpaid by 5.000 ₫', () => {
    expect(getCustomerBalance(ledger, 'c2')).toBe(-5_000);
  });

  test('continues with order number 43', () => {
    expect(ledger.settings.nextOrderNumber).toBe(43);
  });

  test('gives its estimate the defaults of the fields beyond the spec', () => {
    expect(ledger.taxEstimates[0]).toMatchObject({
      annualRevenue: 120_000_000,
      pitReduction: 0,
      withheldTax: 0,
    });
  });

  test.each([
    ['a byte-order mark', `\ufeff${BACKUP_V1_TEXT}`],
    ['CRLF line ends', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(BACKUP_V1_TEXT), null, '\t')],
    ['an unknown field', mutateBackup((file) => (file.customers[0].color = 'red'))],
    [
      'an instant with an offset',
      mutateBackup((file) => (file.debtEntries[1].occurredAt = '2027-01-03T06:30:00+07:00')),
    ],
    [
      'a counter below its highest code',
      mutateBackup((file) => (file.settings.nextOrderNumber = 1)),
    ],
  ])('restores the same with %s', (_name, text) => {
    expect(readBackup(text)).toStrictEqual(ledger);
  });
});

test('any ledger survives backup and restore unchanged', () => {
  fc.assert(
    fc.property(ledgerArbitrary, (ledger) => {
      expect(readBackup(writeBackup(ledger))).toStrictEqual(ledger);
    }),
  );
});

test('a ledger of several chunks survives backup and restore', () => {
  const ledger = createLedger({
    customers: [createCustomer()],
    entries: Array.from({ length: 2_501 }, () => createDebt()),
  });

  expect(readBackup(writeBackup(ledger))).toEqual(ledger);
});

test('a backup made while the clock was ahead restores', () => {
  const ledger = createLedger({
    customers: [createCustomer()],
    entries: [createDebt({ occurredAt: '2099-01-01T00:00:00.000Z' })],
  });

  expect(readBackup(writeBackup(ledger))).toEqual(ledger);
});

test('estimateBackupBytes is never below the size of the backup', () => {
  fc.assert(
    fc.property(ledgerArbitrary, (ledger) => {
      expect(estimateBackupBytes(ledger)).toBeGreaterThanOrEqual(
        Buffer.byteLength(writeBackup(ledger)),
      );
    }),
  );
});

test('the file name carries the date in Vietnam', () => {
  expect(getBackupFileName('2027-01-09T23:30:00.000Z')).toBe(
    'so-tiem-sao-luu-2027-01-10-06h30.json',
  );
});

test.each([
  ['', 'Tệp không có nội dung.'],
  ['{"app":', 'Tệp bị hỏng, bị thiếu một phần hoặc không phải tệp sao lưu.'],
  ['null', 'Tệp này không phải do Sổ Tiệm tạo.'],
])('the text "%s" is refused with: %s', (text, message) => {
  expect(getErrorMessage(() => readBackup(text))).toBe(message);
});

test.each([
  ['Tệp này do bản Sổ Tiệm mới hơn tạo.', (file) => (file.formatVersion = 2)],
  ['Tệp thiếu phiên bản hoặc ngày sao lưu.', (file) => delete file.exportedAt],
  ['Phần cài đặt trong tệp bị thiếu hoặc sai.', (file) => (file.settings.theme = 'blue')],
  ['Tệp thiếu danh sách đơn hàng.', (file) => delete file.orders],
  ['Khách thứ 2 bị hỏng.', (file) => (file.customers[1] = null)],
  ['Khoản thứ 1 thiếu hoặc sai mục “amount”.', (file) => (file.debtEntries[0].amount = '500000')],
  ['Khoản thứ 2 thiếu hoặc sai mục “amount”.', (file) => (file.debtEntries[1].amount = 0)],
  [
    'Khoản thứ 1 thiếu hoặc sai mục “occurredAt”.',
    (file) => (file.debtEntries[0].occurredAt = '2027-02-30T00:00:00.000Z'),
  ],
  ['Khoản thứ 2 bị lặp lại.', (file) => (file.debtEntries[1].id = 'e1')],
  ['Khoản thứ 3 thuộc về một khách không có trong tệp.', (file) => file.customers.pop()],
  [
    'Khoản thứ 3 thuộc về một đơn không có trong tệp.',
    (file) => (file.debtEntries[2].orderId = 'o9'),
  ],
  ['Khoản thứ 2 gắn sai với một đơn hàng.', (file) => (file.debtEntries[1].orderId = 'o1')],
  [
    'Khoản thứ 6 gắn sai với một đơn hàng.',
    (file) =>
      file.debtEntries.push(
        ...['e5', 'e6'].map((id) => ({ ...file.debtEntries[2], id, orderId: 'o1' })),
      ),
  ],
  [
    'Khoản thứ 1 là bớt nợ nhưng lại làm tăng nợ.',
    (file) => (file.debtEntries[0].isWriteOff = true),
  ],
  [
    'Đơn thứ 2 trùng mã với một đơn khác.',
    (file) => file.orders.push({ ...file.orders[0], id: 'o2' }),
  ],
  ['Món thứ 1 thuộc về một đơn không có trong tệp.', (file) => (file.orderItems[0].orderId = 'o9')],
  ['Đơn thứ 1 không có món nào.', (file) => (file.orderItems = [])],
  [
    'Đơn thứ 1 vượt giới hạn về số món hoặc số tiền.',
    (file) => (file.orderItems[0].unitPrice = 10_000_000_000),
  ],
  ['Đơn thứ 1 có tiền trả trước lớn hơn tổng đơn.', (file) => (file.orders[0].prepaid = 380_001)],
  [
    'Đơn thứ 1 có ngày hoàn thành không khớp với trạng thái.',
    (file) => (file.orders[0].completedAt = null),
  ],
])('a damaged backup is refused with: %s', (message, mutate) => {
  expect(getErrorMessage(() => readBackup(mutateBackup(mutate)))).toContain(message);
});

describe('a damaged backup is refused or satisfies every rule', () => {
  function expectValidLedger(ledger) {
    for (const entry of listAllEntries(ledger)) {
      expect(ledger.customers.has(entry.customerId)).toBe(true);
      expect(Number.isInteger(entry.amount) && entry.amount >= 1 && entry.amount <= 1e10).toBe(
        true,
      );
    }
    for (const order of ledger.orders) {
      expect(order.items.length).toBeGreaterThan(0);
      expect(order.prepaid).toBeLessThanOrEqual(calculateOrderTotals(order).total);
      expect(order.completedAt !== null).toBe(order.status === 'completed');
      expect(Number(order.code.slice(2))).toBeLessThan(ledger.settings.nextOrderNumber);
    }
    expect(readBackup(writeBackup(ledger))).toEqual(ledger);
  }

  function checkBackup(text) {
    let ledger;
    try {
      ledger = readBackup(text);
    } catch (error) {
      expect(error).toBeInstanceOf(UserFacingError);
      return;
    }
    expectValidLedger(ledger);
  }

  function listFields(value) {
    if (typeof value !== 'object' || value === null) return [];
    return Object.keys(value).flatMap((key) => [[value, key], ...listFields(value[key])]);
  }

  test('after truncation', () => {
    fc.assert(
      fc.property(fc.nat(BACKUP_V1_TEXT.length), (length) =>
        checkBackup(BACKUP_V1_TEXT.slice(0, length)),
      ),
    );
  });

  test('after any one value is replaced', () => {
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom(undefined, 0, -1, 1.5, 1e15, 'c2', 'o1', 'pending', NOW),
    );
    fc.assert(
      fc.property(fc.nat(), value, (fieldNumber, replacement) => {
        checkBackup(
          mutateBackup((file) => {
            const fields = listFields(file);
            const [parent, key] = fields[fieldNumber % fields.length];
            parent[key] = replacement;
          }),
        );
      }),
      { numRuns: 2_000 },
    );
  });
});

describe('isBackupReminderDue on 2027-01-20 for a customer added on 2027-01-05', () => {
  test.each([
    ['no backup', {}, true],
    ['a backup from before the change', { lastBackupAt: '2027-01-04T03:00:00.000Z' }, true],
    ['an old backup with no change since', { lastBackupAt: '2027-01-06T03:00:00.000Z' }, false],
    ['a dismissal 6 days ago', { backupReminderDismissedAt: '2027-01-14T03:00:00.000Z' }, false],
    ['a dismissal 7 days ago', { backupReminderDismissedAt: '2027-01-13T03:00:00.000Z' }, true],
    [
      'a backup dated by a clock that was ahead',
      { lastBackupAt: '2099-01-01T03:00:00.000Z' },
      true,
    ],
  ])('with %s', (_name, settings, expected) => {
    expect(
      isBackupReminderDue(createLedger({ customers: [createCustomer()], settings }), '2027-01-20'),
    ).toBe(expected);
  });
});

test('isBackupReminderDue is false in the first week of use', () => {
  expect(isBackupReminderDue(createLedger({ customers: [createCustomer()] }), '2027-01-11')).toBe(
    false,
  );
});
