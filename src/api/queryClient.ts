import { onlineManager, type Query, QueryClient } from '@tanstack/react-query';

import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { isPublic?: boolean };
  }
}

const MAX_QUERY_RETRY_COUNT = 1;

export function isPrivateQuery(query: Pick<Query, 'meta'>): boolean {
  return query.meta?.isPublic !== true;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses while offline, which would leave a skeleton on screen.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRY_COUNT && error.isTransient && onlineManager.isOnline(),
      },
      // The default mode queues an offline mutation and sends it later, without a new tap.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
