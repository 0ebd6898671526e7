import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '../../../components/AmountText';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/fields/Field';
import { WrapRow } from '../../../components/layout';
import { formatMoney } from '../../../domain/money';
import { readOrderForm, type OrderFormValues } from '../../../domain/orders/orderForm';
import { createTotalLimitError } from '../../../domain/orders/orderRules';
import { calculateOrderTotals, isTotalWithinLimit } from '../../../domain/orders/totals';

interface TotalCellProps {
  readonly label: string;
  readonly accessibleLabel?: string;
  readonly amount: number;
  readonly isStrong?: boolean;
}

function TotalCell({
  label,
  accessibleLabel,
  amount,
  isStrong = false,
}: TotalCellProps): ReactElement {
  const value = formatMoney(amount);
  return (
    <View
      accessible
      role="group"
      aria-label={`${accessibleLabel ?? label}: ${value}`}
      style={styles.cell}
    >
      <AppText variant="badge" weight="regular" color="textSecondary" isCompact>
        {label}
      </AppText>
      <AmountText
        variant="caption"
        weight={isStrong ? 'bold' : 'semiBold'}
        color={isStrong ? 'primary' : 'text'}
      >
        {value}
      </AmountText>
    </View>
  );
}

/** The four totals in two rows, which are low enough to stay above the keyboard. */
export function LiveTotals({ control }: { control: Control<OrderFormValues> }): ReactElement {
  const { t } = useTranslation();
  const order = readOrderForm(useWatch({ control }) as OrderFormValues);
  if (!isTotalWithinLimit(order)) return <FieldError message={createTotalLimitError()} />;
  const { goodsValue, total, cod } = calculateOrderTotals(order);
  return (
    <WrapRow style={styles.grid}>
      <TotalCell label={t('orders.totals.goods')} amount={goodsValue} />
      <TotalCell
        label={t(
          order.shippingPaidBy === 'shop' ? 'orders.form.shopShipping' : 'orders.form.shippingFee',
        )}
        accessibleLabel={t(`orders.totals.shipping.${order.shippingPaidBy}`)}
        amount={order.shippingFee}
      />
      <TotalCell label={t('orders.totals.total')} amount={total} />
      <TotalCell
        isStrong
        label={t('orders.form.cod')}
        accessibleLabel={t('orders.totals.cod')}
        amount={cod}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: 6, rowGap: 2 },
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    minWidth: '48%',
    maxWidth: '100%',
    columnGap: 4,
  },
});
