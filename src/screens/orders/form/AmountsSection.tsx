import type { ReactElement } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useShowToast } from '../../../components/Toast';
import { MAX_ORDER_ITEM_COUNT } from '../../../domain/limits';
import { BLANK_ITEM, type OrderFormValues } from '../../../domain/orders/orderForm';
import { SHIPPING_PAYERS } from '../../../domain/orders/types';
import { ItemCard } from './ItemCard';

/** Every field that affects the totals. */
export function AmountsSection(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { control } = useFormContext<OrderFormValues>();
  const { fields: items, append, remove } = useFieldArray({ control, name: 'items' });
  const { field: shippingPayer } = useController({ control, name: 'shippingPaidBy' });

  function addItem(): void {
    if (items.length < MAX_ORDER_ITEM_COUNT) append(BLANK_ITEM);
    else
      showToast({
        message: t('orders.errors.tooManyItems', { limit: MAX_ORDER_ITEM_COUNT }),
        isError: true,
      });
  }

  return (
    <>
      <SectionTitle style={{ marginTop: 8 }}>{t('orders.form.products')}</SectionTitle>
      {items.map(({ id }, index) => (
        <ItemCard
          key={id}
          index={index}
          onRemove={items.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button variant="tinted" icon="plus" label={t('orders.form.addItem')} onPress={addItem} />
      <FormField isAmount control={control} name="discount" label={t('orders.totals.discount')} />
      <SectionTitle style={{ marginTop: 8 }}>{t('orders.form.payment')}</SectionTitle>
      <SegmentedControl
        label={t('orders.form.shippingPayer')}
        values={SHIPPING_PAYERS}
        selectedValue={shippingPayer.value}
        onSelect={shippingPayer.onChange}
        getLabel={(payer) => t(`orders.form.shippingPayers.${payer}`)}
      />
      <FormField
        isAmount
        control={control}
        name="shippingFee"
        label={t('orders.form.shippingFee')}
      />
      <FormField isAmount control={control} name="prepaid" label={t('orders.form.prepaid')} />
    </>
  );
}
