import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { Screen } from '../../../components/screen/Screen';
import { getIndexKey, ScreenList } from '../../../components/screen/ScreenList';
import { getCodState } from '../../../domain/couriers/codState';
import { formatInteger } from '../../../domain/money';
import { getDateFilterRange, type DateFilter } from '../../../domain/orders/dateFilter';
import { listOrdersById } from '../../../domain/orders/lookup';
import { filterOrders, listFirstOrders, NO_ORDER_FILTER } from '../../../domain/orders/orderList';
import { useLedger } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { TabHeader } from '../../shared/TabHeader';
import { DateFilterButton } from './DateFilterButton';
import { DayHeading } from './DayHeading';
import { OrderCard } from './OrderCard';
import { OrderFilters } from './OrderFilters';
import { OrderListActions } from './OrderListActions';
import { OrderListEmptyState } from './OrderListEmptyState';
import { SelectionBar } from './SelectionBar';
import { useOrderSelection } from './useOrderSelection';

const SCREENFUL_CARD_COUNT = 5;

export function OrderListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const today = useToday();
  const [listFilter, setListFilter] = useState(NO_ORDER_FILTER);
  const [dateFilter, setDateFilter] = useState<DateFilter>('all');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const { selectedIds, toggleOrder, selectOrders, endSelection } = useOrderSelection();
  // A new filter paints its first screenful ahead of the other rows and of a search's counts.
  const deferredFilter = useDeferredValue(listFilter);
  const isFirstPaint = deferredFilter !== listFilter;

  const filter = { ...listFilter, range: getDateFilterRange(dateFilter, today) };
  const list = filterOrders(ledger.orders, { ...filter, query: deferredFilter.query });
  const orders = isFirstPaint
    ? listFirstOrders(ledger.orders, filter, SCREENFUL_CARD_COUNT)
    : list.orders;
  const hasOrders = ledger.orders.size > 0;
  const selectedOrders =
    hasOrders && selectedIds ? listOrdersById(ledger.orders, selectedIds) : null;

  const openOrder = (orderId: string): void => navigation.navigate('OrderDetail', { orderId });

  function clearFilters(): void {
    setListFilter(NO_ORDER_FILTER);
    setDateFilter('all');
  }

  const dateButton = <DateFilterButton filter={dateFilter} onChange={setDateFilter} />;
  const listHeader = (
    <Column>
      {/* Search results need the room that the keyboard leaves. */}
      {isSearchFocused || filter.query !== '' ? null : (
        <OrderListActions
          isSelecting={selectedOrders !== null}
          onToggleSelecting={selectedOrders ? endSelection : () => selectOrders([])}
        />
      )}
      {selectedOrders && dateFilter !== 'all' ? <Row>{dateButton}</Row> : null}
      <OrderFilters
        filter={filter}
        list={list}
        onChange={setListFilter}
        onSearchFocusChange={setIsSearchFocused}
      />
    </Column>
  );
  const footer = selectedOrders && (
    <SelectionBar
      selectedOrders={selectedOrders}
      listedOrders={list.orders}
      onSelectAll={() => selectOrders(list.orders)}
      onStatusChanged={endSelection}
    />
  );

  return (
    <Screen footer={footer}>
      {selectedOrders ? (
        <TabHeader
          title={t('orders.list.selectedCount', {
            orderCount: formatInteger(selectedOrders.length),
          })}
          actions={
            <IconButton icon="close" label={t('orders.list.endSelection')} onPress={endSelection} />
          }
        />
      ) : (
        <TabHeader title={t('common.tabs.orders')} actions={hasOrders ? dateButton : null} />
      )}
      <ScreenList
        initialNumToRender={SCREENFUL_CARD_COUNT}
        data={orders}
        keyExtractor={getIndexKey}
        ListHeaderComponent={hasOrders ? listHeader : null}
        ListEmptyComponent={
          <OrderListEmptyState
            hasOrders={hasOrders}
            filter={filter}
            onClearFilters={clearFilters}
          />
        }
        renderItem={({ item: order, index }) => (
          <>
            <DayHeading orders={orders} index={index} today={today} />
            <OrderCard
              order={order}
              codState={getCodState(ledger, order)}
              isSelected={selectedIds?.has(order.id)}
              onOpen={openOrder}
              onToggle={toggleOrder}
            />
          </>
        )}
      />
      {hasOrders && !selectedOrders ? (
        <IconButton
          variant="floating"
          icon="plus"
          label={t('orders.add')}
          onPress={() => navigation.navigate('OrderForm', {})}
        />
      ) : null}
    </Screen>
  );
}
