/**
 * Long pure work that pauses by yielding its progress, from 0 to 1.
 * The work between two yields must take a few milliseconds at most.
 */
export type SlicedTask<Result> = Generator<number, Result, undefined>;

/** Runs `task` without pausing. */
export function completeTask<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export function* splitIntoChunks<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let index = 0; index < items.length; index += size) {
    yield items.slice(index, index + size);
  }
}

const ITEMS_PER_STEP = 200;

/** For the last, short stage of a task: it reports a progress of 1. */
export function* forEachInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): SlicedTask<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield 1;
    visitItem(items[index] as Item, index);
  }
}
