import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AlertOutcome, AlertType} from '../../domain/alert';
import type {EventInput} from '../../domain/event';
import type {Position} from '../../domain/position';
import type {IsoTime} from '../../domain/time';
import {closeSession} from './session.slice';

export type Fall = Pick<EventInput, 'id' | 'occurredAt' | 'dropHeightM'>;

export type AlertRequest =
  {action: 'cancel' | 'send'} | {action: 'resolve'; outcome: AlertOutcome};

/** What the wearer's phone knows about an alert, with times on its own clock. */
export interface LocalAlert extends Fall {
  type: AlertType;
  /** When the alert reached the phone. */
  openedAt: IsoTime;
  position: Position | null;
  isLocating: boolean;
  /** The latest action queued for the server. */
  request: (AlertRequest & {requestedAt: IsoTime}) | null;
  isSilenced: boolean;
  /** The latest fall that shares this alert's countdown. */
  mergedFall?: Fall;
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
