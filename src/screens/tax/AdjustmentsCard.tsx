import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { CollapsibleCard } from '../../components/CollapsibleCard';
import { AmountField } from '../../components/fields/TextField';
import { MenuRow } from '../../components/MenuRow';
import { formatPercent } from '../../domain/money';
import { getTaxRuleSet } from '../../domain/tax/ruleSets';
import type { TaxFormErrors } from '../../domain/tax/taxForm';
import { useColors } from '../../theme/theme';
import type { TaxFormState } from './useTaxForm';

/** The inputs that few owners need. */
export function AdjustmentsCard({
  form,
  choose,
  setAmountText,
  errors,
}: TaxFormState & { errors: TaxFormErrors }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { vatReductionRate } = getTaxRuleSet(form.year);
  const vatLabel = t('tax.vatReduction', { rate: formatPercent(vatReductionRate) });
  return (
    <CollapsibleCard title={t('tax.advanced')} isForcedOpen={errors.withheldTax !== undefined}>
      <AmountField
        label={t('tax.withheldTax')}
        hint={t('tax.withheldHint')}
        value={form.withheldTax}
        error={errors.withheldTax}
        onChangeText={(text) => setAmountText('withheldTax', text)}
      />
      {vatReductionRate > 0 ? (
        <MenuRow
          title={vatLabel}
          subtitle={t('tax.vatReductionHint')}
          trailing={
            <Switch
              accessibilityLabel={vatLabel}
              value={form.isVatReduced}
              onValueChange={(isVatReduced) => choose({ isVatReduced })}
              trackColor={{ false: colors.strongBorder, true: colors.primary }}
              thumbColor={colors.paper}
            />
          }
        />
      ) : null}
    </CollapsibleCard>
  );
}
