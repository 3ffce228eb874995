interface StorageWrite {
  key: string;
  /** `null` for a deletion. */
  value: string | null;
}

/** The in-memory storage behind `FakeKeyValueStore` and `FakeTokenStore`. */
export abstract class FakeStorage {
  /** Changing this map directly bypasses `writeLog` and `writeError`. */
  readonly entries = new Map<string, string>();
  /** Successful writes and deletions, oldest first. */
  readonly writeLog: StorageWrite[] = [];
  /** When set, reads reject with this error. */
  readError: Error | null = null;
  /** When set, writes and deletions reject with this error. */
  writeError: Error | null = null;
  /** Called after each successful write or deletion. */
  onWrite: ((write: StorageWrite) => void) | null = null;

  protected readEntry(key: string): string | null {
    if (this.readError) {
      throw this.readError;
    }
    return this.entries.get(key) ?? null;
  }

  protected writeEntry(key: string, value: string | null): void {
    if (this.writeError) {
      throw this.writeError;
    }
    if (value === null) {
      this.entries.delete(key);
    } else {
      this.entries.set(key, value);
    }
    this.writeLog.push({ key, value });
    this.onWrite?.({ key, value });
  }
}
