import { NewerFormatError } from './changeCodec';
import { getPageGeneration } from './pageFormat';

export const STORE_FORMAT_VERSION = 2;
export const HEAD_KEY = 'head';

export interface Head {
  readonly formatVersion: number;
  readonly generation: number;
  /** The number of pages that the generation began with. Fewer pages hold no whole ledger. */
  readonly basePageCount: number;
  /** Generations that failed to open, newest first. */
  readonly damagedGenerations: readonly number[];
}

export const FIRST_HEAD: Head = {
  formatVersion: STORE_FORMAT_VERSION,
  generation: 1,
  basePageCount: 0,
  damagedGenerations: [],
};

export function serializeHead(head: Head): string {
  return JSON.stringify({ ...head, formatVersion: STORE_FORMAT_VERSION });
}

function parseObject(text: string): Partial<Head> {
  try {
    return { ...(JSON.parse(text) as Partial<Head>) };
  } catch {
    return {};
  }
}

/** Returns null for text that is not a head. Throws `NewerFormatError` for a newer head. */
export function parseHead(text: string): Head | null {
  const stored = parseObject(text);
  const { formatVersion = 0, generation } = stored;
  if (formatVersion > STORE_FORMAT_VERSION) {
    throw new NewerFormatError(`formatVersion ${formatVersion} is above ${STORE_FORMAT_VERSION}`);
  }
  // Format 1 has only `formatVersion` and `generation`.
  return formatVersion >= 1 && Number.isInteger(generation) ? { ...FIRST_HEAD, ...stored } : null;
}

export function isStalePageKey(key: string, head: Head): boolean {
  const generation = getPageGeneration(key) ?? head.generation;
  return generation !== head.generation && !head.damagedGenerations.includes(generation);
}
