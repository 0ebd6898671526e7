import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '../../../components/ListHeading';
import type { Day } from '../../../domain/calendar';
import { formatInteger, formatMoney } from '../../../domain/money';
import { summarizeDayAt } from '../../../domain/orders/orderList';
import type { Order } from '../../../domain/orders/types';
import { formatDayHeading } from '../../../formatters/dateFormat';

interface DayHeadingProps {
  readonly orders: readonly Order[];
  readonly index: number;
  readonly today: Day;
}

/** Draws nothing unless the order at `index` is the first of its day. */
export function DayHeading({ orders, index, today }: DayHeadingProps): ReactElement | null {
  const { t } = useTranslation();
  const summary = summarizeDayAt(orders, index);
  if (summary === null) return null;
  const { day, orderCount, total, cancelledCount } = summary;
  const captionParts = [
    orderCount > 0 &&
      t('orders.list.daySummary', {
        orderCount: formatInteger(orderCount),
        amount: formatMoney(total),
      }),
    cancelledCount > 0 &&
      t('orders.list.dayCancelled', { orderCount: formatInteger(cancelledCount) }),
  ].filter((part) => part !== false);
  return <ListHeading title={formatDayHeading(day, today)} captionParts={captionParts} />;
}
