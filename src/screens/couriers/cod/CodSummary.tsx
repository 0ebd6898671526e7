import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText } from '../../../components/AmountText';
import { Caption } from '../../../components/AppText';
import { WrapRow } from '../../../components/layout';
import { SummaryCard } from '../../../components/SummaryCard';
import type { CodBalance } from '../../../domain/couriers/codOverview';
import { formatMoney } from '../../../domain/money';
import { useToday } from '../../../hooks/useToday';
import { formatAge } from './formatAge';

interface FigureProps {
  readonly label: string;
  readonly value: string;
  readonly alignItems: 'flex-start' | 'flex-end';
}

function Figure({ label, value, alignItems }: FigureProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={{ alignItems, flexGrow: 1 }}
    >
      <Caption isCompact color="onSummarySecondary">
        {label}
      </Caption>
      <AmountText color="onSummary">{value}</AmountText>
    </View>
  );
}

export function CodSummary({ balance }: { balance: CodBalance }): ReactElement {
  const { heldTotal, heldOrders, shippingTotal, oldestDay } = balance;
  const { t } = useTranslation();
  const today = useToday();
  return (
    <SummaryCard
      title={t('cod.held')}
      amount={heldTotal}
      pillText={t('orders.orderCount', { orderCount: heldOrders.length })}
    >
      <WrapRow>
        {shippingTotal === 0 ? null : (
          <Figure
            label={t('cod.shipping')}
            value={formatMoney(shippingTotal)}
            alignItems="flex-start"
          />
        )}
        {oldestDay === null ? null : (
          <Figure
            label={t('cod.oldest')}
            value={formatAge(oldestDay, today)}
            alignItems={shippingTotal === 0 ? 'flex-start' : 'flex-end'}
          />
        )}
      </WrapRow>
    </SummaryCard>
  );
}
