import { useTranslation } from 'react-i18next';

import { useShowToast } from '../components/Toast';
import type { Command } from '../domain/ledger/types';
import type { Commit } from '../state/LedgerSession';
import { useAction } from './useAction';
import { useAppData } from './useLedger';

interface CommandOptions {
  /** Shown in a toast that offers to undo the command. */
  readonly undoMessage?: string;
  /** The toast's second line, which names who or what changed. */
  readonly undoDetail?: string;
  readonly onSuccess?: (commit: Commit) => void;
}

interface CommandRunner {
  readonly isSaving: boolean;
  /** Does nothing while an earlier write is pending. A failure shows a toast and changes nothing. */
  readonly executeCommand: <Input>(
    command: Command<Input>,
    input: Input,
    options?: CommandOptions,
  ) => Promise<void>;
  /** Reverts `commit`, unless another commit has followed it. */
  readonly undoCommit: (commit: Commit, onSuccess?: () => void) => Promise<void>;
}

export function useCommand(): CommandRunner {
  const { t } = useTranslation();
  const { session } = useAppData();
  const showToast = useShowToast();
  const { isRunning, runAction } = useAction('common.errors.writeFailed');

  const undoCommit: CommandRunner['undoCommit'] = (commit, onSuccess) =>
    runAction(async () => {
      await session.undoCommit(commit);
      showToast({ message: t('common.undone') });
      onSuccess?.();
    });

  const offerUndo = (commit: Commit, message: string, detail?: string): void => {
    const action = { label: t('common.undo'), onPress: () => undoCommit(commit) };
    const hideToast = showToast({ message, detail, action });
    // An undo is valid only until the next commit.
    const unsubscribe = session.subscribe(() => {
      unsubscribe();
      hideToast();
    });
  };

  const executeCommand: CommandRunner['executeCommand'] = (
    command,
    input,
    { undoMessage, undoDetail, onSuccess } = {},
  ) =>
    runAction(async () => {
      const commit = await session.executeCommand(command, input);
      if (undoMessage !== undefined) offerUndo(commit, undoMessage, undoDetail);
      onSuccess?.(commit);
    });
  return { isSaving: isRunning, executeCommand, undoCommit };
}
