import { buildCustomer } from '../debts/customerCommands';
import { buildEntry } from '../debts/entryCommands';
import { requireCustomer } from '../debts/lookup';
import { putRecord } from '../ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { UserFacingError } from '../UserFacingError';
import { requireOrder } from './orderCommands';
import { assertUnlocked } from './orderLocks';
import { calculateOrderTotals } from './totals';

interface OrderDebtInput {
  readonly orderId: string;
  /** Null adds the order's customer to the debt book. */
  readonly customerId: string | null;
  readonly note: string;
}

/** Records a completed order's COD amount as a debt. */
export function recordOrderAsDebt(
  ledger: Ledger,
  { orderId, customerId, note }: OrderDebtInput,
  context: CommandContext,
): LedgerChange[] {
  const order = requireOrder(ledger, orderId);
  if (order.status !== 'completed') throw new UserFacingError('orders.errors.notCompleted');
  assertUnlocked(ledger, order);
  const customer =
    customerId === null
      ? buildCustomer({ name: order.customerName, phone: order.phone ?? '', note: '' }, context)
      : requireCustomer(ledger, customerId);
  const entry = buildEntry(
    {
      customerId: customer.id,
      kind: 'debt',
      amount: calculateOrderTotals(order).cod,
      note,
      day: null,
    },
    context,
  );
  return [putRecord('customers', customer), putRecord('debtEntries', { ...entry, orderId })];
}
