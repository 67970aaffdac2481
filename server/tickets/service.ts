import {desc, eq} from 'drizzle-orm';
import type {List} from '../../domain/api';
import type {TicketInput} from '../../domain/schemas/ticket';
import type {Ticket} from '../../domain/ticket';
import {tickets} from '../db/schema';
import {isAnyOf} from '../db/statement';
import {runAsUser, type UserTransaction} from '../db/transaction';
import {requireFound} from '../http/apiError';
import type {UserRequest} from '../http/route';
import type {MessageLoader} from '../realtime/changes';

const ticketColumns = {
  id: tickets.id,
  subject: tickets.subject,
  message: tickets.message,
  vestSerial: tickets.vestSerial,
  status: tickets.status,
  answer: tickets.answer,
  answeredAt: tickets.answeredAt,
  createdAt: tickets.createdAt,
};

export async function createTicket(
  request: UserRequest,
  input: TicketInput,
): Promise<Ticket> {
  const {userId, sessionId} = request.caller;
  await request.context.quotas.tickets.countUse(sessionId);
  const [ticket] = await runAsUser(request, ({db, now}) =>
    db
      .insert(tickets)
      .values({...input, userId, createdAt: now})
      .returning(ticketColumns),
  );
  return requireFound(ticket, 'ticket');
}

export async function listTickets({
  db,
  caller,
}: UserTransaction): Promise<List<Ticket>> {
  const items = await db
    .select(ticketColumns)
    .from(tickets)
    .where(eq(tickets.userId, caller.userId))
    .orderBy(desc(tickets.sequenceNumber));
  return {items};
}

export const loadTicketMessages: MessageLoader = async (db, ids) => {
  const rows = await db
    .select({userId: tickets.userId, payload: ticketColumns})
    .from(tickets)
    .where(isAnyOf(tickets.id, ids));
  return rows.map(({userId, payload}) => ({
    event: 'ticket:update',
    userIds: [userId],
    payload,
  }));
};
