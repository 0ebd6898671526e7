import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { getDay } from '../../../domain/calendar';
import { isDeduction } from '../../../domain/couriers/codFees';
import type { ParcelOutcome } from '../../../domain/couriers/matchStatement';
import type { Order } from '../../../domain/orders/types';
import { formatElapsedDays } from '../../../formatters/dateFormat';
import { useToday } from '../../../hooks/useToday';
import { ParcelContent } from '../ParcelContent';

interface ParcelRowProps {
  readonly order: Order;
  /** Undefined when no statement lists the order. */
  readonly outcome: ParcelOutcome | undefined;
  readonly isSelected: boolean;
  readonly onToggle: (orderId: string) => void;
}

function ParcelNote({ order, outcome }: Pick<ParcelRowProps, 'order' | 'outcome'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  if (outcome === 'otherAmount' || outcome === 'noAmount') {
    return <Badge tone="warning" label={t(`cod.outcomes.${outcome}`)} />;
  }
  if (order.status === 'shipping') return <Badge tone="info" label={t('cod.willComplete')} />;
  if (outcome === 'matched') return <Caption>{t('cod.outcomes.matched')}</Caption>;
  if (order.completedAt === null) return <Caption>{t('cod.returnFeeRow')}</Caption>;
  if (isDeduction(order)) return <Caption>{t('cod.shippingFeeRow')}</Caption>;
  return <Caption>{formatElapsedDays(getDay(order.completedAt), today)}</Caption>;
}

export function ParcelRow({ order, outcome, isSelected, onToggle }: ParcelRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(order.id)}
      leading={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'textSecondary'}
          size={24}
        />
      }
    >
      <ParcelContent order={order}>
        <ParcelNote order={order} outcome={outcome} />
      </ParcelContent>
    </ListRow>
  );
}
