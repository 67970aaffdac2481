import type {Socket} from 'node:net';
import express from 'express';
import type {Plugin, ProxyOptions} from 'vite';

const API_PATH_PATTERN = /^\/phones\/([^/]+)\/api/;

/**
 * Proxies `/phones/<phoneId>/api` to the server. While a phone is in airplane
 * mode, its HTTP requests and its socket are cut at the TCP level.
 */
export function createPhoneProxy(serverUrl: string): Plugin {
  const offlinePhoneIds = new Set<string>();
  const phoneIdsBySocket = new Map<Socket, string>();

  const proxyOptions: ProxyOptions = {
    target: serverUrl,
    ws: true,
    rewrite: url => url.replace(API_PATH_PATTERN, ''),
    bypass: ({url = '', socket, headers}) => {
      const phoneId = API_PATH_PATTERN.exec(url)?.[1] ?? '';
      if (offlinePhoneIds.has(phoneId)) {
        socket.destroy();
        return false;
      }
      if (headers.upgrade) {
        phoneIdsBySocket.set(socket, phoneId);
        socket.once('close', () => phoneIdsBySocket.delete(socket));
      }
      return undefined;
    },
  };

  const controlApp = express();
  controlApp
    .route('/phones/:phoneId/airplane-mode')
    .put(({params}, response) => {
      offlinePhoneIds.add(params.phoneId);
      for (const [socket, phoneId] of phoneIdsBySocket) {
        if (phoneId === params.phoneId) {
          socket.destroy();
        }
      }
      response.sendStatus(204);
    })
    .delete(({params}, response) => {
      offlinePhoneIds.delete(params.phoneId);
      response.sendStatus(204);
    });

  return {
    name: 'vestline-phone-proxy',
    config: () => ({
      server: {proxy: {[API_PATH_PATTERN.source]: proxyOptions}},
    }),
    configureServer: server => void server.middlewares.use(controlApp),
    configurePreviewServer: server => void server.middlewares.use(controlApp),
  };
}
