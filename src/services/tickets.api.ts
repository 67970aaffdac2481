import type {List} from '../../domain/api';
import type {TicketInput} from '../../domain/schemas/ticket';
import type {Ticket} from '../../domain/ticket';
import {api} from './api';

export const ticketsApi = api.injectEndpoints({
  endpoints: builder => ({
    getTickets: builder.query<List<Ticket>, void>({
      query: () => ({url: '/tickets', responseKey: 'items'}),
    }),
    createTicket: builder.mutation<Ticket, TicketInput>({
      query: data => ({
        method: 'POST',
        url: '/tickets',
        data,
        responseKey: 'id',
      }),
    }),
  }),
});

export const {useCreateTicketMutation} = ticketsApi;
