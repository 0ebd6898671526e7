import type { LedgerRecord } from '../ledger/CollectionDefinition';
import type { Message } from '../Message';
import type { BackupList } from './backupLists';
import { addToTotals, type ListTotals } from './format';
import { addDefaultFields } from './formatVersion1';
import { createFieldFault, InvalidRecordError, type FieldName } from './InvalidRecordError';
import { RecordReader, type UnknownRecord } from './RecordReader';

/** Collects one list of a backup, element by element. */
export class ListReader {
  readonly records: LedgerRecord[] = [];
  readonly totals: ListTotals = { count: 0, amountSum: 0 };
  readonly recordReader: RecordReader<LedgerRecord>;
  /** Kept, not thrown: the header can follow the list, and say that the file is newer. */
  firstError: InvalidRecordError | null = null;
  private readonly ids = new Set<string>();

  constructor(readonly list: BackupList) {
    this.recordReader = new RecordReader(list.fields);
  }

  hasRecord(id: string): boolean {
    return this.ids.has(id);
  }

  addElement(element: unknown): void {
    if (this.firstError !== null) return;
    const value = addDefaultFields(this.list.name, element);
    const fault = this.findFault(value);
    if (fault !== null) {
      this.firstError = new InvalidRecordError(this.list.name, this.records.length, fault);
      return;
    }
    const record = this.recordReader.readRecord(value as UnknownRecord);
    this.ids.add(record.id);
    this.records.push(record);
    addToTotals(this.totals, this.list.sumAmounts(record));
  }

  private findFault(value: unknown): Message | null {
    const path = this.recordReader.findInvalidPath(value);
    if (path === '') return { key: 'backup.recordFaults.shape' };
    if (path !== null) return createFieldFault(path as FieldName);
    return this.hasRecord((value as LedgerRecord).id)
      ? { key: 'backup.recordFaults.duplicateId' }
      : null;
  }
}
