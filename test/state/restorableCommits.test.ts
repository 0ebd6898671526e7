import { MemoryLedgerStore } from '../../dev/standIns/MemoryLedgerStore';
import { saveSale } from '../../src/domain/cash/cashCommands';
import { addEntry } from '../../src/domain/debts/entryCommands';
import { putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { countRecords } from '../../src/domain/ledger/records';
import { updateSettings } from '../../src/domain/ledger/settings';
import { formatMessage } from '../../src/formatters/formatMessage';
import { LedgerSession } from '../../src/state/LedgerSession';
import { createContext, createCustomer, createLedger, createOrder } from '../support/records';

function createSession(ledger = EMPTY_LEDGER) {
  return new LedgerSession(new MemoryLedgerStore(ledger), ledger, createContext);
}

function putOrder(_ledger, fields) {
  return [putRecord('orders', { ...createOrder(), ...fields })];
}

const LONG_SALE = { amount: 1_000, note: 'x'.repeat(501), day: null, span: 'single' };
const LONG_ITEM = { id: 'item1', productName: 'x'.repeat(401), quantity: 1, unitPrice: 1_000 };

test.each([
  ['a field', saveSale, LONG_SALE, 'Ghi chú'],
  ['an order item', putOrder, { items: [LONG_ITEM] }, 'Tên sản phẩm'],
  ['a rule over several fields', putOrder, { prepaid: 9_000_000_000 }, 'trả trước'],
  ['a setting', updateSettings, { shopName: 'x'.repeat(81) }, 'Tên cửa hàng'],
])(
  'a commit that would invalidate the backup through %s names it',
  async (_name, command, input, text) => {
    const error = await createSession()
      .executeCommand(command, input)
      .catch((reason) => reason);

    expect(formatMessage(error).toLowerCase()).toContain(text.toLowerCase());
  },
);

test('a commit that would invalidate the backup stores nothing', async () => {
  const session = createSession();

  await expect(session.executeCommand(saveSale, LONG_SALE)).rejects.toThrow('backup.notStorable');

  expect(session.getLedger()).toBe(EMPTY_LEDGER);
});

test('a customer that was stored with an invalid field still takes a debt', async () => {
  const customers = [createCustomer({ note: 'x'.repeat(501) })];
  const session = createSession(createLedger({ customers }));
  const input = { customerId: 'customer1', kind: 'debt', amount: 1_000, note: '', day: null };

  await session.executeCommand(addEntry, input);

  expect(countRecords(session.getLedger().debtEntries)).toBe(1);
});
