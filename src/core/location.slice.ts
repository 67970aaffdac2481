import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Position} from '../../domain/position';
import type {RootState} from './rootReducer';

interface LocationState {
  /** The wearer's choice while the server has not stored it. */
  pendingSharing: boolean | null;
  /** The last fix recorded for sharing. */
  lastFix: Position | null;
}

const initialState: LocationState = {pendingSharing: null, lastFix: null};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setLocationSharing: (_state, action: PayloadAction<boolean>) => ({
      pendingSharing: action.payload,
      lastFix: null,
    }),
    confirmLocationSharing: (state, action: PayloadAction<boolean>) => {
      if (state.pendingSharing === action.payload) {
        state.pendingSharing = null;
      }
    },
    storeLastFix: (state, action: PayloadAction<Position>) => {
      state.lastFix = action.payload;
    },
  },
  selectors: {selectLastFix: state => state.lastFix},
});

export function selectIsSharingLocation(state: RootState): boolean {
  return (
    state.location.pendingSharing ??
    state.serverData.user?.locationSharing ??
    false
  );
}

export function selectIsSharingConfirmed(state: RootState): boolean {
  return (
    state.location.pendingSharing === null && selectIsSharingLocation(state)
  );
}

export const {setLocationSharing, confirmLocationSharing, storeLastFix} =
  locationSlice.actions;
export const {selectLastFix} = locationSlice.selectors;
