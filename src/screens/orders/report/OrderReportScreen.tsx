import { useDeferredValue, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SummaryCard, SummaryLine } from '../../../components/SummaryCard';
import {
  addMonths,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
  type Month,
} from '../../../domain/calendar';
import { formatInteger } from '../../../domain/money';
import { summarizeFees, summarizeRefusals } from '../../../domain/orders/orderLosses';
import { createMonthReport, createOrderReport } from '../../../domain/orders/orderReport';
import { listCompletedOrders } from '../../../domain/orders/revenue';
import { formatMonth } from '../../../formatters/cashFormat';
import { useLedger } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { DailyCard } from './DailyCard';
import { FeesCard, RefusalsCard } from './LossCards';
import { ChannelsCard, MonthlyCard, ProductsCard } from './SalesCards';

const PERIOD_UNITS = ['month', 'year'] as const;
type PeriodUnit = (typeof PERIOD_UNITS)[number];

interface PeriodReportProps {
  readonly unit: PeriodUnit;
  readonly month: Month;
  readonly stepper: ComponentProps<typeof SummaryCard>['stepper'];
}

/** Reports on `month`, or on the year that contains it. */
function PeriodReport({ unit, month, stepper }: PeriodReportProps): ReactElement {
  const { t } = useTranslation();
  const isPainted = useDeferredValue(true, false);
  const ledger = useLedger();
  const isYear = unit === 'year';
  const range = isYear ? getYearRange(getYear(month)) : getMonthRange(month);
  const orders = listCompletedOrders(ledger.orders, range);
  const report = isYear
    ? createOrderReport(orders, getYear(month))
    : createMonthReport(orders, month);
  const fees = summarizeFees(ledger, range, orders);
  const lossCards = (
    <>
      <FeesCard {...fees} />
      <RefusalsCard {...summarizeRefusals(ledger, range, orders)} />
    </>
  );
  return (
    <>
      <SummaryCard
        title={t('orders.report.revenue')}
        amount={report.revenue}
        pillText={isYear ? t('orders.report.year', { year: getYear(month) }) : formatMonth(month)}
        stepper={stepper}
        caption={t('orders.report.completedCount', {
          orderCount: formatInteger(report.orderCount),
        })}
      >
        {fees.kinds.length > 0 ? (
          <SummaryLine label={t('orders.report.afterFees')} amount={report.revenue - fees.total} />
        ) : null}
      </SummaryCard>
      {report.orderCount > 0 ? (
        <>
          {'months' in report ? <MonthlyCard report={report} /> : <DailyCard report={report} />}
          {isPainted ? (
            <>
              <ChannelsCard report={report} />
              {lossCards}
              <ProductsCard report={report} />
            </>
          ) : null}
        </>
      ) : (
        <>
          <EmptyState
            title={t(isYear ? 'orders.report.emptyTitle' : 'orders.report.emptyMonthTitle')}
            message={t('orders.report.emptyMessage')}
          />
          {lossCards}
        </>
      )}
    </>
  );
}

export function OrderReportScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const currentMonth = getMonth(today);
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [month, setMonth] = useState(currentMonth);
  const isYear = unit === 'year';
  const canStepForward = isYear ? getYear(month) < getYear(currentMonth) : month < currentMonth;

  /** A step between years lands on the year's latest month, which the month view then shows. */
  function stepPeriod(direction: -1 | 1): void {
    const nextMonth = isYear ? `${getYear(month) + direction}-12` : addMonths(month, direction);
    setMonth(nextMonth < currentMonth ? nextMonth : currentMonth);
  }

  return (
    <FormLayout header={<BackHeader title={t('orders.report.title')} />}>
      <SegmentedControl
        label={t('orders.report.period')}
        values={PERIOD_UNITS}
        selectedValue={unit}
        onSelect={setUnit}
        getLabel={(value) => t(`orders.report.periods.${value}`)}
      />
      <PeriodReport unit={unit} month={month} stepper={{ canStepForward, onStep: stepPeriod }} />
    </FormLayout>
  );
}
