import type * as yup from 'yup';

import type { KeyValueStore } from '../../platform/storage';
import { runStorageWrite, StorageReadError } from './storageError';

const STORAGE_FORMAT_VERSION = 1;

/** Resolves with null for an absent key. Rejects with a `StorageReadError` for an unreadable or invalid item. */
export async function readVersionedItem<Data>(
  storage: KeyValueStore,
  key: string,
  schema: yup.Schema<Data>,
): Promise<Data | null> {
  const text = await storage.getItem(key).catch(() => {
    throw new StorageReadError(key, 'unavailable');
  });
  if (text === null) {
    return null;
  }

  let isNewerVersion = false;
  try {
    const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
    if (version === STORAGE_FORMAT_VERSION && data !== undefined) {
      return schema.validateSync(data, { strict: true });
    }
    isNewerVersion = typeof version === 'number' && version > STORAGE_FORMAT_VERSION;
  } catch {
    // Reported below, without the library's message, which quotes the stored value.
  }
  throw new StorageReadError(key, isNewerVersion ? 'newerVersion' : 'corrupt');
}

export function writeVersionedItem(storage: KeyValueStore, key: string, data: unknown): Promise<void> {
  return runStorageWrite(key, () =>
    storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data })),
  );
}
