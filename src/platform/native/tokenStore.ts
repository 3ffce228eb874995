import * as SecureStore from 'expo-secure-store';
import PQueue from 'p-queue';

import type { TokenStore } from '../storage';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Lists the token keys. The iOS keychain outlives an installation, and SecureStore cannot enumerate it. */
const INDEX_KEY = 'tokenIndex';
const INDEX_SEPARATOR = ',';

/** SecureStore accepts only `[\w.-]` in a key. Escaping `_` as well keeps distinct serials distinct. */
function getTokenKey(serial: string): string {
  return `token.${serial.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`)}`;
}

function getSerial(tokenKey: string): string {
  return tokenKey.replace('token.', '').replace(/_(\d+)_/g, (_, code) => String.fromCharCode(Number(code)));
}

async function readIndex(): Promise<string[]> {
  const index = await SecureStore.getItemAsync(INDEX_KEY, OPTIONS);
  return index ? index.split(INDEX_SEPARATOR) : [];
}

function writeIndex(keys: string[]): Promise<void> {
  if (keys.length === 0) {
    return SecureStore.deleteItemAsync(INDEX_KEY, OPTIONS);
  }
  return SecureStore.setItemAsync(INDEX_KEY, keys.join(INDEX_SEPARATOR), OPTIONS);
}

// A key enters the index before its token is written and leaves it after its token is deleted,
// so the index lists every token wherever the process is killed.

async function writeToken(key: string, token: string): Promise<void> {
  const keys = await readIndex();
  if (!keys.includes(key)) {
    await writeIndex([...keys, key]);
  }
  await SecureStore.setItemAsync(key, token, OPTIONS);
}

async function deleteTokens(keys: string[]): Promise<void> {
  for (const key of keys) {
    await SecureStore.deleteItemAsync(key, OPTIONS);
  }
  await writeIndex((await readIndex()).filter((key) => !keys.includes(key)));
}

async function deleteTokensExcept(keptSerials: string[]): Promise<string[]> {
  const keys = (await readIndex()).filter((key) => !keptSerials.includes(getSerial(key)));
  if (keys.length > 0) {
    await deleteTokens(keys);
  }
  return keys.map(getSerial);
}

export function createTokenStore(): TokenStore {
  // Concurrent read-modify-write cycles of the index would lose keys.
  const queue = new PQueue({ concurrency: 1 });
  return {
    getToken: (serial) => queue.add(() => SecureStore.getItemAsync(getTokenKey(serial), OPTIONS)),
    setToken: (serial, token) => queue.add(() => writeToken(getTokenKey(serial), token)),
    deleteToken: (serial) => queue.add(() => deleteTokens([getTokenKey(serial)])),
    deleteTokensExcept: (keptSerials) => queue.add(() => deleteTokensExcept(keptSerials)),
  };
}
