import {SECOND_MS} from '../../domain/time';
import type {Resources} from '../context';
import {withConnection} from '../db/pool';
import {createJob, type Job} from '../scheduling/job';

/** Every phone refetches, so an overloaded server must not ask often. */
const SYNC_INTERVAL_MS = 30 * SECOND_MS;

export interface SyncRequester extends Job {
  /** Records that connected sockets may have missed a change. */
  reportLoss: () => void;
}

/**
 * Calls `requestSync` after a loss, once the database can answer the refetches.
 */
export function createSyncRequester(
  resources: Resources,
  requestSync: () => Promise<void>,
): SyncRequester {
  let hasLoss = false;
  const job = createJob(resources, {
    name: 'syncRequester',
    intervalMs: SYNC_INTERVAL_MS,
    runTask: async () => {
      if (hasLoss) {
        await withConnection(resources.pools.requests, db =>
          db.execute('select'),
        );
        hasLoss = false;
        await requestSync();
      }
    },
  });
  return {
    ...job,
    reportLoss: () => {
      hasLoss = true;
    },
  };
}
