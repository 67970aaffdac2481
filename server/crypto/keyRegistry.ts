import type {Connection} from '../db/pool';
import {encryptionKeys} from '../db/schema';
import {OperatorError} from '../operator/operatorError';
import {getPrimaryKeyId, hasKey} from './keyring';

/**
 * Checks that the keyring can decrypt the database, and records its primary
 * key.
 */
export async function registerKeyring(db: Connection): Promise<void> {
  const keysInUse = await db.select().from(encryptionKeys);
  if (!keysInUse.every(({id}) => hasKey(id))) {
    throw new OperatorError(
      'DATA_ENCRYPTION_KEYS lacks a key that this database is encrypted with. ' +
        'Add that key. An old key can be removed only after "npm run admin -- reencrypt".',
    );
  }
  await db
    .insert(encryptionKeys)
    .values({id: getPrimaryKeyId()})
    .onConflictDoNothing();
}
