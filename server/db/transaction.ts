import {and, eq, gt, sql} from 'drizzle-orm';
import {toIsoTime, type IsoTime} from '../../domain/time';
import type {Caller} from '../auth/tokens';
import type {ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import type {Change} from '../realtime/changes';
import {RESTRICTED_ROLE, USER_ID_SETTING} from './policies';
import {
  withConnection,
  withTransaction,
  type Connection,
  type PoolName,
} from './pool';
import {sessions} from './schema';
import {defineStatement, type Placeholders} from './statement';

type CommitCallback = () => Promise<void> | void;

export interface Transaction {
  db: Connection;
  context: ServerContext;
  /** The time at which the transaction was requested. */
  now: IsoTime;
  nowMs: number;
  /** Announces `change` to the sockets concerned, after the commit. */
  publishChange: (change: Change) => void;
  onCommit: (callback: CommitCallback) => void;
  /**
   * Bypasses row-level security, so the caller's access must already be
   * checked.
   */
  withOwnerRights: <Result>(
    runQueries: (tx: Transaction) => Promise<Result>,
  ) => Promise<Result>;
}

/** A transaction in which row-level security applies to `caller`. */
export interface UserTransaction extends Transaction {
  caller: Caller;
}

interface CallerContext {
  context: ServerContext;
  caller: Caller;
}

/** Runs a transaction as the owner of the tables, whom no policy restricts. */
export async function runAsOwner<Result>(
  context: ServerContext,
  runQueries: (tx: Transaction) => Promise<Result>,
  poolName: PoolName = 'requests',
): Promise<Result> {
  const nowMs = context.clock.getTime();
  const changes: Change[] = [];
  const commitCallbacks: CommitCallback[] = [];
  const result = await withTransaction(context.pools[poolName], async db => {
    const tx: Transaction = {
      db,
      context,
      now: toIsoTime(nowMs),
      nowMs,
      publishChange: change => changes.push(change),
      onCommit: callback => commitCallbacks.push(callback),
      withOwnerRights: runNested => runNested(tx),
    };
    return runQueries(tx);
  });
  await Promise.all([
    ...commitCallbacks.map(async callback => callback()),
    context.broadcaster.publishChanges(changes),
  ]);
  return result;
}

const setSessionUser = defineStatement(
  'set_session_user',
  (db, {sessionId, now}: Placeholders<{sessionId: string; now: IsoTime}>) =>
    db
      .select({
        role: sql`set_config('role', ${RESTRICTED_ROLE}, true)`,
        userId: sql`set_config(${USER_ID_SETTING}, ${sessions.userId}::text, true)`,
      })
      .from(sessions)
      .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, now))),
);

/**
 * Switches to the restricted role and the caller's user id until the current
 * transaction ends. Throws `unauthenticated` if the login session has ended.
 */
async function enterSession(
  db: Connection,
  {context, caller}: CallerContext,
): Promise<void> {
  const [session] = await setSessionUser(db, {
    sessionId: caller.sessionId,
    now: toIsoTime(context.clock.getTime()),
  });
  if (!session) {
    throw new ApiError('unauthenticated', 'The login session has ended');
  }
}

async function suspendRestrictedRole<Result>(
  tx: Transaction,
  runQueries: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const [, result] = await Promise.all([
    tx.db.execute('set local role none').execute(),
    runQueries(tx),
  ]);
  await tx.db.execute(`set local role ${RESTRICTED_ROLE}`);
  return result;
}

/**
 * Checks the login session of `caller`, then runs a transaction as that user.
 */
export function runAsUser<Result>(
  {context, caller}: CallerContext,
  runQueries: (tx: UserTransaction) => Promise<Result>,
  poolName?: PoolName,
): Promise<Result> {
  const runRestricted = async (tx: Transaction): Promise<Result> => {
    await enterSession(tx.db, {context, caller});
    return runQueries({
      ...tx,
      caller,
      withOwnerRights: runNested => suspendRestrictedRole(tx, runNested),
    });
  };
  return runAsOwner(context, runRestricted, poolName);
}

/** Throws `unauthenticated` unless the login session of `caller` is valid. */
export function assertSession({context, caller}: CallerContext): Promise<void> {
  return withConnection(context.pools.requests, db =>
    enterSession(db, {context, caller}),
  );
}
