import {ERROR_STATUSES} from '../../../domain/api';

export const createErrorResponse = code => ({
  status: ERROR_STATUSES[code],
  data: {error: {code, message: code}},
});

/** Wraps a Network, fake or real, so that a test can break one phone's traffic. */
export function createFaultyNetwork(network) {
  const sockets = new Set();
  const requests = [];
  let isHttpDown = false;
  let isSocketDown = false;
  let areEventsDropped = false;
  let interceptor;

  function setSocketDown(isDown) {
    isSocketDown = isDown;
    for (const socket of sockets) {
      const wasConnected = socket.connection?.isConnected();
      if (!isDown) {
        socket.connection ??= network.openSocket(socket.options);
        continue;
      }
      socket.connection?.closeSocket();
      socket.connection = undefined;
      if (wasConnected) {
        socket.options.onConnectionChange();
      }
    }
  }

  return {
    /** The axios config of each request that left the phone. */
    requests,
    isSocketConnected: () =>
      [...sockets].some(({connection}) => connection?.isConnected()),
    /** The socket stays connected, as it does when the server fails to emit. */
    dropSocketEvents: () => {
      areEventsDropped = true;
    },
    emitSocketEvent: event =>
      sockets.forEach(({options}) => options.onEvent(event)),
    setSocketDown,
    setHttpDown: isDown => {
      isHttpDown = isDown;
    },
    setOffline: isOffline => {
      isHttpDown = isOffline;
      setSocketDown(isOffline);
    },
    /** `handler(config, forwardRequest)` returns the response. Omit it to stop. */
    interceptRequests: handler => {
      interceptor = handler;
    },
    httpClient: {
      request: async config => {
        if (isHttpDown) {
          throw new Error('getaddrinfo ENOTFOUND');
        }
        requests.push(config);
        const forwardRequest = () => network.httpClient.request(config);
        return interceptor
          ? interceptor(config, forwardRequest)
          : forwardRequest();
      },
    },
    openSocket: ({onEvent, ...otherOptions}) => {
      const options = {
        ...otherOptions,
        onEvent: event => areEventsDropped || onEvent(event),
      };
      const socket = {
        options,
        connection: isSocketDown ? undefined : network.openSocket(options),
      };
      sockets.add(socket);
      return {
        isConnected: () => socket.connection?.isConnected() ?? false,
        resumeConnecting: () => socket.connection?.resumeConnecting(),
        closeSocket: () => {
          sockets.delete(socket);
          socket.connection?.closeSocket();
        },
      };
    },
  };
}
