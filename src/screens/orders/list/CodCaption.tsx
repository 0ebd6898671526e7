import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import type { CodState } from '../../../domain/couriers/codState';
import { formatMoney } from '../../../domain/money';
import { calculateOrderTotals } from '../../../domain/orders/totals';
import type { Order } from '../../../domain/orders/types';
import type { TranslationKey } from '../../../locales/i18n';
import type { ColorName } from '../../../theme/colors';

const MARK_COLORS: Partial<Record<CodState, ColorName>> = {
  debt: 'danger',
  held: 'warning',
  received: 'success',
};

function getTextKey(order: Order, codState: CodState): TranslationKey {
  if (codState === 'debt' || codState === 'held' || codState === 'received') {
    return `orders.list.codStates.${codState}`;
  }
  if (order.status === 'cancelled') return 'orders.list.codStates.cancelled';
  const isPaidToPlatform = codState === 'none' && order.externalId !== undefined;
  return isPaidToPlatform ? 'orders.list.codStates.platform' : 'orders.list.cod';
}

/** Says where the order's COD is. */
export function CodCaption({
  order,
  codState,
}: {
  order: Order;
  codState: CodState;
}): ReactElement {
  const { t } = useTranslation();
  const color = MARK_COLORS[codState];
  const amount = formatMoney(calculateOrderTotals(order).cod);
  return (
    <Caption isCompact align="right" color={color ?? 'textSecondary'} weight={color && 'medium'}>
      {t(getTextKey(order, codState), { amount, courier: order.courier })}
    </Caption>
  );
}
