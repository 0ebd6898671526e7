import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { formatDate, getDay, type Day } from '../../../domain/calendar';
import { listLaterOpenings } from '../../../domain/debts/entryFields';
import { getEntryType, type AccountEntry, type EntryKind } from '../../../domain/debts/types';

type AskToMoveOpening = (day: Day | null, onAnswer: (shouldMoveOpening: boolean) => void) => void;

/** Asks only when a payment gets a day before the opening balance, and else answers no at once. */
export function useAskToMoveOpening(
  entries: readonly AccountEntry[],
  kind: EntryKind,
  entry: AccountEntry | undefined,
): AskToMoveOpening {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (day, onAnswer) => {
    const isDayKept = day === null || (entry !== undefined && day === getDay(entry.occurredAt));
    if (isDayKept || getEntryType(kind) !== 'payment') return onAnswer(false);
    const [opening] = listLaterOpenings(entries, day);
    if (opening === undefined) return onAnswer(false);
    const dates = { date: formatDate(day), openingDate: formatDate(getDay(opening.occurredAt)) };
    return openSheet(
      <OptionSheet
        title={t('debts.entry.moveOpeningTitle')}
        options={[
          {
            icon: 'calendar-arrow-left',
            tone: 'info',
            title: t('debts.entry.moveOpening', dates),
            onPress: () => onAnswer(true),
          },
          kind !== 'writeOff' && {
            icon: 'calendar-check-outline',
            title: t('debts.entry.keepOpening', dates),
            onPress: () => onAnswer(false),
          },
        ]}
      >
        <AppText color="textSecondary">{t('debts.entry.moveOpeningMessage', dates)}</AppText>
      </OptionSheet>,
    );
  };
}
