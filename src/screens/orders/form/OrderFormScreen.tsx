import { useState, type ReactElement } from 'react';

import type { Ledger } from '../../../domain/ledger/types';
import { findOrder } from '../../../domain/orders/lookup';
import {
  BLANK_ORDER_FORM,
  copyOrderFormValues,
  createNextFormValues,
  createOrderFormValues,
  type OrderFormValues,
} from '../../../domain/orders/orderForm';
import { isOrderLocked } from '../../../domain/orders/orderLocks';
import { useDraft } from '../../../hooks/useDraft';
import { useLedger } from '../../../hooks/useLedger';
import type { ScreenProps, StackParams } from '../../../navigation/routes';
import { OrderForm, type OrderFormSetup } from './OrderForm';

function createFormSetup(
  ledger: Ledger,
  { orderId, copiedOrderId }: StackParams['OrderForm'],
  draft: OrderFormValues | undefined,
): OrderFormSetup {
  const sourceId = orderId ?? copiedOrderId;
  const order = sourceId === undefined ? undefined : findOrder(ledger, sourceId);
  if (order === undefined) {
    return { defaultValues: draft ?? BLANK_ORDER_FORM, isDraft: draft !== undefined };
  }
  if (orderId === undefined) return { defaultValues: copyOrderFormValues(order) };
  const isLocked = isOrderLocked(ledger, order);
  return { defaultValues: createOrderFormValues(order), editedOrder: order, isLocked };
}

export function OrderFormScreen({ route, navigation }: ScreenProps<'OrderForm'>): ReactElement {
  const ledger = useLedger();
  const { initialValue: draft, saveDraft } = useDraft<OrderFormValues>('orderDraft');
  const [setup, setSetup] = useState(() => createFormSetup(ledger, route.params, draft));
  const [savedCount, setSavedCount] = useState(0);

  function startNextOrder(savedValues: OrderFormValues): void {
    setSetup({ defaultValues: createNextFormValues(savedValues) });
    setSavedCount(savedCount + 1);
  }

  return (
    // The key gives each order a new form, scrolled to its top.
    <OrderForm
      key={savedCount}
      setup={setup}
      onDraftChange={saveDraft}
      onShowOrder={(orderId) => navigation.popTo('OrderDetail', { orderId })}
      onStartNext={startNextOrder}
    />
  );
}
