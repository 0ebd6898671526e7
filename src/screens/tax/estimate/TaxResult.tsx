import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { DashedLine } from '../../../components/DashedLine';
import { SummaryCard, SummaryLine } from '../../../components/SummaryCard';
import type { TaxEstimateDraft } from '../../../domain/tax/estimateCommands';
import { calculateTaxTotal } from '../../../domain/tax/estimateTax';
import { formatPeriod } from '../../../formatters/taxFormat';

interface TaxResultProps {
  readonly estimate: TaxEstimateDraft;
  readonly title: string;
  /** The label of the reduction line, for a caller that knows its rate. */
  readonly reductionLabel?: string;
}

/** Draws only what `estimate` holds, so a saved estimate never depends on today's rules. */
export function TaxResult({ estimate, title, reductionLabel }: TaxResultProps): ReactElement {
  const { t } = useTranslation();
  const { vat, pit, pitReduction, withheldTax, withheld } = estimate;
  const total = calculateTaxTotal(estimate);
  const isFormat1Withheld = withheldTax > 0 && withheld === undefined;
  return (
    <>
      <SummaryCard title={title} amount={total} pillText={formatPeriod(estimate)}>
        <SummaryLine label={t('tax.vat')} amount={vat} />
        <SummaryLine label={t('tax.pit')} amount={pit} />
        {pitReduction > 0 ? (
          <SummaryLine label={reductionLabel ?? t('tax.pitReduction')} amount={-pitReduction} />
        ) : null}
        {isFormat1Withheld ? (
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
      <Caption isCompact align="center">
        {t('tax.disclaimer')}
      </Caption>
    </>
  );
}
