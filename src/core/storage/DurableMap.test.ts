import fc from 'fast-check';
import {createFakeStorage} from '../../../dev/standIns/fakeStorage';
import {DurableMap} from './DurableMap';

async function openMap(storage) {
  const map = new DurableMap(storage, 'map');
  await map.syncStorage();
  return map;
}

const readEntries = async storage => [...(await openMap(storage)).entries()];

test('matches a Map after any sequence of changes, failed writes and restarts', async () => {
  const commandArbitrary = fc.record({
    name: fc.constantFrom('set', 'delete', 'startSync', 'failWrite', 'restart'),
    firstKey: fc.nat(300),
    keyCount: fc.nat(150),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, {maxLength: 30}),
      async commands => {
        const storage = createFakeStorage();
        const setItem = jest.spyOn(storage, 'setItem');
        const expectedMap = new Map();
        let map = await openMap(storage);
        const syncUntilStored = () => map.syncStorage().catch(syncUntilStored);

        for (const [index, {name, firstKey, keyCount}] of commands.entries()) {
          const keys = Array.from(
            {length: keyCount},
            (_, offset) => `key${firstKey + offset}`,
          );
          if (name === 'set' || name === 'delete') {
            keys.forEach(key =>
              [map, expectedMap].forEach(target => target[name](key, index)),
            );
          } else if (name === 'startSync') {
            map.syncStorage().catch(() => undefined);
          } else if (name === 'failWrite') {
            setItem.mockRejectedValueOnce(new Error('disk is full'));
          } else {
            await syncUntilStored();
            map = await openMap(storage);
          }
          await Promise.resolve();
        }
        await syncUntilStored();
        expect(await readEntries(storage)).toEqual([...expectedMap]);

        map.clear();
        await syncUntilStored();
        expect(storage.state.getState()).toEqual({});
      },
    ),
    {seed: 1, numRuns: 200},
  );
});

test('writes nothing until it has read, then keeps stored entries first', async () => {
  const storage = createFakeStorage();
  const previousMap = await openMap(storage);
  previousMap.set('stored', 1);
  await previousMap.syncStorage();
  const storedItems = storage.state.getState();

  jest
    .spyOn(storage, 'getItem')
    .mockRejectedValueOnce(new Error('read failed'));
  const map = new DurableMap(storage, 'map');
  map.set('new', 2);
  await expect(map.syncStorage()).rejects.toThrow('read failed');
  expect(storage.state.getState()).toBe(storedItems);

  await map.syncStorage();
  expect(await readEntries(storage)).toEqual([
    ['stored', 1],
    ['new', 2],
  ]);
});

test('an append to a large map rewrites one segment', async () => {
  const storage = createFakeStorage();
  const map = await openMap(storage);
  for (let index = 0; index < 10_050; index += 1) {
    map.set(`key${index}`, index);
  }
  await map.syncStorage();

  const setItem = jest.spyOn(storage, 'setItem');
  map.set('last', 0);
  await map.syncStorage();
  expect(setItem.mock.calls.map(([, json]) => JSON.parse(json).length)).toEqual(
    [51],
  );
});

test('rewrites the manifest after a write that rejected but took effect', async () => {
  const storage = createFakeStorage();
  const {removeItem} = storage;
  const map = await openMap(storage);
  map.set('first', 1);
  await map.syncStorage();
  storage.removeItem = async key => {
    await removeItem(key);
    if (key === 'map') {
      throw new Error('EIO');
    }
  };
  map.delete('first');
  await expect(map.syncStorage()).rejects.toThrow('EIO');

  map.set('second', 2);
  await map.syncStorage();
  expect(await readEntries(storage)).toEqual([['second', 2]]);
});
