import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/fields/Field';
import { FormField } from '../../../components/fields/FormField';
import { Notice } from '../../../components/Notice';
import { AfterFirstPaint } from '../../../components/screen/AfterFirstPaint';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { useShowToast } from '../../../components/Toast';
import { findLinkedEntry } from '../../../domain/debts/lookup';
import { findPutRecord } from '../../../domain/ledger/changes';
import type { Ledger } from '../../../domain/ledger/types';
import { findOrder } from '../../../domain/orders/lookup';
import { addOrder, updateOrder } from '../../../domain/orders/orderCommands';
import {
  BLANK_ORDER_FORM,
  copyOrderFormValues,
  createOrderFormValues,
  orderFormSchema,
  readOrderForm,
  type OrderFormValues,
} from '../../../domain/orders/orderForm';
import { CHANNELS, type Order } from '../../../domain/orders/types';
import { useCommand } from '../../../hooks/useCommand';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useLedger } from '../../../hooks/useLedger';
import type { ScreenProps, StackParams } from '../../../navigation/routes';
import type { Commit } from '../../../state/LedgerSession';
import { AmountsSection } from './AmountsSection';
import { LiveTotals } from './LiveTotals';
import { RecipientSection } from './RecipientSection';

interface FormSetup {
  readonly defaultValues: OrderFormValues;
  readonly editedOrder?: Order;
  readonly isLocked?: boolean;
}

function createFormSetup(
  ledger: Ledger,
  { orderId, copiedOrderId }: StackParams['OrderForm'],
): FormSetup {
  const sourceId = orderId ?? copiedOrderId;
  const order = sourceId === undefined ? undefined : findOrder(ledger, sourceId);
  if (order === undefined) return { defaultValues: BLANK_ORDER_FORM };
  if (orderId === undefined) return { defaultValues: copyOrderFormValues(order) };
  const isLocked = findLinkedEntry(ledger, order.id) !== undefined;
  return { defaultValues: createOrderFormValues(order), editedOrder: order, isLocked };
}

export function OrderFormScreen({ route, navigation }: ScreenProps<'OrderForm'>): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const showToast = useShowToast();
  const { execute, isSaving } = useCommand();
  const [{ defaultValues, editedOrder, isLocked }] = useState(() =>
    createFormSetup(ledger, route.params),
  );
  const form = useForm<OrderFormValues>({ defaultValues, resolver: yupResolver(orderFormSchema) });
  const { control, handleSubmit, formState } = form;
  const { field: channel } = useController({ control, name: 'channel' });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function showOrder({ changes }: Commit): void {
    const order = findPutRecord(changes, 'orders');
    if (order === undefined) return;
    showToast({ message: t('orders.form.saved', { code: order.code }) });
    allowLeaving();
    navigation.popTo('OrderDetail', { orderId: order.id });
  }

  function save(values: OrderFormValues): Promise<void> {
    const input = readOrderForm(values);
    if (editedOrder === undefined) return execute(addOrder, input, { onSuccess: showOrder });
    return execute(updateOrder, { ...input, orderId: editedOrder.id }, { onSuccess: showOrder });
  }

  const footer = (
    <>
      <LiveTotals control={control} />
      <Button label={t('orders.form.save')} isLoading={isSaving} onPress={handleSubmit(save)} />
    </>
  );
  return (
    <FormProvider {...form}>
      <FormLayout
        header={
          <BackHeader
            title={
              editedOrder ? t('orders.form.editTitle', { code: editedOrder.code }) : t('orders.add')
            }
          />
        }
        footer={footer}
      >
        <Field label={t('orders.form.channel')}>
          <ChipGroup
            label={t('orders.form.channel')}
            values={editedOrder?.externalId === undefined ? CHANNELS : [editedOrder.channel]}
            selectedValue={channel.value}
            onSelect={channel.onChange}
            getLabel={(value) => t(`orders.channels.${value}`)}
          />
        </Field>
        <RecipientSection />
        <AfterFirstPaint>
          {isLocked ? (
            <Notice
              tone="warning"
              icon="lock-outline"
              message={t('orders.errors.linked', { code: editedOrder?.code })}
            />
          ) : (
            <AmountsSection />
          )}
          <FormField
            control={control}
            name="trackingNumber"
            label={t('orders.courier.trackingNumber')}
            autoCapitalize="characters"
          />
          <FormField multiline control={control} name="note" label={t('common.note')} />
        </AfterFirstPaint>
      </FormLayout>
    </FormProvider>
  );
}
