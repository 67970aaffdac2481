import {and, eq, gt, sql} from 'drizzle-orm';
import {toIsoTime, type IsoTime} from '../../domain/time';
import type {Caller} from '../auth/tokens';
import type {ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import type {Change} from '../realtime/changes';
import {RESTRICTED_ROLE, USER_ID_SETTING} from './policies';
import {withTransaction, type Connection, type Pools} from './pool';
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
  publish: (change: Change) => void;
  onCommit: (callback: CommitCallback) => void;
  /**
   * Bypasses row-level security, so the caller's access must already be
   * checked.
   */
  withOwnerRights: <Result>(
    run: (tx: Transaction) => Promise<Result>,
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
  run: (tx: Transaction) => Promise<Result>,
  poolName: keyof Pools = 'requests',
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
      publish: change => changes.push(change),
      onCommit: callback => commitCallbacks.push(callback),
      withOwnerRights: runNested => runNested(tx),
    };
    return run(tx);
  });
  await Promise.all([
    ...commitCallbacks.map(async callback => callback()),
    context.broadcaster.publishChanges(changes),
  ]);
  return result;
}

/**
 * Switches to the restricted role and sets the user id, if the session is
 * valid.
 */
const enterSession = defineStatement(
  'enter_session',
  (db, {sessionId, now}: Placeholders<{sessionId: string; now: IsoTime}>) =>
    db
      .select({
        role: sql`set_config('role', ${RESTRICTED_ROLE}, true)`,
        userId: sql`set_config(${USER_ID_SETTING}, ${sessions.userId}::text, true)`,
      })
      .from(sessions)
      .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, now))),
);

async function suspendRestrictedRole<Result>(
  tx: Transaction,
  run: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const [, result] = await Promise.all([
    tx.db.execute('set local role none').execute(),
    run(tx),
  ]);
  await tx.db.execute(`set local role ${RESTRICTED_ROLE}`);
  return result;
}

/**
 * Checks the login session of `caller`, then runs a transaction as that user.
 */
export function runAsUser<Result>(
  {context, caller}: CallerContext,
  run: (tx: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return runAsOwner(context, async tx => {
    const [session] = await enterSession(tx.db, {
      sessionId: caller.sessionId,
      now: tx.now,
    });
    if (!session) {
      throw new ApiError('unauthenticated', 'The login session has ended');
    }
    return run({
      ...tx,
      caller,
      withOwnerRights: runNested => suspendRestrictedRole(tx, runNested),
    });
  });
}

/** Throws `unauthenticated` unless the login session of `caller` is valid. */
export function assertSession(callerContext: CallerContext): Promise<void> {
  return runAsUser(callerContext, () => Promise.resolve());
}
