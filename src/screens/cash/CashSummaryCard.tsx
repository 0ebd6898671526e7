import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { Caption } from '../../components/AppText';
import { Column, WrapRow } from '../../components/layout';
import { SummaryCard, SummaryLine } from '../../components/SummaryCard';
import type { CashTotals } from '../../domain/cash/cashBook';
import { formatMoney } from '../../domain/money';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

type CashSummaryCardProps = Pick<ComponentProps<typeof SummaryCard>, 'pillText' | 'stepper'> & {
  readonly totals: CashTotals;
};

interface TotalProps {
  readonly label: string;
  readonly amount: number;
  readonly alignItems: 'flex-start' | 'flex-end';
}

function Total({ label, amount, alignItems }: TotalProps): ReactElement {
  const value = formatMoney(amount);
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap={0}
      style={{ flexGrow: 1, alignItems }}
    >
      <Caption isCompact color="onSummarySecondary">
        {label}
      </Caption>
      <AmountText variant="label" weight="semiBold" color="onSummary">
        {value}
      </AmountText>
    </Column>
  );
}

export function CashSummaryCard({ totals, ...pillProps }: CashSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { revenue, spending } = totals;
  const isStacked = useWindowDimensions().fontScale >= MAX_COMPACT_FONT_SCALE;
  return (
    <SummaryCard title={t('cash.difference')} amount={revenue - spending} {...pillProps}>
      {isStacked ? (
        <>
          <SummaryLine label={t('cash.revenue')} amount={revenue} />
          <SummaryLine label={t('cash.spending')} amount={spending} />
        </>
      ) : (
        <WrapRow>
          <Total label={t('cash.revenue')} amount={revenue} alignItems="flex-start" />
          <Total label={t('cash.spending')} amount={spending} alignItems="flex-end" />
        </WrapRow>
      )}
    </SummaryCard>
  );
}
