import { useState } from 'react';

import { listDeductions, type CourierBalance } from '../../../domain/couriers/codOverview';
import {
  assertListsParcels,
  getStatementMatch,
  type StatementMatch,
} from '../../../domain/couriers/matchStatement';
import {
  readStatementRows,
  type Statement,
  type StatementTable,
} from '../../../domain/couriers/statementRows';
import type { Ledger } from '../../../domain/ledger/types';
import type { Order } from '../../../domain/orders/types';
import { useToday } from '../../../hooks/useToday';

interface Draft {
  readonly courier: string;
  readonly selectedIds: ReadonlySet<string>;
  readonly statement: Statement | null;
  readonly amountText: string;
}

/** One payment by a courier, before it is saved. */
export interface Settlement {
  readonly parcels: readonly Order[];
  readonly selectedOrders: readonly Order[];
  readonly selectedIds: ReadonlySet<string>;
  readonly match: StatementMatch | null;
  readonly amountText: string;
  readonly setAmountText: (amountText: string) => void;
  readonly selectOrders: (orders: readonly Order[]) => void;
  readonly toggleOrder: (orderId: string) => void;
  /** Selects the orders that match. Throws `UserFacingError` when `table` lists no parcel. */
  readonly applyStatement: (table: StatementTable) => void;
  readonly clearDraft: () => void;
}

const EMPTY_DRAFT: Draft = { courier: '', selectedIds: new Set(), statement: null, amountText: '' };

export function useSettlement(ledger: Ledger, balance: CourierBalance): Settlement {
  const { courier, heldOrders, shippingOrders } = balance;
  const today = useToday();
  const [latestDraft, setLatestDraft] = useState(EMPTY_DRAFT);
  const getDraft = (draft: Draft): Draft => (draft.courier === courier ? draft : EMPTY_DRAFT);
  const { selectedIds, statement, amountText } = getDraft(latestDraft);
  // Matched on the current ledger, so that correcting an order also corrects its row.
  const match = statement && getStatementMatch(statement, ledger);
  const codParcels = [...shippingOrders.filter(({ id }) => match?.parcels.has(id)), ...heldOrders];
  // A fee is deducted from a COD amount, so fees alone make no payment.
  const parcels =
    codParcels.length === 0 ? [] : [...codParcels, ...listDeductions(ledger, courier, today)];

  function updateDraft(getFields: (draft: Draft) => Partial<Draft>): void {
    setLatestDraft((draft) => ({ ...getDraft(draft), ...getFields(getDraft(draft)), courier }));
  }

  function toggleOrder(orderId: string): void {
    updateDraft((draft) => {
      const ids = new Set(draft.selectedIds);
      if (!ids.delete(orderId)) ids.add(orderId);
      return { selectedIds: ids };
    });
  }

  function applyStatement(table: StatementTable): void {
    const nextStatement = { courier, rows: readStatementRows(table) };
    const nextMatch = getStatementMatch(nextStatement, ledger);
    assertListsParcels(nextMatch);
    const matches = [...nextMatch.parcels.values()].filter(({ outcome }) => outcome === 'matched');
    updateDraft(() => ({
      statement: nextStatement,
      selectedIds: new Set(matches.map(({ order }) => order.id)),
    }));
  }

  return {
    parcels,
    selectedOrders: parcels.filter(({ id }) => selectedIds.has(id)),
    selectedIds,
    match,
    amountText,
    setAmountText: (text) => updateDraft(() => ({ amountText: text })),
    selectOrders: (orders) =>
      updateDraft(() => ({ selectedIds: new Set(orders.map(({ id }) => id)) })),
    toggleOrder,
    applyStatement,
    clearDraft: () => setLatestDraft(EMPTY_DRAFT),
  };
}
