import { iterateRecordsAsChanges } from '../domain/ledger/ledger';
import { countAllRecords } from '../domain/ledger/statistics';
import type { Ledger, LedgerChange } from '../domain/ledger/types';
import { NewerFormatError } from './changeCodec';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LedgerStore, OpenResult } from './LedgerStore';
import {
  appendToPage,
  FIRST_PAGE,
  getPageGeneration,
  getPageKey,
  HEAD_KEY,
  parseHead,
  serializeChanges,
  serializeHead,
  serializePage,
  splitIntoPages,
  STORE_FORMAT_VERSION,
} from './pageFormat';
import { readLog, type LogPosition } from './readLog';

/** 1 MB as UTF-16, and at most 1.5 MB as UTF-8: Android cannot read a value above 2 MB. */
const MAX_COMMIT_LENGTH = 512 * 1024;

/** The settings are one more record. */
function countLiveChanges(ledger: Ledger): number {
  return countAllRecords(ledger) + 1;
}

/** An append-only log in pages. docs/storage.md gives the format and the reason for each rule. */
export class PagedLedgerStore implements LedgerStore {
  /** Null until `open` succeeds or a recovery replaces the data. */
  private position: LogPosition | null = null;
  /**
   * False in an empty store, under a head of format 1, and after a rejected write that the backend
   * may have kept in part.
   */
  private isHeadDurable = false;
  private hasCompactionFailed = false;

  constructor(private readonly storage: KeyValueStorage) {}

  async open(): Promise<OpenResult> {
    this.position = null;
    const reading = await readLog(this.storage).catch((error: unknown) => ({
      status: 'failed' as const,
      error,
    }));
    if (reading.status === 'failed') {
      return { status: reading.error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' };
    }

    this.position = reading.position;
    this.isHeadDurable =
      reading.status === 'opened' && reading.formatVersion === STORE_FORMAT_VERSION;
    await this.tryRemoveOtherGenerations(reading.position.generation);
    if (reading.status === 'empty') return { status: 'empty' };
    return { status: 'opened', ledger: reading.ledger };
  }

  async commit(changes: readonly LedgerChange[], nextLedger: Ledger): Promise<void> {
    if (this.position === null) throw new Error('commit requires a successful open');
    if (changes.length === 0) return;
    const content = serializeChanges(changes);
    if (content.length > MAX_COMMIT_LENGTH) return this.replaceAll(nextLedger);

    const { generation, lastPage, changeCount } = this.position;
    const page = appendToPage(lastPage, content);
    await this.ensureDurableHead(generation);
    await this.setItem(getPageKey(generation, page.index), serializePage(page));
    this.position = { generation, lastPage: page, changeCount: changeCount + changes.length };
  }

  async replaceAll(ledger: Ledger): Promise<void> {
    const position =
      this.position === null
        ? await this.writePages(await this.findUnusedGeneration(), ledger)
        : await this.writeNextGeneration(this.position.generation, ledger);
    // This write is the commit point.
    await this.setItem(HEAD_KEY, serializeHead(position.generation));
    this.position = position;
    this.isHeadDurable = true;
    await this.tryRemoveOtherGenerations(position.generation);
  }

  async compact(ledger: Ledger): Promise<void> {
    if (this.position === null || this.hasCompactionFailed) return;
    const liveCount = countLiveChanges(ledger);
    const obsoleteCount = this.position.changeCount - liveCount;
    if (obsoleteCount <= liveCount) return;
    await this.replaceAll(ledger).catch(() => {
      // The log is still whole. A full disk would fail again, so wait for the next start.
      this.hasCompactionFailed = true;
    });
  }

  private async writeNextGeneration(generation: number, ledger: Ledger): Promise<LogPosition> {
    await this.ensureDurableHead(generation);
    // Pages left by a failed attempt would otherwise become the tail of the new generation.
    await this.removeOtherGenerations(generation);
    try {
      return await this.writePages(generation + 1, ledger);
    } catch (error) {
      await this.tryRemoveOtherGenerations(generation);
      throw error;
    }
  }

  private async writePages(generation: number, ledger: Ledger): Promise<LogPosition> {
    let lastPage = FIRST_PAGE;
    for (const page of splitIntoPages(iterateRecordsAsChanges(ledger))) {
      await this.setItem(getPageKey(generation, page.index), serializePage(page));
      lastPage = page;
    }
    return { generation, lastPage, changeCount: countLiveChanges(ledger) };
  }

  private async findUnusedGeneration(): Promise<number> {
    const head = parseHead((await this.storage.getItem(HEAD_KEY)) ?? '');
    const generations = (await this.storage.getAllKeys()).map((key) => getPageGeneration(key) ?? 0);
    return Math.max(head?.generation ?? 0, ...generations) + 1;
  }

  /** On iOS this also flushes a manifest whose last write failed. */
  private async ensureDurableHead(generation: number): Promise<void> {
    if (this.isHeadDurable) return;
    await this.setItem(HEAD_KEY, serializeHead(generation));
    this.isHeadDurable = true;
  }

  private async removeOtherGenerations(generation: number): Promise<void> {
    const staleKeys = (await this.storage.getAllKeys()).filter(
      (key) => (getPageGeneration(key) ?? generation) !== generation,
    );
    if (staleKeys.length > 0) await this.trackRejection(this.storage.multiRemove(staleKeys));
  }

  /** Stale pages are never read, and the next open or replace-all removes them. */
  private tryRemoveOtherGenerations(generation: number): Promise<void> {
    return this.removeOtherGenerations(generation).catch(() => undefined);
  }

  private setItem(key: string, value: string): Promise<void> {
    return this.trackRejection(this.storage.setItem(key, value));
  }

  private trackRejection(write: Promise<void>): Promise<void> {
    return write.catch((error: unknown) => {
      this.isHeadDurable = false;
      throw error;
    });
  }
}
