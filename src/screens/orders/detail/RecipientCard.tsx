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
  const { phone, status, customerName, externalId } = order;
  const name = order.buyerUsername ?? customerName;
  const details = [
    externalId && `${t('orders.detail.externalId')}: ${externalId}`,
    name !== customerName && `${t('orders.courier.recipient')}: ${customerName}`,
    order.address,
    order.note && `${t('common.note')}: ${order.note}`,
  ].filter(Boolean);
  // Both texts name an amount to collect. A platform tells its own courier and buyer.
  const hasCopyActions =
    (status === 'pending' || status === 'shipping') && externalId === undefined;
  return (
    <Card gap={4}>
      <WrapRow style={{ justifyContent: 'space-between' }}>
        <AppText variant="emphasis">{name}</AppText>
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
      {details.length > 0 ? <Caption selectable>{details.join('\n')}</Caption> : null}
      {hasCopyActions ? (
        <WrapRow style={{ marginTop: 6 }}>
          <Button
            isExpanded
            variant="tinted"
            icon="content-copy"
            label={t('orders.detail.copy')}
            onPress={() =>
              copyText(formatCourierSummary(order, shopName), t('orders.detail.copied'))
            }
          />
        </WrapRow>
      ) : null}
    </Card>
  );
}
