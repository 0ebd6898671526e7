import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard, SummaryLine } from '../../../components/SummaryCard';
import type { CodBalance } from '../../../domain/couriers/codOverview';

export function CodSummary({ balance }: { balance: CodBalance }): ReactElement {
  const { t } = useTranslation();
  return (
    <SummaryCard
      title={t('cod.held')}
      amount={balance.heldTotal}
      pillText={t('orders.orderCount', { orderCount: balance.heldOrders.length })}
    >
      <SummaryLine label={t('cod.shipping')} amount={balance.shippingTotal} />
    </SummaryCard>
  );
}
