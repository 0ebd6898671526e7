import type { Collection, Ledger } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { calculateFeeShares, type FeeShares } from './codFees';
import { listCodReceipts } from './codReceipts';
import type { CodReceipt } from './types';

export const indexNextReceipts = memoizeByReference((receipts: Collection<CodReceipt>) => {
  const nextReceipts = new Map<string, CodReceipt>();
  const latestByCourier = new Map<string, CodReceipt>();
  for (const receipt of listCodReceipts({ codReceipts: receipts })) {
    const nextReceipt = latestByCourier.get(receipt.courier);
    if (nextReceipt) nextReceipts.set(receipt.id, nextReceipt);
    latestByCourier.set(receipt.courier, receipt);
  }
  return nextReceipts;
});

/**
 * A courier can deduct a parcel's fee one payment before it pays that parcel's COD amount. So the
 * customers' shipping that its next payment leaves unspent also covers the fees of `receipt`.
 */
export function getReceiptFeeShares(ledger: Ledger, receipt: CodReceipt): FeeShares {
  const shares = calculateFeeShares(receipt, receipt.amount);
  const next = indexNextReceipts(ledger.codReceipts).get(receipt.id);
  if (next === undefined) return shares;
  const unspentShipping =
    next.customerShippingTotal - calculateFeeShares(next, next.amount).customerShare;
  const covered = Math.min(shares.shopShare, unspentShipping);
  return {
    ...shares,
    customerShare: shares.customerShare + covered,
    shopShare: shares.shopShare - covered,
  };
}
