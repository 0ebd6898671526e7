import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption, SectionTitle } from '../../../components/AppText';
import { Dot } from '../../../components/Badge';
import { Column, Fill, Row, SplitRow } from '../../../components/layout';
import { formatDate, getDay } from '../../../domain/calendar';
import { correctCompletionDay } from '../../../domain/orders/orderCommands';
import type { Order } from '../../../domain/orders/types';
import { formatRelativeInstant } from '../../../formatters/dateFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useToday } from '../../../hooks/useToday';
import { DateField } from '../../shared/DateField';

/** The order's status changes, newest first, and its completion day, which can be corrected. */
export function StatusHistory({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { executeCommand } = useCommand();
  const events = order.statusChanges
    .map(({ id, to, at }) => ({ id, label: t(`orders.statuses.${to}`), at }))
    .reverse();
  // An imported order was placed before the app first recorded a status for it.
  if (order.externalId !== undefined)
    events.push({ id: order.id, label: t('orders.detail.createdAt'), at: order.createdAt });

  return (
    <Column>
      {order.completedAt === null ? null : (
        <DateField
          label={t('orders.detail.completedAt')}
          day={getDay(order.completedAt)}
          onPick={(day) =>
            executeCommand(
              correctCompletionDay,
              { orderId: order.id, day },
              { undoMessage: t('orders.detail.completionCorrected', { date: formatDate(day) }) },
            )
          }
        />
      )}
      <SectionTitle>{t('orders.detail.history')}</SectionTitle>
      {events.map(({ id, label, at }, index) => (
        <Row key={id}>
          <Dot color={index === 0 ? 'primary' : 'strongBorder'} size={12} />
          <Fill>
            <SplitRow
              trailing={<Caption align="right">{formatRelativeInstant(at, today)}</Caption>}
            >
              <AppText variant="label">{label}</AppText>
            </SplitRow>
          </Fill>
        </Row>
      ))}
    </Column>
  );
}
