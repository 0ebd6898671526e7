import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption, SectionTitle } from '../../../components/AppText';
import { BarChart } from '../../../components/BarChart';
import { Card } from '../../../components/Card';
import { DashedLine } from '../../../components/DashedLine';
import { PeriodStepper } from '../../../components/PeriodStepper';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TotalsLine } from '../../../components/TotalsBox';
import { formatDate, type Day } from '../../../domain/calendar';
import {
  createFlowReport,
  FLOW_GROUPINGS,
  type FlowGrouping,
} from '../../../domain/debts/reports/flowReport';
import type { Ledger } from '../../../domain/ledger/types';
import { formatMoney, sumAmounts } from '../../../domain/money';

export function DebtFlowCard({ ledger, today }: { ledger: Ledger; today: Day }): ReactElement {
  const { t } = useTranslation();
  const [{ grouping, pageOffset }, setPage] = useState({
    grouping: 'day' as FlowGrouping,
    pageOffset: 0,
  });
  const flows = createFlowReport(ledger, grouping, pageOffset, today);
  const groups = flows.map(({ period, newDebt, collected }) => {
    const title = formatDate(period);
    const axisLabel =
      grouping === 'day'
        ? title.slice(0, 2)
        : t('collection.report.monthLabel', { month: Number(title.slice(0, 2)) });
    return { title, axisLabel, amounts: [newDebt, collected] };
  });
  const newDebtTotal = sumAmounts(flows, (flow) => flow.newDebt);
  const collectedTotal = sumAmounts(flows, (flow) => flow.collected);
  const newDebtLabel = t('collection.report.newDebt');
  const collectedLabel = t('collection.report.collected');

  return (
    <Card gap={12}>
      <SectionTitle>{t('collection.report.flowTitle')}</SectionTitle>
      <SegmentedControl
        label={t('collection.report.grouping')}
        values={FLOW_GROUPINGS}
        selectedValue={grouping}
        onSelect={(value) => setPage({ grouping: value, pageOffset: 0 })}
        getLabel={(value) => t(`collection.report.groupings.${value}`)}
      />
      <PeriodStepper
        title={`${groups[0]?.title} – ${groups.at(-1)?.title}`}
        canStepForward={pageOffset < 0}
        onStep={(direction) => setPage({ grouping, pageOffset: pageOffset + direction })}
      />
      {newDebtTotal + collectedTotal === 0 ? (
        <AppText align="center">{t('collection.report.flowEmpty')}</AppText>
      ) : (
        <>
          <BarChart
            series={[
              { label: newDebtLabel, color: 'danger' },
              { label: collectedLabel, color: 'success' },
            ]}
            groups={groups}
          />
          <DashedLine />
          <TotalsLine label={newDebtLabel} value={formatMoney(newDebtTotal)} />
          <TotalsLine label={collectedLabel} value={formatMoney(collectedTotal)} />
        </>
      )}
      <Caption>{t('collection.report.flowNote')}</Caption>
    </Card>
  );
}
