import { object, string, type ObjectSchema } from 'yup';

import { getDay, type Day } from '../calendar';
import {
  customerNameSchema,
  formatAmountField,
  noteSchema,
  optionalAmountSchema,
  optionalPhoneSchema,
  readAmountField,
} from '../fieldSchemas';
import { formatPhone, parseOptionalPhone } from '../phone';
import { foldText } from '../search';
import type { CustomerInput } from './customerCommands';
import type { Account, AccountEntry, Customer } from './types';

export interface CustomerFormValues {
  name: string;
  phone: string;
  openingAmount: string;
  openingDay: Day;
  note: string;
}

export const customerFormSchema: ObjectSchema<CustomerFormValues> = object({
  name: customerNameSchema,
  phone: optionalPhoneSchema,
  openingAmount: optionalAmountSchema,
  openingDay: string().defined(),
  note: noteSchema,
});

export function createCustomerFormValues(
  customer: Account | undefined,
  openingEntry: AccountEntry | undefined,
  today: Day,
): CustomerFormValues {
  return {
    name: customer?.name ?? '',
    phone: formatPhone(customer?.phone ?? ''),
    openingAmount: formatAmountField(openingEntry?.amount ?? 0),
    openingDay: openingEntry ? getDay(openingEntry.occurredAt) : today,
    note: customer?.note ?? '',
  };
}

/** Tells whether the form changes the name or the phone that identify `customer`. */
export function isIdentityChanged(customer: Customer, values: CustomerInput): boolean {
  return (
    foldText(values.name) !== foldText(customer.name) ||
    parseOptionalPhone(values.phone) !== customer.phone
  );
}

export function readCustomerForm(values: CustomerFormValues): CustomerInput {
  return { ...values, openingAmount: readAmountField(values.openingAmount) };
}
