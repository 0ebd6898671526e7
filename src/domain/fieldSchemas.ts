import { string, type StringSchema, type ValidationError } from 'yup';

import { AMOUNT_LIMIT_MESSAGE } from './assertions';
import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits';
import type { Message } from './Message';
import { formatInteger, parseAmount } from './money';
import { isValidPhone } from './phone';
import { normalizeText } from './text';

// Form values stay text exactly as typed. These schemas validate them without transforming them.
// Each reports a `Message`, which yup passes through although it types it as a string.

function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .test(
      'maxLength',
      { key: 'common.validation.tooLong', values: { maxLength } },
      (text) => normalizeText(text).length <= maxLength,
    );
}

export function createRequiredTextSchema(
  maxLength: number,
  blankMessage: Message,
): StringSchema<string> {
  return createTextSchema(maxLength).test('required', blankMessage, (text) => !isBlank(text));
}

export const customerNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, {
  key: 'common.validation.nameRequired',
});

export const noteSchema = createTextSchema(MAX_TEXT_LENGTH);

export const optionalPhoneSchema = string()
  .defined()
  .test(
    'phone',
    { key: 'common.validation.phoneInvalid' },
    (text) => isBlank(text) || isValidPhone(text),
  );

function findAmountTextError(text: string, minimum: 0 | 1): Message | null {
  const amount = parseAmount(text);
  if (amount === null) return { key: 'common.validation.amountUnreadable' };
  if (amount < minimum) return { key: 'common.validation.amountNotPositive' };
  return amount > MAX_AMOUNT ? AMOUNT_LIMIT_MESSAGE : null;
}

function createAmountSchema(findError: (text: string) => Message | null): StringSchema<string> {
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
      ? { key: 'common.validation.amountRequired' }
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
export function findFieldError(schema: StringSchema<string>, text: string): Message | undefined {
  try {
    schema.validateSync(text);
    return undefined;
  } catch (error) {
    return (error as ValidationError).message as unknown as Message;
  }
}
