import { object, string, type ObjectSchema } from 'yup';

import { getDay, type Day } from '../calendar';
import {
  createTextSchema,
  customerNameSchema,
  formatAmountField,
  optionalAmountSchema,
  optionalPhoneSchema,
  readAmountField,
} from '../fieldSchemas';
import { MAX_TEXT_LENGTH } from '../limits';
import { formatPhone } from '../phone';
import type { CustomerInput } from './customerCommands';
import type { Customer, DebtEntry } from './types';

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
  note: createTextSchema(MAX_TEXT_LENGTH),
});

export function createCustomerFormValues(
  customer: Customer | undefined,
  openingEntry: DebtEntry | undefined,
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

export function readCustomerForm(values: CustomerFormValues): CustomerInput {
  return { ...values, openingAmount: readAmountField(values.openingAmount) };
}
