import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../components/AmountText';
import { AppText, Caption } from '../../components/AppText';
import { Circle } from '../../components/Avatar';
import { CollapsibleCard } from '../../components/CollapsibleCard';
import { DashedLine } from '../../components/DashedLine';
import { Fill, Row, SplitRow } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { SummaryCard, SummaryLine } from '../../components/SummaryCard';
import { formatMoney } from '../../domain/money';
import type { TaxEstimateDraft } from '../../domain/tax/estimateCommands';
import { calculateTaxTotal } from '../../domain/tax/estimateTax';
import type { TaxStep } from '../../domain/tax/types';
import { formatPeriod } from '../../formatters/taxFormat';

function StepRow({ step, stepNumber }: { step: TaxStep; stepNumber: number }): ReactElement {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${step.label}: ${step.formula} = ${formatMoney(step.value)}`}
      style={{ alignItems: 'flex-start' }}
    >
      <Circle tone="info" size={24}>
        <AppText variant="badge" color="info" allowFontScaling={false}>
          {stepNumber}
        </AppText>
      </Circle>
      <Fill>
        <SplitRow trailing={<AmountText variant="label">{formatMoney(step.value)}</AmountText>}>
          <AppText variant="label">{step.label}</AppText>
        </SplitRow>
        <Caption>{step.formula}</Caption>
      </Fill>
    </Row>
  );
}

interface TaxResultProps {
  readonly estimate: TaxEstimateDraft;
  /** The label of the reduction line, for a caller that knows its rate. */
  readonly reductionLabel?: string;
  readonly areStepsExpanded?: boolean;
  /** Shown between the disclaimer and the steps. */
  readonly children?: ReactNode;
}

/** Draws only what `estimate` holds, so a saved estimate never depends on today's rules. */
export function TaxResult({
  estimate,
  reductionLabel,
  areStepsExpanded,
  children,
}: TaxResultProps): ReactElement {
  const { t } = useTranslation();
  const { vat, pit, pitReduction, withheldTax } = estimate;
  const total = calculateTaxTotal(estimate);
  return (
    <>
      <SummaryCard title={t('tax.result')} amount={total} pillText={formatPeriod(estimate)}>
        <SummaryLine label={t('tax.vat')} amount={vat} />
        <SummaryLine label={t('tax.pit')} amount={pit} />
        {pitReduction > 0 ? (
          <SummaryLine label={reductionLabel ?? t('tax.pitReduction')} amount={-pitReduction} />
        ) : null}
        <SummaryLine label={t('tax.steps.total')} amount={total} />
        {withheldTax > 0 ? (
          <>
            <DashedLine color="summaryDivider" />
            <SummaryLine label={t('tax.withheldTax')} amount={-withheldTax} />
            <SummaryLine
              label={t(withheldTax > total ? 'tax.refundable' : 'tax.payable')}
              amount={Math.abs(total - withheldTax)}
            />
          </>
        ) : null}
      </SummaryCard>
      <Notice tone="warning" message={t('tax.disclaimer')} />
      {children}
      <CollapsibleCard title={t('tax.steps.title')} isInitiallyExpanded={areStepsExpanded}>
        {estimate.steps.map((step, index) => (
          <StepRow key={index} step={step} stepNumber={index + 1} />
        ))}
        <Caption>{t('tax.steps.rounding', { version: estimate.ruleVersion })}</Caption>
      </CollapsibleCard>
    </>
  );
}
