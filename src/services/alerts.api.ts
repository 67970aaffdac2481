import type {Alert, AlertOutcome} from '../../domain/alert';
import type {List} from '../../domain/api';
import type {Position} from '../../domain/position';
import {api} from './api';

export type AlertAction = {alertId: string} & (
  | {action: 'cancel' | 'send' | 'ack' | 'receipt'}
  | {action: 'resolve'; outcome: AlertOutcome}
  | {action: 'position'; position: Position}
);

export const alertsApi = api.injectEndpoints({
  endpoints: builder => ({
    getOpenAlerts: builder.query<List<Alert>, void>({
      query: () => ({url: '/alerts', responseKey: 'items'}),
    }),
    getAlert: builder.query<Alert, string>({
      query: alertId => ({url: `/alerts/${alertId}`, responseKey: 'id'}),
    }),
    submitAlertAction: builder.mutation<Alert, AlertAction>({
      query: ({alertId, action, ...data}) => ({
        method: action === 'position' ? 'PUT' : 'POST',
        url: `/alerts/${alertId}/${action}`,
        data,
        hasPhoneTimes: action === 'position',
        responseKey: 'id',
      }),
    }),
  }),
});

export const {useGetAlertQuery, useSubmitAlertActionMutation} = alertsApi;
