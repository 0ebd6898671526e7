import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Notice } from '../../../components/Notice';
import { formatMoney } from '../../../domain/money';
import { hasConflictingYear, sumQuarters } from '../../../domain/tax/periodAmounts';
import { setTaxAmount } from '../../../domain/tax/taxYearCommands';
import { isShareOfYear } from '../../../domain/tax/yearRevenue';
import type { YearTaxData } from '../../../domain/tax/yearTaxData';
import type { EstimateProps } from '../estimate/EstimateNotices';
import { StoredAmountField } from './StoredAmountField';
import { useQueuedCommand } from './useQueuedCommand';

/** Offers to drop a typed year that its typed quarters contradict. */
export function TypedYearConflict({ taxData }: { taxData: YearTaxData }): ReactElement | null {
  const { t } = useTranslation();
  const queueCommand = useQueuedCommand();
  const { typed } = taxData.revenue;
  if (typed === null || !hasConflictingYear(typed)) return null;
  const field = { year: taxData.year, name: 'typedRevenue', period: 'year' } as const;

  function dropTypedYear(): void {
    // A focused field keeps showing its text.
    Keyboard.dismiss();
    queueCommand(setTaxAmount, { field, amount: undefined });
  }

  return (
    <Notice
      tone="warning"
      message={t('tax.quartersMismatch', {
        quarters: formatMoney(sumQuarters(typed)),
        year: formatMoney(typed.year ?? 0),
      })}
      actions={[
        {
          label: t('tax.useQuarters'),
          onPress: dropTypedYear,
        },
      ]}
    />
  );
}

export function TypedRevenue({ taxData, estimate: { period } }: EstimateProps): ReactElement {
  const { t } = useTranslation();
  const { year, taxYear, revenue } = taxData;
  const { typed, amounts, recorded } = revenue;
  const isBlankQuarter = typed !== null && period !== 'year' && typed[period] === undefined;

  function getHint(): string {
    if (isShareOfYear(revenue, period)) {
      return t('tax.typedHints.share', { amount: formatMoney(amounts[period]) });
    }
    if (typed !== null && typed[period] === undefined && period === 'year')
      return t('tax.typedHints.quarters');
    const recordedAmount = recorded[period].total;
    if (typed === null || recordedAmount === 0) return t('tax.manualHint');
    return `${t('tax.manualHint')} ${t('tax.typedHints.recorded', { amount: formatMoney(recordedAmount) })}`;
  }

  return (
    <>
      <StoredAmountField
        label={t('tax.revenue')}
        hint={getHint()}
        taxYear={taxYear}
        field={{ year, name: 'typedRevenue', period }}
        defaultAmount={isBlankQuarter ? 0 : amounts[period]}
      />
      <TypedYearConflict taxData={taxData} />
    </>
  );
}
