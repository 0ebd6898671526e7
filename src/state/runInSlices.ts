import type { SlicedTask } from '../domain/SlicedTask';

const SLICE_MILLISECONDS = 12;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `visit` for each item, letting input and rendering run between slices of work. */
export async function forEachInSlices<Item, Result>(
  items: Iterator<Item, Result>,
  visit: (item: Item) => void,
): Promise<Result> {
  let sliceStart = Date.now();
  try {
    for (let step = items.next(); ; step = items.next()) {
      if (step.done) return step.value;
      visit(step.value);
      if (Date.now() - sliceStart >= SLICE_MILLISECONDS) {
        await yieldToEventLoop();
        sliceStart = Date.now();
      }
    }
  } finally {
    // Lets an abandoned generator close its file.
    items.return?.();
  }
}

export class TaskCancelledError extends Error {}

interface SliceOptions {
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
