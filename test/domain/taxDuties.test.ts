import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listDuties, wasAboveThresholdLastYear } from '../../src/domain/tax/duties';
import { getYearTaxData } from '../../src/domain/tax/yearTaxData';
import { recordQuarters, TODAY } from '../support/cashRecords';
import { createLedger } from '../support/records';

const INCOME_LEDGER = createLedger({ settings: { taxMethod: 'income' } });

describe('listDuties', () => {
  function describeDuties(ledger, year = 2026) {
    const duties = listDuties(
      getYearTaxData(ledger, year, TODAY),
      wasAboveThresholdLastYear(ledger, year, TODAY),
    );
    return duties.map(({ kind, deadline }) => `${kind} ${deadline}`);
  }

  test('gives an exempt household its annual report', () => {
    expect(describeDuties(recordQuarters(EMPTY_LEDGER, [100]))).toEqual([
      'annualReport 2027-01-31',
    ]);
  });

  test('starts from the quarter in which the threshold was passed', () => {
    expect(describeDuties(recordQuarters(EMPTY_LEDGER, [400, 400, 400]))).toEqual([
      'eInvoices 2026-10-30',
      'quarterlyReturn 2026-10-31',
      'quarterlyReturn 2027-01-31',
    ]);
  });

  test('ends with the settlement under the income method', () => {
    expect(describeDuties(recordQuarters(INCOME_LEDGER, [1_200])).at(-1)).toBe(
      'settlement 2027-03-31',
    );
  });

  test('has every quarter after a year above the threshold', () => {
    expect(describeDuties(recordQuarters(EMPTY_LEDGER, [1_200]), 2027)).toEqual([
      'quarterlyReturn 2027-04-30',
      'quarterlyReturn 2027-07-31',
      'quarterlyReturn 2027-10-31',
      'quarterlyReturn 2028-01-31',
    ]);
  });
});
