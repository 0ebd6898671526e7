import { getDay } from '../../src/domain/calendar';
import { getCustomerBalance } from '../../src/domain/debts/balance';
import { addToCustomer, setDueDay, updateCustomer } from '../../src/domain/debts/customerCommands';
import {
  addEntry,
  deleteEntry,
  moveEntry,
  switchEntryType,
  updateEntry,
} from '../../src/domain/debts/entryCommands';
import { calculateHistory } from '../../src/domain/debts/history';
import { findCustomer, getEntries } from '../../src/domain/debts/lookup';
import { mergeCustomers } from '../../src/domain/debts/mergeCustomers';
import { getErrorMessage } from '../support/errors';
import { createCustomer, createDebt, createLedger, runCommand } from '../support/records';

const customerId = 'customer1';
const CUSTOMER_INPUT = { customerId, name: 'Mai', phone: '', note: '', openingDay: null };
const WRITE_OFF_ERROR = 'Không bớt được nhiều hơn số còn nợ';

/** Entry N is `eN`, at 10:00 on N January 2027. Each row is a kind, an amount and any overrides. */
function createAccount(rows, customer = {}, otherCustomer = {}) {
  return createLedger({
    customers: [
      createCustomer(customer),
      createCustomer({ id: 'other', name: 'Lan', phone: null, ...otherCustomer }),
    ],
    entries: rows.map(([kind, amount, overrides], index) =>
      createDebt({
        id: `e${index + 1}`,
        ...(kind === 'writeOff' ? { type: 'payment', isWriteOff: true } : { type: kind }),
        amount,
        occurredAt: `2027-01-0${index + 1}T03:00:00.000Z`,
        createdAt: `2027-01-0${index + 1}T03:00:00.000Z`,
        ...overrides,
      }),
    ),
  });
}

function runAdd(ledger, kind, amount, fields = {}, now = undefined) {
  const input = { customerId, kind, amount, note: '', day: null, ...fields };
  return runCommand(ledger, addEntry, input, now);
}

function runEdit(ledger, entryId, amount, fields = {}) {
  const input = { customerId, entryId, amount, note: '', day: null, ...fields };
  return runCommand(ledger, updateEntry, input);
}

function runOnEntry(ledger, command, entryId) {
  return runCommand(ledger, command, { customerId, entryId, targetCustomerId: 'other' });
}

function listBalances(ledger, id = customerId) {
  return calculateHistory(getEntries(ledger, id)).map(({ balanceAfter }) => balanceAfter);
}

describe('a write-off of 5.000 on a debt of 105.000', () => {
  const ROWS = [
    ['debt', 105_000],
    ['writeOff', 5_000],
  ];
  const LEDGER = createAccount(ROWS);

  test.each([
    ['deleted', deleteEntry, []],
    ['moved to another customer', moveEntry, []],
    ['switched to a payment', switchEntryType, [-105_000]],
  ])('is removed when the debt is %s', (_action, command, expected) => {
    expect(listBalances(runOnEntry(LEDGER, command, 'e1'))).toEqual(expected);
  });

  test('shrinks when the debt is edited below it', () => {
    expect(listBalances(runEdit(LEDGER, 'e1', 3_000))).toEqual([3_000, 0]);
  });

  test('stays when the edited debt still covers it', () => {
    expect(listBalances(runEdit(LEDGER, 'e1', 50_000))).toEqual([50_000, 45_000]);
  });

  test('shrinks when the payments after it cover the edited debt', () => {
    const ledger = createAccount([...ROWS, ['payment', 60_000], ['payment', 40_000]]);

    expect(listBalances(runEdit(ledger, 'e1', 102_000))).toEqual([102_000, 100_000, 40_000, 0]);
  });

  test('is removed when a full payment is back-dated to before it', () => {
    const ledger = runAdd(LEDGER, 'payment', 105_000, { day: '2027-01-01' });

    expect(listBalances(ledger)).toEqual([105_000, 0]);
  });

  test('does not pass to a later purchase when its debt is deleted', () => {
    const ledger = createAccount([...ROWS, ['debt', 50_000]]);

    expect(listBalances(runOnEntry(ledger, deleteEntry, 'e1'))).toEqual([50_000]);
  });

  test('stays when a correction concerns a later round of debt', () => {
    const ledger = createAccount([
      ...ROWS,
      ['payment', 100_000],
      ['debt', 70_000],
      ['payment', 70_000],
    ]);

    expect(getCustomerBalance(runOnEntry(ledger, deleteEntry, 'e4'), customerId)).toBe(-70_000);
  });

  test('stays when the customer then overpays', () => {
    expect(getCustomerBalance(runAdd(LEDGER, 'payment', 200_000), customerId)).toBe(-100_000);
  });

  test('cannot be dated before the debt', () => {
    expect(getErrorMessage(() => runEdit(LEDGER, 'e2', 5_000, { day: '2026-12-31' }))).toBe(
      WRITE_OFF_ERROR,
    );
  });

  test('cannot move to a customer who owes nothing', () => {
    expect(getErrorMessage(() => runOnEntry(LEDGER, moveEntry, 'e2'))).toBe(WRITE_OFF_ERROR);
  });
});

test.each([
  [0, []],
  [2_000, [2_000, 0]],
])('an opening balance changed to %d adjusts its write-off', (openingAmount, expected) => {
  const ledger = createAccount([
    ['opening', 105_000],
    ['writeOff', 5_000],
  ]);

  const updated = runCommand(ledger, updateCustomer, { ...CUSTOMER_INPUT, openingAmount });

  expect(listBalances(updated)).toEqual(expected);
});

test('a stored write-off above the balance survives an edit of its note', () => {
  const ledger = createAccount([['writeOff', 5_000]]);

  expect(listBalances(runEdit(ledger, 'e1', 5_000, { note: 'Số lẻ' }))).toEqual([-5_000]);
});

describe.each([
  ['stored in format 1', createAccount([['debt', 200_000]], { dueDay: '2027-01-15' })],
  [
    'made on 2 January',
    runCommand(
      createAccount([['debt', 200_000]]),
      setDueDay,
      { customerId, dueDay: '2027-01-15' },
      '2027-01-02T03:00:00.000Z',
    ),
  ],
])('a promise %s', (_origin, promised) => {
  const paid = runAdd(promised, 'payment', 200_000, {}, '2027-01-08T03:00:00.000Z');
  const paymentId = getEntries(paid, customerId)[1].id;
  const getDueDay = (ledger) => findCustomer(ledger, customerId).dueDay;

  test.each([
    ['deleted', deleteEntry],
    ['moved to another customer', moveEntry],
    ['switched to a debt', switchEntryType],
  ])('is restored when the full payment is %s', (_action, command) => {
    expect(getDueDay(runOnEntry(paid, command, paymentId))).toBe('2027-01-15');
  });

  test('is restored when the full payment is reduced', () => {
    expect(getDueDay(runEdit(paid, paymentId, 20_000))).toBe('2027-01-15');
  });

  test('is not restored by a new purchase', () => {
    expect(getDueDay(runAdd(paid, 'debt', 30_000))).toBeUndefined();
  });

  test('is cleared by a full payment back-dated to before a new purchase', () => {
    const ledger = runAdd(runAdd(promised, 'debt', 30_000), 'payment', 200_000, {
      day: '2027-01-08',
    });

    expect(getDueDay(ledger)).toBeUndefined();
  });
});

describe('back-dating', () => {
  test('an edited payment follows the debt of its new day', () => {
    const ledger = createAccount([
      ['payment', 50_000],
      ['debt', 50_000, { occurredAt: '2027-01-02T10:00:00.000Z' }],
    ]);

    expect(listBalances(runEdit(ledger, 'e1', 50_000, { day: '2027-01-02' }))).toEqual([50_000, 0]);
  });

  test('a debt precedes the payment that would otherwise be an overpayment', () => {
    const ledger = runAdd(createAccount([['payment', 50_000]]), 'debt', 80_000, {
      day: '2027-01-01',
    });

    expect(listBalances(ledger)).toEqual([80_000, 30_000]);
  });

  test('an entry stays on its day when the last one there is at midnight less 1 ms', () => {
    const account = createAccount([['debt', 9_000, { occurredAt: '2027-01-01T16:59:59.999Z' }]]);

    const ledger = runAdd(account, 'payment', 9_000, { day: '2027-01-01' });

    expect(getEntries(ledger, customerId).map(({ occurredAt }) => getDay(occurredAt))).toEqual([
      '2027-01-01',
      '2027-01-01',
    ]);
  });

  test('a payment can take the opening balance back to its day', () => {
    const ledger = runAdd(createAccount([['opening', 300_000]]), 'payment', 100_000, {
      day: '2026-12-20',
      shouldMoveOpening: true,
    });

    expect(listBalances(ledger)).toEqual([300_000, 200_000]);
  });

  test('a payment before two opening balances can move both', () => {
    const account = createAccount([
      ['opening', 50_000],
      ['opening', 50_000],
    ]);

    const ledger = runAdd(account, 'payment', 80_000, {
      day: '2026-12-20',
      shouldMoveOpening: true,
    });

    expect(listBalances(ledger)).toEqual([50_000, 100_000, 20_000]);
  });
});

describe('a debt linked to an order', () => {
  const LEDGER = createAccount([['debt', 150_000, { orderId: 'order1' }]]);

  test('keeps its amount', () => {
    expect(getErrorMessage(() => runEdit(LEDGER, 'e1', 100_000))).toMatch(
      /giữ đúng số tiền của đơn/,
    );
  });

  test('cannot become a payment', () => {
    expect(getErrorMessage(() => runOnEntry(LEDGER, switchEntryType, 'e1'))).toBe(
      'Khoản này không đổi loại được.',
    );
  });

  test('keeps its link when it moves to another customer', () => {
    expect(getEntries(runOnEntry(LEDGER, moveEntry, 'e1'), 'other')).toMatchObject([
      { amount: 150_000, orderId: 'order1' },
    ]);
  });
});

test('addToCustomer keeps the stored name', () => {
  const input = { ...CUSTOMER_INPUT, note: 'Đầu hẻm', openingAmount: 0 };
  const ledger = runCommand(createAccount([], { note: 'Bán xôi' }), addToCustomer, input);

  expect(findCustomer(ledger, customerId).name).toBe('Nguyễn Thị Mai');
});

test('addToCustomer appends to the stored note', () => {
  const input = { ...CUSTOMER_INPUT, note: 'Đầu hẻm', openingAmount: 0 };
  const ledger = runCommand(createAccount([], { note: 'Bán xôi' }), addToCustomer, input);

  expect(findCustomer(ledger, customerId).note).toBe('Bán xôi\nĐầu hẻm');
});

describe('mergeCustomers', () => {
  const INPUT = { keptId: 'other', removedId: customerId };

  function getMergedCustomer(removed, kept) {
    const ledger = createAccount([['debt', 9_000]], removed, kept);
    return findCustomer(runCommand(ledger, mergeCustomers, INPUT), 'other');
  }

  test('takes the phone that the kept customer lacks', () => {
    expect(getMergedCustomer({}, {}).phone).toBe('0900000001');
  });

  test('keeps a second phone in the note', () => {
    expect(getMergedCustomer({}, { phone: '0900000002' }).note).toBe('0900 000 001');
  });

  test('keeps the earlier promise', () => {
    expect(getMergedCustomer({ dueDay: '2027-01-12' }, { dueDay: '2027-01-20' }).dueDay).toBe(
      '2027-01-12',
    );
  });

  test('refuses notes that do not fit together', () => {
    expect(
      getErrorMessage(() =>
        getMergedCustomer({ note: 'a'.repeat(300) }, { note: 'b'.repeat(300) }),
      ),
    ).toMatch(/^Hai ghi chú cộng lại dài quá 500 ký tự/);
  });

  test("saves the form's changes in the same commit", () => {
    const edit = { ...CUSTOMER_INPUT, openingAmount: 70_000 };

    const ledger = runCommand(createAccount([['opening', 9_000]]), mergeCustomers, {
      ...INPUT,
      edit,
    });

    expect(listBalances(ledger, 'other')).toEqual([70_000]);
  });
});
