import { useEffect, useState } from 'react';

import { parseBackup, type Backup } from '../../../domain/backup/parseBackup';
import type { ByteSource } from '../../../domain/ByteSource';
import { UserFacingError } from '../../../domain/UserFacingError';
import { formatError } from '../../../formatters/formatMessage';
import { runInSlices, yieldToEventLoop } from '../../../state/runInSlices';

type Validation =
  | { readonly stage: 'checking'; readonly percent: number }
  | { readonly stage: 'invalid'; readonly message: string; readonly isNewerFormat: boolean }
  | { readonly stage: 'valid'; readonly backup: Backup };

/** Reads and validates a backup in slices. Unmounting cancels the work. */
export function useBackupValidation(openFile: () => Promise<ByteSource>): Validation {
  const [percent, setPercent] = useState(0);
  const [outcome, setOutcome] = useState<Validation | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function validate(): Promise<Validation> {
      try {
        const source = await openFile();
        await yieldToEventLoop();
        const onProgress = (progress: number): void => setPercent(Math.floor(progress * 100));
        return {
          stage: 'valid',
          backup: await runInSlices(parseBackup(source), { signal, onProgress }),
        };
      } catch (error) {
        const isNewerFormat =
          error instanceof UserFacingError && error.key === 'backup.faults.newerFormat';
        return {
          stage: 'invalid',
          message: formatError(error, 'backup.faults.unreadable'),
          isNewerFormat,
        };
      }
    }

    void validate().then((validation) => {
      if (!signal.aborted) setOutcome(validation);
    });
    return () => controller.abort();
  }, [openFile]);

  return outcome ?? { stage: 'checking', percent };
}
