import { useEffect, useEffectEvent, useState } from 'react';

import type { SliceOptions } from '../../../state/runInSlices';

type Validation<Result> =
  | { readonly stage: 'checking'; readonly progress: number }
  | { readonly stage: 'invalid'; readonly error: unknown }
  | { readonly stage: 'valid'; readonly result: Result };

/** Calls `loadResult` once, and reports its progress. Unmounting cancels the work. */
export function useValidation<Result>(
  loadResult: (options: SliceOptions) => Promise<Result>,
): Validation<Result> {
  const [percent, setPercent] = useState(0);
  const [outcome, setOutcome] = useState<Validation<Result> | null>(null);
  const startLoading = useEffectEvent(loadResult);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => setPercent(Math.floor(progress * 100));
    void startLoading({ signal, onProgress })
      .then(
        (result): Validation<Result> => ({ stage: 'valid', result }),
        (error: unknown): Validation<Result> => ({ stage: 'invalid', error }),
      )
      .then((validation) => {
        if (!signal.aborted) setOutcome(validation);
      });
    return () => controller.abort();
  }, []);

  return outcome ?? { stage: 'checking', progress: percent / 100 };
}
