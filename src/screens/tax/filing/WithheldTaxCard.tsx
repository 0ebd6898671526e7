import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { calculateNetPit, type TaxAmounts } from '../../../domain/tax/estimateTax';
import type { WithheldTax } from '../../../domain/tax/types';
import { settleWithheldTax } from '../../../domain/tax/withheldTax';
import { AmountTable } from './AmountTable';

interface WithheldTaxCardProps {
  /** The whole year's tax. */
  readonly due: TaxAmounts;
  readonly withheld: WithheldTax;
  /** True when `due` covers only the revenue known so far. */
  readonly isProvisional?: boolean;
}

export function WithheldTaxCard({
  due,
  withheld,
  isProvisional,
}: WithheldTaxCardProps): ReactElement {
  const { t } = useTranslation();
  const { payable, refundable } = settleWithheldTax(due, withheld);
  const payableRow = { label: t('tax.payable'), amounts: [payable.vat, payable.pit] };
  const refundableRow = { label: t('tax.refundable'), amounts: [refundable.vat, refundable.pit] };
  const openRows = [payableRow, refundableRow].filter(({ amounts }) => amounts.some(Boolean));
  return (
    <Card>
      <SectionTitle>{t('tax.withheldTax')}</SectionTitle>
      <AmountTable
        columns={t('tax.withheld.columns', { returnObjects: true })}
        rows={[
          { label: t('tax.result'), amounts: [due.vat, calculateNetPit(due)] },
          {
            label: t(withheld.isEstimate ? 'tax.withheld.paidEstimate' : 'tax.withheld.paid'),
            amounts: [-withheld.vat, -withheld.pit],
          },
        ]}
        totals={openRows.length > 0 ? openRows : [payableRow]}
      />
      {isProvisional ? <Caption>{t('tax.withheld.provisionalNote')}</Caption> : null}
      {withheld.isEstimate ? <Caption>{t('tax.withheld.estimateNote')}</Caption> : null}
      <Caption>{t('tax.withheld.note')}</Caption>
    </Card>
  );
}
