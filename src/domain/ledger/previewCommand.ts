import { getLastInstantOfDay, type Day } from '../calendar';
import { UserFacingError } from '../UserFacingError';
import { applyChanges } from './applyChanges';
import type { Command, Ledger } from './types';

export interface CommandPreview {
  /** The ledger after the command, or the unchanged one after a refusal. */
  readonly ledger: Ledger;
  readonly error?: UserFacingError;
}

/** Runs `command` without storing it, so that a screen can show a result and repeat no rule. */
export function previewCommand<Input>(
  ledger: Ledger,
  command: Command<Input>,
  input: Input,
  today: Day,
): CommandPreview {
  let idCount = 0;
  const context = { now: getLastInstantOfDay(today), createId: () => `preview${++idCount}` };
  try {
    return { ledger: applyChanges(ledger, command(ledger, input, context)) };
  } catch (error) {
    if (error instanceof UserFacingError) return { ledger, error };
    throw error;
  }
}
