import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '../../../components/AppText';
import { DashedLine } from '../../../components/DashedLine';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { formatMoney } from '../../../domain/money';
import { calculateLineTotal } from '../../../domain/orders/totals';
import type { Order } from '../../../domain/orders/types';
import { formatItem } from '../../../formatters/formatCourierSummary';
import { CodLine, OrderTotalLines } from '../OrderTotalLines';

export function OrderReceipt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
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
      <OrderTotalLines order={order} />
      {order.prepaid > 0 ? (
        <TotalsLine label={t('orders.totals.prepaid')} value={formatMoney(-order.prepaid)} />
      ) : null}
      <CodLine order={order} />
    </TotalsBox>
  );
}
