import {setImmediate} from 'node:timers/promises';
import {createBatcher} from './batcher';

test('groups the items that arrive during a batch, in bounded batches, even if it fails', async () => {
  const batchSizes = [];
  let rejectFirstBatch;
  const enqueueItem = createBatcher(async items => {
    batchSizes.push(items.length);
    return items[0] === 'first'
      ? new Promise((_resolve, reject) => (rejectFirstBatch = reject))
      : items.length;
  });
  const firstResult = enqueueItem('first');
  await setImmediate();

  const laterResults = Array.from({length: 250}, () => enqueueItem('later'));
  await setImmediate();
  expect(batchSizes).toEqual([1]);
  rejectFirstBatch(new Error('batch failed'));

  await expect(firstResult).rejects.toThrow('batch failed');
  expect(await laterResults.at(-1)).toBe(50);
  expect(batchSizes).toEqual([1, 200, 50]);
});
