import {createI18n} from '.';
import {createTimeFormat} from './timeFormat';

const createFormat = timeZone =>
  createTimeFormat({
    t: createI18n().t,
    locale: 'en',
    timeZone,
    nowMs: Date.parse('2026-01-10T00:30Z'),
  });

describe('createTimeFormat', () => {
  it.each([
    ['2026-01-10T00:35Z', 'just now'],
    ['2026-01-10T00:29:01Z', 'just now'],
    ['2026-01-10T00:18Z', '12 min ago'],
    ['2026-01-09T23:30Z', '1 hour ago'],
    ['2026-01-07T00:30Z', '3 days ago'],
  ])('formats the age of %s as %j in any time zone', (time, expectedAge) => {
    expect(createFormat('UTC').formatAge(time)).toBe(expectedAge);
    expect(createFormat('Asia/Tokyo').formatAge(time)).toBe(expectedAge);
  });

  it.each([
    ['2026-01-09T23:30Z', 'Europe/Paris', '00:30'],
    ['2026-01-09T23:30Z', 'UTC', 'Jan 9, 23:30'],
    ['2025-01-10T00:10Z', 'UTC', 'Jan 10, 2025, 00:10'],
  ])('formats %s in %s as %j', (time, timeZone, expectedText) => {
    expect(createFormat(timeZone).formatDateTime(time)).toBe(expectedText);
  });
});
