import { createCashMonth, filterCashDays, listMonthTotals } from '../../src/domain/cash/cashBook';
import { deleteCashEntry, saveSale } from '../../src/domain/cash/cashCommands';
import { getCashEntries } from '../../src/domain/cash/lookup';
import { findSaleOverlap } from '../../src/domain/cash/saleOverlap';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { readBackup, writeBackup } from '../support/backups';
import { addExpense, addSale, findEntryId } from '../support/cashRecords';
import { getErrorMessage } from '../support/errors';
import {
  createCustomer,
  createDebt,
  createLedger,
  createOrder,
  createPayment,
  createSale,
  runCommand,
} from '../support/records';

function getRevenue(ledger, month = '2026-12') {
  return createCashMonth(ledger, month).revenue;
}

describe.each([
  ['a sale', addSale],
  ['an expense', addExpense],
])('%s', (_name, addEntry) => {
  test.each([
    ['2027-01-11', 1_000, 'Không chọn được ngày trong tương lai'],
    ['2027-01-10', 0, 'Số tiền phải lớn hơn 0'],
    ['2027-01-10', 10_000_000_001, 'Số tiền tối đa'],
  ])('on %s of %d is refused', (day, amount, expected) => {
    expect(getErrorMessage(() => addEntry(EMPTY_LEDGER, day, amount))).toContain(expected);
  });

  test('without a day is dated today', () => {
    expect(getCashEntries(addEntry(EMPTY_LEDGER, null, 1_000), '2027-01')).toMatchObject([
      { day: '2027-01-10' },
    ]);
  });

  test('edited into another month leaves its old month', () => {
    const ledger = addEntry(EMPTY_LEDGER, '2026-12-31', 1_000);

    const editedLedger = addEntry(ledger, '2027-01-01', 2_000, {
      entryId: findEntryId(ledger, 1_000),
    });

    expect([...editedLedger.cashEntries.keys()]).toEqual(['2027-01']);
  });
});

test.each([
  ['2026-12-03', '2026-12-31'],
  ['2027-01-03', '2027-01-10'],
])("a month's total entered for %s is dated %s", (day, expected) => {
  const ledger = addSale(EMPTY_LEDGER, day, 1_000, { span: 'month' });

  expect(getCashEntries(ledger, day.slice(0, 7))).toMatchObject([{ day: expected }]);
});

describe("a month's total of 100 over days of 5 and 7", () => {
  const days = addSale(addSale(EMPTY_LEDGER, '2026-12-01', 5), '2026-12-02', 7, { span: 'day' });
  const ledger = addSale(days, '2026-12-31', 100, { span: 'month', includesParts: true });
  const totalId = findEntryId(ledger, 100);

  test('overlaps their sum', () => {
    expect(
      findSaleOverlap(days, { day: '2026-12-31', amount: 100, span: 'month' }).partsAmount,
    ).toBe(12);
  });

  test('counts 100 when it includes them', () => {
    expect(getRevenue(ledger)).toBe(100);
  });

  test('counts 112 when it does not', () => {
    expect(getRevenue(addSale(days, '2026-12-31', 100, { span: 'month' }))).toBe(112);
  });

  test('still counts 100 after an included day is corrected', () => {
    expect(getRevenue(addSale(ledger, '2026-12-01', 9, { entryId: findEntryId(ledger, 5) }))).toBe(
      100,
    );
  });

  test('still counts 100 after an included day is deleted', () => {
    expect(getRevenue(runCommand(ledger, deleteCashEntry, findEntryId(ledger, 5)))).toBe(100);
  });

  test('counts an included day in its new month only, after it is moved there', () => {
    const movedLedger = addSale(ledger, '2026-11-30', 5, { entryId: findEntryId(ledger, 5) });

    expect([getRevenue(movedLedger, '2026-11'), getRevenue(movedLedger)]).toEqual([5, 100]);
  });

  test('releases the days when it is moved to another month', () => {
    const movedLedger = addSale(ledger, '2026-11-30', 100, { span: 'month', entryId: totalId });

    expect([getRevenue(movedLedger, '2026-11'), getRevenue(movedLedger)]).toEqual([100, 12]);
  });

  test('keeps including the days when its amount is corrected', () => {
    expect(
      getRevenue(addSale(ledger, '2026-12-31', 120, { span: 'month', entryId: totalId })),
    ).toBe(120);
  });

  test('leaves the days when it is deleted', () => {
    expect(getRevenue(runCommand(ledger, deleteCashEntry, totalId))).toBe(12);
  });

  test('is replaced by a lower total that includes everything', () => {
    expect(
      getRevenue(addSale(ledger, '2026-12-31', 90, { span: 'month', includesParts: true })),
    ).toBe(90);
  });

  test('is offered as the total that may contain a later entry for that month', () => {
    expect(
      findSaleOverlap(ledger, { day: '2026-12-20', amount: 3, span: 'single' }).totals,
    ).toMatchObject([{ id: totalId }]);
  });

  test('absorbs a later entry that it contains', () => {
    expect(getRevenue(addSale(ledger, '2026-12-20', 3, { totalId }))).toBe(100);
  });

  test("absorbs a later sale inside an included day's total", () => {
    expect(getRevenue(addSale(ledger, '2026-12-02', 3, { totalId: findEntryId(ledger, 7) }))).toBe(
      100,
    );
  });

  test('refuses to contain more than its amount', () => {
    expect(getErrorMessage(() => addSale(ledger, '2026-12-20', 89, { totalId }))).toMatch(
      /Số tổng 100\s₫ nhỏ hơn các khoản nằm trong đó \(101\s₫\)/,
    );
  });

  test('survives a backup', () => {
    expect(readBackup(writeBackup(ledger))).toStrictEqual(ledger);
  });
});

test("a running month's total does not overlap the days after it", () => {
  const ledger = addSale(EMPTY_LEDGER, '2027-01-10', 100, { span: 'month' });

  expect(findSaleOverlap(ledger, { day: '2027-01-11', amount: 3, span: 'day' }).totals).toEqual([]);
});

describe('January with orders, debts, a sale and an expense', () => {
  function createJanuary(areCreditSalesInCounterTotals) {
    const order = createSale(1_000, '2026-12-31T17:00:00.000Z', {
      createdAt: '2026-10-01T03:00:00.000Z',
    });
    const ledger = createLedger({
      customers: [createCustomer()],
      orders: [
        order,
        createSale(7, '2026-12-31T16:59:59.999Z'),
        createOrder({ status: 'cancelled' }),
      ],
      entries: [
        createDebt({ amount: 20 }),
        createDebt({ amount: 30 }),
        createDebt({ type: 'opening' }),
        createDebt({ orderId: order.id }),
        createPayment(),
      ],
      settings: { areCreditSalesInCounterTotals },
    });
    return addExpense(addSale(ledger, '2027-01-05', 300), '2027-01-05', 400);
  }

  test.each([
    ['unanswered', undefined, 1_300],
    ['inside the counter totals', true, 1_300],
    ['outside the counter totals', false, 1_350],
  ])('has its revenue when credit sales are %s', (_name, answer, expected) => {
    expect(getRevenue(createJanuary(answer), '2027-01')).toBe(expected);
  });

  test('lists its days newest first, with one line for the credit sales of a day', () => {
    const { days } = createCashMonth(createJanuary(false), '2027-01');

    expect(
      days.map(({ day, lines }) => [
        day,
        ...lines.map(({ source, amount }) => `${source} ${amount}`),
      ]),
    ).toEqual([
      ['2027-01-05', 'counter 300', 'credit 50', 'expenses 400'],
      ['2027-01-01', 'orders 1000'],
    ]);
  });

  test('drops the days without spending under that filter', () => {
    const { days } = createCashMonth(createJanuary(false), '2027-01');

    expect(filterCashDays(days, 'spending')).toMatchObject([{ lines: [{ amount: 400 }] }]);
  });

  test('has the same totals in the year view', () => {
    expect(listMonthTotals(createJanuary(false), 2027)[0]).toEqual({
      month: '2027-01',
      revenue: 1_350,
      spending: 400,
    });
  });
});

test("a cancelled order's return fee is spending", () => {
  const ledger = createLedger({
    orders: [createOrder({ status: 'cancelled', returnFee: 15_000 })],
  });

  expect(createCashMonth(ledger, '2027-01').spending).toBe(15_000);
});

test("a running month's total covers the days up to the correction of its amount", () => {
  const ledger = addSale(EMPTY_LEDGER, '2027-01-10', 100, { span: 'month' });
  const input = {
    entryId: findEntryId(ledger, 100),
    day: '2027-01-10',
    span: 'month',
    amount: 300,
    note: '',
  };

  const editedLedger = runCommand(ledger, saveSale, input, '2027-02-01T03:00:00.000Z');

  expect(getCashEntries(editedLedger, '2027-01')).toMatchObject([{ day: '2027-01-31' }]);
});
