import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { findThresholdQuarter } from '../../../domain/tax/threshold';
import { QUARTERS, type Quarter, type TaxPeriod } from '../../../domain/tax/types';
import { isShareOfYear, splitRevenueByChannel } from '../../../domain/tax/yearRevenue';
import type { YearTaxData } from '../../../domain/tax/yearTaxData';
import { formatBillions } from '../../../formatters/taxFormat';
import { AmountTable, type AmountRow } from './AmountTable';

export function QuarterRevenueCard({ taxData }: { taxData: YearTaxData }): ReactElement {
  const { t } = useTranslation();
  const { revenue, ruleSet } = taxData;
  const thresholdQuarter = findThresholdQuarter(taxData);
  const hasPlatformRevenue = revenue.recorded.year.platform > 0;
  const columns = t('tax.filing.columns', { returnObjects: true });

  function createRow(period: TaxPeriod): AmountRow {
    const { direct, platform } = splitRevenueByChannel(revenue, period);
    return {
      label: t(`tax.periods.${period}`),
      amounts: hasPlatformRevenue ? [direct, platform] : [direct],
    };
  }

  function getBadge(quarter: Quarter): AmountRow['badge'] {
    if (quarter === thresholdQuarter) {
      const threshold = formatBillions(ruleSet.annualExemptRevenue);
      return { label: t('tax.filing.passed', { threshold }), tone: 'warning' };
    }
    if (revenue.typed === null || revenue.typed[quarter] !== undefined) return undefined;
    return { label: t(isShareOfYear(revenue, quarter) ? 'tax.filing.share' : 'tax.filing.blank') };
  }

  return (
    <Card>
      <SectionTitle>{t('tax.filing.quarters')}</SectionTitle>
      <AmountTable
        columns={hasPlatformRevenue ? columns : columns.slice(0, 1)}
        rows={QUARTERS.map((quarter) => ({ ...createRow(quarter), badge: getBadge(quarter) }))}
        totals={[createRow('year')]}
      />
      {hasPlatformRevenue ? <Caption>{t('tax.filing.platformNote')}</Caption> : null}
    </Card>
  );
}
