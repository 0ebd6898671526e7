import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Column, Fill, Row } from '../../../components/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { CUSTOMER_SORT_KEYS, type CustomerSortKey } from '../../../domain/debts/customerList';
import type { DebtOverview } from '../../../domain/debts/overview';
import { formatInteger } from '../../../domain/money';

const FILTERS = ['owing', 'all'] as const;
export type CustomerFilter = (typeof FILTERS)[number];

const SORT_ICONS = {
  balance: 'cash-multiple',
  recent: 'history',
  name: 'sort-alphabetical-ascending',
  oldestDebt: 'timer-sand',
} as const;

interface OverviewFiltersProps {
  readonly overview: DebtOverview;
  readonly filter: CustomerFilter;
  readonly onSelectFilter: (filter: CustomerFilter) => void;
  readonly sortKey: CustomerSortKey;
  readonly onSelectSortKey: (sortKey: CustomerSortKey) => void;
}

export function OverviewFilters({
  overview,
  filter,
  onSelectFilter,
  sortKey,
  onSelectSortKey,
}: OverviewFiltersProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const counts = { owing: overview.debtorSummaries.length, all: overview.summaries.length };
  const sortLabel = t('debts.sort.current', { order: t(`debts.sort.${sortKey}`) });

  function openSortOptions(): void {
    const options = CUSTOMER_SORT_KEYS.map((key) => ({
      icon: SORT_ICONS[key],
      title: t(`debts.sort.${key}`),
      isSelected: key === sortKey,
      onPress: () => onSelectSortKey(key),
    }));
    openSheet(<OptionSheet title={t('debts.sort.title')} options={options} />);
  }

  return (
    <Column gap={8}>
      <Row gap={8}>
        <Fill>
          <SegmentedControl
            label={t('debts.overview.filter')}
            values={FILTERS}
            selectedValue={filter}
            onSelect={onSelectFilter}
            getLabel={(value) =>
              t(`debts.overview.${value}`, { customerCount: formatInteger(counts[value]) })
            }
          />
        </Fill>
        <IconButton icon="sort" label={sortLabel} onPress={openSortOptions} />
      </Row>
      {sortKey === 'balance' ? null : <Caption isCompact>{sortLabel}</Caption>}
    </Column>
  );
}
