import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { CHANGE_TAGS, type ChangeTag, type Database } from '../db/database';

/**
 * The query cache over SQLite. Features inject their endpoints.
 * RTK Query delays invalidation while any endpoint is pending, so an endpoint must not wait
 * for the network or the user.
 */
export const notebookApi = createApi({
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: CHANGE_TAGS,
  endpoints: () => ({}),
});

export interface ThunkExtra {
  database: Database;
}

type RepositoryFunction<Result, Argument> = (
  database: Database,
  argument: Argument,
) => Promise<Result>;

interface Endpoint<Result, Argument> {
  queryFn: (
    argument: Argument,
    api: BaseQueryApi,
  ) => Promise<{ data: Result } | { error: SerializedError }>;
}

/** Wraps a repository write. It lists no tags, because each commit invalidates what it changed. */
export function defineMutation<Result, Argument = void>(
  callRepository: RepositoryFunction<Result, Argument>,
): Endpoint<Result, NoInfer<Argument>> {
  return {
    async queryFn(argument, api) {
      try {
        const result = await callRepository((api.extra as ThunkExtra).database, argument);
        // RTK Query rejects `data: undefined`, which a function without a result would produce.
        return { data: (result ?? null) as Result };
      } catch (error) {
        return { error: miniSerializeError(error) };
      }
    },
  };
}

/** Wraps a repository read, which runs again after a commit that changes one of `providesTags`. */
export function defineQuery<Result, Argument = void>(
  callRepository: RepositoryFunction<Result, Argument>,
  providesTags: ChangeTag[],
): Endpoint<Result, NoInfer<Argument>> & { providesTags: ChangeTag[] } {
  return { ...defineMutation(callRepository), providesTags };
}

/**
 * Wraps the read of a row that a screen opens by id. The result is dropped with its last subscriber:
 * invalidation lags behind a commit, so a cached result could open a row that was just deleted.
 */
export function defineRowQuery<Result, Argument>(
  callRepository: RepositoryFunction<Result, Argument>,
  providesTags: ChangeTag[],
): Endpoint<Result, NoInfer<Argument>> & { providesTags: ChangeTag[]; keepUnusedDataFor: number } {
  return { ...defineQuery(callRepository, providesTags), keepUnusedDataFor: 0 };
}
