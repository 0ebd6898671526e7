import type { AgeBand } from '../../domain/debts/reports/debtAge';
import { PaperImportScreen } from '../../screens/debts/paper/PaperImportScreen';
import { RemindersScreen } from '../../screens/debts/reminders/RemindersScreen';
import { DebtAgeScreen } from '../../screens/debts/report/DebtAgeScreen';
import { DebtReportScreen } from '../../screens/debts/report/DebtReportScreen';
import type { ScreenTable } from '../routes';

export type DebtToolParams = {
  PaperImport: undefined;
  Reminders: undefined;
  DebtReport: undefined;
  DebtAge: { band: AgeBand };
};

export const DEBT_TOOL_SCREENS: ScreenTable<DebtToolParams> = {
  PaperImport: PaperImportScreen,
  Reminders: RemindersScreen,
  DebtReport: DebtReportScreen,
  DebtAge: DebtAgeScreen,
};
