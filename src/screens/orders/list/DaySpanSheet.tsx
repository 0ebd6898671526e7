import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import type { DaySpan } from '../../../domain/orders/dateFilter';
import { DateField } from '../../shared/DateField';

interface DaySpanSheetProps {
  readonly initialSpan: DaySpan;
  readonly onApply: (span: DaySpan) => void;
}

/** A day that passes the other end of the span takes that end with it. */
export function DaySpanSheet({ initialSpan, onApply }: DaySpanSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [{ firstDay, lastDay }, setSpan] = useState(initialSpan);

  function applySpan(): void {
    closeSheet();
    onApply({ firstDay, lastDay });
  }

  return (
    <Sheet
      title={t('orders.dates.custom')}
      footer={<Button label={t('orders.dates.apply')} onPress={applySpan} />}
    >
      <DateField
        label={t('orders.dates.firstDay')}
        day={firstDay}
        onPick={(day) => setSpan({ firstDay: day, lastDay: day > lastDay ? day : lastDay })}
      />
      <DateField
        label={t('orders.dates.lastDay')}
        day={lastDay}
        onPick={(day) => setSpan({ firstDay: day < firstDay ? day : firstDay, lastDay: day })}
      />
    </Sheet>
  );
}
