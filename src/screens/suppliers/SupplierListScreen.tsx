import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState, NoSearchResult } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout';
import { Screen } from '../../components/screen/Screen';
import { BackHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { SummaryCard, SummaryLine } from '../../components/SummaryCard';
import { formatInteger } from '../../domain/money';
import {
  getSupplierOverview,
  searchSuppliers,
  type SupplierOverview,
} from '../../domain/suppliers/supplierOverview';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { SUPPLIER_WORDING } from '../debts/accountWording';
import { AccountRow } from '../debts/overview/AccountRow';
import { SupplierEntrySheet } from './SupplierEntrySheet';

const SCREENFUL_SUPPLIER_COUNT = 8;

function SupplierCard({ overview }: { overview: SupplierOverview }): ReactElement {
  const { t } = useTranslation();
  const { totalOwed, creditorCount, monthPurchases, monthPayments } = overview;
  return (
    <SummaryCard
      title={t('suppliers.overview.total')}
      amount={totalOwed}
      pillText={t(
        creditorCount > 0 ? 'suppliers.overview.creditorCount' : 'suppliers.overview.settled',
        {
          supplierCount: formatInteger(creditorCount),
        },
      )}
    >
      {monthPurchases > 0 ? (
        <SummaryLine label={t('suppliers.overview.monthPurchases')} amount={monthPurchases} />
      ) : null}
      {monthPayments > 0 ? (
        <SummaryLine label={t('suppliers.overview.monthPayments')} amount={monthPayments} />
      ) : null}
    </SummaryCard>
  );
}

export function SupplierListScreen({ navigation }: ScreenProps<'Suppliers'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openSheet = useOpenSheet();
  const ledger = useLedger();
  const overview = getSupplierOverview(ledger, today);
  const [query, setQuery] = useState('');
  const hasSuppliers = overview.summaries.length > 0;
  const openForm = (): void => navigation.navigate('SupplierForm', {});

  const header = (
    <Column>
      {/* While searching, the results need the room that the keyboard leaves. */}
      {query.trim() === '' ? <SupplierCard overview={overview} /> : null}
      <SearchField label={t('suppliers.overview.search')} query={query} onChangeQuery={setQuery} />
    </Column>
  );
  const emptyBook = (
    <EmptyState
      icon="truck-outline"
      title={t('suppliers.overview.emptyTitle')}
      message={t('suppliers.overview.emptyMessage')}
    >
      <Button icon="plus" label={t('suppliers.add')} onPress={openForm} />
    </EmptyState>
  );
  return (
    <Screen>
      <BackHeader title={t('suppliers.title')} />
      <ScreenList
        initialNumToRender={SCREENFUL_SUPPLIER_COUNT}
        data={searchSuppliers(overview.summaries, query)}
        keyExtractor={({ supplier }) => supplier.id}
        ListHeaderComponent={hasSuppliers ? header : null}
        ListEmptyComponent={hasSuppliers ? <NoSearchResult query={query} /> : emptyBook}
        renderItem={({ item: { supplier, ...summary } }) => (
          <AccountRow
            id={supplier.id}
            {...summary}
            customer={supplier}
            wording={SUPPLIER_WORDING}
            today={today}
            onOpen={() => navigation.navigate('SupplierDetail', { supplierId: supplier.id })}
            onAddEntry={(kind) => openSheet(<SupplierEntrySheet supplier={supplier} kind={kind} />)}
          />
        )}
      />
      {hasSuppliers ? (
        <IconButton variant="floating" icon="plus" label={t('suppliers.add')} onPress={openForm} />
      ) : null}
    </Screen>
  );
}
