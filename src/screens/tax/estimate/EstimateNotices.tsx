import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { formatInteger, formatMoney } from '../../../domain/money';
import { findExceededMethodLimit, getThresholdStatus } from '../../../domain/tax/threshold';
import type { PeriodEstimate, YearTaxData } from '../../../domain/tax/yearTaxData';
import { formatBillions } from '../../../formatters/taxFormat';

export interface EstimateProps {
  readonly taxData: YearTaxData;
  readonly estimate: PeriodEstimate;
}

/** A household that owes no tax can claim back all that a marketplace withheld. */
export function RefundNotice({ taxData }: { taxData: YearTaxData }): ReactElement | null {
  const { t } = useTranslation();
  const { vat, pit, isEstimate } = taxData.withheld;
  const status = getThresholdStatus(taxData);
  if (vat + pit === 0 || status === 'passed') return null;
  const amounts = t('tax.withheld.amounts', { vat: formatMoney(vat), pit: formatMoney(pit) });
  const message = t(status === 'exempt' ? 'tax.withheld.refund' : 'tax.withheld.possibleRefund', {
    amounts: isEstimate ? t('tax.withheld.estimated', { amounts }) : amounts,
  });
  return <Notice tone="success" icon="cash-refund" message={message} />;
}

/** Such payouts show that the recorded revenue is incomplete. */
export function MissingOrdersNotice({ taxData }: { taxData: YearTaxData }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (taxData.unmatchedPayoutCount === 0 || taxData.revenue.typed !== null) return null;
  return (
    <Notice
      tone="warning"
      icon="file-alert-outline"
      message={t('tax.withheld.missingOrders', {
        payoutCount: formatInteger(taxData.unmatchedPayoutCount),
      })}
      actions={[
        {
          label: t('tax.withheld.importOrders'),
          onPress: () => navigation.navigate('OrderImport'),
        },
      ]}
    />
  );
}

export function MissingCostsNotice({
  estimate,
}: {
  estimate: PeriodEstimate;
}): ReactElement | null {
  const { t } = useTranslation();
  const { method, costs, revenue } = estimate.input;
  const lacksCosts = method === 'income' && costs === 0 && revenue > 0 && !estimate.isExempt;
  return lacksCosts ? <Notice tone="warning" message={t('tax.noCosts')} /> : null;
}

export function MethodNotices({ taxData, estimate }: EstimateProps): ReactElement {
  const { t } = useTranslation();
  const { incomeMethodSaving: saving, input, period, isExempt } = estimate;
  const exceededLimit = findExceededMethodLimit(taxData);
  const isProvisional = input.method === 'income' && period !== 'year' && !isExempt;

  function formatComparison(amount: number): string {
    const cheaperMethod = amount > 0 ? 'income' : 'revenue';
    const comparison = t(`tax.cheaper.${amount === 0 ? 'equal' : cheaperMethod}`, {
      amount: formatMoney(Math.abs(amount)),
    });
    return `${comparison} ${t('tax.incomeMethodBinds')}`;
  }

  return (
    <>
      {saving === null ? null : <Notice icon="scale-balance" message={formatComparison(saving)} />}
      {isProvisional ? <Notice tone="neutral" message={t('tax.provisionalPit')} /> : null}
      {exceededLimit === null ? null : (
        <Notice message={t('tax.aboveMethodLimit', { limit: formatBillions(exceededLimit) })} />
      )}
    </>
  );
}
