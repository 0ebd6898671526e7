import { object, ValidationError, type AnyObjectSchema } from 'yup';

import type { Instant } from '../calendar';
import { findInvalidField, type FieldRules } from '../ledger/fieldRules';

export type UnknownRecord = Record<string, unknown>;

const CANONICAL_INSTANT_LENGTH = '2027-01-10T03:00:00.000Z'.length;

export function toCanonicalInstant(instant: string): Instant {
  const isCanonical = instant.length === CANONICAL_INSTANT_LENGTH && instant.endsWith('Z');
  return isCanonical ? instant : new Date(instant).toISOString();
}

const MAX_SHARED_TEXT_COUNT = 4_096;

/** Validates the records of one kind, and copies their known fields. */
export class RecordReader<Item> {
  hasSeenUnknownField = false;
  private readonly schema: AnyObjectSchema;
  private readonly fieldNames: string[];
  private readonly instantFieldNames: string[];
  private readonly sharedTexts = new Map<string, string>();

  constructor(fields: FieldRules<Item>) {
    const onUnknownField = (): void => {
      this.hasSeenUnknownField = true;
    };
    // One yup test covers the whole record: a yup schema per field is ten times slower on Hermes.
    this.schema = object()
      .required()
      .test('fields', (record, context) => {
        const path = findInvalidField(fields, record, onUnknownField);
        return path === undefined || context.createError({ path });
      });
    this.fieldNames = Object.keys(fields);
    this.instantFieldNames = this.fieldNames.filter((name) => name === 'at' || name.endsWith('At'));
  }

  /** Returns the first invalid field, an empty string for a value that is no object, or null. */
  findInvalidPath(value: unknown): string | null {
    try {
      this.schema.validateSync(value, { strict: true });
      return null;
    } catch (error) {
      if (ValidationError.isError(error)) return error.path ?? '';
      throw error;
    }
  }

  /** `value` must be valid. Instants take the form that sorts as text. */
  readRecord(value: UnknownRecord): Item {
    const record: UnknownRecord = {};
    for (const name of this.fieldNames) {
      const field = value[name];
      if (field === undefined) continue;
      record[name] = typeof field === 'string' && name !== 'id' ? this.shareText(field) : field;
    }
    for (const name of this.instantFieldNames) {
      const instant = record[name];
      if (typeof instant === 'string') record[name] = toCanonicalInstant(instant);
    }
    this.hasSeenUnknownField ||= Object.keys(value).length > Object.keys(record).length;
    return record as Item;
  }

  /** The parser allocates each repeat of a type, a parent's id or a note. One copy is enough. */
  private shareText(text: string): string {
    const sharedText = this.sharedTexts.get(text);
    if (sharedText !== undefined) return sharedText;
    if (this.sharedTexts.size === MAX_SHARED_TEXT_COUNT) this.sharedTexts.clear();
    this.sharedTexts.set(text, text);
    return text;
  }
}
