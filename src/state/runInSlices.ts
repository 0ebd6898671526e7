import type { SlicedTask } from '../domain/SlicedTask';
import { SliceTimer } from '../storage/SliceTimer';

const SLICE_MILLISECONDS = 12;

export { yieldToEventLoop } from '../storage/SliceTimer';

/** Calls `visitItem` for each item, letting input and rendering run between slices of work. */
export async function forEachInSlices<Item, Result>(
  items: Iterator<Item, Result>,
  visitItem: (item: Item) => void,
): Promise<Result> {
  const timer = new SliceTimer(SLICE_MILLISECONDS);
  try {
    for (let step = items.next(); ; step = items.next()) {
      if (step.done) return step.value;
      visitItem(step.value);
      if (timer.isElapsed()) await timer.startNextSlice();
    }
  } finally {
    // Lets an abandoned generator close its file.
    items.return?.();
  }
}

export class TaskCancelledError extends Error {}

export interface SliceOptions {
  readonly onProgress?: (progress: number) => void;
  readonly signal?: { readonly aborted: boolean };
}

/** Rejects with `TaskCancelledError` once `signal` is aborted. */
export function runInSlices<Result>(
  task: SlicedTask<Result>,
  { onProgress, signal }: SliceOptions = {},
): Promise<Result> {
  return forEachInSlices(task, (progress) => {
    if (signal?.aborted) throw new TaskCancelledError(`Task cancelled at progress ${progress}`);
    onProgress?.(progress);
  });
}
