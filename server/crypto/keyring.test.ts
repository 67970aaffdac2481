import {
  decryptValue,
  encryptValue,
  hashWithEveryKey,
  hashWithPrimaryKey,
  installKeyring,
} from './keyring';

const [OLD_KEY, NEW_KEY] = [1, 2].map(fill => Buffer.alloc(32, fill));

beforeEach(() => installKeyring([OLD_KEY]));

test('encrypts the same value differently each time', () => {
  expect(encryptValue('Odette')).not.toEqual(encryptValue('Odette'));
});

test('refuses a ciphertext with any byte changed', () => {
  const ciphertext = encryptValue({lat: 48.85661});

  for (const index of ciphertext.keys()) {
    const changedCiphertext = Buffer.from(ciphertext);
    changedCiphertext[index] ^= 1;
    expect(() => decryptValue(changedCiphertext)).toThrow();
  }
});

test('reads values and hashes of an older key only while the keyring has it', () => {
  const ciphertext = encryptValue('李 Odette');
  const hash = hashWithPrimaryKey('odette@example.org');

  installKeyring([NEW_KEY, OLD_KEY]);
  expect(decryptValue(ciphertext)).toBe('李 Odette');
  expect(hashWithEveryKey('odette@example.org')).toEqual([
    expect.not.stringMatching(hash),
    hash,
  ]);

  installKeyring([NEW_KEY]);
  expect(() => decryptValue(ciphertext)).toThrow('no key');
});
