import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { formatInteger } from '../../../domain/money';
import { listPackingLines } from '../../../domain/orders/batch';
import type { Order } from '../../../domain/orders/types';

const MAX_SHOWN_LINE_COUNT = 50;

export function PackingList({ orders }: { orders: readonly Order[] }): ReactElement {
  const { t } = useTranslation();
  const lines = listPackingLines(orders);
  const hiddenCount = lines.length - MAX_SHOWN_LINE_COUNT;
  return (
    <TotalsBox>
      <AppText role="heading" variant="label" weight="semiBold">
        {t('orders.batch.packing')}
      </AppText>
      {lines.slice(0, MAX_SHOWN_LINE_COUNT).map(({ productName, quantity }) => (
        <TotalsLine key={productName} label={productName} value={`× ${formatInteger(quantity)}`} />
      ))}
      {hiddenCount > 0 ? (
        <Caption>
          {t('orders.batch.morePacking', { productCount: formatInteger(hiddenCount) })}
        </Caption>
      ) : null}
    </TotalsBox>
  );
}
