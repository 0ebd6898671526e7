import { isValidDay } from '../calendar';

type FieldRule = (value: unknown) => boolean;

/** A rule for every field of `Item`, optional ones too, so a new field cannot be left out. */
export type FieldRules<Item> = { readonly [Field in keyof Item]-?: FieldRule };

const INSTANT_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:\d\d)$/;

export function findInvalidField<Item>(
  rules: FieldRules<Item>,
  record: object,
): string | undefined {
  for (const field in rules) {
    if (!rules[field]((record as Record<string, unknown>)[field])) return field;
  }
  return undefined;
}

/** Never compares with the clock, because a phone's clock can have been ahead. */
export function isInstant(value: unknown): value is string {
  if (typeof value !== 'string' || !INSTANT_PATTERN.test(value) || isNaN(Date.parse(value)))
    return false;
  // Date.parse accepts 30 February. Every month has the days up to 28.
  return value.slice(8, 10) <= '28' || isValidDay(value.slice(0, 10));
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
  return (value) =>
    typeof value === 'object' &&
    value !== null &&
    Object.keys(value).length === Object.keys(rules).length &&
    findInvalidField(rules, value) === undefined;
}

export function requireList(maxLength: number, itemRule: FieldRule): FieldRule {
  return (value) => Array.isArray(value) && value.length <= maxLength && value.every(itemRule);
}

export function allowNull(rule: FieldRule): FieldRule {
  return (value) => value === null || rule(value);
}

export function allowAbsent(rule: FieldRule): FieldRule {
  return (value) => value === undefined || rule(value);
}
