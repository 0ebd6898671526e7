import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useShowToast } from '../../../components/Toast';
import { MAX_ORDER_ITEM_COUNT } from '../../../domain/limits';
import { BLANK_ITEM, type OrderFormValues } from '../../../domain/orders/orderForm';
import { ItemCard } from './ItemCard';

export function ItemsSection(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { control } = useFormContext<OrderFormValues>();
  const { fields: items, append, remove } = useFieldArray({ control, name: 'items' });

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
    </>
  );
}
