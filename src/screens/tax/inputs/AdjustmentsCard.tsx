import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { MenuRow } from '../../../components/MenuRow';
import { Toggle } from '../../../components/Toggle';
import { formatPercent } from '../../../domain/money';
import { setTaxChoices } from '../../../domain/tax/taxYearCommands';
import type { YearTaxData } from '../../../domain/tax/yearTaxData';
import { StoredAmountField } from './StoredAmountField';
import { useQueuedCommand } from './useQueuedCommand';

/** The inputs that few owners need. */
export function AdjustmentsCard({ taxData }: { taxData: YearTaxData }): ReactElement {
  const { t } = useTranslation();
  const queueCommand = useQueuedCommand();
  const { year, taxYear, withheld, ruleSet } = taxData;
  const vatLabel = t('tax.vatReduction', { rate: formatPercent(ruleSet.vatReductionRate) });
  return (
    <CollapsibleCard title={t('tax.advanced')}>
      <StoredAmountField
        label={t('tax.withheld.vatField')}
        taxYear={taxYear}
        field={{ year, name: 'withheldVat' }}
        defaultAmount={withheld.vat}
      />
      <StoredAmountField
        label={t('tax.withheld.pitField')}
        taxYear={taxYear}
        field={{ year, name: 'withheldPit' }}
        defaultAmount={withheld.pit}
      />
      <Caption>{t('tax.withheld.hint')}</Caption>
      {ruleSet.vatReductionRate > 0 ? (
        <MenuRow
          title={vatLabel}
          subtitle={t('tax.vatReductionHint')}
          trailing={
            <Toggle
              label={vatLabel}
              isOn={taxYear.isVatReduced ?? false}
              onChange={(isVatReduced) => queueCommand(setTaxChoices, { year, isVatReduced })}
            />
          }
        />
      ) : null}
    </CollapsibleCard>
  );
}
