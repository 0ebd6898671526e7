import { createContext, use, useDeferredValue, useSyncExternalStore } from 'react';

import { IsScreenCoveredContext } from '../components/screen/IsScreenCoveredContext';
import { useRequiredContext } from '../components/useRequiredContext';
import type { Settings } from '../domain/ledger/settings';
import type { Ledger } from '../domain/ledger/types';
import type { DeviceValues } from '../state/DeviceState';
import type { AppData } from '../state/openLedger';

export const AppDataContext = createContext<AppData | null>(null);

export function useAppData(): AppData {
  return useRequiredContext(AppDataContext);
}

/** Re-renders only when the result of `select` changes identity. */
export function useLedgerValue<Value>(select: (ledger: Ledger) => Value): Value {
  const { session } = useAppData();
  return useSyncExternalStore(session.subscribe, () => select(session.getLedger()));
}

/** A covered screen follows a change late and at low priority, so the focused screen paints first. */
export function useLedger(): Ledger {
  const { session } = useAppData();
  const isCovered = use(IsScreenCoveredContext);
  const ledger = useSyncExternalStore(
    isCovered ? session.subscribeDebounced : session.subscribe,
    session.getLedger,
  );
  const deferredLedger = useDeferredValue(ledger);
  return isCovered ? deferredLedger : ledger;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useLedgerValue((ledger) => ledger.settings[name]);
}

export function useRevision(): number {
  const { session } = useAppData();
  return useSyncExternalStore(
    session.subscribe,
    () => session.getVersionedLedger().version.revision,
  );
}

export function useDeviceValue<Name extends keyof DeviceValues>(name: Name): DeviceValues[Name] {
  const { deviceState } = useAppData();
  return useSyncExternalStore(deviceState.subscribe, () => deviceState.getValue(name));
}
