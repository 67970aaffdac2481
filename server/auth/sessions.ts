import {randomUUID} from 'node:crypto';
import {and, eq, ne, type SQL} from 'drizzle-orm';
import type {PushTokenInput} from '../../domain/schemas/account';
import {toIsoTime} from '../../domain/time';
import type {AuthResult} from '../../domain/user';
import {getUser} from '../account/service';
import {sessions} from '../db/schema';
import type {Transaction, UserTransaction} from '../db/transaction';
import {SESSION_DURATION_MS, type TokenCodec} from './tokens';

export async function openSession(
  tx: Transaction,
  tokens: TokenCodec,
  userId: string,
): Promise<AuthResult> {
  const sessionId = randomUUID();
  await tx.db.insert(sessions).values({
    id: sessionId,
    userId,
    createdAt: tx.now,
    expiresAt: toIsoTime(tx.nowMs + SESSION_DURATION_MS),
  });
  const user = await getUser(tx, userId);
  return {
    token: await tokens.signToken({userId, sessionId, role: user.role}),
    user,
  };
}

/**
 * Earlier tokens name the same session, so each stays valid until its own
 * expiry.
 */
export async function renewSession(
  {db, nowMs, caller}: UserTransaction,
  tokens: TokenCodec,
): Promise<{token: string}> {
  await db
    .update(sessions)
    .set({expiresAt: toIsoTime(nowMs + SESSION_DURATION_MS)})
    .where(eq(sessions.id, caller.sessionId));
  return {token: await tokens.signToken(caller)};
}

export async function savePushToken(
  {db, caller}: UserTransaction,
  pushToken: PushTokenInput,
): Promise<void> {
  await db
    .update(sessions)
    .set({pushToken})
    .where(eq(sessions.id, caller.sessionId));
}

/** Ends the matching sessions, with their sockets and push tokens. */
async function revokeSessions(
  tx: Transaction,
  condition: SQL | undefined,
): Promise<void> {
  const revokedSessions = await tx.db
    .delete(sessions)
    .where(condition)
    .returning({id: sessions.id});
  revokedSessions.forEach(({id}) =>
    tx.publishChange({topic: 'session:revoked', id}),
  );
}

export function revokeOwnSession(tx: UserTransaction): Promise<void> {
  return revokeSessions(tx, eq(sessions.id, tx.caller.sessionId));
}

export function revokeUserSessions(
  tx: Transaction,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  return revokeSessions(
    tx,
    and(
      eq(sessions.userId, userId),
      keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
    ),
  );
}
