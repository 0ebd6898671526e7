import {
  addDays,
  addMonths,
  getDay,
  getMonth,
  getYear,
  type Day,
} from '../../../src/domain/calendar';
import { saveExpense, saveSale } from '../../../src/domain/cash/cashCommands';
import { listMonths } from '../../../src/domain/cash/months';
import type { ExpenseCategory, SaleSpan } from '../../../src/domain/cash/types';
import { updateSettings } from '../../../src/domain/ledger/settings';
import { saveTaxEstimate } from '../../../src/domain/tax/estimateCommands';
import { getCurrentTaxYear } from '../../../src/domain/tax/period';
import { setTaxChoices } from '../../../src/domain/tax/taxYearCommands';
import { FIRST_TAX_YEAR } from '../../../src/domain/tax/types';
import { estimatePeriod, getYearTaxData } from '../../../src/domain/tax/yearTaxData';
import { createEstimateDraft } from '../../../src/formatters/createEstimateDraft';
import type { SampleBuilder } from '../SampleBuilder';

const MILLION = 1_000_000;
/** January first. Their sum passes the exemption threshold in the fourth quarter. */
const MONTH_TOTALS = [128, 112, 84, 78, 81, 76, 74, 79, 83, 96, 104, 115].map(
  (millions) => millions * MILLION,
);
/** Today first. */
const DAY_TOTALS = [3_850, 3_420, 2_960, 3_180, 4_270, 2_740, 3_510, 3_090].map(
  (thousands) => thousands * 1_000,
);

export function addCashSamples(builder: SampleBuilder): void {
  const today = getDay(builder.now);
  const thisMonth = getMonth(today);

  function addSale(day: Day, amount: number, span: SaleSpan, note = ''): void {
    builder.runCommand(0, saveSale, { day, amount, span, note, includesParts: true });
  }

  function addExpense(
    day: Day,
    amount: number,
    category: ExpenseCategory,
    note: string,
    hasVoucher = true,
  ): void {
    builder.runCommand(0, saveExpense, { day, amount, category, note, hasVoucher });
  }

  addSale(addDays(today, -2), 640_000, 'single', 'Giỏ quà Tết');
  DAY_TOTALS.forEach((amount, index) => addSale(addDays(today, -index), amount, 'day'));
  addExpense(today, 2_400_000, 'goods', 'Bia, nước ngọt');
  addExpense(addDays(today, -1), 860_000, 'services', 'Tiền điện', false);
  addExpense(addDays(today, -4), 4_500_000, 'wages', 'Lương bé Na');
  for (const month of listMonths({ firstMonth: addMonths(thisMonth, -12), monthCount: 12 })) {
    const total = MONTH_TOTALS[Number(month.slice(5)) - 1] ?? 0;
    addSale(`${month}-01`, total, 'month');
    addExpense(`${month}-05`, (total * 3) / 4, 'goods', 'Hàng tạp hoá');
    addExpense(`${month}-10`, 6 * MILLION, 'services', 'Tiền mặt bằng');
  }
  builder.runCommand(0, updateSettings, { areCreditSalesInCounterTotals: false });

  const year = Math.max(getYear(today) - 1, FIRST_TAX_YEAR);
  builder.runCommand(0, setTaxChoices, { year: getCurrentTaxYear(today), revenueSource: 'orders' });
  const taxData = getYearTaxData(builder.ledger, year, today);
  builder.runCommand(
    48,
    saveTaxEstimate,
    createEstimateDraft(taxData, estimatePeriod(taxData, 'Q3')),
  );
}
