import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '../../../components/fields/TextField';
import { Icon } from '../../../components/Icon';
import type { Message } from '../../../domain/Message';
import type { Order } from '../../../domain/orders/types';
import { formatPhone } from '../../../domain/phone';
import { formatBuyerName } from '../../../formatters/orderText';

interface TrackingNumberRowProps {
  readonly ref: Ref<TextInput>;
  readonly order: Order;
  readonly trackingNumber: string;
  readonly error: Message | undefined;
  readonly onChange: (trackingNumber: string) => void;
  /** Absent on the last row. */
  readonly onNext?: () => void;
}

export function TrackingNumberRow({
  ref,
  order,
  trackingNumber,
  error,
  onChange,
  onNext,
}: TrackingNumberRowProps): ReactElement {
  const { t } = useTranslation();
  const details = [order.code, formatBuyerName(order), formatPhone(order.phone ?? '')];
  return (
    <TextField
      ref={ref}
      label={details.filter(Boolean).join(' · ')}
      aria-label={t('orders.trackingList.field', { code: order.code })}
      placeholder={t('orders.trackingList.placeholder')}
      leading={<Icon name="barcode" color="textSecondary" size={20} />}
      value={trackingNumber}
      error={error}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint={onNext ? 'next' : 'done'}
      onChangeText={onChange}
      onSubmitEditing={onNext}
    />
  );
}
