import { read, utils } from '@e965/xlsx';

import { writeSpreadsheet } from '../../src/files/writeSpreadsheet';
import { createDebtBook } from '../../src/formatters/createDebtBook';
import { createCustomer, createDebt, createLedger, createPayment } from '../support/records';

const LEDGER = createLedger({
  customers: [
    createCustomer({ dueDay: '2027-01-15' }),
    createCustomer({ id: 'ba', name: 'Cô Ba', phone: null }),
  ],
  entries: [
    createDebt(),
    createPayment({ customerId: 'ba', amount: 20_000, occurredAt: '2026-12-01T01:00:00.000Z' }),
  ],
});

async function readSheet(name) {
  const bytes = await writeSpreadsheet(createDebtBook(LEDGER, '2027-01-10'));
  return read(bytes).Sheets[name];
}

async function readRows(name) {
  return utils.sheet_to_json(await readSheet(name), { header: 1 });
}

test('overpayments have their own column, so each column adds up to its total', async () => {
  expect((await readRows('Khách')).slice(1).map((row) => row.slice(2, 4))).toEqual([
    ['Còn nợ', 'Khách trả dư'],
    [500_000, 0],
    [0, 20_000],
    [500_000, 20_000],
  ]);
});

test("an entry has its customer's phone as text", async () => {
  expect((await readRows('Các khoản'))[1].slice(0, 2)).toEqual(['Nguyễn Thị Mai', '0900000001']);
});

test.each([
  ['Khách', 'C1', '10/01/2027'],
  ['Khách', 'E3', '15/01/2027'],
  ['Các khoản', 'C2', '05/01/2027 10:00'],
])('%s!%s is a date cell that shows %s', async (sheetName, address, text) => {
  expect((await readSheet(sheetName))[address]).toMatchObject({ t: 'n', w: text });
});

test('a back-dated entry has no time, because the owner picked none', async () => {
  expect((await readSheet('Các khoản')).C3).toMatchObject({ t: 'n', w: '01/12/2026' });
});
