import { yupResolver } from '@hookform/resolvers/yup';
import { useDeferredValue, useEffect, useEffectEvent, type ReactElement } from 'react';
import {
  FormProvider,
  useController,
  useForm,
  useFormState,
  useWatch,
  type Control,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/fields/Field';
import { FormField } from '../../../components/fields/FormField';
import { WrapRow } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import {
  createOrderFormValues,
  orderFormSchema,
  readOrderForm,
  type OrderFormValues,
} from '../../../domain/orders/orderForm';
import { CHANNELS, type Order } from '../../../domain/orders/types';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { AmountsSection } from './AmountsSection';
import { ItemsSection } from './ItemsSection';
import { LiveTotals } from './LiveTotals';
import { RecipientSection } from './RecipientSection';
import { useSaveOrder } from './useSaveOrder';

export interface OrderFormSetup {
  readonly defaultValues: OrderFormValues;
  /** True when `defaultValues` were typed before the process ended, and so are unsaved input. */
  readonly isDraft?: boolean;
  readonly editedOrder?: Order;
  readonly isLocked?: boolean;
}

type DraftListener = (values: OrderFormValues | undefined) => void;

interface OrderFormProps {
  readonly setup: OrderFormSetup;
  readonly onDraftChange: DraftListener;
  readonly onShowOrder: (orderId: string) => void;
  readonly onStartNext: (savedValues: OrderFormValues) => void;
}

interface DraftReporterProps {
  readonly control: Control<OrderFormValues>;
  readonly isUnsaved: boolean;
  readonly onChange: DraftListener;
}

/** A component of its own, so that a keystroke does not render the whole form. */
function DraftReporter({ control, isUnsaved, onChange }: DraftReporterProps): null {
  const values = useWatch({ control }) as OrderFormValues;
  const reportDraft = useEffectEvent(onChange);
  useEffect(() => reportDraft(isUnsaved ? values : undefined), [isUnsaved, values]);
  return null;
}

export function OrderForm({
  setup,
  onDraftChange,
  onShowOrder,
  onStartNext,
}: OrderFormProps): ReactElement {
  const { t } = useTranslation();
  const isPainted = useDeferredValue(true, false);
  const { defaultValues, editedOrder, isDraft = false, isLocked = false } = setup;
  const { saveOrder, isSaving } = useSaveOrder(editedOrder, isLocked);
  const form = useForm<OrderFormValues>({ defaultValues, resolver: yupResolver(orderFormSchema) });
  const { control, handleSubmit } = form;
  const { field: channel } = useController({ control, name: 'channel' });
  const isUnsaved = useFormState({ control }).isDirty || isDraft;
  const allowLeaving = useLeaveGuard(isUnsaved);

  const saveAndShow = (values: OrderFormValues): void =>
    saveOrder(readOrderForm(values), (order) => {
      onDraftChange(undefined);
      allowLeaving();
      onShowOrder(order.id);
    });

  const saveAndStartNext = (values: OrderFormValues): void =>
    saveOrder(readOrderForm(values), (order) => {
      onDraftChange(undefined);
      onStartNext(createOrderFormValues(order));
    });

  const footer = (
    <>
      <LiveTotals control={control} />
      <WrapRow>
        {editedOrder ? null : (
          <Button
            isExpanded
            variant="secondary"
            label={t('orders.form.saveAndAdd')}
            isDisabled={isSaving}
            onPress={handleSubmit(saveAndStartNext)}
          />
        )}
        <Button
          isExpanded
          label={t('orders.form.save')}
          isLoading={isSaving}
          onPress={handleSubmit(saveAndShow)}
        />
      </WrapRow>
    </>
  );
  const title = editedOrder
    ? t('orders.form.editTitle', { code: editedOrder.code })
    : t('orders.add');
  const lockKey =
    editedOrder?.codReceiptId === undefined ? 'orders.errors.linked' : 'couriers.errors.settled';

  return (
    <FormProvider {...form}>
      {editedOrder ? null : (
        <DraftReporter control={control} isUnsaved={isUnsaved} onChange={onDraftChange} />
      )}
      <FormLayout header={<BackHeader title={title} />} footer={footer}>
        {isDraft ? <Notice icon="history" message={t('orders.form.draftRestored')} /> : null}
        <Field label={t('orders.form.channel')}>
          <ChipGroup
            label={t('orders.form.channel')}
            values={editedOrder?.externalId === undefined ? CHANNELS : [editedOrder.channel]}
            selectedValue={channel.value}
            onSelect={channel.onChange}
            getLabel={(value) => t(`orders.channels.${value}`)}
          />
        </Field>
        <RecipientSection initialValues={defaultValues} canAddItems={!isLocked} />
        {isLocked ? (
          <Notice
            tone="warning"
            icon="lock-outline"
            message={t(lockKey, { code: editedOrder?.code })}
          />
        ) : (
          <ItemsSection />
        )}
        {isPainted ? (
          <>
            {isLocked ? null : <AmountsSection />}
            {editedOrder ? (
              <FormField
                control={control}
                name="trackingNumber"
                label={t('orders.courier.trackingNumber')}
                autoCapitalize="characters"
              />
            ) : null}
            <FormField
              multiline
              control={control}
              name="note"
              label={t('common.note')}
              hint={t('orders.form.noteHint')}
            />
          </>
        ) : null}
      </FormLayout>
    </FormProvider>
  );
}
