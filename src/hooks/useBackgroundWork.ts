import { useEffect } from 'react';
import { AppState } from 'react-native';

import { hasRecords } from '../domain/ledger/statistics';
import { warmCaches } from '../domain/ledger/warmCaches';
import { runInSlices } from '../state/runInSlices';
import { scheduleAllCopies } from '../state/scheduleCopies';
import { savePreview } from '../state/storedPreview';
import { useAppData, useDeviceValue, useLedgerValue } from './useLedger';
import { useServices } from './useServices';

const WARM_UP_DELAY_MILLISECONDS = 500;
/** Lets the change paint first. */
const PREVIEW_DELAY_MILLISECONDS = 300;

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

function useCacheWarmUp(): void {
  const { session } = useAppData();
  useEffect(() => {
    const timer = setTimeout(
      () => runInSlices(warmCaches(session.getLedger())),
      WARM_UP_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [session]);
}

function useStoredPreview(): void {
  const data = useAppData();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    void savePreview(data);
    const unsubscribe = data.session.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => void savePreview(data), PREVIEW_DELAY_MILLISECONDS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [data]);
}

/** Starts the work that waits until the first screen is up. */
export function useBackgroundWork(): void {
  useAutomaticCopies();
  useFirstUseRecord();
  useCacheWarmUp();
  useStoredPreview();
}
