import axios from 'axios';
import {decodeJwt} from 'jose';
import {ERROR_STATUSES} from '../../domain/api';
import {accountRoutes, publicRoutes} from './accountRoutes';
import {alertRoutes} from './alertRoutes';
import {FakeDatabase, throwApiError} from './database';
import {openFakeSocket} from './fakeSocket';
import {linkRoutes} from './linkRoutes';
import {uploadRoutes} from './uploadRoutes';

const ID_PATTERN = /[0-9a-f-]{36}/;

/** Each key is the method, the path and, if only one may call it, the role. */
const privateRoutes = {
  ...accountRoutes,
  ...alertRoutes,
  ...linkRoutes,
  ...uploadRoutes,
};

function routeRequest(database, {method, url, data, params, headers}) {
  const routeKey = `${method.toUpperCase()} ${url.replace(ID_PATTERN, ':id')}`;
  const request = {
    database,
    id: ID_PATTERN.exec(url)?.[0],
    body: data && JSON.parse(data),
    query: Object.fromEntries(
      Object.entries(params ?? {}).filter(([, value]) => value),
    ),
  };
  if (publicRoutes[routeKey]) {
    return publicRoutes[routeKey](request);
  }
  const token = headers.Authorization?.replace('Bearer ', '');
  const {userId, sessionId} =
    database.sessions.get(token && decodeJwt(token).sid) ??
    throwApiError('unauthenticated');
  const user = database.users.get(userId).profile;
  const isKnownRoute = Object.keys(privateRoutes).some(key =>
    key.startsWith(`${routeKey} `),
  );
  const handleRequest =
    privateRoutes[routeKey] ??
    privateRoutes[`${routeKey} ${user.role}`] ??
    throwApiError(isKnownRoute ? 'forbidden' : 'not_found');
  return handleRequest({...request, user, sessionId});
}

/**
 * Returns a Network to an in-memory server with the core routes. It has no
 * repeats, offline detection, activity, e-mail, limits or password changes.
 * contract.test.ts runs the same cases against it and against the real server.
 */
export function createFakeServer(clock) {
  const database = new FakeDatabase(clock);

  async function answerRequest(config) {
    try {
      const body = await routeRequest(database, config);
      return {
        status: body ? 200 : 204,
        data: JSON.stringify(body) ?? '',
        config,
      };
    } catch (error) {
      if (!error.body) {
        throw error;
      }
      return {
        status: ERROR_STATUSES[error.body.error.code],
        data: JSON.stringify(error.body),
        config,
      };
    }
  }

  return {
    httpClient: axios.create({adapter: answerRequest}),
    openSocket: options => openFakeSocket(database, options),
  };
}
