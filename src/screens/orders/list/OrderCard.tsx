import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowAmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SplitRow, WrapRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import type { CodState } from '../../../domain/couriers/codState';
import { formatMoney } from '../../../domain/money';
import { calculateOrderTotals } from '../../../domain/orders/totals';
import type { Order, OrderItem } from '../../../domain/orders/types';
import { formatBuyerName, formatItem } from '../../../formatters/orderText';
import { ChannelBadge, StatusBadge } from '../badges';
import { CodCaption } from './CodCaption';

interface OrderCardProps {
  readonly order: Order;
  readonly codState: CodState;
  /** Undefined outside selection mode. */
  readonly isSelected: boolean | undefined;
  readonly onOpen: (orderId: string) => void;
  readonly onToggle: (orderId: string) => void;
}

export function OrderCard({
  order,
  codState,
  isSelected,
  onOpen,
  onToggle,
}: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const isSelecting = isSelected !== undefined;
  const item = formatItem(order.items[0] as OrderItem);
  const itemCount = order.items.length - 1;
  const details = [
    order.cancelReason && t(`orders.cancelReasons.${order.cancelReason}`),
    order.externalId,
    itemCount === 0 ? item : t('orders.list.moreItems', { item, itemCount }),
  ];
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityActions={[{ name: 'longpress', label: t('orders.list.select') }]}
      onAccessibilityAction={() => onToggle(order.id)}
      onPress={() => (isSelecting ? onToggle(order.id) : onOpen(order.id))}
      onLongPress={() => onToggle(order.id)}
      style={{ marginTop: 10 }}
    >
      <Card gap={6} highlight={isSelected ? 'primary' : undefined}>
        <WrapRow gap={6} style={{ justifyContent: 'space-between' }}>
          <WrapRow gap={6} style={{ flexShrink: 1 }}>
            {isSelecting ? (
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            ) : null}
            <AppText isCompact variant="label">
              {order.code}
            </AppText>
            <ChannelBadge channel={order.channel} />
          </WrapRow>
          <StatusBadge status={order.status} />
        </WrapRow>
        <View>
          <SplitRow
            trailing={
              <RowAmountText color={order.status === 'cancelled' ? 'textSecondary' : 'text'}>
                {formatMoney(calculateOrderTotals(order).total)}
              </RowAmountText>
            }
          >
            <AppText variant="emphasis" numberOfLines={2}>
              {formatBuyerName(order)}
            </AppText>
          </SplitRow>
          <SplitRow trailing={<CodCaption order={order} codState={codState} />}>
            <Caption numberOfLines={1}>{details.filter(Boolean).join(' · ')}</Caption>
          </SplitRow>
        </View>
      </Card>
    </Touchable>
  );
}
