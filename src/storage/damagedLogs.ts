import { LedgerBuilder } from '../domain/ledger/applyChanges';
import { EMPTY_LEDGER } from '../domain/ledger/ledger';
import type { LedgerChange } from '../domain/ledger/types';
import { createChangeDecoder } from './changeCodec';
import { HEAD_KEY, parseHead } from './head';
import type { KeyValueStorage } from './KeyValueStorage';
import type { DamagedLog } from './LedgerStore';
import { isSameVersion, type LedgerVersion } from './LedgerVersion';
import {
  getPageGeneration,
  getPageKey,
  isVersionMark,
  listPageIndexes,
  parsePage,
  readVersionMark,
} from './pageFormat';
import { retryRead } from './retryRead';
import { SliceTimer } from './SliceTimer';

const SLICE_MILLISECONDS = 25;

/** One commit, or, without a version, the other changes of a page. A commit never spans pages. */
interface Segment {
  readonly commitVersion: LedgerVersion | null;
  readonly changes: LedgerChange[];
}

async function forEachReadableSegment(
  storage: KeyValueStorage,
  generation: number,
  visitSegment: (segment: Segment) => void,
): Promise<void> {
  const decodeChange = createChangeDecoder();

  async function readSegments(key: string): Promise<Segment[]> {
    const segments: Segment[] = [{ commitVersion: null, changes: [] }];
    for (const item of parsePage((await retryRead(() => storage.getItem(key))) ?? '')) {
      if (!isVersionMark(item)) segments.at(-1)?.changes.push(decodeChange(item));
      else if (item[0] === 'commit')
        segments.push({ commitVersion: readVersionMark(item), changes: [] });
    }
    return segments;
  }

  const timer = new SliceTimer(SLICE_MILLISECONDS);
  for (const index of listPageIndexes(await retryRead(() => storage.getAllKeys()), generation)) {
    if (timer.isElapsed()) await timer.startNextSlice();
    (await readSegments(getPageKey(generation, index)).catch(() => [])).forEach(visitSegment);
  }
}

export function createDamagedLog(storage: KeyValueStorage, generation: number): DamagedLog {
  return {
    async readRemains() {
      const builder = new LedgerBuilder(EMPTY_LEDGER);
      await forEachReadableSegment(storage, generation, ({ changes }) =>
        changes.forEach((change) => builder.applyChange(change)),
      );
      return builder.buildLedger();
    },

    async replayCommits({ ledger, version }) {
      const builder = new LedgerBuilder(ledger);
      await forEachReadableSegment(storage, generation, ({ commitVersion, changes }) => {
        const nextVersion = { ...version, revision: version.revision + 1 };
        if (commitVersion === null || !isSameVersion(commitVersion, nextVersion)) return;
        changes.forEach((change) => builder.applyChange(change));
        version = nextVersion;
      });
      return { ledger: builder.buildLedger(), version };
    },
  };
}

interface DamageScan {
  /** Newest first. */
  readonly damagedGenerations: readonly number[];
  readonly unusedGeneration: number;
}

/** For a store that failed to open. Throws `NewerFormatError` when its head turns out to be newer. */
export async function scanForDamage(storage: KeyValueStorage): Promise<DamageScan> {
  const head = parseHead((await retryRead(() => storage.getItem(HEAD_KEY))) ?? '');
  const keys = await retryRead(() => storage.getAllKeys());
  const generations = [...new Set(keys.map(getPageGeneration))]
    .filter((generation) => generation !== null)
    .sort((left, right) => right - left);
  return {
    // Without a head that names one of them, any generation can be the one that was in use.
    damagedGenerations:
      head !== null && generations.includes(head.generation)
        ? [head.generation, ...head.damagedGenerations]
        : generations,
    unusedGeneration: Math.max(head?.generation ?? 0, ...generations) + 1,
  };
}
