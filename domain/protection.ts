import type {Link} from './link';
import type {User} from './user';
import {hasCriticalFault} from './vest';
import type {VestHealth} from './vestProblems';

/**
 * `blocking` rules out the protected status, `urgent` is also shown on Home,
 * `minor` is only counted there, and `suggestion` appears in the checklist alone.
 */
export const PROBLEM_LEVELS = {
  bluetoothDenied: 'blocking',
  bluetoothOff: 'blocking',
  noVest: 'blocking',
  vestDisconnected: 'blocking',
  vestDisarmed: 'blocking',
  vestFault: 'blocking',
  noGuardian: 'blocking',
  offline: 'blocking',
  guardianAlarmDenied: 'blocking',
  wearerAlarmDenied: 'urgent',
  guardiansUnreachable: 'urgent',
  locationDenied: 'minor',
  backgroundLocationDenied: 'minor',
  fullScreenAlarmDenied: 'minor',
  batteryRestricted: 'minor',
  emailUnconfirmed: 'minor',
  noEmergencyNote: 'suggestion',
  noPhone: 'suggestion',
} as const;
export type Problem = keyof typeof PROBLEM_LEVELS;
type ProblemLevel = (typeof PROBLEM_LEVELS)[Problem];

/** Fixing a listed problem also leads the user through the keyed one. */
const SUPERSEDING_PROBLEMS: Partial<Record<Problem, Problem[]>> = {
  bluetoothDenied: ['noVest'],
  bluetoothOff: ['noVest'],
  vestDisconnected: ['bluetoothDenied', 'bluetoothOff'],
};

type CheckName =
  | 'bluetooth'
  | 'vest'
  | 'guardians'
  | 'server'
  | 'notifications'
  | 'fullScreenAlarm'
  | 'location'
  | 'batteryExemption'
  | 'email'
  | 'emergencyNote'
  | 'phone';

type CheckResult = Problem | 'passed' | 'pending';

interface Check {
  name: CheckName;
  result: CheckResult;
}

type PermissionState = 'granted' | 'denied' | 'blocked' | 'notApplicable';

/** A null or absent value has not been read yet. */
interface ChecklistInput {
  user: Pick<User, 'phone' | 'emergencyNote' | 'emailStatus'> | null;
  isServerReachable: boolean | null;
  permissions: Partial<
    Record<CheckName | 'backgroundLocation', PermissionState>
  >;
}

interface WearerChecklistInput extends ChecklistInput {
  isBluetoothOn: boolean | null;
  isVestConnected: boolean;
  /** Null when no vest is paired. */
  vest: (VestHealth & {armed: boolean}) | null;
  links: Pick<Link, 'status' | 'reachability'>[] | null;
}

interface ProtectionSummary {
  status: 'protected' | 'pending' | 'unprotected';
  /** The blocking and urgent problems, without those that another supersedes. */
  urgentProblems: Problem[];
  /** Excludes suggestions. */
  problemCount: number;
}

/** Returns null when the operating system has no such permission. */
function checkPermission(
  state: PermissionState | undefined,
  problem: Problem,
): CheckResult | null {
  const results = {
    granted: 'passed',
    denied: problem,
    blocked: problem,
    notApplicable: null,
  } as const;
  return state ? results[state] : 'pending';
}

function checkCondition(isMet: boolean | null, problem: Problem): CheckResult {
  if (isMet === null) {
    return 'pending';
  }
  return isMet ? 'passed' : problem;
}

function checkVest({vest, isVestConnected}: WearerChecklistInput): CheckResult {
  if (!vest) {
    return 'noVest';
  }
  if (!isVestConnected) {
    return 'vestDisconnected';
  }
  return vest.armed
    ? checkCondition(!hasCriticalFault(vest), 'vestFault')
    : 'vestDisarmed';
}

function checkGuardians({
  links,
  isServerReachable,
}: WearerChecklistInput): CheckResult {
  if (!links) {
    return 'pending';
  }
  const activeLinks = links.filter(link => link.status === 'active');
  if (activeLinks.length === 0) {
    return 'noGuardian';
  }
  // Cached reachability says nothing about the present.
  return isServerReachable &&
    activeLinks.every(link => link.reachability === 'none')
    ? 'guardiansUnreachable'
    : 'passed';
}

type CheckEntry = [CheckName, CheckResult | null];

function listPhoneChecks(
  {permissions, isServerReachable}: ChecklistInput,
  alarmProblem: Problem,
): CheckEntry[] {
  const {notifications, fullScreenAlarm, batteryExemption} = permissions;
  return [
    ['server', checkCondition(isServerReachable, 'offline')],
    ['notifications', checkPermission(notifications, alarmProblem)],
    [
      'fullScreenAlarm',
      checkPermission(fullScreenAlarm, 'fullScreenAlarmDenied'),
    ],
    [
      'batteryExemption',
      checkPermission(batteryExemption, 'batteryRestricted'),
    ],
  ];
}

function toChecks(entries: CheckEntry[]): Check[] {
  return entries.flatMap(([name, result]) => (result ? [{name, result}] : []));
}

export function buildWearerChecklist(input: WearerChecklistInput): Check[] {
  const {user, isBluetoothOn} = input;
  const {bluetooth, location, backgroundLocation} = input.permissions;
  return toChecks([
    [
      'bluetooth',
      bluetooth === 'granted'
        ? checkCondition(isBluetoothOn, 'bluetoothOff')
        : checkPermission(bluetooth, 'bluetoothDenied'),
    ],
    ['vest', checkVest(input)],
    ['guardians', checkGuardians(input)],
    [
      'location',
      location === 'granted'
        ? checkPermission(backgroundLocation, 'backgroundLocationDenied')
        : checkPermission(location, 'locationDenied'),
    ],
    ...listPhoneChecks(input, 'wearerAlarmDenied'),
    [
      'emergencyNote',
      checkCondition(user && user.emergencyNote !== null, 'noEmergencyNote'),
    ],
    ['phone', checkCondition(user && user.phone !== null, 'noPhone')],
  ]);
}

export function buildGuardianChecklist(input: ChecklistInput): Check[] {
  const {user} = input;
  const emailResults = {
    confirmed: 'passed',
    unconfirmed: 'emailUnconfirmed',
    unavailable: null,
  } as const;
  return toChecks([
    ...listPhoneChecks(input, 'guardianAlarmDenied'),
    ['email', user ? emailResults[user.emailStatus] : 'pending'],
    ['phone', checkCondition(user && user.phone !== null, 'noPhone')],
  ]);
}

/** Returns the problems in the order of PROBLEM_LEVELS: the most serious first. */
export function listProblems(checks: Check[]): Problem[] {
  return (Object.keys(PROBLEM_LEVELS) as Problem[]).filter(problem =>
    checks.some(check => check.result === problem),
  );
}

export function summarizeChecklist(checks: Check[]): ProtectionSummary {
  const problems = listProblems(checks);
  const filterByLevel = (...levels: ProblemLevel[]): Problem[] =>
    problems.filter(problem => levels.includes(PROBLEM_LEVELS[problem]));
  const unblockedStatus = checks.some(check => check.result === 'pending')
    ? 'pending'
    : 'protected';
  return {
    status:
      filterByLevel('blocking').length > 0 ? 'unprotected' : unblockedStatus,
    urgentProblems: filterByLevel('blocking', 'urgent').filter(
      problem =>
        !SUPERSEDING_PROBLEMS[problem]?.some(other => problems.includes(other)),
    ),
    problemCount: filterByLevel('blocking', 'urgent', 'minor').length,
  };
}
