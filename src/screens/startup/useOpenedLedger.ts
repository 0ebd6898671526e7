import { useEffect, useState } from 'react';

import type { Services } from '../../services/Services';
import { openLedger, type OpenedLedger } from '../../state/openLedger';

/** Several times what ten years of data take on a slow phone. */
const TIMEOUT_MILLISECONDS = 15_000;

interface Attempt {
  readonly index: number;
  readonly opened: OpenedLedger | null;
  /** The attempt goes on after its timeout, and can still open the ledger. */
  readonly hasTimedOut: boolean;
}

export function useOpenedLedger(services: Services): Attempt & { readonly reopen: () => void } {
  const [attempt, setAttempt] = useState<Attempt>({ index: 0, opened: null, hasTimedOut: false });
  const { index } = attempt;

  useEffect(() => {
    const updateAttempt = (update: Partial<Attempt>): void =>
      setAttempt((current) => (current.index === index ? { ...current, ...update } : current));
    const timer = setTimeout(() => updateAttempt({ hasTimedOut: true }), TIMEOUT_MILLISECONDS);
    void openLedger(services).then((opened) => updateAttempt({ opened }));
    return () => clearTimeout(timer);
  }, [services, index]);

  const reopen = (): void => setAttempt({ index: index + 1, opened: null, hasTimedOut: false });
  return { ...attempt, reopen };
}
