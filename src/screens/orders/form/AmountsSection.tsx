import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../components/AppText';
import { FormField } from '../../../components/fields/FormField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { OrderFormValues } from '../../../domain/orders/orderForm';
import { SHIPPING_PAYERS } from '../../../domain/orders/types';

/** The fields after the items that affect the totals. */
export function AmountsSection(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<OrderFormValues>();
  const { field: shippingPayer } = useController({ control, name: 'shippingPaidBy' });
  return (
    <>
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
