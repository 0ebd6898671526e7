import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/fields/Field';
import { useCloseSheet, useOpenSheet } from '../../components/sheets/SheetProvider';
import { listCouriers, normalizeCourier } from '../../domain/couriers/courierNames';
import type { CourierChoice } from '../../domain/couriers/shippingCommands';
import { useLedger } from '../../hooks/useLedger';
import { SingleFieldSheet } from '../shared/SingleFieldSheet';

interface CourierChipsProps {
  readonly courier: CourierChoice;
  readonly onSelect: (courier: CourierChoice) => void;
  readonly isWrapped?: boolean;
}

// Numbers, so that no typed name equals them.
const NO_COURIER = 0;
const OTHER_COURIER = 1;

function OtherCourierSheet({ onSelect }: Pick<CourierChipsProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const closeSheet = useCloseSheet();
  return (
    <SingleFieldSheet
      title={t('couriers.otherTitle')}
      field={{ label: t('couriers.otherLabel'), placeholder: t('couriers.otherExample') }}
      onSubmit={(text) => {
        onSelect(normalizeCourier(ledger, text));
        closeSheet();
      }}
    />
  );
}

export function CourierChips({ courier, onSelect, isWrapped }: CourierChipsProps): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const openSheet = useOpenSheet();
  const couriers = listCouriers(ledger);
  const typedCouriers = courier === null || couriers.includes(courier) ? [] : [courier];

  function selectValue(value: string | number): void {
    if (value === OTHER_COURIER) openSheet(<OtherCourierSheet onSelect={onSelect} />);
    else onSelect(typeof value === 'string' ? value : null);
  }

  function getLabel(value: string | number): string {
    if (typeof value === 'string') return value;
    return t(value === NO_COURIER ? 'couriers.none' : 'couriers.other');
  }

  return (
    <Field label={t('couriers.label')}>
      <ChipGroup
        label={t('couriers.label')}
        values={[NO_COURIER, ...couriers, ...typedCouriers, OTHER_COURIER]}
        selectedValue={courier ?? NO_COURIER}
        onSelect={selectValue}
        getLabel={getLabel}
        isWrapped={isWrapped}
      />
    </Field>
  );
}
