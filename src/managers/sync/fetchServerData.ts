import {toIsoTime} from '../../../domain/time';
import type {RootState} from '../../core/rootReducer';
import {selectActiveAlerts} from '../../core/serverData/selectors';
import {setSyncedAt} from '../../core/serverData/serverData.slice';
import type {AppStore} from '../../core/store';
import {isWearerAlertClosed, selectWearerAlerts} from '../../core/wearerAlerts';
import {alertsApi} from '../../services/alerts.api';
import {api, FRESH_QUERY} from '../../services/api';
import {getApiErrorCode} from '../../services/apiError';
import {linksApi} from '../../services/links.api';
import {ticketsApi} from '../../services/tickets.api';
import {userApi} from '../../services/user.api';
import {wearersApi} from '../../services/wearers.api';
import type {SessionContext} from '../support/context';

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
  const {items} = await store
    .dispatch(getOpenAlerts.initiate(undefined, FRESH_QUERY))
    .unwrap();
  const missingIds = selectOpenAlertIds(store.getState());
  items.forEach(alert => missingIds.delete(alert.id));
  await Promise.all(
    [...missingIds].map(id =>
      store
        .dispatch(getAlert.initiate(id, FRESH_QUERY))
        .unwrap()
        .catch(ignoreNotFound),
    ),
  );
}

/** Each response is stored as it arrives, so one failure withholds no alert. */
export async function fetchServerData({
  store,
  clock,
  account,
}: SessionContext): Promise<void> {
  await Promise.all([
    fetchAlerts(store),
    account.role === 'guardian'
      ? store
          .dispatch(
            wearersApi.endpoints.getWearers.initiate(undefined, FRESH_QUERY),
          )
          .unwrap()
      : Promise.resolve(),
    store
      .dispatch(userApi.endpoints.getUser.initiate(undefined, FRESH_QUERY))
      .unwrap(),
    store
      .dispatch(linksApi.endpoints.getLinks.initiate(undefined, FRESH_QUERY))
      .unwrap(),
    store
      .dispatch(
        ticketsApi.endpoints.getTickets.initiate(undefined, FRESH_QUERY),
      )
      .unwrap(),
  ]);
  store.dispatch(setSyncedAt(toIsoTime(clock.getTime())));
  store.dispatch(api.util.invalidateTags(['History', 'Code']));
}
