import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { getYearTaxData } from '../../src/domain/tax/yearTaxData';
import { TODAY } from '../support/cashRecords';
import { createId, createLedger, createSale, NOW } from '../support/records';

const COMPLETED_AT = '2026-12-30T03:00:00.000Z';
const ORDERS = createLedger({
  orders: [
    createSale(1_000_000, COMPLETED_AT, { channel: 'shopee', externalId: 'A' }),
    createSale(200_000, COMPLETED_AT, { channel: 'shopee', externalId: 'B' }),
  ],
});

/** Each payout is 800.000 after 9.000 of VAT and 4.000 of PIT. */
function getTaxDataWithPayouts(daysByExternalId) {
  const amounts = { amount: 800_000, withheldVat: 9_000, withheldPit: 4_000 };
  const changes = Object.entries(daysByExternalId).map(([externalId, day]) =>
    putRecord('payouts', {
      id: createId(),
      channel: 'shopee',
      externalId,
      day,
      ...amounts,
      createdAt: NOW,
    }),
  );
  return getYearTaxData(applyChanges(ORDERS, changes), 2026, TODAY);
}

test("a payout replaces the estimate for its own order only, in the order's year", () => {
  expect(getTaxDataWithPayouts({ A: '2027-01-02' }).withheld).toEqual({
    vat: 11_000,
    pit: 5_000,
    isEstimate: true,
  });
});

test('withheld tax is no estimate once every order has a payout', () => {
  expect(getTaxDataWithPayouts({ A: '2026-12-31', B: '2026-12-31' }).withheld).toEqual({
    vat: 18_000,
    pit: 8_000,
    isEstimate: false,
  });
});

test('a payout without an order adds its withheld tax', () => {
  expect(getTaxDataWithPayouts({ C: '2026-12-31' })).toMatchObject({
    withheld: { vat: 21_000, pit: 10_000 },
    unmatchedPayoutCount: 1,
  });
});

test('platform fees are a cost', () => {
  expect(getTaxDataWithPayouts({ A: '2026-12-31' }).costs.Q4).toBe(187_000);
});

test('platform fees do not reduce the revenue', () => {
  expect(getTaxDataWithPayouts({ A: '2026-12-31' }).revenue.amounts.year).toBe(1_200_000);
});
