import type {EventInput} from './event';
import {CRITICAL_BATTERY_PCT, LOW_BATTERY_PCT} from './vest';
import type {StatusFrame} from './vestProtocol/frames';

const BATTERY_RESET_PCT = 25;

type BatteryLevel = 'normal' | 'low' | 'critical';

export interface VestReading extends StatusFrame {
  /** The lowest level reported since the battery was last charged. */
  batteryLevel: BatteryLevel;
}

export type VestEvent = Pick<EventInput, 'type' | 'severity' | 'detail'>;

/** The first frame of a pairing is compared with this reading. */
export const INITIAL_VEST_READING: VestReading = {
  armed: false,
  batteryPct: null,
  batteryLevel: 'normal',
  cartridge: 'ok',
  faults: [],
};

function deriveBatteryLevel(
  previousLevel: BatteryLevel,
  batteryPct: number | null,
): BatteryLevel {
  if (batteryPct === null) {
    return previousLevel;
  }
  if (batteryPct > BATTERY_RESET_PCT) {
    return 'normal';
  }
  if (batteryPct <= CRITICAL_BATTERY_PCT) {
    return 'critical';
  }
  return batteryPct < LOW_BATTERY_PCT && previousLevel === 'normal'
    ? 'low'
    : previousLevel;
}

export function deriveVestReading(
  previous: VestReading,
  frame: StatusFrame,
): VestReading {
  return {
    ...frame,
    batteryLevel: deriveBatteryLevel(previous.batteryLevel, frame.batteryPct),
  };
}

export function deriveVestEvents(
  previous: VestReading,
  current: VestReading,
): VestEvent[] {
  const {armed, batteryLevel, cartridge, faults} = current;
  const events: VestEvent[] = [];
  if (armed !== previous.armed) {
    events.push({type: armed ? 'armed' : 'disarmed', severity: 'info'});
  }
  if (batteryLevel !== previous.batteryLevel && batteryLevel !== 'normal') {
    events.push({
      type: 'low_battery',
      severity: batteryLevel === 'low' ? 'warning' : 'critical',
      detail: `battery_${batteryLevel}`,
    });
  }
  if (cartridge !== previous.cartridge) {
    const detail = `cartridge_${cartridge}`;
    events.push(
      cartridge === 'ok'
        ? {type: 'cartridge', severity: 'info', detail}
        : {type: 'fault', severity: 'critical', detail},
    );
  }
  for (const fault of faults) {
    if (!previous.faults.includes(fault)) {
      events.push({
        type: 'fault',
        severity: 'critical',
        detail: `fault_${fault}`,
      });
    }
  }
  return events;
}
