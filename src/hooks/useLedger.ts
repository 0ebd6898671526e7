import { createContext, use, useDeferredValue, useSyncExternalStore } from 'react';

import { ScreenVisibilityContext } from '../components/screen/ScreenVisibilityContext';
import { useRequiredContext } from '../components/useRequiredContext';
import type { Settings } from '../domain/ledger/settings';
import type { Ledger } from '../domain/ledger/types';
import type { DeviceValues } from '../state/DeviceState';
import type { AppData } from '../state/openLedger';

export const AppDataContext = createContext<AppData | null>(null);

export function useAppData(): AppData {
  return useRequiredContext(AppDataContext);
}

/** Re-renders only when the result of `selectValue` changes identity. */
export function useLedgerValue<Value>(selectValue: (ledger: Ledger) => Value): Value {
  const { session } = useAppData();
  return useSyncExternalStore(session.subscribe, () => selectValue(session.getLedger()));
}

function ignoreChanges(): () => void {
  return () => undefined;
}

/**
 * The focused screen paints a change first. A covered screen follows later and at low priority,
 * and a hidden one when it is shown.
 */
export function useLedger(): Ledger {
  const { session } = useAppData();
  const visibility = use(ScreenVisibilityContext);
  const subscribeByVisibility = {
    focused: session.subscribe,
    covered: session.subscribeDebounced,
    hidden: ignoreChanges,
  };
  const ledger = useSyncExternalStore(subscribeByVisibility[visibility], session.getLedger);
  const deferredLedger = useDeferredValue(ledger);
  return visibility === 'focused' ? ledger : deferredLedger;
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
