import type {SocketEventName, SocketPayloads} from '../../domain/socketEvents';
import type {Resources} from '../context';
import type {Connection} from '../db/pool';

/**
 * A topic whose messages are built from the rows as they are after the commit.
 */
export type LoadedTopic =
  | Exclude<SocketEventName, 'link:removed' | 'sync:required'>
  | 'guardian:reachability';

/**
 * What a transaction publishes and server processes exchange. It holds ids
 * only.
 */
export type Change =
  | {topic: LoadedTopic; id: string}
  | {topic: 'session:revoked'; id: string}
  | {topic: 'sync:required'}
  | {topic: 'link:removed'; id: string; userId: string; wearerId: string};

export type SocketMessage = {
  [Name in SocketEventName]: {
    event: Name;
    userIds: string[];
    payload: SocketPayloads[Name];
  };
}[SocketEventName];

/**
 * Runs with the owner's rights, and addresses each message to the users who may
 * read it.
 */
export type MessageLoader = (
  db: Connection,
  ids: string[],
  resources: Resources,
) => Promise<SocketMessage[]>;
