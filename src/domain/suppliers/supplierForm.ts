import type { ObjectSchema } from 'yup';

import { customerFormSchema, type CustomerFormValues } from '../debts/customerForm';
import { createRequiredTextSchema } from '../fieldSchemas';
import { listRecords } from '../ledger/records';
import type { Ledger } from '../ledger/types';
import { MAX_NAME_LENGTH } from '../limits';
import { foldText } from '../search';
import type { Supplier } from './types';

export const supplierFormSchema: ObjectSchema<CustomerFormValues> = customerFormSchema.shape({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, { key: 'suppliers.errors.nameRequired' }),
});

/** Tells whether a new or changed `name` is another supplier's, ignoring accents and case. */
export function isNameTaken(
  ledger: Ledger,
  name: string,
  editedSupplier: Supplier | undefined,
): boolean {
  const hasName = (supplier: Supplier): boolean => foldText(supplier.name) === foldText(name);
  if (editedSupplier && hasName(editedSupplier)) return false;
  return listRecords(ledger.suppliers).some(hasName);
}
