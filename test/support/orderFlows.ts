import { press } from './interactions';
import { createLedger, createOrder } from './records';
import { renderApp } from './renderApp';

export async function openOrderList(orders, records) {
  const app = await renderApp({ ledger: createLedger({ orders, ...records }) });
  await press('Đơn hàng');
  return app;
}

export async function openOrder(overrides, records) {
  const app = await openOrderList([createOrder(overrides)], records);
  await press('DH0001');
  return app;
}
