import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { InfiniteData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { Column, Divider, SkeletonList, useScreenPadding } from '../../components';
import { colors, radius, spacing } from '../../theme';
import { NextPageStatus } from './NextPageStatus';
import { QueryFallback, StaleDataBanner } from './QueryStatus';
import { type ListQuery, useListLoading } from './useListLoading';

const ROW_ICON_SIZE = 40;

type QueryListProps<Item> = {
  /** An infinite query loads pages as the list scrolls. */
  query: ListQuery & { data: Item[] | InfiniteData<{ items: Item[] }> | undefined };
  /** With 'cards', each item draws its own card. With 'rows', the items share one. */
  variant?: 'cards' | 'rows';
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
  /** Shown in every state, and scrolls with the items. */
  header?: ReactNode;
  /** Refetches what `header` shows, on a pull to refresh or a retry. */
  refetchHeader?: () => Promise<unknown>;
  skeleton?: ReactNode;
};

/** A list with the loading, empty, error and offline states of `query`. */
export function QueryList<Item>({
  query,
  variant = 'cards',
  getKey,
  renderItem,
  emptyState,
  header,
  refetchHeader,
  skeleton,
}: QueryListProps<Item>) {
  const padding = useScreenPadding();
  const isOnline = useIsOnline();
  const { isRefreshing, refreshList, loadNextPage } = useListLoading(query, refetchHeader);
  const { data } = query;
  const items = Array.isArray(data) ? data : (data?.pages.flatMap(page => page.items) ?? []);
  const isStale = data !== undefined && (!isOnline || query.isRefetchError);
  const thumbnailSize = variant === 'rows' ? ROW_ICON_SIZE : undefined;

  const renderEntry: ListRenderItem<Item> = ({ item, index }) =>
    variant === 'cards' ? (
      <View style={index > 0 && styles.spaced}>{renderItem(item)}</View>
    ) : (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === items.length - 1 && styles.lastRow,
        ]}
      >
        {index > 0 && <Divider />}
        {renderItem(item)}
      </View>
    );

  const fallback = (
    <QueryFallback
      query={query}
      skeleton={skeleton ?? <SkeletonList rowCount={5} thumbnailSize={thumbnailSize} />}
      onRetry={refreshList}
    />
  );

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderEntry}
      ListHeaderComponent={
        <Column gap="md" style={(isStale || Boolean(header)) && styles.header}>
          {isStale && <StaleDataBanner query={query} onRetry={refreshList} />}
          {header}
        </Column>
      }
      ListEmptyComponent={<View style={styles.fill}>{data ? emptyState : fallback}</View>}
      ListFooterComponent={
        <View style={query.hasNextPage && styles.spaced}>
          <NextPageStatus query={query} thumbnailSize={thumbnailSize} />
        </View>
      }
      contentContainerStyle={[styles.fill, padding]}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  header: { paddingBottom: spacing.md },
  spaced: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  lastRow: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
});
