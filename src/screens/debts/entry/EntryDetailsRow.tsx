import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { usePillStyles } from '../../../components/fields/Field';
import { PillInput } from '../../../components/fields/PillInput';
import { Icon } from '../../../components/Icon';
import { Fill, Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import type { Day } from '../../../domain/calendar';
import { formatRelativeDay } from '../../../formatters/dateFormat';
import { usePickDay } from '../../../hooks/usePickDay';
import { useToday } from '../../../hooks/useToday';

interface EntryDetailsRowProps {
  readonly note: string;
  readonly onChangeNote: (note: string) => void;
  /** Null is today. */
  readonly day: Day | null;
  readonly onChangeDay: (day: Day) => void;
  /** Replaces the day picker in the date pill. */
  readonly picker?: { label: string; text: string; onPress: () => void };
}

/** The note and the date on one line, which leaves space for the keypad on a small phone. */
export function EntryDetailsRow({
  note,
  onChangeNote,
  day,
  onChangeDay,
  picker,
}: EntryDetailsRowProps): ReactElement {
  const { t } = useTranslation();
  const pillStyles = usePillStyles();
  const pickDay = usePickDay();
  const today = useToday();
  const { label, text, onPress } = picker ?? {
    label: t('debts.entry.day'),
    text: formatRelativeDay(day ?? today, today),
    onPress: () =>
      pickDay({
        title: t('common.pickDay'),
        day: day ?? today,
        maximumDay: today,
        onPick: onChangeDay,
      }),
  };
  return (
    <Row gap={8}>
      <Fill>
        <PillInput
          aria-label={t('common.note')}
          placeholder={t('common.note')}
          value={note}
          onChangeText={onChangeNote}
          enterKeyHint="done"
          leading={<Icon name="note-edit-outline" color="textSecondary" size={18} />}
        />
      </Fill>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={pillStyles.pill}>
        <Icon name="calendar-outline" size={18} />
        <AppText variant="label" allowFontScaling={false}>
          {text}
        </AppText>
      </Touchable>
    </Row>
  );
}
