import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { AmountField, TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, string>;
  readonly isAmount?: boolean;
}

/** Makes a `setValue` call count as the owner's own edit. */
export const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Binds a field to react-hook-form, which focuses the first invalid one and so scrolls to it. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  isAmount = false,
  onChangeText,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const FieldComponent = isAmount ? AmountField : TextField;
  return (
    <FieldComponent
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
}
