import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/AppText';
import { BarChart } from '../../components/BarChart';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/screen/FormLayout';
import { BackHeader } from '../../components/screen/ScreenHeader';
import { formatDate, getYear } from '../../domain/calendar';
import { listMonthTotals } from '../../domain/cash/cashBook';
import { getYearSpan } from '../../domain/cash/months';
import { sumAmounts } from '../../domain/money';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { CashSummaryCard } from './CashSummaryCard';
import { useExportCashBook } from './useExportCashBook';

export function CashYearScreen({ route }: ScreenProps<'CashYear'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [year, setYear] = useState(route.params.year);
  const { exportBook, isExporting } = useExportCashBook(getYearSpan(year));
  const ledger = useLedger();
  const months = listMonthTotals(ledger, year);
  const totals = {
    revenue: sumAmounts(months, ({ revenue }) => revenue),
    spending: sumAmounts(months, ({ spending }) => spending),
  };
  const isEmpty = totals.revenue === 0 && totals.spending === 0;
  const exportButton = (
    <Button
      icon="file-excel-outline"
      label={t('cash.export.action')}
      isLoading={isExporting}
      onPress={exportBook}
    />
  );
  return (
    <FormLayout
      header={<BackHeader title={t('cash.year.title')} />}
      footer={isEmpty ? null : exportButton}
    >
      <CashSummaryCard
        totals={totals}
        pillText={t('tax.yearOption', { year })}
        stepper={{
          canStepForward: year < getYear(today),
          onStep: (direction) => setYear(year + direction),
        }}
      />
      {isEmpty ? (
        <EmptyState title={t('cash.empty.year')} message={t('cash.empty.yearMessage')} />
      ) : (
        <Card gap={12}>
          <SectionTitle>{t('cash.year.chart')}</SectionTitle>
          <BarChart
            series={[
              { label: t('cash.revenue'), color: 'success' },
              { label: t('cash.spending'), color: 'danger' },
            ]}
            groups={months.map(({ month, revenue, spending }, index) => ({
              axisLabel: String(index + 1),
              title: formatDate(month),
              amounts: [revenue, spending],
            }))}
          />
        </Card>
      )}
    </FormLayout>
  );
}
