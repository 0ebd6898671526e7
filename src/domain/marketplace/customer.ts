import { DEFAULT_CUSTOMER_NAMES } from './reading/orderFormats';
import type { ExportedCustomer } from './types';

export function isMasked(text: string): boolean {
  return text.includes('*');
}

/** A recipient's name says more than a username, which says more than a mask or the default name. */
function rankName({ customerName, buyerUsername }: ExportedCustomer): number {
  if (isMasked(customerName) || Object.values(DEFAULT_CUSTOMER_NAMES).includes(customerName))
    return 0;
  return customerName === buyerUsername ? 1 : 2;
}

/** Keeps what `known` has, and takes from `other` only what is empty or masked. */
export function fillCustomer(known: ExportedCustomer, other: ExportedCustomer): ExportedCustomer {
  const buyerUsername = known.buyerUsername ?? other.buyerUsername;
  return {
    customerName: rankName(other) > rankName(known) ? other.customerName : known.customerName,
    phone: known.phone ?? other.phone,
    address: known.address || other.address,
    ...(buyerUsername !== undefined && { buyerUsername }),
  };
}
