import {and, eq, type SQL} from 'drizzle-orm';
import {hashWithEveryKey} from '../crypto/keyring';
import type {Connection} from '../db/pool';
import {credentials} from '../db/schema';
import {isAnyOf} from '../db/statement';

type Credential = typeof credentials.$inferSelect;

export async function findCredential(
  db: Connection,
  email: string,
): Promise<Credential | undefined> {
  const [credential] = await db
    .select()
    .from(credentials)
    .where(isAnyOf(credentials.emailHash, hashWithEveryKey(email)));
  return credential;
}

/**
 * Matches no row if the password changed while `credential` was being verified.
 */
export function matchCredential({
  userId,
  passwordHash,
}: Credential): SQL | undefined {
  return and(
    eq(credentials.userId, userId),
    eq(credentials.passwordHash, passwordHash),
  );
}
