import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PermissionName, PermissionStatus} from '../platform/permissions';

/** A permission is absent until its first check returns. */
type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

const initialState: PermissionStatuses = {};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    setPermissionStatus: (
      state,
      {
        payload,
      }: PayloadAction<{name: PermissionName; status: PermissionStatus}>,
    ) => {
      state[payload.name] = payload.status;
    },
  },
  selectors: {selectPermissions: state => state},
});

export function isPermissionMissing(
  status: PermissionStatus | undefined,
): boolean {
  return status === 'denied' || status === 'blocked';
}

export const {setPermissionStatus} = permissionsSlice.actions;
export const {selectPermissions} = permissionsSlice.selectors;
