import {
  configureStore,
  isRejectedWithValue,
  type EnhancedStore,
  type Middleware,
} from '@reduxjs/toolkit';
import type { Database } from '../db/database';
import { notebookApi, type ThunkExtra } from './notebookApi';

interface RootState {
  api: ReturnType<typeof notebookApi.reducer>;
}

export type AppStore = EnhancedStore<RootState>;

function isFailedMutation(action: unknown): boolean {
  return isRejectedWithValue(action) && (action.meta.arg as { type?: string }).type === 'mutation';
}

export function createStore(database: Database, onMutationFailure: () => void): AppStore {
  const reportMutationFailure: Middleware = () => (next) => (action) => {
    if (isFailedMutation(action)) onMutationFailure();
    return next(action);
  };
  const extraArgument: ThunkExtra = { database };
  const store = configureStore({
    reducer: { api: notebookApi.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks traverse every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(notebookApi.middleware, reportMutationFailure),
  });
  database.subscribeToCommits((tags) => store.dispatch(notebookApi.util.invalidateTags(tags)));
  return store;
}
