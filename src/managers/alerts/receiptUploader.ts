import {selectActiveAlerts} from '../../core/serverData/selectors';
import {alertsApi} from '../../services/alerts.api';
import {UNTRACKED_MUTATION} from '../../services/api';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';

/** Confirms to the server each alert that this guardian's phone has displayed. */
export function startReceiptUploader(context: SessionContext): void {
  const {store} = context;
  const confirmedAlertIds = new Set<string>();

  async function uploadReceipt(alertId: string): Promise<void> {
    await store
      .dispatch(
        alertsApi.endpoints.submitAlertAction.initiate(
          {alertId, action: 'receipt'},
          UNTRACKED_MUTATION,
        ),
      )
      .unwrap();
    confirmedAlertIds.add(alertId);
  }

  async function uploadReceipts(): Promise<void> {
    const state = store.getState();
    await Promise.all(
      selectActiveAlerts(state)
        .map(alert => alert.id)
        .filter(
          id =>
            state.announcements[id]?.isDisplayed && !confirmedAlertIds.has(id),
        )
        .map(uploadReceipt),
    );
  }

  context.watchState(
    state => state.announcements,
    createRetryingTask(context, {
      name: 'receipt upload',
      runAttempt: uploadReceipts,
    }),
  );
}
