import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { Day } from '../../../domain/calendar';
import { formatPercent } from '../../../domain/money';
import { saveTaxEstimate } from '../../../domain/tax/estimateCommands';
import { getThresholdStatus } from '../../../domain/tax/threshold';
import { createEstimateDraft } from '../../../formatters/createEstimateDraft';
import { useCommand } from '../../../hooks/useCommand';
import { WithheldTaxCard } from '../filing/WithheldTaxCard';
import { AdjustmentsCard } from '../inputs/AdjustmentsCard';
import { MethodCard } from '../inputs/MethodCard';
import { RevenueCard } from '../inputs/RevenueCard';
import { TaxActions } from '../TaxActions';
import { MissingCostsNotice, RefundNotice, type EstimateProps } from './EstimateNotices';
import { TaxResult } from './TaxResult';
import { TaxSteps } from './TaxSteps';
import { ThresholdNotice } from './ThresholdNotice';

interface LiveEstimateProps extends EstimateProps {
  readonly onSaleSaved: (day: Day) => void;
}

/** The result for the current inputs, then what it means for the owner, then the inputs. */
export function LiveEstimate({ onSaleSaved, ...props }: LiveEstimateProps): ReactElement {
  const { t } = useTranslation();
  const { executeCommand, isSaving } = useCommand();
  const { taxData, estimate } = props;
  const draft = createEstimateDraft(taxData, estimate);
  const rate = formatPercent(taxData.ruleSet.pitReductionRate);
  return (
    <>
      <TaxResult
        estimate={draft}
        title={t(estimate.isForecast ? 'tax.resultByForecast' : 'tax.result')}
        reductionLabel={t('tax.pitReductionWithRate', { rate })}
      />
      <MissingCostsNotice estimate={estimate} />
      <TaxActions year={taxData.year} period={estimate.period} onSaleSaved={onSaleSaved} />
      {getThresholdStatus(taxData) === 'passed' ? null : <ThresholdNotice taxData={taxData} />}
      <RevenueCard {...props} />
      <RefundNotice taxData={taxData} />
      <MethodCard {...props} />
      <TaxSteps estimate={draft} />
      <AdjustmentsCard taxData={taxData} />
      {draft.withheld && !estimate.isExempt ? (
        <WithheldTaxCard
          due={draft}
          withheld={draft.withheld}
          isProvisional={taxData.revenue.forecast !== null}
        />
      ) : null}
      <Button
        label={t('tax.saved.save')}
        isLoading={isSaving}
        onPress={() =>
          executeCommand(saveTaxEstimate, draft, { undoMessage: t('tax.saved.saved') })
        }
      />
    </>
  );
}
