import * as fc from 'fast-check';

import { estimateBackupBytes } from '../../src/domain/backup/estimateBackupBytes';
import { getBackupFileName } from '../../src/domain/backup/serializeBackup';
import { getCustomerBalance } from '../../src/domain/debts/balance';
import { findCustomer } from '../../src/domain/debts/lookup';
import { getDebtOverview } from '../../src/domain/debts/overview';
import { listRecords } from '../../src/domain/ledger/records';
import { listOrders } from '../../src/domain/orders/lookup';
import { calculateOrderTotals } from '../../src/domain/orders/totals';
import { listTaxEstimates } from '../../src/domain/tax/savedEstimates';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { BACKUP_V1_TEXT, mutateBackup, readBackup, writeBackup } from '../support/backups';
import { getErrorMessage } from '../support/errors';
import { ledgerArbitrary } from '../support/ledgerArbitrary';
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
    expect(listTaxEstimates(ledger)[0]).toMatchObject({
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
  ['Tệp này do bản Sổ Tiệm mới hơn tạo.', (file) => (file.formatVersion = 3)],
  ['Tệp thiếu phiên bản hoặc ngày sao lưu.', (file) => delete file.exportedAt],
  ['Phần cài đặt trong tệp bị thiếu hoặc sai.', (file) => delete file.settings],
  [
    'Phần cài đặt trong tệp không hợp lệ. Thiếu hoặc sai mục “Giao diện”.',
    (file) => (file.settings.theme = 'blue'),
  ],
  ['Tệp thiếu phần “Đơn hàng”.', (file) => delete file.orders],
  ['Khách thứ 2 không hợp lệ. Nội dung bị hỏng.', (file) => (file.customers[1] = null)],
  [
    'Khoản thứ 1 không hợp lệ. Thiếu hoặc sai mục “số tiền”.',
    (file) => (file.debtEntries[0].amount = '500000'),
  ],
  [
    'Khoản thứ 2 không hợp lệ. Thiếu hoặc sai mục “số tiền”.',
    (file) => (file.debtEntries[1].amount = 0),
  ],
  [
    'Khoản thứ 1 không hợp lệ. Thiếu hoặc sai mục “ngày ghi”.',
    (file) => (file.debtEntries[0].occurredAt = '2027-02-30T00:00:00.000Z'),
  ],
  ['Khoản thứ 2 không hợp lệ. Mục này bị lặp lại.', (file) => (file.debtEntries[1].id = 'e1')],
  [
    'Khoản thứ 3 không hợp lệ. Mục này thuộc về một mục không có trong phần “Khách”.',
    (file) => file.customers.pop(),
  ],
  [
    'Khoản thứ 3 không hợp lệ. Mục này thuộc về một mục không có trong phần “Đơn hàng”.',
    (file) => (file.debtEntries[2].orderId = 'o9'),
  ],
  [
    'Khoản thứ 2 không hợp lệ. Khoản này gắn sai với một đơn hàng.',
    (file) => (file.debtEntries[1].orderId = 'o1'),
  ],
  [
    'Khoản thứ 6 không hợp lệ. Mục này trùng mã với một mục khác.',
    (file) =>
      file.debtEntries.push(
        ...['e5', 'e6'].map((id) => ({ ...file.debtEntries[2], id, orderId: 'o1' })),
      ),
  ],
  [
    'Khoản thứ 1 không hợp lệ. Khoản bớt nợ lại làm tăng nợ.',
    (file) => (file.debtEntries[0].isWriteOff = true),
  ],
  [
    'Đơn thứ 2 không hợp lệ. Mục này trùng mã với một mục khác.',
    (file) => file.orders.push({ ...file.orders[0], id: 'o2' }),
  ],
  [
    'Món thứ 1 không hợp lệ. Mục này thuộc về một mục không có trong phần “Đơn hàng”.',
    (file) => (file.orderItems[0].orderId = 'o9'),
  ],
  ['Đơn thứ 1 không hợp lệ. Đơn cần có ít nhất một món.', (file) => (file.orderItems = [])],
  [
    'Đơn thứ 1 không hợp lệ. Tổng đơn tối đa là 10.000.000.000 ₫.',
    (file) => (file.orderItems[0].unitPrice = 10_000_000_000),
  ],
  [
    'Đơn thứ 1 không hợp lệ. Trả trước không được lớn hơn tổng đơn 380.000 ₫.',
    (file) => (file.orders[0].prepaid = 380_001),
  ],
  [
    'Đơn thứ 1 không hợp lệ. Ngày hoàn thành không khớp với trạng thái.',
    (file) => (file.orders[0].completedAt = null),
  ],
])('a damaged backup is refused with: %s', (message, mutateFile) => {
  expect(getErrorMessage(() => readBackup(mutateBackup(mutateFile)))).toContain(message);
});

describe('a damaged backup is refused or satisfies every rule', () => {
  function expectValidLedger(ledger) {
    for (const entry of listRecords(ledger.debtEntries)) {
      expect(findCustomer(ledger, entry.customerId)).toBeDefined();
      expect(Number.isInteger(entry.amount) && entry.amount >= 1 && entry.amount <= 1e10).toBe(
        true,
      );
    }
    for (const order of listOrders(ledger.orders)) {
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
