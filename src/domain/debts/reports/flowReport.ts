import { addDays, addMonths, getDayRange, getMonth, type Day, type Month } from '../../calendar';
import type { Ledger } from '../../ledger/types';
import { entriesByMonth } from '../lookup';
import { summarizeFlow, type DebtFlow } from './debtFlow';

export const FLOW_GROUPINGS = ['day', 'month'] as const;
export type FlowGrouping = (typeof FLOW_GROUPINGS)[number];

const PERIOD_COUNTS = { day: 7, month: 6 };

/** Returns one page of days or months, oldest first. Page 0 ends today, and page −1 precedes it. */
export function createFlowReport(
  ledger: Ledger,
  grouping: FlowGrouping,
  pageOffset: number,
  today: Day,
): (DebtFlow & { period: Day | Month })[] {
  const periodCount = PERIOD_COUNTS[grouping];
  return Array.from({ length: periodCount }, (_, index) => {
    const offset = (pageOffset - 1) * periodCount + index + 1;
    const period = grouping === 'day' ? addDays(today, offset) : addMonths(getMonth(today), offset);
    const entries =
      grouping === 'day'
        ? entriesByMonth.listRange(ledger.debtEntries, getDayRange(period))
        : entriesByMonth.listMonth(ledger.debtEntries, period);
    return { ...summarizeFlow(entries), period };
  });
}
