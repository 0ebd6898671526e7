import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Column, SplitRow } from '../../../components/layout';
import { getDay, type Day } from '../../../domain/calendar';
import type { CustomerSummary } from '../../../domain/debts/types';
import { formatMoney } from '../../../domain/money';
import { formatPhone } from '../../../domain/phone';
import { formatRelativeDay } from '../../../formatters/dateFormat';
import { formatDueDay } from '../../../formatters/debtFormat';

function DueBadge({ dueDay, today }: { dueDay: Day; today: Day }): ReactElement {
  return (
    <Badge label={formatDueDay(dueDay, today)} tone={dueDay <= today ? 'warning' : 'neutral'} />
  );
}

export function CustomerRowContent({
  customer,
  balance,
  lastEntryAt,
  today,
}: CustomerSummary & { today: Day }): ReactElement {
  const { t } = useTranslation();
  const amounts = (
    <>
      <AmountText color={balance < 0 ? 'success' : 'text'}>{formatMoney(balance)}</AmountText>
      <Caption align="right">
        {lastEntryAt === null
          ? t('debts.overview.noEntries')
          : formatRelativeDay(getDay(lastEntryAt), today)}
      </Caption>
    </>
  );
  return (
    <Column gap={4}>
      <SplitRow trailing={amounts}>
        <AppText variant="emphasis" numberOfLines={2}>
          {customer.name}
        </AppText>
        <Caption>
          {customer.phone === null ? t('debts.noPhone') : formatPhone(customer.phone)}
        </Caption>
      </SplitRow>
      {customer.dueDay ? <DueBadge dueDay={customer.dueDay} today={today} /> : null}
      {balance < 0 ? <Badge label={t('debts.balance.overpaidLabel')} tone="success" /> : null}
    </Column>
  );
}
