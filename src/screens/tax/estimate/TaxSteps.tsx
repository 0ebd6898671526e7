import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { Circle } from '../../../components/Avatar';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { Fill, Row, SplitRow } from '../../../components/layout';
import { formatMoney } from '../../../domain/money';
import type { TaxEstimateDraft } from '../../../domain/tax/estimateCommands';
import type { TaxStep } from '../../../domain/tax/types';
import { bindOperators } from '../../../formatters/taxFormat';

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
        <SplitRow
          isCompact
          trailing={<AmountText variant="label">{formatMoney(step.value)}</AmountText>}
        >
          <AppText isCompact variant="label">
            {step.label}
          </AppText>
        </SplitRow>
        <Caption isCompact>{bindOperators(step.formula)}</Caption>
      </Fill>
    </Row>
  );
}

interface TaxStepsProps {
  readonly estimate: TaxEstimateDraft;
  readonly isInitiallyExpanded?: boolean;
}

export function TaxSteps({ estimate, isInitiallyExpanded }: TaxStepsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CollapsibleCard title={t('tax.steps.title')} isInitiallyExpanded={isInitiallyExpanded}>
      {estimate.steps.map((step, index) => (
        <StepRow key={index} step={step} stepNumber={index + 1} />
      ))}
      <Caption>{t('tax.steps.rounding', { version: estimate.ruleVersion })}</Caption>
    </CollapsibleCard>
  );
}
