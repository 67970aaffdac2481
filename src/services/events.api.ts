import type {Activity} from '../../domain/activity';
import type {BatchResult, Page} from '../../domain/api';
import type {EventInput, WearerEvent} from '../../domain/event';
import type {HistoryQuery} from '../../domain/schemas/query';
import {api} from './api';

type HistoryFilter = Partial<Omit<HistoryQuery, 'cursor'>>;

export const eventsApi = api.injectEndpoints({
  endpoints: builder => ({
    uploadEvents: builder.mutation<BatchResult, EventInput[]>({
      query: events => ({
        method: 'POST',
        url: '/events',
        data: {events},
        hasPhoneTimes: true,
        responseKey: 'results',
      }),
      invalidatesTags: result => (result ? ['History'] : []),
    }),
    getHistory: builder.infiniteQuery<
      Page<WearerEvent>,
      HistoryFilter,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({queryArg, pageParam}) => ({
        url: '/history',
        params: {...queryArg, cursor: pageParam},
        responseKey: 'items',
      }),
      providesTags: ['History'],
    }),
    getActivity: builder.query<Activity, {wearerId?: string}>({
      query: params => ({url: '/activity', params, responseKey: 'intervals'}),
      providesTags: ['History'],
    }),
  }),
});

export const {useGetHistoryInfiniteQuery, useGetActivityQuery} = eventsApi;
