import pLimit from 'p-limit';

const MAX_BATCH_SIZE = 200;

/**
 * Runs one batch at a time. An item starts a batch at once if none is running;
 * items that arrive meanwhile share the next one, and its result.
 */
export function createBatcher<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  const runSerially = pLimit(1);
  let openBatch: {items: Item[]; result: Promise<Result>} | undefined;

  return item => {
    if (!openBatch || openBatch.items.length === MAX_BATCH_SIZE) {
      const items: Item[] = [];
      // p-limit never calls its argument synchronously.
      const result = runSerially(() => {
        if (openBatch?.items === items) {
          openBatch = undefined;
        }
        return processBatch(items);
      });
      openBatch = {items, result};
    }
    openBatch.items.push(item);
    return openBatch.result;
  };
}
