import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '../../../components/screen/FormLayout';
import { MissingRecordScreen } from '../../../components/screen/MissingRecordScreen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { getCodState } from '../../../domain/couriers/codState';
import { findOrder } from '../../../domain/orders/lookup';
import { isOrderLocked } from '../../../domain/orders/orderLocks';
import { useLedger } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { PayoutCard } from '../import/PayoutCard';
import { StatusButtons } from '../StatusButtons';
import { CollectionActions } from './CollectionActions';
import { DeliveryCard } from './DeliveryCard';
import { OrderMenuButton } from './OrderMenuButton';
import { OrderNotice } from './OrderNotice';
import { OrderReceipt } from './OrderReceipt';
import { OrderSummary } from './OrderSummary';
import { RecipientCard } from './RecipientCard';
import { StatusHistory } from './StatusHistory';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const isPainted = useDeferredValue(true, false);
  const ledger = useLedger();
  const order = findOrder(ledger, route.params.orderId);
  if (order === undefined) return <MissingRecordScreen title={t('orders.detail.missingTitle')} />;

  const codState = getCodState(ledger, order);
  const menuButton = <OrderMenuButton order={order} codState={codState} />;
  return (
    <FormLayout
      header={<BackHeader title={order.code} actions={menuButton} />}
      footer={isOrderLocked(ledger, order) ? null : <StatusButtons orders={[order]} />}
    >
      <OrderSummary order={order} codState={codState} />
      <OrderNotice order={order} codState={codState} />
      {codState === 'toCollect' || codState === 'untracked' ? (
        <CollectionActions order={order} />
      ) : null}
      <RecipientCard order={order} />
      <OrderReceipt order={order} codState={codState} />
      <PayoutCard order={order} />
      <DeliveryCard order={order} />
      {isPainted ? <StatusHistory order={order} /> : null}
    </FormLayout>
  );
}
