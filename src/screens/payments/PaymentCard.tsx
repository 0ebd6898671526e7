import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ThemeProvider } from 'styled-components/native';

import { DisplayAmount } from '../../components/AmountText';
import { AppText, Caption } from '../../components/AppText';
import { TotalsBox } from '../../components/TotalsBox';
import { formatBankAccount } from '../../domain/debts/bank/banks';
import { createVietQrPayload } from '../../domain/debts/createVietQrPayload';
import { formatMoney } from '../../domain/money';
import { useSetting } from '../../hooks/useLedger';
import { lightColors } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { lightTheme } from '../../theme/theme';
import type { PaymentRequest } from './paymentRequest';

const QR_SIZE = 216;
/** About four modules of white, which scanners need around the code. */
const QR_QUIET_ZONE = 20;

/** Always light, because bank apps scan dark on light and the card is shared as an image. */
export function PaymentCard({
  amount,
  caption,
  purpose,
  ref,
}: PaymentRequest & { ref?: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const shopName = useSetting('shopName');
  const account = useSetting('bankAccount');
  return (
    <ThemeProvider theme={lightTheme}>
      <View style={{ borderRadius: RADII.totals, overflow: 'hidden' }}>
        {/* The captured view is square and opaque: a chat app would turn clear corners black. */}
        <View ref={ref} collapsable={false} style={{ backgroundColor: lightColors.paper }}>
          <TotalsBox style={{ alignItems: 'center', gap: 2 }}>
            {shopName === '' ? null : (
              <AppText isCompact variant="emphasis" align="center">
                {shopName}
              </AppText>
            )}
            <Caption isCompact align="center">
              {caption}
            </Caption>
            <DisplayAmount amount={amount} />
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
          </TotalsBox>
        </View>
      </View>
    </ThemeProvider>
  );
}
