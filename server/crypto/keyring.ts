import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

export const KEY_LENGTH = 32;

const CIPHER = 'aes-256-gcm';
const KEY_ID_LENGTH = 4;
const IV_LENGTH = 12;
const HEADER_LENGTH = KEY_ID_LENGTH + IV_LENGTH;
const TAG_LENGTH = 16;

interface DerivedKey {
  /** A fingerprint that fits a PostgreSQL integer. */
  id: number;
  cipherKey: KeyObject;
  hashKey: KeyObject;
}

// Process-wide, because Drizzle passes no context to a column type's codec.
let keyring: DerivedKey[] = [];

function deriveKey(masterKey: Buffer): DerivedKey {
  const deriveBytes = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', masterKey, '', purpose, KEY_LENGTH));
  return {
    id: deriveBytes('id').readInt32BE(),
    cipherKey: createSecretKey(deriveBytes('cipher')),
    hashKey: createSecretKey(deriveBytes('hash')),
  };
}

/** The first of `masterKeys` encrypts; all of them decrypt. */
export function installKeyring(masterKeys: Buffer[]): void {
  keyring = masterKeys.map(deriveKey);
}

function getPrimaryKey(): DerivedKey {
  const [primaryKey] = keyring;
  if (!primaryKey) {
    throw new Error('installKeyring must be called with at least one key');
  }
  return primaryKey;
}

export function getPrimaryKeyId(): number {
  return getPrimaryKey().id;
}

export function hasKey(keyId: number): boolean {
  return keyring.some(key => key.id === keyId);
}

export function readKeyId(ciphertext: Buffer): number {
  return ciphertext.readInt32BE();
}

/** Returns the key id, the IV, the encrypted JSON of `value`, and the tag. */
export function encryptValue(value: unknown): Buffer {
  const {id, cipherKey} = getPrimaryKey();
  const header = randomBytes(HEADER_LENGTH);
  header.writeInt32BE(id);
  const iv = header.subarray(KEY_ID_LENGTH);
  const cipher = createCipheriv(CIPHER, cipherKey, iv);
  return Buffer.concat([
    header,
    cipher.update(JSON.stringify(value)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

export function decryptValue(ciphertext: Buffer): unknown {
  const keyId = readKeyId(ciphertext);
  const key = keyring.find(({id}) => id === keyId);
  if (!key) {
    throw new Error(`The keyring has no key with id ${keyId}`);
  }
  const iv = ciphertext.subarray(KEY_ID_LENGTH, HEADER_LENGTH);
  const decipher = createDecipheriv(CIPHER, key.cipherKey, iv);
  decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
  const json = decipher.update(ciphertext.subarray(HEADER_LENGTH, -TAG_LENGTH));
  // GCM has no final block: this call only verifies the tag.
  decipher.final();
  return JSON.parse(json.toString());
}

function hashWithKey({hashKey}: DerivedKey, text: string): string {
  return createHmac('sha256', hashKey).update(text).digest('hex');
}

export function hashWithPrimaryKey(text: string): string {
  return hashWithKey(getPrimaryKey(), text);
}

/** A stored hash can be under any key until re-encryption has finished. */
export function hashWithEveryKey(text: string): string[] {
  return keyring.map(key => hashWithKey(key, text));
}
