import { calculateHistory } from '../../src/domain/debts/history';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listRecords } from '../../src/domain/ledger/records';
import {
  findSupplier,
  getSupplierBalance,
  getSupplierEntries,
} from '../../src/domain/suppliers/lookup';
import {
  deleteSupplier,
  deleteSupplierEntry,
  saveSupplier,
  saveSupplierEntry,
  setSupplierDueDay,
} from '../../src/domain/suppliers/supplierCommands';
import { isNameTaken } from '../../src/domain/suppliers/supplierForm';
import { getSupplierOverview, searchSuppliers } from '../../src/domain/suppliers/supplierOverview';
import { getErrorMessage } from '../support/errors';
import { runCommand } from '../support/records';
import {
  createSupplier,
  createSupplierEntry,
  createSupplierLedger,
} from '../support/supplierRecords';

const TODAY = '2027-01-10';
const DETAILS = { name: 'Cô Sáu', phone: '', note: '', openingAmount: 0, openingDay: null };
const LEDGER = createSupplierLedger();

function saveEntry(ledger, kind, amount, overrides = {}) {
  const input = { supplierId: 'supplier1', kind, amount, note: '', day: null, hasVoucher: false };
  return runCommand(ledger, saveSupplierEntry, { ...input, ...overrides });
}

function listBalances(ledger) {
  return calculateHistory(getSupplierEntries(ledger, 'supplier1')).map((line) => line.balanceAfter);
}

describe('a supplier', () => {
  test('is added with an opening balance', () => {
    const ledger = runCommand(EMPTY_LEDGER, saveSupplier, { ...DETAILS, openingAmount: 900_000 });

    expect(listRecords(ledger.supplierEntries)).toMatchObject([
      { type: 'opening', amount: 900_000 },
    ]);
  });

  test.each([
    [300_000, [300_000]],
    [0, []],
  ])('with its opening balance edited to %d has the balances %j', (openingAmount, expected) => {
    const ledger = createSupplierLedger({ entries: [createSupplierEntry({ type: 'opening' })] });
    const input = { ...DETAILS, supplierId: 'supplier1', openingAmount };

    expect(listBalances(runCommand(ledger, saveSupplier, input))).toEqual(expected);
  });

  test('is deleted with its entries', () => {
    expect(runCommand(LEDGER, deleteSupplier, 'supplier1')).toEqual(EMPTY_LEDGER);
  });

  test('has its name taken in any spelling', () => {
    expect(isNameTaken(LEDGER, 'vua gao co sau', undefined)).toBe(true);
  });

  test('may keep its own name', () => {
    expect(isNameTaken(LEDGER, 'Vựa gạo Cô Sáu', createSupplier())).toBe(false);
  });
});

describe('an entry', () => {
  test('with an earlier day takes its position in the running balances', () => {
    const ledger = saveEntry(saveEntry(LEDGER, 'payment', 200_000), 'debt', 70_000, {
      day: '2027-01-02',
    });

    expect(listBalances(ledger)).toEqual([70_000, 570_000, 370_000]);
  });

  test('is replaced by its edit', () => {
    const ledger = saveEntry(LEDGER, 'debt', 450_000, { entryId: 'purchase1' });

    expect(listBalances(ledger)).toEqual([450_000]);
  });

  test('dated before the opening balance can move that balance back', () => {
    const ledger = createSupplierLedger({ entries: [createSupplierEntry({ type: 'opening' })] });
    const overrides = { day: '2026-12-20', shouldMoveOpening: true };

    expect(listBalances(saveEntry(ledger, 'payment', 100_000, overrides))).toEqual([
      500_000, 400_000,
    ]);
  });

  test.each([
    [{ amount: 0 }, 'Số tiền phải lớn hơn 0'],
    [{ day: '2027-01-11' }, 'Không chọn được ngày trong tương lai'],
    [{ supplierId: 'missing' }, 'Mối hàng này không còn trong sổ.'],
    [{ entryId: 'missing' }, 'Khoản này không còn trong sổ.'],
  ])('with %j is refused', (overrides, expected) => {
    expect(getErrorMessage(() => saveEntry(LEDGER, 'debt', 1_000, overrides))).toBe(expected);
  });
});

describe('the due day', () => {
  const input = { supplierId: 'supplier1', dueDay: '2027-01-15' };
  const promisedLedger = runCommand(LEDGER, setSupplierDueDay, input);
  const getDueDay = (ledger) => findSupplier(ledger, 'supplier1').dueDay;

  test('stays after a part payment', () => {
    expect(getDueDay(saveEntry(promisedLedger, 'payment', 499_000))).toBe('2027-01-15');
  });

  test('ends with the last payment', () => {
    expect(getDueDay(saveEntry(promisedLedger, 'payment', 500_000))).toBeUndefined();
  });

  test('returns when that payment is deleted', () => {
    const paidLedger = saveEntry(promisedLedger, 'payment', 500_000);
    const paymentId = getSupplierEntries(paidLedger, 'supplier1').at(-1).id;

    expect(getDueDay(runCommand(paidLedger, deleteSupplierEntry, paymentId))).toBe('2027-01-15');
  });

  test('is refused when nothing is owed', () => {
    const ledger = createSupplierLedger({ entries: [] });

    expect(getErrorMessage(() => runCommand(ledger, setSupplierDueDay, input))).toBe(
      'Tiệm không còn nợ mối này nên không cần hẹn trả.',
    );
  });
});

describe('the overview', () => {
  const ledger = createSupplierLedger({
    suppliers: [createSupplier({ id: 'bakery', name: 'Lò bánh mì' }), createSupplier()],
    entries: [
      createSupplierEntry({ type: 'opening', amount: 1_000 }),
      createSupplierEntry({ amount: 20_000, occurredAt: '2026-12-31T16:59:59.999Z' }),
      createSupplierEntry({ amount: 300_000, occurredAt: '2026-12-31T17:00:00.000Z' }),
      createSupplierEntry({ supplierId: 'bakery', type: 'payment', amount: 50_000 }),
    ],
  });
  const overview = getSupplierOverview(ledger, TODAY);
  const listIds = (summaries) => summaries.map(({ supplier }) => supplier.id);

  test('lists the highest balance first', () => {
    expect(listIds(overview.summaries)).toEqual(['supplier1', 'bakery']);
  });

  test('does not offset a debt by another supplier’s overpayment', () => {
    expect(getSupplierBalance(ledger, 'bakery')).toBe(-50_000);
    expect(overview).toMatchObject({ totalOwed: 321_000, creditorCount: 1 });
  });

  test('sums the month in Vietnam time, without opening balances', () => {
    expect(overview).toMatchObject({ monthPurchases: 300_000, monthPayments: 50_000 });
  });

  test('is searched without accents', () => {
    expect(listIds(searchSuppliers(overview.summaries, 'banh'))).toEqual(['bakery']);
  });
});
