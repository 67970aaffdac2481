import {createSelector} from '@reduxjs/toolkit';
import {isAlertActive, type Alert} from '../../../domain/alert';
import type {Link} from '../../../domain/link';
import type {Ticket} from '../../../domain/ticket';
import type {IsoTime} from '../../../domain/time';
import type {User} from '../../../domain/user';
import type {Wearer} from '../../../domain/wearer';
import type {RootState} from '../rootReducer';

export const selectUser = (state: RootState): User | null =>
  state.serverData.user;

export const selectLinks = (state: RootState): Link[] | null =>
  state.serverData.links;

export const selectWearers = (state: RootState): Wearer[] | null =>
  state.serverData.wearers;

export const selectTickets = (state: RootState): Ticket[] | null =>
  state.serverData.tickets;

export const selectAlerts = (state: RootState): Record<string, Alert> =>
  state.serverData.alerts;

export const selectSyncedAt = (state: RootState): IsoTime | null =>
  state.serverData.syncedAt;

/** Returns the sent and acknowledged alerts, oldest first. */
export const selectActiveAlerts = createSelector(selectAlerts, alerts =>
  Object.values(alerts)
    .filter(isAlertActive)
    .sort(
      (left, right) =>
        Date.parse(left.occurredAt) - Date.parse(right.occurredAt),
    ),
);
