import { LedgerBuilder } from '../domain/ledger/applyChanges';
import { EMPTY_LEDGER } from '../domain/ledger/ledger';
import type { Ledger } from '../domain/ledger/types';
import { splitIntoChunks } from '../domain/SlicedTask';
import { createChangeDecoder } from './changeCodec';
import { FIRST_HEAD, HEAD_KEY, isStalePageKey, parseHead, type Head } from './head';
import type { KeyValueStorage } from './KeyValueStorage';
import { INITIAL_VERSION, type LedgerVersion } from './LedgerVersion';
import {
  FIRST_PAGE,
  getPageContent,
  getPageGeneration,
  getPageKey,
  isVersionMark,
  listPageIndexes,
  parsePage,
  readVersionMark,
  type Page,
} from './pageFormat';
import { SliceTimer } from './SliceTimer';

/** Longer than other slices, because only the stored overview is on screen. */
const SLICE_MILLISECONDS = 20;
/** About 1 MB. The thread blocks while the native module's reply is converted. */
const PAGES_PER_READ = 32;

export interface LogPosition {
  readonly head: Head;
  readonly lastPage: Page;
  readonly changeCount: number;
  readonly version: LedgerVersion;
}

export interface LogReading {
  /** Null in an empty store. */
  readonly ledger: Ledger | null;
  readonly position: LogPosition;
  /** True when an interrupted replace-all has left pages behind. */
  readonly hasStalePages: boolean;
}

const EMPTY_LOG: LogReading = {
  ledger: null,
  hasStalePages: false,
  position: { head: FIRST_HEAD, lastPage: FIRST_PAGE, changeCount: 0, version: INITIAL_VERSION },
};

async function readPages(storage: KeyValueStorage, keys: readonly string[]): Promise<string[]> {
  const textsByKey = new Map(await storage.multiGet(keys));
  return keys.map((key) => {
    const text = textsByKey.get(key);
    if (!text) throw new RangeError(`Page ${key} is missing`);
    return text;
  });
}

async function replayPages(
  storage: KeyValueStorage,
  head: Head,
  pageCount: number,
): Promise<Pick<LogReading, 'ledger' | 'position'>> {
  const keys = Array.from({ length: pageCount }, (_, index) => getPageKey(head.generation, index));
  const builder = new LedgerBuilder(EMPTY_LEDGER);
  const decodeChange = createChangeDecoder();
  const timer = new SliceTimer(SLICE_MILLISECONDS);
  let { version, changeCount } = EMPTY_LOG.position;
  let lastPageText = '';

  function applyPage(pageText: string): void {
    parsePage(pageText).forEach((item) => {
      if (isVersionMark(item)) {
        version = readVersionMark(item);
      } else {
        builder.applyChange(decodeChange(item));
        changeCount++;
      }
    });
    lastPageText = pageText;
  }

  for (const batchKeys of splitIntoChunks(keys, PAGES_PER_READ)) {
    for (const pageText of await readPages(storage, batchKeys)) {
      if (timer.isElapsed()) await timer.startNextSlice();
      applyPage(pageText);
    }
  }
  const lastPage = { index: pageCount - 1, content: getPageContent(lastPageText) };
  return { ledger: builder.buildLedger(), position: { head, lastPage, changeCount, version } };
}

/** Reads the current generation without writing. Throws when any part of it is damaged or newer. */
export async function readLog(storage: KeyValueStorage): Promise<LogReading> {
  const headText = await storage.getItem(HEAD_KEY);
  const keys = await storage.getAllKeys();
  if (headText === null) {
    if (keys.every((key) => getPageGeneration(key) === null)) return EMPTY_LOG;
    throw new Error(`Pages exist without the key ${HEAD_KEY}`);
  }

  const head = parseHead(headText);
  if (head === null) throw new SyntaxError(`Head ${headText} is not valid`);
  const pageCount = listPageIndexes(keys, head.generation).length;
  // An interrupted first write leaves the first head without pages.
  if (pageCount === 0 && head.generation === FIRST_HEAD.generation) return EMPTY_LOG;
  if (pageCount === 0 || pageCount < head.basePageCount) {
    throw new RangeError(`Generation ${head.generation} has only ${pageCount} pages`);
  }
  const hasStalePages = keys.some((key) => isStalePageKey(key, head));
  return { ...(await replayPages(storage, head, pageCount)), hasStalePages };
}

/** Reads two pages at most. Null in an empty store, in a log cut short and in one of format 1. */
export async function readLogVersion(storage: KeyValueStorage): Promise<LedgerVersion | null> {
  const head = parseHead((await storage.getItem(HEAD_KEY)) ?? '');
  if (head === null) return null;
  const pageCount = listPageIndexes(await storage.getAllKeys(), head.generation).length;
  if (pageCount === 0 || pageCount < head.basePageCount) return null;
  // A commit shares its page with its mark. Without a commit, the only mark is on the first page.
  for (const index of [pageCount - 1, 0]) {
    const [pageText = ''] = await readPages(storage, [getPageKey(head.generation, index)]);
    const mark = parsePage(pageText).filter(isVersionMark).at(-1);
    if (mark !== undefined) return readVersionMark(mark);
  }
  return null;
}
