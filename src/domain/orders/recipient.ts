import { formatPhone, normalizePhone } from '../phone';
import { foldText } from '../search';
import type { OrderFormValues } from './orderForm';
import type { OrderMessage } from './parseOrderMessage';

export const RECIPIENT_FIELDS = ['customerName', 'phone', 'address'] as const;

export type RecipientValues = Pick<OrderFormValues, (typeof RECIPIENT_FIELDS)[number]>;

/** What the app last put into the recipient's fields, as opposed to what the owner typed. */
export interface FilledRecipient extends RecipientValues {
  /** A customer often sends the details in several messages. */
  readonly isFromMessage: boolean;
}

function isSamePerson(previous: FilledRecipient, next: OrderMessage): boolean {
  if (previous.phone && next.phone) return normalizePhone(previous.phone) === next.phone;
  if (previous.customerName && next.customerName) {
    return foldText(previous.customerName) === foldText(next.customerName);
  }
  return previous.isFromMessage || (!next.customerName && !next.phone);
}

/**
 * Returns the fields after `next` is filled in. A field that `next` lacks stays, unless it still
 * holds what was filled in for another person.
 */
export function mergeRecipient(
  values: RecipientValues,
  previous: FilledRecipient,
  next: OrderMessage,
): RecipientValues {
  const getKeptValue = (field: keyof RecipientValues): string =>
    values[field] !== previous[field] || isSamePerson(previous, next) ? values[field] : '';
  return {
    customerName: next.customerName || getKeptValue('customerName'),
    phone: next.phone ? formatPhone(next.phone) : getKeptValue('phone'),
    address: next.address || getKeptValue('address'),
  };
}
