import {FAKE_VEST_DEVICE_ID} from '../../../dev/standIns/fakeBluetooth';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {startScenario} from '../../../test/support/app/scenario';

let clock, wearer, guardian, simulateFall;

const getVestManager = () => wearer.getManagers().wearer.vestManager;
const listVestUploads = () =>
  wearer.network.requests.filter(({url}) => url === '/vests');
const isVestConnected = () => wearer.getState().bluetooth.isVestConnected;

async function updateVest(changes, elapsedMs = 0) {
  wearer.phone.vest.state.setState(changes);
  await clock.advanceTime(elapsedMs);
}

async function listEvents(type) {
  return (await wearer.callApi('GET /history', {type})).items.reverse();
}

beforeEach(async () => {
  ({clock, wearer, guardian, simulateFall} = await startScenario());
  wearer.network.requests.length = 0;
});

describe('pairing', () => {
  beforeEach(() => getVestManager().forgetVest());

  test('forgetting the vest disconnects it and removes it for guardians', async () => {
    await clock.advanceTime(10 * MINUTE_MS);
    expect(wearer.phone.bluetooth.countMonitors()).toBe(0);
    expect(guardian.getState().serverData.wearers).toMatchObject([
      {vest: null},
    ]);
    expect(wearer.listNotifiedTitles()).toEqual([]);
  });

  test('a scan ends after 20 s', async () => {
    await updateVest({isInRange: false});
    getVestManager().startScan();
    await clock.advanceTime(19_999);
    expect(wearer.getState().bluetooth.scanStatus).toBe('scanning');
    await clock.advanceTime(1);
    expect(wearer.getState().bluetooth).toMatchObject({
      scanStatus: 'finished',
      discoveredVests: [],
    });
  });

  test('an unlisted model pairs and works as an everyday one', async () => {
    await updateVest({model: 'Prototype 9', serial: 'X-1'});
    getVestManager().startScan();
    const [discoveredVest] = wearer.getState().bluetooth.discoveredVests;
    expect(discoveredVest).toMatchObject({model: 'Prototype 9', serial: 'X-1'});
    await getVestManager().pairVest(discoveredVest.deviceId);
    const alertId = await simulateFall(30_000);
    expect(guardian.getState().serverData.alerts[alertId]).toMatchObject({
      state: 'sent',
      harnessRisk: false,
    });
  });
});

describe('arming', () => {
  test('is shown only after the vest confirms it', async () => {
    await updateVest({armed: false});
    await updateVest({isUnresponsive: true});
    const command = expect(getVestManager().setVestArmed(true)).rejects.toThrow(
      'timeoutMs 10000',
    );
    await clock.advanceTime(10_000);
    await command;
    expect(wearer.getState().vest.pairedVest.armed).toBe(false);
  });

  test('is not blocked by a fault', async () => {
    await updateVest({armed: false, cartridge: 'used', faults: ['sensor']});
    await getVestManager().setVestArmed(true);
    expect(wearer.getState().vest.pairedVest.armed).toBe(true);
  });

  test('runs the background service only while needed', async () => {
    const getService = () => wearer.phone.activity.getState().backgroundService;
    expect(getService()).toMatchObject({
      usesBluetooth: true,
      usesLocation: true,
    });
    await updateVest({armed: false});
    expect(getService()).toBeNull();
    await simulateFall();
    expect(getService()).not.toBeNull();
  });
});

describe('connection', () => {
  test('five reconnections and one fall give one event and one subscription per characteristic', async () => {
    for (let index = 0; index < 5; index += 1) {
      await updateVest({isInRange: false}, 3000);
      await updateVest({isInRange: true}, 3000);
    }
    await simulateFall(10_000);
    expect(await listEvents('fall')).toHaveLength(1);
    expect(wearer.phone.bluetooth.countMonitors()).toBe(2);
  });

  test('reconnects when the link stays up and no frame arrives', async () => {
    const connectDevice = jest.spyOn(wearer.phone.bluetooth, 'connectDevice');
    await updateVest({isUnresponsive: true}, 100_000);
    expect(connectDevice).toHaveBeenCalledTimes(1);
    expect(isVestConnected()).toBe(false);

    await clock.advanceTime(5 * MINUTE_MS);
    expect(guardian.listNotifiedTitles()).toEqual(['Odile Martin is offline']);
    await updateVest({isUnresponsive: false}, 30_000);
    expect(isVestConnected()).toBe(true);
    expect(guardian.listDisplayedNotifications()).toEqual([]);
  });

  test('retries failed attempts with backoff', async () => {
    const connectDevice = jest
      .spyOn(wearer.phone.bluetooth, 'connectDevice')
      .mockRejectedValue(new Error('GATT 133'));
    getVestManager().reconnectVest();
    await clock.advanceTime(MINUTE_MS);
    expect(connectDevice).toHaveBeenCalledTimes(11);
    connectDevice.mockRestore();
    await clock.advanceTime(10_000);
    expect(isVestConnected()).toBe(true);
  });

  test('reconnects when Bluetooth is turned on again', async () => {
    for (const isPoweredOn of [false, true]) {
      wearer.phone.bluetooth.state.setState({isPoweredOn});
      await clock.advanceTime(0);
      expect(isVestConnected()).toBe(isPoweredOn);
    }
  });

  test('a fall out of range is sent on reconnection, with its real time', async () => {
    await updateVest({isInRange: false});
    await simulateFall(2 * MINUTE_MS);
    await updateVest({isInRange: true});
    expect(Object.values(guardian.getState().serverData.alerts)).toMatchObject([
      {
        occurredAt: '2027-03-01T10:00:00.000Z',
        sentAt: '2027-03-01T10:02:00.000Z',
      },
    ]);
  });
});

describe('status', () => {
  test('the battery state survives a restart', async () => {
    for (const reading of [
      21,
      19,
      22,
      18,
      'restart',
      19,
      25,
      19,
      9,
      11,
      10,
      26,
      19,
    ]) {
      await (reading === 'restart'
        ? wearer.restartProcess()
        : updateVest({batteryPct: reading}, 1000));
    }
    expect(
      (await listEvents('low_battery')).map(event => event.severity),
    ).toEqual(['warning', 'critical', 'warning']);
    expect(wearer.listNotifiedTitles()).toEqual([
      'Your vest needs charging',
      'Charge your vest now',
      'Your vest needs charging',
    ]);
  });

  test.each([255, -1])(
    'a battery reading of %i is unknown and fires nothing',
    async batteryPct => {
      await updateVest({batteryPct});
      expect(guardian.getState().serverData.wearers).toMatchObject([
        {status: 'ok', vest: {batteryPct: null}},
      ]);
      expect(await listEvents('low_battery')).toEqual([]);
    },
  );

  test('a used cartridge says what to do', async () => {
    await updateVest({cartridge: 'used'});
    expect(wearer.listNotificationHistory()).toMatchObject([
      {body: 'The airbag has fired. Replace the cartridge.'},
    ]);
  });

  test('muting silences the notification and keeps the event', async () => {
    await wearer.callApi('PATCH /me', {muteFaults: true, muteLowBattery: true});
    await wearer.getManagers().refreshData();
    await updateVest({batteryPct: 5, faults: ['sensor']});
    expect((await listEvents()).map(event => event.type)).toEqual([
      'armed',
      'low_battery',
      'fault',
    ]);
    expect(wearer.listNotifiedTitles()).toEqual([]);
  });
});

describe('heartbeat', () => {
  test('is sent every 60 s while armed, and not while disarmed', async () => {
    await clock.advanceTime(3 * MINUTE_MS);
    expect(listVestUploads()).toHaveLength(3);
    await updateVest({armed: false}, 10 * MINUTE_MS);
    expect(listVestUploads()).toHaveLength(4);
  });

  test('has one upload in flight, followed by the latest state', async () => {
    wearer.network.interceptRequests((_config, forwardRequest) =>
      new Promise(resolve => clock.scheduleTimeout(resolve, 1000)).then(
        forwardRequest,
      ),
    );
    for (const batteryPct of [80, 79, 78]) {
      await updateVest({batteryPct}, 100);
    }
    await clock.advanceTime(2000);
    expect(listVestUploads().map(({data}) => data.batteryPct)).toEqual([
      80, 78,
    ]);
  });
});

describe('reminders', () => {
  test.each([
    ['the app is killed', () => wearer.killProcess()],
    ['the vest is out of range', () => updateVest({isInRange: false})],
  ])(
    '"Protection has stopped" appears 5 min after %s',
    async (_name, stopProtection) => {
      await clock.advanceTime(10 * MINUTE_MS);
      await stopProtection();
      await clock.advanceTime(5 * MINUTE_MS - 1);
      expect(wearer.listNotifiedTitles()).toEqual([]);
      await clock.advanceTime(1);
      expect(wearer.listNotifiedTitles()).toEqual(['Protection has stopped']);
    },
  );

  test.each([
    ['Everyday', ['Your vest is not armed']],
    ['Height Pro', []],
  ])(
    'a disarmed %s vest shows %j after 14 h',
    async (model, expectedTitles) => {
      getVestManager().forgetVest();
      await updateVest({model});
      await getVestManager().pairVest(FAKE_VEST_DEVICE_ID);
      await getVestManager().setVestArmed(false);
      await updateVest({isInRange: false}, 14 * HOUR_MS - 1);
      await wearer.restartProcess();
      expect(wearer.listNotifiedTitles()).toEqual([]);
      await clock.advanceTime(1);
      expect(wearer.listNotifiedTitles()).toEqual(expectedTitles);
      await clock.advanceTime(48 * HOUR_MS);
      expect(wearer.listNotifiedTitles()).toEqual(expectedTitles);
    },
  );
});
