import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatMoney, formatPercent } from '../../domain/money';
import { saveTaxEstimate } from '../../domain/tax/estimateCommands';
import { isExempt } from '../../domain/tax/estimateTax';
import { getTaxRuleSet } from '../../domain/tax/ruleSets';
import type { TaxFigures, TaxForm } from '../../domain/tax/taxForm';
import { createEstimateDraft } from '../../formatters/createEstimateDraft';
import { formatFilingDeadline } from '../../formatters/taxFormat';
import { useCommand } from '../../hooks/useCommand';
import { TaxResult } from './TaxResult';

function MethodComparison({ saving }: { saving: number }): ReactElement {
  const { t } = useTranslation();
  const cheaperMethod = saving > 0 ? 'income' : 'revenue';
  const message = t(`tax.cheaper.${saving === 0 ? 'equal' : cheaperMethod}`, {
    amount: formatMoney(Math.abs(saving)),
  });
  return <Notice icon="scale-balance" message={message} />;
}

/** The result for the current inputs, with what it means for the owner. */
export function LiveEstimate({
  form,
  figures,
}: {
  form: TaxForm;
  figures: TaxFigures;
}): ReactElement {
  const { t } = useTranslation();
  const { execute, isSaving } = useCommand();
  const ruleSet = getTaxRuleSet(form.year);
  const { input, incomeMethodSaving } = figures;
  const draft = createEstimateDraft(form, figures);
  const isHouseholdExempt = isExempt(input.annualRevenue, ruleSet);
  const deadline = formatFilingDeadline(form, form.method, isHouseholdExempt);
  return (
    <>
      <TaxResult
        estimate={draft}
        reductionLabel={t('tax.pitReductionWithRate', {
          rate: formatPercent(ruleSet.pitReductionRate),
        })}
      >
        {isHouseholdExempt ? (
          <Notice
            tone="success"
            icon="check-circle-outline"
            message={t('tax.exemptNote', { threshold: formatMoney(ruleSet.annualExemptRevenue) })}
          />
        ) : null}
        {incomeMethodSaving !== null && !isHouseholdExempt ? (
          <MethodComparison saving={incomeMethodSaving} />
        ) : null}
        {input.annualRevenue > ruleSet.revenueMethodLimit ? (
          <Notice
            message={t('tax.aboveMethodLimit', { limit: formatMoney(ruleSet.revenueMethodLimit) })}
          />
        ) : null}
      </TaxResult>
      <Notice
        tone="neutral"
        icon="calendar-clock"
        message={`${deadline} ${t('tax.deadline.dayOff')}`}
      />
      <Button
        label={t('tax.saved.save')}
        isLoading={isSaving}
        onPress={() => execute(saveTaxEstimate, draft, { undoMessage: t('tax.saved.saved') })}
      />
    </>
  );
}
