import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '../components/Button';
import { Sheet } from '../components/sheets/Sheet';
import { useCloseSheet } from '../components/sheets/SheetProvider';
import { createDay, type Day } from '../domain/calendar';
import type { DatePickerProps } from '../services/Services';

// The pickers show the device's zone. A day goes in and out by its calendar fields, never as an
// instant, so the owner gets the day on screen in any zone.

function toLocalDate(day: Day, time: string): Date {
  return new Date(`${day}T${time}`);
}

function toDay(date: Date): Day {
  return createDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

function getDates({ day, minimumDay, maximumDay }: DatePickerProps): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    value: toLocalDate(day, '12:00:00'),
    minimumDate: minimumDay === undefined ? undefined : toLocalDate(minimumDay, '00:00:00'),
    maximumDate: maximumDay === undefined ? undefined : toLocalDate(maximumDay, '23:59:59'),
  };
}

function AndroidDatePicker(props: DatePickerProps): null {
  const closeSheet = useCloseSheet();
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getDates(props),
      mode: 'date',
      onDismiss: closeSheet,
      onError: closeSheet,
      onValueChange: (_event, date) => {
        closeSheet();
        props.onPick(toDay(date));
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const closeSheet = useCloseSheet();
  const [day, setDay] = useState(props.day);

  function pickDay(): void {
    closeSheet();
    props.onPick(day);
  }

  return (
    <Sheet title={props.title} footer={<Button label={t('common.done')} onPress={pickDay} />}>
      <DateTimePicker
        {...getDates({ ...props, day })}
        mode="date"
        display="inline"
        locale="vi-VN"
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setDay(toDay(date))}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
