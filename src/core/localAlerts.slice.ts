import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AlertType} from '../../domain/alert';
import type {Position} from '../../domain/position';
import type {IsoTime} from '../../domain/time';
import {closeSession} from './session.slice';

/** What the wearer's phone knows about an alert without the server. */
export interface LocalAlert {
  id: string;
  type: AlertType;
  /** This time and the others here are on the phone's clock. */
  occurredAt: IsoTime;
  /** When the alert reached the phone. */
  openedAt: IsoTime;
  position: Position | null;
  isLocating: boolean;
  /** The latest action queued for the server. */
  request: {action: 'cancel' | 'send' | 'resolve'; requestedAt: IsoTime} | null;
  isSilenced: boolean;
}

const initialState: Record<string, LocalAlert> = {};

/** The wearer alert manager persists these records itself. */
export const localAlertsSlice = createSlice({
  name: 'localAlerts',
  initialState,
  reducers: {
    storeLocalAlert: (state, {payload}: PayloadAction<LocalAlert>) => {
      state[payload.id] = payload;
    },
  },
  extraReducers: builder => builder.addCase(closeSession, () => initialState),
});

export const {storeLocalAlert} = localAlertsSlice.actions;
