import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../components/AppText';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { FormLayout } from '../../components/screen/FormLayout';
import { ScreenList } from '../../components/screen/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatDate, getYear, type Day } from '../../domain/calendar';
import {
  findYearToReport,
  getAnnualReportDeadline,
  getCurrentTaxYear,
} from '../../domain/tax/period';
import { listTaxEstimates } from '../../domain/tax/savedEstimates';
import { FIRST_TAX_YEAR, TAX_PERIODS, type TaxPeriod } from '../../domain/tax/types';
import { estimatePeriod, getYearTaxData } from '../../domain/tax/yearTaxData';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { TabHeader } from '../shared/TabHeader';
import { LiveEstimate } from './estimate/LiveEstimate';
import { SavedEstimateRow } from './saved/SavedEstimateRow';
import { YearButton } from './YearButton';

export function TaxScreen(): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const [period, setPeriod] = useState<TaxPeriod>('year');
  const dueYear = findYearToReport(today);
  const year = chosenYear ?? dueYear ?? getCurrentTaxYear(today);
  const taxData = getYearTaxData(ledger, year, today);

  function showYearOfSale(day: Day): void {
    const saleYear = getYear(day);
    if (saleYear === year || saleYear < FIRST_TAX_YEAR) return;
    setChosenYear(saleYear);
    setPeriod('year');
  }

  const header = (
    <Column>
      {dueYear !== null && dueYear !== year ? (
        <Notice
          icon="calendar-clock"
          message={t('tax.deadline.january', {
            year: dueYear,
            date: formatDate(getAnnualReportDeadline(dueYear)),
          })}
          actions={[
            {
              label: t('tax.deadline.viewYear', { year: dueYear }),
              onPress: () => setChosenYear(dueYear),
            },
          ]}
        />
      ) : null}
      <SegmentedControl
        label={t('tax.period')}
        values={TAX_PERIODS}
        selectedValue={period}
        onSelect={setPeriod}
        getLabel={(value) => t(`tax.periods.${value}`)}
      />
      <LiveEstimate
        taxData={taxData}
        estimate={estimatePeriod(taxData, period)}
        onSaleSaved={showYearOfSale}
      />
      <SectionTitle style={{ marginTop: 8 }}>{t('tax.saved.title')}</SectionTitle>
    </Column>
  );

  return (
    <FormLayout
      header={
        <TabHeader
          title={t('common.tabs.tax')}
          actions={<YearButton year={year} onSelect={setChosenYear} />}
        />
      }
      renderList={(renderScrollView) => (
        <ScreenList
          renderScrollComponent={renderScrollView}
          removeClippedSubviews={false}
          data={listTaxEstimates(ledger)}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={header}
          ListEmptyComponent={<Caption>{t('tax.saved.empty')}</Caption>}
          renderItem={({ item }) => <SavedEstimateRow estimate={item} />}
        />
      )}
    />
  );
}
