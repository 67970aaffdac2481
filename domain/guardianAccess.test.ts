import {describeGuardianAccess} from './guardianAccess';
import {DAY_MS, toIsoTime} from './time';

const noPermissions = {canSeeLocation: false, canSeeActivity: false};

function listVisibleCategories(overrides) {
  return describeGuardianAccess({
    link: noPermissions,
    locationSharing: true,
    alerts: [],
    nowMs: DAY_MS,
    ...overrides,
  })
    .filter(access => access.isVisible)
    .map(access => access.category);
}

describe('describeGuardianAccess', () => {
  it.each([
    [{}, true, []],
    [{canSeeActivity: true}, true, ['activity']],
    [{canSeeLocation: true}, true, ['location', 'alertLocations']],
    [{canSeeLocation: true}, false, ['alertLocations']],
  ])(
    'maps %j with sharing %s to %j',
    (permissions, locationSharing, expected) => {
      expect(
        listVisibleCategories({
          link: {...noPermissions, ...permissions},
          locationSharing,
        }),
      ).toEqual(expected);
    },
  );

  it.each([
    ['an unanswered fall', 'fall', [], ['location', 'emergencyNote']],
    ['a test', 'test', [], []],
    [
      'a fall acknowledged under 24 h ago',
      'fall',
      [1],
      ['location', 'emergencyNote'],
    ],
    ['a fall first acknowledged 24 h ago', 'fall', [0, DAY_MS], []],
  ])('applies the override rule to %s', (_name, type, ackTimesMs, expected) => {
    const acks = ackTimesMs.map(timeMs => ({ackAt: toIsoTime(timeMs)}));
    const state = acks.length > 0 ? 'acknowledged' : 'sent';
    expect(listVisibleCategories({alerts: [{type, state, acks}]})).toEqual(
      expected,
    );
  });
});
