import type { FakeStorage } from '../fakes/FakeStorage';

export const KEY_VALUE_PREFIX = 'keyValueStore/';
export const TOKEN_PREFIX = 'tokenStore/';

/** Loads the localStorage items under `keyPrefix` into `storage`, and saves its later writes there. */
export function persistInLocalStorage(storage: FakeStorage, keyPrefix: string): void {
  for (const [key, value] of Object.entries<string>(localStorage)) {
    if (key.startsWith(keyPrefix)) {
      storage.entries.set(key.slice(keyPrefix.length), value);
    }
  }
  storage.onWrite = ({ key, value }) => {
    if (value === null) {
      localStorage.removeItem(keyPrefix + key);
    } else {
      localStorage.setItem(keyPrefix + key, value);
    }
  };
}
