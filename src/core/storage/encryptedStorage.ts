import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce, randomBytes} from '@noble/ciphers/utils.js';
import {base64, utf8} from '@scure/base';
import type {Platform} from '../../platform';
import type {KeyValueStorage} from '../../platform/storage';

/** Prefix of every key. A change to any stored shape needs a migration. */
const FORMAT_VERSION = 'v1';
const ENCRYPTION_KEY_NAME = 'storageKey';
const ENCRYPTION_KEY_LENGTH = 32;

const createCipher = managedNonce(xchacha20poly1305);

export async function loadEncryptionKey(
  secureStorage: KeyValueStorage,
): Promise<Uint8Array> {
  const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (storedKey !== null) {
    return base64.decode(storedKey);
  }
  const generatedKey = randomBytes(ENCRYPTION_KEY_LENGTH);
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, base64.encode(generatedKey));
  return generatedKey;
}

export function createEncryptedStorage(
  {plainStorage, logError}: Pick<Platform, 'plainStorage' | 'logError'>,
  encryptionKey: Promise<Uint8Array>,
): KeyValueStorage {
  const toStorageKey = (key: string): string => `${FORMAT_VERSION}:${key}`;

  async function getItem(key: string): Promise<string | null> {
    const cipher = createCipher(await encryptionKey);
    const ciphertext = await plainStorage.getItem(toStorageKey(key));
    if (ciphertext === null) {
      return null;
    }
    try {
      return utf8.encode(cipher.decrypt(base64.decode(ciphertext)));
    } catch (error) {
      // A retry cannot succeed: keep a copy, and let the app write again.
      logError('stored value failed authentication and was quarantined', error);
      await plainStorage.setItem(toStorageKey(`quarantine:${key}`), ciphertext);
      return null;
    }
  }

  return {
    getItem,
    setItem: async (key, value) => {
      const ciphertext = createCipher(await encryptionKey).encrypt(
        utf8.decode(value),
      );
      await plainStorage.setItem(toStorageKey(key), base64.encode(ciphertext));
    },
    removeItem: key => plainStorage.removeItem(toStorageKey(key)),
  };
}
