import {
  CRITICAL_BATTERY_PCT,
  LOW_BATTERY_PCT,
  VEST_FAULTS,
  type VestState,
} from './vest';

/** The same codes as the `detail` of a `fault` or `low_battery` event. */
const VEST_PROBLEMS = [
  'cartridge_used',
  'cartridge_missing',
  'cartridge_expired',
  'cartridge_unknown',
  ...VEST_FAULTS.map(fault => `fault_${fault}` as const),
  'fault_other',
  'battery_critical',
  'battery_low',
] as const;
export type VestProblem = (typeof VEST_PROBLEMS)[number];

export type VestHealth = Pick<VestState, 'batteryPct' | 'cartridge' | 'faults'>;

/** Returns `fault_other` for a code that a newer firmware defines. */
export function parseVestProblem(detail: string): VestProblem {
  return VEST_PROBLEMS.find(problem => problem === detail) ?? 'fault_other';
}

export function listVestProblems({
  batteryPct,
  cartridge,
  faults,
}: VestHealth): VestProblem[] {
  const problems = new Set<VestProblem>();
  if (cartridge !== 'ok') {
    problems.add(`cartridge_${cartridge}`);
  }
  faults.forEach(fault => problems.add(parseVestProblem(`fault_${fault}`)));
  if (batteryPct !== null && batteryPct < LOW_BATTERY_PCT) {
    problems.add(
      batteryPct <= CRITICAL_BATTERY_PCT ? 'battery_critical' : 'battery_low',
    );
  }
  return [...problems];
}
