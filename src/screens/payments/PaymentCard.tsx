import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { DisplayAmount } from '../../components/AmountText';
import { AppText, Caption } from '../../components/AppText';
import { formatBankAccount } from '../../domain/debts/bank/banks';
import { createVietQrPayload } from '../../domain/debts/createVietQrPayload';
import { formatMoney } from '../../domain/money';
import { useSetting } from '../../hooks/useLedger';
import { lightColors } from '../../theme/colors';
import { ImageCard } from './ImageCard';
import type { PaymentRequest } from './paymentRequest';

const QR_SIZE = 216;
/** About four modules of white, which scanners need around the code. */
const QR_QUIET_ZONE = 20;

interface PaymentCardProps extends PaymentRequest {
  readonly ref?: Ref<View>;
  /** The owner's words, printed under the amount. */
  readonly message?: string;
}

export function PaymentCard({
  amount,
  caption,
  purpose,
  message,
  ref,
}: PaymentCardProps): ReactElement {
  const { t } = useTranslation();
  const account = useSetting('bankAccount');
  return (
    <ImageCard ref={ref} style={{ alignItems: 'center', gap: 2 }}>
      <Caption isCompact align="center">
        {caption}
      </Caption>
      <DisplayAmount amount={amount} />
      {message ? (
        <AppText
          isCompact
          variant="label"
          weight="regular"
          align="center"
          style={{ marginBottom: 8 }}
        >
          {message}
        </AppText>
      ) : null}
      {account ? (
        <>
          <View
            accessible
            role="img"
            aria-label={t('collection.qr.label', { amount: formatMoney(amount) })}
            style={{ marginBottom: 6 }}
          >
            <QRCode
              value={createVietQrPayload({ ...account, amount, purpose })}
              size={QR_SIZE}
              quietZone={QR_QUIET_ZONE}
              color={lightColors.qrModule}
              backgroundColor={lightColors.paper}
            />
          </View>
          <AppText isCompact variant="label" align="center">
            {formatBankAccount(account)}
          </AppText>
          <AppText isCompact variant="label" align="center">
            {account.holderName}
          </AppText>
          <Caption isCompact align="center">
            {t('collection.qr.hint')}
          </Caption>
        </>
      ) : null}
    </ImageCard>
  );
}
