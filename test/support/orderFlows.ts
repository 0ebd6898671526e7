import { fillFields, pressControls } from './interactions';
import { createLedger, createOrder } from './records';
import { renderApp } from './renderApp';

export async function openOrderList(orders, records) {
  const app = await renderApp({ ledger: createLedger({ orders, ...records }) });
  await pressControls('Đơn hàng');
  return app;
}

export async function pasteMessage(text) {
  await pressControls('Dán tin nhắn');
  await fillFields({ 'Tin nhắn của khách': text });
  await pressControls('Điền vào đơn');
}

export async function openOrder(overrides, records) {
  const app = await openOrderList([createOrder(overrides)], records);
  await pressControls('DH0001');
  return app;
}
