import {
  createNativeModule,
  loadReactNative,
} from '../../../test/support/nativeModules';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

let keychain, secureStorage;

beforeEach(() => {
  keychain = createNativeModule([
    'getGenericPasswordForOptions',
    'setGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
  ]);
  loadReactNative('ios', {RNKeychainManager: keychain});
  ({secureStorage} = jest.requireActual('./storage'));
});

test('stores each key in its own entry, readable on a locked phone', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue({service: 'token'});
  await secureStorage.setItem('token', 'secret');
  expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'token',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'token',
    'secret',
  );
  await secureStorage.removeItem('token');
  expect(keychain.resetGenericPasswordForOptions.mock.lastCall[0].service).toBe(
    'token',
  );
});

test('rejects a write that the keychain reports as failed', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(secureStorage.setItem('token', 'secret')).rejects.toThrow(
    'key token',
  );
});

test('distinguishes a missing entry from a read error', async () => {
  keychain.getGenericPasswordForOptions
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('Keystore unavailable'))
    .mockResolvedValueOnce({password: 'secret'});
  expect(await secureStorage.getItem('token')).toBeNull();
  await expect(secureStorage.getItem('token')).rejects.toThrow(
    'Keystore unavailable',
  );
  expect(await secureStorage.getItem('token')).toBe('secret');
});
