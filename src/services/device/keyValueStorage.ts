export interface KeyValueStorage {
  /** Resolves to null for a missing `key`. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** A missing `key` is not an error. */
  removeItem(key: string): Promise<void>;
}
