import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {ERROR_STATUSES, type ErrorBody} from '../../domain/api';
import type {Clock} from '../../domain/clock';
import {toIsoTime} from '../../domain/time';
import {ApiError} from './apiError';

export interface ApiRequest extends Pick<
  AxiosRequestConfig<object>,
  'method' | 'url' | 'params' | 'data' | 'timeout'
> {
  /** Adds `clientSentAt`, from which the server corrects the phone's clock. */
  hasPhoneTimes?: boolean;
  /**
   * A property of the API's response, or null when it has no body. A captive
   * portal also answers 200, so the status alone proves nothing.
   */
  responseKey: string | null;
}

export interface RequestContext {
  httpClient: AxiosInstance;
  clock: Clock;
  token?: string;
  signal?: AbortSignal;
}

function hasKey<Key extends string>(
  value: unknown,
  key: Key,
): value is Record<Key, unknown> {
  return typeof value === 'object' && value !== null && key in value;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    hasKey(body, 'error') &&
    hasKey(body.error, 'code') &&
    String(body.error.code) in ERROR_STATUSES
  );
}

/** Resolves the response body. Rejects only with an ApiError. */
export async function sendRequest(
  {httpClient, clock, token, signal}: RequestContext,
  {hasPhoneTimes, responseKey, data, ...config}: ApiRequest,
): Promise<unknown> {
  const {status, data: body} = await httpClient
    .request<unknown>({
      ...config,
      data: hasPhoneTimes
        ? {...data, clientSentAt: toIsoTime(clock.getTime())}
        : data,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
      signal,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      throw new ApiError('unreachable', String(error));
    });
  if (isErrorBody(body)) {
    throw new ApiError(body.error.code, body.error.message, body.error.fields);
  }
  if (
    responseKey === null
      ? status === 204
      : status < 300 && hasKey(body, responseKey)
  ) {
    return body;
  }
  throw new ApiError(
    'unreachable',
    `response with status ${status} does not have the API's body`,
  );
}
