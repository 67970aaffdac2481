import {
  createSlice,
  isAnyOf,
  isFulfilled,
  isPending,
  isRejected,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {IsoTime} from '../../../domain/time';
import type {User} from '../../../domain/user';
import {alertsApi} from '../../services/alerts.api';
import {linksApi} from '../../services/links.api';
import type {SocketEvent} from '../../services/network';
import {ticketsApi} from '../../services/tickets.api';
import {userApi} from '../../services/user.api';
import {wearersApi} from '../../services/wearers.api';
import {closeSession} from '../session.slice';
import {
  applySocketEvent,
  removeLink,
  upsertAlert,
  upsertLink,
  upsertTicket,
  type ServerData,
} from './serverData';

export interface ServerDataState extends ServerData {
  /**
   * The socket events received while each request was in flight. A response can
   * be older than those events, so they are applied again after it.
   */
  eventsByRequestId: Record<string, SocketEvent[]>;
}

const initialState: ServerDataState = {
  user: null,
  links: null,
  wearers: null,
  tickets: null,
  alerts: {},
  syncedAt: null,
  eventsByRequestId: {},
};

const {getUser, updateUser, confirmEmail} = userApi.endpoints;
const {getLinks, requestLink, updateLink} = linksApi.endpoints;
const {getWearers} = wearersApi.endpoints;
const {getTickets, createTicket} = ticketsApi.endpoints;
const {getOpenAlerts, getAlert, submitAlertAction} = alertsApi.endpoints;

export const serverDataSlice = createSlice({
  name: 'serverData',
  initialState,
  reducers: {
    storeUser: (state, action: PayloadAction<User>) => {
      state.user = action.payload;
    },
    setSyncedAt: (state, action: PayloadAction<IsoTime>) => {
      state.syncedAt = action.payload;
    },
    receiveSocketEvent: (state, {payload}: PayloadAction<SocketEvent>) => {
      applySocketEvent(state, payload);
      for (const events of Object.values(state.eventsByRequestId)) {
        events.push(payload);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(closeSession, () => initialState)
      .addMatcher(isPending, (state, {meta}) => {
        state.eventsByRequestId[meta.requestId] = [];
      })
      .addMatcher(
        isAnyOf(
          getUser.matchFulfilled,
          updateUser.matchFulfilled,
          confirmEmail.matchFulfilled,
        ),
        (state, {payload}) => {
          state.user = payload;
        },
      )
      .addMatcher(getLinks.matchFulfilled, (state, {payload}) => {
        state.links = payload.items;
      })
      .addMatcher(
        isAnyOf(requestLink.matchFulfilled, updateLink.matchFulfilled),
        (state, {payload}) => upsertLink(state, payload),
      )
      .addMatcher(updateLink.matchRejected, (state, {payload, meta}) => {
        if (payload?.code === 'not_found' || payload?.code === 'forbidden') {
          removeLink(state, meta.arg.originalArgs.linkId);
        }
      })
      .addMatcher(getWearers.matchFulfilled, (state, {payload}) => {
        state.wearers = payload.items;
      })
      .addMatcher(getTickets.matchFulfilled, (state, {payload}) => {
        state.tickets = payload.items;
      })
      .addMatcher(createTicket.matchFulfilled, (state, {payload}) =>
        upsertTicket(state, payload),
      )
      .addMatcher(getOpenAlerts.matchFulfilled, (state, {payload}) =>
        payload.items.forEach(alert => upsertAlert(state, alert)),
      )
      .addMatcher(
        isAnyOf(getAlert.matchFulfilled, submitAlertAction.matchFulfilled),
        (state, {payload}) => upsertAlert(state, payload),
      )
      .addMatcher(getAlert.matchRejected, (state, {payload, meta}) => {
        if (payload?.code === 'not_found') {
          delete state.alerts[meta.arg.originalArgs];
        }
      })
      .addMatcher(submitAlertAction.matchRejected, (state, {payload, meta}) => {
        if (payload?.code === 'not_found') {
          delete state.alerts[meta.arg.originalArgs.alertId];
        }
      })
      .addMatcher(isAnyOf(isFulfilled(), isRejected()), (state, {meta}) => {
        for (const event of state.eventsByRequestId[meta.requestId] ?? []) {
          applySocketEvent(state, event);
        }
        delete state.eventsByRequestId[meta.requestId];
      }),
});

export const {storeUser, setSyncedAt, receiveSocketEvent} =
  serverDataSlice.actions;
