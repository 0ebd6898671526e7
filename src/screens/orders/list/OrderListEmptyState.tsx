import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState, NoSearchResult } from '../../../components/EmptyState';
import type { OrderFilter } from '../../../domain/orders/orderList';

interface OrderListEmptyStateProps {
  readonly hasOrders: boolean;
  readonly filter: OrderFilter;
  readonly onClearFilters: () => void;
}

export function OrderListEmptyState({
  hasOrders,
  filter,
  onClearFilters,
}: OrderListEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasOrders) {
    return (
      <EmptyState title={t('orders.list.emptyTitle')} message={t('orders.list.emptyMessage')}>
        <Button
          icon="plus"
          label={t('orders.add')}
          onPress={() => navigation.navigate('OrderForm', {})}
        />
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t('orderImport.title')}
          onPress={() => navigation.navigate('OrderImport')}
        />
      </EmptyState>
    );
  }
  const isSearchOnly = filter.status === 'all' && filter.channel === 'all' && filter.range === null;
  if (isSearchOnly) return <NoSearchResult query={filter.query} />;
  return (
    <EmptyState
      icon="filter-outline"
      title={t('orders.list.filterEmptyTitle')}
      message={t('orders.list.filterEmptyMessage')}
    >
      <Button variant="secondary" label={t('orders.list.clearFilters')} onPress={onClearFilters} />
    </EmptyState>
  );
}
