/** Runs asynchronous tasks one at a time, in order. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
