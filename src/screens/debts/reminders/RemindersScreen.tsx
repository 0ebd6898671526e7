import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/layout';
import { MenuRow } from '../../../components/MenuRow';
import { Screen } from '../../../components/screen/Screen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { SummaryCard } from '../../../components/SummaryCard';
import { getDebtOverview } from '../../../domain/debts/overview';
import { canReceiveMessages } from '../../../domain/debts/reminders/messageLinks';
import {
  isRecentlyReminded,
  listCustomersToRemind,
  INACTIVE_DAY_COUNT,
} from '../../../domain/debts/reminders/reminderList';
import { formatInteger, sumAmounts } from '../../../domain/money';
import { useLedger } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { ReminderRow } from './ReminderRow';
import { TemplateSheet } from './TemplateSheet';

const FILTERS = ['due', 'all'] as const;

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const ledger = useLedger();
  const today = useToday();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('due');
  const lists = {
    due: listCustomersToRemind(ledger, today),
    all: getDebtOverview(ledger).debtorSummaries,
  };
  const summaries = lists[filter];
  const remindedCount = summaries.filter(({ customer }) =>
    isRecentlyReminded(customer, today),
  ).length;
  const [firstSummary] = summaries;

  const header = (
    <Column style={styles.header}>
      {firstSummary ? (
        <SummaryCard
          title={t(`collection.reminders.totals.${filter}`)}
          amount={sumAmounts(summaries, ({ balance }) => balance)}
          pillText={t('collection.reminders.progress', {
            remindedCount: formatInteger(remindedCount),
            customerCount: formatInteger(summaries.length),
          })}
        />
      ) : null}
      <SegmentedControl
        label={t('debts.overview.filter')}
        values={FILTERS}
        selectedValue={filter}
        onSelect={setFilter}
        getLabel={(value) =>
          t(`collection.reminders.filters.${value}`, {
            customerCount: formatInteger(lists[value].length),
          })
        }
      />
      {firstSummary ? (
        <MenuRow
          icon="pencil-outline"
          tone="info"
          title={t('collection.reminder.template.edit')}
          subtitle={t('collection.reminders.templateHint')}
          onPress={() =>
            openSheet(
              <TemplateSheet
                example={{ name: firstSummary.customer.name, balance: firstSummary.balance }}
              />,
            )
          }
        />
      ) : null}
      {summaries.some(({ customer }) => canReceiveMessages(customer.phone)) ? (
        <Caption isCompact>{t('collection.reminders.zaloHint')}</Caption>
      ) : null}
    </Column>
  );
  const emptyState = (
    <EmptyState
      title={t('collection.reminders.emptyTitle')}
      message={t('collection.reminders.emptyMessage', { dayCount: INACTIVE_DAY_COUNT })}
    >
      {lists.all.length > 0 ? (
        <Button
          variant="secondary"
          label={t('collection.reminders.showAll')}
          onPress={() => setFilter('all')}
        />
      ) : null}
    </EmptyState>
  );

  return (
    <Screen>
      <BackHeader title={t('collection.reminder.title')} />
      <ScreenList
        data={summaries}
        initialNumToRender={4}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item }) => (
          <ReminderRow summary={item} settings={ledger.settings} today={today} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 12 }, separator: { height: 10 } });
