import {persistStore} from 'redux-persist';
import {userApi} from '../services/user.api';
import {createStore} from './store';

test.each([
  ['succeeded', () => Promise.resolve(), 1],
  ['failed', () => Promise.reject(new Error('ENOSPC')), 2],
])(
  'after a write that %s, retried requests rewrite unchanged state only if it is not stored',
  async (_name, runFirstWrite, expectedWriteCount) => {
    // redux-persist also reports a failed write on the console.
    jest.spyOn(console, 'error').mockImplementation();
    const setItem = jest
      .fn()
      .mockImplementationOnce(runFirstWrite)
      .mockResolvedValue();
    const store = createStore({
      storage: {getItem: async () => null, setItem},
      transport: {sendRequest: () => Promise.reject(new Error('ENOTFOUND'))},
      onWriteError: jest.fn(),
    });
    let persistor;
    await new Promise(
      resolve => (persistor = persistStore(store, null, resolve)),
    );

    for (let attempt = 0; attempt < 5; attempt += 1) {
      await store.dispatch(
        userApi.endpoints.getUser.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
      await persistor.flush();
    }
    expect(setItem).toHaveBeenCalledTimes(expectedWriteCount);
  },
);
