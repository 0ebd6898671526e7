import type { CommandContext } from '../../ledger/types';
import { addAmounts } from '../../money';
import { findAmountsError } from '../../orders/orderRules';
import { calculateGoodsValue, calculateOrderTotals } from '../../orders/totals';
import type { Order } from '../../orders/types';
import { combineLines, PLATFORM_SHIPPING } from '../platformVersion';
import type { NetOrder, PlatformLine } from '../types';

type Amounts = Pick<NetOrder, 'items' | 'discount'>;

/** Returns one line for each product and price, sorted, without discounts or returns. */
export function toPlatformLines(items: Amounts['items']): PlatformLine[] {
  const lines = items.map(({ productName, quantity, unitPrice }) => ({
    productName,
    quantity,
    unitPrice,
    discount: 0,
    returnedQuantity: 0,
    returnedDiscount: 0,
  }));
  return combineLines(lines, addAmounts);
}

export function hasSameItems(left: Amounts, right: Amounts): boolean {
  return (
    JSON.stringify(toPlatformLines(left.items)) === JSON.stringify(toPlatformLines(right.items))
  );
}

export function hasSameAmounts(left: Amounts, right: Amounts): boolean {
  return left.discount === right.discount && hasSameItems(left, right);
}

/** The platform collects the money, so the order is prepaid and has no shipping fee. */
export function createPlatformAmounts(
  { items, discount }: Amounts,
  { createId }: CommandContext,
): Pick<Order, 'items' | 'discount' | 'prepaid' | 'shippingFee' | 'shippingPaidBy'> {
  return {
    items: items.map((item) => ({ id: createId(), ...item })),
    discount,
    prepaid: calculateGoodsValue({ items, discount }),
    ...PLATFORM_SHIPPING,
  };
}

/** Keeps a shipping fee and a partial prepayment that the owner typed. */
export function replaceGoods(order: Order, amounts: Amounts, context: CommandContext): Order {
  const { items, discount } = createPlatformAmounts(amounts, context);
  const { total } = calculateOrderTotals({ ...order, items, discount });
  const prepaid = calculateOrderTotals(order).cod === 0 ? total : Math.min(order.prepaid, total);
  const replaced = { ...order, items, discount, prepaid };
  const amountsError = findAmountsError(replaced);
  if (amountsError) throw amountsError;
  return replaced;
}
