import type {List} from '../../domain/api';
import type {Wearer} from '../../domain/wearer';
import {api} from './api';

export const wearersApi = api.injectEndpoints({
  endpoints: builder => ({
    getWearers: builder.query<List<Wearer>, void>({
      query: () => ({url: '/wearers', responseKey: 'items'}),
    }),
  }),
});
