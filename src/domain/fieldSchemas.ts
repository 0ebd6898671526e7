import { string, type StringSchema, type ValidationError } from 'yup';

import { translate } from '../locales/i18n';
import { createAmountLimitError } from './assertions';
import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits';
import { formatInteger, parseAmount } from './money';
import { isValidPhone } from './phone';
import { normalizeText } from './text';

// Form values stay text exactly as typed. These schemas validate them without transforming them.

function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .test(
      'maxLength',
      translate('common.validation.tooLong', { maxLength }),
      (text) => normalizeText(text).length <= maxLength,
    );
}

export function createRequiredTextSchema(
  maxLength: number,
  blankMessage: string,
): StringSchema<string> {
  return createTextSchema(maxLength).test('required', blankMessage, (text) => !isBlank(text));
}

export const customerNameSchema = createRequiredTextSchema(
  MAX_NAME_LENGTH,
  translate('common.validation.nameRequired'),
);

export const noteSchema = createTextSchema(MAX_TEXT_LENGTH);

export const optionalPhoneSchema = string()
  .defined()
  .test(
    'phone',
    translate('common.validation.phoneInvalid'),
    (text) => isBlank(text) || isValidPhone(text),
  );

function findAmountTextError(text: string, minimum: 0 | 1): string | null {
  const amount = parseAmount(text);
  if (amount === null) return translate('common.validation.amountUnreadable');
  if (amount < minimum) return translate('common.validation.amountNotPositive');
  return amount > MAX_AMOUNT ? createAmountLimitError().userMessage : null;
}

function createAmountSchema(findError: (text: string) => string | null): StringSchema<string> {
  return string()
    .defined()
    .test('amount', (text, context) => {
      const message = findError(text);
      return message === null || context.createError({ message });
    });
}

export function createRequiredAmountSchema(minimum: 0 | 1): StringSchema<string> {
  return createAmountSchema((text) =>
    isBlank(text)
      ? translate('common.validation.amountRequired')
      : findAmountTextError(text, minimum),
  );
}

export const optionalAmountSchema = createAmountSchema((text) =>
  isBlank(text) ? null : findAmountTextError(text, 0),
);

/** Returns the value of an amount field. Blank text is 0, and so is text that fails its schema. */
export function readAmountField(text: string): number {
  return parseAmount(text) ?? 0;
}

/** The inverse of `readAmountField`: 0 is a blank field. */
export function formatAmountField(amount: number): string {
  return amount === 0 ? '' : formatInteger(amount);
}

/** Returns the first message of `schema` for `text`, or undefined when `text` is valid. */
export function findFieldError(schema: StringSchema<string>, text: string): string | undefined {
  try {
    schema.validateSync(text);
    return undefined;
  } catch (error) {
    return (error as ValidationError).message;
  }
}
