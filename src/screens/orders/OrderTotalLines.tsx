import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalsLine } from '../../components/TotalsBox';
import { formatMoney } from '../../domain/money';
import { calculateOrderTotals, type OrderAmounts } from '../../domain/orders/totals';

/** The goods value, the shipping fee and the grand total. */
export function OrderTotalLines({ order }: { order: OrderAmounts }): ReactElement {
  const { t } = useTranslation();
  const { goodsValue, total } = calculateOrderTotals(order);
  return (
    <>
      <TotalsLine label={t('orders.totals.goods')} value={formatMoney(goodsValue)} />
      <TotalsLine
        label={t(`orders.totals.shipping.${order.shippingPaidBy}`)}
        value={formatMoney(order.shippingFee)}
      />
      <TotalsLine label={t('orders.totals.total')} value={formatMoney(total)} />
    </>
  );
}
