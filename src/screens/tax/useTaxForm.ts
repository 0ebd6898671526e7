import { useState } from 'react';

import type { Day } from '../../domain/calendar';
import { updateSettings } from '../../domain/ledger/settings';
import { getCurrentTaxYear } from '../../domain/tax/period';
import { BLANK_AMOUNT_TEXTS, type TaxAmountTexts, type TaxForm } from '../../domain/tax/taxForm';
import { useCommand } from '../../hooks/useCommand';
import { useSetting } from '../../hooks/useLedger';

type TaxChoices = Pick<TaxForm, 'year' | 'period' | 'revenueSource' | 'isVatReduced'>;

export interface TaxFormState {
  readonly form: TaxForm;
  readonly choose: (choices: Partial<TaxChoices>) => void;
  /** The sector and the method live in the settings, so that they are remembered. */
  readonly remember: (choices: Partial<Pick<TaxForm, 'sector' | 'method'>>) => void;
  readonly setAmountText: <Field extends keyof TaxAmountTexts>(
    field: Field,
    text: TaxAmountTexts[Field],
  ) => void;
}

export function useTaxForm(today: Day): TaxFormState {
  const { execute } = useCommand();
  const sector = useSetting('taxSector') ?? 'distribution';
  const method = useSetting('taxMethod') ?? 'revenue';
  const [choices, setChoices] = useState<TaxChoices>({
    year: getCurrentTaxYear(today),
    period: 'year',
    revenueSource: 'orders',
    isVatReduced: false,
  });
  // Each period keeps its own amounts, so one quarter's figures never show up in another.
  const [textsByPeriod, setTextsByPeriod] = useState<Record<string, TaxAmountTexts>>({});
  const periodKey = `${choices.year}/${choices.period}`;

  return {
    form: { ...choices, sector, method, ...(textsByPeriod[periodKey] ?? BLANK_AMOUNT_TEXTS) },
    choose: (update) => setChoices((current) => ({ ...current, ...update })),
    remember: (update) =>
      execute(updateSettings, {
        taxSector: update.sector ?? sector,
        taxMethod: update.method ?? method,
      }),
    setAmountText: (field, text) =>
      setTextsByPeriod((current) => ({
        ...current,
        [periodKey]: { ...(current[periodKey] ?? BLANK_AMOUNT_TEXTS), [field]: text },
      })),
  };
}
