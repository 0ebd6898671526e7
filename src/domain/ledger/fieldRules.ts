import { isValidDay } from '../calendar';
import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_REFERENCE_LENGTH, MAX_TEXT_LENGTH } from '../limits';

/** A rule that fails because a nested record has an unknown field also calls `onUnknownField`. */
type FieldRule = (value: unknown, onUnknownField?: () => void) => boolean;

/** A rule for every field of `Item`, optional ones too, so a new field cannot be left out. */
export type FieldRules<Item> = { readonly [Field in keyof Item]-?: FieldRule };

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:\d\d)$/;

export function findInvalidField<Item>(
  rules: FieldRules<Item>,
  record: object,
  onUnknownField?: () => void,
): string | undefined {
  for (const field in rules) {
    if (!rules[field]((record as Record<string, unknown>)[field], onUnknownField)) return field;
  }
  return undefined;
}

function hasUnknownField(rules: object, record: object): boolean {
  return Object.keys(record).some((field) => !Object.hasOwn(rules, field));
}

/** Never compares with the clock, because a phone's clock can have been ahead. */
export function isInstant(value: unknown): value is string {
  if (typeof value !== 'string' || !INSTANT_PATTERN.test(value) || isNaN(Date.parse(value)))
    return false;
  // Date.parse accepts 30 February. Every month has the days up to 28.
  return value.slice(8, 10) <= '28' || new Date(value.slice(0, 10)).getUTCDate() > 28;
}

export function isDay(value: unknown): boolean {
  return typeof value === 'string' && isValidDay(value);
}

export function isBoolean(value: unknown): boolean {
  return typeof value === 'boolean';
}

export function requireText(maxLength: number): FieldRule {
  return (value) => typeof value === 'string' && value.length <= maxLength;
}

export function requireNonBlank(maxLength: number): FieldRule {
  return (value) => typeof value === 'string' && value.length <= maxLength && value.trim() !== '';
}

export function requirePattern(pattern: RegExp): FieldRule {
  return (value) => typeof value === 'string' && pattern.test(value);
}

export function requireOneOf(values: readonly unknown[]): FieldRule {
  return (value) => values.includes(value);
}

export function requireInteger(minimum: number, maximum: number): FieldRule {
  return (value) =>
    typeof value === 'number' && Number.isInteger(value) && value >= minimum && value <= maximum;
}

/** For a nested record, which is stored as it is and so may hold no unknown field. */
export function requireRecord<Item>(rules: FieldRules<Item>): FieldRule {
  return (value, onUnknownField) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
    if (hasUnknownField(rules, value)) {
      onUnknownField?.();
      return false;
    }
    return findInvalidField(rules, value, onUnknownField) === undefined;
  };
}

export function requireList(maxLength: number, checkItem: FieldRule): FieldRule {
  return (value, onUnknownField) =>
    Array.isArray(value) &&
    value.length <= maxLength &&
    value.every((item) => checkItem(item, onUnknownField));
}

export function allowNull(checkValue: FieldRule): FieldRule {
  return (value, onUnknownField) => value === null || checkValue(value, onUnknownField);
}

export function allowAbsent(checkValue: FieldRule): FieldRule {
  return (value, onUnknownField) => value === undefined || checkValue(value, onUnknownField);
}

export const isReference = requireNonBlank(MAX_REFERENCE_LENGTH);
export const isName = requireNonBlank(MAX_NAME_LENGTH);
export const isPhone = allowNull(requireText(MAX_REFERENCE_LENGTH));
export const isText = requireText(MAX_TEXT_LENGTH);
export const isAmount = requireInteger(0, MAX_AMOUNT);
export const isPositiveAmount = requireInteger(1, MAX_AMOUNT);
/** A total, which can pass the limit of one amount. */
export const isTotal = requireInteger(0, Number.MAX_SAFE_INTEGER);
