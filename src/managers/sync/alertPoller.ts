import {SECOND_MS} from '../../../domain/time';
import type {RootState} from '../../core/rootReducer';
import {selectActiveAlerts} from '../../core/serverData/selectors';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';
import {createTimer} from '../support/timers';
import {fetchAlerts} from './fetchServerData';

const POLL_INTERVAL_MS = 20 * SECOND_MS;

function selectHasUnacknowledgedAlert(state: RootState): boolean {
  return selectActiveAlerts(state).some(alert => alert.state === 'sent');
}

/**
 * A connected socket can miss an event, and no repeat follows an acknowledgement
 * or a resolution. Without polling, the alarm would then sound indefinitely.
 */
export function startAlertPoller(context: SessionContext): void {
  const pollTimer = createTimer(context.clock);
  const requestFetch = createRetryingTask(context, {
    name: 'alert poll',
    runAttempt: () => fetchAlerts(context.store),
    getRetryDelayMs: () => POLL_INTERVAL_MS,
  });

  function schedulePoll(): void {
    pollTimer.startTimer(() => {
      schedulePoll();
      requestFetch();
    }, POLL_INTERVAL_MS);
  }

  context.watchState(selectHasUnacknowledgedAlert, shouldPoll =>
    shouldPoll ? schedulePoll() : pollTimer.cancelTimer(),
  );
}
