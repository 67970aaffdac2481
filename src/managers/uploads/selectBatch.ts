export type QueueEntry<Item> = [key: string, item: Item];

export interface BatchRules<Item> {
  maxBatchSize: number;
  isBatchable: (item: Item) => boolean;
  /** An essential item is never discarded, and is retried first. */
  isEssential: (item: Item) => boolean;
  /** Whether `item` must wait for `earlierItem`, however often that one fails. */
  dependsOn: (item: Item, earlierItem: Item) => boolean;
}

interface FailureState {
  /** Whether the item has failed so often that later items may pass it. */
  isFailing: (key: string) => boolean;
  /** Failing items that were already retried in this pass over the queue. */
  retriedKeys: ReadonlySet<string>;
}

/**
 * Selects the next request: the longest batch of items that are not failing,
 * in order, or else one failing item. Returns no entry when the pass is over.
 */
export function selectBatch<Item>(
  entries: Iterable<QueueEntry<Item>>,
  {maxBatchSize, isBatchable, isEssential, dependsOn}: BatchRules<Item>,
  {isFailing, retriedKeys}: FailureState,
): QueueEntry<Item>[] {
  const batch: QueueEntry<Item>[] = [];
  const failingEntries: QueueEntry<Item>[] = [];
  for (const entry of entries) {
    const [key, item] = entry;
    if (
      failingEntries.some(([, earlierItem]) => dependsOn(item, earlierItem))
    ) {
      continue;
    }
    if (isFailing(key)) {
      failingEntries.push(entry);
    } else if (!isBatchable(item)) {
      return batch.length > 0 ? batch : [entry];
    } else if (batch.push(entry) === maxBatchSize) {
      break;
    }
  }
  if (batch.length > 0) {
    return batch;
  }
  const candidates = failingEntries.filter(([key]) => !retriedKeys.has(key));
  const retryEntry =
    candidates.find(([, item]) => isEssential(item)) ?? candidates[0];
  return retryEntry ? [retryEntry] : [];
}
