import { saveExpense, saveSale } from '../../src/domain/cash/cashCommands';
import { listRecords } from '../../src/domain/ledger/records';
import { setTaxAmount, setTaxChoices } from '../../src/domain/tax/taxYearCommands';
import { estimatePeriod, getYearTaxData } from '../../src/domain/tax/yearTaxData';
import { createRevenueBooks } from '../../src/formatters/revenueBook';
import { selectRevenueBookContent } from '../../src/formatters/revenueBookContent';
import { runCommand } from './records';

export const TODAY = '2027-01-10';
export const MILLION = 1_000_000;

export function addSale(ledger, day, amount, overrides = {}) {
  return runCommand(ledger, saveSale, { day, amount, span: 'single', note: '', ...overrides });
}

export function addExpense(ledger, day, amount, overrides = {}) {
  const input = { day, amount, category: 'goods', hasVoucher: true, note: '', ...overrides };
  return runCommand(ledger, saveExpense, input);
}

export function findEntryId(ledger, amount) {
  return listRecords(ledger.cashEntries).find((entry) => entry.amount === amount).id;
}

export function typeAmount(ledger, field, amount) {
  return runCommand(ledger, setTaxAmount, { field: { year: 2026, ...field }, amount });
}

/** Switches 2026 to typed revenue, and types an amount in millions for each period. */
export function typeRevenue(ledger, millionsByPeriod) {
  return Object.entries(millionsByPeriod).reduce(
    (current, [period, millions]) =>
      typeAmount(current, { name: 'typedRevenue', period }, millions * MILLION),
    runCommand(ledger, setTaxChoices, { year: 2026, revenueSource: 'manual' }),
  );
}

/** Records one sale in each quarter of 2026. */
export function recordQuarters(ledger, millionsByQuarter) {
  const days = ['2026-03-31', '2026-04-01', '2026-09-30', '2026-12-31'];
  return millionsByQuarter.reduce(
    (current, millions, index) => addSale(current, days[index], millions * MILLION),
    ledger,
  );
}

/** Returns the worksheets that the Tax tab exports for a period. */
export function createBooks(ledger, period, year = 2026) {
  const taxData = getYearTaxData(ledger, year, TODAY);
  const content = selectRevenueBookContent(ledger, taxData, estimatePeriod(taxData, period), TODAY);
  const header = { householdName: '', address: '', taxCode: '', businessLocation: '' };
  return createRevenueBooks(content, header, TODAY);
}
