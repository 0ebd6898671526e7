import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { WrapRow } from '../../../components/layout';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { ToggleRow } from '../../../components/ToggleRow';
import { recordReminder } from '../../../domain/debts/reminders/recordReminder';
import { deriveTemplate } from '../../../domain/debts/reminders/template';
import type { Customer } from '../../../domain/debts/types';
import {
  appendBankAccount,
  createTemplateValues,
  formatReminderMessage,
  getReminderTemplate,
} from '../../../formatters/reminderFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useCopyText } from '../../../hooks/useCopyText';
import { useLedgerValue } from '../../../hooks/useLedger';
import { useSharing } from '../../../hooks/useSharing';
import { useToday } from '../../../hooks/useToday';
import { BankAccountSheet } from '../../payments/BankAccountSheet';
import { PaymentCard } from '../../payments/PaymentCard';
import { createBalanceRequest } from '../../payments/paymentRequest';
import { ChannelButtons } from './ChannelButtons';
import { useSendReminder } from './useSendReminder';

interface ReminderSheetProps {
  readonly customer: Customer;
  readonly balance: number;
}

export function ReminderSheet({ customer, balance }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const copyText = useCopyText();
  const sendReminder = useSendReminder();
  const { shareImage, isSharing } = useSharing();
  const { executeCommand } = useCommand();
  const today = useToday();
  const settings = useLedgerValue((ledger) => ledger.settings);
  const card = useRef<View>(null);
  const recipient = { name: customer.name, balance };
  const [message, setMessage] = useState(formatReminderMessage(settings, recipient));
  // Starts as the template's text, so that only an edit which was not sent counts as unsaved.
  const [sentMessage, setSentMessage] = useState(message);
  const [shouldKeepWording, setShouldKeepWording] = useState(true);

  const text = appendBankAccount(message, settings);
  const isEdited = message.trim() !== formatReminderMessage(settings, recipient);
  const editedTemplate = deriveTemplate(message, {
    template: getReminderTemplate(settings),
    values: createTemplateValues(settings, recipient),
    customerName: customer.name,
  });

  function saveReminder(): void {
    const template = isEdited && shouldKeepWording && editedTemplate ? editedTemplate : undefined;
    setSentMessage(message);
    void executeCommand(recordReminder, { customerId: customer.id, template });
  }

  const footer = (
    <WrapRow>
      <Button
        isExpanded
        variant="secondary"
        icon="content-copy"
        label={t('collection.reminder.copy')}
        onPress={() => copyText(text, t('collection.reminder.copied'), saveReminder)}
      />
      <Button
        isExpanded
        icon="image-outline"
        label={t('collection.reminder.sendImage')}
        isLoading={isSharing}
        onPress={() => shareImage(`nhac-no-${today}.png`, card.current, saveReminder)}
      />
    </WrapRow>
  );

  return (
    <FormSheet
      isDirty={message !== sentMessage}
      title={t('collection.reminder.title')}
      subtitle={customer.name}
      footer={footer}
    >
      <TextField
        multiline
        label={t('collection.reminder.messageLabel')}
        hint={settings.bankAccount ? t('collection.reminder.accountHint') : undefined}
        value={message}
        onChangeText={setMessage}
        style={{ minHeight: 116 }}
      />
      {isEdited && editedTemplate ? (
        <ToggleRow
          label={t('collection.reminder.keepWording')}
          isOn={shouldKeepWording}
          onChange={setShouldKeepWording}
        />
      ) : null}
      {isEdited && !editedTemplate ? <Caption>{t('collection.reminder.onlyOnce')}</Caption> : null}
      <ChannelButtons
        customer={customer}
        onSend={(channel) =>
          sendReminder(channel, { phone: customer.phone, text, onHandedOver: saveReminder })
        }
      />
      <PaymentCard
        ref={card}
        {...createBalanceRequest(customer.name, balance, today)}
        message={message.trim()}
      />
      {settings.bankAccount ? null : (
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
