import type { LedgerRecord } from '../ledger/CollectionDefinition';
import { getDefinition, type CollectionName } from '../ledger/collections';
import type { Ledger } from '../ledger/types';
import type { Message } from '../Message';
import { createParentFault } from './InvalidRecordError';

/**
 * Returns a check of the references, the unique keys and the rules of the collection's definition.
 * The check stores the unique keys of each record that passes, so call it once for each.
 */
export function createFaultFinder(
  name: CollectionName,
  ledger: Ledger,
  hasRecord: (name: CollectionName, id: string) => boolean,
): (record: LedgerRecord) => Message | undefined {
  const definition = getDefinition(name);
  const references = Object.entries(definition.references) as [
    keyof LedgerRecord,
    CollectionName,
  ][];
  const uniqueKeys = new Set<string>();

  return (record) => {
    for (const [field, parentName] of references) {
      if (field in record && !hasRecord(parentName, record[field]))
        return createParentFault(parentName);
    }
    const keys = definition.listUniqueKeys?.(record) ?? [];
    if (keys.some((key) => uniqueKeys.has(key))) return { key: 'backup.recordFaults.duplicateKey' };
    const fault = definition.findFault?.(record, ledger);
    if (fault === undefined) keys.forEach((key) => uniqueKeys.add(key));
    return fault;
  };
}
