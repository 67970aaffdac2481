import type {BatchResult} from '../../domain/api';
import type {Fix} from '../../domain/position';
import {api} from './api';

export const fixesApi = api.injectEndpoints({
  endpoints: builder => ({
    uploadFixes: builder.mutation<BatchResult, Fix[]>({
      query: fixes => ({
        method: 'POST',
        url: '/fixes',
        data: {fixes},
        hasPhoneTimes: true,
        responseKey: 'results',
      }),
    }),
  }),
});
