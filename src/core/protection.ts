import {createSelector} from '@reduxjs/toolkit';
import {
  buildGuardianChecklist,
  buildWearerChecklist,
  summarizeChecklist,
} from '../../domain/protection';
import type {Role} from '../../domain/user';
import {selectBluetooth} from './bluetooth.slice';
import {selectIsServerReachable} from './connection.slice';
import {selectPermissions} from './permissions.slice';
import type {RootState} from './rootReducer';
import {selectLinks, selectUser} from './serverData/selectors';
import {selectPairedVest} from './vest.slice';

/** For screens that exist only while an account is signed in. */
export function selectRole({session}: RootState): Role {
  return session.status === 'signedIn' ? session.role : 'wearer';
}

export const selectChecklist = createSelector(
  selectRole,
  selectUser,
  selectIsServerReachable,
  selectPermissions,
  selectBluetooth,
  selectPairedVest,
  selectLinks,
  (role, user, isServerReachable, permissions, bluetooth, vest, links) => {
    const input = {user, isServerReachable, permissions};
    return role === 'guardian'
      ? buildGuardianChecklist(input)
      : buildWearerChecklist({
          ...input,
          isBluetoothOn: bluetooth.isPoweredOn,
          isVestConnected: bluetooth.isVestConnected,
          vest,
          links,
        });
  },
);

export const selectProtection = createSelector(
  selectChecklist,
  summarizeChecklist,
);
