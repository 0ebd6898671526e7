import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { WrapRow } from '../../../components/layout';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import type { Day } from '../../../domain/calendar';
import { formatDate } from '../../../domain/dateFormat';
import { formatReminderMessage } from '../../../domain/debts/debtFormat';
import { useCopyText } from '../../../hooks/useCopyText';
import { useSetting } from '../../../hooks/useLedger';
import { useServices } from '../../../hooks/useServices';
import { useSharing } from '../../../hooks/useSharing';
import { useToday } from '../../../hooks/useToday';
import { translate } from '../../../locales/i18n';
import { BankAccountSheet } from '../../payments/BankAccountSheet';
import { PaymentCard, type PaymentRequest } from '../../payments/PaymentCard';

export function createBalanceRequest(name: string, balance: number, today: Day): PaymentRequest {
  return {
    amount: balance,
    caption: translate('collection.reminder.asOf', { name, date: formatDate(today) }),
    purpose: translate('collection.qr.purpose', { name }),
  };
}

export function ReminderSheet({
  customerName,
  balance,
}: {
  customerName: string;
  balance: number;
}): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const openSheet = useOpenSheet();
  const copyText = useCopyText();
  const { shareText, shareFile, isSharing } = useSharing();
  const today = useToday();
  const shopName = useSetting('shopName');
  const account = useSetting('bankAccount');
  const card = useRef<View>(null);
  const [message, setMessage] = useState(() => formatReminderMessage(shopName, balance));

  function shareImage(): void {
    const view = card.current;
    if (view === null) return;
    shareFile({
      fileName: `nhac-no-${today}.png`,
      mimeType: 'image/png',
      write: async (file) => file.append(await sharing.captureImage(view)),
    });
  }

  return (
    <Sheet
      title={t('collection.reminder.title')}
      footer={
        <Button
          icon="image-outline"
          label={t('collection.reminder.sendImage')}
          isLoading={isSharing}
          onPress={shareImage}
        />
      }
    >
      <TextField
        multiline
        numberOfLines={4}
        label={t('collection.reminder.messageLabel')}
        value={message}
        onChangeText={setMessage}
      />
      <WrapRow>
        <Button
          isExpanded
          variant="tinted"
          icon="content-copy"
          label={t('collection.reminder.copy')}
          onPress={() => copyText(message, t('collection.reminder.copied'))}
        />
        <Button
          isExpanded
          variant="tinted"
          icon="share-variant"
          label={t('collection.reminder.sendText')}
          onPress={() => shareText(message)}
        />
      </WrapRow>
      <PaymentCard ref={card} {...createBalanceRequest(customerName, balance, today)} />
      {account ? null : (
        <Button
          variant="link"
          icon="qrcode"
          label={t('collection.reminder.addAccount')}
          onPress={() => openSheet(<BankAccountSheet />)}
        />
      )}
    </Sheet>
  );
}
