import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../../components/AmountText';
import { AppText, Caption, SectionTitle } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DashedLine } from '../../../components/DashedLine';
import { SplitRow } from '../../../components/layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { TotalsLine } from '../../../components/TotalsBox';
import { formatInteger, formatMoney, formatPercent } from '../../../domain/money';
import type { OrderFees, Refusals } from '../../../domain/orders/orderLosses';

export function FeesCard({ kinds, total, unpaidOrderCount }: OrderFees): ReactElement | null {
  const { t } = useTranslation();
  if (kinds.length === 0) return null;
  return (
    <Card gap={6}>
      <SectionTitle>{t('orders.report.fees')}</SectionTitle>
      {kinds.map(({ kind, amount }) => (
        <TotalsLine
          key={kind}
          label={t(`orders.report.feeKinds.${kind}`)}
          value={formatMoney(amount)}
        />
      ))}
      <DashedLine />
      <TotalsLine isStrong label={t('orders.report.feeTotal')} value={formatMoney(total)} />
      {unpaidOrderCount > 0 ? (
        <Caption color="warning">
          {t('orders.report.unpaidNote', { orderCount: formatInteger(unpaidOrderCount) })}
        </Caption>
      ) : null}
      <Caption>{t('orders.report.feeNote')}</Caption>
    </Card>
  );
}

export function RefusalsCard({ refusedCount, parcelCount }: Refusals): ReactElement | null {
  const { t } = useTranslation();
  if (refusedCount === 0) return null;
  const share = refusedCount / parcelCount;
  const title = t('orders.report.refusedTitle');
  return (
    <Card>
      <SplitRow
        trailing={
          <AmountText variant="heading" color="danger">
            {formatPercent(Number(share.toFixed(3)))}
          </AmountText>
        }
      >
        <SectionTitle>{title}</SectionTitle>
      </SplitRow>
      <ProgressBar label={title} progress={share} color="danger" />
      <AppText variant="label" weight="regular">
        {t('orders.report.refusedCount', {
          refusedCount: formatInteger(refusedCount),
          parcelCount: formatInteger(parcelCount),
        })}
      </AppText>
      <Caption>{t('orders.report.refusedNote')}</Caption>
    </Card>
  );
}
