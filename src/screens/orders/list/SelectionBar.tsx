import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { WrapRow } from '../../../components/layout';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { formatInteger } from '../../../domain/money';
import type { Order } from '../../../domain/orders/types';
import { BatchSheet } from '../batch/BatchSheet';

interface SelectionBarProps {
  readonly selectedOrders: readonly Order[];
  readonly listedOrders: readonly Order[];
  readonly onSelectAll: () => void;
  readonly onStatusChanged: () => void;
}

export function SelectionBar({
  selectedOrders,
  listedOrders,
  onSelectAll,
  onStatusChanged,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const orderCount = selectedOrders.length;
  const selection = new Set(selectedOrders);
  const hiddenCount = orderCount - listedOrders.filter((order) => selection.has(order)).length;

  function openBatch(): void {
    openSheet(
      <BatchSheet
        orders={selectedOrders}
        onEnterTrackingNumbers={(orderIds) => navigation.navigate('TrackingNumbers', { orderIds })}
        onStatusChanged={onStatusChanged}
      />,
    );
  }

  return (
    <>
      {hiddenCount > 0 ? (
        <Caption align="center" isCompact>
          {t('orders.list.hiddenSelection', { orderCount: formatInteger(hiddenCount) })}
        </Caption>
      ) : null}
      <WrapRow>
        <Button
          isExpanded
          variant="secondary"
          label={t('orders.list.selectAll')}
          onPress={onSelectAll}
        />
        <Button
          isExpanded
          isDisabled={orderCount === 0}
          label={t('orders.batch.open', { orderCount: formatInteger(orderCount) })}
          onPress={openBatch}
        />
      </WrapRow>
    </>
  );
}
