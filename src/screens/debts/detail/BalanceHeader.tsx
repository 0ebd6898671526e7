import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { SummaryCard } from '../../../components/SummaryCard';
import type { Customer } from '../../../domain/debts/types';
import { formatPhone } from '../../../domain/phone';
import { formatDueDay } from '../../../formatters/debtFormat';
import { useDialPhone } from '../../../hooks/useDialPhone';
import { useToday } from '../../../hooks/useToday';

interface BalanceHeaderProps {
  readonly title: string;
  readonly balance: number;
  readonly account: Pick<Customer, 'phone' | 'dueDay' | 'note'>;
  /** The account's buttons. */
  readonly children: ReactNode;
}

export function BalanceHeader({
  title,
  balance,
  account: { phone, dueDay, note },
  children,
}: BalanceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const dialPhone = useDialPhone();
  const phoneText = phone === null ? t('debts.noPhone') : formatPhone(phone);
  return (
    <Column>
      <SummaryCard
        title={title}
        amount={balance}
        pillText={phoneText}
        pillAction={
          phone === null
            ? undefined
            : {
                icon: 'phone',
                label: t('common.call', { phone: phoneText }),
                onPress: () => dialPhone(phone),
              }
        }
      />
      {children}
      {dueDay ? (
        <Notice
          tone={dueDay <= today ? 'warning' : 'neutral'}
          icon="calendar-clock"
          message={formatDueDay(dueDay, today)}
        />
      ) : null}
      {note === '' ? null : <Notice tone="neutral" icon="note-text-outline" message={note} />}
    </Column>
  );
}
