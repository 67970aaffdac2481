import {sql} from 'drizzle-orm';
import {MINUTE_MS, toIsoTime} from '../../domain/time';
import type {Resources} from '../context';
import {withConnection} from '../db/pool';
import {sessions} from '../db/schema';
import {assertSession} from '../db/transaction';
import {ApiError} from '../http/apiError';
import type {ApiContext} from '../http/route';
import {createJob, type Job} from '../scheduling/job';

export function authenticateSockets(context: ApiContext): void {
  context.io.use((socket, next) => {
    const joinRooms = async (): Promise<void> => {
      const caller = await context.tokens.verifyToken(
        socket.handshake.auth.token,
      );
      await assertSession({context, caller});
      socket.data = caller;
      await socket.join([caller.userId, caller.sessionId]);
    };
    joinRooms().then(
      () => next(),
      (error: unknown) => {
        if (error instanceof ApiError) {
          next(new Error(error.code));
        } else {
          context.logger.error({error}, 'Socket authentication failed');
          // A client reconnects after a closed transport, but not after a
          // refusal.
          socket.conn.close();
        }
      },
    );
  });
}

/**
 * Disconnects the sockets of sessions that expired, or whose revocation this
 * process missed.
 */
export function createSessionCheck(resources: Resources): Job {
  const {io, pools, clock} = resources;
  return createJob(resources, {
    name: 'sessionCheck',
    intervalMs: MINUTE_MS,
    runTask: async () => {
      const sessionIds = Array.from(
        io.sockets.sockets.values(),
        ({data}) => data.sessionId,
      );
      const {rows} = await withConnection(pools.background, db =>
        db.execute<{id: string}>(sql`
          select unnest(${sql.param(sessionIds)}::uuid[]) as id
          except
          select id from ${sessions} where ${sessions.expiresAt} > ${toIsoTime(clock.getTime())}`),
      );
      rows.forEach(({id}) => io.in(id).disconnectSockets(true));
    },
  });
}
