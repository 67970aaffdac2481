import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NotificationTarget} from '../platform/notifications';
import {closeSession} from './session.slice';

interface NavigationState {
  /** A screen requested from outside React. The navigator opens and clears it. */
  pendingTarget: NotificationTarget | null;
}

const initialState: NavigationState = {pendingTarget: null};

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    setPendingTarget: (
      state,
      action: PayloadAction<NotificationTarget | null>,
    ) => {
      state.pendingTarget = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(closeSession, () => initialState),
  selectors: {selectPendingTarget: state => state.pendingTarget},
});

export const {setPendingTarget} = navigationSlice.actions;
export const {selectPendingTarget} = navigationSlice.selectors;
