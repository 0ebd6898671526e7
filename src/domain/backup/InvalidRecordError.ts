import type vi from '../../locales/vi.json';
import { formatInteger } from '../money';
import { UserFacingError } from '../UserFacingError';
import type { CollectionName } from './format';

export type RecordFault = keyof typeof vi.backup.recordFaults;

/** Names the record at `index` of a collection and what is wrong with it. */
export class InvalidRecordError extends UserFacingError {
  constructor(collectionName: CollectionName, index: number, fault: RecordFault, field = '') {
    super(`backup.recordFaults.${fault}`, {
      record: {
        key: `backup.records.${collectionName}`,
        values: { number: formatInteger(index + 1) },
      },
      field,
    });
  }
}
