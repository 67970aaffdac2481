import {randomInt} from 'node:crypto';
import type {Logger} from 'pino';
import type {Clock} from '../domain/clock';
import {registerKeyring} from './crypto/keyRegistry';
import {installKeyring} from './crypto/keyring';
import {createPools, withDedicatedConnection, type Pools} from './db/pool';
import type {Channels} from './notifications/channel';
import {createOutboxWorkers} from './notifications/outboxWorker';
import {createBroadcaster, type Broadcaster} from './realtime/broadcaster';
import {createSocketServer, type SocketServer} from './realtime/socketServer';
import type {Job} from './scheduling/job';

export interface ContextOptions {
  /** The address of a migrated database. */
  databaseUrl: string;
  /** The first key encrypts; all of them decrypt. */
  encryptionKeys: Buffer[];
  clock: Clock;
  logger: Logger;
  channels: Channels;
}

export interface Resources extends Omit<ContextOptions, 'encryptionKeys'> {
  /** Identifies this server process among those that share the database. */
  processId: number;
  pools: Pools;
  io: SocketServer;
}

/** What a transaction needs, in the server and in the admin command. */
export interface ServerContext extends Resources {
  broadcaster: Broadcaster;
  outboxWorkers: Job[];
}

export async function createServerContext({
  encryptionKeys,
  ...options
}: ContextOptions): Promise<ServerContext> {
  installKeyring(encryptionKeys);
  await withDedicatedConnection(options.databaseUrl, registerKeyring);
  const resources: Resources = {
    ...options,
    processId: randomInt(2 ** 31),
    pools: createPools(options.databaseUrl, options.logger),
    io: createSocketServer(),
  };
  return {
    ...resources,
    broadcaster: createBroadcaster(resources),
    outboxWorkers: createOutboxWorkers(resources),
  };
}
