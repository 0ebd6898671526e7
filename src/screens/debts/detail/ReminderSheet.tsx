import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { WrapRow } from '../../../components/layout';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { formatReminderMessage } from '../../../formatters/debtFormat';
import { useCopyText } from '../../../hooks/useCopyText';
import { useSetting } from '../../../hooks/useLedger';
import { useServices } from '../../../hooks/useServices';
import { useSharing } from '../../../hooks/useSharing';
import { useToday } from '../../../hooks/useToday';
import { BankAccountSheet } from '../../payments/BankAccountSheet';
import { PaymentCard } from '../../payments/PaymentCard';
import { createBalanceRequest } from '../../payments/paymentRequest';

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

  // Starts as the default text, so that only an edit which went nowhere counts as unsaved.
  const [sentMessage, setSentMessage] = useState(message);

  function sendMessage(send: (text: string) => void): void {
    setSentMessage(message);
    send(message);
  }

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
    <FormSheet
      isDirty={message !== sentMessage}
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
          onPress={() => sendMessage((text) => copyText(text, t('collection.reminder.copied')))}
        />
        <Button
          isExpanded
          variant="tinted"
          icon="share-variant"
          label={t('collection.reminder.sendText')}
          onPress={() => sendMessage(shareText)}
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
    </FormSheet>
  );
}
