/** A map whose entries are still there after the page reloads. */
export class LocalStorageMap extends Map<string, string> {
  constructor(private readonly keyPrefix: string) {
    super();
    for (const [key, value] of Object.entries<string>(localStorage)) {
      if (key.startsWith(keyPrefix)) super.set(key.slice(keyPrefix.length), value);
    }
  }

  override set(key: string, value: string): this {
    localStorage.setItem(this.keyPrefix + key, value);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    localStorage.removeItem(this.keyPrefix + key);
    return super.delete(key);
  }
}
