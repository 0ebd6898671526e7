const DEBOUNCE_MILLISECONDS = 300;

/** Has the `subscribe` that React's `useSyncExternalStore` expects. */
export class Observable {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Calls `listener` once after a burst of changes, and so after their result has been painted. */
  readonly subscribeDebounced = (listener: () => void): (() => void) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = this.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(listener, DEBOUNCE_MILLISECONDS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };

  protected notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
