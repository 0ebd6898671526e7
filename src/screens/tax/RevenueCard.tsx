import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AmountField } from '../../components/fields/TextField';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { TotalsLine } from '../../components/TotalsBox';
import { calculateCreditSales } from '../../domain/debts/reports/debtFlow';
import { formatAmountField } from '../../domain/fieldSchemas';
import type { Ledger } from '../../domain/ledger/types';
import { formatInteger, formatMoney } from '../../domain/money';
import { getPeriodRange } from '../../domain/tax/period';
import { getTaxRuleSet } from '../../domain/tax/ruleSets';
import type { PeriodOrders, TaxEvaluation } from '../../domain/tax/taxForm';
import type { TaxFormState } from './useTaxForm';

interface RevenueCardProps extends TaxFormState {
  readonly ledger: Ledger;
  readonly orders: PeriodOrders;
  readonly evaluation: TaxEvaluation;
}

function ThresholdBar({
  year,
  annualRevenue,
}: {
  year: number;
  annualRevenue: number;
}): ReactElement {
  const { t } = useTranslation();
  const threshold = getTaxRuleSet(year).annualExemptRevenue;
  const message = t(
    annualRevenue > threshold ? 'tax.threshold.exceeded' : 'tax.threshold.remaining',
    {
      amount: formatMoney(Math.abs(threshold - annualRevenue)),
      threshold: formatMoney(threshold),
    },
  );
  return (
    <Column gap={6}>
      <ProgressBar label={t('tax.threshold.label')} progress={annualRevenue / threshold} />
      <Caption>{message}</Caption>
    </Column>
  );
}

function OtherRevenueField({
  form,
  setAmountText,
  ledger,
  evaluation,
}: RevenueCardProps): ReactElement {
  const { t } = useTranslation();
  const { year, period } = form;
  const creditSales = calculateCreditSales(ledger, getPeriodRange({ year, period }));
  return (
    <>
      <AmountField
        label={t('tax.otherRevenue')}
        value={form.otherRevenue}
        error={evaluation.errors.otherRevenue}
        onChangeText={(text) => setAmountText('otherRevenue', text)}
      />
      {creditSales > 0 && form.otherRevenue === '' ? (
        <Notice
          icon="notebook-outline"
          message={t('tax.creditSuggestion', { amount: formatMoney(creditSales) })}
          actions={[
            {
              label: t('tax.useSuggestion'),
              onPress: () => setAmountText('otherRevenue', formatInteger(creditSales)),
            },
          ]}
        />
      ) : null}
    </>
  );
}

function OrderRevenueFields(props: RevenueCardProps): ReactElement {
  const { t } = useTranslation();
  const { form, orders } = props;
  const [isOtherRevenueShown, setIsOtherRevenueShown] = useState(form.otherRevenue !== '');
  const orderCount = formatInteger(orders.completedOrders.length);
  return (
    <>
      <Column gap={2}>
        <TotalsLine
          isStrong
          label={t('orders.report.completedCount', { orderCount })}
          value={formatMoney(orders.revenue)}
        />
        <Caption>{t('tax.ordersNote')}</Caption>
      </Column>
      {isOtherRevenueShown || form.otherRevenue !== '' ? (
        <OtherRevenueField {...props} />
      ) : (
        <Button
          variant="tinted"
          icon="plus"
          label={t('tax.otherRevenue')}
          onPress={() => setIsOtherRevenueShown(true)}
        />
      )}
    </>
  );
}

export function RevenueCard(props: RevenueCardProps): ReactElement {
  const { t } = useTranslation();
  const { form, setAmountText, orders, evaluation } = props;
  const { errors, figures, defaultAnnualRevenue } = evaluation;
  return (
    <Card gap={12}>
      {form.revenueSource === 'orders' ? (
        <OrderRevenueFields {...props} />
      ) : (
        <AmountField
          label={t('tax.revenue')}
          hint={t('tax.manualHint')}
          value={form.manualRevenue ?? formatAmountField(orders.revenue)}
          error={errors.manualRevenue}
          onChangeText={(text) => setAmountText('manualRevenue', text)}
        />
      )}
      {form.period === 'year' ? null : (
        <AmountField
          label={t('tax.annualRevenue')}
          hint={t('tax.annualHint')}
          value={form.annualRevenue ?? formatAmountField(defaultAnnualRevenue)}
          error={errors.annualRevenue}
          onChangeText={(text) => setAmountText('annualRevenue', text)}
        />
      )}
      {form.annualRevenue === null ? null : (
        <Button
          variant="link"
          label={t('tax.resetAnnual')}
          onPress={() => setAmountText('annualRevenue', null)}
        />
      )}
      {form.method === 'income' ? (
        <AmountField
          label={t('tax.costs')}
          hint={t('tax.costsHint')}
          value={form.costs}
          error={errors.costs}
          onChangeText={(text) => setAmountText('costs', text)}
        />
      ) : null}
      {figures ? (
        <ThresholdBar year={form.year} annualRevenue={figures.input.annualRevenue} />
      ) : null}
    </Card>
  );
}
