import {Server, type DefaultEventsMap} from 'socket.io';
import type {Caller} from '../auth/tokens';
import type {SocketMessage} from './changes';

/** Each socket is in two rooms, named by its user id and its session id. */
export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  Caller
>;

/** A client sends nothing but its token. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

export function createSocketServer(): SocketServer {
  return new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
}

export function emitMessages(
  io: SocketServer,
  messages: SocketMessage[],
): void {
  for (const {event, userIds, payload} of messages) {
    // Socket.IO reads an empty list of rooms as every socket.
    if (userIds.length > 0) {
      io.to(userIds).emit(event, payload);
    }
  }
}
