import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Fill, Row } from '../../../components/layout';
import type { CourierBalance } from '../../../domain/couriers/codOverview';
import { useToday } from '../../../hooks/useToday';
import { formatAge } from './formatAge';
import type { Settlement } from './useSettlement';

interface SelectionBarProps {
  readonly balance: CourierBalance;
  readonly settlement: Settlement;
}

export function SelectionBar({ balance, settlement }: SelectionBarProps): ReactElement | null {
  const { heldOrders, oldestDay } = balance;
  const { selectedIds, selectedOrders, selectOrders } = settlement;
  const { t } = useTranslation();
  const today = useToday();
  if (oldestDay === null) return null;
  const isAllSelected = heldOrders.every(({ id }) => selectedIds.has(id));
  const age = formatAge(oldestDay, today).toLowerCase();
  return (
    <Row>
      <Fill>
        <Caption isCompact>
          {t('cod.courierSummary', { orderCount: heldOrders.length, age })}
        </Caption>
      </Fill>
      <Button
        variant="link"
        label={t(isAllSelected ? 'cod.selectNone' : 'cod.selectAll')}
        onPress={() => selectOrders(isAllSelected ? [] : [...selectedOrders, ...heldOrders])}
      />
    </Row>
  );
}
