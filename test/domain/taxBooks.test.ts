import { read } from '@e965/xlsx';

import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { writeSpreadsheet } from '../../src/files/writeSpreadsheet';
import { createCashBookSheet } from '../../src/formatters/createCashBookSheet';
import {
  addExpense,
  addSale,
  createBooks,
  MILLION,
  typeAmount,
  typeRevenue,
} from '../support/cashRecords';
import { createCustomer, createDebt, createLedger, createSale } from '../support/records';

/** Returns the rows between the column headings and the signature block. */
function getBody({ rows }) {
  return rows.slice(10, -4);
}

describe('an exempt household', () => {
  const occurredAt = '2026-11-05T03:00:00.000Z';
  const records = createLedger({
    customers: [createCustomer()],
    entries: [createDebt({ amount: 20, occurredAt }), createDebt({ amount: 30, occurredAt })],
    orders: [
      createSale(1_000, '2026-10-01T03:00:00.000Z', { customerName: '=1+1' }),
      createSale(9, '2026-09-30T16:59:00.000Z'),
    ],
    settings: { areCreditSalesInCounterTotals: false },
  });
  const ledger = addExpense(addSale(records, '2026-12-31', 300, { span: 'day' }), '2026-12-31', 70);

  async function readCell(address) {
    const workbook = read(await writeSpreadsheet(createBooks(ledger, 'Q4')), { cellNF: true });
    return workbook.Sheets['S1a-HKD'][address];
  }

  test('has a row for each order, sale and day of credit sales in the period', () => {
    expect(getBody(createBooks(ledger, 'Q4')[0])).toEqual([
      [{ day: '2026-10-01' }, '=1+1 - DH0001 · Facebook', 1_000],
      [{ day: '2026-11-05' }, 'Bán thiếu - 2 khoản trong sổ nợ', 50],
      [{ day: '2026-12-31' }, 'Bán tại quầy - Cả ngày', 300],
      ['', 'Tổng cộng', 1_350],
    ]);
  });

  test('has date cells', async () => {
    expect(await readCell('A11')).toMatchObject({ t: 'n', v: 46_296, z: 'dd/mm/yyyy' });
  });

  test('holds a customer named =1+1 as text and not as a formula', async () => {
    const { t: type, f: formula } = await readCell('B11');

    expect({ type, formula }).toEqual({ type: 's', formula: undefined });
  });

  test("exports a month of the cash book with the screen's totals", () => {
    expect(
      createCashBookSheet(ledger, { firstMonth: '2026-12', monthCount: 1 }).rows.slice(1),
    ).toEqual([
      [{ day: '2026-12-31' }, 'Bán tại quầy - Cả ngày', 300],
      [{ day: '2026-12-31' }, 'Nhập hàng, nguyên liệu - Có chứng từ', '', 70],
      ['', 'Tổng cộng', 300, 70],
      ['', 'Thu trừ chi', 230],
    ]);
  });
});

test('the revenue method gets S2a with its taxes', () => {
  const [book] = createBooks(addSale(EMPTY_LEDGER, '2026-05-01', 1_300 * MILLION), 'year');

  expect([book.name, ...getBody(book).map((row) => row.slice(2))]).toEqual([
    'S2a-HKD',
    ['1. Ngành nghề: Phân phối, cung cấp hàng hoá'],
    ['Bán tại quầy', 1_300_000_000],
    ['Tổng cộng (1)', 1_300_000_000],
    ['Thuế GTGT', 13_000_000],
    ['Thuế TNCN', 1_500_000],
    ['Giảm thuế TNCN', -450_000],
    ['Tổng số thuế GTGT phải nộp', 13_000_000],
    ['Tổng số thuế TNCN phải nộp', 1_050_000],
  ]);
});

describe('the income method', () => {
  const sales = addSale(
    createLedger({ settings: { taxMethod: 'income' } }),
    '2026-05-01',
    1_300 * MILLION,
  );
  const wages = addExpense(sales, '2026-05-02', 1_200 * MILLION, { category: 'wages' });
  const ledger = addExpense(wages, '2026-05-03', 5, { hasVoucher: false });

  function getS2cAmounts(bookLedger) {
    return Object.fromEntries(
      getBody(createBooks(bookLedger, 'year')[1]).map((row) => row.slice(2)),
    );
  }

  test('gets S2b and S2c', () => {
    expect(createBooks(ledger, 'year').map(({ name }) => name)).toEqual(['S2b-HKD', 'S2c-HKD']);
  });

  test('deducts the expenses with a voucher in S2c', () => {
    expect(getS2cAmounts(ledger)).toMatchObject({
      '1. Doanh thu bán hàng hóa, dịch vụ': 1_300_000_000,
      '2. Chi phí hợp lý': 1_200_000_000,
      'a) Chi phí nguyên liệu, vật liệu, hàng hóa': 0,
      'b) Chi phí tiền lương, tiền công': 1_200_000_000,
      '3. Chênh lệch': 100_000_000,
      '4. Tổng số thuế TNCN phải nộp': 10_500_000,
    });
  });

  test('totals typed costs in S2c', () => {
    const typedLedger = typeAmount(ledger, { name: 'typedCosts', period: 'year' }, 1_250 * MILLION);

    expect(getS2cAmounts(typedLedger)).toMatchObject({
      '2. Chi phí hợp lý': 1_250_000_000,
      'Điều chỉnh theo chi phí tự nhập': 50_000_000,
    });
  });
});

test('typed revenue has a row for each typed quarter and for the rest, and none for records', () => {
  const ledger = typeRevenue(addSale(EMPTY_LEDGER, '2026-05-01', 9), { year: 500, Q1: 100 });

  expect(getBody(createBooks(ledger, 'year')[0])).toEqual([
    [{ day: '2026-03-31' }, 'Doanh thu quý 1 2026 (tự nhập)', 100_000_000],
    [{ day: '2026-12-31' }, 'Doanh thu còn lại của cả năm 2026 (tự nhập)', 400_000_000],
    ['', 'Tổng cộng', 500_000_000],
  ]);
});

test('a household that was above the threshold last year gets S2a from January', () => {
  const ledger = addSale(EMPTY_LEDGER, '2026-05-01', 1_300 * MILLION);

  expect(createBooks(ledger, 'year', 2027).map(({ name }) => name)).toEqual(['S2a-HKD']);
});

test('a book whose tax depends on a forecast says so', () => {
  const [book] = createBooks(typeRevenue(EMPTY_LEDGER, { Q1: 400 }), 'Q1');

  expect(getBody(book).at(-1)[2]).toMatch(/theo dự báo doanh thu cả năm 1\.600\.000\.000/);
});
