import type { Ledger } from '../ledger/types';
import type { Message } from '../Message';
import { formatMoney } from '../money';
import type { Order } from '../orders/types';
import { getSettlementAmount } from './codFees';
import { getCodState } from './codState';
import type { StatementMatch, UnmatchedRow } from './matchStatement';

export interface StatementProblem extends UnmatchedRow {
  /** Null when the row names no order. */
  readonly reason: Message | null;
}

function explainUnmatchedOrder(ledger: Ledger, order: Order): Message {
  if (order.status === 'cancelled') return { key: 'cod.statement.reasons.cancelled' };
  if (order.status === 'pending') return { key: 'cod.statement.reasons.pending' };
  if (order.codReceiptId !== undefined) return { key: 'cod.statement.reasons.received' };
  const codState = getCodState(ledger, order);
  if (codState === 'none' && order.status === 'shipping' && getSettlementAmount(order) > 0) {
    return { key: 'cod.statement.reasons.prepaid' };
  }
  if (codState === 'debt' || codState === 'none') {
    return { key: `cod.statement.reasons.${codState}` };
  }
  if (order.courier === undefined) return { key: 'cod.statement.reasons.noCourier' };
  return { key: 'cod.statement.reasons.otherCourier', values: { courier: order.courier } };
}

/** Returns the rows that settle nothing: first those of parcels that the courier still owes. */
export function listStatementProblems(
  ledger: Ledger,
  { parcels, unmatchedRows }: StatementMatch,
): StatementProblem[] {
  const parcelProblems = [...parcels.values()]
    .filter(({ outcome }) => outcome !== 'matched')
    .map(({ row, order, outcome }): StatementProblem => {
      const amount = formatMoney(getSettlementAmount(order));
      const values = { outcome: { key: `cod.outcomes.${outcome}` } as const, amount };
      return { row, order, reason: { key: 'cod.statement.expected', values } };
    });
  const rowProblems = unmatchedRows.map(({ row, order }) => ({
    row,
    order,
    reason: order && explainUnmatchedOrder(ledger, order),
  }));
  return [...parcelProblems, ...rowProblems];
}
