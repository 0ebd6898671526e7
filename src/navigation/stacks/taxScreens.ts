import type { Day } from '../../domain/calendar';
import type { CashSource } from '../../domain/cash/cashBook';
import type { MonthSpan } from '../../domain/cash/months';
import { CashBookScreen } from '../../screens/cash/CashBookScreen';
import { CashRecordsScreen } from '../../screens/cash/CashRecordsScreen';
import { CashYearScreen } from '../../screens/cash/CashYearScreen';
import { FilingScreen } from '../../screens/tax/filing/FilingScreen';
import { SavedEstimateScreen } from '../../screens/tax/saved/SavedEstimateScreen';
import type { ScreenTable } from '../routes';

export type TaxParams = {
  CashBook: undefined;
  CashYear: { year: number };
  /** `day` narrows `span` to one of its days. */
  CashRecords: { source: CashSource; span: MonthSpan; day?: Day };
  Filing: { year: number };
  SavedEstimate: { estimateId: string };
};

export const TAX_SCREENS: ScreenTable<TaxParams> = {
  CashBook: CashBookScreen,
  CashYear: CashYearScreen,
  CashRecords: CashRecordsScreen,
  Filing: FilingScreen,
  SavedEstimate: SavedEstimateScreen,
};
