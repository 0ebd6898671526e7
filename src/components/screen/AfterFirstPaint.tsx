import { useDeferredValue, type ReactNode } from 'react';

/** Mounts the lower part of a long screen after the upper part has been painted. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
