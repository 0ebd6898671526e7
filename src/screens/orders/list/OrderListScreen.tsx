import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState, NoSearchResult } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { listOrders } from '../../../domain/orders/lookup';
import { filterOrders, NO_ORDER_FILTER } from '../../../domain/orders/orderList';
import { useDeferredLedger } from '../../../hooks/useLedger';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { TabHeader } from '../../shared/TabHeader';
import { StatusButtons } from '../StatusButtons';
import { OrderCard } from './OrderCard';
import { OrderFilters } from './OrderFilters';
import { useOrderSelection } from './useOrderSelection';

export function OrderListScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { orders: orderGroups } = useDeferredLedger();
  const orders = listOrders(orderGroups);
  const [filter, setFilter] = useState(NO_ORDER_FILTER);
  const list = filterOrders(orderGroups, filter);
  const { selectedOrders, selectedIds, toggleOrder, selectAll, clearSelection } = useOrderSelection(
    list.orders,
  );
  const isSelecting = selectedOrders.length > 0;

  const openOrder = (orderId: string): void => navigation.navigate('OrderDetail', { orderId });
  const openForm = (): void => navigation.navigate('OrderForm', {});
  const openImport = (): void => navigation.navigate('OrderImport');

  function renderEmptyState(): ReactElement {
    if (orders.length === 0) {
      return (
        <EmptyState title={t('orders.list.emptyTitle')} message={t('orders.list.emptyMessage')}>
          <Button icon="plus" label={t('orders.add')} onPress={openForm} />
          <Button
            variant="secondary"
            icon="file-import-outline"
            label={t('orderImport.title')}
            onPress={openImport}
          />
        </EmptyState>
      );
    }
    if (filter.query.trim() !== '' && list.countsByStatus.all === 0)
      return <NoSearchResult query={filter.query} />;
    return (
      <EmptyState
        title={t('orders.list.filterEmptyTitle')}
        message={t('orders.list.filterEmptyMessage')}
      >
        <Button
          variant="secondary"
          label={t('orders.list.clearFilters')}
          onPress={() => setFilter(NO_ORDER_FILTER)}
        />
      </EmptyState>
    );
  }

  const selectionActions = (
    <>
      <IconButton icon="check-all" label={t('orders.list.selectAll')} onPress={selectAll} />
      <IconButton icon="close" label={t('orders.list.endSelection')} onPress={clearSelection} />
    </>
  );
  const listActions = (
    <>
      <IconButton
        icon="chart-bar"
        label={t('orders.report.title')}
        onPress={() => navigation.navigate('OrderReport')}
      />
      <IconButton icon="file-import-outline" label={t('orderImport.title')} onPress={openImport} />
    </>
  );

  return (
    <Screen>
      {isSelecting ? (
        <TabHeader
          title={t('orders.list.selectedCount', { orderCount: selectedOrders.length })}
          actions={selectionActions}
        />
      ) : (
        <TabHeader
          title={t('common.tabs.orders')}
          actions={orders.length > 0 ? listActions : null}
        />
      )}
      <ScreenList
        initialNumToRender={5}
        data={list.orders}
        filterKey={JSON.stringify(filter)}
        keyExtractor={(order) => order.id}
        ListHeaderComponent={
          orders.length > 0 ? (
            <OrderFilters filter={filter} list={list} onChange={setFilter} />
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item: order }) => (
          <OrderCard
            order={order}
            isSelected={isSelecting ? selectedIds.has(order.id) : undefined}
            onOpen={openOrder}
            onToggle={toggleOrder}
          />
        )}
      />
      {isSelecting ? (
        <View style={styles.selectionBar}>
          <StatusButtons orders={selectedOrders} onChanged={clearSelection} />
        </View>
      ) : null}
      {orders.length > 0 && !isSelecting ? (
        <IconButton variant="floating" icon="plus" label={t('orders.add')} onPress={openForm} />
      ) : null}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  selectionBar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
