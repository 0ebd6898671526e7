import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import type { Month } from '../../domain/calendar';
import { listRecentMonths } from '../../domain/cash/months';
import { formatMonth } from '../../formatters/cashFormat';
import { useToday } from '../../hooks/useToday';

export function usePickMonth(): (selectedMonth: Month, onPick: (month: Month) => void) => void {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const today = useToday();
  return (selectedMonth, onPick) =>
    openSheet(
      <OptionSheet
        title={t('cash.pickMonth')}
        options={listRecentMonths(selectedMonth, today).map((month) => ({
          title: formatMonth(month),
          isSelected: month === selectedMonth,
          onPress: () => onPick(month),
        }))}
      />,
    );
}
