import type { LedgerRecord } from './CollectionDefinition';
import type { CollectionName } from './collections';
import { getGroup } from './records';
import type { Settings } from './settings';
import type { Collection, Ledger, LedgerChange } from './types';

type GroupCopies = Map<string, Map<string, LedgerRecord>>;

/** Applies any number of changes to a ledger, and copies each changed group once. */
export class LedgerBuilder {
  private readonly copiesByCollection = new Map<CollectionName, GroupCopies>();
  private settings: Settings;

  constructor(private readonly base: Ledger) {
    this.settings = base.settings;
  }

  applyChange(change: LedgerChange): void {
    if (change.collection === 'settings') {
      this.settings = change.record;
      return;
    }
    const group = this.getGroupCopy(change.collection, change.groupKey);
    if (change.record === null) group.delete(change.id);
    else group.set(change.id, change.record);
  }

  /** The result shares the builder's groups, so no change may follow. */
  buildLedger(): Ledger {
    const collections: Record<string, Collection<LedgerRecord>> = {};
    this.copiesByCollection.forEach((copies, name) => {
      const groups = new Map(this.getBaseCollection(name));
      copies.forEach((group, groupKey) => {
        if (group.size === 0) groups.delete(groupKey);
        else groups.set(groupKey, group);
      });
      collections[name] = groups;
    });
    return { ...this.base, ...collections, settings: this.settings };
  }

  private getBaseCollection(name: CollectionName): Collection<LedgerRecord> {
    return this.base[name];
  }

  private getGroupCopy(name: CollectionName, groupKey: string): Map<string, LedgerRecord> {
    let copies = this.copiesByCollection.get(name);
    if (copies === undefined) {
      copies = new Map();
      this.copiesByCollection.set(name, copies);
    }
    let group = copies.get(groupKey);
    if (group === undefined) {
      group = new Map(getGroup(this.getBaseCollection(name), groupKey));
      copies.set(groupKey, group);
    }
    return group;
  }
}

/** Returns a new ledger that shares every untouched collection, group and record with `ledger`. */
export function applyChanges(ledger: Ledger, changes: readonly LedgerChange[]): Ledger {
  const builder = new LedgerBuilder(ledger);
  changes.forEach((change) => builder.applyChange(change));
  return builder.buildLedger();
}
