import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ChipGroup';
import { SearchField } from '../../../components/fields/SearchField';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { sumCod } from '../../../domain/couriers/codFees';
import { formatInteger, formatMoney } from '../../../domain/money';
import type { OrderFilter, OrderList } from '../../../domain/orders/orderList';
import { CHANNELS, ORDER_STATUSES } from '../../../domain/orders/types';

interface OrderFiltersProps {
  readonly filter: OrderFilter;
  readonly list: OrderList;
  readonly onChange: (filter: OrderFilter) => void;
  readonly onSearchFocusChange: (isFocused: boolean) => void;
}

const STATUS_FILTERS = ['all', ...ORDER_STATUSES] as const;
const CHANNEL_FILTERS = ['all', ...CHANNELS] as const;

export function OrderFilters({
  filter,
  list,
  onChange,
  onSearchFocusChange,
}: OrderFiltersProps): ReactElement {
  const { t } = useTranslation();
  const codToCollect = filter.status === 'shipping' ? sumCod(list.orders) : 0;
  return (
    <Column gap={8}>
      <SearchField
        label={t('orders.list.search')}
        query={filter.query}
        onChangeQuery={(query) => onChange({ ...filter, query })}
        onFocusChange={onSearchFocusChange}
      />
      <SegmentedControl
        label={t('orders.list.statusFilter')}
        values={STATUS_FILTERS}
        selectedValue={filter.status}
        onSelect={(status) => onChange({ ...filter, status })}
        getLabel={(status) => t(`orders.statuses.${status}`)}
        getCount={(status) => formatInteger(list.countsByStatus[status])}
      />
      <ChipGroup
        label={t('orders.list.channelFilter')}
        values={CHANNEL_FILTERS}
        selectedValue={filter.channel}
        onSelect={(channel) => onChange({ ...filter, channel })}
        getLabel={(channel) => t(`orders.channels.${channel}`)}
      />
      {codToCollect > 0 ? (
        <Notice
          icon="cash-clock"
          message={t('orders.list.codToCollect', {
            amount: formatMoney(codToCollect),
          })}
        />
      ) : null}
    </Column>
  );
}
