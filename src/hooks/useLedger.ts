import { createContext, useSyncExternalStore } from 'react';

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

/** A screen that stays mounted under others wraps it in `useDeferredValue`, and so paints last. */
export function useLedger(): Ledger {
  return useLedgerValue((ledger) => ledger);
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
