import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowAmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { IconCircle } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { Column, SplitRow } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SummaryCard } from '../../../components/SummaryCard';
import { addDays } from '../../../domain/calendar';
import { listDayEntries, type CustomerEntry } from '../../../domain/debts/dayEntries';
import { getEntryKind } from '../../../domain/debts/types';
import { formatInteger, formatMoney, sumAmounts } from '../../../domain/money';
import { formatRelativeDay } from '../../../formatters/dateFormat';
import { formatEntryTime } from '../../../formatters/debtFormat';
import { useLedger } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';
import { ENTRY_APPEARANCES } from '../entryAppearance';

const DAY_FILTERS = ['debt', 'payment', 'writeOff'] as const;
export type DayFilter = (typeof DAY_FILTERS)[number];

function DayEntryRow({ customer, entry }: CustomerEntry): ReactElement {
  const navigation = useNavigation();
  const { icon, iconTone, color } = ENTRY_APPEARANCES[getEntryKind(entry)];
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={iconTone} />}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
    >
      <SplitRow trailing={<RowAmountText color={color}>{formatMoney(entry.amount)}</RowAmountText>}>
        <AppText weight="medium" numberOfLines={2}>
          {customer.name}
        </AppText>
        <Caption numberOfLines={2}>
          {[formatEntryTime(entry), entry.note].filter(Boolean).join(' · ')}
        </Caption>
      </SplitRow>
    </ListRow>
  );
}

/** One day's entries across all customers, for checking the drawer at closing. */
export function DayEntriesScreen({ route }: ScreenProps<'DayEntries'>): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const [day, setDay] = useState(today);
  const [filter, setFilter] = useState(route.params.filter);

  const dayEntries = listDayEntries(ledger, day);
  const entries = dayEntries.filter(({ entry }) => getEntryKind(entry) === filter);
  const showsWriteOffs = filter === 'writeOff' || dayEntries.some(({ entry }) => entry.isWriteOff);

  const header = (
    <Column>
      <SummaryCard
        title={t(`debts.day.totals.${filter}`)}
        amount={sumAmounts(entries, ({ entry }) => entry.amount)}
        caption={t('debts.day.entryCount', { entryCount: formatInteger(entries.length) })}
        pillText={formatRelativeDay(day, today)}
        stepper={{
          canStepForward: day < today,
          onStep: (direction) => setDay(addDays(day, direction)),
        }}
      />
      <SegmentedControl
        label={t('debts.day.filter')}
        values={DAY_FILTERS.filter((value) => value !== 'writeOff' || showsWriteOffs)}
        selectedValue={filter}
        onSelect={setFilter}
        getLabel={(value) => t(`debts.kinds.${value}`)}
      />
    </Column>
  );
  return (
    <Screen>
      <BackHeader title={t('debts.day.title')} />
      <ScreenList
        data={entries}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <DayEntryRow {...item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState title={t('debts.detail.emptyTitle')} message={t('debts.day.emptyMessage')} />
        }
      />
    </Screen>
  );
}
