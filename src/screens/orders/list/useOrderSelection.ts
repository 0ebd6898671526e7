import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBackButton } from '../../../components/useAndroidBackButton';
import type { Order } from '../../../domain/orders/types';

interface OrderSelection {
  /** Only listed orders count, so that a filter cannot hide what a status change will move. */
  readonly selectedOrders: readonly Order[];
  readonly selectedIds: ReadonlySet<string>;
  readonly toggleOrder: (orderId: string) => void;
  readonly selectAll: () => void;
  readonly clearSelection: () => void;
}

const NO_IDS: ReadonlySet<string> = new Set();

export function useOrderSelection(listedOrders: readonly Order[]): OrderSelection {
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const selectedOrders =
    selectedIds.size === 0 ? [] : listedOrders.filter((order) => selectedIds.has(order.id));
  const clearSelection = (): void => setSelectedIds(NO_IDS);
  // Leaving the tab ends the selection, which frees the back button for the next screen.
  useFocusEffect(() => clearSelection);
  useAndroidBackButton(clearSelection, selectedOrders.length > 0);

  const toggleOrder = (orderId: string): void => {
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      if (!ids.delete(orderId)) ids.add(orderId);
      return ids;
    });
  };

  const selectAll = (): void => setSelectedIds(new Set(listedOrders.map((order) => order.id)));
  return { selectedOrders, selectedIds, toggleOrder, selectAll, clearSelection };
}
