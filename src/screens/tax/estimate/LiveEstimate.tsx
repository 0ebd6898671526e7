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
      <MissingCostsNotice estimate={estimate} />
      <TaxActions year={figures.year} period={estimate.period} onSaleSaved={onSaleSaved} />
      {getThresholdStatus(figures) === 'passed' ? null : <ThresholdNotice figures={figures} />}
      <RevenueCard {...props} />
      <RefundNotice figures={figures} />
      <MethodCard {...props} />
      <TaxSteps estimate={draft} />
      <AdjustmentsCard figures={figures} />
      {draft.withheld && !estimate.isExempt ? (
        <WithheldTaxCard
          due={draft}
          withheld={draft.withheld}
          isProvisional={figures.revenue.forecast !== null}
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
