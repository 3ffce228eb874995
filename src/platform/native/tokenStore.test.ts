import fc from 'fast-check';

import storageV1 from '../../../test/fixtures/storageV1.json';
import { createTokenStore } from './tokenStore';

const mockKeychain = {
  entries: new Map<string, { value: string; accessibility: number }>(),
  remainingWriteCount: Infinity,
  countWrite() {
    if (this.remainingWriteCount-- <= 0) {
      throw new Error('The process was killed');
    }
  },
};

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async (key: string) => mockKeychain.entries.get(key)?.value ?? null,
  async setValueWithKeyAsync(value: string, key: string, options: { keychainAccessible: number }) {
    mockKeychain.countWrite();
    mockKeychain.entries.set(key, { value, accessibility: options.keychainAccessible });
  },
  async deleteValueWithKeyAsync(key: string) {
    mockKeychain.countWrite();
    mockKeychain.entries.delete(key);
  },
}));

const serialsArbitrary = fc.uniqueArray(
  fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('a:b', 'a_58_b', 'a_b', 'a,b')),
  { minLength: 2, maxLength: 4 },
);

beforeEach(() => {
  mockKeychain.entries.clear();
  mockKeychain.remainingWriteCount = Infinity;
});

it('keeps a separate token for any two serials', async () => {
  await fc.assert(
    fc.asyncProperty(serialsArbitrary, async (serials) => {
      const store = createTokenStore();

      await Promise.all(serials.map((serial) => store.setToken(serial, `token of ${serial}`)));

      expect(await Promise.all(serials.map(store.getToken))).toEqual(
        serials.map((serial) => `token of ${serial}`),
      );
    }),
  );
});

it('keeps the tokens of the given serials and reports the others as deleted', async () => {
  await fc.assert(
    fc.asyncProperty(serialsArbitrary, async ([keptSerial, ...otherSerials]) => {
      mockKeychain.entries.clear();
      const store = createTokenStore();
      await Promise.all([keptSerial!, ...otherSerials].map((serial) => store.setToken(serial, 'token')));

      const deletedSerials = await store.deleteTokensExcept([keptSerial!]);

      expect(deletedSerials).toEqual(otherSerials);
      expect(await store.getToken(keptSerial!)).toBe('token');
    }),
  );
});

it('deletes only the token of the given serial', async () => {
  const store = createTokenStore();
  await store.setToken('GC:A1', 'first');
  await store.setToken('GC:B2', 'second');

  await store.deleteToken('GC:A1');

  expect([await store.getToken('GC:A1'), await store.getToken('GC:B2')]).toEqual([null, 'second']);
});

it('reads the keychain entries of storage format 1 after the launch purge', async () => {
  for (const [key, value] of Object.entries(storageV1.keychain)) {
    mockKeychain.entries.set(key, { value, accessibility: 6 });
  }
  const serials = Object.keys(storageV1.tokens);
  const store = createTokenStore();

  await store.deleteTokensExcept(serials);

  expect(await Promise.all(serials.map(store.getToken))).toEqual(Object.values(storageV1.tokens));
});

it('restricts every entry to this device while it is unlocked', async () => {
  await createTokenStore().setToken('GC:A1', 'token');

  expect([...mockKeychain.entries.values()].map((entry) => entry.accessibility)).toEqual([6, 6]);
});

it('purges tokens that an earlier installation wrote concurrently', async () => {
  const earlierStore = createTokenStore();
  await Promise.all(['GC:A1', 'GC,B2', 'GC C3'].map((serial) => earlierStore.setToken(serial, 'token')));

  await createTokenStore().deleteTokensExcept([]);

  expect(mockKeychain.entries.size).toBe(0);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'purges every token after a kill that follows write %i',
  async (writeCount) => {
    const killedStore = createTokenStore();
    mockKeychain.remainingWriteCount = writeCount;
    await Promise.allSettled([
      killedStore.setToken('GC:A1', 'first'),
      killedStore.setToken('GC:B2', 'second'),
      killedStore.deleteToken('GC:A1'),
      killedStore.deleteTokensExcept([]),
    ]);
    mockKeychain.remainingWriteCount = Infinity;

    await createTokenStore().deleteTokensExcept([]);

    expect(mockKeychain.entries.size).toBe(0);
  },
);

it('rejects when the keychain refuses a write', async () => {
  mockKeychain.remainingWriteCount = 0;

  await expect(createTokenStore().setToken('GC:A1', 'token')).rejects.toThrow();
});
