import { translate } from '../../locales/i18n';
import { buildCustomer } from '../debts/customerCommands';
import { buildEntry } from '../debts/entryCommands';
import { requireCustomer } from '../debts/lookup';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { UserFacingError } from '../UserFacingError';
import { assertUnlinked, requireOrder } from './orderCommands';
import { calculateOrderTotals } from './totals';

/** Records a completed order's COD amount as a debt. A null `customerId` adds the order's customer. */
export function recordOrderAsDebt(
  ledger: Ledger,
  { orderId, customerId }: { readonly orderId: string; readonly customerId: string | null },
  context: CommandContext,
): LedgerChange[] {
  const order = requireOrder(ledger, orderId);
  if (order.status !== 'completed') throw new UserFacingError('orders.errors.notCompleted');
  assertUnlinked(ledger, order);
  const customer =
    customerId === null
      ? buildCustomer({ name: order.customerName, phone: order.phone ?? '', note: '' }, context)
      : requireCustomer(ledger, customerId);
  const entry = buildEntry(
    {
      customerId: customer.id,
      kind: 'debt',
      amount: calculateOrderTotals(order).cod,
      note: translate('orders.debt.entryNote', { code: order.code }),
      day: null,
    },
    context,
  );
  return [
    { type: 'putCustomer', customer },
    { type: 'putEntry', entry: { ...entry, orderId } },
  ];
}
