import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { Channel, OrderStatus } from '../../domain/orders/types';
import type { ColorName, Tone } from '../../theme/colors';
import { useTextFit } from '../../theme/TextFit';

export const CHANNEL_COLORS: Record<Channel, ColorName> = {
  facebook: 'facebook',
  zalo: 'zalo',
  shopee: 'shopee',
  tiktok: 'text',
  other: 'textSecondary',
};

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending: 'warning',
  shipping: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function ChannelBadge({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const dotColor = useTextFit().isNarrow ? undefined : CHANNEL_COLORS[channel];
  return <Badge label={t(`orders.channels.${channel}`)} dotColor={dotColor} />;
}

export function StatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`orders.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
