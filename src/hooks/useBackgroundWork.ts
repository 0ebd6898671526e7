import { useEffect } from 'react';

import { warmCaches } from '../domain/ledger/warmCaches';
import { runInSlices } from '../state/runInSlices';
import { scheduleSnapshots } from '../state/scheduleSnapshots';
import { useAppData } from './useLedger';

const WARM_UP_DELAY_MILLISECONDS = 500;

/** Starts the work that waits until the first screen is up: search keys and snapshots. */
export function useBackgroundWork(): void {
  const { session, snapshots } = useAppData();

  useEffect(() => scheduleSnapshots(session, snapshots), [session, snapshots]);

  useEffect(() => {
    const timer = setTimeout(
      () => runInSlices(warmCaches(session.getLedger())),
      WARM_UP_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [session]);
}
