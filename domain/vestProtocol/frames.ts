import {CARTRIDGE_STATES, VEST_FAULTS, type VestState} from '../vest';

// docs/vest-protocol.md specifies each layout. Integers are little-endian.
const PROTOCOL_VERSION = 1;
const STATUS_FRAME_LENGTH = 6;
const EVENT_FRAME_LENGTH = 14;
const FAULT_BIT_COUNT = 16;
const ARMED_FLAG = 0x01;
const FALL_EVENT_KIND = 0x01;
const NO_DROP_HEIGHT = 0xffff;
const OPCODES = {arm: 0x01, disarm: 0x02, acknowledge: 0x03};

export type StatusFrame = Pick<
  VestState,
  'armed' | 'batteryPct' | 'cartridge' | 'faults'
>;

export interface EventFrame {
  /** False for an event kind that a newer firmware defines. */
  isFall: boolean;
  bootCount: number;
  sequenceNumber: number;
  /** Time from the detection to this transmission. */
  ageMs: number;
  dropHeightM: number | undefined;
}

/** Trailing bytes are ignored, so a firmware can append fields. */
function openFrame(bytes: Uint8Array, minLength: number): DataView {
  if (bytes.length < minLength) {
    throw new RangeError(
      `frame length must be at least ${minLength}, received ${bytes.length}`,
    );
  }
  if (bytes[0] !== PROTOCOL_VERSION) {
    throw new RangeError(
      `frame version must be ${PROTOCOL_VERSION}, received ${bytes[0]}`,
    );
  }
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function decodeFaults(faultMask: number): string[] {
  return Array.from({length: FAULT_BIT_COUNT}, (_, bitIndex) => bitIndex)
    .filter(bitIndex => faultMask & (1 << bitIndex))
    .map(bitIndex => VEST_FAULTS[bitIndex] ?? `bit_${bitIndex}`);
}

export function decodeStatusFrame(bytes: Uint8Array): StatusFrame {
  const view = openFrame(bytes, STATUS_FRAME_LENGTH);
  const batteryPct = view.getUint8(2);
  return {
    armed: (view.getUint8(1) & ARMED_FLAG) !== 0,
    batteryPct: batteryPct <= 100 ? batteryPct : null,
    cartridge: CARTRIDGE_STATES[view.getUint8(3)] ?? 'unknown',
    faults: decodeFaults(view.getUint16(4, true)),
  };
}

export function decodeEventFrame(bytes: Uint8Array): EventFrame {
  const view = openFrame(bytes, EVENT_FRAME_LENGTH);
  const dropHeightCm = view.getUint16(12, true);
  return {
    isFall: view.getUint8(1) === FALL_EVENT_KIND,
    bootCount: view.getUint32(2, true),
    sequenceNumber: view.getUint16(6, true),
    ageMs: view.getUint32(8, true),
    dropHeightM:
      dropHeightCm === NO_DROP_HEIGHT ? undefined : dropHeightCm / 100,
  };
}

export function encodeArmCommand(armed: boolean): Uint8Array {
  return Uint8Array.of(PROTOCOL_VERSION, armed ? OPCODES.arm : OPCODES.disarm);
}

export function encodeAckCommand({
  bootCount,
  sequenceNumber,
}: EventFrame): Uint8Array {
  const view = new DataView(new ArrayBuffer(8));
  view.setUint8(0, PROTOCOL_VERSION);
  view.setUint8(1, OPCODES.acknowledge);
  view.setUint32(2, bootCount, true);
  view.setUint16(6, sequenceNumber, true);
  return new Uint8Array(view.buffer);
}
