import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowAmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Fill, Row, SplitRow, WrapRow } from '../../../components/layout';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { Touchable } from '../../../components/Touchable';
import { countDaysBetween, getDay, type Day } from '../../../domain/calendar';
import { recordReminder } from '../../../domain/debts/reminders/recordReminder';
import {
  isRecentlyReminded,
  INACTIVE_DAY_COUNT,
} from '../../../domain/debts/reminders/reminderList';
import type { Customer, CustomerSummary } from '../../../domain/debts/types';
import type { Settings } from '../../../domain/ledger/settings';
import { formatInteger, formatMoney } from '../../../domain/money';
import { formatPhone } from '../../../domain/phone';
import { formatElapsedDays } from '../../../formatters/dateFormat';
import { formatDueDay } from '../../../formatters/debtFormat';
import { appendBankAccount, formatReminderMessage } from '../../../formatters/reminderFormat';
import { useCommand } from '../../../hooks/useCommand';
import { ChannelButtons } from './ChannelButtons';
import { ReminderSheet } from './ReminderSheet';
import { useSendReminder, type ReminderChannel } from './useSendReminder';

interface ReminderRowProps {
  readonly summary: CustomerSummary;
  readonly settings: Settings;
  readonly today: Day;
}

function ReasonBadge({ summary, today }: Omit<ReminderRowProps, 'settings'>): ReactElement | null {
  const { t } = useTranslation();
  const { dueDay } = summary.customer;
  if (dueDay !== undefined) {
    return (
      <Badge label={formatDueDay(dueDay, today)} tone={dueDay <= today ? 'warning' : 'neutral'} />
    );
  }
  const dayCount = summary.lastEntryAt ? countDaysBetween(getDay(summary.lastEntryAt), today) : 0;
  if (dayCount < INACTIVE_DAY_COUNT) return null;
  return <Badge label={t('collection.reminders.silent', { dayCount: formatInteger(dayCount) })} />;
}

function LastReminder({ customer, today }: { customer: Customer; today: Day }): ReactElement {
  const { t } = useTranslation();
  if (customer.lastRemindedAt === undefined) {
    return <Caption>{t('collection.reminders.neverReminded')}</Caption>;
  }
  const isRecent = isRecentlyReminded(customer, today);
  const day = formatElapsedDays(getDay(customer.lastRemindedAt), today).toLowerCase();
  return (
    <Row gap={3} style={{ flexShrink: 1 }}>
      {isRecent ? <Icon name="check-circle" color="success" size={15} /> : null}
      <Caption color={isRecent ? 'success' : 'textSecondary'}>
        {t('collection.reminders.reminded', { day })}
      </Caption>
    </Row>
  );
}

export function ReminderRow({ summary, settings, today }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const sendReminder = useSendReminder();
  const { executeCommand } = useCommand();
  const { customer, balance } = summary;

  function sendTemplate(channel: ReminderChannel): void {
    const message = formatReminderMessage(settings, { name: customer.name, balance });
    sendReminder(channel, {
      phone: customer.phone,
      text: appendBankAccount(message, settings),
      onHandedOver: () => executeCommand(recordReminder, { customerId: customer.id }),
    });
  }

  return (
    <Card gap={10} style={{ paddingHorizontal: 12 }}>
      <Touchable onPress={() => openSheet(<ReminderSheet customer={customer} balance={balance} />)}>
        <Row gap={10}>
          <Avatar name={customer.name} />
          <Fill>
            <Column gap={2}>
              <SplitRow trailing={<RowAmountText>{formatMoney(balance)}</RowAmountText>}>
                <AppText variant="emphasis" numberOfLines={2}>
                  {customer.name}
                </AppText>
              </SplitRow>
              <Caption>
                {customer.phone === null ? t('debts.noPhone') : formatPhone(customer.phone)}
              </Caption>
              <WrapRow gap={6}>
                <ReasonBadge summary={summary} today={today} />
                <LastReminder customer={customer} today={today} />
              </WrapRow>
            </Column>
          </Fill>
        </Row>
      </Touchable>
      <ChannelButtons customer={customer} onSend={sendTemplate} />
    </Card>
  );
}
