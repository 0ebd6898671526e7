import { formatDate, type Day } from '../../domain/calendar';
import { translate } from '../../locales/i18n';

export interface PaymentRequest {
  readonly amount: number;
  /** Printed above the amount. */
  readonly caption: string;
  /** Encoded in the QR code, and shown by the payer's bank. */
  readonly purpose: string;
}

export function createBalanceRequest(name: string, balance: number, today: Day): PaymentRequest {
  return {
    amount: balance,
    caption: translate('collection.reminder.asOf', { name, date: formatDate(today) }),
    purpose: translate('collection.qr.purpose', { name }),
  };
}
