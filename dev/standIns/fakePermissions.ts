import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
} from '../../src/platform/permissions';

/** The last two say how the user will answer the system prompt. */
export const PERMISSION_SETTINGS = [
  'granted',
  'grantOnRequest',
  'blockOnRequest',
] as const;
type PermissionSetting = (typeof PERMISSION_SETTINGS)[number];

type PermissionSettings = Record<PermissionName, PermissionSetting>;

export interface FakePermissions extends Permissions {
  state: StoreApi<PermissionSettings>;
  grantAllPermissions: () => void;
}

function createSettings(setting: PermissionSetting): PermissionSettings {
  return Object.fromEntries(
    PERMISSION_NAMES.map(name => [name, setting]),
  ) as PermissionSettings;
}

export function createFakePermissions(): FakePermissions {
  const state = createStore(() => createSettings('grantOnRequest'));
  return {
    state,
    grantAllPermissions: () => state.setState(createSettings('granted')),
    checkPermission: name =>
      Promise.resolve(
        state.getState()[name] === 'granted' ? 'granted' : 'denied',
      ),
    requestPermission: name => {
      if (state.getState()[name] === 'blockOnRequest') {
        return Promise.resolve('blocked');
      }
      state.setState({[name]: 'granted'});
      return Promise.resolve('granted');
    },
  };
}
