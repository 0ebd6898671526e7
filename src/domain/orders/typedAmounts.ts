import type { OrderInput } from './orderCommands';
import type { OrderAmounts } from './totals';

/** Returns the amounts that the order form takes, in the order of its fields. */
export function listTypedAmounts(order: OrderAmounts): number[] {
  const { items, discount, shippingFee, prepaid } = order;
  return [...items.map(({ unitPrice }) => unitPrice), discount, shippingFee, prepaid];
}

/** Multiplies by `factor` each amount of `input` that is one of `amounts`. */
export function scaleTypedAmounts(
  input: OrderInput,
  amounts: readonly number[],
  factor: number,
): OrderInput {
  const scaleAmount = (amount: number): number =>
    amounts.includes(amount) ? amount * factor : amount;
  return {
    ...input,
    items: input.items.map((item) => ({ ...item, unitPrice: scaleAmount(item.unitPrice) })),
    discount: scaleAmount(input.discount),
    shippingFee: scaleAmount(input.shippingFee),
    prepaid: scaleAmount(input.prepaid),
  };
}
