import { createLedger, createOrder, createOrderItem } from './records';

/** Returns an order that GHTK delivered. Its id, code and tracking number end in `number`. */
export function createParcel(number, cod, overrides = {}) {
  return createOrder({
    id: `order${number}`,
    code: `DH000${number}`,
    status: 'completed',
    courier: 'GHTK',
    trackingNumber: `S10020030${number}`,
    shippingFee: 20_000,
    items: [createOrderItem({ unitPrice: cod - 20_000 })],
    ...overrides,
  });
}

/** GHTK holds 460.000, 380.000 and 215.000, each with 20.000 of shipping paid by the customer. */
export const PARCELS = [
  createParcel(1, 460_000),
  createParcel(2, 380_000),
  createParcel(3, 215_000),
];

export function createParcelLedger(...otherOrders) {
  return createLedger({ orders: [...PARCELS, ...otherOrders] });
}
