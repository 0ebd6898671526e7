import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DashedLine } from '../../../components/DashedLine';
import { TotalsLine } from '../../../components/TotalsBox';
import { formatDate } from '../../../domain/calendar';
import { listOrderPayouts } from '../../../domain/marketplace/payouts/lookup';
import { sumPayouts } from '../../../domain/marketplace/payouts/payoutAmounts';
import { calculatePlatformFee } from '../../../domain/marketplace/payouts/platformFees';
import { formatMoney } from '../../../domain/money';
import type { Order } from '../../../domain/orders/types';
import { useLedgerValue } from '../../../hooks/useLedger';

/** Shows what the platform paid for an order and what it kept. Empty until a payout is imported. */
export function PayoutCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const payouts = useLedgerValue((ledger) => listOrderPayouts(ledger, order));
  if (payouts.length === 0) return null;
  const { amount, withheldVat, withheldPit } = sumPayouts(payouts);
  const fee = calculatePlatformFee(order, payouts);
  const deductions = [
    { label: t(fee < 0 ? 'payouts.subsidy' : 'payouts.fee'), amount: Math.abs(fee) },
    { label: t('payouts.withheldVat'), amount: withheldVat },
    { label: t('payouts.withheldPit'), amount: withheldPit },
  ].filter((deduction) => deduction.amount !== 0);
  return (
    <Card gap={6}>
      <SectionTitle>{t('payouts.title')}</SectionTitle>
      {deductions.map((deduction) => (
        <TotalsLine
          key={deduction.label}
          label={deduction.label}
          value={formatMoney(deduction.amount)}
        />
      ))}
      {deductions.length > 0 ? <DashedLine /> : null}
      {payouts.map((payout) => (
        <TotalsLine
          key={payout.id}
          isStrong={payouts.length === 1}
          label={t(payout.amount < 0 ? 'payouts.takenBackOn' : 'payouts.paidOn', {
            date: formatDate(payout.day),
          })}
          value={formatMoney(payout.amount)}
        />
      ))}
      {payouts.length > 1 ? (
        <TotalsLine isStrong label={t('payouts.paid')} value={formatMoney(amount)} />
      ) : null}
      {order.status === 'cancelled' && amount > 0 ? (
        <Caption color="warning">{t('payouts.awaitingRefund')}</Caption>
      ) : null}
    </Card>
  );
}
