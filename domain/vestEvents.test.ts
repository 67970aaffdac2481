import {
  deriveVestEvents,
  deriveVestReading,
  INITIAL_VEST_READING,
} from './vestEvents';

/** Returns the events of each successive change to the vest's status. */
function collectEvents(changes) {
  let reading = INITIAL_VEST_READING;
  return changes.flatMap(change => {
    const previous = reading;
    reading = deriveVestReading(previous, {...previous, ...change});
    return deriveVestEvents(previous, reading);
  });
}

test.each([
  [[20], []],
  [[19, 18], ['warning']],
  [[19, 25, 19], ['warning']],
  [
    [19, 26, 19],
    ['warning', 'warning'],
  ],
  [
    [11, 10, 9, 11, 10],
    ['warning', 'critical'],
  ],
  [[30, 8, 15], ['critical']],
  [
    [8, 26, 8],
    ['critical', 'critical'],
  ],
  [[null], []],
  [[19, null, 19], ['warning']],
])('battery readings %j fire %j', (readings, expectedSeverities) => {
  const events = collectEvents(readings.map(batteryPct => ({batteryPct})));
  expect(events.map(event => event.severity)).toEqual(expectedSeverities);
});

test('each cartridge change fires one event', () => {
  const states = ['ok', 'used', 'used', 'missing', 'ok'];
  expect(collectEvents(states.map(cartridge => ({cartridge})))).toEqual([
    {type: 'fault', severity: 'critical', detail: 'cartridge_used'},
    {type: 'fault', severity: 'critical', detail: 'cartridge_missing'},
    {type: 'cartridge', severity: 'info', detail: 'cartridge_ok'},
  ]);
});

test('a fault fires when it appears, and not while it lasts', () => {
  const faultLists = [['sensor'], ['sensor', 'memory'], [], ['sensor']];
  const events = collectEvents(faultLists.map(faults => ({faults})));
  expect(events.map(event => event.detail)).toEqual([
    'fault_sensor',
    'fault_memory',
    'fault_sensor',
  ]);
});

test('arming and disarming each fire once', () => {
  const events = collectEvents(
    [false, true, true, false].map(armed => ({armed})),
  );
  expect(events.map(event => event.type)).toEqual(['armed', 'disarmed']);
});
