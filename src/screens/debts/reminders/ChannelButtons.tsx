import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { WrapRow } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { canReceiveMessages } from '../../../domain/debts/reminders/messageLinks';
import type { Customer } from '../../../domain/debts/types';
import { RADII, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { useTextFit } from '../../../theme/TextFit';
import { createStylesHook } from '../../../theme/theme';
import type { ReminderChannel } from './useSendReminder';

interface ChannelButtonsProps {
  readonly customer: Customer;
  readonly onSend: (channel: ReminderChannel) => void;
}

const CHANNEL_ICONS = {
  zalo: 'chat-outline',
  sms: 'message-text-outline',
  share: 'share-variant',
} as const;

/** Each accessible name has the customer's name, because a list repeats these buttons. */
export function ChannelButtons({ customer, onSend }: ChannelButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useTextFit();
  const channels: ReminderChannel[] = canReceiveMessages(customer.phone)
    ? ['zalo', 'sms', 'share']
    : ['share'];
  return (
    <WrapRow gap={6}>
      {channels.map((channel) => {
        const label = t(`collection.reminder.channels.${channel}`);
        return (
          <Touchable
            key={channel}
            aria-label={t('collection.reminder.channelFor', { label, name: customer.name })}
            onPress={() => onSend(channel)}
            style={styles.button}
          >
            {isNarrow ? null : <Icon name={CHANNEL_ICONS[channel]} color="info" size={18} />}
            <AppText isCompact variant="label" weight="semiBold" color="info">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </WrapRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.infoBackground,
  },
}));
