import {sql} from 'drizzle-orm';
import {toIsoTime, type IsoTime} from '../../domain/time';
import {getIds} from '../collections';
import {alertReceipts, alerts, links} from '../db/schema';
import {defineStatement, type Placeholders} from '../db/statement';
import type {BatchHandler} from './batchedAction';
import {IS_RECIPIENT, loadAlertRecords} from './queries';

const insertReceipts = defineStatement(
  'insert_receipts',
  (
    db,
    {
      ids,
      guardianIds,
      now,
    }: Placeholders<{ids: string[]; guardianIds: string[]; now: IsoTime}>,
  ) => {
    // Inserting in key order keeps two overlapping sets from deadlocking.
    const rows = sql`
      select ${alerts.id}, ${links.guardianId}, ${now}::timestamptz, null
      from unnest(${ids}::uuid[], ${guardianIds}::uuid[]) as requests (alert_id, guardian_id)
        join ${alerts} on ${alerts.id} = requests.alert_id
        join ${links} on ${links.wearerId} = ${alerts.wearerId} and ${links.guardianId} = requests.guardian_id
      where ${IS_RECIPIENT}
      order by ${alerts.id}, ${links.guardianId}`;
    return db
      .insert(alertReceipts)
      .select(rows)
      .onConflictDoNothing()
      .returning({id: alertReceipts.alertId});
  },
);

/** Stores the first receipt of each caller who is a recipient of the alert. */
export const saveReceipts: BatchHandler = async (
  {clock, broadcaster},
  db,
  requests,
) => {
  const ids = getIds(requests);
  const [changedAlerts, records] = await Promise.all([
    insertReceipts(db, {
      ids,
      guardianIds: requests.map(({callerId}) => callerId),
      now: toIsoTime(clock.getTime()),
    }),
    loadAlertRecords(db, ids),
  ]);
  await broadcaster.publishChanges(
    [...new Set(getIds(changedAlerts))].map(id => ({
      topic: 'alert:update',
      id,
    })),
  );
  return records;
};
