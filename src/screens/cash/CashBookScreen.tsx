import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Column, WrapRow } from '../../components/layout';
import { Screen } from '../../components/screen/Screen';
import { BackHeader } from '../../components/screen/ScreenHeader';
import { getIndexKey, ScreenList } from '../../components/screen/ScreenList';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { addMonths, getMonth, type Day, type Month } from '../../domain/calendar';
import {
  CASH_FILTERS,
  createCashMonth,
  filterCashDays,
  type CashFilter,
  type CashLine,
} from '../../domain/cash/cashBook';
import { describeCashLine, formatMonth } from '../../formatters/cashFormat';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { CashBookMenu } from './CashBookMenu';
import { CashDayHeading } from './CashDayHeading';
import { CashRow } from './CashRow';
import { CashSummaryCard } from './CashSummaryCard';
import { CreditQuestion } from './CreditQuestion';
import { ExpenseSheet } from './entry/ExpenseSheet';
import { SaleSheet } from './entry/SaleSheet';

interface RecordButtonsProps {
  readonly month: Month;
  readonly onSaved: (day: Day) => void;
}

function RecordButtons({ month, onSaved }: RecordButtonsProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <WrapRow>
      <Button
        isExpanded
        variant="danger"
        icon="minus"
        label={t('cash.expense.add')}
        onPress={() => openSheet(<ExpenseSheet onSaved={onSaved} />)}
      />
      <Button
        isExpanded
        variant="success"
        icon="plus"
        label={t('cash.sale.add')}
        onPress={() => openSheet(<SaleSheet viewedMonth={month} onSaved={onSaved} />)}
      />
    </WrapRow>
  );
}

export function CashBookScreen({ navigation }: ScreenProps<'CashBook'>): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const [filter, setFilter] = useState<CashFilter>('all');
  const cashMonth = createCashMonth(ledger, month);
  const rows = filterCashDays(cashMonth.days, filter).flatMap((cashDay) =>
    cashDay.lines.map((line, index) => ({ line, heading: index === 0 ? cashDay : null })),
  );

  function showSavedEntry(day: Day): void {
    setMonth(getMonth(day));
    setFilter('all');
  }

  function openLine({ source, day }: CashLine): void {
    navigation.navigate('CashRecords', { source, span: { firstMonth: month, monthCount: 1 }, day });
  }

  const header = (
    <Column gap={8}>
      <CashSummaryCard
        totals={cashMonth}
        pillText={formatMonth(month)}
        stepper={{
          canStepForward: month < getMonth(today),
          onStep: (direction) => setMonth(addMonths(month, direction)),
        }}
      />
      <CreditQuestion uncountedCredit={cashMonth.uncountedCredit} />
      {cashMonth.days.length > 0 ? (
        <ChipGroup
          label={t('cash.filter')}
          values={CASH_FILTERS}
          selectedValue={filter}
          onSelect={setFilter}
          getLabel={(value) => t(`cash.filters.${value}`)}
        />
      ) : null}
    </Column>
  );
  const emptyState =
    filter === 'all' || cashMonth.days.length === 0 ? (
      <EmptyState title={t('cash.empty.title')} message={t('cash.empty.message')} />
    ) : (
      <EmptyState icon="filter-outline" title={t(`cash.empty.${filter}`)} />
    );

  return (
    <Screen footer={<RecordButtons month={month} onSaved={showSavedEntry} />}>
      <BackHeader
        title={t('cash.title')}
        actions={<CashBookMenu month={month} onSelectMonth={setMonth} />}
      />
      <ScreenList
        data={rows}
        keyExtractor={getIndexKey}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({ item: { line, heading } }) => (
          <>
            {heading ? <CashDayHeading day={heading.day} today={today} totals={heading} /> : null}
            <CashRow
              {...describeCashLine(line)}
              record={line.records[0]}
              amount={line.amount}
              onOpen={() => openLine(line)}
            />
          </>
        )}
      />
    </Screen>
  );
}
