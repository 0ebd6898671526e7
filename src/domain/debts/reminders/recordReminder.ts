import { putRecord } from '../../ledger/changes';
import { updateSettings } from '../../ledger/settings';
import type { CommandContext, Ledger, LedgerChange } from '../../ledger/types';
import { requireCustomer } from '../lookup';

export interface ReminderRecord {
  readonly customerId: string;
  /** Replaces the owner's template. */
  readonly template?: string;
}

export function recordReminder(
  ledger: Ledger,
  { customerId, template }: ReminderRecord,
  { now }: CommandContext,
): LedgerChange[] {
  return [
    putRecord('customers', { ...requireCustomer(ledger, customerId), lastRemindedAt: now }),
    ...(template === undefined ? [] : updateSettings(ledger, { reminderTemplate: template })),
  ];
}
