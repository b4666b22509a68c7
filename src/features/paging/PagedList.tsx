import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Divider, SkeletonList, useScreenPadding } from '../../components';
import { colors, radius, spacing } from '../../theme';
import { QueryErrorBanner } from './QueryErrorBanner';

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** Scrolls with the rows, and stays while they load. */
  header: ReactNode;
  empty: ReactNode;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Refetches what `header` shows, on a pull to refresh or a retry. */
  refetchHeader?: () => Promise<unknown>;
};

/** The rows of an infinite query in one card, with its loading, empty and error states. */
export function PagedList<Item>({
  query,
  header,
  empty,
  getKey,
  renderRow,
  refetchHeader,
}: PagedListProps<Item>) {
  const padding = useScreenPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = query.data?.pages.flatMap(page => page.items) ?? [];

  async function refreshList() {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), refetchHeader?.()]);
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  function renderFooter() {
    if (query.isFetchNextPageError) {
      return <QueryErrorBanner error={query.error} onRetry={loadNextPage} />;
    }
    if (query.isPending || query.hasNextPage) {
      return <SkeletonList rowCount={query.isPending ? 3 : 1} thumbnailSize={40} />;
    }
    return query.data && items.length === 0 ? empty : null;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {query.error && !query.isFetchNextPageError && (
            <QueryErrorBanner error={query.error} onRetry={refreshList} />
          )}
          {header}
        </Column>
      }
      ListFooterComponent={<View style={items.length > 0 && styles.footer}>{renderFooter()}</View>}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  lastRow: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
  footer: { paddingTop: spacing.md },
});
