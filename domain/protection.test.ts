import {
  buildGuardianChecklist,
  buildWearerChecklist,
  listProblems,
  summarizeChecklist,
} from './protection';

const vest = {armed: true, batteryPct: 80, cartridge: 'ok', faults: []};
const user = {
  phone: '+33612345678',
  emergencyNote: 'Door code 12',
  emailStatus: 'confirmed',
};

function createInput({permissions, ...overrides} = {}) {
  return {
    user,
    vest,
    isServerReachable: true,
    isBluetoothOn: true,
    isVestConnected: true,
    links: [{status: 'active', reachability: 'app'}],
    permissions: {
      bluetooth: 'granted',
      location: 'granted',
      backgroundLocation: 'granted',
      notifications: 'granted',
      fullScreenAlarm: 'granted',
      batteryExemption: 'granted',
      ...permissions,
    },
    ...overrides,
  };
}

const summarizeWearer = overrides =>
  summarizeChecklist(buildWearerChecklist(createInput(overrides)));

describe("a wearer's protection", () => {
  it('holds when every check passes', () => {
    expect(summarizeWearer()).toEqual({
      status: 'protected',
      urgentProblems: [],
      problemCount: 0,
    });
  });

  it.each([
    ['noVest', {vest: null, permissions: {bluetooth: 'denied'}}],
    [
      'bluetoothDenied',
      {isVestConnected: false, permissions: {bluetooth: 'blocked'}},
    ],
    ['bluetoothOff', {isVestConnected: false, isBluetoothOn: false}],
    ['vestDisconnected', {isVestConnected: false}],
    ['vestDisarmed', {vest: {...vest, armed: false}}],
    ['vestFault', {vest: {...vest, cartridge: 'used'}}],
    ['noGuardian', {links: [{status: 'pending', reachability: null}]}],
    [
      'offline',
      {
        isServerReachable: false,
        links: [{status: 'active', reachability: 'none'}],
      },
    ],
  ])('ends with %s as its one cause', (problem, overrides) => {
    expect(summarizeWearer(overrides)).toMatchObject({
      status: 'unprotected',
      urgentProblems: [problem],
    });
  });

  it.each([{isServerReachable: null}, {links: null}, {isBluetoothOn: null}])(
    'is not claimed with %j',
    overrides => {
      expect(summarizeWearer(overrides).status).toBe('pending');
    },
  );

  it.each([
    [['none', 'none'], ['guardiansUnreachable']],
    [['none', 'email'], []],
  ])('maps reachabilities %j to warnings %j', (reachabilities, expected) => {
    const links = reachabilities.map(reachability => ({
      status: 'active',
      reachability,
    }));
    expect(summarizeWearer({links}).urgentProblems).toEqual(expected);
  });

  it('counts a minor problem, and lists suggestions last without counting them', () => {
    const checks = buildWearerChecklist(
      createInput({
        user: {...user, phone: null, emergencyNote: null},
        permissions: {backgroundLocation: 'denied'},
      }),
    );
    expect(listProblems(checks)).toEqual([
      'backgroundLocationDenied',
      'noEmergencyNote',
      'noPhone',
    ]);
    expect(summarizeChecklist(checks)).toEqual({
      status: 'protected',
      urgentProblems: [],
      problemCount: 1,
    });
  });
});

describe("a guardian's checklist", () => {
  it('treats denied notifications as blocking, and asks to confirm the e-mail', () => {
    const checks = buildGuardianChecklist(
      createInput({
        user: {...user, emailStatus: 'unconfirmed'},
        permissions: {notifications: 'denied'},
      }),
    );
    expect(listProblems(checks)).toEqual([
      'guardianAlarmDenied',
      'emailUnconfirmed',
    ]);
    expect(summarizeChecklist(checks).status).toBe('unprotected');
  });

  it('omits what the phone or the server does not support', () => {
    const checks = buildGuardianChecklist(
      createInput({
        user: {...user, emailStatus: 'unavailable'},
        permissions: {
          fullScreenAlarm: 'notApplicable',
          batteryExemption: 'notApplicable',
        },
      }),
    );
    expect(checks.map(check => check.name)).toEqual([
      'server',
      'notifications',
      'phone',
    ]);
  });
});
