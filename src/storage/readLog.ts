import { LedgerBuilder } from '../domain/ledger/applyChanges';
import { EMPTY_LEDGER } from '../domain/ledger/ledger';
import type { Ledger } from '../domain/ledger/types';
import { createChangeDecoder, NewerFormatError } from './changeCodec';
import type { KeyValueStorage } from './KeyValueStorage';
import {
  FIRST_PAGE,
  getPageContent,
  getPageGeneration,
  getPageKey,
  HEAD_KEY,
  parseHead,
  parsePage,
  STORE_FORMAT_VERSION,
  type Page,
} from './pageFormat';

const FIRST_GENERATION = 1;

export interface LogPosition {
  readonly generation: number;
  readonly lastPage: Page;
  readonly changeCount: number;
}

export type LogReading =
  | {
      readonly status: 'opened';
      readonly ledger: Ledger;
      readonly position: LogPosition;
      readonly formatVersion: number;
    }
  | { readonly status: 'empty'; readonly position: LogPosition };

const EMPTY_LOG: LogReading = {
  status: 'empty',
  position: { generation: FIRST_GENERATION, lastPage: FIRST_PAGE, changeCount: 0 },
};

async function readPages(
  storage: KeyValueStorage,
  generation: number,
  pageCount: number,
): Promise<string[]> {
  const keys = Array.from({ length: pageCount }, (_, index) => getPageKey(generation, index));
  const textsByKey = new Map(await storage.multiGet(keys));
  return keys.map((key) => {
    const text = textsByKey.get(key);
    if (!text) throw new RangeError(`Page ${key} is missing from ${pageCount} pages`);
    return text;
  });
}

/** Reads the current generation without writing. Throws when any part of it is damaged or newer. */
export async function readLog(storage: KeyValueStorage): Promise<LogReading> {
  const headText = await storage.getItem(HEAD_KEY);
  const pageGenerations = (await storage.getAllKeys()).map(getPageGeneration);
  if (headText === null) {
    if (pageGenerations.every((generation) => generation === null)) return EMPTY_LOG;
    throw new Error(`Pages exist without the key ${HEAD_KEY}`);
  }

  const head = parseHead(headText);
  if (head === null) throw new SyntaxError(`Head ${headText} is not valid`);
  if (head.formatVersion > STORE_FORMAT_VERSION) {
    throw new NewerFormatError(
      `formatVersion ${head.formatVersion} is above ${STORE_FORMAT_VERSION}`,
    );
  }

  const { generation } = head;
  const pageCount = pageGenerations.filter((candidate) => candidate === generation).length;
  if (pageCount === 0) {
    // Only an interrupted first write leaves a head without pages.
    if (generation === FIRST_GENERATION) return EMPTY_LOG;
    throw new RangeError(`Generation ${generation} has no pages`);
  }

  const pageTexts = await readPages(storage, generation, pageCount);
  const builder = new LedgerBuilder(EMPTY_LEDGER);
  const decodeChange = createChangeDecoder();
  let changeCount = 0;
  for (const pageText of pageTexts) {
    const changes = parsePage(pageText);
    changes.forEach((change) => builder.applyChange(decodeChange(change)));
    changeCount += changes.length;
  }
  const lastIndex = pageCount - 1;
  const lastPage = { index: lastIndex, content: getPageContent(pageTexts[lastIndex] as string) };
  return {
    status: 'opened',
    ledger: builder.buildLedger(),
    formatVersion: head.formatVersion,
    position: { generation, lastPage, changeCount },
  };
}
