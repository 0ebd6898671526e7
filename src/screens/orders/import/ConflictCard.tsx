import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, SplitRow } from '../../../components/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TotalsLine } from '../../../components/TotalsBox';
import { formatDate, getDay } from '../../../domain/calendar';
import type {
  ConflictField,
  OrderConflict,
} from '../../../domain/marketplace/importing/findConflict';
import { formatMoney } from '../../../domain/money';
import { calculateOrderTotals } from '../../../domain/orders/totals';
import type { Order } from '../../../domain/orders/types';
import { ChannelBadge } from '../badges';

const CHOICES = ['keep', 'accept'] as const;

function formatField(order: Order, field: ConflictField, t: TFunction): string {
  switch (field) {
    case 'status':
      return t(`orders.statuses.${order.status}`);
    case 'completedAt':
      return order.completedAt
        ? formatDate(getDay(order.completedAt))
        : t('orderImport.conflicts.none');
    case 'trackingNumber':
      return order.trackingNumber ?? t('orderImport.conflicts.none');
    default:
      return formatMoney(calculateOrderTotals(order)[field]);
  }
}

interface ConflictCardProps {
  readonly conflict: OrderConflict;
  readonly isAccepted: boolean;
  readonly onChoose: (isAccepted: boolean) => void;
}

/** Shows where an order differs from the platform's version, and lets the owner choose. */
export function ConflictCard({ conflict, isAccepted, onChoose }: ConflictCardProps): ReactElement {
  const { t } = useTranslation();
  const { order, platformOrder, fields, isLocked } = conflict;
  const lockKey = order.codReceiptId === undefined ? 'lockedByDebt' : 'lockedByReceipt';
  return (
    <Card gap={10}>
      <Column gap={0}>
        <SplitRow isCompact trailing={<ChannelBadge channel={order.channel} />}>
          <AppText weight="semiBold">{order.code}</AppText>
        </SplitRow>
        <Caption numberOfLines={2}>{`${order.externalId} · ${order.customerName}`}</Caption>
      </Column>
      {fields.map((field) => {
        const values = { field: t(`orderImport.conflicts.fields.${field}`) };
        return (
          <Column key={field} gap={2}>
            <TotalsLine
              label={t('orderImport.conflicts.inLedger', values)}
              value={formatField(order, field, t)}
              valueColor={isAccepted ? 'textSecondary' : 'primary'}
            />
            <TotalsLine
              label={t('orderImport.conflicts.onPlatform', values)}
              value={formatField(platformOrder, field, t)}
              valueColor={isAccepted ? 'primary' : 'textSecondary'}
            />
          </Column>
        );
      })}
      {isLocked ? (
        <Caption color="warning">{t(`orderImport.conflicts.${lockKey}`)}</Caption>
      ) : (
        <SegmentedControl
          label={t('orderImport.conflicts.choice', { code: order.code })}
          values={CHOICES}
          selectedValue={isAccepted ? 'accept' : 'keep'}
          onSelect={(choice) => onChoose(choice === 'accept')}
          getLabel={(choice) => t(`orderImport.conflicts.${choice}`)}
        />
      )}
    </Card>
  );
}
