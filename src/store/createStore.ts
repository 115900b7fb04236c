import {
  combineSlices,
  configureStore,
  type ThunkDispatch,
  type EnhancedStore,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { KeyValueStorage } from '../device/storage';
import { api, type ThunkExtra } from './api';
import { connectivitySlice } from './connectivitySlice';
import { preferencesSlice } from './preferencesSlice';
import { punchQueueSlice } from './punchQueueSlice';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(
  api,
  connectivitySlice,
  preferencesSlice,
  punchQueueSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & EnhancedStore<RootState>;

export function createStore(
  storage: KeyValueStorage,
  extraArgument: ThunkExtra,
): AppStore {
  return configureStore({
    reducer: persistReducer<RootState, UnknownAction>(
      {
        key: 'preferences',
        version: 1,
        storage,
        whitelist: ['preferences'],
        // After its default 5 seconds, redux-persist would overwrite the stored values with the initial ones.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks walk the whole state, which is slow with a large team.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
