import { getReceiptFeeShares } from '../../src/domain/couriers/receiptFees';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { NOW } from '../support/records';

const PARCEL = {
  courier: 'GHN',
  codTotal: 330_000,
  customerShippingTotal: 30_000,
  returnFeeTotal: 0,
  createdAt: NOW,
};

/** This payment deducts the fee of its own parcel, and 30.000 ₫ for a parcel that it does not pay. */
const FIRST_RECEIPT = { ...PARCEL, id: 'first', day: '2027-01-04', amount: 270_000 };

test.each([
  ['pays that parcel without a fee', { amount: 330_000 }, 0],
  ['leaves 10.000 ₫ of shipping unspent', { amount: 310_000 }, 20_000],
  ['deducts its own fee', { amount: 300_000 }, 30_000],
  ['comes from another courier', { amount: 330_000, courier: 'GHTK' }, 30_000],
  ['is the earlier one', { amount: 330_000, day: '2027-01-02' }, 30_000],
])("when the other payment %s, the shop's share follows", (_name, overrides, expected) => {
  const otherReceipt = { ...PARCEL, id: 'other', day: '2027-01-07', ...overrides };
  const changes = [FIRST_RECEIPT, otherReceipt].map((receipt) => putRecord('codReceipts', receipt));

  expect(getReceiptFeeShares(applyChanges(EMPTY_LEDGER, changes), FIRST_RECEIPT).shopShare).toBe(
    expected,
  );
});
