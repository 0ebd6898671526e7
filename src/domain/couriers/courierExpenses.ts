import { createDayFilter, getDay, isInRange, type InstantRange } from '../calendar';
import type { DerivedExpense } from '../cash/DerivedExpense';
import { listRecords } from '../ledger/records';
import type { Ledger } from '../ledger/types';
import { memoizeByReference } from '../memoizeByReference';
import { getReceiptFeeShares } from './receiptFees';
import { getCancelledAt, listOrdersWithReturnFee } from './returns';
import type { CodReceipt } from './types';

const listReceipts = memoizeByReference(listRecords<CodReceipt>);

/** Returns the shop's share of the fees of each COD receipt. `id` is the receipt's. */
export function listCourierFees(ledger: Ledger, range: InstantRange): DerivedExpense[] {
  return listReceipts(ledger.codReceipts)
    .filter(createDayFilter(range))
    .map((receipt): DerivedExpense => ({
      id: receipt.id,
      day: receipt.day,
      amount: getReceiptFeeShares(ledger, receipt).shopShare,
      description: { key: 'couriers.expenses.courierFee', values: { courier: receipt.courier } },
    }))
    .filter(({ amount }) => amount > 0);
}

/** Returns each return fee on the day that its order was cancelled. `id` is the order's. */
export function listReturnFees(ledger: Ledger, range: InstantRange): DerivedExpense[] {
  return listOrdersWithReturnFee(ledger.orders)
    .filter((order) => isInRange(getCancelledAt(order), range))
    .map((order) => ({
      id: order.id,
      day: getDay(getCancelledAt(order)),
      amount: order.returnFee ?? 0,
      description: { key: 'couriers.expenses.returnFee', values: { code: order.code } },
    }));
}
