import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {TICKET_STATUSES} from '../../../domain/ticket';
import {createEncryptedColumn, createTimeColumn} from '../columns';
import {allowOwnRows} from '../policies';
import {referenceUser} from './accounts';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: referenceUser(),
    subject: createEncryptedColumn().notNull(),
    message: createEncryptedColumn().notNull(),
    vestSerial: createEncryptedColumn(),
    platform: text(),
    appVersion: text(),
    status: text({enum: TICKET_STATUSES}).notNull().default('open'),
    answer: createEncryptedColumn(),
    answeredAt: createTimeColumn(),
    createdAt: createTimeColumn().notNull(),
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
  },
  table => [index('tickets_user').on(table.userId), allowOwnRows('user_id')],
);
