import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatMoney } from '../../../domain/money';
import { getQuarterNumber } from '../../../domain/tax/period';
import { setTaxChoices } from '../../../domain/tax/taxYearCommands';
import {
  findThresholdQuarter,
  getThresholdStatus,
  type ThresholdStatus,
} from '../../../domain/tax/threshold';
import { REVENUE_SOURCES } from '../../../domain/tax/types';
import type { YearTaxData } from '../../../domain/tax/yearTaxData';
import { formatBillions } from '../../../formatters/taxFormat';
import { CreditQuestion } from '../../cash/CreditQuestion';
import { MissingOrdersNotice, type EstimateProps } from '../estimate/EstimateNotices';
import { RecordedRevenue } from './RecordedRevenue';
import { StoredAmountField } from './StoredAmountField';
import { TypedRevenue } from './TypedRevenue';
import { useQueuedCommand } from './useQueuedCommand';

/** The distance to the threshold is unknown in these. */
const STATUSES_WITHOUT_BAR: readonly ThresholdStatus[] = [
  'noRevenue',
  'dependsOnCredit',
  'recordsPass',
];

function ThresholdBar({ taxData }: { taxData: YearTaxData }): ReactElement | null {
  const { t } = useTranslation();
  if (STATUSES_WITHOUT_BAR.includes(getThresholdStatus(taxData))) return null;
  const threshold = taxData.ruleSet.annualExemptRevenue;
  const revenue = taxData.revenue.amounts.year;
  const quarter = findThresholdQuarter(taxData);
  const isExceeded = revenue > threshold;
  const message =
    quarter === null
      ? t(isExceeded ? 'tax.threshold.exceeded' : 'tax.threshold.remaining', {
          amount: formatMoney(Math.abs(threshold - revenue)),
          threshold: formatBillions(threshold),
        })
      : t('tax.threshold.exceededInQuarter', { quarter: getQuarterNumber(quarter) });
  return (
    <Column gap={6}>
      <ProgressBar
        label={t('tax.threshold.label')}
        progress={revenue / threshold}
        color={isExceeded ? 'coin' : 'primary'}
      />
      <Caption>{message}</Caption>
    </Column>
  );
}

function ForecastField({ taxData }: { taxData: YearTaxData }): ReactElement | null {
  const { t } = useTranslation();
  const { year, taxYear, revenue } = taxData;
  if (revenue.forecast === null) return null;
  const isTooLow = (taxYear.forecast ?? Infinity) < revenue.amounts.year;
  return (
    <StoredAmountField
      label={t('tax.forecast')}
      hint={t('tax.forecastHint')}
      error={
        isTooLow
          ? t('tax.forecastTooLow', { revenue: formatMoney(revenue.amounts.year) })
          : undefined
      }
      taxYear={taxYear}
      field={{ year, name: 'forecast' }}
      defaultAmount={revenue.forecast}
    />
  );
}

export function RevenueCard(props: EstimateProps): ReactElement {
  const { t } = useTranslation();
  const queueCommand = useQueuedCommand();
  const { taxData } = props;
  const { year, taxYear } = taxData;
  return (
    <Card gap={12}>
      <SegmentedControl
        label={t('tax.source')}
        values={REVENUE_SOURCES}
        selectedValue={taxYear.revenueSource}
        onSelect={(revenueSource) => queueCommand(setTaxChoices, { year, revenueSource })}
        getLabel={(source) => t(`tax.sources.${source}`)}
      />
      {taxYear.revenueSource === 'orders' ? (
        <RecordedRevenue {...props} />
      ) : (
        <TypedRevenue {...props} />
      )}
      <CreditQuestion uncountedCredit={taxData.undecidedCredit} />
      <MissingOrdersNotice taxData={taxData} />
      <ThresholdBar taxData={taxData} />
      <ForecastField taxData={taxData} />
    </Card>
  );
}
