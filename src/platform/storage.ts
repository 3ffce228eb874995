/** Ordinary, unencrypted storage. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Secure storage for session tokens, keyed by controller serial. */
export interface TokenStore {
  getToken(serial: string): Promise<string | null>;
  setToken(serial: string, token: string): Promise<void>;
  deleteToken(serial: string): Promise<void>;
  /** Includes tokens that an earlier installation left in the keychain. Resolves with the deleted serials. */
  deleteTokensExcept(keptSerials: string[]): Promise<string[]>;
}
