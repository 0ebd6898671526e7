import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheets/SheetProvider';
import { useSetting } from '../../hooks/useLedger';
import { BankAccountSheet } from './BankAccountSheet';
import { PaymentCard } from './PaymentCard';
import type { PaymentRequest } from './paymentRequest';

interface PaymentQrSheetProps extends PaymentRequest {
  readonly onReceived: () => void;
}

function PaymentQrSheet({ onReceived, ...request }: PaymentQrSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const receivedButton = (
    <Button
      variant="success"
      icon="cash-check"
      label={t('collection.qr.received')}
      onPress={() => {
        closeSheet();
        onReceived();
      }}
    />
  );
  return (
    <Sheet title={t('collection.qr.title')} footer={receivedButton}>
      <PaymentCard {...request} />
      <Caption align="center">{t('collection.qr.receivedHint')}</Caption>
    </Sheet>
  );
}

/** Without a bank account, asks for one first and then shows the code. */
export function useOpenPaymentQr(): (props: PaymentQrSheetProps) => void {
  const openSheet = useOpenSheet();
  const account = useSetting('bankAccount');
  return (props) => {
    const openQr = (): void => openSheet(<PaymentQrSheet {...props} />);
    if (account) openQr();
    else openSheet(<BankAccountSheet onDone={openQr} />);
  };
}
