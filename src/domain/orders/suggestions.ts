import { getCustomerSearchKey } from '../debts/overview';
import { listRecords } from '../ledger/records';
import type { Ledger } from '../ledger/types';
import { filterUpTo } from '../lists';
import { memoizeByReference } from '../memoizeByReference';
import { createSearchKey, createSearchMatcher } from '../search';
import { listOrders } from './lookup';
import { getOrderSearchKey } from './orderList';
import type { Order, OrderItem } from './types';

export interface CustomerSuggestion {
  readonly name: string;
  readonly phone: string | null;
  readonly address: string;
}

export type ProductSuggestion = Pick<OrderItem, 'productName' | 'unitPrice'>;

const SUGGESTION_COUNT = 3;

const getRecipientSearchKey = memoizeByReference((order: Order): string =>
  createSearchKey([order.customerName], order.phone),
);

/** Suggests recipients of earlier orders with their latest address, then debt-book customers. */
export function suggestCustomers(ledger: Ledger, query: string): CustomerSuggestion[] {
  if (query.trim() === '') return [];
  const isMatch = createSearchMatcher(query);
  const suggestions = new Map<string, CustomerSuggestion>();

  /** Returns true once there are enough suggestions. */
  function addSuggestion(searchKey: string, suggestion: CustomerSuggestion): boolean {
    if (isMatch(searchKey) && !suggestions.has(searchKey)) suggestions.set(searchKey, suggestion);
    return suggestions.size >= SUGGESTION_COUNT;
  }

  const isFull = listOrders(ledger.orders).some((order) => {
    // Marketplaces mask their recipients. The order's key already exists, so it is tested first.
    if (order.externalId !== undefined || !isMatch(getOrderSearchKey(order))) return false;
    const { customerName: name, phone, address } = order;
    return addSuggestion(getRecipientSearchKey(order), { name, phone, address });
  });
  if (!isFull) {
    listRecords(ledger.customers).some((customer) => {
      const { name, phone } = customer;
      return addSuggestion(getCustomerSearchKey(customer), { name, phone, address: '' });
    });
  }
  return [...suggestions.values()];
}

export interface CatalogEntry {
  readonly searchKey: string;
  readonly item: OrderItem;
}

const getProductSearchKey = memoizeByReference((item: OrderItem): string =>
  createSearchKey([item.productName]),
);

/** Lists each product once, most recently ordered first, with its latest price. */
export const getProductCatalog = memoizeByReference((orders: readonly Order[]): CatalogEntry[] => {
  const entries = new Map<string, CatalogEntry>();
  orders.forEach((order) =>
    order.items.forEach((item) => {
      if (entries.has(item.productName)) return;
      entries.set(item.productName, { searchKey: getProductSearchKey(item), item });
    }),
  );
  return [...entries.values()];
});

export function suggestProducts(orders: readonly Order[], query: string): ProductSuggestion[] {
  if (query.trim() === '') return [];
  const isMatch = createSearchMatcher(query);
  return filterUpTo(getProductCatalog(orders), SUGGESTION_COUNT, ({ searchKey }) =>
    isMatch(searchKey),
  ).map(({ item: { productName, unitPrice } }) => ({ productName, unitPrice }));
}
