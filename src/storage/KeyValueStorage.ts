/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** iOS keeps a value of this length in its own file, which it replaces atomically. */
const MINIMUM_VALUE_LENGTH = 1025;

export function padJson(json: string): string {
  return json.padEnd(MINIMUM_VALUE_LENGTH);
}
