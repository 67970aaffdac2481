import {api} from './api';

const codesApi = api.injectEndpoints({
  endpoints: builder => ({
    getWearerCode: builder.query<{code: string}, void>({
      query: () => ({url: '/codes/current', responseKey: 'code'}),
      providesTags: ['Code'],
    }),
    regenerateWearerCode: builder.mutation<{code: string}, void>({
      query: () => ({
        method: 'POST',
        url: '/codes/regenerate',
        responseKey: 'code',
      }),
      invalidatesTags: ['Code'],
    }),
  }),
});

export const {useGetWearerCodeQuery, useRegenerateWearerCodeMutation} =
  codesApi;
