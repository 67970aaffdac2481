import fc from 'fast-check';
import {summarizeActivity} from './activityDays';
import {DAY_MS, HOUR_MS, toIsoTime} from './time';

function listHours(startedAt, endedAt, now, timeZone) {
  return summarizeActivity(
    {intervals: [{startedAt, endedAt}], falls: []},
    Date.parse(now),
    timeZone,
  ).map(day => day.armedMs / HOUR_MS);
}

describe('summarizeActivity', () => {
  it.each([
    ['UTC', [0, 0, 0, 0, 0, 3, 1]],
    ['Europe/Paris', [0, 0, 0, 0, 0, 2, 2]],
    ['Asia/Tehran', [0, 0, 0, 0, 0, 0, 4]],
    ['America/New_York', [0, 0, 0, 0, 0, 4, 0]],
  ])('splits an interval at midnight in %s', (timeZone, expectedHours) => {
    expect(
      listHours(
        '2026-01-09T21:00Z',
        '2026-01-10T01:00Z',
        '2026-01-10T12:00Z',
        timeZone,
      ),
    ).toEqual(expectedHours);
  });

  it.each([
    ['starts', 'Europe/Paris', '2026-03-30T10:00Z', 23],
    ['ends', 'Europe/Paris', '2026-10-26T11:00Z', 25],
    ['skips midnight', 'America/Sao_Paulo', '2018-11-05T14:00Z', 23],
    ['shifts by 30 min', 'Australia/Lord_Howe', '2025-10-06T01:00Z', 23.5],
  ])(
    'measures the day on which daylight saving %s',
    (_change, timeZone, localNoon, expectedHours) => {
      expect(
        listHours('2018-01-01T00:00Z', localNoon, localNoon, timeZone),
      ).toEqual([24, 24, 24, 24, 24, expectedHours, 12]);
    },
  );

  it('counts each fall on its local day and ignores older ones', () => {
    const falls = [
      '2026-01-03T22:59:59.999Z',
      '2026-01-03T23:00Z',
      '2026-01-09T22:59:59.999Z',
      '2026-01-09T23:00Z',
      '2026-01-10T08:00Z',
    ].map(occurredAt => ({id: occurredAt, occurredAt}));
    const days = summarizeActivity(
      {intervals: [], falls},
      Date.parse('2026-01-10T12:00Z'),
      'Europe/Paris',
    );
    expect(days.map(day => day.fallCount)).toEqual([1, 0, 0, 0, 0, 1, 2]);
  });

  it('neither loses nor duplicates time within the week', () => {
    const ageArbitrary = fc.integer({min: 0, max: 2.5 * DAY_MS});
    fc.assert(
      fc.property(
        fc.integer({min: Date.UTC(2026, 0), max: Date.UTC(2027, 0)}),
        fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Asia/Kathmandu'),
        ageArbitrary,
        ageArbitrary,
        (nowMs, timeZone, ageMs, durationMs) => {
          const interval = {
            startedAt: toIsoTime(nowMs - ageMs - durationMs),
            endedAt: toIsoTime(nowMs - ageMs),
          };
          const days = summarizeActivity(
            {intervals: [interval], falls: []},
            nowMs,
            timeZone,
          );
          expect(days.reduce((sum, day) => sum + day.armedMs, 0)).toBe(
            durationMs,
          );
        },
      ),
      {seed: 1},
    );
  });
});
