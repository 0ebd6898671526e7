import type { ReactElement } from 'react';

import { PickerField } from '../../components/fields/PickerField';
import type { Day } from '../../domain/calendar';
import { formatRelativeDay } from '../../formatters/dateFormat';
import { usePickDay } from '../../hooks/usePickDay';
import { useToday } from '../../hooks/useToday';

interface DateFieldProps {
  readonly label: string;
  readonly day: Day;
  readonly onPick: (day: Day) => void;
}

/** Picks today or an earlier day. */
export function DateField({ label, day, onPick }: DateFieldProps): ReactElement {
  const today = useToday();
  const pickDay = usePickDay();
  return (
    <PickerField
      label={label}
      icon="calendar-outline"
      value={formatRelativeDay(day, today)}
      onPress={() => pickDay({ title: label, day, maximumDay: today, onPick })}
    />
  );
}
