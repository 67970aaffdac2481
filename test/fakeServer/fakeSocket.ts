import {decodeJwt} from 'jose';

/** A ServerSocket that receives the fake server's events in memory. */
export function openFakeSocket(
  database,
  {getToken, onConnectionChange, onEvent},
) {
  let isClosed = false;
  const socket = {
    deliverEvent: event => {
      const json = JSON.stringify(event);
      queueMicrotask(() => isClosed || onEvent(JSON.parse(json)));
    },
    dropConnection: () => {
      database.setSocketConnected(socket, false);
      queueMicrotask(() => isClosed || onConnectionChange());
    },
  };

  function connectSocket() {
    const session = database.sessions.get(decodeJwt(getToken()).sid);
    if (session && !isClosed && !database.sockets.has(socket)) {
      database.setSocketConnected(Object.assign(socket, session), true);
      onConnectionChange();
    }
  }

  queueMicrotask(connectSocket);
  return {
    isConnected: () => database.sockets.has(socket),
    resumeConnecting: () => queueMicrotask(connectSocket),
    closeSocket: () => {
      isClosed = true;
      database.setSocketConnected(socket, false);
    },
  };
}
