import {selectIsSharingLocation} from '../core/location.slice';
import type {RootState} from '../core/rootReducer';
import {isWearerAlertClosed, selectWearerAlerts} from '../core/wearerAlerts';
import type {SessionContext} from './support/context';
import {createRetryingTask} from './support/retryingTask';

const SERVICE_SELECTORS = {
  wearer: (state: RootState): boolean =>
    state.vest.pairedVest?.armed === true ||
    selectIsSharingLocation(state) ||
    !selectWearerAlerts(state).every(isWearerAlertClosed),
  // A pending link counts, since the approval arrives on the socket. So do links not yet fetched.
  guardian: (state: RootState): boolean => state.serverData.links?.length !== 0,
};

/** Runs the background service for as long as an alert could depend on it. */
export function startBackgroundManager(context: SessionContext): void {
  const {store, i18n, account, watchState} = context;
  const {backgroundService} = context.platform;
  const selectNeedsService = SERVICE_SELECTORS[account.role];
  const isWearer = account.role === 'wearer';

  const requestUpdate = createRetryingTask(context, {
    name: 'background service update',
    runAttempt: () =>
      selectNeedsService(store.getState())
        ? backgroundService.startService({
            title: i18n.t('notifications.service.title'),
            body: i18n.t(`notifications.service.${account.role}`),
            usesBluetooth: isWearer,
            // A fall takes a fix with sharing off too.
            usesLocation: isWearer,
          })
        : backgroundService.stopService(),
  });
  // Android grants the service its types at start, from the permissions held then.
  watchState(
    state =>
      JSON.stringify([
        selectNeedsService(state),
        state.permissions,
        state.preferences.language,
      ]),
    requestUpdate,
  );
}
