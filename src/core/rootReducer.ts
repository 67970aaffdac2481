import {
  combineSlices,
  createReducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {api} from '../services/api';
import {announcementsSlice} from './announcements.slice';
import {bluetoothSlice} from './bluetooth.slice';
import {connectionSlice} from './connection.slice';
import {localAlertsSlice} from './localAlerts.slice';
import {locationSlice} from './location.slice';
import {navigationSlice} from './navigation.slice';
import {permissionsSlice} from './permissions.slice';
import {preferencesSlice} from './preferences.slice';
import {serverDataSlice} from './serverData/serverData.slice';
import {sessionSlice, setStateOwner} from './session.slice';
import {vestSlice} from './vest.slice';

const combinedReducer = combineSlices(
  api,
  announcementsSlice,
  bluetoothSlice,
  connectionSlice,
  localAlertsSlice,
  locationSlice,
  navigationSlice,
  permissionsSlice,
  preferencesSlice,
  serverDataSlice,
  sessionSlice,
  vestSlice,
  {
    ownerId: createReducer<string | null>(null, builder =>
      builder.addCase(setStateOwner, (_ownerId, action) => action.payload),
    ),
  },
);

export type RootState = ReturnType<typeof combinedReducer>;

/**
 * The vest pairing survives a sign-out, so protection resumes at the next
 * sign-in. A different owner keeps only the state that describes the phone.
 */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (
    state &&
    setStateOwner.match(action) &&
    action.payload !== state.ownerId
  ) {
    const {permissions, preferences, session} = state;
    return combinedReducer(
      {api: state.api, permissions, preferences, session},
      action,
    );
  }
  return combinedReducer(state, action);
}
