import type {List} from '../../domain/api';
import type {Link} from '../../domain/link';
import type {LinkRequest, LinkUpdate} from '../../domain/schemas/link';
import {api} from './api';

export const linksApi = api.injectEndpoints({
  endpoints: builder => ({
    getLinks: builder.query<List<Link>, void>({
      query: () => ({url: '/links', responseKey: 'items'}),
    }),
    requestLink: builder.mutation<Link, LinkRequest>({
      query: data => ({method: 'POST', url: '/links', data, responseKey: 'id'}),
    }),
    updateLink: builder.mutation<Link, LinkUpdate & {linkId: string}>({
      query: ({linkId, ...data}) => ({
        method: 'PATCH',
        url: `/links/${linkId}`,
        data,
        responseKey: 'id',
      }),
    }),
  }),
});

export const {useRequestLinkMutation, useUpdateLinkMutation} = linksApi;
