import * as fc from 'fast-check';

import { createSampleLedger } from '../../dev/data/sampleLedgers';
import { getDayRange } from '../../src/domain/calendar';
import { createCashMonth } from '../../src/domain/cash/cashBook';
import { listMonthRevenues } from '../../src/domain/cash/revenue';
import { listDayEntries } from '../../src/domain/debts/dayEntries';
import { getDebtOverview } from '../../src/domain/debts/overview';
import { listCustomersToRemind } from '../../src/domain/debts/reminders/reminderList';
import { calculateDebtAges } from '../../src/domain/debts/reports/debtAge';
import { calculateDebtFlow } from '../../src/domain/debts/reports/debtFlow';
import { createFlowReport } from '../../src/domain/debts/reports/flowReport';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { STEP_FIELDS, SUPPLIER_PLANNERS } from '../support/commandSteps';
import { NOW, runCommand } from '../support/records';

const TODAY = '2027-01-10';
const SAMPLE_LEDGER = createSampleLedger(NOW);

function applyStep(ledger, step) {
  try {
    return runCommand(ledger, ...step.planner(ledger, step));
  } catch (error) {
    if (error instanceof UserFacingError) return ledger;
    throw error;
  }
}

/** The sample shop after any supplier commands. */
const ledgerArbitrary = fc
  .array(
    fc.record({ ...STEP_FIELDS, planner: fc.constantFrom(...Object.values(SUPPLIER_PLANNERS)) }),
    { maxLength: 20, size: 'max' },
  )
  .map((steps) => steps.reduce(applyStep, SAMPLE_LEDGER));

function removeSuppliers(ledger) {
  const { suppliers, supplierEntries } = EMPTY_LEDGER;
  return { ...ledger, suppliers, supplierEntries };
}

const SELECTORS = {
  'customer balance or total': (ledger) => {
    const { summaries, totalOutstanding } = getDebtOverview(ledger);
    return [totalOutstanding, summaries.map(({ id, balance }) => [id, balance])];
  },
  'total of today': (ledger) => [
    calculateDebtFlow(ledger, getDayRange(TODAY)),
    listDayEntries(ledger, TODAY),
  ],
  reminder: (ledger) => listCustomersToRemind(ledger, TODAY).map(({ id }) => id),
  report: (ledger) => [
    createFlowReport(ledger, 'month', 0, TODAY),
    calculateDebtAges(ledger, TODAY),
  ],
  revenue: (ledger) => [
    listMonthRevenues(ledger, { firstMonth: '2026-12', monthCount: 2 }),
    createCashMonth(ledger, '2027-01').revenue,
  ],
};

test.each(Object.entries(SELECTORS))('supplier records change no %s', (_name, selectResult) => {
  const expected = selectResult(removeSuppliers(SAMPLE_LEDGER));

  fc.assert(
    fc.property(ledgerArbitrary, (ledger) => {
      expect(selectResult(ledger)).toEqual(expected);
    }),
    { numRuns: 40 },
  );
});
