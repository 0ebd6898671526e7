import type { LedgerChange } from '../domain/ledger/types';
import { encodeChange, type StoredChange } from './changeCodec';
import { padJson } from './KeyValueStorage';
import type { LedgerVersion } from './LedgerVersion';

/** A page is full once its stored content has reached this many characters. */
const FULL_PAGE_LENGTH = 32 * 1024;
const PAGE_KEY_PATTERN = /^page\/(\d+)\/\d+$/;

export interface Page {
  readonly index: number;
  /** The page's JSON array without its brackets, so that appending needs no parsing. */
  readonly content: string;
}

/** Precedes the changes of one commit, or the records that a generation begins with. */
type VersionMark = [tag: 'commit' | 'base', lineageId: string, revision: number];

type PageItem = StoredChange | VersionMark;

export const FIRST_PAGE: Page = { index: 0, content: '' };

export function getPageKey(generation: number, index: number): string {
  return `page/${generation}/${index}`;
}

/** Returns null when `key` is not a page key. */
export function getPageGeneration(key: string): number | null {
  const match = PAGE_KEY_PATTERN.exec(key);
  return match === null ? null : Number(match[1]);
}

/** Returns the indexes of the generation's pages among `keys`, in ascending order. */
export function listPageIndexes(keys: readonly string[], generation: number): number[] {
  return keys
    .filter((key) => getPageGeneration(key) === generation)
    .map((key) => Number(key.split('/')[2]))
    .sort((left, right) => left - right);
}

export function isVersionMark(item: PageItem): item is VersionMark {
  return Array.isArray(item) && (item[0] === 'commit' || item[0] === 'base');
}

export function readVersionMark(mark: VersionMark): LedgerVersion {
  return { lineageId: mark[1], revision: mark[2] };
}

function serializeItems(items: readonly PageItem[]): string {
  return JSON.stringify(items).slice(1, -1);
}

export function serializeCommit(
  changes: readonly LedgerChange[],
  { lineageId, revision }: LedgerVersion,
): string {
  return serializeItems([['commit', lineageId, revision], ...changes.map(encodeChange)]);
}

function isPageFull(page: Page): boolean {
  return page.content.length >= FULL_PAGE_LENGTH;
}

/**
 * Returns the page to write after the stored `lastPage`. Its index does not depend on `content`,
 * so a retry overwrites whatever a rejected write left behind.
 */
export function appendToPage(lastPage: Page, content: string): Page {
  if (isPageFull(lastPage)) return { index: lastPage.index + 1, content };
  const separator = lastPage.content === '' ? '' : ',';
  return { index: lastPage.index, content: lastPage.content + separator + content };
}

/** Lazy, so that a large ledger is serialized between writes and not all at once. */
export function* splitIntoPages(
  changes: Iterable<LedgerChange>,
  { lineageId, revision }: LedgerVersion,
): Generator<Page> {
  let index = 0;
  // Joining once copies less than appending each item to the page's text.
  let texts = [serializeItems([['base', lineageId, revision]])];
  let length = 0;
  for (const change of changes) {
    if (length >= FULL_PAGE_LENGTH) {
      yield { index: index++, content: texts.join(',') };
      texts = [];
      length = 0;
    }
    const text = JSON.stringify(encodeChange(change));
    texts.push(text);
    length += text.length;
  }
  yield { index, content: texts.join(',') };
}

export function serializePage(page: Page): string {
  return padJson(`[${page.content}]`);
}

export function getPageContent(pageText: string): string {
  return pageText.trim().slice(1, -1);
}

export function parsePage(pageText: string): PageItem[] {
  return JSON.parse(pageText) as PageItem[];
}
