import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { formatInteger } from '../../../domain/money';
import { listPackingLines } from '../../../domain/orders/batch';
import type { Order } from '../../../domain/orders/types';

/** A longer list starts collapsed, so that the batch's actions stay in view. */
const COLLAPSED_LINE_COUNT = 4;
const EXPANDED_LINE_COUNT = 100;

export function PackingList({ orders }: { orders: readonly Order[] }): ReactElement {
  const { t } = useTranslation();
  const lines = listPackingLines(orders);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && lines.length > COLLAPSED_LINE_COUNT + 2;
  const hiddenCount = isCollapsed ? 0 : lines.length - EXPANDED_LINE_COUNT;
  return (
    <TotalsBox style={isCollapsed && { paddingBottom: 0 }}>
      <AppText role="heading" variant="label" weight="semiBold">
        {t('orders.batch.packing')}
      </AppText>
      {lines
        .slice(0, isCollapsed ? COLLAPSED_LINE_COUNT : EXPANDED_LINE_COUNT)
        .map(({ productName, quantity }) => (
          <TotalsLine
            key={productName}
            label={productName}
            value={`× ${formatInteger(quantity)}`}
          />
        ))}
      {isCollapsed ? (
        <Button
          variant="link"
          icon="chevron-down"
          label={t('orders.batch.expandPacking', { productCount: formatInteger(lines.length) })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
      {hiddenCount > 0 ? (
        <Caption>
          {t('orders.batch.morePacking', { productCount: formatInteger(hiddenCount) })}
        </Caption>
      ) : null}
    </TotalsBox>
  );
}
