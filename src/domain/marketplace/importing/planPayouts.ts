import type { CommandContext, Ledger } from '../../ledger/types';
import { forEachInSteps, type SlicedTask } from '../../SlicedTask';
import { listOrderPayouts } from '../payouts/lookup';
import { selectMoreCompletePayout, getPayoutKey } from '../payouts/payoutAmounts';
import type { ExportedPayout, IncomeExport, MarketplaceChannel, Payout } from '../types';

type FilePayout = ExportedPayout & { readonly channel: MarketplaceChannel };

export interface PayoutPlan {
  /** Each payout of the files once, as the files have it. */
  readonly filePayouts: readonly FilePayout[];
  readonly payoutsToStore: readonly Payout[];
}

export function* planPayouts(
  ledger: Ledger,
  exports: readonly IncomeExport[],
  { now, createId }: CommandContext,
): SlicedTask<PayoutPlan> {
  const payoutsByKey = new Map<string, FilePayout>();
  for (const { channel, payouts } of exports) {
    yield* forEachInSteps(payouts, (payout) => {
      const key = `${channel}/${getPayoutKey(payout)}`;
      payoutsByKey.set(key, {
        ...selectMoreCompletePayout(payoutsByKey.get(key) ?? payout, payout),
        channel,
      });
    });
  }
  const filePayouts = [...payoutsByKey.values()];
  const payoutsToStore: Payout[] = [];
  yield* forEachInSteps(filePayouts, (payout) => {
    const stored = listOrderPayouts(ledger, payout).find(({ day }) => day === payout.day);
    if (stored && selectMoreCompletePayout(stored, payout) === stored) return;
    payoutsToStore.push({
      id: stored?.id ?? createId(),
      ...payout,
      createdAt: stored?.createdAt ?? now,
    });
  });
  return { filePayouts, payoutsToStore };
}
