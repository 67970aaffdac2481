import {utf8} from '@scure/base';
import {createNanoEvents} from 'nanoevents';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Clock} from '../../domain/clock';
import {SECOND_MS} from '../../domain/time';
import {CARTRIDGE_STATES, VEST_FAULTS, type Cartridge} from '../../domain/vest';
import {isHeightModel, VEST_MODELS} from '../../domain/vestModels';
import {
  CHARACTERISTICS,
  type CharacteristicAddress,
} from '../../domain/vestProtocol/gattProfile';
import type {Unsubscribe} from '../../src/platform/unsubscribe';
import {scheduleInterval} from './scheduleInterval';

const STATUS_INTERVAL_MS = 30 * SECOND_MS;
const EVENT_REPEAT_INTERVAL_MS = 2 * SECOND_MS;
const DROP_HEIGHT_CM = 320;

interface FakeVestState {
  model: string;
  serial: string;
  firmware: string;
  armed: boolean;
  batteryPct: number;
  cartridge: Cartridge;
  faults: (typeof VEST_FAULTS)[number][];
  isInRange: boolean;
  /** Simulates a firmware hang: the link stays up and nothing is answered. */
  isUnresponsive: boolean;
  bootCount: number;
  lastSequenceNumber: number;
  unacknowledgedFalls: {sequenceNumber: number; detectedAtMs: number}[];
}

/** The vest's side of docs/vest-protocol.md, written without the app's codec. */
export interface FakeVest {
  state: StoreApi<FakeVestState>;
  simulateFall: () => void;
  readValue: (address: CharacteristicAddress) => Uint8Array;
  writeCommand: (bytes: Uint8Array) => void;
  /** Notifies `listener` of each frame of `address` until unsubscribed. */
  subscribeToValue: (
    address: CharacteristicAddress,
    listener: (value: Uint8Array) => void,
  ) => Unsubscribe;
}

function encodeStatus({
  armed,
  batteryPct,
  cartridge,
  faults,
}: FakeVestState): Uint8Array {
  const faultMask = faults.reduce(
    (mask, fault) => mask | (1 << VEST_FAULTS.indexOf(fault)),
    0,
  );
  return Uint8Array.of(
    1,
    Number(armed),
    batteryPct,
    CARTRIDGE_STATES.indexOf(cartridge),
    faultMask,
    0,
  );
}

function encodeFalls(
  {unacknowledgedFalls, bootCount, model}: FakeVestState,
  nowMs: number,
): Uint8Array[] {
  return unacknowledgedFalls.map(({sequenceNumber, detectedAtMs}) => {
    const view = new DataView(new ArrayBuffer(14));
    view.setUint8(0, 1);
    view.setUint8(1, 1);
    view.setUint32(2, bootCount, true);
    view.setUint16(6, sequenceNumber, true);
    view.setUint32(8, nowMs - detectedAtMs, true);
    view.setUint16(12, isHeightModel(model) ? DROP_HEIGHT_CM : 0xffff, true);
    return new Uint8Array(view.buffer);
  });
}

export function createFakeVest(clock: Clock): FakeVest {
  const emitter = createNanoEvents<{fall: () => void}>();
  const state = createStore<FakeVestState>(() => ({
    model: VEST_MODELS[0].name,
    serial: 'VL-204817',
    firmware: '1.4.2',
    armed: false,
    batteryPct: 82,
    cartridge: 'ok',
    faults: [],
    isInRange: true,
    isUnresponsive: false,
    bootCount: 1,
    lastSequenceNumber: 0,
    unacknowledgedFalls: [],
  }));

  function simulateFall(): void {
    const {lastSequenceNumber, unacknowledgedFalls} = state.getState();
    const fall = {
      sequenceNumber: lastSequenceNumber + 1,
      detectedAtMs: clock.getTime(),
    };
    state.setState({
      lastSequenceNumber: fall.sequenceNumber,
      unacknowledgedFalls: [...unacknowledgedFalls, fall],
    });
    emitter.emit('fall');
  }

  function readValue(address: CharacteristicAddress): Uint8Array {
    const label = (['model', 'serial', 'firmware'] as const).find(
      name => CHARACTERISTICS[name] === address,
    );
    return label
      ? utf8.decode(state.getState()[label])
      : encodeStatus(state.getState());
  }

  function writeCommand(bytes: Uint8Array): void {
    const view = new DataView(bytes.buffer, bytes.byteOffset);
    const opcode = view.getUint8(1);
    const {bootCount, unacknowledgedFalls} = state.getState();
    if (opcode !== 3) {
      state.setState({armed: opcode === 1});
    } else if (view.getUint32(2, true) === bootCount) {
      state.setState({
        unacknowledgedFalls: unacknowledgedFalls.filter(
          fall => fall.sequenceNumber !== view.getUint16(6, true),
        ),
      });
    }
  }

  function subscribeToValue(
    address: CharacteristicAddress,
    listener: (value: Uint8Array) => void,
  ): Unsubscribe {
    const notifyStatus = (): void => listener(encodeStatus(state.getState()));
    const notifyFalls = (): void =>
      encodeFalls(state.getState(), clock.getTime()).forEach(frame =>
        listener(frame),
      );
    const subscriptions =
      address === CHARACTERISTICS.event
        ? [
            emitter.on('fall', notifyFalls),
            scheduleInterval(clock, notifyFalls, EVENT_REPEAT_INTERVAL_MS),
          ]
        : [
            scheduleInterval(clock, notifyStatus, STATUS_INTERVAL_MS),
            state.subscribe((current, previous) => {
              if (
                encodeStatus(current).join() !== encodeStatus(previous).join()
              ) {
                notifyStatus();
              }
            }),
          ];
    if (address === CHARACTERISTICS.event) {
      notifyFalls();
    }
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {state, simulateFall, readValue, writeCommand, subscribeToValue};
}
