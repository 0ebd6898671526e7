import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import {
  getCodOverview,
  type CodOverview,
  type CourierBalance,
} from '../../../domain/couriers/codOverview';
import { formatInteger } from '../../../domain/money';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useLedger } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { CodSummary } from './CodSummary';
import { ParcelRow } from './ParcelRow';
import { ReceiptFooter } from './ReceiptFooter';
import { SelectionBar } from './SelectionBar';
import { StatementButton } from './StatementButton';
import { StatementNotice } from './StatementNotice';
import { useSettlement } from './useSettlement';

interface CourierViewProps {
  readonly header: ReactNode;
  readonly overview: CodOverview;
  readonly balance: CourierBalance;
  readonly onSelectCourier: (courier: string) => void;
}

function CourierView({
  header,
  overview,
  balance,
  onSelectCourier,
}: CourierViewProps): ReactElement {
  const { courier } = balance;
  const { t } = useTranslation();
  const settlement = useSettlement(useLedger(), balance);
  const { parcels, selectedIds, match } = settlement;
  const hasSelection = settlement.selectedOrders.length > 0;
  useLeaveGuard(hasSelection && settlement.amountText !== '');
  const heldTotals = new Map(overview.couriers.map((item) => [item.courier, item.heldTotal]));

  function getCourierLabel(name: string): string {
    const heldTotal = heldTotals.get(name) ?? 0;
    return heldTotal === 0 ? name : `${name} ${formatInteger(heldTotal)}`;
  }

  const listHeader = (
    <Column gap={8}>
      <CodSummary balance={overview} />
      <ChipGroup
        label={t('couriers.label')}
        values={[...heldTotals.keys()]}
        selectedValue={courier}
        onSelect={onSelectCourier}
        getLabel={getCourierLabel}
      />
      <StatementButton courier={courier} onRead={settlement.applyStatement} />
      {match ? <StatementNotice match={match} /> : null}
      <SelectionBar balance={balance} settlement={settlement} />
    </Column>
  );
  const selectionHint = parcels.length > 0 && (
    <Caption isCompact align="center">
      {t('cod.selectHint')}
    </Caption>
  );

  return (
    <FormLayout
      header={header}
      footer={
        hasSelection ? <ReceiptFooter courier={courier} settlement={settlement} /> : selectionHint
      }
      renderList={(renderScrollView) => (
        <ScreenList
          data={parcels}
          keyExtractor={({ id }) => id}
          renderScrollComponent={renderScrollView}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <EmptyState
              icon="truck-outline"
              title={t('cod.courierEmptyTitle', { courier })}
              message={t('cod.courierEmptyMessage', { orderCount: balance.shippingOrders.length })}
            />
          }
          renderItem={({ item: order }) => (
            <ParcelRow
              order={order}
              outcome={match?.parcels.get(order.id)?.outcome}
              isSelected={selectedIds.has(order.id)}
              onToggle={settlement.toggleOrder}
            />
          )}
        />
      )}
    />
  );
}

/** The money that couriers hold, and the receipt of one courier's payment. */
export function CodScreen({ route, navigation }: ScreenProps<'Cod'>): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const overview = getCodOverview(ledger);
  const { couriers } = overview;
  const [courier, setCourier] = useState(route.params?.courier ?? couriers[0]?.courier);
  const balance = couriers.find((item) => item.courier === courier) ?? couriers[0];
  const hasReceipts = ledger.codReceipts.size > 0;
  const receiptsLabel = t('cod.receipt.listTitle');
  const openReceipts = (): void => navigation.navigate('CodReceipts');

  if (balance === undefined) {
    return (
      <FormLayout header={<BackHeader title={t('cod.title')} />}>
        <EmptyState icon="cash-clock" title={t('cod.emptyTitle')} message={t('cod.emptyMessage')}>
          {hasReceipts ? (
            <Button
              variant="secondary"
              icon="history"
              label={receiptsLabel}
              onPress={openReceipts}
            />
          ) : (
            <Button label={t('cod.openOrders')} onPress={() => navigation.goBack()} />
          )}
        </EmptyState>
      </FormLayout>
    );
  }
  const actions = hasReceipts && (
    <IconButton icon="history" label={receiptsLabel} onPress={openReceipts} />
  );
  return (
    <CourierView
      header={<BackHeader title={t('cod.title')} actions={actions} />}
      overview={overview}
      balance={balance}
      onSelectCourier={setCourier}
    />
  );
}
