import {randomUUID} from 'node:crypto';
import {eq, getTableColumns} from 'drizzle-orm';
import {
  createObjectSchema,
  createTextSchema,
} from '../../domain/schemas/primitives';
import {MAX_TICKET_MESSAGE_LENGTH, type Ticket} from '../../domain/ticket';
import {toIsoTime} from '../../domain/time';
import type {ServerContext} from '../context';
import {withConnection} from '../db/pool';
import {accounts, tickets, users} from '../db/schema';
import {runAsOwner} from '../db/transaction';
import {parseInput, requireFound} from '../http/apiError';
import {parseId} from '../http/route';
import {CHANNEL_NAMES, type Recipient} from '../notifications/channel';
import {getRecipient} from '../notifications/recipients';
import {toSingleLine} from '../text';
import {sendAndPrintResults} from './channelCommands';

const answerSchema = createObjectSchema({
  answer: createTextSchema(MAX_TICKET_MESSAGE_LENGTH).required('required'),
});

/**
 * Indents continuation lines, so that a user's text cannot imitate another
 * field.
 */
function formatField(name: string, value: string): string {
  return `${name}: ${value.split(/\r?\n/).map(toSingleLine).join('\n  | ')}`;
}

export async function printTickets(
  {pools}: ServerContext,
  {status}: Pick<Ticket, 'status'>,
): Promise<void> {
  const {id, userId, sequenceNumber, ...contentColumns} =
    getTableColumns(tickets);
  const rows = await withConnection(pools.requests, db =>
    db
      .select({
        id,
        name: users.displayName,
        email: accounts.email,
        language: accounts.language,
        ...contentColumns,
      })
      .from(tickets)
      .innerJoin(users, eq(users.id, userId))
      .innerJoin(accounts, eq(accounts.userId, userId))
      .where(eq(tickets.status, status))
      .orderBy(sequenceNumber),
  );
  for (const row of rows) {
    const lines = Object.entries(row).flatMap(([name, value]) =>
      value ? formatField(name, value) : [],
    );
    console.log(`${lines.join('\n')}\n`);
  }
  console.log(`${rows.length} ${status}`);
}

/** Returns the ticket's author. */
function updateTicket(
  context: ServerContext,
  typedId: string,
  update: Partial<Ticket>,
): Promise<Recipient> {
  const id = parseId({id: typedId});
  return runAsOwner(context, async ({db, publishChange}) => {
    const [ticket] = await db
      .update(tickets)
      .set(update)
      .where(eq(tickets.id, id))
      .returning({userId: tickets.userId});
    publishChange({topic: 'ticket:update', id});
    return getRecipient(db, requireFound(ticket, 'ticket').userId);
  });
}

export async function answerTicket(
  context: ServerContext,
  id: string,
  answer: string,
): Promise<void> {
  const recipient = await updateTicket(context, id, {
    ...parseInput(answerSchema, {answer}),
    status: 'answered',
    answeredAt: toIsoTime(context.clock.getTime()),
  });
  console.log('Ticket answered');
  const channelNames = CHANNEL_NAMES.filter(
    name => name !== 'email' || recipient.isEmailConfirmed,
  );
  await sendAndPrintResults(context.channels, channelNames, {
    id: randomUUID(),
    kind: 'ticket_answered',
    recipient,
  });
}

export async function closeTicket(
  context: ServerContext,
  id: string,
): Promise<void> {
  await updateTicket(context, id, {status: 'closed'});
  console.log('Ticket closed');
}
