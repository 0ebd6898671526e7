import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SplitRow, WrapRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { formatMoney } from '../../../domain/money';
import { calculateOrderTotals } from '../../../domain/orders/totals';
import type { Order, OrderItem } from '../../../domain/orders/types';
import { formatItem } from '../../../formatters/formatCourierSummary';
import { ChannelBadge, StatusBadge } from '../badges';

interface OrderCardProps {
  readonly order: Order;
  /** Undefined outside selection mode. */
  readonly isSelected: boolean | undefined;
  readonly onOpen: (orderId: string) => void;
  readonly onToggle: (orderId: string) => void;
}

export function OrderCard({ order, isSelected, onOpen, onToggle }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { total, cod } = calculateOrderTotals(order);
  const isSelecting = isSelected !== undefined;
  const item = formatItem(order.items[0] as OrderItem);
  const itemCount = order.items.length - 1;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityActions={[{ name: 'longpress', label: t('orders.list.select') }]}
      onAccessibilityAction={() => onToggle(order.id)}
      onPress={() => (isSelecting ? onToggle(order.id) : onOpen(order.id))}
      onLongPress={() => onToggle(order.id)}
      style={{ marginTop: 12 }}
    >
      <Card gap={6} highlight={isSelected ? 'primary' : undefined}>
        <WrapRow style={{ justifyContent: 'space-between' }}>
          <WrapRow style={{ flexShrink: 1 }}>
            {isSelecting ? (
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            ) : null}
            <AppText variant="label">{order.code}</AppText>
            <ChannelBadge channel={order.channel} />
          </WrapRow>
          <StatusBadge status={order.status} />
        </WrapRow>
        <SplitRow
          trailing={
            <>
              <AmountText>{formatMoney(total)}</AmountText>
              <AmountText variant="caption" color="textSecondary">
                {t('orders.list.cod', { amount: formatMoney(cod) })}
              </AmountText>
            </>
          }
        >
          <AppText variant="emphasis" numberOfLines={2}>
            {order.customerName}
          </AppText>
          <Caption numberOfLines={1}>
            {itemCount === 0 ? item : t('orders.list.moreItems', { item, itemCount })}
          </Caption>
        </SplitRow>
      </Card>
    </Touchable>
  );
}
