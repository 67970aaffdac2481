import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {toIsoTime} from '../../../domain/time';
import type {RootState} from '../../core/rootReducer';
import {selectActiveAlerts} from '../../core/serverData/selectors';
import {setSyncedAt} from '../../core/serverData/serverData.slice';
import type {AppStore} from '../../core/store';
import {isWearerAlertClosed, selectWearerAlerts} from '../../core/wearerAlerts';
import {alertsApi} from '../../services/alerts.api';
import {api} from '../../services/api';
import {getApiErrorCode} from '../../services/apiError';
import {linksApi} from '../../services/links.api';
import {ticketsApi} from '../../services/tickets.api';
import {userApi} from '../../services/user.api';
import {wearersApi} from '../../services/wearers.api';
import type {SessionContext} from '../support/context';

interface QueryEndpoint<Argument, Result> {
  initiate: (
    argument: Argument,
    options: {forceRefetch: boolean},
  ) => ThunkAction<
    {unwrap: () => Promise<Result>; unsubscribe: () => void},
    RootState,
    unknown,
    UnknownAction
  >;
}

/** Subscribes meanwhile: RTK Query aborts a request whose entry it evicts. */
function runQuery<Argument, Result>(
  store: AppStore,
  endpoint: QueryEndpoint<Argument, Result>,
  argument: Argument,
): Promise<Result> {
  const query = store.dispatch(
    endpoint.initiate(argument, {forceRefetch: true}),
  );
  return query.unwrap().finally(query.unsubscribe);
}

function selectOpenAlertIds(state: RootState): Set<string> {
  const wearerAlerts = selectWearerAlerts(state).filter(
    alert => !isWearerAlertClosed(alert),
  );
  return new Set(
    [...selectActiveAlerts(state), ...wearerAlerts].map(({id}) => id),
  );
}

function ignoreNotFound(error: unknown): void {
  if (getApiErrorCode(error) !== 'not_found') {
    throw error;
  }
}

/** Fetches the open alerts, then the outcome of each one that is no longer open. */
export async function fetchAlerts(store: AppStore): Promise<void> {
  const {getOpenAlerts, getAlert} = alertsApi.endpoints;
  const {items} = await runQuery(store, getOpenAlerts, undefined);
  const missingIds = selectOpenAlertIds(store.getState());
  items.forEach(alert => missingIds.delete(alert.id));
  await Promise.all(
    [...missingIds].map(id =>
      runQuery(store, getAlert, id).catch(ignoreNotFound),
    ),
  );
}

/** Each response is stored as it arrives, so one failure withholds no alert. */
export async function fetchServerData({
  store,
  clock,
  account,
}: SessionContext): Promise<void> {
  const endpoints: QueryEndpoint<void, unknown>[] = [
    ...(account.role === 'guardian' ? [wearersApi.endpoints.getWearers] : []),
    userApi.endpoints.getUser,
    linksApi.endpoints.getLinks,
    ticketsApi.endpoints.getTickets,
  ];
  await Promise.all([
    fetchAlerts(store),
    ...endpoints.map(endpoint => runQuery(store, endpoint, undefined)),
  ]);
  store.dispatch(setSyncedAt(toIsoTime(clock.getTime())));
  store.dispatch(api.util.invalidateTags(['History', 'Code']));
}
