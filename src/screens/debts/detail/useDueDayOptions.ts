import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { OptionSheet } from '../../../components/sheets/OptionSheet';
import { formatDate, type Day } from '../../../domain/calendar';
import type { Account } from '../../../domain/debts/types';
import type { Command } from '../../../domain/ledger/types';
import { useCommand } from '../../../hooks/useCommand';
import { usePickDay } from '../../../hooks/usePickDay';
import { useToday } from '../../../hooks/useToday';

/** Returns the menu options that set, change and clear an account's due day. */
export function useDueDayOptions(
  { name, dueDay }: Account,
  balance: number,
  setDueDay: Command<Day | null>,
): ComponentProps<typeof OptionSheet>['options'] {
  const { t } = useTranslation();
  const pickDay = usePickDay();
  const today = useToday();
  const { executeCommand } = useCommand();

  function saveDueDay(day: Day | null): void {
    const undoMessage =
      day === null ? t('debts.due.cleared') : t('debts.due.saved', { date: formatDate(day) });
    void executeCommand(setDueDay, day, { undoMessage, undoDetail: name });
  }

  return [
    balance > 0 && {
      icon: 'calendar-clock',
      title: t(dueDay ? 'debts.due.change' : 'debts.due.title'),
      onPress: () =>
        pickDay({
          title: t('debts.due.title'),
          day: dueDay !== undefined && dueDay > today ? dueDay : today,
          minimumDay: today,
          onPick: saveDueDay,
        }),
    },
    dueDay !== undefined && {
      icon: 'calendar-remove-outline',
      title: t('debts.due.clear'),
      onPress: () => saveDueDay(null),
    },
  ];
}
