import { applyChanges } from '../../ledger/applyChanges';
import { putRecord } from '../../ledger/changes';
import { updateSettings } from '../../ledger/settings';
import type { CommandContext, Ledger, LedgerChange } from '../../ledger/types';
import { completeTask, type SlicedTask } from '../../SlicedTask';
import type { PlatformExport } from '../types';
import type { OrderConflict } from './findConflict';
import { assertBackupFits } from './importLimits';
import { summarizeImport, type ImportSummary } from './importSummary';
import { planOrders } from './planOrders';
import { planPayouts } from './planPayouts';

export interface ImportPlan {
  /** `changes` and `conflicts` are valid for this ledger only. */
  readonly ledger: Ledger;
  readonly exports: readonly PlatformExport[];
  readonly changes: readonly LedgerChange[];
  readonly conflicts: readonly OrderConflict[];
  readonly unchangedOrderIds: ReadonlySet<string>;
  readonly summary: ImportSummary;
}

export function* planImport(
  ledger: Ledger,
  exports: readonly PlatformExport[],
  context: CommandContext,
): SlicedTask<ImportPlan> {
  const orderPlan = yield* planOrders(
    ledger,
    exports.filter((content) => 'orders' in content),
    context,
  );
  const payoutPlan = yield* planPayouts(
    ledger,
    exports.filter((content) => 'payouts' in content),
    context,
  );
  const nextOrderNumber = ledger.settings.nextOrderNumber + orderPlan.newCount;
  const changes = [
    ...orderPlan.ordersToStore.map((order) => putRecord('orders', order)),
    ...payoutPlan.payoutsToStore.map((payout) => putRecord('payouts', payout)),
    ...(orderPlan.newCount > 0 ? updateSettings(ledger, { nextOrderNumber }) : []),
  ];
  if (changes.length > 0) yield* assertBackupFits(applyChanges(ledger, changes));
  return {
    ledger,
    exports,
    changes,
    conflicts: orderPlan.conflicts,
    unchangedOrderIds: orderPlan.unchangedIds,
    summary: summarizeImport(orderPlan, payoutPlan),
  };
}

/** Plans without pausing. */
export function createImportPlan(
  ledger: Ledger,
  exports: readonly PlatformExport[],
  context: CommandContext,
): ImportPlan {
  return completeTask(planImport(ledger, exports, context));
}

/** Counts an order that takes the platform's version as updated. */
export function summarizeChoices(
  { summary, unchangedOrderIds }: ImportPlan,
  acceptedOrderIds: ReadonlySet<string>,
): ImportSummary {
  const { orders } = summary;
  const movedCount = [...acceptedOrderIds].filter((id) => unchangedOrderIds.has(id)).length;
  return {
    ...summary,
    orders: {
      ...orders,
      updatedCount: orders.updatedCount + movedCount,
      unchangedCount: orders.unchangedCount - movedCount,
    },
  };
}

/** Plans again only when the ledger has changed. The orders in `acceptedOrderIds` take the platform's version. */
export function commitImport(
  ledger: Ledger,
  input: { readonly plan: ImportPlan; readonly acceptedOrderIds: ReadonlySet<string> },
  context: CommandContext,
): LedgerChange[] {
  const { changes, conflicts } =
    input.plan.ledger === ledger
      ? input.plan
      : createImportPlan(ledger, input.plan.exports, context);
  const replacements = new Map(
    conflicts
      .filter(({ order, isLocked }) => !isLocked && input.acceptedOrderIds.has(order.id))
      .map(({ order, platformOrder }) => [order.id, putRecord('orders', platformOrder)]),
  );
  const keptChanges = changes.filter(
    ({ collection, id }) => collection !== 'orders' || !replacements.has(id),
  );
  return [...keptChanges, ...replacements.values()];
}
