import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import {text as readText} from 'node:stream/consumers';
import {io} from 'socket.io-client';
import {waitUntil} from '../waitUntil';

/** Returns an address in a /64 of its own, inside the documentation prefix. */
function generateAddress() {
  const generateGroup = () => randomInt(0x10000).toString(16);
  return `2001:db8:${generateGroup()}:${generateGroup()}::1`;
}

/**
 * Connects a socket that records every event. Rejects if the handshake is
 * refused.
 */
async function connectTestSocket(server, options) {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ca: server.certificate,
    ...options,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  const listPayloads = eventName =>
    events.filter(({name}) => name === eventName).map(({payload}) => payload);

  return {
    socket,
    events,
    listPayloads,
    /**
     * Returns the first payload of `eventName`, past or future, that `isMatch`
     * accepts.
     */
    waitForEvent: (eventName, isMatch = _payload => true) =>
      waitUntil(() => {
        const payload = listPayloads(eventName).find(isMatch);
        if (!payload) {
          throw new Error(
            `No matching ${eventName} among ${JSON.stringify(events)}`,
          );
        }
        return payload;
      }),
  };
}

/**
 * A client of `server.url`. It sends a proxy's headers, with an address of its
 * own.
 */
export function createApiClient(
  server,
  {token = undefined, address = generateAddress()} = {},
) {
  const proxyHeaders = {
    'X-Forwarded-For': address,
    'X-Forwarded-Proto': 'https',
  };

  /**
   * Returns `{status, headers, body}` for any status. A Buffer `body` is sent
   * as it is.
   */
  async function sendRequest(method, path, body = undefined, headers = {}) {
    const payload = Buffer.isBuffer(body) ? body : (JSON.stringify(body) ?? '');
    const request = (server.certificate ? https : http).request(
      server.url + path,
      {
        method,
        ca: server.certificate,
        // A kept-alive connection would fail after the server restarts.
        agent: false,
        headers: {
          ...proxyHeaders,
          ...(token && {Authorization: `Bearer ${token}`}),
          ...(payload.length > 0 && {
            'Content-Type': 'application/json',
            'Content-Length': Buffer.byteLength(payload),
          }),
          ...headers,
        },
      },
    );
    const [response] = await once(request.end(payload), 'response');
    const responseText = await readText(response);
    return {
      status: response.statusCode,
      headers: response.headers,
      body: responseText ? JSON.parse(responseText) : undefined,
    };
  }

  /**
   * The method returns the response's body, and throws unless the status is
   * 2xx.
   */
  const createMethod =
    method =>
    async (path, body = undefined) => {
      const response = await sendRequest(method, path, body);
      if (response.status >= 300) {
        throw new Error(
          `${method} ${path} returned ${response.status} ${JSON.stringify(response.body)}`,
        );
      }
      return response.body;
    };

  return {
    token,
    sendRequest,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    connectSocket: (options = {}) =>
      connectTestSocket(server, {
        auth: {token},
        extraHeaders: proxyHeaders,
        ...options,
      }),
  };
}
