import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DashedLine } from '../../../components/DashedLine';
import { Notice } from '../../../components/Notice';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import type { ImportSummary } from '../../../domain/marketplace/importing/importSummary';
import { formatInteger, formatMoney } from '../../../domain/money';

const COUNT_NAMES = ['newCount', 'updatedCount', 'unchangedCount'] as const;

export function OrderTotals({ orders }: Pick<ImportSummary, 'orders'>): ReactElement | null {
  const { t } = useTranslation();
  const countNames = COUNT_NAMES.filter((countName) => orders[countName] > 0);
  if (countNames.length === 0) return null;
  return (
    <TotalsBox>
      {countNames.map((countName) => (
        <TotalsLine
          key={countName}
          label={t(`orderImport.${countName}`)}
          value={formatInteger(orders[countName])}
        />
      ))}
      <DashedLine />
      <TotalsLine
        isStrong
        label={t('orderImport.completedRevenue')}
        value={formatMoney(orders.completedRevenue)}
      />
    </TotalsBox>
  );
}

export function PayoutTotals({ payouts }: Pick<ImportSummary, 'payouts'>): ReactElement | null {
  const { t } = useTranslation();
  const { newCount, unchangedCount, unmatchedCount } = payouts;
  if (newCount + unchangedCount === 0) return null;
  return (
    <>
      <TotalsBox>
        <TotalsLine label={t('orderImport.newPayoutCount')} value={formatInteger(newCount)} />
        {unchangedCount > 0 ? (
          <TotalsLine
            label={t('orderImport.unchangedPayoutCount')}
            value={formatInteger(unchangedCount)}
          />
        ) : null}
        <TotalsLine label={t('payouts.withheldVat')} value={formatMoney(payouts.withheldVat)} />
        <TotalsLine label={t('payouts.withheldPit')} value={formatMoney(payouts.withheldPit)} />
        <DashedLine />
        <TotalsLine isStrong label={t('payouts.paid')} value={formatMoney(payouts.amount)} />
      </TotalsBox>
      {unmatchedCount > 0 ? (
        <Notice
          tone="warning"
          message={t('orderImport.unmatchedPayouts', {
            payoutCount: formatInteger(unmatchedCount),
          })}
        />
      ) : null}
    </>
  );
}
