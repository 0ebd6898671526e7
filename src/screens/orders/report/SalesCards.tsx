import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../../components/AppText';
import { BarChart } from '../../../components/BarChart';
import { Card } from '../../../components/Card';
import { ShareRow } from '../../../components/ShareRow';
import { formatDate } from '../../../domain/calendar';
import { formatInteger } from '../../../domain/money';
import type { SalesReport, YearReport } from '../../../domain/orders/orderReport';
import { CHANNEL_COLORS } from '../badges';

export function MonthlyCard({ report }: { report: YearReport }): ReactElement {
  const { t } = useTranslation();
  return (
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
  );
}

export function ChannelsCard({ report }: { report: SalesReport }): ReactElement {
  const { t } = useTranslation();
  return (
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
  );
}

export function ProductsCard({ report }: { report: SalesReport }): ReactElement {
  const { t } = useTranslation();
  return (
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
  );
}
