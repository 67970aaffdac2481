import {and, gt} from 'drizzle-orm';
import {isAlertActive, type Alert} from '../../domain/alert';
import {FAST_REPEAT_INTERVAL_MS} from '../../domain/alertSchedule';
import {SECOND_MS, toIsoTime, type IsoTime} from '../../domain/time';
import {getIds} from '../collections';
import type {Resources} from '../context';
import {withConnection, type Connection} from '../db/pool';
import {alerts, IS_ALERT_ACTIVE} from '../db/schema';
import {defineStatement, type Placeholders} from '../db/statement';
import type {SocketMessage} from '../realtime/changes';
import {emitMessages} from '../realtime/socketServer';
import {createJob, type Job} from '../scheduling/job';
import {createAlertMessages} from './messages';
import {loadAlertRecords, type AlertRecord} from './queries';

/** An older announcement has been superseded by a repeat. */
const RECOVERY_WINDOW_MS = FAST_REPEAT_INTERVAL_MS;

interface AlertAnnouncer {
  /**
   * Returns the `alert:sent` messages to emit: once per alert and
   * `repeatCount`.
   */
  takeAnnouncements: (records: AlertRecord[]) => SocketMessage[];
  /** Announces what a crashed process or a lost connection left unannounced. */
  recoveryJob: Job;
}

const selectRecentAnnouncements = defineStatement(
  'select_recent_announcements',
  (db, {since}: Placeholders<{since: IsoTime}>) =>
    db
      .select({id: alerts.id, repeatCount: alerts.repeatCount})
      .from(alerts)
      .where(and(gt(alerts.announcedAt, since), IS_ALERT_ACTIVE)),
);

/**
 * The alert's own row is the socket channel's outbox, so sending writes no
 * other.
 */
export function createAlertAnnouncer(resources: Resources): AlertAnnouncer {
  const {clock, io, pools} = resources;
  const emissions = new Map<string, {repeatCount: number; timeMs: number}>();

  function isUnannounced({
    id,
    repeatCount,
  }: Pick<Alert, 'id' | 'repeatCount'>): boolean {
    return repeatCount > (emissions.get(id)?.repeatCount ?? -1);
  }

  function takeAnnouncements(records: AlertRecord[]): SocketMessage[] {
    const newRecords = records.filter(isAlertActive).filter(isUnannounced);
    for (const {id, repeatCount} of newRecords) {
      emissions.set(id, {repeatCount, timeMs: clock.getTime()});
    }
    return createAlertMessages('alert:sent', newRecords);
  }

  async function recoverAnnouncements(db: Connection): Promise<void> {
    const sinceMs = clock.getTime() - RECOVERY_WINDOW_MS;
    for (const [id, {timeMs}] of emissions) {
      // The margin covers a difference between the clocks of server processes.
      if (timeMs < sinceMs - RECOVERY_WINDOW_MS) {
        emissions.delete(id);
      }
    }
    const announcements = await selectRecentAnnouncements(db, {
      since: toIsoTime(sinceMs),
    });
    const missedIds = getIds(announcements.filter(isUnannounced));
    if (missedIds.length > 0) {
      const records = await loadAlertRecords(db, missedIds);
      emitMessages(io, takeAnnouncements(records));
    }
  }

  return {
    takeAnnouncements,
    recoveryJob: createJob(resources, {
      name: 'announcementRecovery',
      intervalMs: SECOND_MS,
      runTask: () => withConnection(pools.background, recoverAnnouncements),
    }),
  };
}
