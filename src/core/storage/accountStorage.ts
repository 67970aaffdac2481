import type {KeyValueStorage} from '../../platform/storage';
import {DurableMap} from './DurableMap';

interface AccountStorage {
  /** Returns the same instance for the same arguments, so each has one writer. */
  getDurableMap: <Value>(userId: string, name: string) => DurableMap<Value>;
  /** Empties every map that was requested for `userId`. */
  clearAccount: (userId: string) => Promise<void>;
}

/** Keys durable data by user id, so that no account uploads another's queue. */
export function createAccountStorage(storage: KeyValueStorage): AccountStorage {
  const mapsByKey = new Map<string, DurableMap<unknown>>();
  return {
    getDurableMap: <Value>(userId: string, name: string) => {
      const key = `${userId}:${name}`;
      const map = mapsByKey.get(key) ?? new DurableMap(storage, key);
      mapsByKey.set(key, map);
      return map as DurableMap<Value>;
    },
    clearAccount: async userId => {
      for (const [key, map] of mapsByKey) {
        if (key.startsWith(userId)) {
          await map.syncStorage();
          map.clear();
          await map.syncStorage();
        }
      }
    },
  };
}
