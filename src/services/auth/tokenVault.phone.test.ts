import { dropToken, keepToken, readToken } from './tokenVault';

const mockKeychain = new Map<string, { value: string | Error; keychainAccessible: string }>();

// The native module, under the library's own checks of keys and values.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setValueWithKeyAsync: async (value, key, options) => void mockKeychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => void mockKeychain.delete(key),
  async getValueWithKeyAsync(key) {
    const value = mockKeychain.get(key)?.value ?? null;
    if (value instanceof Error) throw value;
    return value;
  },
}));

const USER = '6f1d2c3a-0b4e-4c5d-8e9f-a0b1c2d3e4f5';

test('a token is kept in the keychain, for its own account and out of backups', async () => {
  await keepToken(USER, 'secret');
  expect([...mockKeychain.values()]).toEqual([{ value: 'secret', keychainAccessible: 'this device only' }]);
  expect([await readToken(USER), await readToken('another')]).toEqual(['secret', null]);
  await dropToken(USER);
  expect(mockKeychain.size).toBe(0);
});

test('a token that cannot be decrypted leaves the user signed out', async () => {
  await keepToken(USER, 'secret');
  for (const item of mockKeychain.values()) item.value = new Error('Could not decrypt');
  expect(await readToken(USER)).toBeNull();
});
