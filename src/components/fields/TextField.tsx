import type { ReactElement } from 'react';

import { CURRENCY_SYMBOL, formatInteger, parseAmount } from '../../domain/money';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../AppText';
import { Field, type FieldProps } from './Field';
import { PillInput, type PillInputProps } from './PillInput';

export type TextFieldProps = FieldProps & PillInputProps;

export function TextField({
  label,
  isRequired,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} isRequired={isRequired} hint={hint} error={error}>
      <PillInput aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}

const AMOUNT_STYLE = { textAlign: 'right', fontFamily: FONT_FAMILIES.semiBold } as const;

/** Keeps the text as typed, and groups its thousands when the field loses focus. */
export function AmountField({ onBlur, ...fieldProps }: TextFieldProps): ReactElement {
  const { value = '', onChangeText } = fieldProps;
  return (
    <TextField
      inputMode="numeric"
      style={AMOUNT_STYLE}
      trailing={
        <AppText
          aria-hidden
          color="textSecondary"
          allowFontScaling={false}
          style={{ flexShrink: 0 }}
        >
          {CURRENCY_SYMBOL}
        </AppText>
      }
      {...fieldProps}
      onBlur={(event) => {
        const amount = parseAmount(value);
        const formattedValue = amount === null ? value : formatInteger(amount);
        if (formattedValue !== value) onChangeText?.(formattedValue);
        onBlur?.(event);
      }}
    />
  );
}
