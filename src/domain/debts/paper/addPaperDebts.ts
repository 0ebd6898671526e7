import type { Day } from '../../calendar';
import type { CommandContext, Ledger, LedgerChange } from '../../ledger/types';
import { parseOptionalPhone } from '../../phone';
import { buildCustomer } from '../customerCommands';
import { combineDetails } from '../customerDetails';
import { buildEntry } from '../entryCommands';
import { getEntries, requireCustomer } from '../lookup';
import { reviseAccount } from '../reviseAccount';
import { getRowDebtorId } from './matchDebtors';
import { getPaperAmount, type PaperRow } from './paperRows';

interface PaperDebtsInput {
  /** In list order, so that a row which creates a customer precedes those that join it. */
  readonly rows: readonly { readonly row: PaperRow; readonly debtorId: string }[];
  /** Null means now. */
  readonly day: Day | null;
}

/** Records each row as an opening balance of its debtor. */
export function addPaperDebts(
  ledger: Ledger,
  { rows, day }: PaperDebtsInput,
  context: CommandContext,
): LedgerChange[] {
  const rowsByDebtorId = new Map<string, PaperRow[]>();
  for (const { row, debtorId } of rows) {
    rowsByDebtorId.set(debtorId, [...(rowsByDebtorId.get(debtorId) ?? []), row]);
  }

  return [...rowsByDebtorId].flatMap(([debtorId, debtorRows]) => {
    const firstRow = debtorRows[0] as PaperRow;
    const debtor =
      debtorId === getRowDebtorId(firstRow)
        ? buildCustomer({ name: firstRow.name, phone: firstRow.phone, note: '' }, context)
        : requireCustomer(ledger, debtorId);
    const phones = new Set(debtorRows.map(({ phone }) => parseOptionalPhone(phone)));
    const customer = [...phones].reduce(
      (combined, phone) => combineDetails(combined, { phone, note: '' }),
      debtor,
    );
    const entries = getEntries(ledger, customer.id);
    const openingEntries = debtorRows.map((row) => {
      const fields = { amount: getPaperAmount(row), note: row.note, day };
      return buildEntry({ customerId: customer.id, kind: 'opening', ...fields }, context, entries);
    });
    return reviseAccount(ledger, customer, [...entries, ...openingEntries], context.now);
  });
}
