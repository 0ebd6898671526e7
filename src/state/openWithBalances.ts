import { warmBalances } from '../domain/ledger/warmCaches';
import { openLedger, type OpenedLedger, type StorageServices } from './openLedger';
import { runInSlices } from './runInSlices';

/** Also sums each account in slices, which would otherwise block the overview's first render. */
export async function openWithBalances(services: StorageServices): Promise<OpenedLedger> {
  const opened = await openLedger(services);
  // The overview's error boundary reports a balance that cannot be summed.
  await runInSlices(warmBalances(opened.data.session.getLedger())).catch(() => undefined);
  return opened;
}
