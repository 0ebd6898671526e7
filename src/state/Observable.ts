/** Has the `subscribe` that React's `useSyncExternalStore` expects. */
export class Observable {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
