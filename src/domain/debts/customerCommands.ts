import { getDay, type Day } from '../calendar';
import { deleteRecord, putRecord } from '../ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../ledger/types';
import { parseOptionalPhone } from '../phone';
import { normalizeText } from '../text';
import { UserFacingError } from '../UserFacingError';
import { getCustomerBalance } from './balance';
import { buildEntry, editEntry, touchCustomer } from './entryCommands';
import { findOpeningEntry, getEntries, requireCustomer } from './lookup';
import type { Customer, DebtEntry } from './types';

interface CustomerDetails {
  readonly name: string;
  readonly phone: string;
  readonly note: string;
}

export interface CustomerInput extends CustomerDetails {
  /** 0 means no opening balance. */
  readonly openingAmount: number;
  readonly openingDay: Day | null;
}

function normalizeDetails(details: CustomerDetails): Pick<Customer, 'name' | 'phone' | 'note'> {
  const name = normalizeText(details.name);
  if (name === '') throw new UserFacingError('common.validation.nameRequired');
  return { name, phone: parseOptionalPhone(details.phone), note: normalizeText(details.note) };
}

export function buildCustomer(details: CustomerDetails, context: CommandContext): Customer {
  const { now, createId } = context;
  return { id: createId(), ...normalizeDetails(details), createdAt: now, updatedAt: now };
}

function setOpeningBalance(
  customerId: string,
  openingEntry: DebtEntry | undefined,
  { openingAmount: amount, openingDay: day }: CustomerInput,
  context: CommandContext,
): LedgerChange[] {
  if (amount === 0) {
    return openingEntry ? [deleteRecord('debtEntries', openingEntry)] : [];
  }
  const entry = openingEntry
    ? editEntry(openingEntry, { amount, day, note: openingEntry.note }, context.now)
    : buildEntry({ customerId, kind: 'opening', amount, day, note: '' }, context);
  return [putRecord('debtEntries', entry)];
}

export function addCustomers(
  _ledger: Ledger,
  inputs: readonly CustomerInput[],
  context: CommandContext,
): LedgerChange[] {
  return inputs.flatMap((input) => {
    const customer = buildCustomer(input, context);
    return [
      putRecord('customers', customer),
      ...setOpeningBalance(customer.id, undefined, input, context),
    ];
  });
}

export function updateCustomer(
  ledger: Ledger,
  input: CustomerInput & { readonly customerId: string },
  context: CommandContext,
): LedgerChange[] {
  const { customerId } = input;
  const customer = { ...requireCustomer(ledger, customerId), ...normalizeDetails(input) };
  const openingEntry = findOpeningEntry(ledger, customerId);
  const openingDifference = input.openingAmount - (openingEntry?.amount ?? 0);
  const balance = getCustomerBalance(ledger, customerId) + openingDifference;
  return [
    touchCustomer(customer, balance, context.now),
    ...setOpeningBalance(customerId, openingEntry, input, context),
  ];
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
  input: { readonly customerId: string; readonly dueDay: Day | null },
  { now }: CommandContext,
): LedgerChange[] {
  const { dueDay: previousDueDay, ...customer } = requireCustomer(ledger, input.customerId);
  const { dueDay } = input;
  if (dueDay !== null && dueDay < getDay(now)) throw new UserFacingError('debts.errors.dueDayPast');
  const balance = getCustomerBalance(ledger, customer.id);
  return [touchCustomer(dueDay === null ? customer : { ...customer, dueDay }, balance, now)];
}
