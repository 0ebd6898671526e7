import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBackButton } from '../../../components/useAndroidBackButton';
import type { Order } from '../../../domain/orders/types';

interface OrderSelection {
  /** Null outside selection mode. It is kept across searches, filters and other screens. */
  readonly selectedIds: ReadonlySet<string> | null;
  readonly toggleOrder: (orderId: string) => void;
  /** Starts selection mode if it is off. */
  readonly selectOrders: (orders: readonly Order[]) => void;
  readonly endSelection: () => void;
}

export function useOrderSelection(): OrderSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isFocused = useIsFocused();
  const endSelection = (): void => setSelectedIds(null);
  useAndroidBackButton(endSelection, isFocused && selectedIds !== null);

  const toggleOrder = (orderId: string): void =>
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      if (!ids.delete(orderId)) ids.add(orderId);
      return ids;
    });

  const selectOrders = (orders: readonly Order[]): void =>
    setSelectedIds((currentIds) => new Set([...(currentIds ?? []), ...orders.map(({ id }) => id)]));

  return { selectedIds, toggleOrder, selectOrders, endSelection };
}
