import { createCustomer, createDebt, createLedger } from './records';

/** Large enough for a stored preview: "Chị Mai" owes 5,000 debts of 1.000 ₫ from December 2026. */
export function createLargeLedger() {
  const occurredAt = '2026-12-01T03:00:00.000Z';
  return createLedger({
    customers: [createCustomer({ id: 'mai', name: 'Chị Mai' })],
    entries: Array.from({ length: 5_000 }, () =>
      createDebt({ customerId: 'mai', amount: 1_000, occurredAt, createdAt: occurredAt }),
    ),
  });
}
