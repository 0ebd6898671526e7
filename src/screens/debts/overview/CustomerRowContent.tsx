import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowAmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { SplitRow } from '../../../components/layout';
import { getDay, type Day } from '../../../domain/calendar';
import type { Customer, CustomerSummary } from '../../../domain/debts/types';
import { formatMoney } from '../../../domain/money';
import { formatPhone } from '../../../domain/phone';
import { formatRelativeDay } from '../../../formatters/dateFormat';
import { formatDueDay } from '../../../formatters/debtFormat';
import { CUSTOMER_WORDING, type AccountWording } from '../accountWording';

interface CustomerRowContentProps extends Pick<CustomerSummary, 'balance' | 'lastEntryAt'> {
  readonly customer: Pick<Customer, 'name' | 'phone' | 'dueDay'>;
  readonly today: Day;
  readonly wording?: AccountWording;
}

export function CustomerRowContent({
  customer: { name, phone, dueDay },
  balance,
  lastEntryAt,
  today,
  wording = CUSTOMER_WORDING,
}: CustomerRowContentProps): ReactElement {
  const { t } = useTranslation();
  const amounts = (
    <>
      <RowAmountText color={balance < 0 ? 'success' : 'text'}>{formatMoney(balance)}</RowAmountText>
      <Caption isCompact align="right">
        {lastEntryAt === null
          ? t('debts.overview.noEntries')
          : formatRelativeDay(getDay(lastEntryAt), today)}
      </Caption>
    </>
  );
  const hasBadge = dueDay !== undefined || balance < 0;
  const badges = (
    <>
      {dueDay ? (
        <Badge label={formatDueDay(dueDay, today)} tone={dueDay <= today ? 'warning' : 'neutral'} />
      ) : null}
      {balance < 0 ? (
        <Badge label={t(`${wording.section}.balance.overpaidLabel`)} tone="success" />
      ) : null}
    </>
  );
  // A badge takes the line of a missing phone number. Otherwise it has the row's full width.
  const isBadgeInline = phone === null && hasBadge;
  return (
    <>
      <SplitRow trailing={amounts}>
        <AppText variant="emphasis" numberOfLines={2}>
          {name}
        </AppText>
        {isBadgeInline ? (
          badges
        ) : (
          <Caption>{phone === null ? t('debts.noPhone') : formatPhone(phone)}</Caption>
        )}
      </SplitRow>
      {isBadgeInline ? null : badges}
    </>
  );
}
