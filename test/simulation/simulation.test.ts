import {randomUUID} from 'node:crypto';
import {startSimulation} from './simulation';

/** The first upload of each event is intact, so only a retry can cause a failure. */
function createIdempotencyMutation() {
  const uploadedIds = new Set();
  const replaceRetriedId = event => {
    const id = uploadedIds.has(event.id) ? randomUUID() : event.id;
    uploadedIds.add(id);
    return {...event, id};
  };
  return {
    mutateRequest: ({data, ...config}) => ({
      ...config,
      data: data?.events
        ? {...data, events: data.events.map(replaceRetriedId)}
        : data,
    }),
  };
}

/** Writes report success and store nothing. */
const PERSISTENCE_MUTATION = {
  mutateStorage: storage => ({...storage, setItem: async () => undefined}),
};

jest.setTimeout(120_000);

let simulation;

beforeAll(async () => {
  simulation = await startSimulation();
});

afterAll(() => simulation.closeSimulation());

test('random fault schedules keep every guarantee', async () => {
  const totals = await simulation.checkSchedules({seed: 1, numRuns: 25});
  expect(Object.keys(totals)).toEqual(
    expect.arrayContaining([
      'bluetoothDrop',
      'cancelledAlert',
      'clockStep',
      'crash',
      'duplicateFrame',
      'interruptedWrite',
      'lostRequest',
      'lostResponse',
      'send',
      'sentAlert',
      'serverRestart',
      'storageFault',
    ]),
  );
});

test.each([
  {
    property: 'idempotency',
    mutation: createIdempotencyMutation(),
    steps: [
      {
        type: 'loseMessages',
        phoneName: 'wearer',
        losses: ['response'],
        timeoutMs: 0,
        delayMs: 0,
      },
      {type: 'detectFall', delayMs: 0},
    ],
    expectedMessage: 'duplicates a fall',
  },
  {
    property: 'persistence',
    mutation: PERSISTENCE_MUTATION,
    steps: [
      {
        type: 'setConnectivity',
        phoneName: 'wearer',
        mode: 'offline',
        delayMs: 0,
      },
      {type: 'detectFall', delayMs: 0},
      {type: 'crashApp', phoneName: 'wearer', downtimeMs: 0, delayMs: 0},
    ],
    expectedMessage: 'fall 1 was not cancelled and has no sent alert',
  },
])(
  'a passing schedule fails once $property is broken',
  async ({mutation, steps, expectedMessage}) => {
    const schedule = {wearerClockOffsetMs: 0, guardianClockOffsetMs: 0, steps};
    const parameters = {examples: [[schedule]], numRuns: 1, endOnFailure: true};
    await simulation.checkSchedules(parameters);
    await expect(
      simulation.checkSchedules({...parameters, mutation}),
    ).rejects.toThrow(expectedMessage);
  },
);
