import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import express, {type Request, type Response, type Router} from 'express';
import {assertSession} from '../db/transaction';
import {
  createRequestLimiter,
  type RequestLimiter,
} from '../rateLimits/requestLimiter';
import {normalizeAddress} from './address';
import {ApiError} from './apiError';
import type {ApiContext, PublicRoute, Route, UserRoute} from './route';

export const MAX_BODY_BYTES = 256 * 1024;

const ADDRESS_REQUESTS_PER_MINUTE = 600;
const SESSION_REQUESTS_PER_MINUTE = 3000;

const parseJsonBody = promisify(
  express.json({limit: MAX_BODY_BYTES, strict: false}),
);

interface Exchange {
  context: ApiContext;
  limitRequest: RequestLimiter;
  request: Request;
  response: Response;
}

async function readInput({
  request,
  response,
}: Exchange): Promise<Record<'params' | 'query' | 'body', unknown>> {
  await parseJsonBody(request, response);
  return {params: request.params, query: request.query, body: request.body};
}

async function handlePublicRoute(
  route: PublicRoute,
  exchange: Exchange,
): Promise<object | void> {
  const {context, limitRequest, request} = exchange;
  const address = normalizeAddress(request.ip);
  await limitRequest(address);
  return route.handleRequest({
    context,
    address,
    ...(await readInput(exchange)),
  });
}

async function handleUserRoute(
  route: UserRoute,
  exchange: Exchange,
): Promise<object | void> {
  const {context, limitRequest, request} = exchange;
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const caller = await context.tokens.verifyToken(token);
  const input = await readInput(exchange);
  // Keyed by session, so that a revoked token cannot use up a valid one's
  // limit.
  await limitRequest(
    route.isUrgent?.(input.body)
      ? `${caller.sessionId}:urgent`
      : caller.sessionId,
  );
  try {
    if (route.access !== 'user' && route.access !== caller.role) {
      throw new ApiError(
        'forbidden',
        `This route requires the ${route.access} role`,
      );
    }
    return await route.handleRequest({context, caller, ...input});
  } catch (error) {
    // These can precede the session check, and a 401 takes precedence over
    // them.
    if (
      error instanceof ApiError &&
      (error.code === 'forbidden' || error.code === 'invalid_input')
    ) {
      await assertSession({context, caller});
    }
    throw error;
  }
}

async function sendResult(
  response: Response,
  result: object | void,
): Promise<void> {
  if (result instanceof Readable) {
    await pipeline(result, response.type('json'));
  } else if (result) {
    response.json(result);
  } else {
    response.status(204).end();
  }
}

export function createRouter(context: ApiContext, routes: Route[]): Router {
  const router = express.Router();
  for (const route of routes) {
    // One limiter per route, so that no other traffic uses up a fall's limit.
    const limitRequest = createRequestLimiter(
      route.access === 'public'
        ? ADDRESS_REQUESTS_PER_MINUTE
        : SESSION_REQUESTS_PER_MINUTE,
    );
    router[route.method](route.path, async (request, response) => {
      const exchange = {context, limitRequest, request, response};
      const result =
        route.access === 'public'
          ? handlePublicRoute(route, exchange)
          : handleUserRoute(route, exchange);
      await sendResult(response, await result);
    });
  }
  return router;
}
