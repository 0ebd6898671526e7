import { getMonthRange } from '../../src/domain/calendar';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { assertNoFutureDay } from '../../src/domain/marketplace/importing/importLimits';
import { listPlatformFees } from '../../src/domain/marketplace/payouts/platformFees';
import { getRecordedWithholding } from '../../src/domain/marketplace/payouts/withholding';
import { listOrders } from '../../src/domain/orders/lookup';
import { getErrorMessage } from '../support/errors';
import {
  importInSequence,
  parseIncomeRows,
  parseShopeeRows,
  planExports,
} from '../support/exports';
import { NOW } from '../support/records';

const DECEMBER = getMonthRange('2026-12');
const JANUARY = getMonthRange('2027-01');
const IN_JANUARY = { 'Ngày hoàn thành thanh toán': '2027-01-01' };
const REFUND = {
  ...IN_JANUARY,
  'Tổng tiền đã thanh toán': '-277500',
  'Thuế GTGT': '3000',
  'Thuế TNCN': '1500',
};
const COMPLETED = parseShopeeRows({});
const CANCELLED = parseShopeeRows({ 'Trạng Thái Đơn Hàng': 'Đã hủy' });

describe('listPlatformFees', () => {
  test('gives the goods value less the payout and the withheld tax', () => {
    expect(
      listPlatformFees(importInSequence([COMPLETED, parseIncomeRows({})]), DECEMBER),
    ).toMatchObject([{ day: '2026-12-06', amount: 40_000 }]);
  });

  test('counts an order that was paid on two days once, on the later day', () => {
    const ledger = importInSequence([
      COMPLETED,
      parseIncomeRows({}, { ...IN_JANUARY, 'Tổng tiền đã thanh toán': '5500' }),
    ]);

    expect(listPlatformFees(ledger, getMonthRange('2026-12', 2))).toMatchObject([
      { day: '2027-01-01', amount: 30_000 },
    ]);
  });

  test('gives what a refund took beyond the payout of a cancelled order', () => {
    expect(
      listPlatformFees(importInSequence([CANCELLED, parseIncomeRows({}, REFUND)]), JANUARY),
    ).toMatchObject([{ amount: 22_000 }]);
  });

  test.each([
    ['a cancelled order whose refund is not imported yet', [CANCELLED]],
    ['a payout without an order', []],
  ])('gives no fee for %s', (_name, orderFiles) => {
    expect(
      listPlatformFees(importInSequence([...orderFiles, parseIncomeRows({})]), DECEMBER),
    ).toEqual([]);
  });
});

describe('getRecordedWithholding', () => {
  const ledger = importInSequence([COMPLETED, parseIncomeRows(IN_JANUARY)]);

  test("puts a completed order's tax in the month of its revenue", () => {
    expect(getRecordedWithholding(ledger, DECEMBER, listOrders(ledger.orders))).toMatchObject({
      withheldVat: 3_000,
      withheldPit: 1_500,
      coveredOrders: [{ code: 'DH0001' }],
    });
  });

  test('does not count it again in the month of the payout', () => {
    expect(getRecordedWithholding(ledger, JANUARY, []).withheldVat).toBe(0);
  });

  test('counts a payout without an order on its own day', () => {
    expect(
      getRecordedWithholding(importInSequence([parseIncomeRows(IN_JANUARY)]), JANUARY, []),
    ).toMatchObject({ withheldVat: 3_000, unmatchedPayouts: [{ day: '2027-01-01' }] });
  });

  test('subtracts tax that a refund gave back', () => {
    expect(
      getRecordedWithholding(
        importInSequence([CANCELLED, parseIncomeRows({}, REFUND)]),
        JANUARY,
        [],
      ).withheldVat,
    ).toBe(-3_000);
  });
});

test('the summary counts the payouts whose order is neither in the ledger nor in the files', () => {
  expect(
    planExports(EMPTY_LEDGER, parseIncomeRows({}, { 'Mã đơn hàng': 'B' }), COMPLETED).summary
      .payouts,
  ).toMatchObject({ newCount: 2, unmatchedCount: 1, amount: 511_000 });
});

test('a file with a payout after today is refused', () => {
  expect(
    getErrorMessage(() =>
      assertNoFutureDay(parseIncomeRows({ 'Ngày hoàn thành thanh toán': '2027-01-11' }), NOW),
    ),
  ).toContain('11/01/2027, sau hôm nay');
});
