import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { formatPercent } from '../../../domain/money';
import { saveTaxEstimate } from '../../../domain/tax/estimateCommands';
import { createEstimateDraft } from '../../../formatters/createEstimateDraft';
import { useCommand } from '../../../hooks/useCommand';
import { WithheldTaxCard } from '../filing/WithheldTaxCard';
import { AdjustmentsCard } from '../inputs/AdjustmentsCard';
import { MethodCard } from '../inputs/MethodCard';
import { RevenueCard } from '../inputs/RevenueCard';
import { TaxActions } from '../TaxActions';
import { RefundNotice, ResultNotices, type EstimateProps } from './EstimateNotices';
import { TaxResult } from './TaxResult';
import { TaxSteps } from './TaxSteps';

/** The result for the current inputs, then what it means for the owner, then the inputs. */
export function LiveEstimate(props: EstimateProps): ReactElement {
  const { t } = useTranslation();
  const { execute, isSaving } = useCommand();
  const { figures, estimate } = props;
  const draft = createEstimateDraft(figures, estimate);
  const rate = formatPercent(figures.ruleSet.pitReductionRate);
  return (
    <>
      <TaxResult
        estimate={draft}
        title={t(estimate.isForecast ? 'tax.resultByForecast' : 'tax.result')}
        reductionLabel={t('tax.pitReductionWithRate', { rate })}
      />
      <TaxActions {...props} />
      <ResultNotices {...props} />
      <RevenueCard {...props} />
      <RefundNotice figures={figures} />
      <MethodCard {...props} />
      <TaxSteps estimate={draft} />
      <AdjustmentsCard figures={figures} />
      {draft.withheld && !estimate.isExempt ? (
        <WithheldTaxCard due={draft} withheld={draft.withheld} />
      ) : null}
      <Button
        label={t('tax.saved.save')}
        isLoading={isSaving}
        onPress={() => execute(saveTaxEstimate, draft, { undoMessage: t('tax.saved.saved') })}
      />
    </>
  );
}
