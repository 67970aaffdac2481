import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../../src/platform/storage';

export interface FakeStorage extends KeyValueStorage {
  state: StoreApi<Record<string, string>>;
}

export function createFakeStorage(): FakeStorage {
  const state = createStore<Record<string, string>>(() => ({}));
  return {
    state,
    getItem: key => Promise.resolve(state.getState()[key] ?? null),
    setItem: (key, value) => Promise.resolve(state.setState({[key]: value})),
    removeItem: key => {
      const {[key]: removedValue, ...remainingItems} = state.getState();
      return Promise.resolve(state.setState(remainingItems, true));
    },
  };
}
