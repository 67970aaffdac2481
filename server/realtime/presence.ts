import {and, count, eq, sql} from 'drizzle-orm';
import {SECOND_MS} from '../../domain/time';
import {getIds} from '../collections';
import type {ServerContext} from '../context';
import {LOCK_NAMESPACES} from '../db/advisoryLocks';
import {withConnection, type Connection} from '../db/pool';
import {presences, users} from '../db/schema';
import {isAnyOf} from '../db/statement';
import {createBatcher} from '../scheduling/batcher';
import {createJob, type Job} from '../scheduling/job';

const SWEEP_INTERVAL_MS = 3 * SECOND_MS;

type GuardianRows = {id: string}[];

const guardianIdColumn = {id: presences.guardianId};

/**
 * Makes this process's rows for `guardianIds` match its sockets; returns those
 * that changed.
 */
async function writePresences(
  {io, processId}: ServerContext,
  db: Connection,
  guardianIds: string[],
): Promise<GuardianRows> {
  const {rooms} = io.sockets.adapter;
  const connectedIds = guardianIds.filter(id => rooms.has(id));
  const disconnectedIds = guardianIds.filter(id => !rooms.has(id));
  const changedRows = await Promise.all([
    db
      .insert(presences)
      .select(
        sql`select id, ${processId} from ${users} where ${isAnyOf(users.id, connectedIds)}`,
      )
      .onConflictDoNothing()
      .returning(guardianIdColumn),
    db
      .delete(presences)
      .where(
        and(
          eq(presences.processId, processId),
          isAnyOf(presences.guardianId, disconnectedIds),
        ),
      )
      .returning(guardianIdColumn),
  ]);
  return changedRows.flat();
}

/** A process has ended if nothing holds its lock. */
function selectProcesses(
  db: Connection,
): Promise<{id: number; rowCount: number; hasEnded: boolean}[]> {
  return db
    .select({
      id: presences.processId,
      rowCount: count(),
      hasEnded: sql<boolean>`pg_try_advisory_xact_lock(${LOCK_NAMESPACES.process}, ${presences.processId})`,
    })
    .from(presences)
    .groupBy(presences.processId);
}

/**
 * Records which guardians have a socket. The job repairs the effects of
 * failures.
 */
export function trackPresence(context: ServerContext): Job {
  const {io, pools, processId, broadcaster, logger} = context;
  let hasFailedWrite = false;
  let lastWrite = Promise.resolve();

  async function publishWrite(
    writeRows: (db: Connection) => Promise<GuardianRows>,
  ): Promise<void> {
    const changedRows = await withConnection(pools.background, writeRows);
    await broadcaster.publishChanges(
      changedRows.map(({id}) => ({topic: 'guardian:reachability', id})),
    );
  }

  const enqueueWrite = createBatcher((guardianIds: string[]) =>
    publishWrite(db => writePresences(context, db, guardianIds)).catch(
      (error: unknown) => {
        hasFailedWrite = true;
        logger.error({error}, 'Presence write failed');
      },
    ),
  );

  function syncGuardian(guardianId: string): void {
    lastWrite = enqueueWrite(guardianId);
  }

  io.on('connection', socket => {
    const {role, userId} = socket.data;
    if (role === 'guardian') {
      syncGuardian(userId);
      socket.on('disconnect', () => syncGuardian(userId));
    }
  });

  /**
   * A peer deletes this process's rows if its listener connection is down for a
   * moment.
   */
  async function repairOwnRows(rowCount: number): Promise<void> {
    const callers = Array.from(io.sockets.sockets.values(), ({data}) => data);
    const connectedIds = new Set(
      callers.filter(({role}) => role === 'guardian').map(({userId}) => userId),
    );
    if (hasFailedWrite || rowCount !== connectedIds.size) {
      const ownRows = await withConnection(pools.background, db =>
        db
          .select(guardianIdColumn)
          .from(presences)
          .where(eq(presences.processId, processId)),
      );
      hasFailedWrite = false;
      new Set([...connectedIds, ...getIds(ownRows)]).forEach(syncGuardian);
    }
  }

  async function sweepPresences(): Promise<void> {
    const processes = await withConnection(pools.background, selectProcesses);
    for (const {id, hasEnded} of processes) {
      if (hasEnded && id !== processId) {
        await publishWrite(db =>
          db
            .delete(presences)
            .where(eq(presences.processId, id))
            .returning(guardianIdColumn),
        );
      }
    }
    await repairOwnRows(
      processes.find(({id}) => id === processId)?.rowCount ?? 0,
    );
    await lastWrite;
  }

  const job = createJob(context, {
    name: 'presenceSweep',
    intervalMs: SWEEP_INTERVAL_MS,
    runTask: sweepPresences,
  });
  return {...job, stopJob: () => job.stopJob().then(() => lastWrite)};
}
