import type { Day } from '../../calendar';
import { putRecord } from '../../ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../../ledger/types';
import { MAX_TEXT_LENGTH } from '../../limits';
import { formatPhone, parseOptionalPhone } from '../../phone';
import { buildCustomer } from '../customerCommands';
import { buildEntry } from '../entryCommands';
import { requireCustomer } from '../lookup';
import type { Customer } from '../types';
import { getRowDebtorId } from './matchDebtors';
import { getPaperAmount, type PaperRow } from './paperRows';

interface PaperDebtsInput {
  /** In list order, so that a row which creates a customer precedes those that join it. */
  readonly rows: readonly { readonly row: PaperRow; readonly debtorId: string }[];
  /** Null means now. */
  readonly day: Day | null;
}

/** A row's phone fills an empty one. One that differs is kept in the private note. */
function addPhone(customer: Customer, phoneText: string): Customer {
  const phone = parseOptionalPhone(phoneText);
  if (phone === null || phone === customer.phone) return customer;
  if (customer.phone === null) return { ...customer, phone };
  const note = `${customer.note}\n${formatPhone(phone)}`.trim();
  const canAppend = !customer.note.includes(formatPhone(phone)) && note.length <= MAX_TEXT_LENGTH;
  return canAppend ? { ...customer, note } : customer;
}

/** Records each row as an opening balance of its debtor. */
export function addPaperDebts(
  ledger: Ledger,
  { rows, day }: PaperDebtsInput,
  context: CommandContext,
): LedgerChange[] {
  const customersByDebtorId = new Map<string, Customer>();
  const entryChanges = rows.map(({ row, debtorId }) => {
    const customer =
      debtorId === getRowDebtorId(row)
        ? buildCustomer({ name: row.name, phone: row.phone, note: '' }, context)
        : addPhone(
            customersByDebtorId.get(debtorId) ?? requireCustomer(ledger, debtorId),
            row.phone,
          );
    customersByDebtorId.set(debtorId, { ...customer, updatedAt: context.now });
    const fields = { amount: getPaperAmount(row), note: row.note, day };
    const entry = buildEntry({ customerId: customer.id, kind: 'opening', ...fields }, context);
    return putRecord('debtEntries', entry);
  });
  const customerChanges = [...customersByDebtorId.values()].map((customer) =>
    putRecord('customers', customer),
  );
  return [...customerChanges, ...entryChanges];
}
