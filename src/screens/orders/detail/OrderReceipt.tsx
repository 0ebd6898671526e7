import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '../../../components/AppText';
import { DashedLine } from '../../../components/DashedLine';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { formatMoney } from '../../../domain/money';
import { calculateLineTotal, calculateOrderTotals } from '../../../domain/orders/totals';
import { formatItem } from '../../../formatters/orderText';
import { getLeadKind, type OrderPartProps } from './OrderSummary';

export function OrderReceipt({ order, codState }: OrderPartProps): ReactElement {
  const { t } = useTranslation();
  const { goodsValue, total, cod } = calculateOrderTotals(order);
  const leadKind = getLeadKind({ order, codState });
  return (
    <TotalsBox>
      {order.items.map((item) => (
        <View key={item.id}>
          <TotalsLine
            labelColor="text"
            label={formatItem(item)}
            value={formatMoney(calculateLineTotal(item))}
          />
          {item.quantity > 1 ? (
            <Caption isCompact>
              {t('orders.detail.unitPrice', { amount: formatMoney(item.unitPrice) })}
            </Caption>
          ) : null}
        </View>
      ))}
      {order.discount > 0 ? (
        <TotalsLine label={t('orders.totals.discount')} value={formatMoney(-order.discount)} />
      ) : null}
      <DashedLine />
      <TotalsLine label={t('orders.totals.goods')} value={formatMoney(goodsValue)} />
      {leadKind === 'marketplace' && order.shippingFee === 0 ? null : (
        <TotalsLine
          label={t(`orders.totals.shipping.${order.shippingPaidBy}`)}
          value={formatMoney(order.shippingFee)}
        />
      )}
      <TotalsLine label={t('orders.totals.total')} value={formatMoney(total)} />
      {order.prepaid > 0 && order.externalId === undefined ? (
        <TotalsLine label={t('orders.totals.prepaid')} value={formatMoney(-order.prepaid)} />
      ) : null}
      {leadKind === 'cancelled' || leadKind === 'marketplace' ? null : (
        <TotalsLine
          isStrong
          valueColor="primary"
          label={t(leadKind === 'debt' ? 'orders.detail.lead.debt' : 'orders.totals.cod')}
          value={formatMoney(cod)}
        />
      )}
    </TotalsBox>
  );
}
