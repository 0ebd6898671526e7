import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { WrapRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import type { Order } from '../../../domain/orders/types';
import { formatPhone } from '../../../domain/phone';
import { formatCourierSummary } from '../../../formatters/formatCourierSummary';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDialPhone } from '../../../hooks/useDialPhone';
import { useSetting } from '../../../hooks/useLedger';
import { ChannelBadge } from '../badges';

export function RecipientCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const shopName = useSetting('shopName');
  const copyText = useCopyText();
  const dialPhone = useDialPhone();
  const { phone } = order;
  const details = [
    order.address,
    order.externalId && `${t('orders.detail.externalId')}: ${order.externalId}`,
    order.trackingNumber && `${t('orders.courier.trackingNumber')}: ${order.trackingNumber}`,
    order.note && `${t('common.note')}: ${order.note}`,
  ];
  return (
    <Card gap={4}>
      <WrapRow style={{ justifyContent: 'space-between' }}>
        <AppText variant="emphasis">{order.customerName}</AppText>
        <ChannelBadge channel={order.channel} />
      </WrapRow>
      {phone === null ? null : (
        <Touchable
          aria-label={t('common.call', { phone: formatPhone(phone) })}
          hitSlop={12}
          onPress={() => dialPhone(phone)}
          style={{ alignSelf: 'flex-start' }}
        >
          <AppText weight="medium" color="primary">
            {formatPhone(phone)}
          </AppText>
        </Touchable>
      )}
      <Caption selectable style={{ marginBottom: 6 }}>
        {details.filter(Boolean).join('\n')}
      </Caption>
      <Button
        variant="tinted"
        icon="content-copy"
        label={t('orders.detail.copy')}
        onPress={() => copyText(formatCourierSummary(order, shopName), t('orders.detail.copied'))}
      />
    </Card>
  );
}
