import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {createTransform, persistReducer} from 'redux-persist';
import {isAlertActive} from '../../domain/alert';
import type {KeyValueStorage} from '../platform/storage';
import {api, type ApiTransport} from '../services/api';
import {rootReducer, type RootState} from './rootReducer';
import type {ServerData} from './serverData/serverData';
import type {ServerDataState} from './serverData/serverData.slice';

export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

const PERSISTED_SLICES: (keyof RootState)[] = [
  'announcements',
  'location',
  'ownerId',
  'preferences',
  'serverData',
  'vest',
];

const serverDataTransform = createTransform<ServerDataState, ServerData>(
  ({eventsByRequestId, alerts, ...records}) => ({
    ...records,
    alerts: Object.fromEntries(
      Object.entries(alerts).filter(([, alert]) => isAlertActive(alert)),
    ),
  }),
  serverData => ({...serverData, eventsByRequestId: {}}),
  {whitelist: ['serverData']},
);

/** Every request changes `eventsByRequestId`, so each retry would rewrite the state. */
function skipUnchangedWrites(storage: KeyValueStorage): KeyValueStorage {
  let latestValue: string | undefined;
  return {
    ...storage,
    setItem: async (key, value) => {
      if (value !== latestValue) {
        latestValue = value;
        await storage.setItem(key, value).catch((error: unknown) => {
          latestValue = undefined;
          throw error;
        });
      }
    },
  };
}

interface StoreOptions {
  storage: KeyValueStorage;
  transport: ApiTransport;
  onWriteError: (error: Error) => void;
}

export function createStore({
  storage,
  transport,
  onWriteError,
}: StoreOptions): AppStore {
  const reducer = persistReducer<RootState, UnknownAction>(
    {
      key: 'state',
      version: 1,
      storage: skipUnchangedWrites(storage),
      whitelist: PERSISTED_SLICES,
      transforms: [serverDataTransform],
      // After a timeout, redux-persist would overwrite the unread state.
      timeout: 0,
      writeFailHandler: onWriteError,
    },
    rootReducer,
  );
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: transport},
        // redux-persist dispatches functions, and a failed query holds an ApiError.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, which a locked phone never draws.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
}
