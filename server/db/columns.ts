import {
  customType,
  type ConvertCustomConfig,
  type PgCustomColumnBuilder,
} from 'drizzle-orm/pg-core';
import {toIsoTime, type IsoTime} from '../../domain/time';
import {decryptValue, encryptValue} from '../crypto/keyring';

export const createTimeColumn = customType<{data: IsoTime; driverData: string}>(
  {
    dataType: () => 'timestamp with time zone',
    fromDriver: text => toIsoTime(Date.parse(text)),
  },
);

/**
 * Only `createEncryptedColumn` uses this SQL type, which is how re-encryption
 * finds its columns.
 */
export const ENCRYPTED_SQL_TYPE = 'bytea';

interface EncryptedColumnTypes<Value> {
  data: Value;
  driverData: Buffer;
}

/** A column that holds any JSON value, encrypted with the keyring. */
export function createEncryptedColumn<Value = string>(): PgCustomColumnBuilder<
  ConvertCustomConfig<'', EncryptedColumnTypes<NoInfer<Value>>>
> {
  return customType<EncryptedColumnTypes<Value>>({
    dataType: () => ENCRYPTED_SQL_TYPE,
    toDriver: encryptValue,
    fromDriver: ciphertext => decryptValue(ciphertext) as Value,
  })();
}
