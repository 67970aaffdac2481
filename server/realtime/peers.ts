import {sql} from 'drizzle-orm';
import pg from 'pg';
import {SECOND_MS} from '../../domain/time';
import {splitIntoChunks} from '../collections';
import type {Resources, ServerContext} from '../context';
import {getPrimaryKeyId} from '../crypto/keyring';
import {LOCK_NAMESPACES} from '../db/advisoryLocks';
import {createClientConfig, withConnection} from '../db/pool';
import {defineStatement, type Placeholders} from '../db/statement';
import {createJob, type Job} from '../scheduling/job';
import type {Change} from './changes';

const NOTIFY_CHANNEL = 'vestline_changes';
/** A payload holds under 8000 bytes, and a change takes under 200. */
const MAX_CHANGES_PER_PAYLOAD = 39;

interface PeerPayload {
  processId: number;
  changes: Change[];
}

const notifyPayloads = defineStatement(
  'notify_payloads',
  (db, {payloads}: Placeholders<{payloads: string[]}>) =>
    db
      .select({result: sql`pg_notify(${NOTIFY_CHANNEL}, payload)`})
      .from(sql`unnest(${payloads}::text[]) as payload`),
);

/**
 * Sends `changes` to the other server processes, which emit to their own
 * sockets.
 */
export async function notifyPeers(
  {pools, processId}: Resources,
  changes: Change[],
): Promise<void> {
  const payloads = splitIntoChunks(changes, MAX_CHANGES_PER_PAYLOAD).map(
    chunk => JSON.stringify({processId, changes: chunk} satisfies PeerPayload),
  );
  await withConnection(pools.realtime, db => notifyPayloads(db, {payloads}));
}

function receivePayload(
  context: ServerContext,
  {payload = ''}: pg.Notification,
): void {
  try {
    const {processId, changes} = JSON.parse(payload) as PeerPayload;
    if (processId !== context.processId) {
      changes.forEach(change => void context.broadcaster.emitChange(change));
    }
  } catch (error) {
    // Any login of the database can notify the channel.
    context.logger.warn({error}, 'Malformed peer payload ignored');
  }
}

/**
 * PostgreSQL releases the locks when the connection ends, which is how peers
 * detect a crash.
 */
async function startListening(
  client: pg.Client,
  processId: number,
): Promise<void> {
  await client.connect();
  await client.query(`listen ${NOTIFY_CHANNEL}`);
  await client.query(
    'select pg_advisory_lock_shared($1, $2), pg_advisory_lock_shared($3, $4)',
    [
      LOCK_NAMESPACES.process,
      processId,
      LOCK_NAMESPACES.encryptionKey,
      getPrimaryKeyId(),
    ],
  );
}

/** Keeps one connection listening to the other processes. */
export function createPeerListener(
  context: ServerContext,
  onReconnect: () => Promise<void>,
): Job {
  let client: pg.Client | undefined;
  let hasListened = false;

  async function disconnectClient(): Promise<void> {
    await client?.end();
    client = undefined;
  }

  async function ensureConnection(): Promise<void> {
    // The query also detects a connection that was lost without an error.
    await client?.query('select').catch(disconnectClient);
    if (client) {
      return;
    }
    client = new pg.Client(createClientConfig(context.databaseUrl))
      .on('notification', notification => receivePayload(context, notification))
      .on('error', () => void job.triggerRun());
    try {
      await startListening(client, context.processId);
    } catch (error) {
      await disconnectClient();
      throw error;
    }
    if (hasListened) {
      await onReconnect();
    }
    hasListened = true;
  }

  const job = createJob(context, {
    name: 'peerListener',
    intervalMs: SECOND_MS,
    runTask: ensureConnection,
  });
  return {...job, stopJob: () => job.stopJob().then(disconnectClient)};
}
