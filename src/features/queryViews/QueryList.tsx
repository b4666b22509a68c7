import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { Column, ScreenContent, SkeletonList, useScreenPadding } from '../../components';
import { spacing } from '../../theme';
import { QueryErrorBanner } from '../paging/QueryErrorBanner';
import { QueryFallback, type QueryState, StaleDataBanner } from './QueryStatus';

type Pagination = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchNextPageError' | 'isFetchingNextPage'
> & { fetchNextPage: () => Promise<unknown> };

type QueryListProps<Item> = {
  /** Its `data` is the flat list of items. An infinite query loads pages as the list scrolls. */
  query: QueryState & Partial<Pagination> & { data: Item[] | undefined };
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  /** Shown in every state, and scrolls with the items. */
  header?: ReactNode;
  skeleton?: ReactNode;
};

/** A list of cards with the loading, empty, error and offline states of `query`. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  skeleton,
}: QueryListProps<Item>) {
  const padding = useScreenPadding();
  // Each row has top padding of its own, which is the screen margin when nothing is above it.
  const isStale = !useIsOnline() || query.isRefetchError;
  const paddingTop = header || isStale ? spacing.lg : spacing.lg - spacing.md;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshItems() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  }

  if (!query.data?.length) {
    return (
      <ScreenContent>
        {query.data && <StaleDataBanner query={query} />}
        {header}
        {query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      </ScreenContent>
    );
  }

  const footer = query.hasNextPage ? (
    <View style={styles.row}>
      {query.isFetchNextPageError && query.error && !query.isFetching ? (
        <QueryErrorBanner error={query.error} onRetry={loadNextPage} />
      ) : (
        <SkeletonList rowCount={1} />
      )}
    </View>
  ) : null;

  return (
    <FlashList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <Column gap="md">
          <StaleDataBanner query={query} />
          {header}
        </Column>
      }
      ListFooterComponent={footer}
      contentContainerStyle={{ ...padding, paddingTop }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshItems}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
});
