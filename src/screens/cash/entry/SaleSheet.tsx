import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { getMonth, type Month } from '../../../domain/calendar';
import { saveSale } from '../../../domain/cash/cashCommands';
import { getClosingDay, getLastDay } from '../../../domain/cash/months';
import { SALE_SPANS, type SaleSpan } from '../../../domain/cash/types';
import { formatMonth } from '../../../formatters/cashFormat';
import { useSetting } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { EntryDetailsRow } from '../../debts/entry/EntryDetailsRow';
import { usePickMonth } from '../usePickMonth';
import { KeypadSheet } from './KeypadSheet';
import { useCashEntryForm, type CashEntrySheetProps } from './useCashEntryForm';
import { useOverlapQuestions } from './useOverlapQuestions';

function getSubtitleKey(
  isCreditIncluded: boolean | undefined,
): 'undecided' | 'withCredit' | 'withoutCredit' {
  if (isCreditIncluded === undefined) return 'undecided';
  return isCreditIncluded ? 'withCredit' : 'withoutCredit';
}

interface SaleSheetProps extends CashEntrySheetProps {
  /** If it is a past month, a month's total starts there. Other sales always start today. */
  readonly viewedMonth?: Month;
}

export function SaleSheet({ viewedMonth, ...props }: SaleSheetProps): ReactElement {
  const { entry } = props;
  const { t } = useTranslation();
  const today = useToday();
  const pickMonth = usePickMonth();
  const askAboutOverlap = useOverlapQuestions();
  const isCreditIncluded = useSetting('areCreditSalesInCounterTotals');
  const form = useCashEntryForm('sale', props);
  const initialSpan = entry?.span ?? 'single';
  const [span, setSpan] = useState<SaleSpan>(initialSpan);
  const isCatchingUp =
    span === 'month' && viewedMonth !== undefined && viewedMonth < getMonth(today);
  const defaultDay = isCatchingUp ? getLastDay({ firstMonth: viewedMonth, monthCount: 1 }) : null;
  const input = { ...form.input, span, day: form.input.day ?? defaultDay };
  const day = input.day ?? today;
  const month = getMonth(day);

  function selectMonth(firstMonth: Month): void {
    if (firstMonth !== month) form.setDay(getClosingDay({ firstMonth, monthCount: 1 }, today));
  }

  function submitSale(amount: number): void {
    askAboutOverlap({ ...input, amount, day }, (answers) =>
      form.saveEntry(saveSale, { ...input, amount, ...answers }),
    );
  }

  const monthPicker = {
    label: t('cash.monthLabel'),
    text: formatMonth(month),
    onPress: () => pickMonth(month, selectMonth),
  };

  return (
    <KeypadSheet
      title={t(entry ? 'cash.sale.edit' : 'cash.sale.add')}
      subtitle={t(`cash.sale.${getSubtitleKey(isCreditIncluded)}`)}
      color="success"
      form={form}
      isDirty={entry !== undefined && span !== initialSpan}
      onSubmit={submitSale}
    >
      <SegmentedControl
        label={t('cash.span')}
        values={SALE_SPANS}
        selectedValue={span}
        onSelect={setSpan}
        getLabel={(value) => t(`cash.spans.${value}`)}
      />
      <EntryDetailsRow
        note={form.input.note}
        onChangeNote={form.setNote}
        day={form.input.day}
        onChangeDay={form.setDay}
        picker={span === 'month' ? monthPicker : undefined}
      />
    </KeypadSheet>
  );
}
