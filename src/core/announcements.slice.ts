import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AlertState} from '../../domain/alert';
import {closeSession} from './session.slice';

/** What this guardian's phone has already announced about an active alert. */
export interface Announcement {
  state: AlertState;
  repeatCount: number;
  hasPosition: boolean;
  isSounding: boolean;
  /** True once a notification or the Alert screen has displayed it. */
  isDisplayed: boolean;
}

const initialState: Record<string, Announcement> = {};

export const announcementsSlice = createSlice({
  name: 'announcements',
  initialState,
  reducers: {
    storeAnnouncement: (
      state,
      {payload}: PayloadAction<{alertId: string; announcement: Announcement}>,
    ) => {
      state[payload.alertId] = payload.announcement;
    },
    updateAnnouncement: (
      state,
      {
        payload,
      }: PayloadAction<{alertId: string; changes: Partial<Announcement>}>,
    ) => {
      Object.assign(state[payload.alertId] ?? {}, payload.changes);
    },
    removeAnnouncement: (state, {payload: alertId}: PayloadAction<string>) => {
      delete state[alertId];
    },
  },
  extraReducers: builder => builder.addCase(closeSession, () => initialState),
  selectors: {
    selectIsAlertSounding: (state, alertId: string) =>
      state[alertId]?.isSounding ?? false,
  },
});

export const {storeAnnouncement, updateAnnouncement, removeAnnouncement} =
  announcementsSlice.actions;
export const {selectIsAlertSounding} = announcementsSlice.selectors;
