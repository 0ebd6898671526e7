import { listAllEntries } from '../ledger/ledger';
import type { Ledger } from '../ledger/types';
import { sumAmounts } from '../money';
import type { Order } from '../orders/types';

// Upper bounds of a record's keys, ids, numbers and instants.
const CUSTOMER_BYTES = 200;
const ENTRY_BYTES = 230;
const ORDER_BYTES = 520;
const ITEM_BYTES = 120;
const STATUS_CHANGE_BYTES = 130;
const TAX_ESTIMATE_BYTES = 2_500;
const SETTINGS_BYTES = 8_000;
const MAX_BYTES_PER_CHARACTER = 3;

function estimateRecordBytes(fixedBytes: number, textLength: number): number {
  return fixedBytes + MAX_BYTES_PER_CHARACTER * textLength;
}

function estimateOrderBytes({ customerName, address, note, items, statusChanges }: Order): number {
  return (
    estimateRecordBytes(ORDER_BYTES, customerName.length + address.length + note.length) +
    sumAmounts(items, (item) => estimateRecordBytes(ITEM_BYTES, item.productName.length)) +
    statusChanges.length * STATUS_CHANGE_BYTES
  );
}

/** Returns a size that the ledger's backup does not exceed, without serializing it. */
export function estimateBackupBytes(ledger: Ledger): number {
  return (
    SETTINGS_BYTES +
    sumAmounts([...ledger.customers.values()], ({ name, note }) =>
      estimateRecordBytes(CUSTOMER_BYTES, name.length + note.length),
    ) +
    sumAmounts(listAllEntries(ledger), ({ note }) =>
      estimateRecordBytes(ENTRY_BYTES, note.length),
    ) +
    sumAmounts(ledger.orders, estimateOrderBytes) +
    ledger.taxEstimates.length * TAX_ESTIMATE_BYTES
  );
}
