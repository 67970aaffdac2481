import {HEARTBEAT_INTERVAL_MS, type VestState} from '../../../domain/vest';
import type {RootState} from '../../core/rootReducer';
import {confirmVestDeletion} from '../../core/vest.slice';
import {UNTRACKED_MUTATION} from '../../services/api';
import {getApiErrorCode} from '../../services/apiError';
import {vestsApi} from '../../services/vests.api';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';
import {createTimer} from '../support/timers';

function selectVestState({vest, bluetooth}: RootState): VestState | null {
  if (!vest.pairedVest) {
    return null;
  }
  const {deviceId, pairingId, batteryLevel, ...vestState} = vest.pairedVest;
  return {
    ...vestState,
    connection: bluetooth.isVestConnected ? 'connected' : 'disconnected',
  };
}

/** Ignores `lastSyncAt`, which changes with every frame. */
function selectChangeKey(state: RootState): string {
  return JSON.stringify({...selectVestState(state), lastSyncAt: null});
}

/** Uploads the vest's latest state on each change, and periodically while armed. */
export function startHeartbeat(context: SessionContext): void {
  const {store, clock, watchState} = context;
  const {uploadVest, deleteVest} = vestsApi.endpoints;
  const heartbeatTimer = createTimer(clock);

  async function uploadDeletion(): Promise<boolean> {
    const {error} = await store.dispatch(
      deleteVest.initiate(undefined, UNTRACKED_MUTATION),
    );
    const isDeleted = !error || getApiErrorCode(error) === 'not_found';
    if (isDeleted) {
      store.dispatch(confirmVestDeletion());
    }
    return isDeleted;
  }

  async function uploadLatestState(): Promise<boolean> {
    const vestState = selectVestState(store.getState());
    heartbeatTimer.cancelTimer();
    if (!vestState) {
      return store.getState().vest.isDeletionPending ? uploadDeletion() : true;
    }
    if (vestState.armed) {
      heartbeatTimer.startTimer(requestUpload, HEARTBEAT_INTERVAL_MS);
    }
    await store
      .dispatch(uploadVest.initiate(vestState, UNTRACKED_MUTATION))
      .unwrap();
    return true;
  }

  const requestUpload = createRetryingTask(context, {
    name: 'vest upload',
    runAttempt: uploadLatestState,
  });
  watchState(selectChangeKey, requestUpload);
}
