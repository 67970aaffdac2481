import {deriveWearerStatus} from './wearer';

const nowMs = Date.parse('2027-03-01T10:05:00.000Z');
const healthyVest = {
  armed: true,
  batteryPct: 80,
  cartridge: 'ok',
  faults: [],
  lastSyncAt: '2027-03-01T10:00:00.000Z',
};
const staleSyncAt = '2027-03-01T09:59:59.999Z';

test.each([
  [{}, false, 'ok'],
  [{batteryPct: 11}, false, 'ok'],
  [{batteryPct: null}, false, 'ok'],
  [{armed: false, lastSyncAt: staleSyncAt}, false, 'ok'],
  [{batteryPct: 10}, false, 'vest_fault'],
  [{cartridge: 'expired'}, false, 'vest_fault'],
  [{faults: ['sensor']}, false, 'vest_fault'],
  [{cartridge: 'used', lastSyncAt: staleSyncAt}, false, 'offline'],
  [{cartridge: 'used', lastSyncAt: staleSyncAt}, true, 'alert'],
])(
  'vest %j with hasEmergency %s is %s',
  (changes, hasEmergency, expectedStatus) => {
    const vest = {...healthyVest, ...changes};
    expect(deriveWearerStatus({vest, hasEmergency, nowMs})).toBe(
      expectedStatus,
    );
  },
);
