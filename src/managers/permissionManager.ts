import {setPermissionStatus} from '../core/permissions.slice';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../platform/permissions';
import type {RuntimeContext} from './support/context';

export interface PermissionManager {
  refreshPermissions: () => Promise<void>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
}

export function createPermissionManager({
  platform: {permissions},
  store,
}: RuntimeContext): PermissionManager {
  async function refreshPermission(name: PermissionName): Promise<void> {
    const status = await permissions.checkPermission(name);
    // Android reports `blocked` only in answer to a request.
    if (
      status !== 'denied' ||
      store.getState().permissions[name] !== 'blocked'
    ) {
      store.dispatch(setPermissionStatus({name, status}));
    }
  }

  async function refreshPermissions(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map(refreshPermission));
  }

  return {
    refreshPermissions,
    requestPermission: async name => {
      const status = await permissions.requestPermission(name);
      store.dispatch(setPermissionStatus({name, status}));
      // One prompt can change several permissions.
      await refreshPermissions();
      return status;
    },
  };
}
