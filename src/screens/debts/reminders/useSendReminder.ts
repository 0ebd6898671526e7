import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useShowToast } from '../../../components/Toast';
import { createSmsUrl, createZaloUrl } from '../../../domain/debts/reminders/messageLinks';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

export type ReminderChannel = 'zalo' | 'sms' | 'share';

interface Reminder {
  readonly phone: string | null;
  readonly text: string;
  /** Called once the text is with the other app. Whether it was then sent is unknown. */
  readonly onHandedOver: () => void;
}

export function useSendReminder(): (channel: ReminderChannel, reminder: Reminder) => void {
  const { t } = useTranslation();
  const { clipboard, links, sharing } = useServices();
  const showToast = useShowToast();
  const { runAction } = useAction('collection.reminder.errors.sendFailed');

  return (channel, { phone, text, onHandedOver }) =>
    runAction(async () => {
      if (channel === 'share' || phone === null) {
        if ((await sharing.shareText(text)) === 'dismissed') return;
      } else if (channel === 'sms') {
        await links.openUrl(createSmsUrl(phone, text, Platform.OS === 'ios'));
      } else {
        await clipboard.copyText(text);
        await links.openUrl(createZaloUrl(phone));
        showToast({ message: t('collection.reminder.copiedForZalo') });
      }
      onHandedOver();
    });
}
