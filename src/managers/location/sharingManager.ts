import {v4 as generateUuid} from 'uuid';
import {shouldRecordFix} from '../../../domain/fixSampling';
import {POSITION_RETENTION_MS, type Position} from '../../../domain/position';
import {
  confirmLocationSharing,
  selectIsSharingLocation,
  selectLastFix,
  storeLastFix,
} from '../../core/location.slice';
import type {RootState} from '../../core/rootReducer';
import type {Unsubscribe} from '../../platform/unsubscribe';
import {UNTRACKED_MUTATION} from '../../services/api';
import {userApi} from '../../services/user.api';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';
import {createFixQueue} from '../uploads/fixQueue';
import type {PositionSource} from './positionSource';

function selectCanRecordFixes(state: RootState): boolean {
  return (
    selectIsSharingLocation(state) && state.permissions.location === 'granted'
  );
}

/** Records and uploads fixes while sharing is on, and uploads that setting. */
export function startSharingManager(
  context: SessionContext,
  positionSource: PositionSource,
): void {
  const {store, clock, watchState, addCleanup, logRejection} = context;
  const fixQueue = createFixQueue(context);
  let stopWatch: Unsubscribe | undefined;

  function recordFix(position: Position): void {
    if (shouldRecordFix(selectLastFix(store.getState()), position)) {
      store.dispatch(storeLastFix(position));
      fixQueue.enqueueItem({id: generateUuid(), ...position});
    }
  }

  function pruneFixQueue(): void {
    const isSharing = selectIsSharingLocation(store.getState());
    const expiryMs = clock.getTime() - POSITION_RETENTION_MS;
    fixQueue.removeItems(
      fix => !isSharing || Date.parse(fix.recordedAt) < expiryMs,
    );
  }

  async function uploadSharingSetting(): Promise<void> {
    const locationSharing = store.getState().location.pendingSharing;
    if (locationSharing !== null) {
      await store
        .dispatch(
          userApi.endpoints.updateUser.initiate(
            {locationSharing},
            UNTRACKED_MUTATION,
          ),
        )
        .unwrap();
      store.dispatch(confirmLocationSharing(locationSharing));
    }
  }

  watchState(
    state => state.location.pendingSharing,
    createRetryingTask(context, {
      name: 'locationSharing upload',
      runAttempt: uploadSharingSetting,
    }),
  );
  watchState(selectIsSharingLocation, pruneFixQueue);
  logRejection('fixQueue load', fixQueue.persistQueue().then(pruneFixQueue));
  watchState(selectCanRecordFixes, canRecord => {
    stopWatch?.();
    stopWatch = canRecord ? positionSource.watchFixes(recordFix) : undefined;
  });
  addCleanup(() => stopWatch?.());
}
