import {getNextRepeatTime} from './alertSchedule';
import {DAY_MS, MINUTE_MS, toIsoTime} from './time';

const SENT_AT_MS = Date.parse('2027-03-01T10:00:00Z');

test.each([
  [0, MINUTE_MS],
  [MINUTE_MS, 2 * MINUTE_MS],
  [3.5 * MINUTE_MS, 4 * MINUTE_MS],
  [10 * MINUTE_MS - 1, 10 * MINUTE_MS],
  [10 * MINUTE_MS, 15 * MINUTE_MS],
  [DAY_MS + 5 * MINUTE_MS, DAY_MS + 10 * MINUTE_MS],
])(
  '%d ms after sending, the next repeat is at %d ms',
  (elapsedMs, expectedMs) => {
    expect(
      getNextRepeatTime(toIsoTime(SENT_AT_MS), SENT_AT_MS + elapsedMs),
    ).toBe(toIsoTime(SENT_AT_MS + expectedMs));
  },
);

test('no repeat follows 24 h of slow repeats', () => {
  expect(
    getNextRepeatTime(
      toIsoTime(SENT_AT_MS),
      SENT_AT_MS + DAY_MS + 10 * MINUTE_MS,
    ),
  ).toBeNull();
});
