import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../../components/fields/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import { ListHeading } from '../../../components/ListHeading';
import { QuickActions } from '../../../components/QuickActions';
import { Screen } from '../../../components/screen/Screen';
import { getIndexKey, ScreenList } from '../../../components/screen/ScreenList';
import { listCustomers, type CustomerSortKey } from '../../../domain/debts/customerList';
import { getDebtOverview } from '../../../domain/debts/overview';
import { calculateOverviewTotals } from '../../../domain/debts/overviewPreview';
import type { CustomerSummary } from '../../../domain/debts/types';
import { useLedger } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { SCREENFUL_ROW_COUNT } from '../../../theme/metrics';
import { useTextFit } from '../../../theme/TextFit';
import { TabHeader } from '../../shared/TabHeader';
import { ActionMenuButton } from './ActionMenuButton';
import { BackupBanner } from './BackupBanner';
import { CustomerRow } from './CustomerRow';
import { NewCustomerOffer } from './NewCustomerOffer';
import { OverviewCard } from './OverviewCard';
import { OverviewEmptyState } from './OverviewEmptyState';
import { OverviewFilters, type CustomerFilter } from './OverviewFilters';
import { SearchResultRow } from './SearchResultRow';
import { useOverviewActions } from './useOverviewActions';

export function DebtOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const today = useToday();
  const { isShort } = useTextFit();
  const actions = useOverviewActions(ledger, today);
  const [filter, setFilter] = useState<CustomerFilter>('owing');
  const [sortKey, setSortKey] = useState<CustomerSortKey>('balance');
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // A new search, filter or order paints its first screenful ahead of the other rows.
  const listKey = `${filter} ${sortKey} ${query}`;
  const rowLimit = useDeferredValue(listKey) === listKey ? Infinity : SCREENFUL_ROW_COUNT;

  const overview = getDebtOverview(ledger);
  const totals = calculateOverviewTotals(ledger, today);
  const summaries = listCustomers(
    overview,
    { sortKey, isOwingOnly: filter === 'owing', query },
    rowLimit,
  );
  const hasCustomers = overview.summaries.length > 0;
  const isSearching = query.trim() !== '';
  const isHeaderCompact = isShort && summaries.length > 0;
  const hasFullHeader = hasCustomers && !isHeaderCompact;
  const clearSearch = (): void => setQuery('');
  const backupBanner = <BackupBanner ledger={ledger} today={today} />;

  function renderCustomer(summary: CustomerSummary, index: number): ReactElement {
    if (!isSearching) {
      return (
        <Column>
          <CustomerRow summary={summary} today={today} />
          {isHeaderCompact && index === 0 ? backupBanner : null}
        </Column>
      );
    }
    const isFirstPaidUp = summary.balance <= 0 && (summaries[index - 1]?.balance ?? 0) > 0;
    return (
      <>
        {isFirstPaidUp ? <ListHeading title={t('debts.overview.paidUp')} /> : null}
        <SearchResultRow summary={summary} today={today} onSaved={clearSearch} />
      </>
    );
  }

  const header = (
    <Column>
      {/* While searching, the results need the room that the keyboard leaves. */}
      {isSearching ? null : (
        <>
          <OverviewCard
            totals={totals}
            showsToday={hasFullHeader}
            onOpenDay={(dayFilter) => navigation.navigate('DayEntries', { filter: dayFilter })}
          />
          {hasFullHeader && !isSearchFocused ? <QuickActions actions={actions} /> : null}
          {isHeaderCompact ? null : backupBanner}
        </>
      )}
      {hasCustomers || isSearching ? (
        <SearchField
          label={t('debts.overview.search')}
          query={query}
          onChangeQuery={setQuery}
          onFocusChange={setIsSearchFocused}
        />
      ) : null}
      {hasCustomers && !isSearching ? (
        <OverviewFilters
          overview={overview}
          filter={filter}
          onSelectFilter={setFilter}
          sortKey={sortKey}
          onSelectSortKey={setSortKey}
        />
      ) : null}
    </Column>
  );

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.debts')}
        actions={isHeaderCompact ? <ActionMenuButton actions={actions} /> : null}
      />
      <ScreenList
        data={summaries}
        keyExtractor={getIndexKey}
        renderItem={({ item, index }) => renderCustomer(item, index)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          isSearching ? null : (
            <OverviewEmptyState hasCustomers={hasCustomers} onShowAll={() => setFilter('all')} />
          )
        }
        ListFooterComponent={
          isSearching ? (
            <NewCustomerOffer
              ledger={ledger}
              query={query}
              hasMatches={summaries.length > 0}
              onSaved={clearSearch}
            />
          ) : null
        }
      />
      {hasCustomers && !isSearching ? (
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
