import type { Day } from '../calendar';
import { deleteRecord, putRecord } from '../ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { UserFacingError } from '../UserFacingError';
import { getCustomerBalance } from './balance';
import { combineDetails, normalizeDetails, type CustomerDetails } from './customerDetails';
import { setPromise } from './duePromise';
import { buildEntry } from './entryCommands';
import { reviseOpening, type EntryFields, type OpeningFields } from './entryFields';
import { getEntries, requireCustomer } from './lookup';
import { reviseAccount, putUpdatedCustomer } from './reviseAccount';
import type { Customer, DebtEntry } from './types';

export type CustomerInput = CustomerDetails & OpeningFields;

export interface CustomerEdit extends CustomerInput {
  readonly customerId: string;
}

export function buildCustomer(details: CustomerDetails, context: CommandContext): Customer {
  const { now, createId } = context;
  return { id: createId(), ...normalizeDetails(details), createdAt: now, updatedAt: now };
}

/** Returns one entry, or none for an amount of 0. */
function buildOpeningEntries(
  { customerId, openingAmount: amount, openingDay: day }: CustomerEdit,
  otherEntries: readonly DebtEntry[],
  context: CommandContext,
): DebtEntry[] {
  if (amount === 0) return [];
  return [
    buildEntry({ customerId, kind: 'opening', amount, day, note: '' }, context, otherEntries),
  ];
}

export function addCustomers(
  _ledger: Ledger,
  inputs: readonly CustomerInput[],
  context: CommandContext,
): LedgerChange[] {
  return inputs.flatMap((input) => {
    const customer = buildCustomer(input, context);
    const entries = buildOpeningEntries({ ...input, customerId: customer.id }, [], context);
    return [
      putRecord('customers', customer),
      ...entries.map((entry) => putRecord('debtEntries', entry)),
    ];
  });
}

/** Adds a customer with a first purchase on credit, which is a debt and not an opening balance. */
export function addCustomerWithDebt(
  _ledger: Ledger,
  { name, phone, ...fields }: Omit<CustomerDetails, 'note'> & EntryFields,
  context: CommandContext,
): LedgerChange[] {
  const customer = buildCustomer({ name, phone, note: '' }, context);
  const entry = buildEntry({ ...fields, customerId: customer.id, kind: 'debt' }, context);
  return [putRecord('customers', customer), putRecord('debtEntries', entry)];
}

/** Adds what was typed for a new customer to one who is already in the book, under that one's name. */
export function addToCustomer(
  ledger: Ledger,
  input: CustomerEdit,
  context: CommandContext,
): LedgerChange[] {
  const customer = combineDetails(
    requireCustomer(ledger, input.customerId),
    normalizeDetails(input),
  );
  const entries = getEntries(ledger, customer.id);
  const openingEntries = buildOpeningEntries(input, entries, context);
  return reviseAccount(ledger, customer, [...entries, ...openingEntries], context.now);
}

export function updateCustomer(
  ledger: Ledger,
  input: CustomerEdit,
  context: CommandContext,
): LedgerChange[] {
  const { customerId } = input;
  const customer = { ...requireCustomer(ledger, customerId), ...normalizeDetails(input) };
  const entries = reviseOpening(getEntries(ledger, customerId), { customerId }, input, context);
  return reviseAccount(ledger, customer, entries, context.now);
}

export function deleteCustomer(ledger: Ledger, customerId: string): LedgerChange[] {
  const customer = requireCustomer(ledger, customerId);
  return [
    ...getEntries(ledger, customerId).map((entry) => deleteRecord('debtEntries', entry)),
    deleteRecord('customers', customer),
  ];
}

/** A null `dueDay` clears the promise. */
export function setDueDay(
  ledger: Ledger,
  { customerId, dueDay }: { readonly customerId: string; readonly dueDay: Day | null },
  { now }: CommandContext,
): LedgerChange[] {
  const customer = setPromise(requireCustomer(ledger, customerId), dueDay, now);
  if (dueDay !== null && getCustomerBalance(ledger, customerId) <= 0) {
    throw new UserFacingError('debts.errors.nothingOwed');
  }
  return [putUpdatedCustomer(customer, now)];
}
