import { formatBankAccount } from '../domain/debts/bank/banks';
import { fillTemplate, type TemplateValues } from '../domain/debts/reminders/template';
import type { Settings } from '../domain/ledger/settings';
import { formatMoney } from '../domain/money';
import { translate } from '../locales/i18n';

export interface ReminderRecipient {
  readonly name: string;
  readonly balance: number;
}

export function getReminderTemplate(settings: Settings): string {
  return settings.reminderTemplate ?? translate('collection.reminder.defaultTemplate');
}

export function createTemplateValues(
  settings: Settings,
  recipient: ReminderRecipient,
): TemplateValues {
  const labels = translate('collection.reminder.placeholders', { returnObjects: true });
  return {
    [labels.name]: recipient.name,
    [labels.amount]: formatMoney(recipient.balance),
    [labels.shopName]: settings.shopName || translate('collection.reminder.unnamedShop'),
  };
}

/** Returns the owner's words for one customer, without the bank account. */
export function formatReminderMessage(settings: Settings, recipient: ReminderRecipient): string {
  return fillTemplate(getReminderTemplate(settings), createTemplateValues(settings, recipient));
}

/** The account is no part of the template, so a changed account can never be left behind in it. */
export function appendBankAccount(message: string, { bankAccount }: Settings): string {
  if (bankAccount === undefined) return message;
  const accountLine = translate('collection.reminder.accountLine', {
    account: formatBankAccount(bankAccount),
    holderName: bankAccount.holderName,
  });
  return `${message.trim()}\n${accountLine}`.trim();
}
