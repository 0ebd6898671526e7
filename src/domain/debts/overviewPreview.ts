import { getDay, getDayRange, type Day, type Instant } from '../calendar';
import type { Settings } from '../ledger/settings';
import type { Ledger } from '../ledger/types';
import { getDebtOverview } from './overview';
import { calculateDebtFlow, type DebtFlow } from './reports/debtFlow';
import type { Customer, CustomerSummary } from './types';

/** The totals on the overview's card. The flow is that of one day. */
export interface OverviewTotals extends DebtFlow {
  readonly totalOutstanding: number;
  readonly debtorCount: number;
}

interface PreviewRow extends Pick<CustomerSummary, 'id' | 'balance' | 'lastEntryAt'> {
  readonly customer: Pick<Customer, 'name' | 'phone' | 'dueDay'>;
}

/** The overview's first screenful, as plain JSON. */
export interface OverviewPreview extends Pick<Settings, 'shopName' | 'theme'> {
  /** The day of the flow in `totals`. No entry is dated after it. */
  readonly day: Day;
  readonly totals: OverviewTotals;
  readonly rows: readonly PreviewRow[];
}

const ROW_COUNT = 7;

export function calculateOverviewTotals(ledger: Ledger, day: Day): OverviewTotals {
  const { totalOutstanding, debtorSummaries } = getDebtOverview(ledger);
  const flow = calculateDebtFlow(ledger, getDayRange(day));
  return { ...flow, totalOutstanding, debtorCount: debtorSummaries.length };
}

function createRow({ id, balance, lastEntryAt, customer }: CustomerSummary): PreviewRow {
  const { name, phone, dueDay } = customer;
  return { id, balance, lastEntryAt, customer: { name, phone, dueDay } };
}

export function createOverviewPreview(ledger: Ledger, now: Instant): OverviewPreview {
  const { summaries, debtorSummaries } = getDebtOverview(ledger);
  // An entry is later than `now` after the clock was set back.
  let latestInstant = now;
  for (const { lastEntryAt } of summaries) {
    if (lastEntryAt !== null && lastEntryAt > latestInstant) latestInstant = lastEntryAt;
  }
  const day = getDay(latestInstant);
  const { shopName, theme } = ledger.settings;
  const rows = debtorSummaries.slice(0, ROW_COUNT).map(createRow);
  return { shopName, theme, day, totals: calculateOverviewTotals(ledger, day), rows };
}

/** Returns null for a day before the preview's, whose flow it does not know. */
export function getPreviewOfDay(preview: OverviewPreview, day: Day): OverviewPreview | null {
  if (day < preview.day) return null;
  if (day === preview.day) return preview;
  return { ...preview, day, totals: { ...preview.totals, newDebt: 0, collected: 0 } };
}
