import type { ReactElement } from 'react';

import { OptionSheet } from '../sheets/OptionSheet';
import { useOpenSheet } from '../sheets/SheetProvider';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
  readonly getLabel: (value: Value) => string;
  readonly getDescription?: (value: Value) => string;
}

export function SelectField<Value>({
  label,
  values,
  selectedValue,
  onSelect,
  getLabel,
  getDescription,
}: SelectFieldProps<Value>): ReactElement {
  const openSheet = useOpenSheet();
  const options = values.map((value) => ({
    title: getLabel(value),
    subtitle: getDescription?.(value),
    isSelected: value === selectedValue,
    onPress: () => onSelect(value),
  }));
  return (
    <PickerField
      label={label}
      value={getLabel(selectedValue)}
      onPress={() => openSheet(<OptionSheet title={label} options={options} />)}
    />
  );
}
