import type {BatchResult} from '../../../domain/api';
import {selectIsServerReachable} from '../../core/connection.slice';
import {getApiErrorCode, isOutage} from '../../services/apiError';
import type {SessionContext} from '../support/context';
import {createRetryingTask} from '../support/retryingTask';
import {getBackoffMs} from '../support/timers';
import {selectBatch, type BatchRules, type QueueEntry} from './selectBatch';

/** After this many failures, an item no longer blocks the ones behind it. */
const MAX_BLOCKING_FAILURES = 2;
const URGENT_RETRY_DELAY_MS = 500;

/** `rejected`: the API refused the item. `failed`: the server had an error. */
type ItemOutcome = 'accepted' | 'rejected' | 'failed';

interface UploadQueueOptions<Item> extends BatchRules<Item> {
  name: string;
  /** Enqueuing an item with the key of a queued one replaces it. */
  getKey: (item: Item) => string;
  /** Resolves one outcome per item, or rejects with an ApiError. */
  uploadBatch: (items: Item[]) => Promise<ItemOutcome[]>;
  /** While the server is unreachable, an urgent item is retried without backoff. */
  isUrgent?: (item: Item) => boolean;
  isPaused?: () => boolean;
  onDiscard?: (item: Item) => void;
}

export interface UploadQueue<Item> {
  /** Starts the upload without waiting for storage. */
  enqueueItem: (item: Item) => void;
  getItem: (key: string) => Item | undefined;
  removeItems: (shouldRemove: (item: Item) => boolean) => void;
  getItemCount: () => number;
  /** Resolves once every change so far is in storage. */
  persistQueue: () => Promise<void>;
  requestUpload: () => void;
}

export function readBatchOutcomes({results}: BatchResult): ItemOutcome[] {
  return results.map(({status}) =>
    status === 'rejected' ? 'rejected' : 'accepted',
  );
}

/** Returns null for an error that says nothing about the items. */
function classifyError(error: unknown): ItemOutcome | null {
  const code = getApiErrorCode(error);
  if (
    isOutage(error) ||
    code === 'unauthenticated' ||
    code === 'rate_limited' ||
    code === 'tls_required'
  ) {
    return null;
  }
  return code === undefined || code === 'internal_error'
    ? 'failed'
    : 'rejected';
}

/** A persisted queue that uploads its items in order, at least once. */
export function createUploadQueue<Item>(
  context: SessionContext,
  options: UploadQueueOptions<Item>,
): UploadQueue<Item> {
  const {name, getKey, uploadBatch, isEssential, isPaused, onDiscard} = options;
  const items = context.getDurableMap<Item>(name);
  const failureCounts = new Map<string, number>();

  const isFailing = (key: string): boolean =>
    (failureCounts.get(key) ?? 0) >= MAX_BLOCKING_FAILURES;

  function applyOutcome(
    [key, item]: QueueEntry<Item>,
    outcome: ItemOutcome,
  ): void {
    if (outcome !== 'accepted') {
      context.platform.logError(`${name} item ${key} was ${outcome}`);
    }
    if (outcome === 'failed' || (outcome === 'rejected' && isEssential(item))) {
      failureCounts.set(key, (failureCounts.get(key) ?? 0) + 1);
      return;
    }
    if (outcome === 'rejected') {
      onDiscard?.(item);
    }
    failureCounts.delete(key);
    items.delete(key);
  }

  /** Resolves false when the queue must wait before it continues. */
  async function processBatch(batch: QueueEntry<Item>[]): Promise<boolean> {
    // A proxy can block one route only; its item must not block a fall.
    const isRouteSuspect =
      selectIsServerReachable(context.store.getState()) &&
      !batch.some(([, item]) => options.isBatchable(item));
    const outcomes = await uploadBatch(batch.map(([, item]) => item)).catch(
      (error: unknown) => {
        const outcome =
          classifyError(error) ?? (isRouteSuspect ? 'failed' : null);
        return outcome && batch.map(() => outcome);
      },
    );
    if (!outcomes) {
      return false;
    }
    batch.forEach((entry, index) =>
      applyOutcome(entry, outcomes[index] ?? 'failed'),
    );
    requestWrite();
    return batch.every(([key]) => !failureCounts.has(key) || isFailing(key));
  }

  async function drainQueue(): Promise<boolean> {
    const retriedKeys = new Set<string>();
    while (!isPaused?.() && !context.isClosed()) {
      const batch = selectBatch(items.entries(), options, {
        isFailing,
        retriedKeys,
      });
      if (batch.length === 0) {
        return items.size === 0;
      }
      batch
        .filter(([key]) => isFailing(key))
        .forEach(([key]) => retriedKeys.add(key));
      if (!(await processBatch(batch))) {
        return false;
      }
    }
    return true;
  }

  function getRetryDelayMs(failureCount: number): number {
    const isOffline = !selectIsServerReachable(context.store.getState());
    return isOffline &&
      [...items.entries()].some(([, item]) => options.isUrgent?.(item))
      ? URGENT_RETRY_DELAY_MS
      : getBackoffMs(failureCount);
  }

  const requestUpload = createRetryingTask(context, {
    name: `${name} upload`,
    runAttempt: drainQueue,
    getRetryDelayMs,
  });
  let isLoaded = false;
  const requestWrite = createRetryingTask(context, {
    name: `${name} storage`,
    runAttempt: async () => {
      await items.syncStorage();
      if (!isLoaded) {
        isLoaded = true;
        requestUpload();
      }
    },
  });
  requestWrite();

  return {
    enqueueItem: item => {
      items.set(getKey(item), item);
      requestUpload();
      requestWrite();
    },
    getItem: key => items.get(key),
    removeItems: shouldRemove => {
      for (const [key, item] of items.entries()) {
        if (shouldRemove(item)) {
          items.delete(key);
        }
      }
      requestWrite();
    },
    getItemCount: () => items.size,
    persistQueue: () => items.syncStorage(),
    requestUpload,
  };
}
