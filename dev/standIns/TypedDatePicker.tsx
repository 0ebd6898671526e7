import { useState, type ReactElement } from 'react';

import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/fields/TextField';
import { Sheet } from '../../src/components/sheets/Sheet';
import { useCloseSheet } from '../../src/components/sheets/SheetProvider';
import { formatDate, isValidDay } from '../../src/domain/calendar';
import type { DatePickerProps } from '../../src/services/Services';

/** Stands in for the system date picker, which renders nothing in a browser or under Jest. */
export function TypedDatePicker({
  title,
  day,
  minimumDay,
  maximumDay,
  onPick,
}: DatePickerProps): ReactElement {
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(formatDate(day));
  const typedDay = text.split('/').reverse().join('-');
  const isAllowed =
    isValidDay(typedDay) &&
    typedDay >= (minimumDay ?? typedDay) &&
    typedDay <= (maximumDay ?? typedDay);

  function pickDay(): void {
    closeSheet();
    onPick(typedDay);
  }

  return (
    <Sheet title={title} footer={<Button label="Xong" isDisabled={!isAllowed} onPress={pickDay} />}>
      <TextField
        label="Ngày/tháng/năm"
        value={text}
        onChangeText={setText}
        error={isAllowed ? undefined : 'Không chọn được ngày này'}
      />
    </Sheet>
  );
}
