import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { WrapRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import type { Order } from '../../../domain/orders/types';
import { formatPhone } from '../../../domain/phone';
import { formatBuyerConfirmation, formatBuyerName } from '../../../formatters/orderText';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDialPhone } from '../../../hooks/useDialPhone';
import { useLedger } from '../../../hooks/useLedger';
import { ChannelBadge } from '../badges';
import { useCopyCourierText } from './useCopyCourierText';

export function RecipientCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const copyText = useCopyText();
  const copyCourierText = useCopyCourierText(order);
  const dialPhone = useDialPhone();
  const { phone, status, customerName, externalId, buyerUsername } = order;
  const name = formatBuyerName(order);
  const details = [
    externalId && `${t('orders.detail.externalId')}: ${externalId}`,
    buyerUsername && buyerUsername !== name && `${t('orders.detail.buyer')}: ${buyerUsername}`,
    name !== customerName && `${t('orders.courier.recipient')}: ${customerName}`,
    order.address,
    order.note && `${t('common.note')}: ${order.note}`,
  ].filter(Boolean);
  // Both texts name an amount to collect. For other orders, the menu has the courier's text.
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
            onPress={copyCourierText}
          />
          <Button
            isExpanded
            variant="tinted"
            icon="message-check-outline"
            label={t('orders.detail.copyConfirmation')}
            onPress={() =>
              copyText(
                formatBuyerConfirmation(ledger, order),
                t('orders.detail.confirmationCopied', { code: order.code }),
              )
            }
          />
        </WrapRow>
      ) : null}
    </Card>
  );
}
