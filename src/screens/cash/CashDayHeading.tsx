import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '../../components/ListHeading';
import type { Day } from '../../domain/calendar';
import type { CashTotals } from '../../domain/cash/cashBook';
import { formatInteger } from '../../domain/money';
import { formatDayHeading } from '../../formatters/dateFormat';

interface CashDayHeadingProps {
  readonly day: Day;
  readonly today: Day;
  readonly totals?: CashTotals;
}

export function CashDayHeading({ day, today, totals }: CashDayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const amounts = [
    totals?.revenue && t('cash.dayRevenue', { amount: formatInteger(totals.revenue) }),
    totals?.spending && t('cash.daySpending', { amount: formatInteger(totals.spending) }),
  ].filter((amount) => typeof amount === 'string');
  return <ListHeading title={formatDayHeading(day, today)} captionParts={amounts} />;
}
