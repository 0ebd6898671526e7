import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Field } from '../../../components/fields/Field';
import { SelectField } from '../../../components/fields/SelectField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { updateSettings } from '../../../domain/ledger/settings';
import { formatMoney } from '../../../domain/money';
import { getSector } from '../../../domain/tax/ruleSets';
import { SECTOR_KEYS, TAX_METHODS } from '../../../domain/tax/types';
import { MethodNotices, type EstimateProps } from '../estimate/EstimateNotices';
import { StoredAmountField } from './StoredAmountField';
import { useQueuedCommand } from './useQueuedCommand';

export function MethodCard({ taxData, estimate }: EstimateProps): ReactElement {
  const { t } = useTranslation();
  const queueCommand = useQueuedCommand();
  const { year, sector, method, ruleSet, taxYear } = taxData;
  const { period } = estimate;
  const costs = taxData.costs[period];
  const hasCostsBelowQuarters = (taxYear.typedCosts?.[period] ?? costs) < costs;
  return (
    <Card gap={12}>
      <SelectField
        label={t('tax.sector')}
        values={SECTOR_KEYS}
        selectedValue={sector}
        onSelect={(taxSector) => queueCommand(updateSettings, { taxSector })}
        getLabel={(key) => getSector(ruleSet, key).label}
        getDescription={(key) => t(`tax.sectorExamples.${key}`)}
      />
      <Field label={t('tax.method')}>
        <SegmentedControl
          label={t('tax.method')}
          values={TAX_METHODS}
          selectedValue={method}
          onSelect={(taxMethod) => queueCommand(updateSettings, { taxMethod })}
          getLabel={(value) => t(`tax.methods.${value}`)}
        />
      </Field>
      {method === 'income' ? (
        <StoredAmountField
          label={t('tax.costs')}
          hint={t('tax.costsDefaultHint')}
          error={
            hasCostsBelowQuarters ? t('tax.costsTooLow', { costs: formatMoney(costs) }) : undefined
          }
          taxYear={taxYear}
          field={{ year, name: 'typedCosts', period }}
          defaultAmount={costs}
        />
      ) : null}
      <MethodNotices taxData={taxData} estimate={estimate} />
    </Card>
  );
}
