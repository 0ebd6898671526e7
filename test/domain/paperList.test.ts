import { addPaperDebts } from '../../src/domain/debts/paper/addPaperDebts';
import { matchDebtors } from '../../src/domain/debts/paper/matchDebtors';
import { appendPastedRows, BLANK_PAPER_LIST } from '../../src/domain/debts/paper/paperList';
import { editRow, isBlankRow } from '../../src/domain/debts/paper/paperRows';
import { hasAmbiguousAmount, readAsThousands } from '../../src/domain/debts/paper/thousands';
import { parsePaperDebts } from '../../src/domain/debts/parsePaperDebts';
import { createCustomer, createId, createLedger, NOW } from '../support/records';

function pasteRows(text) {
  return appendPastedRows(BLANK_PAPER_LIST, parsePaperDebts(text)).rows;
}

describe('readAsThousands', () => {
  test.each([
    ['350', '350.000'],
    ['1250', '1.250.000'],
    ['1.200', '1.200.000'],
    ['12.500', '12.500.000'],
    ['5k', '5.000'],
    ['500đ', '500'],
    ['50.000', '50.000'],
    ['250.500', '250.500'],
  ])('turns %s into %s', (text, amount) => {
    expect(pasteRows(`Mai ${text}`).map(readAsThousands)).toMatchObject([{ amount }]);
  });

  test('converts an amount only once', () => {
    const rows = pasteRows('Mai 5').map(readAsThousands).map(readAsThousands);

    expect(rows).toMatchObject([{ amount: '5.000' }]);
  });

  test('skips a typed "5k" that the field has regrouped', () => {
    const typedRow = editRow(BLANK_PAPER_LIST.rows[0], 'amount', '5k');

    expect(readAsThousands(editRow(typedRow, 'amount', '5.000')).amount).toBe('5.000');
  });
});

test.each([
  ['500đ', true],
  ['1250', true],
  ['5k', false],
  ['10.000', false],
])('hasAmbiguousAmount of %s is %s', (text, expected) => {
  expect(pasteRows(`Mai ${text}`).map(hasAmbiguousAmount)).toEqual([expected]);
});

test('a flagged line without a name is not a blank row', () => {
  expect(pasteRows('300k').map(isBlankRow)).toEqual([false]);
});

describe('a row that repeats a customer of the ledger', () => {
  const customer = createCustomer({ name: 'Cô Ba', phone: '0900000001', note: '' });
  const ledger = createLedger({ customers: [customer] });

  test.each(['CO BA 50k', 'Ba bún bò 0900 000 001 50k'])('%s waits for an answer', (text) => {
    expect(matchDebtors(ledger, pasteRows(text))).toMatchObject([
      { candidates: [{ id: customer.id }], debtorId: null },
    ]);
  });

  test('asks again after its name is edited', () => {
    const answeredRow = { ...pasteRows('Cô Ba 50k')[0], debtorId: customer.id };

    expect(matchDebtors(ledger, [editRow(answeredRow, 'name', 'cô Ba')])[0].debtorId).toBeNull();
  });

  test('keeps a different phone in the note of the customer', () => {
    const rows = [{ row: pasteRows('Cô Ba 0900000002 50k')[0], debtorId: customer.id }];

    expect(addPaperDebts(ledger, { rows, day: null }, { now: NOW, createId })).toMatchObject([
      { record: { id: customer.id, phone: '0900000001', note: '0900 000 002' } },
      { record: { customerId: customer.id, type: 'opening', amount: 50_000 } },
    ]);
  });
});
