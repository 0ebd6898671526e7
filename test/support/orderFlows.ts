import { fill, press } from './interactions';
import { createLedger, createOrder } from './records';
import { renderApp } from './renderApp';

export async function openOrderList(orders, records) {
  const app = await renderApp({ ledger: createLedger({ orders, ...records }) });
  await press('Đơn hàng');
  return app;
}

export async function pasteMessage(text) {
  await press('Dán tin nhắn');
  await fill({ 'Tin nhắn của khách': text });
  await press('Điền vào đơn');
}

export async function openOrder(overrides, records) {
  const app = await openOrderList([createOrder(overrides)], records);
  await press('DH0001');
  return app;
}
