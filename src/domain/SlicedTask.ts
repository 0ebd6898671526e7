/**
 * Long pure work that pauses by yielding its progress, from 0 to 1.
 * The work between two yields must take a few milliseconds at most.
 */
export type SlicedTask<Result> = Generator<number, Result, undefined>;

export function* splitIntoChunks<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let index = 0; index < items.length; index += size) {
    yield items.slice(index, index + size);
  }
}
