import {createContext, useContext} from 'react';
import type {GuardianAlertManager} from '../managers/alerts/guardianAlertManager';
import type {Runtime} from '../managers/runtime';
import type {
  AccountManagers,
  WearerManagers,
} from '../managers/session/accountManagers';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

function requireDefined<Value>(value: Value | undefined, name: string): Value {
  if (value === undefined) {
    throw new Error(`${name} is undefined`);
  }
  return value;
}

export function useRuntime(): Runtime {
  return requireDefined(useContext(RuntimeContext), 'RuntimeContext');
}

export function useAccountManagers(): AccountManagers {
  return requireDefined(useRuntime().sessionManager.getManagers(), 'managers');
}

export function useWearerManagers(): WearerManagers {
  return requireDefined(useAccountManagers().wearer, 'managers.wearer');
}

export function useGuardianManager(): GuardianAlertManager {
  return requireDefined(useAccountManagers().guardian, 'managers.guardian');
}
