import type { LedgerChange } from '../domain/ledger/types';
import { encodeChange, type StoredChange } from './changeCodec';

export const STORE_FORMAT_VERSION = 2;
export const HEAD_KEY = 'head';

/** A page is full once its stored content has reached this many characters. */
const FULL_PAGE_LENGTH = 32 * 1024;
/** iOS keeps a value of this length in its own file, which it replaces atomically. */
const MINIMUM_PAGE_LENGTH = 1025;
const PAGE_KEY_PATTERN = /^page\/(\d+)\/\d+$/;

export interface Head {
  readonly formatVersion: number;
  readonly generation: number;
}

export interface Page {
  readonly index: number;
  /** The page's JSON array without its brackets, so that appending needs no parsing. */
  readonly content: string;
}

export const FIRST_PAGE: Page = { index: 0, content: '' };

export function serializeHead(generation: number): string {
  return JSON.stringify({ formatVersion: STORE_FORMAT_VERSION, generation } satisfies Head);
}

/** Returns null for text that is not a head. */
export function parseHead(text: string): Head | null {
  try {
    const head = JSON.parse(text) as Head;
    const isNewerFormat = head.formatVersion > STORE_FORMAT_VERSION;
    const isKnownFormat = head.formatVersion >= 1 && Number.isInteger(head.generation);
    return isNewerFormat || isKnownFormat ? head : null;
  } catch {
    return null;
  }
}

export function getPageKey(generation: number, index: number): string {
  return `page/${generation}/${index}`;
}

/** Returns null when `key` is not a page key. */
export function getPageGeneration(key: string): number | null {
  const match = PAGE_KEY_PATTERN.exec(key);
  return match === null ? null : Number(match[1]);
}

export function serializeChanges(changes: readonly LedgerChange[]): string {
  return JSON.stringify(changes.map(encodeChange)).slice(1, -1);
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
export function* splitIntoPages(changes: Iterable<LedgerChange>): Generator<Page> {
  let page = FIRST_PAGE;
  for (const change of changes) {
    if (isPageFull(page)) yield page;
    page = appendToPage(page, serializeChanges([change]));
  }
  yield page;
}

export function serializePage(page: Page): string {
  return `[${page.content}]`.padEnd(MINIMUM_PAGE_LENGTH);
}

export function getPageContent(pageText: string): string {
  return pageText.trim().slice(1, -1);
}

export function parsePage(pageText: string): StoredChange[] {
  return JSON.parse(pageText) as StoredChange[];
}
