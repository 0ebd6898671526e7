import { assertMaxLength } from '../assertions';
import { MAX_NAME_LENGTH, MAX_REFERENCE_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import { formatPhone, parseOptionalPhone } from '../phone';
import { normalizeText } from '../text';
import { UserFacingError } from '../UserFacingError';
import type { Customer } from './types';

/** As typed. */
export interface CustomerDetails {
  readonly name: string;
  readonly phone: string;
  readonly note: string;
}

export function normalizeDetails(
  details: CustomerDetails,
): Pick<Customer, 'name' | 'phone' | 'note'> {
  const name = normalizeText(details.name);
  const note = normalizeText(details.note);
  if (name === '') throw new UserFacingError('common.validation.nameRequired');
  assertMaxLength(name, MAX_NAME_LENGTH);
  assertMaxLength(note, MAX_TEXT_LENGTH);
  assertMaxLength(details.phone, MAX_REFERENCE_LENGTH);
  return { name, phone: parseOptionalPhone(details.phone), note };
}

/** Adds the phone and the note of `other` to `customer`. A second phone goes into the note. */
export function combineDetails(
  customer: Customer,
  other: Pick<Customer, 'phone' | 'note'>,
): Customer {
  const phone = customer.phone ?? other.phone;
  const secondPhone = other.phone === null || other.phone === phone ? '' : formatPhone(other.phone);
  const note = [...new Set([customer.note, other.note, secondPhone])].filter(Boolean).join('\n');
  if (note.length > MAX_TEXT_LENGTH) {
    throw new UserFacingError('debts.errors.notesTooLong', { maxLength: MAX_TEXT_LENGTH });
  }
  return { ...customer, phone, note };
}
