import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {ApiError} from './apiError';
import type {ApiRequest} from './sendRequest';

/** The thunk argument through which endpoints reach the server. */
export interface ApiTransport {
  sendRequest: (request: ApiRequest) => Promise<unknown>;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (
  request,
  {extra},
) =>
  (extra as ApiTransport).sendRequest(request).then(
    data => ({data}),
    (error: ApiError) => ({error}),
  );

/** Each `*.api.ts` file injects the endpoints of one resource. */
export const api = createApi({
  baseQuery,
  tagTypes: ['History', 'Code'],
  // Data that outlives a screen is in the serverData slice, not in this cache.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Options for a mutation that a manager starts. */
export const UNTRACKED_MUTATION = {track: false};
