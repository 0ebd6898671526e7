import { object, ValidationError, type AnyObjectSchema } from 'yup';

import type { Instant } from '../calendar';
import { findInvalidField, type FieldRules } from '../ledger/fieldRules';

export type UnknownRecord = Record<string, unknown>;

const CANONICAL_INSTANT_LENGTH = '2027-01-10T03:00:00.000Z'.length;

export function toCanonicalInstant(instant: string): Instant {
  const isCanonical = instant.length === CANONICAL_INSTANT_LENGTH && instant.endsWith('Z');
  return isCanonical ? instant : new Date(instant).toISOString();
}

/** Validates the records of one kind, and keeps their known fields. */
export class RecordReader<Item> {
  hasSeenUnknownField = false;
  private readonly schema: AnyObjectSchema;
  private readonly fieldNames: ReadonlySet<string>;
  private readonly instantFieldNames: string[];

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
    this.fieldNames = new Set(Object.keys(fields));
    this.instantFieldNames = Object.keys(fields).filter(
      (name) => name === 'at' || name.endsWith('At'),
    );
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

  /**
   * Turns the valid `record` into an `Item` in place, with instants in the form that sorts as text.
   * Discarded copies would fragment the heap, and on Hermes V1 one collection then takes seconds.
   */
  readRecord(record: UnknownRecord): Item {
    for (const name of Object.keys(record)) {
      if (this.fieldNames.has(name)) continue;
      this.hasSeenUnknownField = true;
      delete record[name];
    }
    for (const name of this.instantFieldNames) {
      const instant = record[name];
      if (typeof instant === 'string') record[name] = toCanonicalInstant(instant);
    }
    return record as Item;
  }
}
