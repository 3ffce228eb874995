export const STORAGE_FAILURE_TOAST = 'Can’t save to this phone';

/** Carries no stored value, so that a token cannot reach a log through it. */
export class StorageError extends Error {
  constructor(
    operation: 'read' | 'write',
    readonly key: string,
  ) {
    super(`Storage ${operation} failed for key "${key}"`);
    this.name = 'StorageError';
  }
}

export class StorageReadError extends StorageError {
  constructor(
    key: string,
    readonly reason: 'unavailable' | 'corrupt' | 'newerVersion',
  ) {
    super('read', key);
  }
}

export async function runStorageWrite(key: string, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch {
    throw new StorageError('write', key);
  }
}
