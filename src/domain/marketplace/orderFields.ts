import { allowAbsent, isName, isReference, type FieldRules } from '../ledger/fieldRules';

/** The fields that only an imported order has. */
export interface MarketplaceOrderFields {
  /** The marketplace's order id. With `channel`, it identifies an imported order. */
  readonly externalId?: string;
  readonly buyerUsername?: string;
}

export const MARKETPLACE_ORDER_FIELDS: FieldRules<MarketplaceOrderFields> = {
  externalId: allowAbsent(isReference),
  buyerUsername: allowAbsent(isName),
};
