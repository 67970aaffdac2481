import {sql, type SQLWrapper} from 'drizzle-orm';
import type {IsoTime} from '../../domain/time';
import type {ServerContext} from '../context';
import type {Connection} from '../db/pool';
import {IS_LINK_ACTIVE, links, outbox, users} from '../db/schema';
import {
  defineStatement,
  type Placeholders,
  type PreparableQuery,
} from '../db/statement';
import type {Transaction} from '../db/transaction';
import type {ChannelName, Channels, OutboxKind} from './channel';

const CHANNELS_BY_KIND: Record<OutboxKind, ChannelName[]> = {
  alert_sent: ['email', 'relay'],
  alert_repeated: ['relay'],
  alert_unanswered: ['email'],
  alert_reminder: ['relay'],
  alert_position: ['email', 'relay'],
  alert_resolved: ['email', 'relay'],
  wearer_offline: ['email', 'relay'],
};

export interface NotificationSubject {
  wearerId: string;
  alertId: string | null;
}

export interface OutboxValues {
  kind: OutboxKind;
  channelNames: ChannelName[];
  now: IsoTime;
}

export function listOutboxChannels(
  channels: Channels,
  kind: OutboxKind,
): ChannelName[] {
  return CHANNELS_BY_KIND[kind].filter(name => channels[name]);
}

/**
 * Inserts a row per subject, active guardian and channel. `subjects` is a
 * relation of wearer ids and alert ids. Only a deletion conflicts with the
 * lock; that link is skipped, since it would fail the whole statement.
 */
export function buildOutboxInsert(
  db: Pick<Connection, 'insert'>,
  subjects: SQLWrapper,
  {kind, channelNames, now}: Placeholders<OutboxValues>,
): PreparableQuery<unknown> {
  const rows = sql`
    select gen_random_uuid(), ${links.id}, subjects.alert_id, channel, ${kind}, 0, ${now}, ${now}
    from ${subjects} as subjects (wearer_id, alert_id)
      join ${links} on ${links.wearerId} = subjects.wearer_id and ${IS_LINK_ACTIVE}
      join ${users} on ${users.id} = ${links.guardianId}
      join unnest(${channelNames}::text[]) as channel on channel <> 'email' or ${users.isEmailConfirmed}
    for key share of ${links} skip locked`;
  return db.insert(outbox).select(rows).onConflictDoNothing();
}

const insertOutboxRows = defineStatement(
  'insert_outbox_rows',
  (
    db,
    values: Placeholders<
      OutboxValues & {wearerIds: string[]; alertIds: (string | null)[]}
    >,
  ) =>
    buildOutboxInsert(
      db,
      sql`unnest(${values.wearerIds}::uuid[], ${values.alertIds}::uuid[])`,
      values,
    ),
);

export function wakeOutboxWorkers({outboxWorkers}: ServerContext): void {
  outboxWorkers.forEach(worker => void worker.triggerRun());
}

/** Notifies the active guardians of each subject, right after `tx` commits. */
export async function enqueueNotifications(
  tx: Transaction,
  kind: OutboxKind,
  subjects: NotificationSubject[],
): Promise<void> {
  const channelNames = listOutboxChannels(tx.context.channels, kind);
  if (channelNames.length === 0 || subjects.length === 0) {
    return;
  }
  await tx.withOwnerRights(({db, now}) =>
    insertOutboxRows(db, {
      kind,
      channelNames,
      now,
      wearerIds: subjects.map(({wearerId}) => wearerId),
      alertIds: subjects.map(({alertId}) => alertId),
    }),
  );
  tx.onCommit(() => wakeOutboxWorkers(tx.context));
}
