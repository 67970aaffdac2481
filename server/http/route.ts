import {idParamsSchema} from '../../domain/schemas/query';
import type {Role} from '../../domain/user';
import type {BatchedAction} from '../alerts/batchedAction';
import type {Caller, TokenCodec} from '../auth/tokens';
import type {ServerContext} from '../context';
import {runAsUser, type UserTransaction} from '../db/transaction';
import type {Quotas} from '../rateLimits/quotas';
import type {Job} from '../scheduling/job';
import {parseInput} from './apiError';

export interface ApiContext extends ServerContext {
  tokens: TokenCodec;
  quotas: Quotas;
  sendAlert: BatchedAction;
  saveReceipt: BatchedAction;
  alertScheduler: Job;
}

interface RequestInput {
  context: ApiContext;
  params: unknown;
  query: unknown;
  body: unknown;
}

export interface PublicRequest extends RequestInput {
  /** The client's IPv4 address or IPv6 network. */
  address: string;
}

/**
 * The token is verified; `runAsUser` checks that its login session still
 * exists.
 */
export interface UserRequest extends RequestInput {
  caller: Caller;
}

interface RouteDefinition<Access, Request> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: Access;
  /** Returns the JSON body, a stream of JSON text, or nothing for a 204. */
  handleRequest: (request: Request) => Promise<object | void>;
}

export type PublicRoute = RouteDefinition<'public', PublicRequest>;

export interface UserRoute extends RouteDefinition<Role | 'user', UserRequest> {
  /**
   * Urgent requests have a rate limit that the route's other requests cannot
   * exhaust.
   */
  isUrgent?: (body: unknown) => boolean;
}

export type Route = PublicRoute | UserRoute;

/** Makes a handler that runs wholly in one transaction as the caller. */
export function handleAsUser(
  handleRequest: (
    tx: UserTransaction,
    request: UserRequest,
  ) => Promise<object | void>,
): UserRoute['handleRequest'] {
  return request => runAsUser(request, tx => handleRequest(tx, request));
}

export function parseId(params: unknown): string {
  return parseInput(idParamsSchema, params).id;
}
