import {
  allowAbsent,
  allowNull,
  isAmount,
  isInstant,
  isName,
  isReference,
  requireInteger,
  requireList,
  requireNonBlank,
  requireOneOf,
  requireRecord,
  requireText,
  type FieldRules,
} from '../ledger/fieldRules';
import {
  MAX_ORDER_ITEM_COUNT,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_REFERENCE_LENGTH,
} from '../limits';
import { ORDER_STATUSES } from '../orders/types';
import type { PlatformLine, PlatformVersion } from './types';

/** The fields that only an imported order has. */
export interface MarketplaceOrderFields {
  /** The marketplace's order id. With `channel`, it identifies an imported order. */
  readonly externalId?: string;
  readonly buyerUsername?: string;
  /** Where the order differs from it, the owner has edited the order. Format 1 lacks it. */
  readonly platformVersion?: PlatformVersion;
}

const isPlatformLine = requireRecord<PlatformLine>({
  productName: requireNonBlank(MAX_PRODUCT_NAME_LENGTH),
  quantity: requireInteger(1, MAX_QUANTITY),
  unitPrice: isAmount,
  discount: isAmount,
  returnedQuantity: requireInteger(0, MAX_QUANTITY),
  returnedDiscount: isAmount,
});

const isPlatformVersion = requireRecord<PlatformVersion>({
  status: requireOneOf(ORDER_STATUSES),
  lines: requireList(MAX_ORDER_ITEM_COUNT, isPlatformLine),
  orderDiscount: isAmount,
  completedAt: allowNull(isInstant),
  trackingNumber: requireText(MAX_REFERENCE_LENGTH),
});

export const MARKETPLACE_ORDER_FIELDS: FieldRules<MarketplaceOrderFields> = {
  externalId: allowAbsent(isReference),
  buyerUsername: allowAbsent(isName),
  platformVersion: allowAbsent(isPlatformVersion),
};
