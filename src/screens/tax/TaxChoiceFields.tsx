import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/fields/Field';
import { SelectField } from '../../components/fields/SelectField';
import { Fill, WrapRow } from '../../components/layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Day } from '../../domain/calendar';
import { listTaxYears } from '../../domain/tax/period';
import { getSector, getTaxRuleSet } from '../../domain/tax/ruleSets';
import { REVENUE_SOURCES, SECTOR_KEYS, TAX_METHODS, TAX_PERIODS } from '../../domain/tax/types';
import type { TaxFormState } from './useTaxForm';

const HALF_WIDTH = { flexBasis: 130 };

export function TaxChoiceFields({
  form,
  choose,
  remember,
  today,
}: TaxFormState & { today: Day }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <WrapRow style={{ alignItems: 'flex-end' }}>
        <Fill style={HALF_WIDTH}>
          <SelectField
            label={t('tax.year')}
            values={listTaxYears(today)}
            selectedValue={form.year}
            onSelect={(year) => choose({ year })}
            getLabel={(year) => t('tax.yearOption', { year })}
          />
        </Fill>
        <Fill style={HALF_WIDTH}>
          <SelectField
            label={t('tax.period')}
            values={TAX_PERIODS}
            selectedValue={form.period}
            onSelect={(period) => choose({ period })}
            getLabel={(period) => t(`tax.periods.${period}`)}
          />
        </Fill>
      </WrapRow>
      <SelectField
        label={t('tax.sector')}
        values={SECTOR_KEYS}
        selectedValue={form.sector}
        onSelect={(sector) => remember({ sector })}
        getLabel={(sector) => getSector(getTaxRuleSet(form.year), sector).label}
        getDescription={(sector) => t(`tax.sectorExamples.${sector}`)}
      />
      <Field label={t('tax.method')}>
        <SegmentedControl
          label={t('tax.method')}
          values={TAX_METHODS}
          selectedValue={form.method}
          onSelect={(method) => remember({ method })}
          getLabel={(method) => t(`tax.methods.${method}`)}
        />
      </Field>
      <Field label={t('tax.source')}>
        <SegmentedControl
          label={t('tax.source')}
          values={REVENUE_SOURCES}
          selectedValue={form.revenueSource}
          onSelect={(revenueSource) => choose({ revenueSource })}
          getLabel={(source) => t(`tax.sources.${source}`)}
        />
      </Field>
    </>
  );
}
