import {MINUTE_MS, type IsoTime} from './time';

export const CARTRIDGE_STATES = [
  'ok',
  'used',
  'missing',
  'expired',
  'unknown',
] as const;
export type Cartridge = (typeof CARTRIDGE_STATES)[number];

export const VEST_CONNECTIONS = ['connected', 'disconnected'] as const;

/** Fault codes of the Vestline GATT profile, in bit order. */
export const VEST_FAULTS = ['sensor', 'inflator', 'battery', 'memory'] as const;

/** Applies to the serial, model and firmware. */
export const MAX_VEST_LABEL_LENGTH = 64;
export const LOW_BATTERY_PCT = 20;
export const CRITICAL_BATTERY_PCT = 10;
export const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
export const VEST_OFFLINE_TIMEOUT_MS = 5 * MINUTE_MS;

/** The state of a vest as the phone uploads it. */
export interface VestState {
  serial: string;
  model: string;
  firmware: string;
  armed: boolean;
  batteryPct: number | null;
  cartridge: Cartridge;
  /** Entries of VEST_FAULTS, or codes that a newer firmware defines. */
  faults: string[];
  connection: (typeof VEST_CONNECTIONS)[number];
  /** When the phone last received a frame from the vest. */
  lastSyncAt: IsoTime;
}

export interface Vest extends VestState {
  id: string;
}

export function hasCriticalFault(
  vest: Pick<VestState, 'batteryPct' | 'cartridge' | 'faults'>,
): boolean {
  return (
    vest.cartridge !== 'ok' ||
    vest.faults.length > 0 ||
    (vest.batteryPct !== null && vest.batteryPct <= CRITICAL_BATTERY_PCT)
  );
}

export function isVestOffline(
  vest: Pick<VestState, 'armed' | 'lastSyncAt'>,
  nowMs: number,
): boolean {
  return (
    vest.armed && nowMs - Date.parse(vest.lastSyncAt) > VEST_OFFLINE_TIMEOUT_MS
  );
}
