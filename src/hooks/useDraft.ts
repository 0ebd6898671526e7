import { useState } from 'react';

import type { DraftName } from '../state/DeviceState';
import { useAppData } from './useLedger';

interface Draft<Value> {
  /** What was being typed when the process last ended. It never changes after the first render. */
  readonly initialValue: Value | undefined;
  /** Cheap enough for every keystroke. `undefined` removes the draft. */
  readonly saveDraft: (value: Value | undefined) => void;
}

/** Keeps typed work across the end of the process. `Value` must survive `JSON.stringify`. */
export function useDraft<Value>(name: DraftName): Draft<Value> {
  const { deviceState } = useAppData();
  const [initialValue] = useState(() => deviceState.getValue(name) as Value | undefined);
  return { initialValue, saveDraft: (value) => void deviceState.setValue(name, value) };
}
