import {shouldRecordFix} from './fixSampling';

const createFix = ({elapsedS = 0, northM = 0, accuracyM = 5}) => ({
  lat: 48 + northM / 111_195,
  lng: 2,
  accuracyM,
  recordedAt: new Date(1_800_000_000_000 + elapsedS * 1000).toISOString(),
});

test('records the first fix', () => {
  expect(shouldRecordFix(null, createFix({}))).toBe(true);
});

test.each([
  ['moving, before 60 s', {elapsedS: 59, northM: 100}, false],
  ['moving, at 60 s', {elapsedS: 60, northM: 100}, true],
  ['still, before 10 min', {elapsedS: 599}, false],
  ['still, at 10 min', {elapsedS: 600}, true],
  ['jitter of a precise fix', {elapsedS: 120, northM: 12}, false],
  [
    'jitter of an indoor fix',
    {elapsedS: 120, northM: 60, accuracyM: 65},
    false,
  ],
  ['after the clock was set back', {elapsedS: -3600}, true],
])('%s', (_name, fix, expectedResult) => {
  expect(shouldRecordFix(createFix({}), createFix(fix))).toBe(expectedResult);
});
