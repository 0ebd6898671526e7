import { useRef, useState } from 'react';

import { useShowToast } from '../components/Toast';
import { formatError } from '../formatters/formatMessage';
import type { TranslationKey } from '../locales/i18n';

interface Action {
  readonly isRunning: boolean;
  /** Does nothing while an earlier task is running. A failure shows a toast and never rejects. */
  readonly runAction: (task: () => Promise<void>) => Promise<void>;
}

/** `failureKey` is the message for a failure that names no cause of its own. */
export function useAction(failureKey: TranslationKey): Action {
  const showToast = useShowToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  const runAction: Action['runAction'] = async (task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      showToast({ message: formatError(error, failureKey), isError: true });
    }
    isRunningRef.current = false;
    setIsRunning(false);
  };
  return { isRunning, runAction };
}
