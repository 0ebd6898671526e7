import { parseBackup } from '../../src/domain/backup/parseBackup';
import { BACKUP_V1_TEXT, readBackup, runToEnd, writeBackup } from '../support/backups';
import { getErrorMessage } from '../support/errors';
import { createCustomer, createDebt, createLedger } from '../support/records';

const LEDGER = readBackup(BACKUP_V1_TEXT);
const TEXT = writeBackup(LEDGER);

function mutateText(mutateFile) {
  const file = JSON.parse(TEXT);
  mutateFile(file);
  return JSON.stringify(file);
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test("the file states each list's count and amount sum", () => {
  const ledger = createLedger({
    customers: [createCustomer()],
    entries: [createDebt({ amount: 500_000 }), createDebt({ amount: 20_000 })],
  });

  expect(JSON.parse(writeBackup(ledger)).totals.debtEntries).toEqual({
    count: 2,
    amountSum: 520_000,
  });
});

test.each([
  ['indentation', JSON.stringify(JSON.parse(TEXT), null, 2)],
  ['its keys in reverse order', JSON.stringify(JSON.parse(TEXT), reverseKeys)],
  ['its entries in reverse order', mutateText((file) => file.debtEntries.reverse())],
  [
    'escaped accents',
    TEXT.replace(
      /[^\n -~]/g,
      (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
  ],
  [
    'an empty collection left out',
    mutateText((file) => {
      delete file.payouts;
      delete file.totals.payouts;
    }),
  ],
])('a file with %s restores the same', (_name, text) => {
  expect(readBackup(text)).toStrictEqual(LEDGER);
});

test('a file that arrives one byte at a time restores the same', () => {
  const bytes = Buffer.from(TEXT);
  const chunks = [...bytes].map((byte) => Uint8Array.of(byte));

  expect(runToEnd(parseBackup({ byteCount: bytes.length, chunks })).ledger).toStrictEqual(LEDGER);
});

test.each([
  [
    'Khoản nợ, thu',
    'a changed digit of a debt',
    (file) => (file.debtEntries[0].amount += 8_000_000),
  ],
  ['Món trong đơn', 'a changed quantity', (file) => file.orderItems[0].quantity++],
  ['Đơn hàng', 'a changed shipping fee', (file) => file.orders[0].shippingFee++],
  ['Ước tính thuế', 'a removed list', (file) => delete file.taxEstimates],
  ['Khách', 'removed totals', (file) => delete file.totals],
])('the list "%s" fails its totals after %s', (label, _name, mutateFile) => {
  expect(getErrorMessage(() => readBackup(mutateText(mutateFile)))).toContain(
    `Phần “${label}” không khớp`,
  );
});

test.each([
  ['an unknown collection', (file) => (file.pets = [{ id: 'p1' }])],
  ['an unknown field', (file) => (file.customers[0].birthday = '1980-01-01')],
  ['an unknown field of an order item', (file) => (file.orderItems[0].weight = 5)],
  [
    'an unknown field of the bank account',
    (file) =>
      (file.settings.bankAccount = {
        bankBin: '970403',
        accountNumber: '0011012345678',
        holderName: 'LE THI BA',
        branch: 'Huế',
      }),
  ],
  ['an unknown field of a tax step', (file) => (file.taxEstimates[0].steps[0].article = '7')],
  ['an unknown setting', (file) => (file.settings.language = 'en')],
  [
    'a higher version after a record that this version cannot read',
    (file) => {
      file.debtEntries[0].type = 'refund';
      delete file.formatVersion;
      file.formatVersion = 3;
    },
  ],
])('a file with %s is refused as newer', (_name, mutateFile) => {
  expect(getErrorMessage(() => readBackup(mutateText(mutateFile)))).toContain(
    'bản Sổ Tiệm mới hơn',
  );
});

test('an entry that format 1 stored under a mistyped year restores', () => {
  const ledger = createLedger({
    customers: [createCustomer()],
    entries: [createDebt({ occurredAt: '0202-01-31T03:00:00.000Z' })],
  });

  expect(readBackup(writeBackup(ledger))).toEqual(ledger);
});

test.each(['a\ufeffb', 'a\n\ufeffb'])(
  'the note %j keeps its U+FEFF at any chunk boundary',
  (note) => {
    const ledger = createLedger({ customers: [createCustomer({ note })] });
    const bytes = Buffer.from(writeBackup(ledger));
    const chunks = [...bytes].map((byte) => Uint8Array.of(byte));

    expect(runToEnd(parseBackup({ byteCount: bytes.length, chunks })).ledger).toStrictEqual(ledger);
  },
);
