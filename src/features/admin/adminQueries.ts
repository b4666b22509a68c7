import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiError } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import { type AdminOverview, getAdminOverview } from '../../api/generated';
import { useDeduplicatedMutation } from '../../api/useDeduplicatedMutation';
import { CURSOR_PAGING } from '../queryViews/cursorPaging';

const ADMIN_KEY = 'admin';
/** The server sends no socket events to administrators. */
const POLLING_INTERVAL_MS = 10_000;

type Page<Item> = { items: Item[]; nextCursor: string | null };
type PageRequest = { query: { cursor: string | undefined }; signal: AbortSignal };

/** Polls while its screen is focused, and refetches when the screen regains focus. */
export function useAdminQuery<Data>(
  key: readonly unknown[],
  fetchData: (signal: AbortSignal) => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [ADMIN_KEY, ...key],
    queryFn: ({ signal }) => fetchData(signal),
    refetchInterval: POLLING_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

/** As `useAdminQuery`, for a paged list. Its `data` is the items of all loaded pages. */
export function useAdminList<Item>(
  key: readonly unknown[],
  fetchPage: (request: PageRequest) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [ADMIN_KEY, ...key],
    queryFn: ({ pageParam, signal }) => fetchPage({ query: { cursor: pageParam }, signal }),
    select: data => data.pages.flatMap(page => page.items),
    refetchInterval: POLLING_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

/** One action changes several views (a queue, the counts, the audit log), so all are refetched. */
export function useAdminMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, ApiError, Variables> {
  const queryClient = useQueryClient();
  const refetchQueries = () => queryClient.invalidateQueries({ queryKey: [ADMIN_KEY] });
  return useDeduplicatedMutation({
    mutationFn: sendRequest,
    onSuccess: refetchQueries,
    // A refusal usually means that the data has changed. The error does not wait for the refetch.
    onError: () => void refetchQueries(),
  });
}

export function useAdminOverview(): UseQueryResult<AdminOverview> {
  return useAdminQuery(['overview'], signal => callApi(getAdminOverview({ signal })));
}
