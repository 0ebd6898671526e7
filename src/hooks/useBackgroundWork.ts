import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { hasRecords } from '../domain/ledger/statistics';
import { warmCaches } from '../domain/ledger/warmCaches';
import { runInSlices } from '../state/runInSlices';
import { scheduleAllCopies } from '../state/scheduleCopies';
import { savePreview } from '../state/storedPreview';
import { useAppData, useDeviceValue, useLedgerValue } from './useLedger';
import { useServices } from './useServices';

const WARM_UP_DELAY_MILLISECONDS = 500;

function useAutomaticCopies(): void {
  const data = useAppData();
  useEffect(() => {
    const schedules = scheduleAllCopies(data);
    // Timers stop in the background, and the process can end there.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') schedules.forEach((schedule) => schedule.runPendingCopy());
    });
    return () => {
      subscription.remove();
      schedules.forEach((schedule) => schedule.stopCopying());
    };
  }, [data]);
}

function useFirstUseRecord(): void {
  const { deviceState } = useAppData();
  const { clock } = useServices();
  const isInUse = useLedgerValue(hasRecords);
  const isRecorded = useDeviceValue('firstUsedAt') !== undefined;
  useEffect(() => {
    if (isInUse && !isRecorded) void deviceState.setValue('firstUsedAt', clock.getNow());
  }, [isInUse, isRecorded, deviceState, clock]);
}

/** Runs again after a restore, which begins a lineage and shares nothing with the earlier ledger. */
function useCacheWarmUp(): void {
  const { session } = useAppData();
  const lineageId = useSyncExternalStore(
    session.subscribe,
    () => session.getVersionedLedger().version.lineageId,
  );
  useEffect(() => {
    const timer = setTimeout(
      () => runInSlices(warmCaches(session.getLedger())),
      WARM_UP_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [session, lineageId]);
}

function useStoredPreview(): void {
  const data = useAppData();
  useEffect(() => {
    void savePreview(data);
    return data.session.subscribeDebounced(() => void savePreview(data));
  }, [data]);
}

/** Starts the work that waits until the first screen is up. */
export function useBackgroundWork(): void {
  useAutomaticCopies();
  useFirstUseRecord();
  useCacheWarmUp();
  useStoredPreview();
}
