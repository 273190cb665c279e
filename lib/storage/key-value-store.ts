export type Pair = [key: string, value: string];

export interface KeyValueStore {
  /** Null for a key that was never set, and empty for a value that is lost for good. A failure may pass. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  /** All or nothing. A full disk is a UserError of kind `no-space`. */
  setMany(pairs: Pair[]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
