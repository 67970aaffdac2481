import fc from 'fast-check';
import {DAY_MS, HOUR_MS} from '../../domain/time';

const phoneName = fc.constantFrom('wearer', 'wearer', 'wearer', 'guardian');
const clockOffsetMs = fc.constantFrom(
  0,
  20_000,
  -20_000,
  HOUR_MS,
  -HOUR_MS,
  400 * DAY_MS,
  -400 * DAY_MS,
);
/** Mostly short, so that steps overlap a countdown; two values straddle its end. */
const delayMs = fc.oneof(
  {weight: 7, arbitrary: fc.constantFrom(0, 0, 500, 1000, 2500, 6000)},
  {weight: 1, arbitrary: fc.constantFrom(15_000, 29_500, 30_000)},
);

/** The weight and the parameters of each step type. */
const STEP_TYPES = {
  detectFall: [6, {}],
  detectVestFault: [2, {}],
  cancelAlert: [5, {}],
  sendAlert: [2, {}],
  acknowledgeAlert: [1, {}],
  setConnectivity: [
    5,
    {
      phoneName,
      mode: fc.constantFrom('offline', 'offline', 'online', 'httpOnly'),
    },
  ],
  loseMessages: [
    4,
    {
      phoneName,
      losses: fc.array(fc.constantFrom('request', 'response', 'none'), {
        minLength: 1,
        maxLength: 5,
      }),
      timeoutMs: fc.constantFrom(0, 10_000),
    },
  ],
  duplicateFrames: [2, {}],
  toggleBluetoothRange: [2, {}],
  crashApp: [5, {phoneName, downtimeMs: fc.constantFrom(0, 0, 5000, 40_000)}],
  crashAppAtWrite: [4, {writeIndex: fc.nat(7)}],
  setStorageMode: [
    3,
    {mode: fc.constantFrom('slow', 'unwritable', 'unreadable', 'healthy')},
  ],
  stepClock: [1, {phoneName, clockOffsetMs}],
  restartServer: [1, {downtimeMs: fc.constantFrom(0, 5000, 40_000)}],
};

function createStepArbitrary(type) {
  return fc.record(
    {type: fc.constant(type), ...STEP_TYPES[type][1], delayMs},
    {noNullPrototype: true},
  );
}

function createStepListArbitrary(types, lengthConstraints) {
  const weightedSteps = types.map(type => ({
    weight: STEP_TYPES[type][0],
    arbitrary: createStepArbitrary(type),
  }));
  return fc.array(fc.oneof(...weightedSteps), lengthConstraints);
}

const allTypes = Object.keys(STEP_TYPES);
const typesBeforeFall = allTypes.filter(
  type => !/Alert$|^duplicateFrames$/.test(type),
);

/** Up to 3 faults, a fall, then 2 to 10 steps of any type. `delayMs` passes after each. */
export const scheduleArbitrary = fc.record(
  {
    wearerClockOffsetMs: clockOffsetMs,
    guardianClockOffsetMs: clockOffsetMs,
    steps: fc
      .tuple(
        createStepListArbitrary(typesBeforeFall, {maxLength: 3}),
        createStepArbitrary('detectFall'),
        createStepListArbitrary(allTypes, {minLength: 2, maxLength: 10}),
      )
      .map(steps => steps.flat()),
  },
  {noNullPrototype: true},
);
