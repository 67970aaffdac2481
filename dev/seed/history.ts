import type {EventInput} from '../../domain/event';
import {DAY_MS, HOUR_MS, toIsoTime} from '../../domain/time';
import type {Connection} from '../../server/db/pool';
import {activityIntervals} from '../../server/db/schema';
import type {SeedAccount} from './seedAccount';

const DAY_COUNT = 30;

interface WearPeriod {
  startMs: number;
  endMs: number;
  /** Varies by day and by wearer. */
  variant: number;
}

function listWearPeriods(wearerIndex: number): WearPeriod[] {
  const midnightMs = new Date().setHours(0, 0, 0, 0);
  return Array.from({length: DAY_COUNT}, (_, dayIndex) => {
    const variant = dayIndex + wearerIndex;
    const startMs =
      midnightMs -
      (dayIndex + 1) * DAY_MS +
      (7.2 + (variant % 5) * 0.35) * HOUR_MS;
    return {
      startMs,
      endMs: startMs + (6.4 + ((variant * 5) % 7)) * HOUR_MS,
      variant,
    };
  });
}

function listEvents({
  startMs,
  endMs,
  variant,
}: WearPeriod): Omit<EventInput, 'id'>[] {
  const occurredAt = toIsoTime((startMs + endMs) / 2);
  const incidents: Record<number, Omit<EventInput, 'id'>> = {
    1: {
      type: 'low_battery',
      severity: 'warning',
      detail: 'battery_low',
      occurredAt,
    },
    2: {type: 'fall', severity: 'critical', occurredAt},
    9: {
      type: 'fall',
      severity: 'critical',
      occurredAt,
      cancelledAt: occurredAt,
    },
  };
  const incident = incidents[variant % DAY_COUNT];
  return [
    {type: 'armed', severity: 'info', occurredAt: toIsoTime(startMs)},
    ...(incident ? [incident] : []),
    {type: 'disarmed', severity: 'info', occurredAt: toIsoTime(endMs)},
  ];
}

/** Stores a month of events and activity, with every fall resolved. */
export async function seedHistory(
  db: Connection,
  {userId, client}: SeedAccount,
  wearerIndex: number,
): Promise<void> {
  const periods = listWearPeriods(wearerIndex);
  const events = periods
    .flatMap(listEvents)
    .map(event => ({id: crypto.randomUUID(), ...event}));
  await client.post('/events', {events, clientSentAt: toIsoTime(Date.now())});
  for (const {id} of events.filter(
    event => event.type === 'fall' && !event.cancelledAt,
  )) {
    await client.post(`/alerts/${id}/send`);
    await client.post(`/alerts/${id}/resolve`, {outcome: 'helped'});
  }
  // The API only extends activity up to the present, so the past is inserted.
  await db.insert(activityIntervals).values(
    periods.map(({startMs, endMs}) => ({
      wearerId: userId,
      startedAt: toIsoTime(startMs),
      endedAt: toIsoTime(endMs),
    })),
  );
}
