import { useEffect, useRef, useState } from 'react';

import { formatError } from '../../../formatters/formatMessage';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useLedger';
import { useServices } from '../../../hooks/useServices';
import type { PickedFile } from '../../../services/FileService';
import { FileError, previewImport, type ImportPreview, type ImportProgress } from './previewImport';

type ImportState =
  | { readonly stage: 'idle' }
  | ({ readonly stage: 'reading' } & ImportProgress)
  | { readonly stage: 'failed'; readonly message: string; readonly fileName: string | null }
  | { readonly stage: 'preview'; readonly preview: ImportPreview };

interface PlatformFiles {
  readonly state: ImportState;
  readonly pickFiles: () => void;
  readonly cancelReading: () => void;
}

function describeFailure(error: unknown, fileCount: number): ImportState {
  const isFileError = error instanceof FileError;
  return {
    stage: 'failed',
    message: formatError(isFileError ? error.reason : error, 'orderImport.errors.unreadable'),
    fileName: isFileError && fileCount > 1 ? error.fileName : null,
  };
}

/** Picks and reads order and income exports. Nothing is saved. */
export function usePlatformFiles(): PlatformFiles {
  const { files } = useServices();
  const { session } = useAppData();
  const { runAction } = useAction('orderImport.errors.unreadable');
  const [state, setState] = useState<ImportState>({ stage: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function readFiles(pickedFiles: readonly PickedFile[]): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: ImportProgress): void =>
      setState({ stage: 'reading', ...progress });
    const result = await previewImport(session, pickedFiles, { onProgress, signal }).then(
      (preview): ImportState => ({ stage: 'preview', preview }),
      (error: unknown) => describeFailure(error, pickedFiles.length),
    );
    if (!signal.aborted) setState(result);
  }

  async function pickFiles(): Promise<void> {
    const pickedFiles = await files.pickFiles();
    // Not awaited, so that a stopped read that never settles cannot block the next pick.
    if (pickedFiles.length > 0) void readFiles(pickedFiles);
  }

  function cancelReading(): void {
    controllerRef.current?.abort();
    setState({ stage: 'idle' });
  }

  return { state, pickFiles: () => runAction(pickFiles), cancelReading };
}
