import { iterateRecordsAsChanges } from '../domain/ledger/ledger';
import { countAllRecords } from '../domain/ledger/statistics';
import type { Ledger, LedgerChange } from '../domain/ledger/types';
import { NewerFormatError } from './changeCodec';
import { createDamagedLog, scanForDamage } from './damagedLogs';
import {
  FIRST_HEAD,
  HEAD_KEY,
  isStalePageKey,
  serializeHead,
  STORE_FORMAT_VERSION,
  type Head,
} from './head';
import type { KeyValueStorage } from './KeyValueStorage';
import type { DamagedLog, LedgerStore, OpenResult } from './LedgerStore';
import type { LedgerVersion, VersionedLedger } from './LedgerVersion';
import {
  appendToPage,
  FIRST_PAGE,
  getPageGeneration,
  getPageKey,
  serializeCommit,
  serializePage,
  splitIntoPages,
} from './pageFormat';
import { readLog, readLogVersion, type LogPosition } from './readLog';
import { retryRead } from './retryRead';
import { SliceTimer } from './SliceTimer';

/** 1 MB as UTF-16, and at most 1.5 MB as UTF-8: Android cannot read a value above 2 MB. */
const MAX_COMMIT_LENGTH = 512 * 1024;
const SLICE_MILLISECONDS = 12;

/** The settings are one more record. */
function countLiveChanges(ledger: Ledger): number {
  return countAllRecords(ledger) + 1;
}

/** An append-only log in pages. docs/storage.md gives the format and the reason for each rule. */
export class PagedLedgerStore implements LedgerStore {
  /** Null until `openLog` succeeds or a recovery replaces the data. */
  private position: LogPosition | null = null;
  /**
   * False in an empty store, under a head of format 1, and after a rejected write that the backend
   * may have kept in part.
   */
  private isHeadDurable = false;
  private isNewerFormat = false;
  private hasStalePages = false;
  private hasCompactionFailed = false;
  /** The log's change count up to which no compaction can be due. */
  private uncountedUntil = 0;
  private openCount = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async openLog(): Promise<OpenResult> {
    const openCount = ++this.openCount;
    this.position = null;
    const reading = await retryRead(() => readLog(this.storage)).catch((error: unknown) => ({
      error,
    }));
    // A read that hung and ends after its retry must not move the position back.
    if (openCount !== this.openCount) return { status: 'unreadable' };
    this.isNewerFormat = 'error' in reading && reading.error instanceof NewerFormatError;
    if ('error' in reading) return { status: this.isNewerFormat ? 'newerFormat' : 'unreadable' };

    const { ledger, position } = reading;
    this.position = position;
    this.uncountedUntil = 0;
    this.hasStalePages = reading.hasStalePages;
    this.isHeadDurable = ledger !== null && position.head.formatVersion === STORE_FORMAT_VERSION;
    if (ledger === null) return { status: 'empty' };
    return { status: 'opened', ledger, version: position.version };
  }

  readVersion(): Promise<LedgerVersion | null> {
    return readLogVersion(this.storage);
  }

  async commit(
    changes: readonly LedgerChange[],
    nextLedger: Ledger,
    version: LedgerVersion,
  ): Promise<void> {
    const { head, lastPage, changeCount } = this.requirePosition();
    if (changes.length === 0) return;
    const content = serializeCommit(changes, version);
    if (content.length > MAX_COMMIT_LENGTH) return this.replaceAll(nextLedger, version);

    const page = appendToPage(lastPage, content);
    await this.ensureDurableHead(head);
    await this.setItem(getPageKey(head.generation, page.index), serializePage(page));
    this.position = { head, lastPage: page, changeCount: changeCount + changes.length, version };
  }

  async replaceAll(ledger: Ledger, version: LedgerVersion): Promise<void> {
    if (this.isNewerFormat) throw new NewerFormatError('replaceAll would overwrite a newer format');
    const position = await this.writePages(await this.prepareNextHead(), { ledger, version });
    try {
      // This write is the commit point.
      await this.setItem(HEAD_KEY, serializeHead(position.head));
    } catch (error) {
      // A rejected write can have reached the disk, while the owner is told that nothing changed.
      if (this.position) await this.ensureDurableHead(this.position.head).catch(() => undefined);
      throw error;
    }
    this.position = position;
    this.uncountedUntil = 0;
    this.isHeadDurable = true;
    // Stale pages are never read, and a later compaction removes them.
    await this.removeStalePages(position.head).catch(() => undefined);
  }

  async compactLog(ledger: Ledger): Promise<void> {
    if (this.position === null || this.hasCompactionFailed) return;
    const { head, changeCount, version } = this.position;
    try {
      if (this.isCompactionDue(ledger, changeCount)) await this.replaceAll(ledger, version);
      else if (this.hasStalePages) await this.removeStalePages(head);
    } catch {
      // The log is still whole. A full disk would fail again, so wait for the next start.
      this.hasCompactionFailed = true;
    }
  }

  async listDamagedLogs(): Promise<DamagedLog[]> {
    const { damagedGenerations } = this.position?.head ?? (await scanForDamage(this.storage));
    return damagedGenerations.map((generation) => createDamagedLog(this.storage, generation));
  }

  async removeOtherLogs(): Promise<void> {
    const position = this.requirePosition();
    const head = { ...position.head, damagedGenerations: [] };
    this.position = { ...position, head };
    this.isHeadDurable = false;
    await this.removeStalePages(head);
  }

  /** Due once obsolete changes outnumber live records. Counting those visits every group. */
  private isCompactionDue(ledger: Ledger, changeCount: number): boolean {
    if (changeCount <= this.uncountedUntil) return false;
    const margin = 2 * countLiveChanges(ledger) - changeCount;
    // A change lowers the margin by at most 3, which a deletion does.
    this.uncountedUntil = margin < 0 ? 0 : changeCount + margin / 3;
    return margin < 0;
  }

  private requirePosition(): LogPosition {
    if (this.position === null) throw new Error('This write requires a successful open');
    return this.position;
  }

  private async prepareNextHead(): Promise<Head> {
    if (this.position === null) {
      const { unusedGeneration, damagedGenerations } = await scanForDamage(this.storage);
      return { ...FIRST_HEAD, generation: unusedGeneration, damagedGenerations };
    }
    const { head } = this.position;
    // Pages left by a failed attempt would otherwise become the tail of the new generation.
    await this.removeStalePages(head);
    return { ...head, generation: head.generation + 1 };
  }

  private async writePages(head: Head, { ledger, version }: VersionedLedger): Promise<LogPosition> {
    const timer = new SliceTimer(SLICE_MILLISECONDS);
    let lastPage = FIRST_PAGE;
    try {
      for (lastPage of splitIntoPages(iterateRecordsAsChanges(ledger), version)) {
        await this.setItem(getPageKey(head.generation, lastPage.index), serializePage(lastPage));
        if (timer.isElapsed()) await timer.startNextSlice();
      }
    } catch (error) {
      // On a full disk, these pages would leave no room for a commit.
      await this.removeKeys((key) => getPageGeneration(key) === head.generation).catch(
        () => undefined,
      );
      throw error;
    }
    const basePageCount = lastPage.index + 1;
    const changeCount = countLiveChanges(ledger);
    return { head: { ...head, basePageCount }, lastPage, changeCount, version };
  }

  /** On iOS this also flushes a manifest whose last write failed. */
  private async ensureDurableHead(head: Head): Promise<void> {
    if (this.isHeadDurable) return;
    await this.setItem(HEAD_KEY, serializeHead(head));
    this.isHeadDurable = true;
  }

  private async removeStalePages(head: Head): Promise<void> {
    await this.ensureDurableHead(head);
    await this.removeKeys((key) => isStalePageKey(key, head));
    this.hasStalePages = false;
  }

  private async removeKeys(isRemoved: (key: string) => boolean): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter(isRemoved);
    if (keys.length > 0) await this.trackRejection(this.storage.multiRemove(keys));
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
