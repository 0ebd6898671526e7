import { useShowToast } from '../../../components/Toast';
import type { Command } from '../../../domain/ledger/types';
import { formatError } from '../../../formatters/formatMessage';
import { useAppData } from '../../../hooks/useLedger';

/**
 * Stores each choice and key press as it happens. `useCommand` would drop one that arrives while
 * an earlier write is pending.
 */
export function useQueuedCommand(): <Input>(command: Command<Input>, input: Input) => void {
  const { session } = useAppData();
  const showToast = useShowToast();
  return (command, input) => {
    session.executeCommand(command, input).catch((error: unknown) => {
      showToast({ message: formatError(error, 'common.errors.writeFailed'), isError: true });
    });
  };
}
