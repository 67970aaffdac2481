import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {TICKET_STATUSES} from '../../../domain/ticket';
import {encrypted, isoTime} from '../columns';
import {allowOwnRows} from '../policies';
import {referenceUser} from './accounts';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser(),
    subject: encrypted().notNull(),
    message: encrypted().notNull(),
    vestSerial: encrypted(),
    platform: text(),
    appVersion: text(),
    status: text({enum: TICKET_STATUSES}).notNull().default('open'),
    answer: encrypted(),
    answeredAt: isoTime(),
    createdAt: isoTime().notNull(),
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
  },
  table => [index('tickets_user').on(table.userId), allowOwnRows('user_id')],
);
