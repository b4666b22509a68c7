import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { isPrivateQuery } from './queryClient';

const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
/** The cache is one AsyncStorage value, which Android cannot read above 2 MB. */
const MAX_QUERY_COUNT = 30;

/** Stores a query on the device and keeps it after sign-out. Only for data that a guest may read. */
export const PUBLIC_QUERY_OPTIONS = { meta: { isPublic: true }, gcTime: Infinity };

/** Keeps the newest queries, each with its last data and without the error of a later refetch. */
function serializeCache(cache: PersistedClient): string {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map(query => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Another `appVersion` discards the cache, because it may expect other response fields. */
export function createDeviceCacheOptions(
  appVersion: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'queryCache',
      serialize: serializeCache,
    }),
    buster: appVersion,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query => !isPrivateQuery(query) && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: PUBLIC_QUERY_OPTIONS.gcTime } } },
  };
}
