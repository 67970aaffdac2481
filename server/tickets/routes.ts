import {ticketInputSchema} from '../../domain/schemas/ticket';
import {parseInput} from '../http/apiError';
import {handleAsUser, type UserRoute} from '../http/route';
import {createTicket, listTickets} from './service';

export const ticketRoutes: UserRoute[] = [
  {
    method: 'post',
    path: '/tickets',
    access: 'user',
    handleRequest: request =>
      createTicket(request, parseInput(ticketInputSchema, request.body)),
  },
  {
    method: 'get',
    path: '/tickets',
    access: 'user',
    handleRequest: handleAsUser(listTickets),
  },
];
