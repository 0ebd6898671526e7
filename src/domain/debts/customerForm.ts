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
import type { Ledger } from '../ledger/types';
import { formatPhone } from '../phone';
import type { CustomerInput } from './customerCommands';
import { findCustomer, findOpeningEntry } from './lookup';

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
  ledger: Ledger,
  customerId: string | undefined,
  today: Day,
): CustomerFormValues {
  const customer = customerId === undefined ? undefined : findCustomer(ledger, customerId);
  const openingEntry = customer && findOpeningEntry(ledger, customer.id);
  return {
    name: customer?.name ?? '',
    phone: formatPhone(customer?.phone ?? ''),
    openingAmount: formatAmountField(openingEntry?.amount ?? 0),
    openingDay: openingEntry ? getDay(openingEntry.occurredAt) : today,
    note: customer?.note ?? '',
  };
}

export function readCustomerForm(values: CustomerFormValues): CustomerInput {
  return { ...values, openingAmount: readAmountField(values.openingAmount) };
}
