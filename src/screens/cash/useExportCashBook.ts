import { getYear } from '../../domain/calendar';
import type { MonthSpan } from '../../domain/cash/months';
import { createCashBookSheet } from '../../formatters/createCashBookSheet';
import { useAppData } from '../../hooks/useLedger';
import { useSharing } from '../../hooks/useSharing';

/** `span` is one month or one year. */
export function useExportCashBook(span: MonthSpan): {
  exportBook: () => void;
  isExporting: boolean;
} {
  const { session } = useAppData();
  const { shareSpreadsheet, isSharing } = useSharing();
  const period = span.monthCount === 1 ? span.firstMonth : getYear(span.firstMonth);
  return {
    exportBook: () =>
      shareSpreadsheet(`so-thu-chi-${period}.xlsx`, () => [
        createCashBookSheet(session.getLedger(), span),
      ]),
    isExporting: isSharing,
  };
}
