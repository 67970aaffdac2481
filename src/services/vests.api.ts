import type {Vest, VestState} from '../../domain/vest';
import {api} from './api';

export const vestsApi = api.injectEndpoints({
  endpoints: builder => ({
    uploadVest: builder.mutation<Vest, VestState>({
      query: data => ({
        method: 'POST',
        url: '/vests',
        data,
        hasPhoneTimes: true,
        responseKey: 'id',
      }),
    }),
    deleteVest: builder.mutation<unknown, void>({
      query: () => ({
        method: 'DELETE',
        url: '/vests/current',
        responseKey: null,
      }),
    }),
  }),
});
