import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoSearchResult } from '../../../components/EmptyState';
import { MenuRow } from '../../../components/MenuRow';
import { SearchSheet } from '../../../components/sheets/SearchSheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { listCustomers } from '../../../domain/debts/customerList';
import { findSimilarCustomers, getDebtOverview } from '../../../domain/debts/overview';
import type { Customer } from '../../../domain/debts/types';
import { useLedger } from '../../../hooks/useLedger';
import { describeCustomer } from '../../shared/describeCustomer';

interface CustomerPickerSheetProps {
  readonly title: string;
  /** Left out of the list. Those with the same name or phone lead it. */
  readonly customer: Customer;
  readonly onPick: (customer: Customer) => void;
}

export function CustomerPickerSheet({
  title,
  customer,
  onPick,
}: CustomerPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const similarCustomers = isSearching
    ? []
    : findSimilarCustomers(ledger, customer.name, customer.phone ?? '');
  const summaries = listCustomers(getDebtOverview(ledger), {
    sortKey: 'recent',
    isOwingOnly: false,
    query,
  });
  const choices = new Set([...similarCustomers, ...summaries.map((summary) => summary.customer)]);

  return (
    <SearchSheet
      title={title}
      subtitle={customer.name}
      search={{ label: t('debts.overview.search'), query, onChangeQuery: setQuery }}
      data={[...choices].filter(({ id }) => id !== customer.id)}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={
        isSearching ? (
          <NoSearchResult query={query} />
        ) : (
          <EmptyState
            title={t('debts.picker.emptyTitle')}
            message={t('debts.picker.emptyMessage')}
          />
        )
      }
      renderItem={({ item }) => (
        <MenuRow
          {...describeCustomer(ledger, item)}
          onPress={() => {
            closeSheet();
            onPick(item);
          }}
        />
      )}
    />
  );
}
