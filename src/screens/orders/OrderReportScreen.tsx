import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../components/AppText';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PeriodStepper } from '../../components/PeriodStepper';
import { AfterFirstPaint } from '../../components/screen/AfterFirstPaint';
import { FormLayout } from '../../components/screen/FormLayout';
import { BackHeader } from '../../components/screen/ScreenHeader';
import { ShareRow } from '../../components/ShareRow';
import { SummaryCard } from '../../components/SummaryCard';
import { formatDate, getYear } from '../../domain/calendar';
import { formatInteger } from '../../domain/money';
import { listOrders } from '../../domain/orders/lookup';
import { createOrderReport, type OrderReport } from '../../domain/orders/orderReport';
import { useLedgerValue } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { CHANNEL_COLORS } from './badges';

function ReportCards({ report }: { report: OrderReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card gap={12}>
        <SectionTitle>{t('orders.report.byMonth')}</SectionTitle>
        <BarChart
          series={[{ label: t('orders.report.revenue'), color: 'primary' }]}
          groups={report.months.map(({ month, revenue }, index) => ({
            axisLabel: String(index + 1),
            title: formatDate(month),
            amounts: [revenue],
          }))}
        />
      </Card>
      <Card gap={14}>
        <SectionTitle>{t('orders.report.byChannel')}</SectionTitle>
        {report.channels.map(({ channel, orderCount, revenue }) => (
          <ShareRow
            key={channel}
            title={t(`orders.channels.${channel}`)}
            caption={t('orders.orderCount', { orderCount: formatInteger(orderCount) })}
            amount={revenue}
            total={report.revenue}
            color={CHANNEL_COLORS[channel]}
          />
        ))}
      </Card>
      <Card gap={14}>
        <SectionTitle>{t('orders.report.topProducts')}</SectionTitle>
        {report.topProducts.map(({ productName, quantity, amount }) => (
          <ShareRow
            key={productName}
            title={productName}
            caption={t('orders.report.soldCount', { quantity: formatInteger(quantity) })}
            amount={amount}
            total={report.topProducts[0]?.amount ?? 0}
          />
        ))}
        <Caption>{t('orders.report.productNote')}</Caption>
      </Card>
    </>
  );
}

export function OrderReportScreen(): ReactElement {
  const { t } = useTranslation();
  const orders = useLedgerValue((ledger) => listOrders(ledger.orders));
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(currentYear);
  const report = createOrderReport(orders, year);
  return (
    <FormLayout header={<BackHeader title={t('orders.report.title')} />}>
      <PeriodStepper
        title={t('orders.report.year', { year })}
        canStepForward={year < currentYear}
        onStep={(direction) => setYear(year + direction)}
      />
      <SummaryCard
        title={t('orders.report.revenue')}
        amount={report.revenue}
        pillText={t('orders.report.completedCount', {
          orderCount: formatInteger(report.orderCount),
        })}
      />
      {report.orderCount > 0 ? (
        <AfterFirstPaint>
          <ReportCards report={report} />
        </AfterFirstPaint>
      ) : (
        <EmptyState
          title={t('orders.report.emptyTitle')}
          message={t('orders.report.emptyMessage')}
        />
      )}
    </FormLayout>
  );
}
