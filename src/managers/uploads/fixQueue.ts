import {MAX_FIXES_PER_BATCH, type Fix} from '../../../domain/position';
import {selectIsSharingConfirmed} from '../../core/location.slice';
import {UNTRACKED_MUTATION} from '../../services/api';
import {fixesApi} from '../../services/fixes.api';
import type {SessionContext} from '../support/context';
import {
  createUploadQueue,
  readBatchOutcomes,
  type UploadQueue,
} from './uploadQueue';

/** Separate from the event queue, so that a backlog of fixes delays no fall. */
export function createFixQueue(context: SessionContext): UploadQueue<Fix> {
  const {store, watchState} = context;
  const queue = createUploadQueue<Fix>(context, {
    name: 'fixQueue',
    maxBatchSize: MAX_FIXES_PER_BATCH,
    getKey: fix => fix.id,
    isBatchable: () => true,
    isEssential: () => false,
    dependsOn: () => false,
    // The server rejects fixes until it has stored that sharing is on.
    isPaused: () => !selectIsSharingConfirmed(store.getState()),
    uploadBatch: fixes =>
      store
        .dispatch(
          fixesApi.endpoints.uploadFixes.initiate(fixes, UNTRACKED_MUTATION),
        )
        .unwrap()
        .then(readBatchOutcomes),
  });
  watchState(selectIsSharingConfirmed, queue.requestUpload);
  return queue;
}
