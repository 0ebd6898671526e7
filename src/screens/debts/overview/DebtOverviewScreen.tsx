import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../../components/fields/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getDebtOverview, listDueCustomers, searchCustomers } from '../../../domain/debts/overview';
import { formatInteger } from '../../../domain/money';
import { useDeferredLedger } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { TabHeader } from '../../shared/TabHeader';
import { BackupBanner } from './BackupBanner';
import { CustomerRow } from './CustomerRow';
import { OverviewCard } from './OverviewCard';
import { OverviewEmptyState } from './OverviewEmptyState';

const SEGMENTS = ['owing', 'all'] as const;
type CustomerFilter = (typeof SEGMENTS)[number] | 'due';

export function DebtOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useDeferredLedger();
  const today = useToday();
  const [selectedFilter, setFilter] = useState<CustomerFilter>('owing');
  const [query, setQuery] = useState('');

  const overview = getDebtOverview(ledger);
  const lists = {
    all: overview.summaries,
    owing: overview.debtorSummaries,
    due: listDueCustomers(overview, today),
  };
  const filter = selectedFilter === 'due' && lists.due.length === 0 ? 'owing' : selectedFilter;
  const summaries = searchCustomers(lists[filter], query);
  const hasCustomers = lists.all.length > 0;

  const headerActions = (
    <>
      <IconButton
        icon="chart-bar"
        label={t('collection.report.title')}
        onPress={() => navigation.navigate('DebtReport')}
      />
      <IconButton
        icon="notebook-plus-outline"
        label={t('debts.paper.title')}
        onPress={() => navigation.navigate('PaperImport')}
      />
    </>
  );
  const filters = (
    <>
      <SearchField label={t('debts.overview.search')} query={query} onChangeQuery={setQuery} />
      <SegmentedControl
        label={t('debts.overview.filter')}
        values={SEGMENTS}
        selectedValue={filter === 'all' ? 'all' : 'owing'}
        onSelect={setFilter}
        getLabel={(segment) =>
          t(`debts.overview.${segment}`, { customerCount: formatInteger(lists[segment].length) })
        }
      />
    </>
  );
  const dueAction =
    filter === 'due'
      ? { label: t('debts.due.showAll'), onPress: () => setFilter('owing') }
      : { label: t('debts.due.show'), onPress: () => setFilter('due') };

  return (
    <Screen>
      <TabHeader title={t('common.tabs.debts')} actions={hasCustomers ? headerActions : null} />
      <ScreenList
        data={summaries}
        filterKey={`${selectedFilter} ${query}`}
        keyExtractor={({ customer }) => customer.id}
        renderItem={({ item }) => <CustomerRow {...item} today={today} />}
        ListHeaderComponent={
          <Column style={{ marginBottom: 4 }}>
            {/* While searching, the results need the room that the keyboard leaves. */}
            {query === '' ? <OverviewCard ledger={ledger} today={today} /> : null}
            {query === '' ? <BackupBanner ledger={ledger} today={today} /> : null}
            {hasCustomers || query !== '' ? filters : null}
            {filter === 'due' || (lists.due.length > 0 && query === '') ? (
              <Notice
                tone="warning"
                icon="calendar-clock"
                message={t('debts.due.banner', { customerCount: lists.due.length })}
                actions={[dueAction]}
              />
            ) : null}
          </Column>
        }
        ListEmptyComponent={
          <OverviewEmptyState
            query={query}
            hiddenCount={summaries.length === 0 ? searchCustomers(lists.all, query).length : 0}
            onShowAll={() => setFilter('all')}
          />
        }
      />
      {hasCustomers ? (
        <IconButton
          variant="floating"
          icon="account-plus"
          label={t('debts.addCustomer')}
          onPress={() => navigation.navigate('CustomerForm', {})}
        />
      ) : null}
    </Screen>
  );
}
