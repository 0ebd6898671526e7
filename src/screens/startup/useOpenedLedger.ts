import { useEffect, useState } from 'react';

import type { OverviewPreview } from '../../domain/debts/overviewPreview';
import type { Services } from '../../services/Services';
import type { OpenedLedger } from '../../state/openLedger';
import { openWithBalances } from '../../state/openWithBalances';
import { readPreview } from '../../state/storedPreview';
import type { InitialRoute } from './InitialRoute';

/** Several times what ten years of data take on a slow phone. */
const TIMEOUT_MILLISECONDS = 15_000;

interface Attempt {
  readonly index: number;
  readonly opened: OpenedLedger | null;
  /** What can be shown until `opened` arrives. */
  readonly preview: OverviewPreview | null;
  /** The screen that the owner tapped last in the preview. */
  readonly requestedRoute: InitialRoute | null;
  /** The attempt goes on after its timeout, and can still open the ledger. */
  readonly hasTimedOut: boolean;
}

interface AttemptActions {
  readonly reopenLedger: () => void;
  readonly requestRoute: (route: InitialRoute) => void;
}

function createAttempt(index: number): Attempt {
  return { index, opened: null, preview: null, requestedRoute: null, hasTimedOut: false };
}

export function useOpenedLedger(services: Services): Attempt & AttemptActions {
  const [attempt, setAttempt] = useState(createAttempt(0));
  const { index } = attempt;

  useEffect(() => {
    const updateAttempt = (update: Partial<Attempt>): void =>
      setAttempt((current) => (current.index === index ? { ...current, ...update } : current));
    const timer = setTimeout(() => updateAttempt({ hasTimedOut: true }), TIMEOUT_MILLISECONDS);
    void readPreview(services).then((preview) => preview && updateAttempt({ preview }));
    void openWithBalances(services).then((opened) => updateAttempt({ opened }));
    return () => clearTimeout(timer);
  }, [services, index]);

  return {
    ...attempt,
    reopenLedger: () => setAttempt(createAttempt(index + 1)),
    requestRoute: (requestedRoute) => setAttempt((current) => ({ ...current, requestedRoute })),
  };
}
