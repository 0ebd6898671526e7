import { createDebtorLedger } from './flows';
import { pressControls } from './interactions';
import { createDebt, createSale } from './records';
import { renderApp } from './renderApp';

export const IN_2026 = '2026-05-05T03:00:00.000Z';

/** Has 1.200.000.000 ₫ of orders and a credit sale of 500.000 ₫ in 2026. */
export const TAX_LEDGER = createDebtorLedger({
  orders: [createSale(1_200_000_000, IN_2026)],
  entries: [createDebt({ occurredAt: IN_2026 })],
});

export async function openTax(ledger = TAX_LEDGER, options = {}) {
  const app = await renderApp({ ledger, ...options });
  await pressControls('Thuế');
  return app;
}
